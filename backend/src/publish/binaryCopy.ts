/** Reads PostgreSQL's binary COPY format, which spares formatting and parsing every number. */
import { toEpochDay } from '@sanwen/core';

/** A row's fields, in order; null for SQL NULL. */
export type CopyRow = (Buffer | null)[];

/** The signature, the flags and the length of an empty header extension. */
const FILE_HEADER_BYTES = 19;
/** The dimension count, null flag, element type, length and lower bound of a 1-D array. */
const ARRAY_HEADER_BYTES = 20;
const LENGTH_PREFIX_BYTES = 4;
const FIELD_COUNT_BYTES = 2;
/** Several rows' worth, so that few bytes are copied twice as the start of an unfinished row. */
const MIN_BATCH_BYTES = 1024 * 1024;
const POSTGRES_EPOCH_DAY = toEpochDay('2000-01-01');

export async function* parseCopyRows(chunks: AsyncIterable<Buffer>): AsyncGenerator<CopyRow> {
  let unread: Buffer[] = [];
  let offset = FILE_HEADER_BYTES;
  for await (const batch of batchChunks(chunks)) {
    const buffer = Buffer.concat([...unread, ...batch]);
    for (let row = parseRow(buffer, offset); row; row = parseRow(buffer, offset)) {
      offset = row.endOffset;
      yield row.fields;
    }
    unread = [buffer.subarray(offset)];
    offset = 0;
  }
}

async function* batchChunks(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer[]> {
  let batch: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of chunks) {
    batch.push(chunk);
    byteCount += chunk.length;
    if (byteCount < MIN_BATCH_BYTES) continue;
    yield batch;
    batch = [];
    byteCount = 0;
  }
  yield batch;
}

/** Returns undefined when `buffer` ends before the row does, or at the trailer. */
function parseRow(
  buffer: Buffer,
  startOffset: number,
): { fields: CopyRow; endOffset: number } | undefined {
  let offset = startOffset + FIELD_COUNT_BYTES;
  if (offset > buffer.length) return undefined;
  const fieldCount = buffer.readInt16BE(startOffset);
  const fields: CopyRow = [];
  while (fields.length < fieldCount && offset + LENGTH_PREFIX_BYTES <= buffer.length) {
    const byteCount = buffer.readInt32BE(offset);
    const valueOffset = offset + LENGTH_PREFIX_BYTES;
    offset = valueOffset + Math.max(byteCount, 0);
    fields.push(byteCount < 0 ? null : buffer.subarray(valueOffset, offset));
  }
  return fields.length === fieldCount && offset <= buffer.length
    ? { fields, endOffset: offset }
    : undefined;
}

/** Returns a view of an array's length-prefixed elements; SQL NULL gives an empty one. */
function viewElements(array: Buffer | null | undefined): DataView {
  const elements = array?.subarray(ARRAY_HEADER_BYTES) ?? Buffer.alloc(0);
  return new DataView(elements.buffer, elements.byteOffset, elements.length);
}

/** Decodes a `date[]` without NULL elements into epoch days. */
export function decodeDateArray(array: Buffer | null | undefined): Int32Array {
  const elements = viewElements(array);
  const stride = LENGTH_PREFIX_BYTES + Int32Array.BYTES_PER_ELEMENT;
  const days = new Int32Array(elements.byteLength / stride);
  for (let index = 0; index < days.length; index++) {
    days[index] = elements.getInt32(index * stride + LENGTH_PREFIX_BYTES) + POSTGRES_EPOCH_DAY;
  }
  return days;
}

/** Decodes a `double precision[]` without NULL elements. */
export function decodeFloatArray(array: Buffer | null | undefined): Float64Array {
  const elements = viewElements(array);
  const stride = LENGTH_PREFIX_BYTES + Float64Array.BYTES_PER_ELEMENT;
  const values = new Float64Array(elements.byteLength / stride);
  for (let index = 0; index < values.length; index++) {
    values[index] = elements.getFloat64(index * stride + LENGTH_PREFIX_BYTES);
  }
  return values;
}
