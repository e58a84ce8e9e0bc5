import { sum } from 'd3-array';
import type { EditionStamp } from '../api/commonSchemas';
import type { IsoDate } from '../dates';
import { truncateMarket } from '../stocks/asOf';
import { fromEpochDay } from '../stocks/epochDays';
import { mapInvestors } from '../stocks/institutions/dailyFlows';
import type { MarketContext } from '../stocks/marketContext';
import type { Investor } from '../stocks/thresholds';
import type { RankingFilters } from './filters';
import { buildIndustryFlows, pickTopIndustries } from './industryFlows';
import { type MarketStock, NEW_STREAK_DAYS } from './marketStock';
import { sortRowsDescending } from './ordering';
import { buildRanking } from './rankings';
import type { DailySummary, FlowRow, MarketDayFigures, NewStreaks } from './replies';

const TOP_INDUSTRY_COUNT = 3;
const TOP_STOCK_COUNT = 5;
const MAX_SKIPPED_DAY_COUNT = 3;

/** ETFs are excluded because dealers' hedging in them would otherwise fill both lists. */
export const SUMMARY_RANKING_FILTERS = {
  investor: 'all',
  window: 1,
  metric: 'amount',
  etfs: 'exclude',
} as const satisfies Omit<RankingFilters, 'type'>;

/**
 * Returns the market as of each recent trading day between `previousAsOf` and `market.asOf`, so
 * that a first publication or a missed night leaves no gap in the summaries.
 */
export function listSkippedMarketDays(
  market: MarketContext,
  previousAsOf: IsoDate | undefined,
): MarketContext[] {
  return Array.from(market.tradingDays.subarray(-MAX_SKIPPED_DAY_COUNT - 1, -1), fromEpochDay)
    .filter((date) => previousAsOf === undefined || date > previousAsOf)
    .map((date) => truncateMarket(market, date));
}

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
