import { bisectLeft } from 'd3-array';
import { findDayIndex } from '../epochDays';
import type { MarketContext } from '../marketContext';
import { getLastValue, getValueAt } from '../numbers';
import type { BarColumns } from '../stockHistory';

/** The indexes refer to bars. `high` and `low` are NaN without bars. */
export interface TradingRange {
  startIndex: number;
  /** Below the requested length when the stock's prices begin inside the window. */
  tradingDayCount: number;
  high: number;
  highIndex: number;
  low: number;
  lowIndex: number;
}

/** Finds the intraday extremes of the `dayCount` market days that end on the stock's last bar. */
export function findTradingRange(
  { days, highs, lows }: BarColumns,
  { tradingDays }: MarketContext,
  dayCount: number,
): TradingRange {
  const lastDayIndex = findDayIndex(tradingDays, getLastValue(days));
  const firstDayIndex = Math.max(
    lastDayIndex - dayCount + 1,
    findDayIndex(tradingDays, getValueAt(days, 0)),
  );
  const startIndex = bisectLeft(days, getValueAt(tradingDays, firstDayIndex));
  let highIndex = startIndex;
  let lowIndex = startIndex;
  for (let index = startIndex; index < days.length; index++) {
    if ((highs[index] ?? NaN) >= (highs[highIndex] ?? NaN)) highIndex = index;
    if ((lows[index] ?? NaN) <= (lows[lowIndex] ?? NaN)) lowIndex = index;
  }
  return {
    startIndex,
    tradingDayCount: lastDayIndex - firstDayIndex + 1,
    high: getValueAt(highs, highIndex),
    highIndex,
    low: getValueAt(lows, lowIndex),
    lowIndex,
  };
}
