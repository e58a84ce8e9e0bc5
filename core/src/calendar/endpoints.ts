import { z } from 'zod';
import { editionStampSchema } from '../api/commonSchemas';
import { defineEndpoints } from '../api/endpoint';
import { calendarEventSchema } from './events';

const monthSchema = z
  .string()
  .regex(/^(19|20)\d{2}-(0[1-9]|1[0-2])$/, 'Expected a month as YYYY-MM, such as 2026-03');

const calendarMonthSchema = editionStampSchema.extend({
  month: monthSchema,
  /** The edition has every month from `firstMonth` to `lastMonth`. */
  firstMonth: monthSchema,
  lastMonth: monthSchema,
  /** Every event that overlaps the month, by date, type, time and code. */
  events: z.array(calendarEventSchema),
});
export type CalendarMonth = z.infer<typeof calendarMonthSchema>;

export const calendarEndpoints = defineEndpoints({
  getMonth: {
    method: 'GET',
    path: '/calendar',
    summary: "List one month's events; by default, the month of the current edition",
    access: 'public',
    query: z.strictObject({ month: monthSchema.optional() }),
    response: calendarMonthSchema,
  },
});
