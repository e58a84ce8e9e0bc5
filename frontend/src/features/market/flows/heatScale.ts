import { max } from 'd3-array';
import { scaleSqrt } from 'd3-scale';
import { COLORS } from '@/constants/tokens';
import { RED_UP_TONES, type TonePalette } from '@/constants/tones';

export const HEAT_METRICS = ['change', 'flow'] as const;
export type HeatMetric = (typeof HEAT_METRICS)[number];

const FULL_COLOR_CHANGE_PCT = 3;

/** Darker than the text tones, so that white labels keep a contrast above 4.5:1. */
const RED_FILL = '#C8242F';
const GREEN_FILL = '#0F7B3D';

export interface HeatScale {
  /** Values beyond ± `limit` get the full colour. */
  limit: number;
  getColor(value: number | null): string;
}

export function createHeatScale(
  metric: HeatMetric,
  values: (number | null)[],
  tones: TonePalette,
): HeatScale {
  const largestSize = max(values, (value) => Math.abs(value ?? 0)) || 1;
  const limit = metric === 'change' ? FULL_COLOR_CHANGE_PCT : largestSize;
  const [riseFill, fallFill] =
    tones === RED_UP_TONES ? [RED_FILL, GREEN_FILL] : [GREEN_FILL, RED_FILL];
  // The square root keeps small values distinguishable beside one very large value.
  const scale = scaleSqrt([-limit, 0, limit], [fallFill, COLORS.raised, riseFill]).clamp(true);
  return { limit, getColor: (value) => scale(value ?? 0) };
}
