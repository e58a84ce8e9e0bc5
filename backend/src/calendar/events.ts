import {
  addDays,
  type CalendarEvent,
  type CalendarRange,
  type Holiday,
  type IsoDate,
  listHolidayEvents,
  listSettlementEvents,
  MAX_CLOSURE_DAYS,
  type TradingCalendar,
} from '@sanwen/core';
import type { Queryable } from '../database/pool';

/** Reads past both ends of `range`, since a closure is bounded by trading days outside it. */
export async function readTradingCalendar(
  database: Queryable,
  range: CalendarRange,
): Promise<TradingCalendar> {
  const bounds = [addDays(range.from, -MAX_CLOSURE_DAYS), addDays(range.to, MAX_CLOSURE_DAYS)];
  const recordedDays = await database.query<{ date: IsoDate }>(
    `SELECT day AS date
     FROM (SELECT $1::date + generate_series(0, $2::date - $1::date) AS day) days
     WHERE day IN (SELECT date FROM history.index_days UNION SELECT date FROM ingest.trading_days)
        OR day = (SELECT min(date) FROM history.prices WHERE date >= day)
     ORDER BY day`,
    bounds,
  );
  const holidays = await database.query<Holiday>(
    'SELECT date, name FROM history.holidays WHERE date BETWEEN $1 AND $2',
    bounds,
  );
  return { recordedDays: recordedDays.rows.map((row) => row.date), holidays: holidays.rows };
}

async function readConferenceEvents(
  database: Queryable,
  { from, to }: CalendarRange,
): Promise<CalendarEvent[]> {
  const result = await database.query<CalendarEvent>(
    `SELECT concat_ws(':', 'conference', code, date, time) AS id, 'conference' AS type, date,
            greatest(date, end_date) AS "endDate", code, name AS title, name_en AS "titleEn", time
     FROM history.conferences JOIN history.securities USING (code)
     WHERE date <= $2 AND greatest(date, end_date) >= $1
     ORDER BY date, time, code`,
    [from, to],
  );
  return result.rows;
}

async function readExDividendEvents(
  database: Queryable,
  { from, to }: CalendarRange,
): Promise<CalendarEvent[]> {
  const result = await database.query<CalendarEvent>(
    `SELECT concat_ws(':', 'ex_dividend', code, ex_date) AS id, 'ex_dividend' AS type,
            ex_date AS date, ex_date AS "endDate", code, name AS title, name_en AS "titleEn",
            cash_per_share AS "cashPerShare"
     FROM history.dividends JOIN history.securities USING (code)
     WHERE ex_date BETWEEN $1 AND $2 AND cash_per_share > 0
     ORDER BY ex_date, code`,
    [from, to],
  );
  return result.rows;
}

/** Lists every event in history that overlaps `range`, ordered by date, type, time and code. */
export async function listCalendarEvents(
  database: Queryable,
  range: CalendarRange,
): Promise<CalendarEvent[]> {
  const calendar = await readTradingCalendar(database, range);
  const events = [
    ...listHolidayEvents(calendar, range),
    ...listSettlementEvents(calendar, range),
    ...(await readConferenceEvents(database, range)),
    ...(await readExDividendEvents(database, range)),
  ];
  // The sort is stable, so events of one date keep the order above.
  return events.sort((left, right) => left.date.localeCompare(right.date));
}
