import type pg from 'pg';
import { runInTransaction } from '../database/pool';
import { type HistoryRows, type HistoryTable, KEY_FIELDS, toSnakeCase } from './tables';

export type HistoryOrigin = 'real' | 'sample';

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
}

/** Runs `work` in one transaction. Throws if the database holds history of the other `origin`. */
export async function writeHistory<Result>(
  pool: pg.Pool,
  origin: HistoryOrigin,
  work: (writer: HistoryWriter) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async (client) => {
    await claimOrigin(client, origin);
    return work({ client, upsertRows: (table, rows) => upsertRows(client, table, rows) });
  });
}

async function claimOrigin(client: pg.PoolClient, origin: HistoryOrigin): Promise<void> {
  const isSample = origin === 'sample';
  await client.query('INSERT INTO history.origin (is_sample) VALUES ($1) ON CONFLICT DO NOTHING', [
    isSample,
  ]);
  const match = await client.query('SELECT FROM history.origin WHERE is_sample = $1', [isSample]);
  if (match.rowCount === 0) {
    throw new Error(
      `Cannot write ${origin} history: this database holds ${isSample ? 'real' : 'sample'} history. Set DATABASE_URL to another database.`,
    );
  }
}

async function upsertRows(
  client: pg.PoolClient,
  table: HistoryTable,
  rows: object[],
): Promise<number> {
  const [firstRow] = rows;
  if (!firstRow) return 0;
  const tableName = `history.${toSnakeCase(table)}`;
  const columns = Object.keys(firstRow).map(toSnakeCase);
  const records = rows.map((row) =>
    Object.fromEntries(Object.entries(row).map(([field, value]) => [toSnakeCase(field), value])),
  );
  const listColumns = (alias: string): string => columns.map((name) => `${alias}.${name}`).join();
  const result = await client.query(
    `INSERT INTO ${tableName} AS stored (${columns.join()})
     SELECT ${columns.join()} FROM json_populate_recordset(NULL::${tableName}, $1)
     ON CONFLICT (${KEY_FIELDS[table].map(toSnakeCase).join()})
     DO UPDATE SET (${columns.join()}) = ROW(${listColumns('excluded')})
     WHERE ROW(${listColumns('stored')}) IS DISTINCT FROM ROW(${listColumns('excluded')})`,
    [JSON.stringify(records)],
  );
  return result.rowCount ?? 0;
}
