import { z } from 'zod';

export type AccountOptions = object;

/** The environment variables of this area. */
export const accountSettingsSchema = z.object({});

export function createAccountOptions(
  settings: z.output<typeof accountSettingsSchema>,
): AccountOptions {
  return settings;
}
