import type { Verdicts } from '../header';
import { VALUATION_PERCENTILES } from '../thresholds';

export interface PeRank {
  /** The days that have a P/E. */
  dayCount: number;
  lowerDayCount: number;
  percentile: number | null;
}

/** Ranks `pe` among `earlierValues`, leaving out the days without a P/E (NaN). */
export function rankPe(pe: number, earlierValues: Float64Array): PeRank {
  let dayCount = 0;
  let lowerDayCount = 0;
  for (let index = 0; index < earlierValues.length; index++) {
    const value = earlierValues[index] ?? NaN;
    if (!Number.isNaN(value)) dayCount++;
    if (value < pe) lowerDayCount++;
  }
  const hasPercentile = dayCount > 0 && !Number.isNaN(pe);
  return {
    dayCount,
    lowerDayCount,
    percentile: hasPercentile ? (lowerDayCount * 100) / dayCount : null,
  };
}

export function getValuationVerdict(percentile: number | null): Verdicts['valuation'] {
  if (percentile === null) return null;
  if (percentile >= VALUATION_PERCENTILES.expensive) return 'expensive';
  return percentile <= VALUATION_PERCENTILES.cheap ? 'cheap' : 'fair';
}

/** Rounds `percentile` to a whole number that never contradicts its verdict. */
export function getDisplayPercentile(percentile: number | null): number | null {
  if (percentile === null) return null;
  const rounded = Math.round(percentile);
  if (getValuationVerdict(percentile) !== 'fair') return rounded;
  const { cheap, expensive } = VALUATION_PERCENTILES;
  return Math.min(Math.max(rounded, cheap + 1), expensive - 1);
}
