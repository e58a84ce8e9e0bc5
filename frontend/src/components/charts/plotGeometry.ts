import { extent } from 'd3-array';
import { type ScaleLinear, scaleLinear } from 'd3-scale';

export interface Point {
  x: number;
  y: number;
}

export interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export type ValueScale = ScaleLinear<number, number>;

export const VALUE_AXIS_WIDTH = 46;
export const DATE_AXIS_HEIGHT = 22;
const VALUE_TICK_SPACING = 40;
/** Leaves room for markers and for half a line of axis text. */
const PLOT_MARGIN = 8;

/** The plot area of a chart with a value axis on the right and a date axis below. */
export function getPlotBounds(width: number, height: number, headerHeight = 0): Bounds {
  const top = PLOT_MARGIN + headerHeight;
  return {
    left: PLOT_MARGIN / 2,
    right: Math.max(PLOT_MARGIN, width - VALUE_AXIS_WIDTH),
    top,
    bottom: Math.max(top, height - DATE_AXIS_HEIGHT),
  };
}

/** Maps the extent of `values` onto the plot's height. Empty and flat series sit in the middle. */
export function createValueScale(values: readonly (number | null)[], plot: Bounds): ValueScale {
  const [low = 0, high = 0] = extent(values, (value) => value);
  const margin = (high - low) * 0.05 || Math.abs(high) * 0.01 || 1;
  const lowerBound = low >= 0 && high > 0 ? Math.max(0, low - margin) : low - margin;
  return scaleLinear([lowerBound, high + margin], [plot.bottom, plot.top]).clamp(true);
}

/** The approximate number of gridlines that suits the plot's height. */
export function getValueTickCount({ top, bottom }: Bounds): number {
  return clampNumber((bottom - top) / VALUE_TICK_SPACING, 3, 5);
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(maximum, value));
}

/** SVG path data for a rectangle. */
export function buildRectanglePath({ left, right, top, bottom }: Bounds, cornerRadius = 0): string {
  const radius = Math.min(cornerRadius, (right - left) / 2, (bottom - top) / 2);
  if (radius <= 0) return `M${left},${top}H${right}V${bottom}H${left}Z`;
  const arc = `A${radius},${radius} 0 0 1`;
  return (
    `M${left + radius},${top}H${right - radius}${arc} ${right},${top + radius}` +
    `V${bottom - radius}${arc} ${right - radius},${bottom}` +
    `H${left + radius}${arc} ${left},${bottom - radius}` +
    `V${top + radius}${arc} ${left + radius},${top}Z`
  );
}

/** Joins `rectangles` into the data of one path, skipping nulls. */
export function buildRectanglesPath(
  rectangles: readonly (Bounds | null)[],
  cornerRadius = 0,
): string {
  return rectangles
    .map((bounds) => (bounds ? buildRectanglePath(bounds, cornerRadius) : ''))
    .join('');
}
