import { type Queryable, queryOne } from '../database/pool';
import { ApiError } from '../http/apiError';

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

export async function findUserIdByAuthId(
  database: Queryable,
  authId: string,
): Promise<string | undefined> {
  const result = await database.query<{ id: string }>('SELECT id FROM users WHERE auth_id = $1', [
    authId,
  ]);
  return result.rows[0]?.id;
}

export async function findUserIdByEmail(
  database: Queryable,
  email: string,
): Promise<string | undefined> {
  const result = await database.query<{ id: string }>('SELECT id FROM users WHERE email = $1', [
    email,
  ]);
  return result.rows[0]?.id;
}

/** Locks the user's row until the transaction ends, and returns it. */
export async function lockUser(
  transaction: Queryable,
  userId: string,
): Promise<{ email: string | null }> {
  const result = await transaction.query<{ email: string | null }>(
    'SELECT email FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [userId],
  );
  const [user] = result.rows;
  if (!user) throw new ApiError('unauthorized', 'The account was deleted');
  return user;
}
