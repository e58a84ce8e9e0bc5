import type { PriceMark } from '@sanwen/core';
import { pairs, range, sort } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getDatePositions } from '@/components/charts/lineGeometry';
import { getVolumeBars, MARK_BADGE_SIZE, placeMarks } from '@/features/stock/price/priceGeometry';
import {
  createDates,
  expectBoxesInside,
  plotArbitrary,
  PROPERTY_OPTIONS,
  SERIES_CASES,
} from '../../support/geometry';

const DATES = createDates(2520);

describe('getVolumeBars', () => {
  it.each(SERIES_CASES)('keeps %s series finite and inside the strip', (_, seriesArbitrary) => {
    fc.assert(
      fc.property(seriesArbitrary, plotArbitrary, (volumes, strip) => {
        const xPositions = getDatePositions(DATES.slice(0, volumes.length), strip, 'index');
        expectBoxesInside(getVolumeBars(xPositions, volumes, strip), strip);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('makes heights proportional to volume', () => {
    const bars = getVolumeBars([0, 50, 100], [0, 500, 1000], {
      left: 0,
      right: 100,
      top: 0,
      bottom: 30,
    });
    expect(bars.map((bar) => bar.bottom - bar.top)).toEqual([0, 15, 30]);
  });

  it('clips one spike rather than flatten the other bars', () => {
    const volumes = [...Array(99).fill(1000), 1e9];
    const bars = getVolumeBars(range(100), volumes, { left: 0, right: 99, top: 0, bottom: 30 });
    expect(bars.slice(-2).map((bar) => bar.bottom - bar.top)).toEqual([15, 30]);
  });
});

describe('placeMarks', () => {
  const dateIndexesArbitrary = fc.array(fc.nat(DATES.length - 1), { maxLength: 30, size: 'max' });
  const points = DATES.map((_, index) => ({ x: index / 10, y: 50 }));

  function createMark(dateIndex: number, kind: PriceMark['kind'] = 'ex_rights') {
    return { date: DATES[dateIndex]!, kind, factor: 0.5, close: 10 };
  }

  it('never lets badges overlap', () => {
    fc.assert(
      fc.property(dateIndexesArbitrary, (dateIndexes) => {
        const marks = dateIndexes.map((dateIndex) => createMark(dateIndex));
        const xPositions = placeMarks(marks, DATES, points).flatMap(({ badgeX }) => badgeX ?? []);
        for (const [leftX, rightX] of pairs(sort(xPositions))) {
          expect(rightX - leftX).toBeGreaterThanOrEqual(MARK_BADGE_SIZE);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives the badge to a split rather than a nearby ex-rights date', () => {
    expect(placeMarks([createMark(1000), createMark(1050, 'split')], DATES, points)).toEqual([
      { kind: 'split', point: { x: 105, y: 50 }, badgeX: 105 },
      { kind: 'ex_rights', point: { x: 100, y: 50 }, badgeX: null },
    ]);
  });

  it('keeps a badge on the first day inside the chart', () => {
    expect(placeMarks([createMark(0)], DATES, points)).toMatchObject([{ badgeX: 9 }]);
  });
});
