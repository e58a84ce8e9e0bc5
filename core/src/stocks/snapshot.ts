import type { Dividend } from '../history';
import type { StockHeader } from './header';
import type { FreeStockPage, TechnicalFields } from './schemas/page';
import type { FlowStreak, InvestorNets } from './schemas/verdictSections';
import type { BarColumns } from './stockHistory';
import type { Investor } from './thresholds';

export interface AdjustedDividend extends Dividend {
  /** Per share of today: `cashPerShare` × the factors of the share events since. */
  adjustedCashPerShare: number;
}

/** Everything that is computed from one security's history. */
export interface StockSnapshot {
  header: StockHeader;
  page: FreeStockPage;
  technicalFields: TechnicalFields;
  /** In TWD. */
  marketCap: number | null;
  pe: number | null;
  roePct: number | null;
  adjustedBars: BarColumns;
  adjustedDividends: AdjustedDividend[];
  /** Net shares by window length. Null when the window is incomplete or does not apply. */
  flowWindows: Record<1 | 5 | 20 | 60, InvestorNets | null>;
  streaks: Record<Investor, FlowStreak> | null;
}
