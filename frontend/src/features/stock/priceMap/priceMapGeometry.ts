import type { PriceLevelId, PriceMapSection } from '@sanwen/core';
import { sort } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { buildLineShape, type LineShape } from '@/components/charts/lineGeometry';
import { type Bounds, createValueScale } from '@/components/charts/plotGeometry';

/** The horizontal distance over which a leader line bends from the scale to its row. */
const LEADER_WIDTH = 36;
const PLOT_MARGIN = 4;

export type PriceMapRow = Omit<PriceMapSection['levels'][number], 'id'> & {
  id: PriceLevelId | 'close';
};

/** Returns the levels and the close, from the highest price to the lowest. */
export function listPriceMapRows(levels: PriceMapSection['levels'], close: number): PriceMapRow[] {
  const closeRow: PriceMapRow = {
    id: 'close',
    price: close,
    distancePct: 0,
    spansUnexplainedJump: false,
  };
  // Among equal prices, the 60-day high stays on top and the 60-day low at the bottom.
  const tieRanks: Partial<Record<PriceMapRow['id'], number>> = { high60: -1, low60: 1 };
  return sort(
    [...levels, closeRow],
    (row) => -row.price,
    (row) => tieRanks[row.id] ?? 0,
  );
}

interface PriceMapMarker {
  id: PriceMapRow['id'];
  /** The price's true position on the scale. */
  y: number;
  /** The centre of its row. Rows are evenly spaced, so they cannot collide. */
  rowY: number;
  leaderPath: string;
}

export interface PriceMapGeometry {
  /** The scale stands on the plot's right edge. */
  plot: Bounds;
  markers: PriceMapMarker[];
  recentPath: LineShape;
}

export function buildPriceMapGeometry(
  rows: readonly PriceMapRow[],
  recentCloses: readonly number[],
  { width, rowHeight }: { width: number; rowHeight: number },
): PriceMapGeometry {
  const plot = {
    left: 0,
    right: Math.max(0, width - LEADER_WIDTH),
    top: PLOT_MARGIN,
    bottom: rows.length * rowHeight - PLOT_MARGIN,
  };
  const yScale = createValueScale([...rows.map((row) => row.price), ...recentCloses], plot);
  const lastIndex = recentCloses.length - 1;
  const xScale = scaleLinear([Math.min(0, lastIndex - 1), lastIndex], [plot.left, plot.right]);
  const bendX = (plot.right + width) / 2;
  return {
    plot,
    markers: rows.map(({ id, price }, index) => {
      const y = yScale(price);
      const rowY = (index + 0.5) * rowHeight;
      const leaderPath = `M${plot.right},${y}C${bendX},${y} ${bendX},${rowY} ${width},${rowY}`;
      return { id, y, rowY, leaderPath };
    }),
    recentPath: buildLineShape(
      recentCloses.map((_, index) => xScale(index)),
      recentCloses,
      yScale,
    ),
  };
}
