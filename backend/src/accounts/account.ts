import type { Account, SignInMethod } from '@sanwen/core';
import { ApiError } from '../http/apiError';
import type { BaseServices } from '../services';
import { countViewsLeft, getViewsResetTime } from '../stocks/views';
import type { Session } from './sessions';

interface UserRow {
  email: string | null;
  appleEmail: string | null;
  signInMethods: SignInMethod[];
  createdAt: Date;
}

export async function readAccount(
  { pool, clock }: BaseServices,
  session: Session,
): Promise<Account> {
  const result = await pool.query<UserRow>({
    name: 'read-account',
    text: `SELECT users.email, apple.email AS "appleEmail", users.created_at AS "createdAt",
                  array_remove(ARRAY[CASE WHEN passkeys.user_id IS NOT NULL THEN 'passkey' END,
                                     CASE WHEN apple.user_id IS NOT NULL THEN 'apple' END],
                               NULL) AS "signInMethods"
           FROM users
           LEFT JOIN passkeys ON passkeys.user_id = users.id
           LEFT JOIN apple_identities apple ON apple.user_id = users.id
           WHERE users.id = $1`,
    values: [session.userId],
  });
  const now = clock.now();
  const [user] = result.rows;
  if (!user) throw new ApiError('unauthorized', 'The account was deleted');
  return {
    ...user,
    id: session.userId,
    createdAt: user.createdAt.toISOString(),
    tier: session.tier,
    expiresAt: session.tierExpiresAt?.toISOString() ?? null,
    viewsLeft: await countViewsLeft(pool, session, now),
    viewsResetAt: getViewsResetTime(now).toISOString(),
  };
}
