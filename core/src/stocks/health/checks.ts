import { range, sum } from 'd3-array';
import { getYear, type IsoDate } from '../../dates';
import type { Dividend } from '../../history';
import { getFirstKnownDividendYear } from '../dividends';
import {
  formatMonthIndex,
  indexRevenue,
  type MonthIndex,
  type RevenueByMonth,
  sumRevenue,
} from '../monthlyRevenue';
import { computeChangePct, removeFloatError, roundFigure, toFigure } from '../numbers';
import type { HealthCheck, HealthInput } from '../schemas/verdictSections';
import type { StockHistory } from '../stockHistory';
import {
  HEALTH_CHECK_DIVIDEND_YEARS,
  HEALTH_CHECK_QUARTERS,
  HEALTH_CHECK_RULES,
  HEALTH_TREND_PERIODS,
  type HealthCheckId,
  type HealthCheckRule,
} from '../thresholds';
import { countPositiveInputs, createTwdInput, type Measurement } from './measurement';
import {
  getQuarterCashFlow,
  getQuarterProfit,
  measureCurrentRatio,
  measureDebtRatio,
  measureGrossMarginChange,
  measureInterestCoverage,
  measureRoe,
} from './statementMeasures';
import { formatQuarterIndex, indexStatements } from './statements';

/** What a check reads. Periods are consecutive integers: quarters, months or years. */
interface Filings<Data> {
  data: Data;
  latestPeriod: number | undefined;
  formatPeriod(period: number): string;
}

/** Returns the nine checks in the order of `HEALTH_CHECK_IDS`. */
export function runHealthChecks(history: StockHistory, asOf: IsoDate): HealthCheck[] {
  const statements = toFilings(indexStatements(history.statements), formatQuarterIndex);
  const revenue = toFilings(indexRevenue(history.revenue), formatMonthIndex);
  const dividends = {
    data: { payouts: history.dividends, firstKnownYear: getFirstKnownDividendYear(history, asOf) },
    latestPeriod: getYear(asOf) - 1,
    formatPeriod: String,
  };
  return [
    runRatioCheck('roe', statements, measureRoe),
    runCountCheck('operatingCashFlow', statements, getQuarterCashFlow, HEALTH_CHECK_QUARTERS),
    runRatioCheck('debtRatio', statements, measureDebtRatio),
    runRatioCheck('currentRatio', statements, measureCurrentRatio),
    runCountCheck('eps', statements, getQuarterProfit, HEALTH_CHECK_QUARTERS),
    runRatioCheck('grossMargin', statements, measureGrossMarginChange),
    runRatioCheck('revenueGrowth', revenue, measureRevenueGrowth),
    runCountCheck('dividend', dividends, getYearDividend, HEALTH_CHECK_DIVIDEND_YEARS),
    runRatioCheck('interestCoverage', statements, measureInterestCoverage),
  ];
}

function toFilings<Data extends Map<number, unknown>>(
  data: Data,
  formatPeriod: (period: number) => string,
): Filings<Data> {
  return { data, latestPeriod: [...data.keys()].at(-1), formatPeriod };
}

function measureRevenueGrowth(revenue: RevenueByMonth, month: MonthIndex): Measurement {
  const current = sumRevenue(revenue, month, 12);
  const previous = sumRevenue(revenue, month - 12, 12);
  return {
    value: computeChangePct(current, previous),
    inputs: [
      createTwdInput('twelveMonthRevenue', formatMonthIndex(month), current),
      createTwdInput('twelveMonthRevenue', formatMonthIndex(month - 12), previous),
    ],
    undefinedRatio: { note: 'non_positive_base', passes: current >= previous },
  };
}

/** A year without a record is unpaid, unless it precedes `firstKnownYear`. */
function getYearDividend(
  { payouts, firstKnownYear }: { payouts: Dividend[]; firstKnownYear: number },
  year: number,
): HealthInput {
  const cash = sum(payouts, (payout) => (payout.year === year ? payout.cashPerShare : 0));
  const value = year < firstKnownYear ? null : roundFigure(cash);
  return { name: 'cashDividend', period: String(year), value, unit: 'twdPerShare' };
}

function listTrendPeriods({ latestPeriod }: Filings<unknown>): number[] {
  return latestPeriod === undefined
    ? []
    : range(latestPeriod - HEALTH_TREND_PERIODS + 1, latestPeriod + 1);
}

function runRatioCheck<Data>(
  id: HealthCheckId,
  filings: Filings<Data>,
  measure: (data: Data, period: number) => Measurement,
): HealthCheck {
  const periods = listTrendPeriods(filings);
  const measurements = periods.map((period) => measure(filings.data, period));
  return judgeCheck(id, measurements.at(-1), {
    periods: periods.map((period) => filings.formatPeriod(period)),
    values: measurements.map((measurement) => toFigure(measurement.value)),
  });
}

function runCountCheck<Data>(
  id: HealthCheckId,
  filings: Filings<Data>,
  getInput: (data: Data, period: number) => HealthInput,
  periodCount: number,
): HealthCheck {
  const inputs = listTrendPeriods(filings).map((period) => getInput(filings.data, period));
  const measurement =
    inputs.length > 0 ? countPositiveInputs(inputs.slice(-periodCount)) : undefined;
  return judgeCheck(id, measurement, {
    periods: inputs.map((input) => input.period),
    values: inputs.map((input) => input.value),
  });
}

function judgeCheck(
  id: HealthCheckId,
  measurement: Measurement | undefined,
  trend: HealthCheck['trend'],
): HealthCheck {
  const rule = HEALTH_CHECK_RULES[id];
  const { value = NaN, inputs = [], undefinedRatio } = measurement ?? {};
  const check: HealthCheck = {
    id,
    status: 'no_data',
    value: toFigure(value),
    threshold: rule.threshold,
    note: null,
    period: trend.periods.at(-1) ?? null,
    inputs,
    trend,
  };
  if (check.value !== null) {
    check.status = meetsRule(removeFloatError(value), rule) ? 'pass' : 'fail';
  } else if (undefinedRatio && inputs.every((input) => input.value !== null)) {
    check.status = undefinedRatio.passes ? 'pass' : 'fail';
    check.note = undefinedRatio.note;
  }
  return check;
}

function meetsRule(value: number, { comparison, threshold }: HealthCheckRule): boolean {
  switch (comparison) {
    case 'above':
      return value > threshold;
    case 'below':
      return value < threshold;
    case 'atLeast':
      return value >= threshold;
    case 'within':
      return Math.abs(value) <= threshold;
  }
}
