import { range } from 'd3-array';
import { explainMissingCompanyData } from './absence';
import {
  indexRevenue,
  type MonthIndex,
  type RevenueByMonth,
  sumRevenue,
  toMonthIndex,
} from './monthlyRevenue';
import { computeChangePct, toFigure } from './numbers';
import type { RevenueComparison } from './schemas/companySections';
import type { FreeStockPage } from './schemas/page';
import type { StockHistory } from './stockHistory';

/** With fewer earlier months, a new high could be no more than the season. */
const MIN_MONTHS_BEFORE_RECORD = 12;

export function buildRevenueSection(history: StockHistory): FreeStockPage['revenue'] {
  const [first, latest] = [history.revenue[0], history.revenue.at(-1)];
  if (!first || !latest) return explainMissingCompanyData(history.security);
  const revenue = indexRevenue(history.revenue);
  const latestMonth = toMonthIndex(latest.month);
  const year = Math.floor(latestMonth / 12);
  const january = year * 12;
  const elapsedMonthCount = latestMonth - january + 1;
  const recordMonths = findRecordMonths(revenue);
  return {
    isAvailable: true,
    year,
    latestMonth: elapsedMonthCount,
    months: range(12).map((offset) => ({
      month: offset + 1,
      ...compareWithLastYear(revenue, january + offset, 1),
      isRecord: recordMonths.has(january + offset),
    })),
    yearToDate: compareWithLastYear(revenue, latestMonth, elapsedMonthCount),
    januaryFebruary: compareWithLastYear(revenue, january + 1, 2),
    firstMonth: first.month,
  };
}

function compareWithLastYear(
  revenue: RevenueByMonth,
  lastMonth: MonthIndex,
  monthCount: number,
): RevenueComparison {
  const current = sumRevenue(revenue, lastMonth, monthCount);
  const previous = sumRevenue(revenue, lastMonth - 12, monthCount);
  return {
    currentTwd: toFigure(current, 0),
    previousTwd: toFigure(previous, 0),
    growthPct: toFigure(computeChangePct(current, previous)),
  };
}

function findRecordMonths(revenue: RevenueByMonth): Set<MonthIndex> {
  const recordMonths = new Set<MonthIndex>();
  let highestAmount = 0;
  [...revenue].forEach(([month, amount], earlierMonthCount) => {
    if (amount > highestAmount && earlierMonthCount >= MIN_MONTHS_BEFORE_RECORD)
      recordMonths.add(month);
    highestAmount = Math.max(highestAmount, amount);
  });
  return recordMonths;
}
