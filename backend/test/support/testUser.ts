import { DAY_MS, type Tier } from '@sanwen/core';
import { createSession } from '../../src/accounts/sessions';
import { findOrCreateUser } from '../../src/accounts/users';
import type { BaseServices } from '../../src/services';

export interface TestUser {
  userId: string;
  token: string;
}

/** Opens a real session for the user called `name`, and grants that user `tier` for 30 days. */
export async function signInTestUser(
  { pool, clock }: Pick<BaseServices, 'pool' | 'clock'>,
  tier: Tier = 'free',
  name: string = crypto.randomUUID(),
): Promise<TestUser> {
  const now = clock.now();
  const userId = await findOrCreateUser(pool, `test:${name}`, now);
  await pool.query('DELETE FROM entitlements WHERE user_id = $1', [userId]);
  if (tier !== 'free') {
    await pool.query(
      `INSERT INTO entitlements (source, purchase_id, user_id, tier, expires_at)
       VALUES ('test', gen_random_uuid(), $1, $2, $3)`,
      [userId, tier, new Date(now.getTime() + 30 * DAY_MS)],
    );
  }
  return { userId, token: await createSession(pool, userId, now) };
}
