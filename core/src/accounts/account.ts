import { z } from 'zod';
import { tierSchema } from '../tiers';
import { signInMethodSchema } from './signIn';

export const accountSchema = z.object({
  id: z.uuid(),
  /** The confirmed contact address. */
  email: z.string().nullable(),
  /** The address that Apple shared, possibly a relay. It cannot recover the account. */
  appleEmail: z.string().nullable(),
  signInMethods: z.array(signInMethodSchema),
  createdAt: z.iso.datetime(),
  tier: tierSchema,
  /** The end of the paid tier; null on the free tier. */
  expiresAt: z.iso.datetime().nullable(),
  /** Null is unlimited. */
  viewsLeft: z.int().nullable(),
  viewsResetAt: z.iso.datetime(),
});
export type Account = z.infer<typeof accountSchema>;
