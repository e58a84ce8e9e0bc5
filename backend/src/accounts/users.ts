import { type Queryable, queryOne } from '../database/pool';

/** Returns the id of the user with `authId`, creating the user on first sign-in. */
export async function findOrCreateUser(
  database: Queryable,
  authId: string,
  now: Date,
): Promise<string> {
  const user = await queryOne<{ id: string }>(
    database,
    `INSERT INTO users (auth_id, created_at) VALUES ($1, $2)
     ON CONFLICT (auth_id) DO UPDATE SET auth_id = excluded.auth_id
     RETURNING id`,
    [authId, now],
  );
  return user.id;
}
