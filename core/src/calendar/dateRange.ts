import { addDays, addMonths, type IsoDate } from '../dates';

/** Both ends are inclusive. */
export interface CalendarRange {
  from: IsoDate;
  to: IsoDate;
}

/** `month` is `YYYY-MM`. */
export function getMonthRange(month: string): CalendarRange {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}

export function listRangeDates({ from, to }: CalendarRange): IsoDate[] {
  const dates: IsoDate[] = [];
  for (let date = from; date <= to; date = addDays(date, 1)) dates.push(date);
  return dates;
}

/** Returns each month that overlaps the range, as `YYYY-MM`. */
export function listRangeMonths({ from, to }: CalendarRange): string[] {
  const months: string[] = [];
  for (let month = from.slice(0, 7); month <= to.slice(0, 7); month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}
