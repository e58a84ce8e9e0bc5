import { type Bounds, clampNumber } from '@/components/charts/plotGeometry';
import { estimateTextWidth } from '@/components/charts/textMetrics';

/** Returns the centre for `label` that is nearest to `x` and keeps the label inside `plot`. */
export function getLabelCenterX(label: string, x: number, plot: Bounds): number {
  const halfWidth = Math.min(estimateTextWidth(label), plot.right - plot.left) / 2;
  return clampNumber(x, plot.left + halfWidth, plot.right - halfWidth);
}
