/** Every threshold and window of the stock page. */

/** Both bounds are inclusive. */
export const VALUATION_PERCENTILES = { cheap: 20, expensive: 80 } as const;
export const PE_HISTORY_START_YEAR = 2005;
/** A percentile that rests on fewer days is marked as short history. */
export const SHORT_PE_HISTORY_DAYS = 250;
export const RECENT_PE_YEARS = 5;

export const INVESTORS = ['foreign', 'trust', 'dealer'] as const;
export type Investor = (typeof INVESTORS)[number];
export const FLOW_WINDOW_DAYS = [5, 20, 60] as const;
export const FLOW_VERDICT_DAYS = 20;
export const FLOW_CHART_DAYS = 60;
/** The trading days of flows that an edition reads, and so the longest measurable streak. */
export const FLOW_HISTORY_DAYS = 250;

export const PRICE_RANGES = ['1M', '6M', '1Y', '5Y', '10Y'] as const;
export type PriceRange = (typeof PRICE_RANGES)[number];
export const TEN_YEAR_TRADING_DAYS = 2520;
export const RECENT_RANGE_TRADING_DAYS = 60;
export const BOLLINGER_BANDS = { period: 20, deviations: 2 } as const;

/** Zone bounds are inclusive. */
export const RSI_SETTINGS = { period: 14, oversold: 30, overbought: 70 } as const;
export const KD_SETTINGS = { period: 9, smoothing: 3, oversold: 20, overbought: 80 } as const;
export const MACD_SETTINGS = { fastPeriod: 12, slowPeriod: 26, signalPeriod: 9 } as const;
export const TECHNICAL_CHART_BARS = 60;

export const MAX_PEER_COUNT = 11;

/** The fewest passed checks for each verdict. */
export const HEALTH_VERDICT_MINIMUMS = { strong: 8, average: 5 } as const;
export const HEALTH_TREND_PERIODS = 8;

/** In the order of `healthChecks`. */
export const HEALTH_CHECK_IDS = [
  'roe',
  'operatingCashFlow',
  'debtRatio',
  'currentRatio',
  'eps',
  'grossMargin',
  'revenueGrowth',
  'dividend',
  'interestCoverage',
] as const;
export type HealthCheckId = (typeof HEALTH_CHECK_IDS)[number];

export const HEALTH_UNITS = [
  'percent',
  'points',
  'times',
  'quarters',
  'years',
  'twd',
  'twdPerShare',
] as const;
export type HealthUnit = (typeof HEALTH_UNITS)[number];

export interface HealthCheckRule {
  /** `above` and `below` are strict; `atLeast` and `within` (± threshold) are inclusive. */
  comparison: 'above' | 'below' | 'atLeast' | 'within';
  threshold: number;
  /** The unit of the check's value and threshold. */
  unit: HealthUnit;
  /** For a check that counts periods: how many it examines. */
  periodCount?: number;
  /** The unit of the trend. A check that counts periods charts each period's amount against 0. */
  trendUnit: HealthUnit;
}

export const HEALTH_CHECK_QUARTERS = 4;
export const HEALTH_CHECK_DIVIDEND_YEARS = 5;

export const HEALTH_CHECK_RULES: Record<HealthCheckId, HealthCheckRule> = {
  roe: { comparison: 'above', threshold: 8, unit: 'percent', trendUnit: 'percent' },
  operatingCashFlow: {
    comparison: 'atLeast',
    threshold: 3,
    unit: 'quarters',
    periodCount: HEALTH_CHECK_QUARTERS,
    trendUnit: 'twd',
  },
  debtRatio: { comparison: 'below', threshold: 60, unit: 'percent', trendUnit: 'percent' },
  currentRatio: { comparison: 'above', threshold: 1.5, unit: 'times', trendUnit: 'times' },
  eps: {
    comparison: 'atLeast',
    threshold: 4,
    unit: 'quarters',
    periodCount: HEALTH_CHECK_QUARTERS,
    trendUnit: 'twd',
  },
  grossMargin: { comparison: 'within', threshold: 5, unit: 'points', trendUnit: 'points' },
  revenueGrowth: { comparison: 'atLeast', threshold: 0, unit: 'percent', trendUnit: 'percent' },
  dividend: {
    comparison: 'atLeast',
    threshold: 3,
    unit: 'years',
    periodCount: HEALTH_CHECK_DIVIDEND_YEARS,
    trendUnit: 'twdPerShare',
  },
  interestCoverage: { comparison: 'above', threshold: 5, unit: 'times', trendUnit: 'times' },
};
