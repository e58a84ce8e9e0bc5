import { z } from 'zod';
import { stockHeaderSchema } from '../header';
import { HEALTH_CHECK_IDS } from '../thresholds';
import { peersSectionSchema, revenueSectionSchema } from './companySections';
import {
  priceMapSectionSchema,
  priceSectionSchema,
  technicalsSectionSchema,
  tenYearSectionSchema,
  yearlyReturnsSectionSchema,
} from './priceSections';
import { absentSectionSchema, figureSchema } from './section';
import {
  healthSectionSchema,
  institutionsSectionSchema,
  investorNetsSchema,
  valuationSectionSchema,
} from './verdictSections';

function allowAbsence<Section extends z.ZodObject>(
  section: Section,
): z.ZodDiscriminatedUnion<[Section, typeof absentSectionSchema]> {
  return z.discriminatedUnion('isAvailable', [section, absentSectionSchema]);
}

/** Everything but Technicals and Peers. */
export const freeStockPageSchema = stockHeaderSchema.extend({
  /** In TWD. */
  marketCap: figureSchema,
  pePercentile: z.number().min(0).max(100).nullable(),
  tenYearHigh: figureSchema,
  tenYearLow: figureSchema,
  pctFromHigh: z.number().max(0).nullable(),
  tenYearPosition: z.number().min(0).max(1).nullable(),
  ma20: figureSchema,
  ma60: figureSchema,
  ma120: figureSchema,
  bollUpper: figureSchema,
  bollLower: figureSchema,
  high60: figureSchema,
  low60: figureSchema,
  healthChecks: z.array(z.boolean()).length(HEALTH_CHECK_IDS.length).nullable(),
  /** Net shares. Null unless every day of the window has a report. */
  inst5: investorNetsSchema.nullable(),
  inst20: investorNetsSchema.nullable(),
  inst60: investorNetsSchema.nullable(),

  price: allowAbsence(priceSectionSchema),
  valuation: allowAbsence(valuationSectionSchema),
  institutions: allowAbsence(institutionsSectionSchema),
  health: allowAbsence(healthSectionSchema),
  revenue: allowAbsence(revenueSectionSchema),
  priceMap: allowAbsence(priceMapSectionSchema),
  tenYear: allowAbsence(tenYearSectionSchema),
  yearlyReturns: allowAbsence(yearlyReturnsSectionSchema),
});
export type FreeStockPage = z.infer<typeof freeStockPageSchema>;

const technicalFieldsSchema = z.object({
  rsi14: figureSchema,
  k: figureSchema,
  d: figureSchema,
  macd: figureSchema,
  macdSignal: figureSchema,
  technicals: allowAbsence(technicalsSectionSchema),
});
export type TechnicalFields = z.infer<typeof technicalFieldsSchema>;

const paidFieldsSchema = technicalFieldsSchema.extend({ peers: allowAbsence(peersSectionSchema) });
export type PaidStockFields = z.infer<typeof paidFieldsSchema>;

export const paidStockPageSchema = freeStockPageSchema.extend(paidFieldsSchema.shape);
export type PaidStockPage = z.infer<typeof paidStockPageSchema>;

/** What the app reads. `technicals` and `peers` are undefined when the tier locks them. */
export const stockPageSchema = freeStockPageSchema.extend(paidFieldsSchema.partial().shape);
export type StockPage = z.infer<typeof stockPageSchema>;
