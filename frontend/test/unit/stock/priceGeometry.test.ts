import type { PriceMark } from '@sanwen/core';
import { pairs, sort } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getDatePositions } from '@/components/charts/lineGeometry';
import type { Bounds } from '@/components/charts/plotGeometry';
import {
  getVolumeBars,
  groupMarkBadges,
  MARK_BADGE_SIZE,
} from '@/features/stock/price/priceGeometry';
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
});

describe('groupMarkBadges', () => {
  const dateIndexesArbitrary = fc.array(fc.nat(DATES.length - 1), { maxLength: 30, size: 'max' });

  function createBadges(dateIndexes: number[], plot: Bounds) {
    const marks = sort(dateIndexes).map((index): PriceMark => ({
      date: DATES[index]!,
      kind: 'split',
      factor: 0.5,
      close: 10,
    }));
    const points = getDatePositions(DATES, plot, 'index').map((x) => ({ x, y: plot.top }));
    return groupMarkBadges(marks, DATES, points, plot);
  }

  it('never lets badges overlap', () => {
    fc.assert(
      fc.property(dateIndexesArbitrary, plotArbitrary, (dateIndexes, plot) => {
        for (const [left, right] of pairs(createBadges(dateIndexes, plot))) {
          expect(right.x - left.x).toBeGreaterThanOrEqual(MARK_BADGE_SIZE);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('drops no mark', () => {
    fc.assert(
      fc.property(dateIndexesArbitrary, plotArbitrary, (dateIndexes, plot) => {
        const kinds = createBadges(dateIndexes, plot).flatMap((badge) => badge.kinds);
        expect(kinds).toHaveLength(dateIndexes.length);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps badges on the first and last day inside the plot', () => {
    const badges = createBadges([0, DATES.length - 1], {
      left: 0,
      right: 200,
      top: 0,
      bottom: 100,
    });
    expect(badges.map((badge) => badge.x)).toEqual([9, 191]);
  });
});
