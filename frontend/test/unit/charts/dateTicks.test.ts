import { pairs } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getDateTicks } from '@/components/charts/dateTicks';
import { getDatePositions } from '@/components/charts/lineGeometry';
import { getPlotBounds } from '@/components/charts/plotGeometry';
import { estimateTextWidth } from '@/components/charts/textMetrics';
import { createDates, plotArbitrary, PROPERTY_OPTIONS } from '../../support/geometry';

const WIDEST_LABELS = { day: 'May 28', month: '2026', year: '2026' };
const dayCountArbitrary = fc.oneof(fc.nat(130), fc.nat(4000));

function listTicks(dates: string[], plot = getPlotBounds(324, 200)) {
  return getDateTicks(dates, getDatePositions(dates, plot, 'time'));
}

describe('getDateTicks', () => {
  it('never lets neighbouring labels overlap', () => {
    fc.assert(
      fc.property(dayCountArbitrary, plotArbitrary, (dayCount, plot) => {
        for (const [left, right] of pairs(listTicks(createDates(dayCount), plot))) {
          expect(right.x - left.x).toBeGreaterThan(estimateTextWidth(WIDEST_LABELS[left.unit]));
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('labels the turn of the year on a one-year axis', () => {
    const tickDates = listTicks(createDates(365, '2025-08-21')).map((tick) => tick.date);
    expect(tickDates).toContain('2026-01-01');
  });

  it('has no ticks without dates', () => {
    expect(listTicks([])).toEqual([]);
  });

  it('labels a single date', () => {
    expect(listTicks(['2026-08-21'])).toMatchObject([{ date: '2026-08-21', unit: 'day' }]);
  });
});
