import type { IndexDay } from '../history';
import { findDayIndex, subtractMonths, toEpochDay } from '../stocks/epochDays';
import { computeChangePct, getLastValue, getValueAt, toFigure } from '../stocks/numbers';
import type { IndexRange } from './filters';
import type { IndexSeries } from './replies';

/** A year of calendar days, plus enough to find the close before the longest market closure. */
export const INDEX_SERIES_DAYS = 380;

/** A range starts at the last close on or before the same day of its first month. */
export function buildIndexSeries(indexDays: Pick<IndexDay, 'date' | 'close'>[]): IndexSeries {
  const dates = indexDays.map((day) => day.date);
  const closes = indexDays.map((day) => day.close);
  const days = Int32Array.from(dates, toEpochDay);

  function summarizeRange(monthCount: number): IndexSeries['ranges'][IndexRange] {
    const startIndex = findDayIndex(days, subtractMonths(days.at(-1) ?? 0, monthCount));
    return {
      startIndex: Math.max(0, startIndex),
      changePct: toFigure(computeChangePct(getLastValue(closes), getValueAt(closes, startIndex))),
    };
  }

  return {
    dates,
    closes,
    ranges: { '1M': summarizeRange(1), '6M': summarizeRange(6), '1Y': summarizeRange(12) },
  };
}
