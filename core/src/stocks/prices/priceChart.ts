import { bisectLeft, range, sort } from 'd3-array';
import {
  encodeDayDeltas,
  type EpochDay,
  findDayIndex,
  fromEpochDay,
  subtractMonths,
  toEpochDay,
} from '../epochDays';
import { computeChangePct, getLastValue, getValueAt, roundFigure, toFigure } from '../numbers';
import type {
  PriceMark,
  PriceRangeSummary,
  PriceSection,
  PriceSeries,
} from '../schemas/priceSections';
import type { ShareEvent } from '../../history';
import type { BarColumns } from '../stockHistory';
import { selectThinnedIndexes } from '../thinning';
import type { PriceRange } from '../thresholds';
import { hasJumpAfter, type UnexplainedJump } from './jumps';
import type { TradingRange } from './tradingRange';

const RANGE_MONTHS: Record<PriceRange, number> = {
  '1M': 1,
  '6M': 6,
  '1Y': 12,
  '5Y': 60,
  '10Y': 120,
};
const LONG_TERM_BUCKET_COUNT = 180;
/** Bounds the page's size when faulty prices jump on many days. The latest jumps are marked. */
const MAX_JUMP_MARKS = 20;

interface PriceChartInput {
  /** Adjusted, and not empty. */
  bars: BarColumns;
  events: ShareEvent[];
  jumps: UnexplainedJump[];
  tenYearRange: TradingRange;
}

type BarMark = Pick<PriceMark, 'kind' | 'factor'> & { barIndex: number };

export function buildPriceSection(input: PriceChartInput): PriceSection {
  const { bars, tenYearRange } = input;
  const dailyStartIndex = findRangeStart(bars, '1Y').barIndex;
  const tenYearStartIndex = findRangeStart(bars, '10Y').barIndex;
  const startIndex = Math.min(tenYearStartIndex, tenYearRange.startIndex);
  const marks = listMarks(input).filter((mark) => mark.barIndex > startIndex);
  const longTermIndexes = selectThinnedIndexes(bars.closes, {
    startIndex,
    bucketCount: LONG_TERM_BUCKET_COUNT,
    requiredIndexes: [
      ...[findRangeStart(bars, '5Y').barIndex, tenYearStartIndex, tenYearRange.startIndex].flatMap(
        (periodStartIndex) => listPeriodExtremes(bars, periodStartIndex),
      ),
      tenYearRange.highIndex,
      tenYearRange.lowIndex,
      ...marks.map((mark) => mark.barIndex),
    ],
  });
  return {
    isAvailable: true,
    daily: buildSeries(bars, range(dailyStartIndex, bars.days.length)),
    longTerm: dailyStartIndex === 0 ? null : buildSeries(bars, longTermIndexes),
    ranges: {
      '1M': summarizeRange(input, '1M'),
      '6M': summarizeRange(input, '6M'),
      '1Y': summarizeRange(input, '1Y'),
      '5Y': summarizeRange(input, '5Y'),
      '10Y': summarizeRange(input, '10Y'),
    },
    marks: marks.map(({ barIndex, kind, factor }) => ({
      date: fromEpochDay(getValueAt(bars.days, barIndex)),
      kind,
      factor,
      close: roundFigure(getValueAt(bars.closes, barIndex)),
    })),
  };
}

/** A period that starts inside a bucket has extremes of its own, which the bucket's may hide. */
function listPeriodExtremes({ closes }: BarColumns, startIndex: number): number[] {
  return selectThinnedIndexes(closes, { startIndex, bucketCount: 1, requiredIndexes: [] });
}

function findRangeStart(
  { days }: BarColumns,
  priceRange: PriceRange,
): { barIndex: number; isPartial: boolean } {
  const barIndex = findDayIndex(days, subtractMonths(getLastValue(days), RANGE_MONTHS[priceRange]));
  return { barIndex: Math.max(barIndex, 0), isPartial: barIndex < 0 };
}

function summarizeRange(
  { bars, jumps }: PriceChartInput,
  priceRange: PriceRange,
): PriceRangeSummary {
  const { barIndex, isPartial } = findRangeStart(bars, priceRange);
  const startDay = getValueAt(bars.days, barIndex);
  const startClose = getValueAt(bars.closes, barIndex);
  const isLastBar = barIndex === bars.days.length - 1;
  return {
    startDate: fromEpochDay(startDay),
    startClose: roundFigure(startClose),
    changePct: isLastBar ? null : toFigure(computeChangePct(getLastValue(bars.closes), startClose)),
    isPartial,
    spansUnexplainedJump: hasJumpAfter(jumps, startDay),
  };
}

function listMarks({ bars, events, jumps }: PriceChartInput): BarMark[] {
  const marks: BarMark[] = [
    ...events.map(({ exDate, kind, factor }) => ({
      barIndex: bisectLeft(bars.days, toEpochDay(exDate)),
      kind,
      factor,
    })),
    ...jumps.slice(-MAX_JUMP_MARKS).map(({ barIndex, ratio }) => ({
      barIndex,
      kind: 'unexplained_jump' as const,
      factor: roundFigure(ratio),
    })),
  ];
  return sort(marks, (mark) => mark.barIndex);
}

function buildSeries(bars: BarColumns, barIndexes: number[]): PriceSeries {
  const days: EpochDay[] = [];
  const closes: number[] = [];
  const volumeShares: number[] = [];
  let [volumeStartIndex = 0] = barIndexes;
  for (const barIndex of barIndexes) {
    days.push(bars.days[barIndex] ?? NaN);
    closes.push(roundFigure(bars.closes[barIndex] ?? NaN));
    volumeShares.push(computeMeanVolume(bars, volumeStartIndex, barIndex + 1));
    volumeStartIndex = barIndex + 1;
  }
  return { dayDeltas: encodeDayDeltas(days), closes, volumeShares };
}

function computeMeanVolume(
  { volumeShares }: BarColumns,
  startIndex: number,
  endIndex: number,
): number {
  let total = 0;
  for (let index = startIndex; index < endIndex; index++) total += volumeShares[index] ?? NaN;
  return Math.round(total / (endIndex - startIndex));
}
