import type { SecurityProfile } from './profile';

/** Securities with a fixed scenario. A sample market of any size and end date contains them all. */
export const SAMPLE_CODES = {
  /** TSMC: a P/E of 27 with 82% of earlier days below it, quarterly dividends, coming events. */
  expensive: '2330',
  /** Its valuation turns from fair to expensive on the last day. */
  newlyExpensive: '2454',
  /** Its valuation turns from fair to cheap on the last day. */
  newlyCheap: '1101',
  /** A foreign buying streak reaches three days on the last day, and the verdict turns to buying. */
  newlyBought: '2317',
  /** The same for selling. */
  newlySold: '2303',
  lossMaker: '2498',
  bank: '2881',
  tpex: '6488',
  /** Split four for one 330 trading days before the end. */
  split: '2327',
  capitalReduction: '2603',
  /** Also split four for one. */
  etf: '0050',
  /** Goes ex-dividend on the first trading day at least five days after the end. */
  quarterlyDividendEtf: '0056',
  monthlyDividendEtf: '00929',
  inverseEtf: '00632R',
  // The remaining companies are invented.
  emerging: '7981',
  /** Last traded 12 trading days before the end. */
  suspended: '4591',
  /** Last traded 120 trading days before the end. */
  delisted: '3871',
  /** Has 12 bars. */
  newListing: '7962',
} as const;

/** What each scenario changes in its security's profile. */
export const SCENARIOS: Record<string, Partial<SecurityProfile>> = {
  [SAMPLE_CODES.expensive]: {
    targetPePercentile: 0.82,
    lastDayReturn: 0.0125,
    volatility: 0.01,
    dividendsPerYear: 4,
    hasComingEvents: true,
  },
  [SAMPLE_CODES.newlyExpensive]: { targetPePercentile: 0.803, lastDayReturn: 0.062 },
  [SAMPLE_CODES.newlyCheap]: { targetPePercentile: 0.197, lastDayReturn: -0.045 },
  [SAMPLE_CODES.newlyBought]: { flowReversalSign: 1, lastDayReturn: 0.027 },
  [SAMPLE_CODES.newlySold]: { flowReversalSign: -1, lastDayReturn: -0.022 },
  [SAMPLE_CODES.split]: { shareEvent: { kind: 'split', factor: 0.25, tradingDaysBeforeEnd: 330 } },
  [SAMPLE_CODES.capitalReduction]: {
    shareEvent: { kind: 'capital_reduction', factor: 2.5, tradingDaysBeforeEnd: 900 },
  },
  [SAMPLE_CODES.etf]: { shareEvent: { kind: 'split', factor: 0.25, tradingDaysBeforeEnd: 380 } },
  [SAMPLE_CODES.quarterlyDividendEtf]: { hasComingEvents: true },
  [SAMPLE_CODES.suspended]: { halt: { tradingDayCount: 12, isDelisted: false } },
  [SAMPLE_CODES.delisted]: { halt: { tradingDayCount: 120, isDelisted: true } },
};
