import { z } from 'zod';

/** A calendar date as `YYYY-MM-DD`. String order equals date order. */
export type IsoDate = string;

export const isoDateSchema = z.iso
  .date()
  .refine((date) => date >= '1900-01-01', 'Expected a date in 1900 or later');

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Taiwan has had no daylight saving time since 1979. */
const TAIPEI_OFFSET_MS = 8 * HOUR_MS;

export function getTaipeiDate(instant: Date): IsoDate {
  return new Date(instant.getTime() + TAIPEI_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the instant at which Taipei clocks show `time` (`HH:MM`) on `date`. */
export function getTaipeiInstant(date: IsoDate, time = '00:00'): Date {
  return new Date(`${date}T${time}:00+08:00`);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Adds `monthCount` to a month given as `YYYY-MM`. */
export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getDayOfWeek(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

export function isWeekday(date: IsoDate): boolean {
  const dayOfWeek = getDayOfWeek(date);
  return dayOfWeek !== 0 && dayOfWeek !== 6;
}
