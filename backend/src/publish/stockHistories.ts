import { PassThrough, pipeline } from 'node:stream';
import {
  type IsoDate,
  PE_HISTORY_START_YEAR,
  type Security,
  type StockHistory,
} from '@sanwen/core';
import pg from 'pg';
import { to as copyTo } from 'pg-copy-streams';
import {
  getRelationName,
  type HistoryRows,
  type HistoryTable,
  KEY_FIELDS,
  listColumns,
  toSnakeCase,
} from '../history/tables';
import { type CopyRow, decodeDateArray, decodeFloatArray, parseCopyRows } from './binaryCopy';

/** Lets PostgreSQL keep reading while this process computes and writes pages. */
const READ_AHEAD_BYTES = 32 * 1024 * 1024;

/** The short tables, which travel as JSON. */
const JSON_FIELDS = {
  securities: [
    'code',
    'name',
    'nameEn',
    'market',
    'kind',
    'industry',
    'listedDate',
    'delistedDate',
    'sharesOutstanding',
    'sharesDate',
  ],
  revenue: ['code', 'month', 'revenueThousandTwd'],
  statements: [
    'code',
    'period',
    'revenueYtd',
    'grossProfitYtd',
    'operatingIncomeYtd',
    'pretaxIncomeYtd',
    'netIncomeYtd',
    'netIncomeParentYtd',
    'epsYtd',
    'operatingCashFlowYtd',
    'interestExpenseYtd',
    'totalAssets',
    'totalLiabilities',
    'totalEquity',
    'currentAssets',
    'currentLiabilities',
    'bookValuePerShare',
  ],
  dividends: ['code', 'year', 'exDate', 'cashPerShare'],
  shareEvents: ['code', 'exDate', 'kind', 'factor'],
} satisfies { [Table in HistoryTable]?: (keyof HistoryRows[Table])[] };

/** Streams every security's history, by industry and then code. Flows start at `firstFlowDate`. */
export async function* streamStockHistories(
  client: pg.ClientBase,
  firstFlowDate: IsoDate,
): AsyncGenerator<StockHistory> {
  const copy = client.query(
    copyTo(`COPY (${buildQuery(firstFlowDate)}) TO STDOUT (FORMAT binary)`),
  );
  // An error destroys the last stream, whose iterator then throws it.
  const chunks = pipeline(
    copy,
    new PassThrough({ writableHighWaterMark: READ_AHEAD_BYTES }),
    () => undefined,
  );
  for await (const row of parseCopyRows(chunks)) yield decodeStockHistory(row);
}

/** Selects one row for each security, with each daily series as arrays. */
function buildQuery(firstFlowDate: IsoDate): string {
  return `
    SELECT ${selectJsonRows('securities')} -> 0, ${selectJsonRows('revenue')},
           ${selectJsonRows('statements')}, ${selectJsonRows('dividends')},
           ${selectJsonRows('shareEvents')}, bars.*, pe.*, flows.*
    FROM (SELECT code, industry FROM history.securities ORDER BY industry, code) security,
    LATERAL (
      SELECT array_agg(date), array_agg(high), array_agg(low), array_agg(close),
             array_agg(volume_shares::float8)
      FROM (
        SELECT date, high, low, close, volume_shares FROM history.prices
        WHERE code = security.code AND close > 0 ORDER BY date
      ) ordered
    ) bars,
    LATERAL (
      SELECT array_agg(date), array_agg(CASE WHEN pe > 0 THEN pe ELSE 'NaN' END)
      FROM (
        SELECT date, pe FROM history.pe
        WHERE code = security.code AND date >= '${PE_HISTORY_START_YEAR}-01-01' ORDER BY date
      ) ordered
    ) pe,
    LATERAL (
      SELECT array_agg(date), array_agg(foreign_net_shares::float8),
             array_agg(trust_net_shares::float8), array_agg(dealer_net_shares::float8)
      FROM (
        SELECT * FROM history.flows
        WHERE code = security.code AND date >= ${pg.escapeLiteral(firstFlowDate)} ORDER BY date
      ) ordered
    ) flows
    ORDER BY security.industry, security.code`;
}

function selectJsonRows(table: keyof typeof JSON_FIELDS): string {
  const columns = JSON_FIELDS[table].map((field) => `${toSnakeCase(field)} AS "${field}"`);
  return `(
    SELECT coalesce(json_agg(ordered), '[]') FROM (
      SELECT ${columns.join()} FROM ${getRelationName(table)}
      WHERE code = security.code ORDER BY ${listColumns(KEY_FIELDS[table])}
    ) ordered
  )`;
}

/** Consumes `fields` in the order of the query's columns. */
function decodeStockHistory(fields: CopyRow): StockHistory {
  const readJson = (): unknown => JSON.parse(String(fields.shift()));
  const readDays = (): Int32Array => decodeDateArray(fields.shift());
  const readFloats = (): Float64Array => decodeFloatArray(fields.shift());
  return {
    security: readJson() as Security,
    revenue: readJson() as StockHistory['revenue'],
    statements: readJson() as StockHistory['statements'],
    dividends: readJson() as StockHistory['dividends'],
    shareEvents: readJson() as StockHistory['shareEvents'],
    bars: {
      days: readDays(),
      highs: readFloats(),
      lows: readFloats(),
      closes: readFloats(),
      volumeShares: readFloats(),
    },
    pe: { days: readDays(), values: readFloats() },
    flows: { days: readDays(), foreign: readFloats(), trust: readFloats(), dealer: readFloats() },
  };
}
