import type { InstitutionalFlow, IsoDate } from '@sanwen/core';
import { readDailyTable } from '../formats/json';
import { CODE_COLUMN, requireRows, selectCoveredRows, type TableRow } from '../formats/table';
import type { ParsedReply, Report } from '../report';
import { buildExchangeRequest } from '../requests';
import { SourceError } from '../sourceError';

/** The indexes of the net columns. Headers cannot name them: TPEx repeats one name seven times. */
type FlowLayout = Record<'foreign' | 'trust' | 'dealer' | 'total', number>;

/** By column count. */
type FlowLayouts = Record<number, FlowLayout>;

const TWSE_LAYOUTS: FlowLayouts = {
  12: { foreign: 4, trust: 7, dealer: 8, total: 11 },
  16: { foreign: 4, trust: 7, dealer: 8, total: 15 },
  19: { foreign: 4, trust: 10, dealer: 11, total: 18 },
};

const TPEX_LAYOUTS: FlowLayouts = {
  12: { foreign: 4, trust: 7, dealer: 10, total: 11 },
  16: { foreign: 4, trust: 7, dealer: 8, total: 15 },
  24: { foreign: 4, trust: 13, dealer: 22, total: 23 },
};

const HEADER_PATTERNS: [keyof FlowLayout, RegExp][] = [
  ['foreign', /^(外.*)?(買賣超|淨買)/],
  ['trust', /^(投信)?(買賣超|淨買)/],
  ['dealer', /^(自營商?)?(買賣超|淨買)/],
  ['total', /^三大法人/],
];

function assertKnownHeaders(headers: string[], layouts: FlowLayouts): void {
  const layout = layouts[headers.length];
  const isKnown =
    layout && HEADER_PATTERNS.every(([name, pattern]) => pattern.test(headers[layout[name]] ?? ''));
  if (!isKnown) {
    throw new SourceError('changed_format', `unknown ${headers.length}-column layout: ${headers}`);
  }
}

function readFlow(row: TableRow, date: IsoDate, layouts: FlowLayouts): InstitutionalFlow {
  const code = row.getCode();
  // T86 can mix rows of an older layout under its current headers.
  const layout = layouts[row.cells.length];
  if (!layout) throw new SourceError('invalid_rows', `row ${code} has ${row.cells.length} cells`);
  const foreignNetShares = row.findInteger(layout.foreign) ?? 0;
  const trustNetShares = row.findInteger(layout.trust) ?? 0;
  const dealerNetShares = row.findInteger(layout.dealer) ?? 0;
  assertNetsReconcile(
    code,
    [foreignNetShares, trustNetShares, dealerNetShares],
    row.findInteger(layout.total),
  );
  return { code, date, foreignNetShares, trustNetShares, dealerNetShares };
}

export function assertNetsReconcile(
  subject: string,
  [foreign, trust, dealer]: [number, number, number],
  total: number | null,
): void {
  if (foreign + trust + dealer !== total) {
    throw new SourceError(
      'invalid_rows',
      `${subject}: foreign ${foreign} + trust ${trust} + dealer ${dealer} is not the total ${total}`,
    );
  }
}

function parseFlowReply(body: Buffer, layouts: FlowLayouts): ParsedReply<InstitutionalFlow> {
  const { date, rows, isPartial } = readDailyTable(body, CODE_COLUMN);
  assertKnownHeaders(rows[0].table.headers, layouts);
  const flows = selectCoveredRows(rows).map((row) => readFlow(row, date, layouts));
  return { period: date, isPartial, rows: requireRows(flows) };
}

export const twseFlowsReport: Report<InstitutionalFlow> = {
  name: 'T86',
  firstPeriod: '2012-05-02',
  buildRequest: ({ period }) =>
    buildExchangeRequest('twse', 'fund/T86', { date: period }, { selectType: 'ALLBUT0999' }),
  parseReply: (body) => parseFlowReply(body, TWSE_LAYOUTS),
};

export const tpexFlowsReport: Report<InstitutionalFlow> = {
  name: 'dailyTrade',
  firstPeriod: '2014-12-01',
  buildRequest: ({ period: date }) =>
    buildExchangeRequest('tpex', 'insti/dailyTrade', { date }, { type: 'Daily', sect: 'EW' }),
  parseReply: (body) => parseFlowReply(body, TPEX_LAYOUTS),
};

/** Covers the days before `tpexFlowsReport` starts. */
export const tpexEarlyFlowsReport: Report<InstitutionalFlow> = {
  name: 'dailyTradeHis',
  firstPeriod: '2007-04-23',
  buildRequest: ({ period: date }) =>
    buildExchangeRequest('tpex', 'insti/dailyTradeHis', { date }, { type: 'Daily', cate: 'EW' }),
  parseReply: (body) => parseFlowReply(body, TPEX_LAYOUTS),
};
