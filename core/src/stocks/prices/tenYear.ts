import { createAbsentSection } from '../absence';
import { fromEpochDay } from '../epochDays';
import {
  computeChangePct,
  divideByPositive,
  getLastValue,
  getValueAt,
  removeFloatError,
  roundFigure,
  toFigure,
} from '../numbers';
import type { FreeStockPage } from '../schemas/page';
import type { TenYearSection } from '../schemas/priceSections';
import type { BarColumns } from '../stockHistory';
import { TEN_YEAR_TRADING_DAYS } from '../thresholds';
import { hasJumpAfter, type UnexplainedJump } from './jumps';
import type { TradingRange } from './tradingRange';

type TenYearFields = Pick<
  FreeStockPage,
  'tenYearHigh' | 'tenYearLow' | 'pctFromHigh' | 'tenYearPosition' | 'tenYear'
>;

export function computeTenYearFields(
  bars: BarColumns,
  range: TradingRange,
  jumps: UnexplainedJump[],
): TenYearFields {
  const { high, low } = range;
  // A close published outside its day's range must not give a position outside 0–1.
  const close = Math.min(Math.max(getLastValue(bars.closes), low), high);
  return {
    tenYearHigh: toFigure(high),
    tenYearLow: toFigure(low),
    pctFromHigh: toFigure(computeChangePct(close, high)),
    tenYearPosition: toFigure(divideByPositive(close - low, removeFloatError(high - low))),
    tenYear:
      bars.days.length === 0 ? createAbsentSection('no_prices') : buildSection(bars, range, jumps),
  };
}

function buildSection(
  { days }: BarColumns,
  range: TradingRange,
  jumps: UnexplainedJump[],
): TenYearSection {
  const startDay = getValueAt(days, range.startIndex);
  return {
    isAvailable: true,
    startDate: fromEpochDay(startDay),
    tradingDayCount: range.tradingDayCount,
    isLessThanTenYears: range.tradingDayCount < TEN_YEAR_TRADING_DAYS,
    high: roundFigure(range.high),
    highDate: fromEpochDay(getValueAt(days, range.highIndex)),
    low: roundFigure(range.low),
    lowDate: fromEpochDay(getValueAt(days, range.lowIndex)),
    spansUnexplainedJump: hasJumpAfter(jumps, startDay),
  };
}
