/** The facts that history stores, as published. `null` means unavailable, never zero. */
import type { IsoDate } from './dates';

export const MARKETS = ['TWSE', 'TPEx', 'emerging'] as const;
export type Market = (typeof MARKETS)[number];

export const SECURITY_KINDS = ['stock', 'etf', 'etn', 'reit', 'preferred_stock', 'tdr'] as const;
export type SecurityKind = (typeof SECURITY_KINDS)[number];

export const SHARE_EVENT_KINDS = ['ex_rights', 'capital_reduction', 'split'] as const;
export type ShareEventKind = (typeof SHARE_EVENT_KINDS)[number];

export interface Security {
  code: string;
  name: string;
  nameEn: string | null;
  market: Market;
  kind: SecurityKind;
  industry: string | null;
  listedDate: IsoDate | null;
  delistedDate: IsoDate | null;
  sharesOutstanding: number | null;
  sharesDate: IsoDate | null;
}

/** An unadjusted bar. On the emerging board `open` is null and `close` is the day's average. */
export interface DailyPrice {
  code: string;
  date: IsoDate;
  open: number | null;
  high: number;
  low: number;
  close: number;
  volumeShares: number;
}

/** `pe` is null when the exchange published none that day, usually because of a loss. */
export interface DailyPe {
  code: string;
  date: IsoDate;
  pe: number | null;
}

export interface InstitutionalFlow {
  code: string;
  date: IsoDate;
  foreignNetShares: number;
  trustNetShares: number;
  dealerNetShares: number;
}

export interface MonthlyRevenue {
  code: string;
  /** `YYYY-MM`. */
  month: string;
  revenueThousandTwd: number;
}

/** Amounts are thousands of TWD, except per-share figures. */
export interface Statement {
  code: string;
  /** `YYYYQn`. */
  period: string;
  revenueYtd: number | null;
  grossProfitYtd: number | null;
  operatingIncomeYtd: number | null;
  pretaxIncomeYtd: number | null;
  netIncomeYtd: number | null;
  netIncomeParentYtd: number | null;
  epsYtd: number | null;
  operatingCashFlowYtd: number | null;
  interestExpenseYtd: number | null;
  totalAssets: number | null;
  totalLiabilities: number | null;
  totalEquity: number | null;
  currentAssets: number | null;
  currentLiabilities: number | null;
  bookValuePerShare: number | null;
}

export interface Dividend {
  code: string;
  year: number;
  exDate: IsoDate | null;
  cashPerShare: number;
}

export interface ShareEvent {
  code: string;
  exDate: IsoDate;
  kind: ShareEventKind;
  /** Reference price ÷ (previous close − same-day cash dividend). */
  factor: number;
}

export interface IndexDay {
  date: IsoDate;
  close: number;
  turnoverTwd: number | null;
  foreignNetTwd: number | null;
}

export interface Conference {
  code: string;
  date: IsoDate;
  endDate: IsoDate | null;
  /** `HH:MM` in Taipei. */
  time: string | null;
}

/** A day on which the exchange is closed, by its schedule. */
export interface Holiday {
  date: IsoDate;
  name: string;
}

/** One board's own totals for a day. */
export interface MarketTotals {
  date: IsoDate;
  market: Market;
  advancers: number | null;
  decliners: number | null;
  unchanged: number | null;
  foreignNetTwd: number | null;
  trustNetTwd: number | null;
  dealerNetTwd: number | null;
}
