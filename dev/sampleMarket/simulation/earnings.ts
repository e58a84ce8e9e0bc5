/** A company's revenue and profit in TWD, from which its P/E, filings and dividends derive. */
import { getYear, type IsoDate } from '@sanwen/core';
import { getItem, sumValues } from '../numbers';
import type { Business } from '../profiles/profile';
import { createRandom } from '../random';
import type { Timeline } from './timeline';

/** Filings and dividends cover at least this many years before the end date's. */
export const FILED_YEAR_COUNT = 5;

const SEASONALITY = [0.98, 0.82, 1.02, 0.98, 1, 1, 1.02, 1.04, 1.05, 1.05, 1.03, 1.01];
const STATEMENT_DEADLINES = ['05-15', '08-14', '11-14', '03-31'];
/** The share of a market-wide price move that revenue follows. The rest changes the P/E. */
const REVENUE_CYCLE_RATIO = 0.7;
const LOSS_PERIOD_YEARS = 2;
/** The multiple of its normal earnings at which a loss-maker trades. */
const LOSS_MAKER_NORMAL_PE = 22;
/** `pastEarningsShift` leaves the years that the health checks read unchanged. */
const RECENT_YEARS = 2;

export interface BusinessMonth {
  month: string;
  revenue: number;
}

export interface BusinessQuarter {
  year: number;
  quarter: number;
  filingDate: IsoDate;
  months: BusinessMonth[];
  revenue: number;
  netIncome: number;
  equity: number;
}

/** Returns whole years of quarters, scaled so that the last traded day has the profile's P/E. */
export function simulateQuarters(timeline: Timeline, business: Business): BusinessQuarter[] {
  const quarters = simulateUnscaledQuarters(timeline, business);
  const trailing = quarters.filter(({ filingDate }) => filingDate <= timeline.lastDate).slice(-4);
  const normalIncome = business.netMargin * sumValues(trailing, (quarter) => quarter.revenue);
  const actualIncome = sumValues(trailing, (quarter) => quarter.netIncome);
  // The floor keeps a year that barely breaks even from inflating the company's size.
  const unscaledMarketCap = business.pe
    ? business.pe * Math.max(actualIncome, 0.3 * normalIncome)
    : LOSS_MAKER_NORMAL_PE * normalIncome;
  const scale = timeline.profile.marketCap / unscaledMarketCap;
  return quarters.map((quarter) => ({
    ...quarter,
    months: quarter.months.map(({ month, revenue }) => ({ month, revenue: revenue * scale })),
    revenue: quarter.revenue * scale,
    netIncome: quarter.netIncome * scale,
    equity: quarter.equity * scale,
  }));
}

/** The first year with dividends. */
export function getFirstReportedYear({ firstDate, model }: Timeline): number {
  return Math.min(getYear(firstDate), getYear(model.endDate) - FILED_YEAR_COUNT);
}

function simulateUnscaledQuarters(timeline: Timeline, business: Business): BusinessQuarter[] {
  const { model, profile } = timeline;
  const random = createRandom(profile.code, 'earnings');
  // Low returns are less stable: such a company has an occasional losing quarter.
  const isStable = profile.targetPePercentile !== undefined;
  const marginVolatility = isStable ? 0.07 : Math.min(0.02 / business.roe, 0.5);
  const quarters: BusinessQuarter[] = [];
  let marginNoise = 0;
  // The first P/E and the first dividend rest on the two years before them.
  for (let year = getFirstReportedYear(timeline) - 2; year <= getYear(model.endDate); year++) {
    for (let quarter = 1; quarter <= 4; quarter++) {
      const months = [2, 1, 0].map((monthsBeforeQuarterEnd): BusinessMonth => {
        const monthNumber = 3 * quarter - monthsBeforeQuarterEnd;
        const month = `${year}-${String(monthNumber).padStart(2, '0')}`;
        const expectedRevenue =
          getNormalRevenue(timeline, month) * getItem(SEASONALITY, monthNumber - 1);
        return { month, revenue: random.drawLogNormal(expectedRevenue, 4 * profile.volatility) };
      });
      const lastMonth = getItem(months, -1).month;
      const isInLossPeriod =
        business.pe === null && model.getYearOffset(`${lastMonth}-15`) > -LOSS_PERIOD_YEARS;
      marginNoise = random.drawNormal(0.5 * marginNoise, marginVolatility);
      const marginMultiple = isInLossPeriod ? -Math.exp(marginNoise) : 1 + marginNoise;
      const revenue = sumValues(months, (month) => month.revenue);
      quarters.push({
        year,
        quarter,
        filingDate: getFilingDate(timeline, year, quarter),
        months,
        revenue,
        netIncome: revenue * business.netMargin * marginMultiple,
        equity: (12 * getNormalRevenue(timeline, lastMonth) * business.netMargin) / business.roe,
      });
    }
  }
  return quarters;
}

/** A month's revenue without season or noise. */
function getNormalRevenue({ model, profile, getLogTrend }: Timeline, month: string): number {
  const date = `${month}-15`;
  const yearOffset = model.getYearOffset(date);
  const pastYearCount = Math.max(0, -yearOffset - RECENT_YEARS);
  return Math.exp(
    getLogTrend(yearOffset) +
      REVENUE_CYCLE_RATIO * profile.beta * model.getEconomicCycle(date) +
      (profile.pastEarningsShift ?? 0) * Math.tanh(pastYearCount / 4),
  );
}

/** The deadline, or the day before if a new filing would disturb the last day's scenarios. */
function getFilingDate({ model }: Timeline, year: number, quarter: number): IsoDate {
  const deadline = `${quarter === 4 ? year + 1 : year}-${getItem(STATEMENT_DEADLINES, quarter - 1)}`;
  const previousDate = getItem(model.days, -2).date;
  return deadline > previousDate && deadline <= model.endDate ? previousDate : deadline;
}
