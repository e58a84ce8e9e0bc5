import type { IsoDate } from '@sanwen/core';
import type { HistoryWriter } from '../../history/writer';
import type { TradingDay } from '../../sources/calendar/tradingDays';
import { SourceError } from '../../sources/sourceError';
import { getFinalRunTime, getFirstRunTime } from '../schedule';
import { awaitAll, type Step } from '../step';
import { listMissingDays } from '../tradingCalendar';
import { type BoardDay, fetchEmergingDay, fetchTpexDay, fetchTwseDay } from './boardDay';
import { insertUnknownSecurities, upsertKnownRows } from './knownSecurities';

async function storeBoardDay(writer: HistoryWriter, board: BoardDay): Promise<number> {
  const { market, quotes, pe, flows, totals } = board;
  const prices = quotes.map(({ name, pe, ...price }) => price);
  let changedRowCount = await insertUnknownSecurities(writer, market, quotes);
  changedRowCount += await writer.upsertRows('prices', prices);
  changedRowCount += await upsertKnownRows(writer, 'pe', pe);
  changedRowCount += await upsertKnownRows(writer, 'flows', flows);
  for (const row of totals) {
    changedRowCount += await writer.upsertRows('marketTotals', [{ ...row, market }]);
  }
  return changedRowCount;
}

/** Stores the index through `date`; a later close would reveal a day that is not stored yet. */
async function storeIndex(writer: HistoryWriter, date: IsoDate): Promise<number> {
  const days = await writer.client.query<TradingDay>(
    `SELECT date, close, turnover_twd AS "turnoverTwd" FROM ingest.trading_days
     WHERE date <= $1 ORDER BY date DESC LIMIT 31`,
    [date],
  );
  const foreignNets = await writer.client.query<{ date: IsoDate; foreignNetTwd: number }>(
    `SELECT date, foreign_net_twd AS "foreignNetTwd" FROM history.market_totals
     WHERE date = $1 AND market = 'TWSE' AND foreign_net_twd IS NOT NULL`,
    [date],
  );
  return (
    (await writer.upsertRows('indexDays', days.rows)) +
    (await writer.upsertRows('indexDays', foreignNets.rows))
  );
}

/** A stock that a revised report omits had no institutional trades after all. */
async function deleteWithdrawnFlows(
  { client }: HistoryWriter,
  date: IsoDate,
  boards: BoardDay[],
): Promise<number> {
  if (boards.some(({ flows }) => flows.length === 0)) return 0;
  const codes = boards.flatMap(({ flows }) => flows.map(({ code }) => code));
  const result = await client.query(
    'DELETE FROM history.flows WHERE date = $1 AND code <> ALL ($2)',
    [date, codes],
  );
  return result.rowCount ?? 0;
}

/** Every daily report of TWSE and TPEx: the day is stored whole or not at all. */
export function createDayStep(date: IsoDate): Step {
  return {
    key: `day ${date}`,
    freshAfter: getFinalRunTime(date),
    requestCount: 4,
    async fetchReports(fetcher, { pool }) {
      const boards = await awaitAll([
        fetchTwseDay(fetcher, pool, date),
        fetchTpexDay(fetcher, pool, date),
      ]);
      return async (writer) => {
        let changedRowCount = await deleteWithdrawnFlows(writer, date, boards);
        for (const board of boards) changedRowCount += await storeBoardDay(writer, board);
        return changedRowCount + (await storeIndex(writer, date));
      };
    },
  };
}

export function createEmergingDayStep(date: IsoDate): Step {
  return {
    key: `emerging day ${date}`,
    freshAfter: getFirstRunTime(date),
    requestCount: 1,
    async fetchReports(fetcher, { pool }) {
      // Emerging prices alone would make `date` look publishable.
      if ((await listMissingDays(pool, date, date)).length > 0) {
        throw new SourceError(
          'not_published',
          `the main boards' reports of ${date} are not stored`,
        );
      }
      const board = await fetchEmergingDay(fetcher, pool, date);
      return (writer) => storeBoardDay(writer, board);
    },
  };
}
