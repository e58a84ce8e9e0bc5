import type { EditionStamp, IsoDate } from '@sanwen/core';
import { type Queryable, queryOne } from '../database/pool';
import type { EditionContext } from './editionPart';

/** Returns the new edition's id. */
export async function insertEdition(
  database: Queryable,
  stamp: EditionStamp,
  now: Date,
): Promise<number> {
  const { id } = await queryOne<{ id: number }>(
    database,
    'INSERT INTO editions (as_of, is_sample, published_at) VALUES ($1, $2, $3) RETURNING id',
    [stamp.asOf, stamp.isSample, now],
  );
  return id;
}

/** Returns null before the first publication. */
export async function findCurrentEdition(
  database: Queryable,
): Promise<{ id: number; asOf: IsoDate } | null> {
  const result = await database.query(
    'SELECT id, as_of AS "asOf" FROM current_edition JOIN editions ON id = edition_id',
  );
  return result.rows[0] ?? null;
}

/** Keeps the replaced edition for requests in flight, and deletes older ones with their pages. */
export async function switchEdition(
  database: Queryable,
  { editionId, previousEdition }: EditionContext,
): Promise<void> {
  await database.query(
    `INSERT INTO current_edition (edition_id) VALUES ($1)
     ON CONFLICT (is_singleton) DO UPDATE SET edition_id = excluded.edition_id`,
    [editionId],
  );
  await database.query('DELETE FROM editions WHERE id < $1', [previousEdition?.id ?? editionId]);
  // Autovacuum skips a table this small. Without statistics the planner assumes thousands of
  // rows, and answers a join to it by scanning the other table's whole index.
  await database.query('ANALYZE current_edition');
}
