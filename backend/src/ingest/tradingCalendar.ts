import { type IsoDate, isWeekday } from '@sanwen/core';
import { type Queryable, queryOne } from '../database/pool';

/** Returns the first and last days that have prices; both are null in an empty database. */
export function readStoredRange(
  database: Queryable,
): Promise<{ firstDate: IsoDate | null; lastDate: IsoDate | null }> {
  return queryOne(
    database,
    'SELECT min(date) AS "firstDate", max(date) AS "lastDate" FROM history.prices',
  );
}

/** Lists the exchange's recorded trading days in the inclusive range, oldest first. */
export async function listTradingDays(
  database: Queryable,
  fromDate: IsoDate,
  toDate: IsoDate,
): Promise<IsoDate[]> {
  const result = await database.query<{ date: IsoDate }>(
    'SELECT date FROM ingest.trading_days WHERE date BETWEEN $1 AND $2 ORDER BY date',
    [fromDate, toDate],
  );
  return result.rows.map(({ date }) => date);
}

/** Lists the known trading days in the inclusive range that have no prices, oldest first. */
export async function listMissingDays(
  database: Queryable,
  fromDate: IsoDate,
  toDate: IsoDate,
): Promise<IsoDate[]> {
  const result = await database.query<{ date: IsoDate }>(
    `SELECT date
     FROM (SELECT date FROM ingest.trading_days UNION SELECT date FROM history.index_days) known
     WHERE date BETWEEN $1 AND $2
       AND (SELECT true FROM history.prices WHERE prices.date = known.date LIMIT 1) IS NULL
     ORDER BY date`,
    [fromDate, toDate],
  );
  return result.rows.map(({ date }) => date);
}

/**
 * Whether the market is known not to have traded on `date`. An unscheduled closure, such as a
 * typhoon day, looks like late publication until the exchange's record moves past it.
 */
export async function isKnownClosed(database: Queryable, date: IsoDate): Promise<boolean> {
  const { nextTradingDay, isHoliday } = await queryOne<{
    nextTradingDay: IsoDate | null;
    isHoliday: boolean;
  }>(
    database,
    `SELECT (SELECT min(date) FROM ingest.trading_days WHERE date BETWEEN $1 AND $1::date + 14)
       AS "nextTradingDay",
       EXISTS (SELECT FROM history.holidays WHERE date = $1) AS "isHoliday"`,
    [date],
  );
  if (nextTradingDay !== null) return nextTradingDay > date;
  return isHoliday || !isWeekday(date);
}
