import { z } from 'zod';
import { isoDateSchema } from '../dates';
import { verdictsSchema } from '../stocks/header';
import { HEALTH_CHECK_IDS, INVESTORS } from '../stocks/thresholds';

/** The calendar days for which a change is listed, and by which an event is announced ahead. */
export const CHANGE_WINDOW_DAYS = 7;

const { valuation, institutions, health } = verdictsSchema.shape;

/** One difference in a stock since the previous trading day. Listed in order of importance. */
const stockChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('valuation'), before: valuation, after: valuation }),
  z.object({ type: z.literal('institutions'), before: institutions, after: institutions }),
  z.object({ type: z.literal('health'), before: health, after: health }),
  z.object({
    type: z.literal('health_check'),
    checkId: z.enum(HEALTH_CHECK_IDS),
    isPassed: z.boolean(),
  }),
  z.object({
    type: z.literal('revenue'),
    /** `YYYY-MM`. */
    month: z.string(),
    revenueTwd: z.number(),
    /** Against the same month a year earlier. */
    growthPct: z.number().nullable(),
  }),
  z.object({ type: z.literal('ex_dividend'), eventDate: isoDateSchema, cashPerShare: z.number() }),
  z.object({
    type: z.literal('conference'),
    eventDate: isoDateSchema,
    time: z.string().nullable(),
  }),
  z.object({
    type: z.literal('streak'),
    investor: z.enum(INVESTORS),
    direction: z.enum(['buying', 'selling']),
    netShares: z.number(),
  }),
]);
export type StockChange = z.infer<typeof stockChangeSchema>;

export const STOCK_CHANGE_TYPES = stockChangeSchema.options.map(({ shape }) => shape.type.value);

/** One stock's changes on one trading day. */
export const stockDayChangesSchema = z.object({
  code: z.string(),
  date: isoDateSchema,
  changes: z.array(stockChangeSchema),
});
export type StockDayChanges = z.infer<typeof stockDayChangesSchema>;
