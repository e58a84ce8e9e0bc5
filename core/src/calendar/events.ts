import { z } from 'zod';
import { type IsoDate, isoDateSchema } from '../dates';

/** In display order within one day. */
export const CALENDAR_EVENT_TYPES = [
  'holiday',
  'futures_settlement',
  'conference',
  'ex_dividend',
] as const;
export type CalendarEventType = (typeof CALENDAR_EVENT_TYPES)[number];

const baseEventSchema = z.object({
  /** Stable across editions. */
  id: z.string(),
  date: isoDateSchema,
  /** Inclusive. Equals `date` except for a conference of several days. */
  endDate: isoDateSchema,
  /** The Chinese name of the company, holiday or settlement. */
  title: z.string(),
  titleEn: z.string().nullable(),
});

export const calendarEventSchema = z.discriminatedUnion('type', [
  baseEventSchema.extend({ type: z.literal('holiday'), code: z.null() }),
  baseEventSchema.extend({
    type: z.literal('futures_settlement'),
    code: z.null(),
    /** The third Wednesday, when the market is closed on it. */
    postponedFrom: isoDateSchema.nullable(),
  }),
  baseEventSchema.extend({
    type: z.literal('conference'),
    code: z.string(),
    /** `HH:MM` in Taipei, on `date`. */
    time: z.string().nullable(),
  }),
  baseEventSchema.extend({
    type: z.literal('ex_dividend'),
    code: z.string(),
    cashPerShare: z.number(),
  }),
]);
export type CalendarEvent = z.infer<typeof calendarEventSchema>;
export type CompanyEvent = Extract<CalendarEvent, { code: string }>;

export function isEventOnDate(event: CalendarEvent, date: IsoDate): boolean {
  return event.date <= date && date <= event.endDate;
}
