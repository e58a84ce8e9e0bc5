import { type CalendarEvent, getTaipeiInstant, HOUR_MS } from '@sanwen/core';
import type { EventSchedule } from './deviceCalendar';

/** Companies announce a start time only. */
const CONFERENCE_DURATION_MS = HOUR_MS;

/** A conference of several days is scheduled on its first day, so that it does not block weeks. */
export function getEventSchedule(event: CalendarEvent): EventSchedule {
  if (event.type !== 'conference' || event.time === null)
    return { isAllDay: true, date: event.date };
  const startsAt = getTaipeiInstant(event.date, event.time);
  return {
    isAllDay: false,
    startsAt,
    endsAt: new Date(startsAt.getTime() + CONFERENCE_DURATION_MS),
  };
}
