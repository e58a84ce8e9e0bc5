import { max, min } from 'd3-array';
import { buildRectanglesPath } from '@/components/charts/plotGeometry';
import type { Sweep } from '@/components/charts/SweepGlow';
import type { FlowBar } from './flowGeometry';

const DIRECTIONS = {
  horizontal: { rise: 'right', fall: 'left' },
  vertical: { rise: 'up', fall: 'down' },
} as const;

export interface FlowSweep extends Sweep {
  tone: 'rise' | 'fall';
}

/** Joins the buying bars into one shape and the selling bars into another, each lit away from zero. */
export function buildFlowSweeps(
  bars: FlowBar[],
  orientation: keyof typeof DIRECTIONS,
): FlowSweep[] {
  return (['rise', 'fall'] as const).map((tone) => {
    const rectangles = bars
      .filter((bar) => (tone === 'rise' ? bar.netShares > 0 : bar.netShares < 0))
      .map((bar) => bar.bounds);
    return {
      tone,
      direction: DIRECTIONS[orientation][tone],
      clipPath: buildRectanglesPath(rectangles, orientation === 'horizontal' ? 3 : 0),
      bounds: {
        left: min(rectangles, ({ left }) => left) ?? 0,
        right: max(rectangles, ({ right }) => right) ?? 0,
        top: min(rectangles, ({ top }) => top) ?? 0,
        bottom: max(rectangles, ({ bottom }) => bottom) ?? 0,
      },
    };
  });
}
