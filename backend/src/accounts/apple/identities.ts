import type { Queryable } from '../../database/pool';
import type { AppleIdentity } from './client';

/** Keeps the stored address and refresh token where a later sign-in omits them. */
export async function saveAppleIdentity(
  database: Queryable,
  userId: string,
  { email, refreshToken }: AppleIdentity,
): Promise<void> {
  await database.query(
    `INSERT INTO apple_identities AS stored (user_id, email, refresh_token) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET
       email = coalesce(excluded.email, stored.email),
       refresh_token = coalesce(excluded.refresh_token, stored.refresh_token)`,
    [userId, email, refreshToken],
  );
}

export async function findAppleRefreshToken(
  database: Queryable,
  userId: string,
): Promise<string | undefined> {
  const result = await database.query<{ refreshToken: string | null }>(
    'SELECT refresh_token AS "refreshToken" FROM apple_identities WHERE user_id = $1',
    [userId],
  );
  return result.rows[0]?.refreshToken ?? undefined;
}
