import type pg from 'pg';
import { copyRows, type RowBatches } from './copyRows';
import { buildKeys, dropKeys } from './keys';
import {
  getRelationName,
  type HistoryTable,
  KEY_FIELDS,
  listColumns,
  toCamelCase,
  toSnakeCase,
} from './tables';

/** Key fields that may be null. The others are compared with `=`, which can use an index. */
const NULLABLE_KEY_FIELDS = new Set(['exDate', 'time']);

/** Writes complete rows by the fastest method that the table allows, and returns how many changed. */
export async function loadRows(
  client: pg.PoolClient,
  table: HistoryTable,
  batches: RowBatches<object>,
): Promise<number> {
  await client.query(`SET LOCAL maintenance_work_mem = '256MB'; SET LOCAL work_mem = '64MB'`);
  const firstRow = await client.query(`SELECT * FROM ${getRelationName(table)} LIMIT 1`);
  const fields = firstRow.fields.map((column) => toCamelCase(column.name));
  return firstRow.rowCount === 0
    ? fillEmptyTable(client, table, fields, batches)
    : mergeRows(client, table, fields, batches);
}

/** Building the keys once after COPY is several times faster than maintaining them row by row. */
async function fillEmptyTable(
  client: pg.PoolClient,
  table: HistoryTable,
  fields: string[],
  batches: RowBatches<object>,
): Promise<number> {
  const relation = getRelationName(table);
  const createKeysSql = await dropKeys(client, table);
  await client.query(`TRUNCATE ${relation}`);
  const copiedCount = await copyRows(client, { relation, fields, freeze: true }, batches);
  const { duplicateCount } = await buildKeys(client, table, relation, createKeysSql);
  return copiedCount - duplicateCount;
}

/** Inserts or updates `fields` through a staging table, and returns how many rows changed. */
export async function mergeRows(
  client: pg.PoolClient,
  table: HistoryTable,
  fields: string[],
  batches: RowBatches<object>,
): Promise<number> {
  const relation = getRelationName(table);
  const staging = `staged_${toSnakeCase(table)}`;
  await client.query(
    `CREATE TEMPORARY TABLE IF NOT EXISTS ${staging} ON COMMIT DROP AS TABLE ${relation} WITH NO DATA`,
  );
  await copyRows(client, { relation: staging, fields }, batches);
  await buildKeys(
    client,
    table,
    staging,
    `CREATE UNIQUE INDEX staged_key ON ${staging} (${listColumns(KEY_FIELDS[table])}) NULLS NOT DISTINCT`,
  );
  await client.query(`ANALYZE ${staging}`);
  const stagedValues = listColumns(fields, 'staged');
  const result = await client.query(
    `MERGE INTO ${relation} AS stored USING ${staging} AS staged ON ${buildKeyCondition(table)}
     WHEN MATCHED AND ROW(${listColumns(fields, 'stored')}) IS DISTINCT FROM ROW(${stagedValues})
       THEN UPDATE SET (${listColumns(fields)}) = ROW(${stagedValues})
     WHEN NOT MATCHED THEN INSERT (${listColumns(fields)}) VALUES (${stagedValues})`,
  );
  await client.query(`DROP INDEX staged_key; TRUNCATE ${staging}`);
  return result.rowCount ?? 0;
}

function buildKeyCondition(table: HistoryTable): string {
  const comparisons = KEY_FIELDS[table].map((field) => {
    const operator = NULLABLE_KEY_FIELDS.has(field) ? 'IS NOT DISTINCT FROM' : '=';
    return `stored.${toSnakeCase(field)} ${operator} staged.${toSnakeCase(field)}`;
  });
  return comparisons.join(' AND ');
}
