import type { StockHeader } from './header';
import type { MarketContext } from './marketContext';
import { getLastValue } from './numbers';
import type { StockHistory } from './stockHistory';

/** Emerging stocks routinely go days without a trade. In calendar days. */
const MAX_EMERGING_IDLE_DAYS = 30;

export function getTradingStatus(
  { security, bars }: StockHistory,
  market: MarketContext,
): StockHeader['status'] {
  if (security.delistedDate !== null && security.delistedDate <= market.asOf) return 'delisted';
  if (bars.days.length === 0) return 'no_prices';
  // Compared with the board's latest day, not `asOf`: a board whose data is late is not suspended.
  const idleDayCount =
    (market.boards[security.market].latestPriceDay ?? NaN) - getLastValue(bars.days);
  const maxIdleDayCount = security.market === 'emerging' ? MAX_EMERGING_IDLE_DAYS : 0;
  return idleDayCount > maxIdleDayCount ? 'suspended' : 'trading';
}
