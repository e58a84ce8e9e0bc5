/** Adjusts for share-count events. Cash dividends never adjust prices. */
import { bisectLeft, sum } from 'd3-array';
import type { Dividend, ShareEvent } from '../../history';
import { type EpochDay, fromEpochDay, toEpochDay } from '../epochDays';
import { getLastValue, getValueAt, removeFloatError, toFigure } from '../numbers';
import type { BarColumns, StockHistory } from '../stockHistory';

export interface AdjustedDividend extends Dividend {
  /** Per share of today: `cashPerShare` × the factors of the share events since. */
  adjustedCashPerShare: number;
}

function multiplyFactors(events: ShareEvent[]): number {
  return events.reduce((product, event) => product * event.factor, 1);
}

/** An event takes effect on the first bar on or after its date, and changes nothing before. */
export function listEffectiveEvents({ bars, shareEvents }: StockHistory): ShareEvent[] {
  return shareEvents.filter((event) => toEpochDay(event.exDate) <= getLastValue(bars.days));
}

/** Restates prices and volumes in the shares of the last bar. */
export function adjustBars(history: StockHistory): BarColumns {
  const { bars } = history;
  const events = listEffectiveEvents(history);
  if (events.length === 0) return bars;

  const highs = bars.highs.slice();
  const lows = bars.lows.slice();
  const closes = bars.closes.slice();
  const volumeShares = bars.volumeShares.slice();
  for (const { exDate, factor } of events) {
    const earlierBarCount = bisectLeft(bars.days, toEpochDay(exDate));
    for (const prices of [highs, lows, closes]) scaleValues(prices, earlierBarCount, factor);
    scaleValues(volumeShares, earlierBarCount, 1 / factor);
  }
  return { days: bars.days, highs, lows, closes, volumeShares };
}

/** Multiplies the first `count` of `values` by `factor`, in place. */
function scaleValues(values: Float64Array, count: number, factor: number): void {
  for (let index = 0; index < count; index++) values[index] = (values[index] ?? NaN) * factor;
}

/** A dividend without a date counts as paid before that year's events. */
export function adjustDividends(history: StockHistory): AdjustedDividend[] {
  const events = listEffectiveEvents(history);
  return history.dividends.map((dividend) => {
    const exDate = dividend.exDate ?? `${dividend.year}-01-01`;
    const factor = multiplyFactors(events.filter((event) => event.exDate >= exDate));
    return { ...dividend, adjustedCashPerShare: removeFloatError(dividend.cashPerShare * factor) };
  });
}

/** Returns (previous close − cash dividends) × factors for the unadjusted bar at `barIndex`. */
export function computeReferencePrice(history: StockHistory, barIndex: number): number {
  if (barIndex < 1) return NaN;
  const { bars, dividends, shareEvents } = history;
  const previousDate = fromEpochDay(getValueAt(bars.days, barIndex - 1));
  const date = fromEpochDay(getValueAt(bars.days, barIndex));
  const appliesToBar = ({ exDate }: Dividend | ShareEvent): boolean =>
    exDate !== null && exDate > previousDate && exDate <= date;
  const cash = sum(dividends.filter(appliesToBar), (dividend) => dividend.cashPerShare);
  const factor = multiplyFactors(shareEvents.filter(appliesToBar));
  return (getValueAt(bars.closes, barIndex - 1) - cash) * factor;
}

/** Restates the recorded share count to `day`, through the events between the two dates. */
export function computeShareCount({ security, shareEvents }: StockHistory, day: EpochDay): number {
  const countDay = security.sharesDate === null ? day : toEpochDay(security.sharesDate);
  const multiplyFactorsUntil = (lastDay: EpochDay): number =>
    multiplyFactors(shareEvents.filter((event) => toEpochDay(event.exDate) <= lastDay));
  const factor = multiplyFactorsUntil(day) / multiplyFactorsUntil(countDay);
  return (security.sharesOutstanding ?? NaN) / factor;
}

export function computeMarketCap(history: StockHistory): number | null {
  const { days, closes } = history.bars;
  return toFigure(getLastValue(closes) * computeShareCount(history, getLastValue(days)), 0);
}
