import { createAbsentSection } from '../absence';
import { encodeDayDeltas } from '../epochDays';
import { getLastValue, getValueAt, removeFloatError, toFigure } from '../numbers';
import type { TechnicalFields } from '../schemas/page';
import type { OscillatorZone, TechnicalsSection } from '../schemas/priceSections';
import type { BarColumns } from '../stockHistory';
import { KD_SETTINGS, MACD_SETTINGS, RSI_SETTINGS, TECHNICAL_CHART_BARS } from '../thresholds';
import { computeKd, computeMacd, computeRsi } from './indicators';
import { hasJumpAfter, type UnexplainedJump } from './jumps';

/** The charted bars plus the warm-up of the slowest indicator. */
const INFLUENTIAL_BARS =
  TECHNICAL_CHART_BARS + MACD_SETTINGS.slowPeriod + MACD_SETTINGS.signalPeriod;

export function getOscillatorZone(
  value: number,
  bounds: { oversold: number; overbought: number },
): OscillatorZone | null {
  if (Number.isNaN(value)) return null;
  if (removeFloatError(value) >= bounds.overbought) return 'overbought';
  return removeFloatError(value) <= bounds.oversold ? 'oversold' : 'neutral';
}

function getMacdZone(macd: number, signal: number): TechnicalsSection['zones']['macd'] {
  const difference = removeFloatError(macd - signal);
  if (Number.isNaN(difference)) return null;
  if (difference === 0) return 'at_signal';
  return difference > 0 ? 'above_signal' : 'below_signal';
}

function toChartColumn(values: Float64Array, decimalCount: number): (number | null)[] {
  const recentValues = [...values.subarray(-TECHNICAL_CHART_BARS)];
  return recentValues.map((value) => toFigure(value, decimalCount));
}

export function computeTechnicalFields(
  bars: BarColumns,
  jumps: UnexplainedJump[],
): TechnicalFields {
  const rsi = computeRsi(bars.closes);
  const { k, d } = computeKd(bars);
  const { macd, signal } = computeMacd(bars.closes);
  const latest = {
    rsi14: toFigure(getLastValue(rsi)),
    k: toFigure(getLastValue(k)),
    d: toFigure(getLastValue(d)),
    macd: toFigure(getLastValue(macd)),
    macdSignal: toFigure(getLastValue(signal)),
  };
  if (bars.days.length < KD_SETTINGS.period) {
    const reason = bars.days.length === 0 ? 'no_prices' : 'short_history';
    return { ...latest, technicals: createAbsentSection(reason) };
  }
  const technicals: TechnicalsSection = {
    isAvailable: true,
    zones: {
      rsi: getOscillatorZone(getLastValue(rsi), RSI_SETTINGS),
      kd: getOscillatorZone(getLastValue(k), KD_SETTINGS),
      macd: getMacdZone(getLastValue(macd), getLastValue(signal)),
    },
    series: {
      dayDeltas: encodeDayDeltas([...bars.days.subarray(-TECHNICAL_CHART_BARS)]),
      rsi: toChartColumn(rsi, 2),
      k: toChartColumn(k, 2),
      d: toChartColumn(d, 2),
      macd: toChartColumn(macd, 4),
      macdSignal: toChartColumn(signal, 4),
    },
    spansUnexplainedJump: hasJumpAfter(jumps, getValueAt(bars.days.subarray(-INFLUENTIAL_BARS), 0)),
  };
  return { ...latest, technicals };
}
