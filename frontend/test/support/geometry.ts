import { addDays } from '@sanwen/core';
import fc from 'fast-check';
import { expect } from 'vitest';
import { type Bounds, getPlotBounds, type Point } from '@/components/charts/plotGeometry';

export const PROPERTY_OPTIONS = { seed: 3, numRuns: 50 };

const TOLERANCE = 1e-6;

export function createNumberArbitrary(min: number, max: number) {
  return fc.oneof(
    // fc.double favours extreme magnitudes, so evenly spread values are mixed in.
    fc.double({ min, max, noNaN: true }),
    fc.nat(1000).map((step) => min + ((max - min) * step) / 1000),
  );
}

function createSeriesArbitrary(min: number, max: number) {
  return fc.array(createNumberArbitrary(min, max), { minLength: 2, maxLength: 60, size: 'max' });
}

/** The kinds of series that every chart must survive, as rows for `it.each`. */
export const SERIES_CASES: [string, fc.Arbitrary<number[]>][] = [
  ['empty', fc.constant([])],
  ['single-point', createNumberArbitrary(-1e4, 1e4).map((value) => [value])],
  ['flat', createNumberArbitrary(-1e4, 1e4).map((value) => Array(30).fill(value))],
  ['all-zero', fc.constant(Array(30).fill(0))],
  ['negative', createSeriesArbitrary(-1e4, -0.01)],
  ['mixed-sign', createSeriesArbitrary(-100, 100)],
  ['huge-valued', createSeriesArbitrary(-1e18, 1e18)],
  [
    'very long',
    createNumberArbitrary(1, 1e4).map((amplitude) =>
      Array.from({ length: 1000 }, (_, index) => amplitude * Math.sin(index)),
    ),
  ],
];

export const chartWidthArbitrary = fc.integer({ min: 200, max: 730 });

export const plotArbitrary = fc
  .tuple(chartWidthArbitrary, fc.integer({ min: 100, max: 400 }))
  .map(([width, height]) => getPlotBounds(width, height));

export function createDates(dateCount: number, startDate = '2016-01-04') {
  return Array.from({ length: dateCount }, (_, index) => addDays(startDate, index));
}

/** Also fails for NaN and infinite coordinates. */
export function expectPointsInside(points: readonly Point[], area: Bounds) {
  const isInside = ({ x, y }: Point) =>
    x >= area.left - TOLERANCE &&
    x <= area.right + TOLERANCE &&
    y >= area.top - TOLERANCE &&
    y <= area.bottom + TOLERANCE;
  expect(points.filter((point) => !isInside(point))).toEqual([]);
}

/** Also fails for a box of negative size. */
export function expectBoxesInside(boxes: readonly Bounds[], area: Bounds) {
  const corners = boxes.flatMap((box) => [
    { x: box.left, y: box.top },
    { x: box.right, y: box.bottom },
  ]);
  expectPointsInside(corners, area);
  expect(boxes.filter((box) => box.right < box.left || box.bottom < box.top)).toEqual([]);
}

export function expectFinitePath(path: string) {
  expect(path).not.toMatch(/NaN|Infinity|undefined/);
}
