import {
  addDays,
  getTaipeiDate,
  getTaipeiInstant,
  getYear,
  type Holiday,
  type IsoDate,
  isWeekday,
} from '@sanwen/core';

const FIRST_DATE = '2005-01-03';
const CLOSING_TIME = '13:30';

const SOLAR_HOLIDAYS: Record<string, string> = {
  '01-01': '中華民國開國紀念日',
  '02-28': '和平紀念日',
  '04-04': '兒童節',
  '04-05': '民族掃墓節',
  '05-01': '勞動節',
  '10-10': '國慶日',
};
const LUNAR_HOLIDAYS: Record<string, string> = {
  '12/29': '農曆春節',
  '12/30': '農曆春節',
  '1/1': '農曆春節',
  '1/2': '農曆春節',
  '1/3': '農曆春節',
  '1/4': '農曆春節',
  '5/5': '端午節',
  '8/15': '中秋節',
};
/** The months that a lunar holiday can fall in. Lunar conversion is slow. */
const LUNAR_HOLIDAY_MONTHS = new Set(['01', '02', '05', '06', '09', '10']);

export interface TradingCalendar {
  /** Ascending, from 2005 through the year after the end date. */
  tradingDates: IsoDate[];
  holidays: Holiday[];
}

/** Returns the latest Taipei weekday whose close is not after `now`. */
export function getLatestClosedWeekday(now: Date): IsoDate {
  let date = getTaipeiDate(now);
  while (!isWeekday(date) || getTaipeiInstant(date, CLOSING_TIME) > now) date = addDays(date, -1);
  return date;
}

/** `endDate` is always a trading day, even if it falls on a holiday. */
export function createTradingCalendar(endDate: IsoDate): TradingCalendar {
  const lunarFormat = new Intl.DateTimeFormat('en-US-u-ca-chinese', {
    month: 'numeric',
    day: 'numeric',
    timeZone: 'UTC',
  });
  const findLunarHoliday = (date: IsoDate): string | undefined =>
    LUNAR_HOLIDAY_MONTHS.has(date.slice(5, 7))
      ? LUNAR_HOLIDAYS[lunarFormat.format(new Date(date))]
      : undefined;

  const calendar: TradingCalendar = { tradingDates: [], holidays: [] };
  for (let date = FIRST_DATE; getYear(date) <= getYear(endDate) + 1; date = addDays(date, 1)) {
    if (!isWeekday(date)) continue;
    const name = SOLAR_HOLIDAYS[date.slice(5)] ?? findLunarHoliday(date);
    if (name && date !== endDate) calendar.holidays.push({ date, name });
    else calendar.tradingDates.push(date);
  }
  return calendar;
}
