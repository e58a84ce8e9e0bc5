import type { EditionStamp } from '../api/commonSchemas';
import type { Market, SecurityKind } from '../history';
import type { EpochDay } from './epochDays';

export const FUND_KINDS: readonly SecurityKind[] = ['etf', 'etn', 'reit'];

/** Which of a board's daily reports history holds. */
export interface BoardCoverage {
  /** The latest day with the board's prices; earlier than `asOf` when its data is late. */
  latestPriceDay: EpochDay | null;
  /** The days with a complete institutional report, within the last `FLOW_HISTORY_DAYS`. */
  flowReportDays: ReadonlySet<EpochDay>;
  /** The first of those reports that covers the board's funds. */
  firstFundFlowDay: EpochDay | null;
}

/** What a security's figures need to know about the whole market. */
export interface MarketContext extends EditionStamp {
  /** Every trading day on record, as ascending epoch days. The last one is `asOf`. */
  tradingDays: Int32Array;
  boards: Record<Market, BoardCoverage>;
}
