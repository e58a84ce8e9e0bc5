import type { YearlyReturn } from '@sanwen/core';
import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { Bounds, Point } from '@/components/charts/plotGeometry';

const PRICE_BAR_HEIGHT = 16;
/** Thinner than the price bar, so that the two differ by more than colour. */
const YIELD_BAR_HEIGHT = 10;
const MINIMUM_BAR_WIDTH = 1.5;
/** Leaves room for the total's marker and for bars widened to the minimum. */
const PLOT_MARGIN = 5;

type ReturnFigures = Pick<YearlyReturn, 'priceChangePct' | 'yieldPct' | 'totalPct'>;

/** A part that is zero or unknown is null. */
export interface YearBars {
  rise: Bounds | null;
  fall: Bounds | null;
  cashYield: Bounds | null;
  total: Point | null;
}

/**
 * Lays out one row for each year. The yield continues from the end of a rise. After a fall it
 * starts from zero, so that it cannot read as a further loss, and the total lies between the two.
 */
export function buildYearlyGeometry(
  years: readonly ReturnFigures[],
  { width, rowHeight }: { width: number; rowHeight: number },
): { zeroX: number; rows: YearBars[] } {
  const spans = years.map(({ priceChangePct, yieldPct, totalPct }) => {
    const priceEnd = priceChangePct ?? 0;
    const yieldStart = Math.max(0, priceEnd);
    return { priceEnd, yieldStart, yieldEnd: yieldStart + (yieldPct ?? 0), totalPct };
  });
  const [low = 0, high = 0] = extent([
    0,
    ...spans.flatMap((span) => [span.priceEnd, span.yieldEnd]),
  ]);
  const xScale = scaleLinear([low, high], [PLOT_MARGIN, width - PLOT_MARGIN]).clamp(true);

  const rows = spans.map(({ priceEnd, yieldStart, yieldEnd, totalPct }, index) => {
    const centerY = (index + 0.5) * rowHeight;
    function createBar(fromPct: number, toPct: number, height: number): Bounds | null {
      if (toPct <= fromPct) return null;
      const left = xScale(fromPct);
      const right = Math.max(xScale(toPct), left + MINIMUM_BAR_WIDTH);
      return { left, right, top: centerY - height / 2, bottom: centerY + height / 2 };
    }
    return {
      rise: createBar(0, priceEnd, PRICE_BAR_HEIGHT),
      fall: createBar(priceEnd, 0, PRICE_BAR_HEIGHT),
      cashYield: createBar(yieldStart, yieldEnd, YIELD_BAR_HEIGHT),
      total: totalPct === null ? null : { x: xScale(totalPct), y: centerY + PRICE_BAR_HEIGHT / 2 },
    };
  });
  return { zeroX: xScale(0), rows };
}
