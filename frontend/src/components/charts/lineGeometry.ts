import type { IsoDate } from '@sanwen/core';
import { pairs, sum } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import type { Bounds, Point, ValueScale } from './plotGeometry';

export interface LineShape {
  /** One for each value; null where the value is null. */
  points: (Point | null)[];
  linePath: string;
  areaPath: string;
  length: number;
}

/**
 * `index` spaces consecutive trading days evenly, without weekend gaps.
 * `time` suits a thinned series, whose points are unevenly spaced.
 */
export type DateSpacing = 'index' | 'time';

export function getDatePositions(
  dates: readonly IsoDate[],
  plot: Bounds,
  spacing: DateSpacing,
): number[] {
  const offsets = dates.map((date, index) => (spacing === 'time' ? Date.parse(date) : index));
  const scale = scaleLinear([offsets[0] ?? 0, offsets.at(-1) ?? 0], [plot.left, plot.right]);
  return offsets.map((offset) => scale(offset));
}

/** A null value breaks the line. */
export function buildLineShape(
  xPositions: readonly number[],
  values: readonly (number | null)[],
  yScale: ValueScale,
): LineShape {
  const points = xPositions.map((x, index) => {
    const value = values[index] ?? null;
    return value === null ? null : { x, y: yScale(value) };
  });
  const isDefined = (point: Point | null): boolean => point !== null;
  const getX = (point: Point | null): number => point?.x ?? 0;
  const getY = (point: Point | null): number => point?.y ?? 0;
  const [bottom = 0] = yScale.range();
  return {
    points,
    linePath: line(getX, getY).defined(isDefined).digits(1)(points) ?? '',
    areaPath: area(getX, bottom, getY).defined(isDefined).digits(1)(points) ?? '',
    length: sum(pairs(points), ([from, to]) =>
      from && to ? Math.hypot(to.x - from.x, to.y - from.y) : 0,
    ),
  };
}
