import { z } from 'zod';
import { isoDateSchema } from '../dates';

export const STOCK_CODE_PATTERN = /^\d{4}[0-9A-Z]{0,2}$/;

/** Accepts full-width characters, surrounding spaces and either letter case. */
export const stockCodeSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toUpperCase()
  .regex(STOCK_CODE_PATTERN, 'Expected a stock code of 4 to 6 characters, such as 2330 or 00632R');

/** The fields that every reply built from an edition carries. */
export const editionStampSchema = z.object({ asOf: isoDateSchema, isSample: z.boolean() });
export type EditionStamp = z.infer<typeof editionStampSchema>;
