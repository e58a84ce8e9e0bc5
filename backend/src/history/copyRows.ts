/** Streams rows in COPY's binary format, which spares both sides the formatting of numbers. */
import { pipeline } from 'node:stream/promises';
import { DAY_MS, isoDateSchema } from '@sanwen/core';
import pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { listColumns } from './tables';

export type RowBatches<Row> = Iterable<Row[]> | AsyncIterable<Row[]>;

export interface CopyTarget {
  relation: string;
  fields: string[];
  /** COPY's FREEZE option. The transaction must have truncated `relation`. */
  freeze?: boolean;
}

/** Writes `value` at `offset` and returns its byte count, or undefined if the type cannot hold it. */
type ValueEncoder = (value: unknown, output: Output, offset: number) => number | undefined;

interface Output {
  bytes: Buffer;
  view: DataView;
}

interface Column {
  field: string;
  encodeValue: ValueEncoder;
}

const FILE_HEADER = Buffer.from('PGCOPY\n\xff\r\n\0\0\0\0\0\0\0\0\0', 'latin1');
const FILE_TRAILER = Buffer.from([0xff, 0xff]);
const NULL_LENGTH = -1;
const POSTGRES_EPOCH_MS = Date.UTC(2000, 0, 1);
const CHUNK_BYTES = 128 * 1024;
export const MAX_TEXT_LENGTH = 1000;
/** Holds any row whose text fields are within MAX_TEXT_LENGTH. */
const MAX_ROW_BYTES = 32 * 1024;

const epochDaysByDate = new Map<unknown, number>();

const encodeDate: ValueEncoder = (value, { view }, offset) => {
  let epochDays = epochDaysByDate.get(value);
  if (epochDays === undefined) {
    const date = isoDateSchema.safeParse(value).data;
    if (date === undefined) return undefined;
    epochDays = (Date.parse(date) - POSTGRES_EPOCH_MS) / DAY_MS;
    epochDaysByDate.set(date, epochDays);
  }
  view.setInt32(offset, epochDays);
  return 4;
};

const encodeText: ValueEncoder = (value, { bytes }, offset) => {
  if (typeof value !== 'string' || value.length > MAX_TEXT_LENGTH) return undefined;
  // For short ASCII codes, this loop is several times faster than Buffer.write.
  for (let index = 0; index < value.length; index++) {
    const charCode = value.charCodeAt(index);
    if (charCode > 0x7f) return bytes.write(value, offset);
    bytes[offset + index] = charCode;
  }
  return value.length;
};

const encodeDouble: ValueEncoder = (value, { view }, offset) => {
  if (typeof value !== 'number' || !Number.isFinite(value)) return undefined;
  view.setFloat64(offset, value);
  return 8;
};

const encodeInteger: ValueEncoder = (value, { view }, offset) => {
  if (typeof value !== 'number' || (value | 0) !== value) return undefined;
  view.setInt32(offset, value);
  return 4;
};

const encodeBigint: ValueEncoder = (value, { view }, offset) => {
  if (typeof value !== 'number' || !Number.isSafeInteger(value)) return undefined;
  view.setInt32(offset, Math.floor(value / 2 ** 32));
  view.setUint32(offset + 4, value >>> 0);
  return 8;
};

const ENCODERS_BY_TYPE: Record<number, ValueEncoder> = {
  [pg.types.builtins.DATE]: encodeDate,
  [pg.types.builtins.TEXT]: encodeText,
  [pg.types.builtins.FLOAT8]: encodeDouble,
  [pg.types.builtins.INT4]: encodeInteger,
  [pg.types.builtins.INT8]: encodeBigint,
};

/** Appends `batches` to `target.relation`, one at a time, and returns the row count. */
export async function copyRows(
  client: pg.PoolClient,
  target: CopyTarget,
  batches: RowBatches<object>,
): Promise<number> {
  const { relation, fields, freeze = false } = target;
  const description = await client.query(`SELECT ${listColumns(fields)} FROM ${relation} LIMIT 0`);
  const columns = fields.map((field, index): Column => {
    const encodeValue = ENCODERS_BY_TYPE[description.fields[index]?.dataTypeID ?? 0];
    if (!encodeValue) throw new Error(`No COPY encoder for the type of ${relation}.${field}`);
    return { field, encodeValue };
  });
  const sql = `COPY ${relation} (${listColumns(fields)}) FROM STDIN (FORMAT binary, FREEZE ${freeze})`;
  const copyStream = client.query(copyFrom(sql));
  await pipeline(encodeBatches(columns, batches), copyStream);
  return copyStream.rowCount;
}

async function* encodeBatches(
  columns: Column[],
  batches: RowBatches<object>,
): AsyncGenerator<Buffer> {
  yield FILE_HEADER;
  let output = allocateOutput();
  let offset = 0;
  for await (const rows of batches) {
    for (const row of rows) {
      offset = encodeRow(columns, row, output, offset);
      if (offset < CHUNK_BYTES) continue;
      yield output.bytes.subarray(0, offset);
      output = allocateOutput();
      offset = 0;
    }
  }
  yield Buffer.concat([output.bytes.subarray(0, offset), FILE_TRAILER]);
}

function allocateOutput(): Output {
  const bytes = Buffer.allocUnsafeSlow(CHUNK_BYTES + MAX_ROW_BYTES);
  return { bytes, view: new DataView(bytes.buffer) };
}

/** Writes `row` at `startOffset` and returns the offset that follows it. */
function encodeRow(columns: Column[], row: object, output: Output, startOffset: number): number {
  output.view.setInt16(startOffset, columns.length);
  let offset = startOffset + 2;
  for (const { field, encodeValue } of columns) {
    const value = (row as Record<string, unknown>)[field];
    const byteCount = value === null ? 0 : encodeValue(value, output, offset + 4);
    if (byteCount === undefined) {
      throw new Error(`Cannot store ${String(value)} as ${field} of ${JSON.stringify(row)}`);
    }
    output.view.setInt32(offset, value === null ? NULL_LENGTH : byteCount);
    offset += 4 + byteCount;
  }
  return offset;
}
