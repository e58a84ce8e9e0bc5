/** Reply schemas. Quantities are shares, amounts are TWD, and percentages run from 0 to 100. */
import { z } from 'zod';
import { editionStampSchema } from '../api/commonSchemas';
import { CALENDAR_EVENT_TYPES, calendarEventSchema } from '../calendar/events';
import { isoDateSchema } from '../dates';
import { INVESTORS } from '../stocks/thresholds';
import {
  ETF_FILTERS,
  INDEX_RANGES,
  INVESTOR_FILTERS,
  MAIN_BOARDS,
  MARKET_WINDOWS,
  PRO_LISTS,
  RANKING_METRICS,
  RANKING_TYPES,
} from './filters';

const flowFilterFields = {
  investor: z.enum(INVESTOR_FILTERS),
  window: z.literal(MARKET_WINDOWS),
  /** Boards whose stocks are left out, because the window lacks an institutional report. */
  unreportedBoards: z.array(z.enum(MAIN_BOARDS)),
};

const stockQuoteSchema = z.object({
  code: z.string(),
  name: z.string(),
  nameEn: z.string().nullable(),
  close: z.number().nullable(),
  /** Null when the security did not trade on `asOf`. */
  changePct: z.number().nullable(),
});
export type StockQuote = z.infer<typeof stockQuoteSchema>;

const flowRowSchema = stockQuoteSchema.extend({
  netShares: z.number(),
  /** An estimate: the sum of each day's net shares × that day's close. */
  netAmount: z.number(),
});
export type FlowRow = z.infer<typeof flowRowSchema>;

const rankingRowSchema = flowRowSchema.extend({
  rank: z.number(),
  /** Positive for a buying streak, negative for a selling streak, 0 for neither. */
  streakDays: z.number(),
  /** The streak reaches a day without a report, so it is at least this long. */
  isStreakLowerBound: z.boolean(),
});
export type RankingRow = z.infer<typeof rankingRowSchema>;

export const rankingReplySchema = editionStampSchema.extend({
  ...flowFilterFields,
  type: z.enum(RANKING_TYPES),
  metric: z.enum(RANKING_METRICS),
  etfs: z.enum(ETF_FILTERS),
  rows: z.array(rankingRowSchema),
});
export type RankingReply = z.infer<typeof rankingReplySchema>;

const proListRowSchema = stockQuoteSchema.extend({
  rank: z.number(),
  /** The ranked figure: P/E percentile, checks passed, or net shares. */
  value: z.number(),
  /** The figure shown beside `value`: P/E, ROE, or estimated net amount. */
  secondaryValue: z.number().nullable(),
});
export type ProListRow = z.infer<typeof proListRowSchema>;

export const proListPageSchema = editionStampSchema.extend({
  /** Pages belong together only when this matches: one day may be published more than once. */
  editionId: z.number(),
  list: z.enum(PRO_LISTS),
  page: z.number(),
  pageCount: z.number(),
  totalCount: z.number(),
  rows: z.array(proListRowSchema),
});
export type ProListPage = z.infer<typeof proListPageSchema>;

const industryFlowSchema = z.object({
  industry: z.string(),
  /** An estimate; null when the window lacks an institutional report. */
  netFlow: z.number().nullable(),
  marketCap: z.number(),
  capShare: z.number(),
  /** Weighted by market cap. */
  changePct: z.number().nullable(),
  stockCount: z.number(),
});
export type IndustryFlow = z.infer<typeof industryFlowSchema>;

const industryStockSchema = stockQuoteSchema.extend({
  netShares: z.number().nullable(),
  netFlow: z.number().nullable(),
  marketCap: z.number().nullable(),
  /** The share of the whole market's cap. */
  capShare: z.number().nullable(),
});
export type IndustryStock = z.infer<typeof industryStockSchema>;

export const industryFlowsReplySchema = editionStampSchema.extend({
  ...flowFilterFields,
  /** Ordered by `netFlow`, descending. */
  industries: z.array(industryFlowSchema),
  /** Ordered by `marketCap`, descending. */
  largestStocks: z.array(industryStockSchema),
});
export type IndustryFlowsReply = z.infer<typeof industryFlowsReplySchema>;

export const industryStocksReplySchema = editionStampSchema.extend({
  ...flowFilterFields,
  ...industryFlowSchema.shape,
  /** Ordered by `netFlow`, descending. */
  stocks: z.array(industryStockSchema),
});
export type IndustryStocksReply = z.infer<typeof industryStocksReplySchema>;

const indexQuoteSchema = z.object({
  close: z.number(),
  change: z.number().nullable(),
  changePct: z.number().nullable(),
  turnover: z.number().nullable(),
});
export type IndexQuote = z.infer<typeof indexQuoteSchema>;

const breadthSchema = z.object({
  advancers: z.number(),
  decliners: z.number(),
  unchanged: z.number(),
});
export type MarketBreadth = z.infer<typeof breadthSchema>;

const institutionTotalsSchema = z.object({
  foreign: z.number(),
  trust: z.number(),
  dealer: z.number(),
  /** True when any part comes from shares × close instead of an exchange's own total. */
  isEstimate: z.boolean(),
});
export type InstitutionTotals = z.infer<typeof institutionTotalsSchema>;

/** `breadth` and `instTotals` sum both boards. A figure that history cannot supply is null. */
const marketDaySchema = z.object({
  index: indexQuoteSchema.nullable(),
  breadth: breadthSchema,
  breadthByBoard: z.record(z.enum(MAIN_BOARDS), breadthSchema),
  instTotals: institutionTotalsSchema.nullable(),
  instTotalsByBoard: z.record(z.enum(MAIN_BOARDS), institutionTotalsSchema.nullable()),
});
export type MarketDayFigures = z.infer<typeof marketDaySchema>;

const industryAmountSchema = z.object({ industry: z.string(), netFlow: z.number() });
export type IndustryAmount = z.infer<typeof industryAmountSchema>;

/** Each side is ordered by size, descending. */
const topIndustriesSchema = z.object({
  bought: z.array(industryAmountSchema),
  sold: z.array(industryAmountSchema),
});
export type TopIndustries = z.infer<typeof topIndustriesSchema>;

const streakCountsSchema = z.object({ buying: z.number(), selling: z.number() });

const dailySummarySchema = editionStampSchema.extend({
  ...marketDaySchema.shape,
  topIndustries: topIndustriesSchema,
  topNetBuys: z.array(rankingRowSchema),
  topNetSells: z.array(rankingRowSchema),
  newStreakCount: z.number(),
  newStreakCounts: z.record(z.enum(INVESTORS), streakCountsSchema),
});
export type DailySummary = z.infer<typeof dailySummarySchema>;

export const summaryReplySchema = dailySummarySchema.extend({
  /** The adjacent published days. */
  previousDate: isoDateSchema.nullable(),
  nextDate: isoDateSchema.nullable(),
});
export type SummaryReply = z.infer<typeof summaryReplySchema>;

/** Each row's totals cover the streak's days. Each side is ordered by `netAmount`'s size. */
const streakSidesSchema = z.object({
  buying: z.array(flowRowSchema),
  selling: z.array(flowRowSchema),
});

const newStreaksSchema = z.object({
  foreign: streakSidesSchema,
  trust: streakSidesSchema,
  dealer: streakSidesSchema,
});
export type NewStreaks = z.infer<typeof newStreaksSchema>;

export const newStreaksReplySchema = editionStampSchema.extend(newStreaksSchema.shape);
export type NewStreaksReply = z.infer<typeof newStreaksReplySchema>;

/** The last year of index closes, oldest first. */
const indexSeriesSchema = z.object({
  dates: z.array(isoDateSchema),
  closes: z.array(z.number()),
  /** `changePct` is null when history is shorter than the range. */
  ranges: z.record(
    z.enum(INDEX_RANGES),
    z.object({ startIndex: z.number(), changePct: z.number().nullable() }),
  ),
});
export type IndexSeries = z.infer<typeof indexSeriesSchema>;

const calendarPreviewSchema = z.object({
  /** The seven days after `asOf`. */
  days: z.array(
    z.object({
      date: isoDateSchema,
      eventCount: z.number(),
      eventTypes: z.array(z.enum(CALENDAR_EVENT_TYPES)),
    }),
  ),
  highlights: z.array(calendarEventSchema),
});
export type CalendarPreview = z.infer<typeof calendarPreviewSchema>;

export const marketTodaySchema = editionStampSchema.extend({
  ...marketDaySchema.shape,
  indexSeries: indexSeriesSchema,
  /** The first rows of the default net buy and net sell rankings. */
  topNetBuys: z.array(rankingRowSchema),
  topNetSells: z.array(rankingRowSchema),
  topIndustries: topIndustriesSchema,
  newStreakCount: z.number(),
  largestStocks: z.array(stockQuoteSchema),
  calendar: calendarPreviewSchema,
});
export type MarketToday = z.infer<typeof marketTodaySchema>;
