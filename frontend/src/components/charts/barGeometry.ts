import type { Bounds, ValueScale } from './plotGeometry';

/** Divides the plot's width into `bandCount` equal bands. */
export function getBands(
  bandCount: number,
  plot: Bounds,
): { centers: number[]; bandWidth: number } {
  const bandWidth = (plot.right - plot.left) / Math.max(1, bandCount);
  const centers = Array.from(
    { length: bandCount },
    (_, index) => plot.left + (index + 0.5) * bandWidth,
  );
  return { centers, bandWidth };
}

/** A vertical bar from zero to `value`. A non-zero value is at least 1 point high. */
export function getBarBounds(
  centerX: number,
  width: number,
  value: number,
  yScale: ValueScale,
): Bounds {
  const zeroY = yScale(0);
  const height = value === 0 ? 0 : Math.max(1, Math.abs(yScale(value) - zeroY));
  const top = value > 0 ? zeroY - height : zeroY;
  return { left: centerX - width / 2, right: centerX + width / 2, top, bottom: top + height };
}
