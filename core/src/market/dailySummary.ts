import { sum } from 'd3-array';
import type { EditionStamp } from '../api/commonSchemas';
import { mapInvestors } from '../stocks/institutions/dailyFlows';
import type { Investor } from '../stocks/thresholds';
import type { RankingFilters } from './filters';
import { buildIndustryFlows, pickTopIndustries } from './industryFlows';
import { type MarketStock, NEW_STREAK_DAYS } from './marketStock';
import { sortRowsDescending } from './ordering';
import { buildRanking } from './rankings';
import type { DailySummary, FlowRow, MarketDayFigures, NewStreaks } from './replies';

const TOP_INDUSTRY_COUNT = 3;
const TOP_STOCK_COUNT = 5;

/** ETFs are excluded because dealers' hedging in them would otherwise fill both lists. */
export const SUMMARY_RANKING_FILTERS = {
  investor: 'all',
  window: 1,
  metric: 'amount',
  etfs: 'exclude',
} as const satisfies Omit<RankingFilters, 'type'>;

function listNewStreakRows(stocks: MarketStock[], investor: Investor, sign: 1 | -1): FlowRow[] {
  const rows = stocks.flatMap(({ quote, activity }) => {
    const { streak, totals } = activity[investor];
    const total = totals[NEW_STREAK_DAYS];
    const isNew = streak.streakDays === sign * NEW_STREAK_DAYS && !streak.isStreakLowerBound;
    return isNew && total ? [{ ...quote, ...total }] : [];
  });
  return sortRowsDescending(rows, (row) => sign * row.netAmount);
}

export function listNewStreaks(stocks: MarketStock[]): NewStreaks {
  return mapInvestors((investor) => ({
    buying: listNewStreakRows(stocks, investor, 1),
    selling: listNewStreakRows(stocks, investor, -1),
  }));
}

export function buildDailySummary(
  stamp: EditionStamp,
  figures: MarketDayFigures,
  stocks: MarketStock[],
  newStreaks: NewStreaks,
): DailySummary {
  const industries = buildIndustryFlows(stocks, { investor: 'all', window: 1 });
  const netBuys = buildRanking(stocks, { ...SUMMARY_RANKING_FILTERS, type: 'net_buy' });
  const netSells = buildRanking(stocks, { ...SUMMARY_RANKING_FILTERS, type: 'net_sell' });
  const newStreakCounts = mapInvestors((investor) => ({
    buying: newStreaks[investor].buying.length,
    selling: newStreaks[investor].selling.length,
  }));
  return {
    ...stamp,
    ...figures,
    topIndustries: pickTopIndustries(industries, TOP_INDUSTRY_COUNT),
    topNetBuys: netBuys.slice(0, TOP_STOCK_COUNT),
    topNetSells: netSells.slice(0, TOP_STOCK_COUNT),
    newStreakCount: sum(Object.values(newStreakCounts), ({ buying, selling }) => buying + selling),
    newStreakCounts,
  };
}
