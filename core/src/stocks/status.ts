import type { StockHeader } from './header';
import type { MarketContext } from './marketContext';
import { getLastValue } from './numbers';
import type { StockHistory } from './stockHistory';

export function getTradingStatus(
  { security, bars }: StockHistory,
  market: MarketContext,
): StockHeader['status'] {
  if (security.delistedDate !== null && security.delistedDate <= market.asOf) return 'delisted';
  if (bars.days.length === 0) return 'no_prices';
  // Compared with the board's latest day, not `asOf`: a board whose data is late is not suspended.
  const { latestPriceDay } = market.boards[security.market];
  return latestPriceDay !== null && getLastValue(bars.days) < latestPriceDay
    ? 'suspended'
    : 'trading';
}
