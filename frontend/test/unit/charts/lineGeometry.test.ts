import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildLineShape, getDatePositions } from '@/components/charts/lineGeometry';
import { createValueScale } from '@/components/charts/plotGeometry';
import {
  createDates,
  expectFinitePath,
  expectPointsInside,
  plotArbitrary,
  PROPERTY_OPTIONS,
  SERIES_CASES,
} from '../../support/geometry';

const PLOT = { left: 0, right: 100, top: 0, bottom: 100 };
const DATES = createDates(2520);

describe('buildLineShape', () => {
  it.each(SERIES_CASES)('keeps %s series finite and inside the plot', (_, seriesArbitrary) => {
    const spacingArbitrary = fc.constantFrom('index' as const, 'time' as const);
    fc.assert(
      fc.property(seriesArbitrary, plotArbitrary, spacingArbitrary, (values, plot, spacing) => {
        const xPositions = getDatePositions(DATES.slice(0, values.length), plot, spacing);
        const shape = buildLineShape(xPositions, values, createValueScale(values, plot));
        const points = shape.points.filter((point) => point !== null);
        expect(points).toHaveLength(values.length);
        expectPointsInside(points, plot);
        expectFinitePath(shape.linePath + shape.areaPath);
        expect(Number.isFinite(shape.length)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('breaks the line at a null value instead of drawing zero', () => {
    const values = [5, 5, null, 5, 5];
    const shape = buildLineShape([0, 10, 20, 30, 40], values, createValueScale(values, PLOT));
    expect(shape.linePath).toBe('M0,50L10,50M30,50L40,50');
  });
});

describe('getDatePositions', () => {
  const datesAroundWeekend = ['2026-08-13', '2026-08-14', '2026-08-17'];

  it('closes weekend gaps with index spacing', () => {
    expect(getDatePositions(datesAroundWeekend, PLOT, 'index')).toEqual([0, 50, 100]);
  });

  it('keeps elapsed time with time spacing', () => {
    expect(getDatePositions(datesAroundWeekend, PLOT, 'time')).toEqual([0, 25, 100]);
  });
});

describe('createValueScale', () => {
  it('never extends a positive series below zero', () => {
    expect(createValueScale([1, 1000], PLOT).domain()[0]).toBe(0);
  });
});
