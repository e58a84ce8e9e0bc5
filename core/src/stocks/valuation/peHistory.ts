/** The chart of a P/E history and the limits of what it covers. */
import { bisectLeft } from 'd3-array';
import { getYear } from '../../dates';
import type { Security } from '../../history';
import { encodeDayDeltas, type EpochDay, fromEpochDay, toEpochDay } from '../epochDays';
import type { MarketContext } from '../marketContext';
import { getLastValue, getValueAt } from '../numbers';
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

/** `valueCount` is how many of `values` are not NaN. */
export function computePeBands(
  values: Float64Array,
  valueCount: number,
): ValuationSection['bands'] {
  if (valueCount === 0) return null;
  // A typed array sorts numerically, with NaN last.
  const sortedValues = values.slice().sort();
  const getBand = (percentile: number): number =>
    getValueAt(sortedValues, Math.floor((valueCount * percentile) / 100));
  return {
    cheap: getBand(VALUATION_PERCENTILES.cheap),
    median: getBand(50),
    expensive: getBand(VALUATION_PERCENTILES.expensive),
  };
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
