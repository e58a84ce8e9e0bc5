import type { IsoDate, PriceMark } from '@sanwen/core';
import { bisectLeft, max } from 'd3-array';
import { type Bounds, clampNumber, type Point } from '@/components/charts/plotGeometry';

export const MARK_BADGE_SIZE = 18;
/** Narrower bars touch, because a gap under one point only blurs them. */
const MINIMUM_SEPARATED_BAR_WIDTH = 3;
const BAR_PADDING_RATIO = 0.15;

/** Returns one bar for each volume, reaching halfway to its neighbours, scaled to fill `strip`. */
export function getVolumeBars(
  xPositions: readonly number[],
  volumes: readonly number[],
  strip: Bounds,
): Bounds[] {
  const peakVolume = Math.max(1, max(volumes) ?? 0);
  return xPositions.map((x, index) => {
    const left = ((xPositions[index - 1] ?? strip.left) + x) / 2;
    const right = ((xPositions[index + 1] ?? strip.right) + x) / 2;
    const padding =
      right - left < MINIMUM_SEPARATED_BAR_WIDTH ? 0 : (right - left) * BAR_PADDING_RATIO;
    const height = (Math.max(0, volumes[index] ?? 0) / peakVolume) * (strip.bottom - strip.top);
    return {
      left: left + padding,
      right: right - padding,
      top: strip.bottom - height,
      bottom: strip.bottom,
    };
  });
}

export interface MarkBadge {
  x: number;
  kinds: PriceMark['kind'][];
  /** Where each mark lies on the price line. */
  points: Point[];
}

/** Merges marks whose badges would overlap. `points` has one entry for each of `dates`. */
export function groupMarkBadges(
  marks: readonly PriceMark[],
  dates: readonly IsoDate[],
  points: readonly (Point | null)[],
  plot: Bounds,
): MarkBadge[] {
  const badges: MarkBadge[] = [];
  const radius = MARK_BADGE_SIZE / 2;
  for (const { date, kind } of marks) {
    const point = points[bisectLeft(dates, date)];
    if (!point) continue;
    const x = clampNumber(point.x, plot.left + radius, plot.right - radius);
    const previousBadge = badges.at(-1);
    if (previousBadge && x - previousBadge.x < MARK_BADGE_SIZE) {
      previousBadge.kinds.push(kind);
      previousBadge.points.push(point);
    } else {
      badges.push({ x, kinds: [kind], points: [point] });
    }
  }
  return badges;
}
