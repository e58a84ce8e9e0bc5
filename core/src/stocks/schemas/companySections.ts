import { z } from 'zod';
import { availableSectionSchema, figureSchema } from './section';

/** A period of `year` beside the same period a year earlier. */
const revenueComparisonSchema = z.object({
  currentTwd: figureSchema,
  previousTwd: figureSchema,
  growthPct: figureSchema,
});
export type RevenueComparison = z.infer<typeof revenueComparisonSchema>;

export const revenueSectionSchema = availableSectionSchema.extend({
  /** The latest year with a filing. */
  year: z.number(),
  /** The latest filed month of `year`, 1–12. */
  latestMonth: z.number(),
  /** January to December. A record month exceeds every month since `firstMonth`. */
  months: z.array(revenueComparisonSchema.extend({ month: z.number(), isRecord: z.boolean() })),
  yearToDate: revenueComparisonSchema,
  januaryFebruary: revenueComparisonSchema,
  /** The first month on record, as `YYYY-MM`. */
  firstMonth: z.string(),
});
export type RevenueSection = z.infer<typeof revenueSectionSchema>;

const peerFiguresSchema = z.object({
  pe: figureSchema,
  roePct: figureSchema,
  marketCap: figureSchema,
});

const peerSchema = peerFiguresSchema.extend({
  code: z.string(),
  name: z.string(),
  nameEn: z.string().nullable(),
});
export type Peer = z.infer<typeof peerSchema>;

export const peersSectionSchema = availableSectionSchema.extend({
  /** This stock and up to 11 others, by descending market cap. */
  companies: z.array(peerSchema),
  /** Over all `industryCompanyCount` companies of the industry on the two main boards. */
  medians: peerFiguresSchema,
  industryCompanyCount: z.number(),
});
export type PeersSection = z.infer<typeof peersSectionSchema>;
