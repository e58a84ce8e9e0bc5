/** The figures of the seven checks that read financial statements. */
import { divideByPositive, toFigure } from '../numbers';
import type { HealthInput } from '../schemas/verdictSections';
import { createTwdInput, type Measurement } from './measurement';
import {
  computeSingleQuarter,
  computeTrailingYear,
  formatQuarterIndex,
  getAmount,
  type QuarterIndex,
  type StatementsByQuarter,
} from './statements';

export function measureRoe(statements: StatementsByQuarter, quarter: QuarterIndex): Measurement {
  const netIncome = computeTrailingYear(statements, quarter, 'netIncomeYtd');
  const equity = getAmount(statements, quarter, 'totalEquity');
  const earlierEquity = getAmount(statements, quarter - 4, 'totalEquity');
  const meanEquity = equity > 0 && earlierEquity > 0 ? (equity + earlierEquity) / 2 : NaN;
  const period = formatQuarterIndex(quarter);
  return {
    value: (netIncome * 100) / meanEquity,
    inputs: [
      createTwdInput('ttmNetIncome', period, netIncome),
      createTwdInput('totalEquity', period, equity),
      createTwdInput('totalEquity', formatQuarterIndex(quarter - 4), earlierEquity),
    ],
    undefinedRatio: { note: 'non_positive_equity', passes: false },
  };
}

export function getQuarterCashFlow(
  statements: StatementsByQuarter,
  quarter: QuarterIndex,
): HealthInput {
  const cashFlow = computeSingleQuarter(statements, quarter, 'operatingCashFlowYtd');
  return createTwdInput('quarterOperatingCashFlow', formatQuarterIndex(quarter), cashFlow);
}

/** Profit stands in for EPS, whose year-to-date values cannot be subtracted: splits restate them. */
export function getQuarterProfit(
  statements: StatementsByQuarter,
  quarter: QuarterIndex,
): HealthInput {
  const parentProfit = computeSingleQuarter(statements, quarter, 'netIncomeParentYtd');
  const profit = Number.isNaN(parentProfit)
    ? computeSingleQuarter(statements, quarter, 'netIncomeYtd')
    : parentProfit;
  return createTwdInput('quarterProfit', formatQuarterIndex(quarter), profit);
}

export function measureDebtRatio(
  statements: StatementsByQuarter,
  quarter: QuarterIndex,
): Measurement {
  const liabilities = getAmount(statements, quarter, 'totalLiabilities');
  const assets = getAmount(statements, quarter, 'totalAssets');
  const period = formatQuarterIndex(quarter);
  return {
    value: divideByPositive(liabilities * 100, assets),
    inputs: [
      createTwdInput('totalLiabilities', period, liabilities),
      createTwdInput('totalAssets', period, assets),
    ],
    undefinedRatio: { note: 'non_positive_base', passes: false },
  };
}

export function measureCurrentRatio(
  statements: StatementsByQuarter,
  quarter: QuarterIndex,
): Measurement {
  const assets = getAmount(statements, quarter, 'currentAssets');
  const liabilities = getAmount(statements, quarter, 'currentLiabilities');
  const period = formatQuarterIndex(quarter);
  return {
    value: divideByPositive(assets, liabilities),
    inputs: [
      createTwdInput('currentAssets', period, assets),
      createTwdInput('currentLiabilities', period, liabilities),
    ],
    undefinedRatio: { note: 'non_positive_base', passes: assets > 0 },
  };
}

function computeGrossMarginPct(statements: StatementsByQuarter, quarter: QuarterIndex): number {
  return divideByPositive(
    computeTrailingYear(statements, quarter, 'grossProfitYtd') * 100,
    computeTrailingYear(statements, quarter, 'revenueYtd'),
  );
}

export function measureGrossMarginChange(
  statements: StatementsByQuarter,
  quarter: QuarterIndex,
): Measurement {
  const margin = computeGrossMarginPct(statements, quarter);
  const earlierMargin = computeGrossMarginPct(statements, quarter - 4);
  const input = { name: 'ttmGrossMargin', unit: 'percent' } as const;
  return {
    value: margin - earlierMargin,
    inputs: [
      { ...input, period: formatQuarterIndex(quarter), value: toFigure(margin) },
      { ...input, period: formatQuarterIndex(quarter - 4), value: toFigure(earlierMargin) },
    ],
  };
}

export function measureInterestCoverage(
  statements: StatementsByQuarter,
  quarter: QuarterIndex,
): Measurement {
  const pretaxIncome = computeTrailingYear(statements, quarter, 'pretaxIncomeYtd');
  const interest = computeTrailingYear(statements, quarter, 'interestExpenseYtd');
  const period = formatQuarterIndex(quarter);
  return {
    value: divideByPositive(pretaxIncome + interest, interest),
    inputs: [
      createTwdInput('ttmPretaxIncome', period, pretaxIncome),
      createTwdInput('ttmInterestExpense', period, interest),
    ],
    undefinedRatio: { note: 'no_interest_expense', passes: pretaxIncome > 0 },
  };
}
