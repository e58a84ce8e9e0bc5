import { decodeDates, type IsoDate, type ValuationSection } from '@sanwen/core';
import { max } from 'd3-array';

/** The axis ends at this multiple of the 80th percentile: a near-zero profit gives a P/E in the thousands. */
const CEILING_MULTIPLE = 2;

export interface PeChartModel {
  dates: IsoDate[];
  values: (number | null)[];
  /** `values`, limited to the ceiling. Today's P/E is never limited. */
  plottedValues: (number | null)[];
  /** Null when no value exceeds it. */
  ceiling: number | null;
}

export function buildPeChartModel(
  { series, gaps, pe }: Pick<ValuationSection, 'series' | 'gaps' | 'pe'>,
  expensiveBand: number,
): PeChartModel {
  const dates = decodeDates(series.dayDeltas);
  const values = [...series.values];
  // A gap that lasts until today extends the date axis, so that the line visibly stops.
  const lastGapEnd = gaps.at(-1)?.endDate;
  if (lastGapEnd && lastGapEnd > (dates.at(-1) ?? '')) {
    dates.push(lastGapEnd);
    values.push(null);
  }
  const ceiling = Math.ceil(Math.max(expensiveBand * CEILING_MULTIPLE, (pe ?? 0) * 1.2));
  return {
    dates,
    values,
    plottedValues: values.map((value) => value && Math.min(value, ceiling)),
    ceiling: (max(values, (value) => value) ?? 0) > ceiling ? ceiling : null,
  };
}
