import { HEALTH_CHECK_RULES } from '@sanwen/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Bounds } from '@/components/charts/plotGeometry';
import { layOutThresholdBar } from '@/features/stock/health/healthGeometry';
import {
  accumulateFlows,
  DAILY_CHART_HEIGHT,
  layOutDailyFlows,
  layOutWindowBars,
  WINDOW_GROUP_HEIGHT,
} from '@/features/stock/institutions/flowGeometry';
import { layOutRevenue, REVENUE_CHART_HEIGHT } from '@/features/stock/revenue/revenueGeometry';
import { buildPeChartModel } from '@/features/stock/valuation/peChartModel';

fc.configureGlobal({ seed: 2330, numRuns: 200 });

const amounts = fc.oneof(fc.constant(0), fc.integer(), fc.maxSafeInteger());
const widths = fc.integer({ min: 220, max: 800 });

function listBarsOutside(bars: Bounds[], width: number, height: number) {
  return bars.filter(
    ({ left, right, top, bottom }) =>
      !(left >= 0 && right <= width && top >= 0 && bottom <= height),
  );
}

test('daily flow bars stay inside the chart', () => {
  fc.assert(
    fc.property(fc.array(fc.option(amounts), { maxLength: 60 }), widths, (nets, width) => {
      const bars = layOutDailyFlows(nets, width).daily.bars.map((bar) => bar.bounds);
      expect(listBarsOutside(bars, width, DAILY_CHART_HEIGHT)).toEqual([]);
    }),
  );
});

test('window bars stay inside the chart', () => {
  fc.assert(
    fc.property(
      fc.record({ foreign: amounts, trust: amounts, dealer: amounts }),
      widths,
      (netShares, width) => {
        const bars = layOutWindowBars([{ netShares } as never], width).groups[0]!.rows.map(
          (row) => row.bounds,
        );
        expect(listBarsOutside(bars, width, WINDOW_GROUP_HEIGHT)).toEqual([]);
      },
    ),
  );
});

test('revenue bars stay inside the chart', () => {
  const month = fc.record({ currentTwd: fc.option(amounts), previousTwd: fc.option(amounts) });
  fc.assert(
    fc.property(fc.array(month, { maxLength: 12 }), widths, (months, width) => {
      const { currentBars, previousBars } = layOutRevenue(months as never, width);
      expect(
        listBarsOutside([...currentBars, ...previousBars], width, REVENUE_CHART_HEIGHT),
      ).toEqual([]);
    }),
  );
});

test('an unfiled month has no bar', () => {
  expect(layOutRevenue([{ currentTwd: null, previousTwd: 5 }] as never, 300).currentBars).toEqual(
    [],
  );
});

test('a threshold bar and its ticks stay on the track', () => {
  fc.assert(
    fc.property(amounts, fc.constantFrom(...Object.values(HEALTH_CHECK_RULES)), (value, rule) => {
      const { bar, thresholds } = layOutThresholdBar(value, rule);
      const positions = [bar.left, bar.left + bar.width, ...thresholds];
      expect(positions.filter((position) => !(position >= 0 && position <= 100.001))).toEqual([]);
    }),
  );
});

test('a day without a report breaks the cumulative line', () => {
  expect(accumulateFlows([100, null, -30])).toEqual([100, null, 70]);
});

test('a P/E spike is drawn at twice the 80th percentile', () => {
  const series = { dayDeltas: [20_000, 1, 1], values: [15, 4000, 18] };
  expect(buildPeChartModel({ series, gaps: [], pe: 18 }, 20).plottedValues).toEqual([15, 40, 18]);
});

test('a negative figure has a bar that ends at the zero mark', () => {
  const { bar, zero } = layOutThresholdBar(-3.1, HEALTH_CHECK_RULES.roe);
  expect(bar.left + bar.width).toBeCloseTo(zero);
});
