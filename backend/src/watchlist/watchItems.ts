import { applyWatchlistEdit, MAX_WATCHLIST_SIZE, type WatchlistEdit } from '@sanwen/core';
import { lockUser } from '../accounts/users';
import { type Queryable, runInTransaction } from '../database/pool';
import { ApiError } from '../http/apiError';
import type { BaseServices } from '../services';

/** Locks the user's row, which serialises edits, and then reads the codes in order. */
async function lockWatchlist(client: Queryable, userId: string): Promise<string[]> {
  await lockUser(client, userId);
  const items = await client.query<{ code: string }>(
    'SELECT code FROM watch_items WHERE user_id = $1 ORDER BY position',
    [userId],
  );
  return items.rows.map((item) => item.code);
}

async function assertCanAdd(client: Queryable, code: string, itemCount: number): Promise<void> {
  const security = await client.query('SELECT FROM history.securities WHERE code = $1', [code]);
  if (security.rowCount === 0) throw new ApiError('stock_not_found', `No stock has code ${code}`);
  if (itemCount >= MAX_WATCHLIST_SIZE) {
    throw new ApiError(
      'watchlist_full',
      `Cannot add ${code}: a watchlist holds at most ${MAX_WATCHLIST_SIZE} stocks`,
    );
  }
}

/** Applies `edit` to the user's watchlist and returns the resulting codes. */
export async function editWatchlist(
  { pool, clock }: BaseServices,
  userId: string,
  edit: WatchlistEdit,
): Promise<string[]> {
  return runInTransaction(pool, async (client) => {
    const storedCodes = await lockWatchlist(client, userId);
    if (edit.type === 'add' && !storedCodes.includes(edit.code)) {
      await assertCanAdd(client, edit.code, storedCodes.length);
    }
    const codes = applyWatchlistEdit(storedCodes, edit);
    await client.query(
      `WITH removed AS (DELETE FROM watch_items WHERE user_id = $1 AND code <> ALL ($2))
       INSERT INTO watch_items (user_id, code, position, added_at)
       SELECT $1, code, ordinality - 1, $3 FROM unnest($2::text[]) WITH ORDINALITY AS code
       ON CONFLICT (user_id, code) DO UPDATE SET position = excluded.position
       WHERE watch_items.position <> excluded.position`,
      [userId, codes, clock.now()],
    );
    return codes;
  });
}
