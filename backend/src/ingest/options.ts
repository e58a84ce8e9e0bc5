import { z } from 'zod';

export type IngestOptions = object;

/** The environment variables of this area. */
export const ingestSettingsSchema = z.object({});

export function createIngestOptions(
  settings: z.output<typeof ingestSettingsSchema>,
): IngestOptions {
  return settings;
}
