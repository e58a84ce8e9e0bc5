import { z } from 'zod';
import { editionStampSchema } from '../api/commonSchemas';
import { isoDateSchema } from '../dates';
import { MARKETS, SECURITY_KINDS } from '../history';

/** A verdict that does not apply is null. */
export const verdictsSchema = z.object({
  valuation: z.enum(['cheap', 'fair', 'expensive']).nullable(),
  institutions: z.enum(['buying', 'selling', 'mixed']).nullable(),
  health: z.enum(['strong', 'average', 'weak']).nullable(),
});
export type Verdicts = z.infer<typeof verdictsSchema>;

/** The part of a stock page that costs no view. */
export const stockHeaderSchema = editionStampSchema.extend({
  code: z.string(),
  name: z.string(),
  nameEn: z.string().nullable(),
  market: z.enum(MARKETS),
  kind: z.enum(SECURITY_KINDS),
  industry: z.string().nullable(),
  /** `suspended`: no trade on its board's latest reported day (emerging: for a month before it). */
  status: z.enum(['trading', 'suspended', 'delisted', 'no_prices']),
  close: z.number().nullable(),
  /** The day of `close`; earlier than `asOf` when the security has no bar on `asOf`. */
  closeDate: isoDateSchema.nullable(),
  /** Against the reference price of `closeDate`. */
  change: z.number().nullable(),
  changePct: z.number().nullable(),
  verdicts: verdictsSchema,
  healthPassed: z.number().nullable(),
  /** Why a company with nine check rows has no health verdict. */
  healthCaveat: z.enum(['financial', 'limited_data']).nullable(),
});
export type StockHeader = z.infer<typeof stockHeaderSchema>;
