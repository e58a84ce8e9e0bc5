import { extent, max, median as computeMedian, min } from 'd3-array';
import { scaleLinear } from 'd3-scale';

/** A value this many median absolute deviations from the centre is an outlier. */
const OUTLIER_DEVIATIONS = 7;
/** The length of the band at either end of an axis that holds its outliers. */
const OUTLIER_BAND_LENGTH = 40;
const TICK_SPACING = 50;
const MAXIMUM_TICK_COUNT = 7;

interface OutlierBand {
  side: 'low' | 'high';
  /** The whole number that every outlier in the band reaches or passes. */
  limit: number;
  position: number;
  /** Where the scale ends and the band begins. */
  breakPosition: number;
}

export interface PeerAxis {
  /** An outlier is placed in the outlier band on its side. */
  getPosition(value: number): number;
  isOutlier(value: number): boolean;
  ticks: number[];
  outlierBands: OutlierBand[];
}

/** Returns the extent of `median` and of the `values` that are not outliers. */
function getDomain(values: readonly number[], median: number | null): [number, number] {
  const center = computeMedian(values) ?? 0;
  const getDeviation = (value: number): number => Math.abs(value - center);
  // However tight the rest are, a value between zero and twice their centre is ordinary.
  const reach = Math.max(
    (computeMedian(values, getDeviation) ?? 0) * OUTLIER_DEVIATIONS,
    Math.abs(center),
  );
  const inliers = values.filter((value) => getDeviation(value) <= reach);
  const [low = 0, high = 0] = extent([...inliers, median], (value) => value);
  return [low, high];
}

export function includesOutlier(values: readonly number[], median: number | null): boolean {
  const [low, high] = getDomain(values, median);
  return values.some((value) => value < low || value > high);
}

/**
 * Spreads the typical `values` and the `median` between the positions `start` and `end`, so that
 * an outlier cannot compress the rest.
 */
export function createPeerAxis(
  values: readonly number[],
  median: number | null,
  [start, end]: [number, number],
): PeerAxis {
  const [low, high] = getDomain(values, median);
  const bandLength = OUTLIER_BAND_LENGTH * Math.sign(end - start);
  const lowOutlier = max(values.filter((value) => value < low));
  const highOutlier = min(values.filter((value) => value > high));
  const outlierBands: OutlierBand[] = [];
  if (lowOutlier !== undefined) {
    const breakPosition = start + bandLength / 2;
    outlierBands.push({
      side: 'low',
      limit: Math.ceil(lowOutlier),
      position: start,
      breakPosition,
    });
  }
  if (highOutlier !== undefined) {
    const breakPosition = end - bandLength / 2;
    outlierBands.push({
      side: 'high',
      limit: Math.floor(highOutlier),
      position: end,
      breakPosition,
    });
  }
  const scaleStart = lowOutlier === undefined ? start : start + bandLength;
  const scaleEnd = highOutlier === undefined ? end : end - bandLength;
  const scale = scaleLinear([low, high], [scaleStart, scaleEnd]);
  return {
    getPosition(value) {
      if (value < low) return start;
      return value > high ? end : scale(value);
    },
    isOutlier: (value) => value < low || value > high,
    ticks: scale.ticks(
      Math.min(Math.abs(scaleEnd - scaleStart) / TICK_SPACING, MAXIMUM_TICK_COUNT),
    ),
    outlierBands,
  };
}
