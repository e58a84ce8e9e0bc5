import type { IsoDate } from '@sanwen/core';
import { z } from 'zod';
import { SourceError } from '../sourceError';
import { getSinglePeriod, parseDate } from './dates';
import { type Column, requireRows, Table, type TableRow } from './table';
import { decodeReply, rejectReply } from './text';

const cellSchema = z.union([z.string(), z.number(), z.null()]);

const tableSchema = z.object({
  title: z.string().nullish(),
  date: z.string().nullish(),
  fields: z.array(z.string()).nullish(),
  data: z.array(z.array(cellSchema)).nullish(),
  total: z.unknown().optional(),
  totalCount: z.unknown().optional(),
});

/** A reply is itself a table, or holds `tables`. */
const replySchema = tableSchema.extend({
  stat: z.string().optional(),
  status: z.string().optional(),
  tables: z.array(tableSchema).default([]),
});

const feedSchema = z.array(z.record(z.string(), cellSchema));

export type ExchangeReply = z.infer<typeof replySchema>;

const NO_DATA_PATTERN = /沒有符合條件的資料|查無資料|無相關資料/;
const OUT_OF_RANGE_PATTERN = /日期(大於|小於)/;
const TITLE_DATE_PATTERN = /\d{2,3}年\d{2}月\d{2}日/;

function parseJson(body: Buffer): unknown {
  const text = decodeReply(body).trim();
  try {
    return JSON.parse(text);
  } catch {
    if (/^[{[]/.test(text)) throw new SourceError('truncated', 'the JSON is incomplete');
    rejectReply(body, 'JSON');
  }
}

function parseShape<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new SourceError('changed_format', `at "${issue?.path.join('.')}": ${issue?.message}`);
}

/** Converts an open-data feed, an array of objects, to the websites' table form. */
function convertFeed(records: z.infer<typeof feedSchema>): ExchangeReply {
  const fields = Object.keys(requireRows(records)[0]);
  const data = records.map((record) => fields.map((field) => record[field] ?? null));
  return { fields, data, tables: [] };
}

/** Parses a TWSE or TPEx JSON reply, and throws unless its status is OK. */
export function readExchangeReply(body: Buffer): ExchangeReply {
  const json = parseJson(body);
  if (Array.isArray(json)) return convertFeed(parseShape(feedSchema, json));
  const reply = parseShape(replySchema, json);
  const status = reply.stat ?? reply.status ?? '';
  if (status.toUpperCase() === 'OK') return reply;
  const reason = `the reply's status is "${status}"`;
  if (NO_DATA_PATTERN.test(status)) throw new SourceError('not_published', reason);
  if (OUT_OF_RANGE_PATTERN.test(status)) throw new SourceError('out_of_range', reason);
  throw new SourceError('changed_format', reason);
}

export interface ReplyRows {
  rows: TableRow[];
  isPartial: boolean;
}

/** Returns the rows of every table that has `column`; undefined if no table has it. */
export function findRows(reply: ExchangeReply, column: Column): ReplyRows | undefined {
  const tables = [reply, ...reply.tables].filter(({ fields }) =>
    new Table(fields ?? []).hasColumn(column),
  );
  if (tables.length === 0) return undefined;
  const rows = tables.flatMap(({ fields, data }) => {
    const cellRows = data?.map((cells) => cells.map((cell) => String(cell ?? '')));
    return new Table(fields ?? [], cellRows).rows;
  });
  const isPartial = tables.some(
    ({ total, totalCount, data }) => Number(total ?? totalCount) > (data?.length ?? 0),
  );
  return { rows, isPartial };
}

/** Like `findRows`, but throws if no table has `column`. */
export function getRows(reply: ExchangeReply, column: Column): ReplyRows {
  const replyRows = findRows(reply, column);
  if (!replyRows) throw new SourceError('changed_format', `no table has a column ${column}`);
  return replyRows;
}

/** Throws if a row has more or fewer cells than headers, since its columns would be shifted. */
export function assertRowWidths(rows: TableRow[]): void {
  const row = rows.find(({ cells, table }) => cells.length !== table.headers.length);
  if (row) {
    throw new SourceError(
      'invalid_rows',
      `row ${row.cells[0]} has ${row.cells.length} cells under ${row.table.headers.length} headers`,
    );
  }
}

/** Returns the day that a daily reply's date fields and titles all state. */
function getReplyDate(reply: ExchangeReply): IsoDate {
  const dateTexts = [reply, ...reply.tables].flatMap(({ date, title }) => [
    date,
    title?.match(TITLE_DATE_PATTERN)?.[0],
  ]);
  return getSinglePeriod(dateTexts.flatMap((text) => (text ? [parseDate(text)] : [])));
}

export interface DailyTable {
  reply: ExchangeReply;
  date: IsoDate;
  rows: [TableRow, ...TableRow[]];
  isPartial: boolean;
}

/** Reads the rows under `column` from a reply about one day, and throws if there are none. */
export function readDailyTable(body: Buffer, column: Column): DailyTable {
  const reply = readExchangeReply(body);
  const { rows, isPartial } = getRows(reply, column);
  return { reply, rows: requireRows(rows), date: getReplyDate(reply), isPartial };
}
