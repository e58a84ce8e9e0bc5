import type { IsoDate, PriceMark } from '@sanwen/core';
import { bisectLeft, max, quantile, sort } from 'd3-array';
import { type Bounds, clampNumber, type Point } from '@/components/charts/plotGeometry';

export const MARK_BADGE_SIZE = 18;
/** Narrower bars touch, because a gap under one point only blurs them. */
const MINIMUM_SEPARATED_BAR_WIDTH = 3;
const MAXIMUM_BAR_REACH = 16;
const BAR_PADDING_RATIO = 0.15;
/** A bar is clipped at this multiple of a busy day's volume, so that one spike cannot hide the rest. */
const SPIKE_MULTIPLE = 2;
const BUSY_DAY_QUANTILE = 0.98;
/** Lower numbers get their badges first. */
const MARK_PRIORITIES: Record<PriceMark['kind'], number> = {
  unexplained_jump: 0,
  split: 1,
  capital_reduction: 1,
  ex_rights: 2,
};

/** Returns one bar for each volume, reaching halfway to its neighbours, scaled to fill `strip`. */
export function getVolumeBars(
  xPositions: readonly number[],
  volumes: readonly number[],
  strip: Bounds,
): Bounds[] {
  const spikeLimit = (quantile(volumes, BUSY_DAY_QUANTILE) ?? 0) * SPIKE_MULTIPLE;
  const fullHeightVolume = Math.max(1, Math.min(max(volumes) ?? 0, spikeLimit));
  return xPositions.map((x, index) => {
    const left = Math.max(((xPositions[index - 1] ?? strip.left) + x) / 2, x - MAXIMUM_BAR_REACH);
    const right = Math.min(((xPositions[index + 1] ?? strip.right) + x) / 2, x + MAXIMUM_BAR_REACH);
    const padding =
      right - left < MINIMUM_SEPARATED_BAR_WIDTH ? 0 : (right - left) * BAR_PADDING_RATIO;
    const height =
      clampNumber((volumes[index] ?? 0) / fullHeightVolume, 0, 1) * (strip.bottom - strip.top);
    return {
      left: left + padding,
      right: right - padding,
      top: strip.bottom - height,
      bottom: strip.bottom,
    };
  });
}

export interface MarkPlacement {
  kind: PriceMark['kind'];
  /** Where the mark lies on the price line. */
  point: Point;
  /** Null where the badge would overlap that of an earlier or more important mark. */
  badgeX: number | null;
}

/** `points` has one entry for each of `dates`. */
export function placeMarks(
  marks: readonly PriceMark[],
  dates: readonly IsoDate[],
  points: readonly (Point | null)[],
): MarkPlacement[] {
  const placements: MarkPlacement[] = [];
  for (const { date, kind } of sort(marks, (mark) => MARK_PRIORITIES[mark.kind])) {
    const point = points[bisectLeft(dates, date)];
    if (!point) continue;
    // Only the left edge needs a limit; the value axis leaves room on the right.
    const x = Math.max(point.x, MARK_BADGE_SIZE / 2);
    const isOccupied = placements.some(
      ({ badgeX }) => badgeX !== null && Math.abs(badgeX - x) < MARK_BADGE_SIZE,
    );
    placements.push({ kind, point, badgeX: isOccupied ? null : x });
  }
  return placements;
}
