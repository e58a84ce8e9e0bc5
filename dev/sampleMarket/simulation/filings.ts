import { addDays, addMonths, getYear, type MonthlyRevenue, type Statement } from '@sanwen/core';
import { clampValue, roundToCents, sumValues } from '../numbers';
import { type Business, FINANCIAL_INDUSTRY } from '../profiles/profile';
import { createRandom } from '../random';
import { type BusinessQuarter, FILED_YEAR_COUNT } from './earnings';
import type { Timeline } from './timeline';

const REVENUE_DEADLINE_DAY = 10;
const TAX_RATE = 0.2;

const toThousands = (amount: number): number => Math.round(amount / 1000);

export function listRevenue(timeline: Timeline, quarters: BusinessQuarter[]): MonthlyRevenue[] {
  const { code } = timeline.profile;
  const filingMonth = addDays(timeline.lastDate, 1 - REVENUE_DEADLINE_DAY).slice(0, 7);
  const lastFiledMonth = addMonths(filingMonth, -1);
  return selectFiledYears(timeline, quarters)
    .flatMap((quarter) => quarter.months)
    .filter(({ month }) => month <= lastFiledMonth)
    .map(({ month, revenue }) => ({ code, month, revenueThousandTwd: toThousands(revenue) }));
}

/** Financial companies report no gross profit or current items; emerging ones file half-yearly. */
export function listStatements(
  timeline: Timeline,
  business: Business,
  quarters: BusinessQuarter[],
): Statement[] {
  const { code, industry, market, marketCap, lastClose } = timeline.profile;
  const random = createRandom(code, 'statements');
  const isFinancial = industry === FINANCIAL_INDUSTRY;
  const toNonFinancialThousands = (amount: number): number | null =>
    isFinancial ? null : toThousands(amount);
  const debtRatio = isFinancial
    ? random.drawUniform(0.9, 0.94)
    : clampValue(random.drawNormal(0.52 - 0.6 * business.netMargin, 0.13), 0.2, 0.82);
  const currentRatio = random.drawUniform(0.5, 1.1) / debtRatio;
  const expenseRatio = random.drawUniform(0.03, 0.1) + 0.9 * Math.min(business.netMargin, 0.1);
  const quarterlyInterestRate = random.drawUniform(0.001, 0.006);

  const filedQuarters = selectFiledYears(timeline, quarters)
    .filter(({ filingDate }) => filingDate <= timeline.lastDate)
    .map((quarter) => {
      const nonCashItems = quarter.revenue * random.drawNormal(0.01, 0.13);
      return { ...quarter, cashFlow: quarter.netIncome + nonCashItems };
    });

  return filedQuarters
    .filter(({ quarter }) => market !== 'emerging' || quarter % 2 === 0)
    .map(({ year, quarter, equity, filingDate }) => {
      const yearToDate = filedQuarters.filter(
        (other) => other.year === year && other.quarter <= quarter,
      );
      const revenue = sumValues(yearToDate, (other) => other.revenue);
      const netIncome = sumValues(yearToDate, (other) => other.netIncome);
      const pretaxIncome = netIncome > 0 ? netIncome / (1 - TAX_RATE) : netIncome;
      const debtToEquity = debtRatio / (1 - debtRatio);
      const liabilities = equity * random.drawLogNormal(debtToEquity, 0.04);
      const currentLiabilities = 0.6 * liabilities;
      const interest =
        quarterlyInterestRate * debtToEquity * sumValues(yearToDate, (other) => other.equity);
      const operatingIncome = 0.92 * pretaxIncome;
      const shareCount = (marketCap / lastClose) * timeline.getAdjustment(filingDate);
      return {
        code,
        period: `${year}Q${quarter}`,
        revenueYtd: toThousands(revenue),
        grossProfitYtd: toNonFinancialThousands(operatingIncome + expenseRatio * revenue),
        operatingIncomeYtd: toNonFinancialThousands(operatingIncome),
        pretaxIncomeYtd: toThousands(pretaxIncome),
        netIncomeYtd: toThousands(netIncome),
        netIncomeParentYtd: toThousands(netIncome),
        epsYtd: roundToCents(netIncome / shareCount),
        operatingCashFlowYtd: toThousands(sumValues(yearToDate, (other) => other.cashFlow)),
        interestExpenseYtd: toNonFinancialThousands(interest),
        totalAssets: toThousands(liabilities) + toThousands(equity),
        totalLiabilities: toThousands(liabilities),
        totalEquity: toThousands(equity),
        currentAssets: toNonFinancialThousands(
          currentLiabilities * random.drawLogNormal(currentRatio, 0.04),
        ),
        currentLiabilities: toNonFinancialThousands(currentLiabilities),
        bookValuePerShare: roundToCents(equity / shareCount),
      };
    });
}

function selectFiledYears({ model }: Timeline, quarters: BusinessQuarter[]): BusinessQuarter[] {
  const firstYear = getYear(model.endDate) - FILED_YEAR_COUNT;
  return quarters.filter(({ year }) => year >= firstYear);
}
