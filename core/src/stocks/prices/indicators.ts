/** Indicators over a stock's own adjusted bars. A value with too few bars is NaN. */
import { mean } from 'd3-array';
import type { BarColumns } from '../stockHistory';
import { BOLLINGER_BANDS, KD_SETTINGS, MACD_SETTINGS, RSI_SETTINGS } from '../thresholds';

const OSCILLATOR_MIDPOINT = 50;
/** Adjusted prices that are equal can differ by floating-point error, far below any tick. */
const PRICE_EPSILON = 1e-9;
/** Older bars weigh less than double precision in every charted value, so they are skipped. */
const KD_MEMORY_BARS = 200;
const MACD_MEMORY_BARS = 600;

/** Returns the mean of the last `period` closes. */
export function computeMovingAverage(closes: Float64Array, period: number): number {
  return closes.length < period ? NaN : (mean(closes.subarray(-period)) ?? NaN);
}

export function computeBollingerBands(closes: Float64Array): { upper: number; lower: number } {
  const { period, deviations } = BOLLINGER_BANDS;
  const average = computeMovingAverage(closes, period);
  const squaredErrors = closes.subarray(-period).map((close) => (close - average) ** 2);
  const halfWidth = deviations * Math.sqrt(computeMovingAverage(squaredErrors, period));
  return { upper: average + halfWidth, lower: average - halfWidth };
}

/** Starts from the simple mean of the `period` values at `firstIndex`. */
function computeEma(values: Float64Array, period: number, firstIndex: number): Float64Array {
  const weight = 2 / (period + 1);
  const averages = new Float64Array(values.length).fill(NaN);
  const seedEndIndex = firstIndex + period;
  if (seedEndIndex > values.length) return averages;

  let average = computeMovingAverage(values.subarray(firstIndex, seedEndIndex), period);
  averages[seedEndIndex - 1] = average;
  for (let index = seedEndIndex; index < values.length; index++) {
    average += weight * ((values[index] ?? NaN) - average);
    averages[index] = average;
  }
  return averages;
}

export function computeRsi(closes: Float64Array): Float64Array {
  const { period } = RSI_SETTINGS;
  const rsi = new Float64Array(closes.length).fill(NaN);
  let averageGain = 0;
  let averageMove = 0;
  for (let index = 1; index < closes.length; index++) {
    const difference = (closes[index] ?? NaN) - (closes[index - 1] ?? NaN);
    const change = Math.abs(difference) < PRICE_EPSILON ? 0 : difference;
    // A running simple mean of the first `period` changes, then Wilder's smoothing.
    const weight = 1 / Math.min(index, period);
    averageGain += weight * (Math.max(change, 0) - averageGain);
    averageMove += weight * (Math.abs(change) - averageMove);
    if (index >= period) {
      rsi[index] = averageMove === 0 ? OSCILLATOR_MIDPOINT : (100 * averageGain) / averageMove;
    }
  }
  return rsi;
}

/** Returns where the close at `barIndex` sits in the KD period's range, from 0 to 100. */
function computeRsv({ highs, lows, closes }: BarColumns, barIndex: number): number {
  let high = -Infinity;
  let low = Infinity;
  for (let index = barIndex - KD_SETTINGS.period + 1; index <= barIndex; index++) {
    high = Math.max(high, highs[index] ?? NaN);
    low = Math.min(low, lows[index] ?? NaN);
  }
  if (high - low < PRICE_EPSILON) return OSCILLATOR_MIDPOINT;
  return (100 * ((closes[barIndex] ?? NaN) - low)) / (high - low);
}

/** Returns the latest values, ending on the last bar. */
export function computeKd(bars: BarColumns): { k: Float64Array; d: Float64Array } {
  const k = new Float64Array(Math.min(bars.days.length, KD_MEMORY_BARS)).fill(NaN);
  const d = k.slice();
  const firstBarIndex = bars.days.length - k.length;
  let latestK = OSCILLATOR_MIDPOINT;
  let latestD = OSCILLATOR_MIDPOINT;
  for (let index = KD_SETTINGS.period - 1; index < k.length; index++) {
    latestK += (computeRsv(bars, firstBarIndex + index) - latestK) / KD_SETTINGS.smoothing;
    latestD += (latestK - latestD) / KD_SETTINGS.smoothing;
    k[index] = latestK;
    d[index] = latestD;
  }
  return { k, d };
}

/** Returns the latest values, ending on the last bar. Both averages start on the same bar. */
export function computeMacd(allCloses: Float64Array): { macd: Float64Array; signal: Float64Array } {
  const { fastPeriod, slowPeriod, signalPeriod } = MACD_SETTINGS;
  const closes = allCloses.subarray(-MACD_MEMORY_BARS);
  const macd = computeEma(closes, fastPeriod, slowPeriod - fastPeriod);
  const slowAverages = computeEma(closes, slowPeriod, 0);
  for (let index = 0; index < macd.length; index++) {
    macd[index] = (macd[index] ?? NaN) - (slowAverages[index] ?? NaN);
  }
  return { macd, signal: computeEma(macd, signalPeriod, slowPeriod - 1) };
}
