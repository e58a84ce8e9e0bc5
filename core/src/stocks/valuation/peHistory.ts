/** The chart of a P/E history and the limits of what it covers. */
import { bisectLeft, quickselect } from 'd3-array';
import { getYear } from '../../dates';
import type { Security } from '../../history';
import { encodeDayDeltas, type EpochDay, fromEpochDay, toEpochDay } from '../epochDays';
import type { MarketContext } from '../marketContext';
import { getLastValue, getValueAt, roundFigure } from '../numbers';
import type { PeGap, ValuationSection } from '../schemas/verdictSections';
import type { PeColumns } from '../stockHistory';
import { selectThinnedIndexes } from '../thinning';
import { PE_HISTORY_START_YEAR, VALUATION_PERCENTILES } from '../thresholds';

const BUCKET_COUNT = 150;
/** A break of more calendar days is a gap; the Lunar New Year closure is about twelve. */
const MAX_BREAK_DAYS = 30;
/** The share of trading days that a complete history has a row for. */
const MIN_COMPLETE_RATIO = 0.98;

/** `startDay` and `endDay` are inclusive. */
interface Gap {
  startDay: EpochDay;
  endDay: EpochDay;
  kind: PeGap['kind'];
}

export function describePeHistory(
  pe: PeColumns,
  security: Security,
  market: MarketContext,
): Pick<ValuationSection, 'coverage' | 'series' | 'gaps'> {
  const gaps = findGaps(pe);
  const hasHole = gaps.some((gap) => gap.kind === 'missing');
  return {
    coverage: hasHole ? 'incomplete' : getCoverage(pe, security, market),
    series: buildSeries(pe, gaps),
    gaps: gaps.map(({ startDay, endDay, kind }) => ({
      startDate: fromEpochDay(startDay),
      endDate: fromEpochDay(endDay),
      kind,
    })),
  };
}

/** Each band is a value of `values`, by the rank at which the verdict changes. */
export function computePeBands(values: Float64Array): ValuationSection['bands'] {
  const published = dropUnpublished(values);
  if (published.length === 0) return null;
  const selectBand = (percentile: number): number => {
    const rank = Math.floor((published.length * percentile) / 100);
    return getValueAt(quickselect(published, rank, 0, Infinity, compareNumbers), rank);
  };
  return {
    median: selectBand(50),
    cheap: selectBand(VALUATION_PERCENTILES.cheap),
    expensive: selectBand(VALUATION_PERCENTILES.expensive),
  };
}

function compareNumbers(left: number, right: number): number {
  return left - right;
}

/** `Float64Array.prototype.filter` is several times slower than this loop. */
function dropUnpublished(values: Float64Array): Float64Array {
  const published = new Float64Array(values.length);
  let count = 0;
  for (let index = 0; index < values.length; index++) {
    const value = values[index] ?? NaN;
    if (!Number.isNaN(value)) published[count++] = value;
  }
  return published.subarray(0, count);
}

function findGaps({ days, values }: PeColumns): Gap[] {
  const gaps: Gap[] = [];
  let unpublishedRun: Gap | undefined;
  let previousDay = getValueAt(days, 0);
  for (let index = 0; index < days.length; index++) {
    const day = days[index] ?? NaN;
    if (day - previousDay > MAX_BREAK_DAYS) {
      gaps.push({ startDay: previousDay + 1, endDay: day - 1, kind: 'missing' });
      unpublishedRun = undefined;
    }
    if (!Number.isNaN(values[index])) {
      unpublishedRun = undefined;
    } else if (unpublishedRun) {
      unpublishedRun.endDay = day;
    } else {
      unpublishedRun = { startDay: day, endDay: day, kind: 'not_published' };
      gaps.push(unpublishedRun);
    }
    previousDay = day;
  }
  return gaps.filter(
    (gap) =>
      gap.kind === 'missing' ||
      gap.endDay === previousDay ||
      gap.endDay - gap.startDay > MAX_BREAK_DAYS,
  );
}

function getCoverage(
  { days }: PeColumns,
  { listedDate }: Security,
  { tradingDays }: MarketContext,
): ValuationSection['coverage'] {
  const firstDay = getValueAt(days, 0);
  const tradingDayCount =
    bisectLeft(tradingDays, getLastValue(days)) - bisectLeft(tradingDays, firstDay) + 1;
  if (days.length < tradingDayCount * MIN_COMPLETE_RATIO) return 'incomplete';
  if (getYear(fromEpochDay(firstDay)) === PE_HISTORY_START_YEAR) return 'since_2005';
  const startsAtListing =
    listedDate !== null && firstDay - toEpochDay(listedDate) <= MAX_BREAK_DAYS;
  return startsAtListing ? 'since_listing' : 'incomplete';
}

function buildSeries({ days, values }: PeColumns, gaps: Gap[]): ValuationSection['series'] {
  const indexes = selectThinnedIndexes(values, {
    startIndex: 0,
    bucketCount: BUCKET_COUNT,
    requiredIndexes: gaps.flatMap((gap) => [
      bisectLeft(days, gap.startDay) - 1,
      bisectLeft(days, gap.endDay + 1),
    ]),
  });
  const points = [
    ...indexes.map((index) => ({ day: days[index] ?? NaN, value: values[index] ?? null })),
    ...gaps.map((gap) => ({ day: gap.startDay, value: null })),
  ].sort((left, right) => left.day - right.day);
  return {
    dayDeltas: encodeDayDeltas(points.map((point) => point.day)),
    values: points.map((point) => point.value),
  };
}
