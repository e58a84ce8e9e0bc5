import { z } from 'zod';

export type PlanOptions = object;

/** The environment variables of this area. */
export const planSettingsSchema = z.object({});

export function createPlanOptions(settings: z.output<typeof planSettingsSchema>): PlanOptions {
  return settings;
}
