/** The sections drawn from prices. All prices and volumes are adjusted for share events. */
import { z } from 'zod';
import { isoDateSchema } from '../../dates';
import { SHARE_EVENT_KINDS } from '../../history';
import { PRICE_RANGES } from '../thresholds';
import { availableSectionSchema, dayDeltasSchema, figureSchema } from './section';

const priceSeriesSchema = z.object({
  dayDeltas: dayDeltasSchema,
  closes: z.array(z.number()),
  /** In a thinned series: the daily mean since the previous point. */
  volumeShares: z.array(z.number()),
});
export type PriceSeries = z.infer<typeof priceSeriesSchema>;

const priceRangeSummarySchema = z.object({
  /** The last bar on or before the period's start. It is always a point of the series. */
  startDate: isoDateSchema,
  startClose: z.number(),
  /** Null when the period holds one bar. */
  changePct: figureSchema,
  /** Prices begin after the period's start. */
  isPartial: z.boolean(),
  spansUnexplainedJump: z.boolean(),
});
export type PriceRangeSummary = z.infer<typeof priceRangeSummarySchema>;

const priceMarkSchema = z.object({
  /** The first bar after the event or jump. */
  date: isoDateSchema,
  kind: z.enum([...SHARE_EVENT_KINDS, 'unexplained_jump']),
  /** An event's adjustment factor, or a jump's close ÷ reference price. */
  factor: z.number(),
  close: z.number(),
});
export type PriceMark = z.infer<typeof priceMarkSchema>;

/** Read a period's points with `getPricePoints(price, price.ranges[range].startDate)`. */
export const priceSectionSchema = availableSectionSchema.extend({
  /** Every bar of the last year. */
  daily: priceSeriesSchema,
  /** Ten years, thinned with extremes kept. Null when `daily` already holds every bar. */
  longTerm: priceSeriesSchema.nullable(),
  ranges: z.record(z.enum(PRICE_RANGES), priceRangeSummarySchema),
  marks: z.array(priceMarkSchema),
});
export type PriceSection = z.infer<typeof priceSectionSchema>;

export const PRICE_LEVEL_IDS = [
  'ma20',
  'ma60',
  'ma120',
  'bollUpper',
  'bollLower',
  'high60',
  'low60',
] as const;
export type PriceLevelId = (typeof PRICE_LEVEL_IDS)[number];

export const priceMapSectionSchema = availableSectionSchema.extend({
  /** A level with too few bars is left out. */
  levels: z.array(
    z.object({
      id: z.enum(PRICE_LEVEL_IDS),
      price: z.number(),
      /** Level ÷ close − 1: positive for a level above the close. */
      distancePct: z.number(),
      spansUnexplainedJump: z.boolean(),
    }),
  ),
});
export type PriceMapSection = z.infer<typeof priceMapSectionSchema>;

/** Its path is `getPricePoints(price, tenYear.startDate)`. `high` and `low` are intraday. */
export const tenYearSectionSchema = availableSectionSchema.extend({
  startDate: isoDateSchema,
  tradingDayCount: z.number(),
  isLessThanTenYears: z.boolean(),
  high: z.number(),
  highDate: isoDateSchema,
  low: z.number(),
  lowDate: isoDateSchema,
  spansUnexplainedJump: z.boolean(),
});
export type TenYearSection = z.infer<typeof tenYearSectionSchema>;

const yearlyReturnSchema = z.object({
  year: z.number(),
  /** The prior year's last close. Null, like the percentages, in the first year of prices. */
  startClose: figureSchema,
  endClose: z.number(),
  priceChangePct: figureSchema,
  /** As paid. Null, like the yield and the total, for a year before dividend records begin. */
  dividendPerShare: figureSchema,
  /** Per share of today; the yield is this ÷ `startClose`. */
  adjustedDividendPerShare: figureSchema,
  yieldPct: figureSchema,
  totalPct: figureSchema,
  /** The current year, or the year in which trading stopped. */
  isYearToDate: z.boolean(),
  spansUnexplainedJump: z.boolean(),
});
export type YearlyReturn = z.infer<typeof yearlyReturnSchema>;

export const yearlyReturnsSectionSchema = availableSectionSchema.extend({
  /** Ascending: the latest year and up to ten before it. */
  years: z.array(yearlyReturnSchema),
});

const oscillatorZoneSchema = z.enum(['oversold', 'neutral', 'overbought']);
export type OscillatorZone = z.infer<typeof oscillatorZoneSchema>;

export const technicalsSectionSchema = availableSectionSchema.extend({
  /** A zone is null while its indicator has too few bars. KD's zone follows K. */
  zones: z.object({
    rsi: oscillatorZoneSchema.nullable(),
    kd: oscillatorZoneSchema.nullable(),
    macd: z.enum(['above_signal', 'at_signal', 'below_signal']).nullable(),
  }),
  series: z.object({
    dayDeltas: dayDeltasSchema,
    rsi: z.array(figureSchema),
    k: z.array(figureSchema),
    d: z.array(figureSchema),
    macd: z.array(figureSchema),
    macdSignal: z.array(figureSchema),
  }),
  spansUnexplainedJump: z.boolean(),
});
export type TechnicalsSection = z.infer<typeof technicalsSectionSchema>;
