import { z } from 'zod';
import { INVESTORS } from '../stocks/thresholds';

export const MAIN_BOARDS = ['TWSE', 'TPEx'] as const;
export type MainBoard = (typeof MAIN_BOARDS)[number];

/** `all` is the sum of the three institutional investors. */
export const INVESTOR_FILTERS = [...INVESTORS, 'all'] as const;
export type InvestorFilter = (typeof INVESTOR_FILTERS)[number];

/** Lengths in market trading days, ending on `asOf`. */
export const MARKET_WINDOWS = [1, 5, 20] as const;
export type MarketWindow = (typeof MARKET_WINDOWS)[number];

export const INDEX_RANGES = ['1M', '6M', '1Y'] as const;
export type IndexRange = (typeof INDEX_RANGES)[number];

export const RANKING_TYPES = ['net_buy', 'net_sell', 'buy_streak', 'sell_streak'] as const;
export type RankingType = (typeof RANKING_TYPES)[number];

export const RANKING_METRICS = ['lots', 'amount'] as const;
export type RankingMetric = (typeof RANKING_METRICS)[number];

export const ETF_FILTERS = ['include', 'exclude'] as const;

export const PRO_LISTS = [
  'highest_pe_percentile',
  'lowest_pe_percentile',
  'most_health_checks',
  'foreign_net_buy_20d',
] as const;
export type ProList = (typeof PRO_LISTS)[number];

const windowParameterSchema = z.coerce
  .number<MarketWindow>({ error: `Expected one of ${MARKET_WINDOWS.join(', ')}` })
  .pipe(z.literal(MARKET_WINDOWS))
  .default(1);

export const rankingFiltersSchema = z.strictObject({
  type: z.enum(RANKING_TYPES).default('net_buy'),
  investor: z.enum(INVESTOR_FILTERS).default('foreign'),
  window: windowParameterSchema,
  metric: z.enum(RANKING_METRICS).default('lots'),
  etfs: z.enum(ETF_FILTERS).default('include'),
});
export type RankingFilters = z.infer<typeof rankingFiltersSchema>;

export const proListQuerySchema = z.strictObject({
  list: z.enum(PRO_LISTS).default('highest_pe_percentile'),
  page: z.coerce.number<number>().int().min(1).default(1),
});

export const industryFlowFiltersSchema = z.strictObject({
  investor: z.enum(INVESTOR_FILTERS).default('all'),
  window: windowParameterSchema,
});
export type IndustryFlowFilters = z.infer<typeof industryFlowFiltersSchema>;
