import type { DailySummary, IsoDate, NewStreaksReply, SummaryReply } from '@sanwen/core';
import type { Queryable } from '../database/pool';
import { ApiError } from '../http/apiError';
import { PreparedJson, prepareJson } from '../http/preparedJson';

/** Stores a day's summary, replacing the one from an earlier publication of that day. */
export async function writeSummary(
  database: Queryable,
  summary: DailySummary,
  newStreaks: NewStreaksReply,
): Promise<void> {
  const { etag, gzippedJson } = await prepareJson(newStreaks);
  await database.query(
    `INSERT INTO daily_summaries (date, summary, new_streaks_etag, new_streaks_gzipped_json)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (date) DO UPDATE
       SET summary = $2, new_streaks_etag = $3, new_streaks_gzipped_json = $4`,
    [summary.asOf, JSON.stringify(summary), etag, gzippedJson],
  );
}

/**
 * Selects `columnsSql` from the summary of `date`, by default the current edition's. Days after the
 * current edition are hidden, so publishing an earlier day withdraws them.
 */
async function selectSummaryRow<Row extends object>(
  database: Queryable,
  statementName: string,
  columnsSql: string,
  date: IsoDate | undefined,
): Promise<Row> {
  const result = await database.query<Row & { date: IsoDate | null }>({
    name: statementName,
    text: `SELECT day.date, ${columnsSql}
           FROM editions
           LEFT JOIN daily_summaries day ON day.date = coalesce($1, as_of) AND day.date <= as_of
           WHERE editions.id = (SELECT edition_id FROM current_edition)`,
    values: [date ?? null],
  });
  const [row] = result.rows;
  if (!row) throw new ApiError('no_edition', 'No edition has been published yet');
  if (!row.date) throw new ApiError('not_found', `query.date: no summary exists for ${date}`);
  return row;
}

/** Throws `no_edition` before the first publication, and `not_found` for an unpublished `date`. */
export async function readSummary(database: Queryable, date?: IsoDate): Promise<SummaryReply> {
  const { summary, previousDate, nextDate } = await selectSummaryRow<
    { summary: DailySummary } & Pick<SummaryReply, 'previousDate' | 'nextDate'>
  >(
    database,
    'read-summary',
    `summary,
     (SELECT max(date) FROM daily_summaries WHERE date < day.date) AS "previousDate",
     (SELECT min(date) FROM daily_summaries WHERE date > day.date AND date <= as_of) AS "nextDate"`,
    date,
  );
  return { ...summary, previousDate, nextDate };
}

/** Throws like `readSummary`. */
export async function readNewStreaks(database: Queryable, date?: IsoDate): Promise<PreparedJson> {
  const { gzippedJson, etag } = await selectSummaryRow<PreparedJson>(
    database,
    'read-new-streaks',
    'new_streaks_gzipped_json AS "gzippedJson", new_streaks_etag AS etag',
    date,
  );
  return new PreparedJson(gzippedJson, etag);
}
