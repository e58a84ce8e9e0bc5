import { type CalendarRange, listRangeDates } from '../calendar/dateRange';
import { CALENDAR_EVENT_TYPES, type CalendarEvent, isEventOnDate } from '../calendar/events';
import { addDays, type IsoDate } from '../dates';
import type { IndexDay } from '../history';
import { rankingFiltersSchema, type RankingType } from './filters';
import { buildIndexSeries } from './indexSeries';
import type { MarketStock } from './marketStock';
import { sortRowsDescending } from './ordering';
import { buildRanking } from './rankings';
import type { CalendarPreview, DailySummary, MarketToday, RankingRow } from './replies';

const PREVIEW_ROW_COUNT = 3;
const SUGGESTED_STOCK_COUNT = 6;

export function getCalendarPreviewRange(asOf: IsoDate): CalendarRange {
  return { from: addDays(asOf, 1), to: addDays(asOf, 7) };
}

/** Highlights market-wide events first, then those of the largest companies. */
export function buildCalendarPreview(
  asOf: IsoDate,
  events: CalendarEvent[],
  stocks: MarketStock[],
): CalendarPreview {
  const marketCaps = new Map(stocks.map((stock) => [stock.quote.code, stock.marketCap]));
  const getPriority = ({ code }: CalendarEvent): number =>
    code === null ? Number.MAX_VALUE : (marketCaps.get(code) ?? 0);
  const highlights = events
    .filter((event) => event.date > asOf)
    .sort((left, right) => getPriority(right) - getPriority(left))
    .slice(0, PREVIEW_ROW_COUNT);
  return {
    days: listRangeDates(getCalendarPreviewRange(asOf)).map((date) => {
      const types = events.filter((event) => isEventOnDate(event, date)).map(({ type }) => type);
      const eventTypes = CALENDAR_EVENT_TYPES.filter((type) => types.includes(type));
      return { date, eventCount: types.length, eventTypes };
    }),
    highlights: events.filter((event) => highlights.includes(event)),
  };
}

export function buildMarketToday(
  summary: DailySummary,
  stocks: MarketStock[],
  indexDays: IndexDay[],
  upcomingEvents: CalendarEvent[],
): MarketToday {
  const { newStreakCounts, ...figures } = summary;
  const buildRankingPreview = (type: RankingType): RankingRow[] =>
    buildRanking(stocks, rankingFiltersSchema.parse({ type })).slice(0, PREVIEW_ROW_COUNT);
  const companies = stocks
    .filter((stock) => stock.kind === 'stock')
    .map(({ quote, marketCap }) => ({ code: quote.code, quote, marketCap }));
  return {
    ...figures,
    indexSeries: buildIndexSeries(indexDays),
    topNetBuys: buildRankingPreview('net_buy'),
    topNetSells: buildRankingPreview('net_sell'),
    largestStocks: sortRowsDescending(companies, (company) => company.marketCap)
      .slice(0, SUGGESTED_STOCK_COUNT)
      .map((company) => company.quote),
    calendar: buildCalendarPreview(summary.asOf, upcomingEvents, stocks),
  };
}
