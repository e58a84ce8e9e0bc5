import { getTaipeiDate, getYear, type Market } from '@sanwen/core';
import { conferencesReport } from '../../sources/calendar/conferences';
import { holidaysReport } from '../../sources/calendar/holidays';
import { tradingDaysReport } from '../../sources/calendar/tradingDays';
import { SourceError } from '../../sources/sourceError';
import { getMonth, getMonthStartTime } from '../periods';
import type { Step } from '../step';
import { deduplicateRows, upsertKnownRows } from './knownSecurities';

export function createTradingDaysStep(month: string): Step {
  const monthEndTime = getMonthStartTime(month, 1);
  return {
    key: `trading days ${month}`,
    freshAfter: monthEndTime,
    requestCount: 1,
    async fetchReports(fetcher, { clock }) {
      const days = await fetcher.fetchRows(
        tradingDaysReport,
        { market: 'TWSE', period: month },
        // The current month is empty until its first trading day.
        { emptyOn: clock.now() < monthEndTime ? ['not_published'] : [] },
      );
      return async ({ client }) => {
        await client.query(
          `INSERT INTO ingest.trading_days (date, close, turnover_twd)
           SELECT DISTINCT ON (date) * FROM json_to_recordset($1)
             AS fetched (date date, close double precision, "turnoverTwd" bigint)
           ON CONFLICT (date) DO UPDATE SET close = excluded.close, turnover_twd = excluded.turnover_twd`,
          [JSON.stringify(days)],
        );
        return 0;
      };
    },
  };
}

export function createHolidaysStep(year: number, freshAfter: Date): Step {
  return {
    key: `holidays ${year}`,
    freshAfter,
    requestCount: 1,
    async fetchReports(fetcher, { clock }) {
      const isFutureYear = year > getYear(getTaipeiDate(clock.now()));
      const holidays = await fetcher.fetchRows(
        holidaysReport,
        { market: 'TWSE', period: String(year) },
        { emptyOn: isFutureYear ? ['not_published', 'out_of_range'] : [] },
      );
      return async (writer) => {
        if (holidays.length === 0) return 0;
        const cancelled = await writer.client.query(
          'DELETE FROM history.holidays WHERE extract(year FROM date) = $1 AND date <> ALL ($2)',
          [year, holidays.map(({ date }) => date)],
        );
        const rows = deduplicateRows(holidays, ({ date }) => date);
        return (cancelled.rowCount ?? 0) + (await writer.upsertRows('holidays', rows));
      };
    },
  };
}

/** Replaces a board's conferences of `month`, so that a moved one is not listed twice. */
export function createConferencesStep(market: Market, month: string, freshAfter: Date): Step {
  return {
    key: `conferences ${market} ${month}`,
    freshAfter,
    requestCount: 1,
    async fetchReports(fetcher) {
      const conferences = await fetcher.fetchRows(
        conferencesReport,
        { market, period: month },
        {
          emptyOn: ['not_published'],
          validate(rows) {
            const overlapsMonth = rows.some(
              ({ date, endDate }) => getMonth(date) <= month && month <= getMonth(endDate ?? date),
            );
            if (!overlapsMonth) throw new SourceError('wrong_period', `no row is in ${month}`);
          },
        },
      );
      const rows = deduplicateRows(
        conferences,
        ({ code, date, time }) => `${code} ${date} ${time}`,
      );
      return async (writer) => {
        if (rows.length === 0) return 0;
        const cancelled = await writer.client.query(
          `DELETE FROM history.conferences stored USING history.securities
           WHERE securities.code = stored.code AND market = $1 AND to_char(date, 'YYYY-MM') = $2
             AND NOT EXISTS (
               SELECT FROM json_to_recordset($3) AS fetched (code text, date date, time text)
               WHERE fetched.code = stored.code AND fetched.date = stored.date
                 AND fetched.time IS NOT DISTINCT FROM stored.time)`,
          [market, month, JSON.stringify(rows)],
        );
        return (cancelled.rowCount ?? 0) + (await upsertKnownRows(writer, 'conferences', rows));
      };
    },
  };
}
