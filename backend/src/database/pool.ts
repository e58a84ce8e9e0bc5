import pg from 'pg';
import type { Logger } from 'pino';

export type Queryable = Pick<pg.ClientBase, 'query'>;

const typeParsers = new pg.TypeOverrides();
// pg would otherwise turn a date into local midnight, which shifts with the process's time zone.
typeParsers.setTypeParser(pg.types.builtins.DATE, String);
// Every bigint stored here (shares, TWD, counts) is below 2^53.
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    // A wrong row estimate can trigger JIT compilation, which takes longer than any query here.
    options: '-c jit=off',
    types: typeParsers,
  });
  // An `error` event without a listener ends the process. A client emits one when its connection
  // drops, and the pool repeats it for idle clients; the pool then replaces the client.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'PostgreSQL connection lost'));
  });
  pool.on('error', () => undefined);
  return pool;
}

/** Runs `work` on one client between BEGIN and COMMIT, and rolls back if it throws. */
export async function runInTransaction<Result>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    await client.query('ROLLBACK').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}

/** Runs a statement that always returns one row, such as an aggregate or INSERT … RETURNING. */
export async function queryOne<Row extends pg.QueryResultRow>(
  database: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row> {
  const [row] = (await database.query<Row>(sql, values)).rows;
  if (!row) throw new Error(`Expected one row, received none from: ${sql}`);
  return row;
}
