import type { HealthCheckRule } from '@sanwen/core';
import { scaleLinear } from 'd3-scale';

/** Percentages of the track's width. */
export interface ThresholdBarGeometry {
  bar: { left: number; width: number };
  zero: number;
  thresholds: number[];
}

export function listThresholds({ comparison, threshold }: HealthCheckRule): number[] {
  return comparison === 'within' ? [-threshold, threshold] : [threshold];
}

/** A bar from zero to `value`, on a track that always shows the threshold too. */
export function layOutThresholdBar(value: number, rule: HealthCheckRule): ThresholdBarGeometry {
  const isCentered = rule.comparison === 'within' || rule.threshold === 0;
  const extent =
    rule.periodCount ?? Math.max(rule.threshold * (5 / 3) || 10, Math.abs(value) * 1.1);
  const lowerBound = isCentered ? -extent : Math.min(0, value * 1.1);
  const scale = scaleLinear([lowerBound, extent], [0, 100]).clamp(true);
  return {
    bar: { left: scale(Math.min(0, value)), width: Math.abs(scale(value) - scale(0)) },
    zero: scale(0),
    thresholds: listThresholds(rule).map((threshold) => scale(threshold)),
  };
}
