import { max } from 'd3-array';

type Series = readonly (number | null)[];

/** The MACD line less its signal line; null where either is null. */
export function computeHistogram(macd: Series, signal: Series): (number | null)[] {
  return macd.map((value, index) => {
    const signalValue = signal[index] ?? null;
    return value === null || signalValue === null ? null : value - signalValue;
  });
}

/**
 * Places the latest value on a gauge from 0 to 100. MACD has no fixed range, so 50 is the signal
 * line and either end is the widest gap in `histogram`.
 */
export function getMacdGaugePosition(histogram: Series): number {
  const widestGap = max(histogram, (value) => Math.abs(value ?? 0));
  return widestGap ? 50 + ((histogram.at(-1) ?? 0) / widestGap) * 50 : 50;
}
