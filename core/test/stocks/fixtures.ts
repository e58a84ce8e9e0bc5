import {
  addDays,
  addMonths,
  type BoardCoverage,
  computeSnapshot,
  type Dividend,
  isWeekday,
  type MarketContext,
  type Security,
  type ShareEvent,
  type Statement,
  type StockHistory,
  toEpochDay,
  truncateHistory,
} from '../../src';

export const AS_OF = '2026-08-21';
const CODE = '1234';

/** The market's calendar: every weekday from 2005-09-01 to `AS_OF`. */
const TRADING_DATES: string[] = [];
for (let date = '2005-09-01'; date <= AS_OF; date = addDays(date, 1)) {
  if (isWeekday(date)) TRADING_DATES.push(date);
}
export const TRADING_DAY_COUNT = TRADING_DATES.length;

/** Returns the last `count` trading dates. */
export function listDates(count: number) {
  return TRADING_DATES.slice(TRADING_DAY_COUNT - count);
}

export function repeatValue<Value>(value: Value, count: number): Value[] {
  return Array.from({ length: count }, () => value);
}

export function createBoard(overrides: Partial<BoardCoverage> = {}): BoardCoverage {
  const flowDays = listDates(250).map(toEpochDay);
  return {
    latestPriceDay: toEpochDay(AS_OF),
    flowReportDays: new Set(flowDays),
    firstFundFlowDay: flowDays[0]!,
    ...overrides,
  };
}

export function createMarket(board = createBoard(), dates = TRADING_DATES): MarketContext {
  return {
    asOf: dates.at(-1)!,
    isSample: false,
    tradingDays: Int32Array.from(dates, toEpochDay),
    boards: { TWSE: board, TPEx: board, emerging: board },
  };
}

export const MARKET = createMarket();

/** A list ends on `AS_OF`, and `undefined` in it is a day without a row. A record is by date. */
type Daily<Value> = (Value | undefined)[] | Record<string, Value>;

export interface StockFixture {
  security?: Partial<Security>;
  closes?: Daily<number | { high: number; low: number; close: number }>;
  /** NaN is a day on which the exchange published no P/E. */
  pe?: Daily<number>;
  flows?: Daily<{ foreign?: number; trust?: number; dealer?: number }>;
  /** Thousands of TWD. The list ends with `lastRevenueMonth`; `undefined` is an unfiled month. */
  revenue?: (number | undefined)[];
  lastRevenueMonth?: string;
  statements?: Record<string, Partial<Statement>>;
  dividends?: Omit<Dividend, 'code'>[];
  shareEvents?: Omit<ShareEvent, 'code'>[];
}

function toRows<Value>(daily: Daily<Value> = []) {
  const entries = Array.isArray(daily)
    ? listDates(daily.length).map((date, index) => [date, daily[index]] as const)
    : Object.entries(daily);
  const present = entries.filter(([, value]) => value !== undefined);
  return {
    days: Int32Array.from(present, ([date]) => toEpochDay(date)),
    toColumn: (select: (value: Value) => number) =>
      Float64Array.from(present, ([, value]) => select(value!)),
  };
}

const SECURITY: Security = {
  code: CODE,
  name: '測試',
  nameEn: null,
  market: 'TWSE',
  kind: 'stock',
  industry: '半導體',
  listedDate: '2000-01-04',
  delistedDate: null,
  sharesOutstanding: 1_000_000,
  sharesDate: '2026-07-01',
};

const EMPTY_STATEMENT = {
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

export function createHistory(fixture: StockFixture): StockHistory {
  const { revenue = [], lastRevenueMonth = '2026-07', statements = {} } = fixture;
  const bars = toRows(fixture.closes ?? [100]);
  const pe = toRows(fixture.pe);
  const flows = toRows(fixture.flows);
  const toPrices = (field: 'high' | 'low' | 'close') =>
    bars.toColumn((bar) => (typeof bar === 'number' ? bar : bar[field]));
  return {
    security: { ...SECURITY, ...fixture.security },
    bars: {
      days: bars.days,
      highs: toPrices('high'),
      lows: toPrices('low'),
      closes: toPrices('close'),
      volumeShares: bars.toColumn(() => 10_000),
    },
    pe: { days: pe.days, values: pe.toColumn((value) => value) },
    flows: {
      days: flows.days,
      foreign: flows.toColumn((nets) => nets.foreign ?? 0),
      trust: flows.toColumn((nets) => nets.trust ?? 0),
      dealer: flows.toColumn((nets) => nets.dealer ?? 0),
    },
    revenue: revenue.flatMap((revenueThousandTwd, index) => {
      const month = addMonths(lastRevenueMonth, index + 1 - revenue.length);
      return revenueThousandTwd === undefined ? [] : { code: CODE, month, revenueThousandTwd };
    }),
    statements: Object.keys(statements)
      .sort()
      .map((period) => ({ code: CODE, period, ...EMPTY_STATEMENT, ...statements[period] })),
    dividends: (fixture.dividends ?? []).map((dividend) => ({ code: CODE, ...dividend })),
    shareEvents: (fixture.shareEvents ?? []).map((event) => ({ code: CODE, ...event })),
  };
}

export function createSnapshot(fixture: StockFixture, market = MARKET) {
  return computeSnapshot(truncateHistory(createHistory(fixture), market.asOf), market);
}

/** Returns the page with its technical fields. */
export function createPage(fixture: StockFixture, market = MARKET) {
  const { page, technicalFields } = createSnapshot(fixture, market);
  return { ...page, ...technicalFields };
}

export function requireAvailable<Section extends { isAvailable: boolean }>(section: Section) {
  if (!section.isAvailable) throw new Error(`Expected a section, got ${JSON.stringify(section)}`);
  return section as Extract<Section, { isAvailable: true }>;
}
