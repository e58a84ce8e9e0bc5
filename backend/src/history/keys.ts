import pg from 'pg';
import { getRelationName, type HistoryTable, KEY_FIELDS, listColumns, toSnakeCase } from './tables';

const UNIQUE_VIOLATION = '23505';

/** Rows of one write share `key` but differ in another field. */
export class ConflictingRowsError extends Error {
  constructor(
    readonly table: HistoryTable,
    readonly key: Record<string, unknown>,
  ) {
    super(`Rows for ${table} share the key ${JSON.stringify(key)} but have different values`);
  }
}

/** Drops the key and indexes of `table`, and returns the SQL that restores them. */
export async function dropKeys(client: pg.PoolClient, table: HistoryTable): Promise<string> {
  const { rows } = await client.query<{ drop_sql: string; create_sql: string }>(
    `SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS drop_sql,
            format('ALTER TABLE %s ADD CONSTRAINT %I %s',
                   conrelid::regclass, conname, pg_get_constraintdef(oid)) AS create_sql
     FROM pg_constraint WHERE conrelid = $1::regclass AND contype IN ('p', 'u')
     UNION ALL
     SELECT format('DROP INDEX %s', indexrelid::regclass), pg_get_indexdef(indexrelid)
     FROM pg_index WHERE indrelid = $1::regclass AND NOT indisunique`,
    [getRelationName(table)],
  );
  await client.query(rows.map((row) => row.drop_sql).join(';'));
  return rows.map((row) => row.create_sql).join(';');
}

/**
 * Runs `createKeysSql`, which makes the key of `table` unique in `relation`. The search for
 * duplicates costs a pass over all rows, so it runs only after a unique violation.
 */
export async function buildKeys(
  client: pg.PoolClient,
  table: HistoryTable,
  relation: string,
  createKeysSql: string,
): Promise<{ duplicateCount: number }> {
  let duplicateCount = 0;
  await client.query('SAVEPOINT build_keys');
  try {
    await client.query(createKeysSql);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNIQUE_VIOLATION) throw error;
    await client.query('ROLLBACK TO build_keys');
    duplicateCount = await deleteDuplicates(client, table, relation);
    await client.query(createKeysSql);
  }
  await client.query('RELEASE build_keys');
  return { duplicateCount };
}

/** Keeps one of each set of identical rows and returns how many it deleted. */
async function deleteDuplicates(
  client: pg.PoolClient,
  table: HistoryTable,
  relation: string,
): Promise<number> {
  const keyFields = KEY_FIELDS[table];
  const conflicts = await client.query<Record<string, unknown>>(
    `SELECT ${keyFields.map((field) => `${toSnakeCase(field)} AS "${field}"`).join()}
     FROM ${relation} AS loaded GROUP BY ${listColumns(keyFields)}
     HAVING count(DISTINCT loaded) > 1 LIMIT 1`,
  );
  const [conflictingKey] = conflicts.rows;
  if (conflictingKey) throw new ConflictingRowsError(table, conflictingKey);
  const deletion = await client.query(
    `DELETE FROM ${relation} WHERE ctid IN (
       SELECT unnest((array_agg(ctid))[2:]) FROM ${relation}
       GROUP BY ${listColumns(keyFields)} HAVING count(*) > 1)`,
  );
  return deletion.rowCount ?? 0;
}
