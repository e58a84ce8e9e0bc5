import { Readable } from 'node:stream';
import { to as copyTo } from 'pg-copy-streams';
import { expect, it } from 'vitest';
import {
  type CopyRow,
  decodeDateArray,
  decodeFloatArray,
  parseCopyRows,
} from '../../src/publish/binaryCopy';
import { connectToServer } from '../support/localPostgres';

async function copyRows(query: string): Promise<CopyRow[]> {
  const client = await connectToServer();
  const chunks = client.query(copyTo(`COPY (${query}) TO STDOUT (FORMAT binary)`));
  return Readable.from(parseCopyRows(chunks))
    .toArray()
    .finally(() => client.end());
}

it('decodes dates as epoch days', async () => {
  const [row] = await copyRows("SELECT '{1970-01-02, 2026-08-21}'::date[]");
  expect([...decodeDateArray(row?.[0])]).toEqual([1, 20_686]);
});

it('decodes floats exactly', async () => {
  const [row] = await copyRows("SELECT '{12.05, NaN, -1e15}'::float8[]");
  expect([...decodeFloatArray(row?.[0])]).toEqual([12.05, NaN, -1e15]);
});

it('decodes NULL as an empty column', async () => {
  const [row] = await copyRows("SELECT NULL::float8[], '{1}'::float8[]");
  expect(row?.map((field) => [...decodeFloatArray(field)])).toEqual([[], [1]]);
});

it('reassembles rows that span several batches', async () => {
  const rows = await copyRows(
    'SELECT array_fill(n::float8, ARRAY[n * 70001]) FROM generate_series(1, 4) n',
  );
  const columns = rows.map(([field]) => decodeFloatArray(field));
  expect(columns.map((column) => [column.length, column.at(-1)])).toEqual([
    [70_001, 1],
    [140_002, 2],
    [210_003, 3],
    [280_004, 4],
  ]);
});
