import type { DailyPrice, IsoDate } from '@sanwen/core';
import { assertRowWidths, type ExchangeReply, findRows, readDailyTable } from '../formats/json';
import {
  CODE_COLUMN,
  NAME_COLUMN,
  requireRows,
  selectCoveredRows,
  type TableRow,
} from '../formats/table';
import type { Report } from '../report';
import { buildExchangeRequest } from '../requests';
import { SourceError } from '../sourceError';
import type { Breadth } from './marketTotals';

export interface Quote extends DailyPrice {
  name: string;
  /** Only TWSE's quotes carry a P/E. */
  pe?: number | null;
}

interface QuoteColumns {
  open?: string;
  high: string;
  low: string;
  close: string;
  volume: string;
  pe?: string;
}

/** A security without a closing price did not trade, and yields no quote. */
function readQuotes(rows: TableRow[], date: IsoDate, columns: QuoteColumns): Quote[] {
  const coveredRows = selectCoveredRows(rows);
  assertRowWidths(coveredRows);
  const quotes = coveredRows.flatMap((row): Quote[] => {
    const close = row.findPositiveNumber(columns.close);
    if (close === null) return [];
    const code = row.getCode();
    const high = row.getPositiveNumber(columns.high);
    const low = row.getPositiveNumber(columns.low);
    if (close < low || close > high) {
      throw new SourceError('invalid_rows', `${code} closes at ${close}, outside ${low}–${high}`);
    }
    const quote: Quote = {
      code,
      name: row.getText(NAME_COLUMN),
      date,
      open: columns.open ? row.findPositiveNumber(columns.open) : null,
      high,
      low,
      close,
      volumeShares: row.getCount(columns.volume),
    };
    return [columns.pe ? { ...quote, pe: row.findPositiveNumber(columns.pe) } : quote];
  });
  return requireRows(quotes);
}

/** Column 股票 counts stocks; 整體市場 would include warrants. Early replies have no such table. */
function readTwseBreadth(reply: ExchangeReply, date: IsoDate): Breadth[] {
  const rows = findRows(reply, '整體市場')?.rows ?? [];
  if (!rows.some((row) => /[1-9]/.test(row.getText('股票')))) return [];
  const getCount = (label: string): number => {
    const row = rows.find((candidate) => candidate.getText('類型').startsWith(label));
    const count = row?.getLeadingNumber('股票');
    if (count !== undefined && Number.isInteger(count)) return count;
    throw new SourceError('changed_format', `the breadth table has no count for ${label}`);
  };
  return [
    { date, advancers: getCount('上漲'), decliners: getCount('下跌'), unchanged: getCount('持平') },
  ];
}

/** TWSE's quotes, followed by its breadth. */
export const twseQuotesReport: Report<Quote | Breadth> = {
  name: 'MI_INDEX',
  buildRequest: ({ period }) =>
    buildExchangeRequest('twse', 'afterTrading/MI_INDEX', { date: period }, { type: 'ALLBUT0999' }),
  parseReply(body) {
    const { reply, date, rows, isPartial } = readDailyTable(body, CODE_COLUMN);
    const quotes = readQuotes(rows, date, {
      open: '開盤價',
      high: '最高價',
      low: '最低價',
      close: '收盤價',
      volume: '成交股數',
      pe: '本益比',
    });
    return { period: date, isPartial, rows: [...quotes, ...readTwseBreadth(reply, date)] };
  },
};

export const tpexQuotesReport: Report<Quote> = {
  name: 'dailyQuotes',
  firstPeriod: '2007-04-23',
  buildRequest: ({ period }) =>
    buildExchangeRequest('tpex', 'afterTrading/dailyQuotes', { date: period }),
  parseReply(body) {
    const { date, rows, isPartial } = readDailyTable(body, CODE_COLUMN);
    const quotes = readQuotes(rows, date, {
      open: '開盤',
      high: '最高',
      low: '最低',
      close: '收盤',
      volume: '成交股數',
    });
    return { period: date, isPartial, rows: quotes };
  },
};

/** The emerging board has no open or close; its daily average takes the close's place. */
export const emergingQuotesReport: Report<Quote> = {
  name: 'des010',
  firstPeriod: tpexQuotesReport.firstPeriod,
  buildRequest: ({ period }) => ({
    ...buildExchangeRequest('tpex', 'emerging/des010', { date: period }),
    method: 'POST',
  }),
  parseReply(body) {
    const { date, rows, isPartial } = readDailyTable(body, CODE_COLUMN);
    const quotes = readQuotes(rows, date, {
      high: '最高',
      low: '最低',
      close: '日均價',
      volume: '成交量',
    });
    return { period: date, isPartial, rows: quotes };
  },
};
