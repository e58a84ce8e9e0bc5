/** Finds price moves that point to a share event which history lacks. */
import { bisectLeft, sum } from 'd3-array';
import { getYear } from '../../dates';
import { type EpochDay, findDayIndex, fromEpochDay, toEpochDay } from '../epochDays';
import type { MarketContext } from '../marketContext';
import { getValueAt } from '../numbers';
import type { StockHistory } from '../stockHistory';
import { computeReferencePrice } from './adjustment';

/** The 10% daily limit, plus a margin for reference prices rounded to a tick. */
const DAILY_LIMIT = 0.11;
/** A new listing trades without a limit for its first five days. */
const UNLIMITED_LISTING_BARS = 5;
/** Many ETFs and ETNs have no limit, so only a move of about a 2-for-1 split counts. */
const FUND_RATIO_BOUNDS = { min: 0.55, max: 1.8 };

export interface UnexplainedJump {
  day: EpochDay;
  barIndex: number;
  /** Close ÷ reference price. */
  ratio: number;
}

export function findUnexplainedJumps(
  history: StockHistory,
  market: MarketContext,
): UnexplainedJump[] {
  const { security, bars } = history;
  if (security.market === 'emerging') return [];
  // Bars before `listedDate` may come from the emerging board, which has no limit.
  const listingIndex = security.listedDate
    ? bisectLeft(bars.days, toEpochDay(security.listedDate))
    : 0;
  // A split or reduction that the price did not follow is as suspect as a move without one.
  const eventIndexes = history.shareEvents
    .filter((event) => event.kind !== 'ex_rights')
    .map((event) => bisectLeft(bars.days, toEpochDay(event.exDate)));

  const jumps: UnexplainedJump[] = [];
  for (let index = listingIndex + UNLIMITED_LISTING_BARS; index < bars.days.length; index++) {
    const close = bars.closes[index] ?? NaN;
    const isWithinLimit = Math.abs(close / (bars.closes[index - 1] ?? NaN) - 1) <= DAILY_LIMIT;
    if (isWithinLimit && !eventIndexes.includes(index)) continue;
    const ratio = close / computeReferencePrice(history, index);
    const { min, max } = getRatioBounds(history, market, index);
    if (Number.isFinite(ratio) && (ratio < min || ratio > max)) {
      jumps.push({ day: getValueAt(bars.days, index), barIndex: index, ratio });
    }
  }
  return jumps;
}

/** Returns the range of close ÷ reference price that trading alone can produce at `barIndex`. */
function getRatioBounds(
  { security, bars, dividends }: StockHistory,
  { tradingDays }: MarketContext,
  barIndex: number,
): { min: number; max: number } {
  if (security.kind === 'etf' || security.kind === 'etn') return FUND_RATIO_BOUNDS;
  const day = getValueAt(bars.days, barIndex);
  const previousDay = getValueAt(bars.days, barIndex - 1);
  const elapsedDayCount = findDayIndex(tradingDays, day) - findDayIndex(tradingDays, previousDay);
  // Quotes can move the reference price on a day without a trade. Only one such day is allowed
  // for, because a longer break is typically the suspension before a capital reduction.
  const limitCount = Math.min(elapsedDayCount, 2);
  const year = getYear(fromEpochDay(day));
  const undatedCash = sum(dividends, (dividend) =>
    dividend.exDate === null && dividend.year === year ? dividend.cashPerShare : 0,
  );
  const undatedYield = undatedCash / getValueAt(bars.closes, barIndex - 1);
  return {
    min: (1 - DAILY_LIMIT) ** limitCount * (1 - undatedYield),
    max: (1 + DAILY_LIMIT) ** limitCount,
  };
}

/** Tells whether a figure whose first bar is on `startDay` has bars on both sides of a jump. */
export function hasJumpAfter(jumps: UnexplainedJump[], startDay: EpochDay): boolean {
  return jumps.some((jump) => jump.day > startDay);
}
