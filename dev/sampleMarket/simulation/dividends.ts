import { addDays, type Dividend, getYear, type IsoDate } from '@sanwen/core';
import { getItem, roundToCents, sumValues } from '../numbers';
import { createRandom } from '../random';
import { type BusinessQuarter, getFirstReportedYear } from './earnings';
import type { Timeline } from './timeline';

const ANNOUNCEMENT_LEAD_DAYS = 30;
const COMING_EX_DATE_LEAD_DAYS = 5;

/** Companies pay a share of last year's profit; funds pay a share of their price. */
export function listDividends(timeline: Timeline, quarters: BusinessQuarter[]): Dividend[] {
  const { model, profile } = timeline;
  const { code, business, lastClose, marketCap, dividendsPerYear, dividendYield = 0 } = profile;
  const random = createRandom(code, 'dividends');

  function getYearlyAmount(exDate: IsoDate): number {
    if (business) {
      const priorQuarters = quarters.filter(({ year }) => year === getYear(exDate) - 1);
      const priorIncome = sumValues(priorQuarters, (quarter) => quarter.netIncome);
      return (business.payoutRatio * priorIncome * lastClose) / marketCap;
    }
    const day = model.days.findLast(({ date }) => date <= exDate) ?? getItem(model.days, 0);
    const logPriceRatio = profile.beta * day.marketCycle + profile.yearlyGrowth * day.yearOffset;
    return lastClose * Math.exp(logPriceRatio) * random.drawLogNormal(dividendYield, 0.08);
  }

  return listExDates(timeline)
    .map((exDate) => {
      const amount = getYearlyAmount(exDate) / dividendsPerYear / timeline.getAdjustment(exDate);
      const cashPerShare = amount >= 1 ? Math.round(amount * 10) / 10 : roundToCents(amount);
      return { code, year: getYear(exDate), exDate, cashPerShare };
    })
    .filter((dividend) => dividend.cashPerShare > 0);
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
