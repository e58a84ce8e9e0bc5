import { range, sum } from 'd3-array';
import { getYear } from '../../dates';
import type { Security } from '../../history';
import { createAbsentSection } from '../absence';
import { getFirstKnownDividendYear } from '../dividends';
import { findDayIndex, fromEpochDay, toEpochDay } from '../epochDays';
import type { MarketContext } from '../marketContext';
import { computeChangePct, getLastValue, getValueAt, roundFigure, toFigure } from '../numbers';
import type { FreeStockPage } from '../schemas/page';
import type { YearlyReturn } from '../schemas/priceSections';
import type { BarColumns } from '../stockHistory';
import type { AdjustedDividend } from './adjustment';
import type { UnexplainedJump } from './jumps';

const EARLIER_YEAR_COUNT = 10;

interface YearlyReturnsInput {
  security: Security;
  market: MarketContext;
  /** Adjusted. */
  bars: BarColumns;
  dividends: AdjustedDividend[];
  jumps: UnexplainedJump[];
}

export function buildYearlyReturnsSection(
  input: YearlyReturnsInput,
): FreeStockPage['yearlyReturns'] {
  const { bars } = input;
  if (bars.days.length === 0) return createAbsentSection('no_prices');
  const lastYear = getYear(fromEpochDay(getLastValue(bars.days)));
  const years = range(lastYear - EARLIER_YEAR_COUNT, lastYear + 1)
    .filter((year) => findYearEndIndex(bars, year) >= 0)
    .map((year) => ({ ...computeYearlyReturn(input, year), isYearToDate: year === lastYear }));
  const hasReturn = years.some((year) => year.priceChangePct !== null);
  return hasReturn ? { isAvailable: true, years } : createAbsentSection('short_history');
}

/** Returns the index of the last bar of `year`; -1 when that year has no bar. */
function findYearEndIndex({ days }: BarColumns, year: number): number {
  const barIndex = findDayIndex(days, toEpochDay(`${year}-12-31`));
  return getValueAt(days, barIndex) >= toEpochDay(`${year}-01-01`) ? barIndex : -1;
}

function computeYearlyReturn(
  input: YearlyReturnsInput,
  year: number,
): Omit<YearlyReturn, 'isYearToDate'> {
  const { bars, dividends, jumps } = input;
  const startIndex = findYearEndIndex(bars, year - 1);
  const endIndex = findYearEndIndex(bars, year);
  const hasStart = startIndex >= 0;
  const startClose = getValueAt(bars.closes, startIndex);
  const endClose = getValueAt(bars.closes, endIndex);

  const payouts = dividends.filter((dividend) => dividend.year === year);
  const isDividendKnown =
    payouts.length > 0 || (hasStart && year >= getFirstKnownDividendYear(input, input.market.asOf));
  const cash = isDividendKnown ? sum(payouts, (payout) => payout.cashPerShare) : NaN;
  const adjustedCash = isDividendKnown
    ? sum(payouts, (payout) => payout.adjustedCashPerShare)
    : NaN;

  const priceChangePct = computeChangePct(endClose, startClose);
  const yieldPct = (adjustedCash * 100) / startClose;
  return {
    year,
    startClose: toFigure(startClose),
    endClose: roundFigure(endClose),
    priceChangePct: toFigure(priceChangePct),
    dividendPerShare: toFigure(cash),
    adjustedDividendPerShare: toFigure(adjustedCash),
    yieldPct: toFigure(yieldPct),
    totalPct: toFigure(priceChangePct + yieldPct),
    spansUnexplainedJump:
      hasStart && jumps.some(({ barIndex }) => barIndex > startIndex && barIndex <= endIndex),
  };
}
