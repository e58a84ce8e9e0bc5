import { bisectLeft } from 'd3-array';
import { addDays, getDayOfWeek, type IsoDate, isWeekday } from '../dates';
import type { Holiday } from '../history';

/**
 * Lunar New Year separates two trading days by up to 13 days. A longer gap in the record is
 * missing data, not a closure.
 */
export const MAX_CLOSURE_DAYS = 14;

const WEDNESDAY = 3;

export interface TradingCalendar {
  /** The days on which history records trading, ascending. */
  recordedDays: IsoDate[];
  /** The exchange's scheduled closures. */
  holidays: Holiday[];
}

/** The record decides for the dates that it covers; weekdays and the schedule decide elsewhere. */
export function isMarketOpen({ recordedDays, holidays }: TradingCalendar, date: IsoDate): boolean {
  const index = bisectLeft(recordedDays, date);
  const previousDay = recordedDays[index - 1];
  const nextDay = recordedDays[index];
  if (nextDay === date) return true;
  if (previousDay && nextDay && nextDay <= addDays(previousDay, MAX_CLOSURE_DAYS)) return false;
  return isWeekday(date) && !holidays.some((holiday) => holiday.date === date);
}

/** `month` is `YYYY-MM`. */
export function getThirdWednesday(month: string): IsoDate {
  const earliestDate = `${month}-15`;
  return addDays(earliestDate, (WEDNESDAY - getDayOfWeek(earliestDate) + 7) % 7);
}

/** Returns the third Wednesday of `month`, or the next trading day if the market is closed. */
export function getSettlementDate(calendar: TradingCalendar, month: string): IsoDate {
  let date = getThirdWednesday(month);
  while (!isMarketOpen(calendar, date)) date = addDays(date, 1);
  return date;
}
