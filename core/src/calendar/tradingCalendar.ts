import { bisectLeft } from 'd3-array';
import { addDays, type IsoDate, isWeekday } from '../dates';
import type { Holiday } from '../history';

/**
 * Lunar New Year separates two trading days by up to 13 days. A longer gap in the record is
 * missing data, not a closure.
 */
export const MAX_CLOSURE_DAYS = 14;

export interface TradingCalendar {
  /** The days on which history records trading, ascending. */
  recordedDays: IsoDate[];
  /** The exchange's scheduled closures. */
  holidays: Holiday[];
}

/** Uses `recordedDays` for the dates that they cover, and weekdays minus `holidays` elsewhere. */
export function isMarketOpen({ recordedDays, holidays }: TradingCalendar, date: IsoDate): boolean {
  const index = bisectLeft(recordedDays, date);
  const previousDay = recordedDays[index - 1];
  const nextDay = recordedDays[index];
  if (nextDay === date) return true;
  if (previousDay && nextDay && nextDay <= addDays(previousDay, MAX_CLOSURE_DAYS)) return false;
  return isWeekday(date) && !holidays.some((holiday) => holiday.date === date);
}

/** Returns `date` if the market is open on it, or else the next day on which it is. */
export function getOpenDateFrom(calendar: TradingCalendar, date: IsoDate): IsoDate {
  let openDate = date;
  while (!isMarketOpen(calendar, openDate)) openDate = addDays(openDate, 1);
  return openDate;
}
