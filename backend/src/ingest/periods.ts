import { addMonths, getTaipeiInstant, type IsoDate, listRangeMonths } from '@sanwen/core';

/** Returns `YYYY-MM` for a date. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

/** Lists `firstMonth` through the month before that of `date`, oldest first. */
export function listEndedMonths(firstMonth: string, date: IsoDate): string[] {
  return listRangeMonths({ from: `${firstMonth}-01`, to: date }).slice(0, -1);
}

/** Lists `firstYear` through `lastYear`, oldest first. */
export function listYears(firstYear: number, lastYear: number): number[] {
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => firstYear + index);
}

/** Returns the Taipei midnight that starts the month `monthCount` after `month`. */
export function getMonthStartTime(month: string, monthCount: number): Date {
  return getTaipeiInstant(`${addMonths(month, monthCount)}-01`);
}

/** Returns the Taipei midnight that ends `year`. */
export function getYearEndTime(year: number): Date {
  return getMonthStartTime(`${year}-12`, 1);
}
