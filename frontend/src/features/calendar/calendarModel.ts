import {
  CALENDAR_EVENT_TYPES,
  type CalendarEvent,
  type CalendarEventType,
  getDayOfWeek,
  getMonthRange,
  isEventOnDate,
  type IsoDate,
  listRangeDates,
} from '@sanwen/core';
import { range } from 'd3-array';

const DAYS_PER_WEEK = 7;
const SECTION_KEYS = ['market', 'conferences', 'continuing', 'exDividend'] as const;

export type EventTypeFilter = CalendarEventType | 'all';

export interface DaySection {
  key: (typeof SECTION_KEYS)[number];
  data: CalendarEvent[];
}

/** Returns the weeks of `month`, Sunday first. A day of another month is null. */
export function listMonthWeeks(month: string): (IsoDate | null)[][] {
  const monthRange = getMonthRange(month);
  const dates = listRangeDates(monthRange);
  return range(-getDayOfWeek(monthRange.from), dates.length, DAYS_PER_WEEK).map((startIndex) =>
    range(startIndex, startIndex + DAYS_PER_WEEK).map((index) => dates[index] ?? null),
  );
}

/** With `codes`, it keeps only those stocks' events and the market-wide ones. */
export function filterEvents(
  events: CalendarEvent[],
  type: EventTypeFilter,
  codes?: string[],
): CalendarEvent[] {
  return events
    .filter((event) => type === 'all' || event.type === type)
    .filter((event) => !codes || event.code === null || codes.includes(event.code));
}

/** Holds only the types that occur on `date`, in display order. */
export function countDayEvents(
  events: CalendarEvent[],
  date: IsoDate,
): Map<CalendarEventType, number> {
  const dayEvents = events.filter((event) => isEventOnDate(event, date));
  const counts = CALENDAR_EVENT_TYPES.map(
    (type) => [type, dayEvents.filter((event) => event.type === type).length] as const,
  );
  return new Map(counts.filter(([, count]) => count > 0));
}

function getSectionKey(event: CalendarEvent, date: IsoDate): DaySection['key'] {
  if (event.type === 'conference') return event.date === date ? 'conferences' : 'continuing';
  return event.type === 'ex_dividend' ? 'exDividend' : 'market';
}

export function listDaySections(events: CalendarEvent[], date: IsoDate): DaySection[] {
  const dayEvents = events.filter((event) => isEventOnDate(event, date));
  return SECTION_KEYS.map((key) => ({
    key,
    data: dayEvents.filter((event) => getSectionKey(event, date) === key),
  })).filter((section) => section.data.length > 0);
}

/** Returns the first day with an event from `date` to its month's end, or else the last before it. */
export function findNearbyEventDate(events: CalendarEvent[], date: IsoDate): IsoDate | undefined {
  const eventDates = listRangeDates(getMonthRange(date.slice(0, 7))).filter((monthDate) =>
    events.some((event) => isEventOnDate(event, monthDate)),
  );
  return eventDates.find((eventDate) => eventDate >= date) ?? eventDates.at(-1);
}

/** Returns the first of `preferredDates` in `month`, or else the month's first day with an event. */
export function getDefaultDate(
  month: string,
  events: CalendarEvent[],
  preferredDates: IsoDate[],
): IsoDate {
  const firstDate = getMonthRange(month).from;
  return (
    preferredDates.find((date) => date.startsWith(month)) ??
    findNearbyEventDate(events, firstDate) ??
    firstDate
  );
}
