import { max } from 'd3-array';
import { type Bounds, clampNumber } from '@/components/charts/plotGeometry';

const BAR_HEIGHT = 16;
const MINIMUM_BAR_LENGTH = 3;
/** The longest bar leaves the rest of its side to the particles. */
const MAXIMUM_BAR_FRACTION = 0.8;
/** Each side of the axis keeps this much of the width for the other side's labels. */
const MINIMUM_SIDE_FRACTION = 0.42;

const MAXIMUM_PARTICLE_COUNT = 14;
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
  const largestInflow = Math.max(0, max(amounts) ?? 0);
  const largestOutflow = Math.max(0, max(amounts, (amount) => -amount) ?? 0);
  const outflowShare = largestOutflow / (largestInflow + largestOutflow || 1);
  const axisX = width * clampNumber(outflowShare, MINIMUM_SIDE_FRACTION, 1 - MINIMUM_SIDE_FRACTION);
  const amountPerPoint =
    Math.max(largestInflow / (width - axisX), largestOutflow / axisX) / MAXIMUM_BAR_FRACTION;
  const bars = amounts.map((amount, index) => {
    const size = Math.abs(amount);
    const length = size === 0 ? 0 : Math.max(MINIMUM_BAR_LENGTH, size / amountPerPoint);
    const left = amount < 0 ? axisX - length : axisX;
    const top = (index + 0.5) * rowHeight - BAR_HEIGHT / 2;
    const strength = size === 0 ? 0 : Math.sqrt(size / Math.max(largestInflow, largestOutflow));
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

/** Scatters particles along `bar`'s row, within `laneWidth`. A stronger bar gets more and brighter ones. */
export function scatterParticles(bar: FlowBar, laneWidth: number): FlowParticle[] {
  const particleCount = Math.ceil(bar.strength * MAXIMUM_PARTICLE_COUNT);
  const length = Math.min(laneWidth, MAXIMUM_PARTICLE_LENGTH * (0.4 + 0.6 * bar.strength));
  return Array.from({ length: particleCount }, (_, index) => {
    const sequenceIndex = bar.top + index;
    return {
      x: ((sequenceIndex * SCATTER_STEPS.x) % 1) * (laneWidth - length),
      y: bar.top + ((sequenceIndex * SCATTER_STEPS.y) % 1) * BAR_HEIGHT,
      length,
      opacity: 0.35 + 0.65 * bar.strength,
    };
  });
}
