import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildYearlyGeometry } from '@/features/stock/yearlyReturns/yearlyGeometry';
import {
  createNumberArbitrary,
  expectBoxesInside,
  expectPointsInside,
  PROPERTY_OPTIONS,
  SERIES_CASES,
} from '../../support/geometry';

/** The bars span 100 points, from x = 5 to x = 105. */
const SIZE = { width: 110, rowHeight: 40 };

function createYear(priceChangePct: number, yieldPct: number) {
  return { priceChangePct, yieldPct, totalPct: priceChangePct + yieldPct };
}

describe('buildYearlyGeometry', () => {
  it.each(SERIES_CASES)('keeps %s series finite and inside the plot', (_, seriesArbitrary) => {
    const widthArbitrary = fc.integer({ min: 20, max: 600 });
    fc.assert(
      fc.property(
        seriesArbitrary,
        createNumberArbitrary(0, 50),
        widthArbitrary,
        (priceChanges, yieldPct, width) => {
          const years = priceChanges.map((priceChangePct) => createYear(priceChangePct, yieldPct));
          const { zeroX, rows } = buildYearlyGeometry(years, { ...SIZE, width });
          const plot = { left: 0, right: width, top: 0, bottom: years.length * SIZE.rowHeight };
          const bars = rows.flatMap(({ rise, fall, cashYield }) => [rise, fall, cashYield]);
          expectBoxesInside(
            bars.filter((bar) => bar !== null),
            plot,
          );
          expectPointsInside([{ x: zeroX, y: 0 }, ...rows.map((row) => row.total!)], plot);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('stacks the yield on the end of a rise', () => {
    expect(buildYearlyGeometry([createYear(15, 5)], SIZE).rows).toMatchObject([
      { rise: { left: 5, right: 80 }, cashYield: { left: 80, right: 105 }, total: { x: 105 } },
    ]);
  });

  it('draws a fall and its yield on opposite sides of zero, with the total at their sum', () => {
    expect(buildYearlyGeometry([createYear(-15, 5)], SIZE)).toMatchObject({
      zeroX: 80,
      rows: [
        { fall: { left: 5, right: 80 }, cashYield: { left: 80, right: 105 }, total: { x: 30 } },
      ],
    });
  });

  it('puts the total above zero when the yield outweighs the fall', () => {
    expect(buildYearlyGeometry([createYear(-5, 15)], SIZE)).toMatchObject({
      zeroX: 30,
      rows: [{ total: { x: 80 } }],
    });
  });

  it('draws neither yield nor total for a year without dividend records', () => {
    const { rows } = buildYearlyGeometry(
      [{ priceChangePct: 10, yieldPct: null, totalPct: null }],
      SIZE,
    );
    expect(rows).toMatchObject([{ rise: { left: 5, right: 105 }, cashYield: null, total: null }]);
  });
});
