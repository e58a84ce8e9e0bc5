import type { RevenueSection } from '@sanwen/core';
import { getBands, getBarBounds } from '@/components/charts/barGeometry';
import {
  type Bounds,
  createValueScale,
  getPlotBounds,
  type Point,
  type ValueScale,
} from '@/components/charts/plotGeometry';

export const REVENUE_CHART_HEIGHT = 190;
const RECORD_MARK_OFFSET = 8;

export interface RevenueGeometry {
  plot: Bounds;
  yScale: ValueScale;
  xPositions: number[];
  previousBars: Bounds[];
  currentBars: Bounds[];
  recordMarks: Point[];
}

/** A pair of bars for each month: last year's on the left. An unfiled month has no bar. */
export function layOutRevenue(months: RevenueSection['months'], width: number): RevenueGeometry {
  const plot = getPlotBounds(width, REVENUE_CHART_HEIGHT);
  const yScale = createValueScale(
    [0, ...months.flatMap((month) => [month.previousTwd, month.currentTwd])],
    plot,
  );
  const { centers, bandWidth } = getBands(months.length, plot);
  const barOffset = bandWidth * 0.2;
  const barWidth = bandWidth * 0.36;
  const geometry: RevenueGeometry = {
    plot,
    yScale,
    xPositions: centers,
    previousBars: [],
    currentBars: [],
    recordMarks: [],
  };

  months.forEach(({ previousTwd, currentTwd, isRecord }, index) => {
    const center = centers[index] ?? 0;
    if (previousTwd !== null)
      geometry.previousBars.push(getBarBounds(center - barOffset, barWidth, previousTwd, yScale));
    if (currentTwd === null) return;
    const bar = getBarBounds(center + barOffset, barWidth, currentTwd, yScale);
    geometry.currentBars.push(bar);
    if (isRecord)
      geometry.recordMarks.push({ x: center + barOffset, y: bar.top - RECORD_MARK_OFFSET });
  });
  return geometry;
}
