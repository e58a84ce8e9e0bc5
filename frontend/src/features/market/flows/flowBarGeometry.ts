import { type Bounds, clampNumber } from '@/components/charts/plotGeometry';
import { createBarScale } from '../shared/barScale';

const BAR_HEIGHT = 24;
const MINIMUM_BAR_LENGTH = 3;
/** The longest bar leaves the rest of its side to the particles. */
const MAXIMUM_BAR_FRACTION = 0.82;
/** Each side of the axis keeps this much of the width for the other side's labels. */
const MINIMUM_SIDE_FRACTION = 0.42;

export const PARTICLE_HEIGHT = 2;
const MAXIMUM_PARTICLE_COUNT = 8;
const MAXIMUM_PARTICLE_LENGTH = 30;
/** Steps of the R2 low-discrepancy sequence, which scatters points evenly and repeatably. */
const SCATTER_STEPS = { x: 0.7548776662, y: 0.569840291 };

export interface FlowBar extends Bounds {
  amount: number;
  /** From 0 to 1: the square root of the amount's share of the largest. */
  strength: number;
}

export interface FlowBarLayout {
  axisX: number;
  bars: FlowBar[];
}

/** One row for each amount. Buying extends right of the axis and selling left, on one scale. */
export function layOutFlowBars(amounts: number[], width: number, rowHeight: number): FlowBarLayout {
  const getFraction = createBarScale(amounts);
  const inflowFraction = getFraction(Math.max(0, ...amounts));
  const outflowFraction = getFraction(Math.min(0, ...amounts));
  const outflowShare = outflowFraction / (inflowFraction + outflowFraction || 1);
  const axisX = width * clampNumber(outflowShare, MINIMUM_SIDE_FRACTION, 1 - MINIMUM_SIDE_FRACTION);
  const longestLength =
    MAXIMUM_BAR_FRACTION * Math.min((width - axisX) / inflowFraction, axisX / outflowFraction);
  const bars = amounts.map((amount, index) => {
    const fraction = getFraction(amount);
    const length = amount === 0 ? 0 : Math.max(MINIMUM_BAR_LENGTH, fraction * longestLength);
    const left = amount < 0 ? axisX - length : axisX;
    const top = (index + 0.5) * rowHeight - BAR_HEIGHT / 2;
    const strength = Math.sqrt(fraction);
    return { amount, strength, left, right: left + length, top, bottom: top + BAR_HEIGHT };
  });
  return { axisX, bars };
}

export interface FlowParticle {
  x: number;
  y: number;
  length: number;
  opacity: number;
}

/**
 * Scatters particles along `bar`'s row, differently for each `layerIndex`. A stronger bar gets more,
 * longer and brighter ones.
 */
export function scatterParticles(
  bar: FlowBar,
  laneWidth: number,
  layerIndex: number,
): FlowParticle[] {
  const particleCount = Math.ceil(bar.strength * MAXIMUM_PARTICLE_COUNT);
  const length = Math.min(laneWidth, MAXIMUM_PARTICLE_LENGTH * (0.4 + 0.6 * bar.strength));
  return Array.from({ length: particleCount }, (_, index) => {
    const sequenceIndex = bar.top + layerIndex * particleCount + index;
    return {
      x: ((sequenceIndex * SCATTER_STEPS.x) % 1) * (laneWidth - length),
      y: bar.top + ((sequenceIndex * SCATTER_STEPS.y) % 1) * (BAR_HEIGHT - PARTICLE_HEIGHT),
      length,
      opacity: 0.45 + 0.55 * bar.strength,
    };
  });
}
