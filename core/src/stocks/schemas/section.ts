import { z } from 'zod';

const SECTION_ABSENCE_REASONS = [
  /** An ETF, ETN or REIT has no company figures. */
  'fund',
  /** The company's figures belong to its common stock. */
  'preferred_stock',
  /** The issuer of a depositary receipt files abroad. */
  'depositary_receipt',
  /** The emerging board publishes no P/E and no institutional report. */
  'emerging',
  'delisted',
  'no_prices',
  /** Too few bars or years for any figure of the section. */
  'short_history',
  /** The company has no industry, or is alone in it. */
  'no_peers',
  /** The section applies, but history holds nothing for it. */
  'no_data',
] as const;
export type SectionAbsenceReason = (typeof SECTION_ABSENCE_REASONS)[number];

export const absentSectionSchema = z.object({
  isAvailable: z.literal(false),
  reason: z.enum(SECTION_ABSENCE_REASONS),
});
export type AbsentSection = z.infer<typeof absentSectionSchema>;

export const availableSectionSchema = z.object({ isAvailable: z.literal(true) });

/** A series' dates; read them with `decodeDates` or `decodeDayDeltas`. */
export const dayDeltasSchema = z.array(z.number());

/** Null is unavailable, never zero. */
export const figureSchema = z.number().nullable();
