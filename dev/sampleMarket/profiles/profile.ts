import type { IsoDate, Security, ShareEventKind } from '@sanwen/core';

export const FINANCIAL_INDUSTRY = '金融保險';
export const BILLION = 1e9;

/** A company's typical figures. Ratios are fractions. */
export interface Business {
  /** On the last traded day; null for a company that currently makes a loss. */
  pe: number | null;
  roe: number;
  netMargin: number;
  payoutRatio: number;
}

export interface PlannedShareEvent {
  kind: ShareEventKind;
  factor: number;
  tradingDaysBeforeEnd: number;
}

/** The parameters from which one security's whole history is simulated. */
export interface SecurityProfile extends Pick<
  Security,
  'code' | 'name' | 'nameEn' | 'market' | 'kind' | 'industry'
> {
  /** Null for funds and other securities that file no statements. */
  business: Business | null;
  lastClose: number;
  marketCap: number;
  /** Continuously compounded, of both price and revenue. */
  yearlyGrowth: number;
  beta: number;
  /** The daily standard deviation of the moves that the market does not explain. */
  volatility: number;
  dividendsPerYear: 0 | 1 | 2 | 4 | 12;
  /** Sets the dividends of a security without a `business`. */
  dividendYield?: number;
  /** History starts no earlier than this date. */
  listedDate?: IsoDate;
  /** History starts no earlier than this many trading days before the end. */
  historyDayCount?: number;
  /** Trading stops this many trading days before the end. */
  halt?: { tradingDayCount: number; isDelisted: boolean };
  shareEvent?: PlannedShareEvent;
  /** Replaces the simulated return of the last day. */
  lastDayReturn?: number;
  /** The share of earlier days whose P/E must be below the last one. */
  targetPePercentile?: number;
  /** Added to the log of earnings in all but recent years. Calibrated to `targetPePercentile`. */
  pastEarningsShift?: number;
  /** On the last day, a foreign streak of this sign reaches three days and turns the verdict. */
  flowReversalSign?: 1 | -1;
  /** Schedules an ex-dividend date and, for a company, a conference a few days after the end. */
  hasComingEvents?: boolean;
}
