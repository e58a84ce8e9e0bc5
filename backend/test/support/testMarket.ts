/** Builds a small market and sends it through the real history and publish code. */
import {
  addDays,
  type Dividend,
  type Investor,
  isWeekday,
  type Security,
  type ShareEvent,
  type Statement,
} from '@sanwen/core';
import type pg from 'pg';
import { type HistoryWriter, writeHistory } from '../../src/history/writer';
import { publishEdition } from '../../src/publish/publishEdition';

export const TEST_MARKET_DATE = '2026-08-21';

/** Each daily list ends on the market's last day, and runs back over weekdays. */
export interface TestStock extends Partial<Security> {
  code: string;
  /** Null is a day without a trade. Defaults to 60 closes of 100. */
  closes?: (number | null)[];
  /** Null is a day on which the exchange published no P/E. */
  pe?: (number | null)[];
  /** Net shares; an omitted investor is 0. Null leaves the stock out of that day's report. */
  flows?: (Partial<Record<Investor, number>> | null)[];
  /** Thousands of TWD by `YYYY-MM`. */
  revenue?: Record<string, number>;
  statements?: (Partial<Statement> & { period: string })[];
  dividends?: Omit<Dividend, 'code'>[];
  shareEvents?: Omit<ShareEvent, 'code'>[];
}

/** Returns the `count` weekdays that end on `lastDate`, ascending. */
export function listWeekdays(count: number, lastDate = TEST_MARKET_DATE) {
  const dates: string[] = [];
  for (let date = lastDate; dates.length < count; date = addDays(date, -1)) {
    if (isWeekday(date)) dates.push(date);
  }
  return dates.reverse();
}

export function repeatValue<Value>(value: Value, count: number): Value[] {
  return Array.from({ length: count }, () => value);
}

/** Adds `stocks` to history, or updates them. */
export async function writeTestMarket(
  pool: pg.Pool,
  stocks: TestStock[],
  lastDate = TEST_MARKET_DATE,
) {
  await writeHistory(pool, 'real', (writer) => writeStocks(writer, stocks, lastDate));
}

export async function publishTestMarket(
  pool: pg.Pool,
  stocks: TestStock[],
  lastDate = TEST_MARKET_DATE,
) {
  await writeTestMarket(pool, stocks, lastDate);
  return publishEdition(pool);
}

async function writeStocks(writer: HistoryWriter, stocks: TestStock[], lastDate: string) {
  const rowSets = stocks.map((stock) => buildRows(stock, lastDate));
  const tables = [
    'securities',
    'prices',
    'pe',
    'flows',
    'revenue',
    'statements',
    'dividends',
    'shareEvents',
  ] as const;
  for (const table of tables) {
    await writer.upsertRows(
      table,
      rowSets.flatMap((rows): object[] => rows[table]),
    );
  }
}

function buildRows(stock: TestStock, lastDate: string) {
  const {
    closes = repeatValue(100, 60),
    pe = [],
    flows = [],
    revenue = {},
    statements = [],
    dividends = [],
    shareEvents = [],
    ...security
  } = stock;
  const { code } = security;
  const pairWithDates = <Value>(values: Value[]) =>
    listWeekdays(values.length, lastDate).map(
      (date, index) => [date, values[index] as Value] as const,
    );
  return {
    securities: [{ ...DEFAULT_SECURITY, name: `測試${code}`, ...security }],
    prices: pairWithDates(closes).flatMap(([date, close]) =>
      close === null
        ? []
        : { code, date, open: close, high: close, low: close, close, volumeShares: 1_000_000 },
    ),
    pe: pairWithDates(pe).map(([date, value]) => ({ code, date, pe: value })),
    flows: pairWithDates(flows).flatMap(([date, nets]) =>
      nets === null
        ? []
        : {
            code,
            date,
            foreignNetShares: nets.foreign ?? 0,
            trustNetShares: nets.trust ?? 0,
            dealerNetShares: nets.dealer ?? 0,
          },
    ),
    revenue: Object.entries(revenue).map(([month, revenueThousandTwd]) => ({
      code,
      month,
      revenueThousandTwd,
    })),
    statements: statements.map((statement) => ({ code, ...EMPTY_STATEMENT, ...statement })),
    dividends: dividends.map((dividend) => ({ code, ...dividend })),
    shareEvents: shareEvents.map((event) => ({ code, ...event })),
  };
}

const DEFAULT_SECURITY: Omit<Security, 'code' | 'name'> = {
  nameEn: null,
  market: 'TWSE',
  kind: 'stock',
  industry: '半導體',
  listedDate: '2000-01-04',
  delistedDate: null,
  sharesOutstanding: 1_000_000_000,
  sharesDate: '2026-07-01',
};

const EMPTY_STATEMENT: Omit<Statement, 'code' | 'period'> = {
  revenueYtd: null,
  grossProfitYtd: null,
  operatingIncomeYtd: null,
  pretaxIncomeYtd: null,
  netIncomeYtd: null,
  netIncomeParentYtd: null,
  epsYtd: null,
  operatingCashFlowYtd: null,
  interestExpenseYtd: null,
  totalAssets: null,
  totalLiabilities: null,
  totalEquity: null,
  currentAssets: null,
  currentLiabilities: null,
  bookValuePerShare: null,
};
