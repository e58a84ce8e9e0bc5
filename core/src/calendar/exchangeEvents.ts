import { addDays, getDayOfWeek, type IsoDate, isWeekday } from '../dates';
import { type CalendarRange, listRangeDates, listRangeMonths } from './dateRange';
import type { CalendarEvent } from './events';
import { getOpenDateFrom, isMarketOpen, type TradingCalendar } from './tradingCalendar';

const WEDNESDAY = 3;

/** The exchange's wording varies by year, so names match by keyword. The first match wins. */
const ENGLISH_HOLIDAY_NAMES: [pattern: RegExp, nameEn: string][] = [
  [/無交易/, 'Clearing only, no trading'],
  [/開國/, "New Year's Day"],
  [/春節|除夕/, 'Lunar New Year'],
  [/和平/, 'Peace Memorial Day'],
  [/兒童.*(掃墓|清明)/, "Children's Day and Tomb Sweeping Day"],
  [/兒童/, "Children's Day"],
  [/掃墓|清明/, 'Tomb Sweeping Day'],
  [/勞動/, 'Labour Day'],
  [/端午/, 'Dragon Boat Festival'],
  [/中秋/, 'Mid-Autumn Festival'],
  [/教師|孔子/, "Teachers' Day"],
  [/國慶/, 'National Day'],
  [/光復/, 'Retrocession Day'],
  [/行憲/, 'Constitution Day'],
];

/** Lists the weekdays in `range` on which the market is closed, scheduled or not. */
export function listHolidayEvents(
  calendar: TradingCalendar,
  range: CalendarRange,
): CalendarEvent[] {
  return listRangeDates(range)
    .filter((date) => isWeekday(date) && !isMarketOpen(calendar, date))
    .map((date) => {
      const title = calendar.holidays.find((holiday) => holiday.date === date)?.name ?? '休市';
      const titleEn =
        ENGLISH_HOLIDAY_NAMES.find(([pattern]) => pattern.test(title))?.[1] ?? 'Market closed';
      return {
        id: `holiday:${date}`,
        type: 'holiday',
        date,
        endDate: date,
        code: null,
        title,
        titleEn,
      };
    });
}

/** `month` is `YYYY-MM`. */
function getThirdWednesday(month: string): IsoDate {
  const earliestDate = `${month}-15`;
  return addDays(earliestDate, (WEDNESDAY - getDayOfWeek(earliestDate) + 7) % 7);
}

/** Futures settle on the third Wednesday, or on the next trading day if the market is closed. */
export function listSettlementEvents(
  calendar: TradingCalendar,
  range: CalendarRange,
): CalendarEvent[] {
  return listRangeMonths(range)
    .map((month): CalendarEvent => {
      const scheduledDate = getThirdWednesday(month);
      const date = getOpenDateFrom(calendar, scheduledDate);
      return {
        id: `futures_settlement:${month}`,
        type: 'futures_settlement',
        date,
        endDate: date,
        code: null,
        title: '台指期結算日',
        titleEn: 'TAIEX futures settlement',
        postponedFrom: date === scheduledDate ? null : scheduledDate,
      };
    })
    .filter((event) => range.from <= event.date && event.date <= range.to);
}
