import { addDays, type Dividend, getYear, type IsoDate } from '@sanwen/core';
import { getItem, roundToCents, sumValues } from '../numbers';
import { createRandom } from '../random';
import { type BusinessQuarter, getFirstReportedYear } from './earnings';
import type { Timeline } from './timeline';

const MAX_COMPANY_YIELD = 0.09;
const ANNOUNCEMENT_LEAD_DAYS = 30;
const COMING_EX_DATE_LEAD_DAYS = 5;

/** Companies pay a share of last year's profit; funds pay a share of their price. */
export function listDividends(timeline: Timeline, quarters: BusinessQuarter[]): Dividend[] {
  const { profile } = timeline;
  const { code, business, lastClose, marketCap, dividendsPerYear, dividendYield = 0 } = profile;
  const random = createRandom(code, 'dividends');

  function getYearlyAmount(exDate: IsoDate): number {
    const price = estimatePrice(timeline, exDate);
    if (!business) return price * random.drawLogNormal(dividendYield, 0.08);
    const priorYear = getYear(exDate) - 1;
    const priorQuarters = quarters.filter(({ year }) => year === priorYear);
    const priorIncome = sumValues(priorQuarters, (quarter) => quarter.netIncome);
    const payout = (business.payoutRatio * priorIncome * lastClose) / marketCap;
    return Math.min(payout, MAX_COMPANY_YIELD * price);
  }

  return listExDates(timeline)
    .map((exDate) => {
      const amount = getYearlyAmount(exDate) / dividendsPerYear / timeline.getAdjustment(exDate);
      const cashPerShare = amount >= 1 ? Math.round(amount * 10) / 10 : roundToCents(amount);
      return { code, year: getYear(exDate), exDate, cashPerShare };
    })
    .filter((dividend) => dividend.cashPerShare > 0);
}

/** The adjusted price on `date` that the trend and the market explain. */
function estimatePrice({ model, profile, getLogTrend }: Timeline, date: IsoDate): number {
  const day = model.days.findLast((candidate) => candidate.date <= date) ?? getItem(model.days, 0);
  const logTrendChange = getLogTrend(day.yearOffset) - getLogTrend(0);
  return profile.lastClose * Math.exp(logTrendChange + profile.beta * day.marketCycle);
}

function listExDates(timeline: Timeline): IsoDate[] {
  const { model, profile } = timeline;
  const { code, dividendsPerYear, listedDate = '', halt, hasComingEvents } = profile;
  if (dividendsPerYear === 0) return [];
  const random = createRandom(code, 'exDates');
  // Most companies go ex-dividend between mid-June and mid-September.
  const anchorDate = hasComingEvents
    ? addDays(model.endDate, COMING_EX_DATE_LEAD_DAYS)
    : addDays(`${getYear(model.endDate)}-06-15`, random.drawInteger(0, 91));
  const anchor = new Date(anchorDate);
  const intervalMonths = 12 / dividendsPerYear;
  const lastKnownDate = halt ? timeline.lastDate : addDays(model.endDate, ANNOUNCEMENT_LEAD_DAYS);
  const firstYear = getFirstReportedYear(timeline);

  const exDates: IsoDate[] = [];
  for (let monthIndex = anchor.getUTCMonth() % intervalMonths; ; monthIndex += intervalMonths) {
    const scheduled = new Date(Date.UTC(firstYear, monthIndex, anchor.getUTCDate()));
    const scheduledDate = scheduled.toISOString().slice(0, 10);
    if (scheduledDate > lastKnownDate) return exDates;
    const exDate = model.findTradingDate(scheduledDate);
    if (exDate > listedDate && exDate !== timeline.shareEvent?.exDate) exDates.push(exDate);
  }
}
