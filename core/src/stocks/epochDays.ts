import { bisectRight } from 'd3-array';
import { DAY_MS, type IsoDate } from '../dates';

/** Days since 1970-01-01. Long series hold these in place of date strings. */
export type EpochDay = number;

export function toEpochDay(date: IsoDate): EpochDay {
  return Date.parse(date) / DAY_MS;
}

export function fromEpochDay(day: EpochDay): IsoDate {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the first day followed by each day's difference from the one before. */
export function encodeDayDeltas(days: readonly EpochDay[]): number[] {
  return days.map((day, index) => (index === 0 ? day : day - (days[index - 1] ?? NaN)));
}

export function decodeDayDeltas(dayDeltas: readonly number[]): EpochDay[] {
  let day = 0;
  return dayDeltas.map((delta) => (day += delta));
}

/** Returns the dates of a series' `dayDeltas` column. */
export function decodeDates(dayDeltas: readonly number[]): IsoDate[] {
  return decodeDayDeltas(dayDeltas).map(fromEpochDay);
}

/** Returns the same day of the month `monthCount` months earlier, or that month's last day. */
export function subtractMonths(day: EpochDay, monthCount: number): EpochDay {
  const date = new Date(day * DAY_MS);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() - monthCount];
  return Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 0)) / DAY_MS;
}

/** Returns the index of the last of the ascending `days` on or before `day`; -1 without one. */
export function findDayIndex(days: Int32Array, day: EpochDay): number {
  return bisectRight(days, day) - 1;
}
