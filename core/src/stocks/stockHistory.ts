/** One security's history. Every column and list is in ascending date order. */
import type { Dividend, MonthlyRevenue, Security, ShareEvent, Statement } from '../history';

/** One entry for each day with a trade. `days` holds epoch days. */
export interface BarColumns {
  days: Int32Array;
  highs: Float64Array;
  lows: Float64Array;
  closes: Float64Array;
  volumeShares: Float64Array;
}

/** From 2005. A value is NaN on a day for which the exchange published no positive P/E. */
export interface PeColumns {
  days: Int32Array;
  values: Float64Array;
}

/** Net shares, on the days on which the institutional report listed the security. */
export interface FlowColumns {
  days: Int32Array;
  foreign: Float64Array;
  trust: Float64Array;
  dealer: Float64Array;
}

export interface StockHistory {
  security: Security;
  /** As published, unadjusted. */
  bars: BarColumns;
  pe: PeColumns;
  flows: FlowColumns;
  revenue: MonthlyRevenue[];
  statements: Statement[];
  dividends: Dividend[];
  shareEvents: ShareEvent[];
}
