import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getBands, getBarBounds } from '@/components/charts/barGeometry';
import { buildRectanglePath, createValueScale } from '@/components/charts/plotGeometry';
import {
  expectBoxesInside,
  expectFinitePath,
  plotArbitrary,
  PROPERTY_OPTIONS,
  SERIES_CASES,
} from '../../support/geometry';

describe('getBarBounds', () => {
  const yScale = createValueScale([-1e6, 1e6], { left: 0, right: 100, top: 0, bottom: 100 });

  it.each(SERIES_CASES)('keeps %s series finite and inside the plot', (_, seriesArbitrary) => {
    fc.assert(
      fc.property(seriesArbitrary, plotArbitrary, (values, plot) => {
        const valueScale = createValueScale([0, ...values], plot);
        const { centers, bandWidth } = getBands(values.length, plot);
        const bars = values.map((value, index) =>
          getBarBounds(centers[index]!, bandWidth, value, valueScale),
        );
        expectBoxesInside(bars, plot);
        expectFinitePath(bars.map((bar) => buildRectanglePath(bar, 2)).join(''));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps a tiny positive value visible above the zero line', () => {
    expect(getBarBounds(10, 4, 1, yScale)).toEqual({ left: 8, right: 12, top: 49, bottom: 50 });
  });

  it('keeps a tiny negative value visible below the zero line', () => {
    expect(getBarBounds(10, 4, -1, yScale)).toMatchObject({ top: 50, bottom: 51 });
  });

  it('gives zero no height', () => {
    expect(getBarBounds(10, 4, 0, yScale)).toMatchObject({ top: 50, bottom: 50 });
  });
});
