import { z } from 'zod';
import { isoDateSchema } from '../dates';

/** A push message's data payload: the screen that it opens, and the trading day that it covers. */
export const pushTargetSchema = z.object({
  screen: z.enum(['summary', 'watchlist']),
  date: isoDateSchema,
});
export type PushTarget = z.infer<typeof pushTargetSchema>;
