import { PRICE_LEVEL_IDS, type PriceLevelId } from '@sanwen/core';
import { sort } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { compareWithAverages, compareWithBands } from '@/features/stock/priceMap/closeComparison';
import {
  buildPriceMapGeometry,
  listPriceMapRows,
} from '@/features/stock/priceMap/priceMapGeometry';
import {
  createNumberArbitrary,
  expectFinitePath,
  expectPointsInside,
  PROPERTY_OPTIONS,
  SERIES_CASES,
} from '../../support/geometry';

const CLOSE = 100;
const SIZE = { width: 160, rowHeight: 44 };

function createLevels(prices: Partial<Record<PriceLevelId, number>>) {
  return PRICE_LEVEL_IDS.flatMap((id) => {
    const price = prices[id];
    if (price === undefined) return [];
    return { id, price, distancePct: (price / CLOSE - 1) * 100, spansUnexplainedJump: false };
  });
}

/** Assigns `prices` to the levels in the order of `PRICE_LEVEL_IDS`. */
function createRows(prices: number[], close = CLOSE) {
  const entries = PRICE_LEVEL_IDS.map((id, index) => [id, prices[index]]);
  return listPriceMapRows(createLevels(Object.fromEntries(entries)), close);
}

describe('listPriceMapRows', () => {
  it('orders the levels around the close, highest first', () => {
    const rows = listPriceMapRows(createLevels({ ma20: 95, ma60: 104, low60: 80 }), CLOSE);
    expect(rows.map((row) => row.id)).toEqual(['ma60', 'close', 'ma20', 'low60']);
  });

  it('keeps the close between an equal high and low', () => {
    const rows = listPriceMapRows(createLevels({ high60: CLOSE, low60: CLOSE }), CLOSE);
    expect(rows.map((row) => row.id)).toEqual(['high60', 'close', 'low60']);
  });
});

describe('buildPriceMapGeometry', () => {
  it.each(SERIES_CASES)('keeps %s series finite and inside the plot', (_, seriesArbitrary) => {
    fc.assert(
      fc.property(seriesArbitrary, fc.integer({ min: 1, max: 600 }), (values, width) => {
        const rows = createRows(values, values.at(-1));
        const { plot, markers, recentPath } = buildPriceMapGeometry(rows, values, {
          ...SIZE,
          width,
        });
        expectPointsInside(
          markers.map(({ y }) => ({ x: plot.right, y })),
          plot,
        );
        expectPointsInside(
          recentPath.points.filter((point) => point !== null),
          plot,
        );
        expectFinitePath(markers.map((marker) => marker.leaderPath).join(''));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives coinciding levels a row each', () => {
    const { markers } = buildPriceMapGeometry(createRows(Array(7).fill(CLOSE)), [], SIZE);
    expect(markers.map((marker) => marker.rowY)).toEqual([22, 66, 110, 154, 198, 242, 286, 330]);
  });

  it('keeps the markers in row order, so that leader lines cannot cross', () => {
    fc.assert(
      fc.property(fc.array(createNumberArbitrary(1, 200), { maxLength: 7 }), (prices) => {
        const { markers } = buildPriceMapGeometry(createRows(prices), [], SIZE);
        const yPositions = markers.map((marker) => marker.y);
        expect(yPositions).toEqual(sort(yPositions));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([[[CLOSE]], [[90, 110, CLOSE]]])('ends the path %j on the close’s marker', (closes) => {
    const { plot, markers, recentPath } = buildPriceMapGeometry(createRows([]), closes, SIZE);
    expect(recentPath.points.at(-1)).toEqual({ x: plot.right, y: markers[0]!.y });
  });
});

describe('compareWithAverages', () => {
  it.each([
    [{ ma20: 99, ma60: 90, ma120: 80, high60: 120 }, 'above'],
    [{ ma20: 101, ma60: 110, low60: 80 }, 'below'],
    [{ ma20: 99, ma60: 110, ma120: 80 }, 'among'],
    [{ ma20: CLOSE, ma60: 90 }, 'among'],
    [{ ma20: CLOSE, ma60: CLOSE }, 'level'],
    [{ high60: 120, low60: 80 }, null],
  ])('finds a close of 100 against %j to be %s', (prices, expected) => {
    expect(compareWithAverages(createLevels(prices))).toBe(expected);
  });
});

describe('compareWithBands', () => {
  it.each([
    [{ bollUpper: 99, bollLower: 80 }, 'above'],
    [{ bollUpper: CLOSE, bollLower: 80 }, 'inside'],
    [{ bollUpper: 120, bollLower: 101 }, 'below'],
  ])('finds a close of 100 against %j to be %s', (prices, expected) => {
    expect(compareWithBands(createLevels(prices))).toBe(expected);
  });
});
