import type pg from 'pg';
import { type Queryable, runInTransaction } from '../database/pool';
import type { RowBatches } from './copyRows';
import { loadRows, mergeRows } from './loadRows';
import { getRelationName, type HistoryRows, type HistoryTable, KEY_FIELDS } from './tables';

export type HistoryOrigin = 'real' | 'sample';

/**
 * Within one call, identical rows count once, and rows that share a key but differ throw
 * `ConflictingRowsError`. A later call replaces an earlier one's values. Await each call before
 * making the next.
 */
export interface HistoryWriter {
  /** The transaction's client, for bookkeeping that must commit with the rows. */
  client: pg.PoolClient;
  /**
   * Inserts or updates `rows` and returns how many changed. All rows carry the same fields,
   * including the table's key; an omitted field keeps its stored value.
   */
  upsertRows<Table extends HistoryTable>(
    table: Table,
    rows: Partial<HistoryRows[Table]>[],
  ): Promise<number>;
  /**
   * Like `upsertRows`, for a stream of complete rows of any length. If `table` is empty, its
   * readers wait until the transaction ends. Call `vacuumHistory` after the commit.
   */
  loadRows<Table extends HistoryTable>(
    table: Table,
    batches: RowBatches<HistoryRows[Table]>,
  ): Promise<number>;
}

/**
 * Runs `work` in one transaction, after any other writer has finished.
 * Throws if the database holds history of the other `origin`.
 */
export async function writeHistory<Result>(
  pool: pg.Pool,
  origin: HistoryOrigin,
  work: (writer: HistoryWriter) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async (client) => {
    // Concurrent MERGE statements could insert one key twice. This mode blocks no reader.
    await client.query('LOCK history.origin IN EXCLUSIVE MODE');
    await claimOrigin(client, origin);
    return work({
      client,
      upsertRows: async (table, rows) =>
        rows[0] ? mergeRows(client, table, Object.keys(rows[0]), [rows]) : 0,
      loadRows: (table, batches) => loadRows(client, table, batches),
    });
  });
}

/** Returns undefined until the first write has committed. */
export async function findHistoryOrigin(database: Queryable): Promise<HistoryOrigin | undefined> {
  const result = await database.query<{ origin: HistoryOrigin }>(
    `SELECT CASE WHEN is_sample THEN 'sample' ELSE 'real' END AS origin FROM history.origin`,
  );
  return result.rows[0]?.origin;
}

export async function readKnownCodes({ client }: HistoryWriter): Promise<Set<string>> {
  const result = await client.query<{ code: string }>('SELECT code FROM history.securities');
  return new Set(result.rows.map(({ code }) => code));
}

/** Updates planner statistics and the visibility maps that index-only scans depend on. */
export async function vacuumHistory(pool: pg.Pool): Promise<void> {
  const tables = Object.keys(KEY_FIELDS) as HistoryTable[];
  await pool.query(`VACUUM (ANALYZE) ${tables.map(getRelationName).join()}`);
}

async function claimOrigin(client: pg.PoolClient, origin: HistoryOrigin): Promise<void> {
  await client.query('INSERT INTO history.origin (is_sample) VALUES ($1) ON CONFLICT DO NOTHING', [
    origin === 'sample',
  ]);
  const storedOrigin = await findHistoryOrigin(client);
  if (storedOrigin !== origin) {
    throw new Error(
      `Cannot write ${origin} history: this database holds ${storedOrigin} history. Set DATABASE_URL to another database.`,
    );
  }
}
