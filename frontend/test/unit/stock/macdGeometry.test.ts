import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeHistogram, getMacdGaugePosition } from '@/features/stock/technicals/macdGeometry';
import { PROPERTY_OPTIONS, SERIES_CASES } from '../../support/geometry';

describe('computeHistogram', () => {
  it('subtracts the signal line where both lines have a value', () => {
    expect(computeHistogram([null, 2, 3, -1], [null, null, 1, 1])).toEqual([null, null, 2, -2]);
  });
});

describe('getMacdGaugePosition', () => {
  it.each(SERIES_CASES)('keeps %s series on the gauge', (_, seriesArbitrary) => {
    fc.assert(
      fc.property(seriesArbitrary, (histogram) => {
        expect(Math.abs(getMacdGaugePosition(histogram) - 50)).toBeLessThanOrEqual(50);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    [[null, -4, 2], 75],
    [[null, 1, -4], 0],
    [[0, 0], 50],
  ])('places the histogram %j at %d', (histogram, expected) => {
    expect(getMacdGaugePosition(histogram)).toBe(expected);
  });
});
