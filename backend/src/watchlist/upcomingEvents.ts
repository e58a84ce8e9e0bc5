import {
  addDays,
  CHANGE_WINDOW_DAYS,
  type CompanyEvent,
  getOpenDateFrom,
  type IsoDate,
} from '@sanwen/core';
import { listCalendarEvents, readTradingCalendar } from '../calendar/events';
import type { Queryable } from '../database/pool';

/**
 * Lists the conferences and ex-dividend dates that start in the week after `date`. A week that
 * ends in a closure extends to the next open day, since no edition is published before then.
 */
export async function listUpcomingEvents(
  database: Queryable,
  date: IsoDate,
): Promise<CompanyEvent[]> {
  const week = { from: addDays(date, 1), to: addDays(date, CHANGE_WINDOW_DAYS) };
  const to = getOpenDateFrom(await readTradingCalendar(database, week), week.to);
  const events = await listCalendarEvents(database, { from: week.from, to });
  return events.filter((event) => event.code !== null).filter((event) => event.date > date);
}
