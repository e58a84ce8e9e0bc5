import { getYear, type IsoDate } from '../dates';
import { FUND_KINDS } from './marketContext';
import type { StockHistory } from './stockHistory';
import { HEALTH_CHECK_DIVIDEND_YEARS } from './thresholds';

/**
 * Returns the first year in which the lack of a dividend record means that none was paid: that of
 * the first record, or the first that the health check (for funds, last year) relies on.
 */
export function getFirstKnownDividendYear(
  { security, dividends }: Pick<StockHistory, 'security' | 'dividends'>,
  asOf: IsoDate,
): number {
  const recordedYearCount = FUND_KINDS.includes(security.kind) ? 1 : HEALTH_CHECK_DIVIDEND_YEARS;
  return Math.min(getYear(asOf) - recordedYearCount, dividends[0]?.year ?? Infinity);
}
