import { addDays, type IngestStatus, type IsoDate, type ReportStatus } from '@sanwen/core';
import { type Queryable, queryOne } from '../database/pool';
import { listUnexplainedJumps } from '../publish/stockPages';
import { findEditionStatus } from './publication';
import { listRecentRuns } from './runLog';
import { getDueDate } from './schedule';
import { isKnownClosed, listMissingDays, readStoredRange } from './tradingCalendar';

const MAX_LISTED_COUNT = 50;

const REPORT_COLUMNS = `report, market, period, nullif(code, '') AS code, outcome,
  row_count AS "rowCount", error, attempted_at AS "attemptedAt"`;

function capList<Item>(items: Item[]): { count: number; items: Item[] } {
  return { count: items.length, items: items.slice(0, MAX_LISTED_COUNT) };
}

async function queryReports(database: Queryable, sql: string): Promise<ReportStatus[]> {
  const result = await database.query<Omit<ReportStatus, 'attemptedAt'> & { attemptedAt: Date }>(
    sql,
  );
  return result.rows.map((row) => ({ ...row, attemptedAt: row.attemptedAt.toISOString() }));
}

export async function readFreshness(
  database: Queryable,
  now: Date,
): Promise<Pick<IngestStatus, 'edition' | 'expectedDate' | 'isCurrent'>> {
  let expectedDate: IsoDate = getDueDate(now);
  while (await isKnownClosed(database, expectedDate)) expectedDate = addDays(expectedDate, -1);
  const edition = await findEditionStatus(database);
  return { edition, expectedDate, isCurrent: edition !== null && edition.asOf >= expectedDate };
}

function readLatestPeriods(database: Queryable): Promise<IngestStatus['latestPeriods']> {
  return queryOne(
    database,
    `SELECT (SELECT max(date) FROM history.prices) AS prices,
       (SELECT max((SELECT max(date) FROM history.prices WHERE code = securities.code))
        FROM history.securities WHERE market = 'emerging') AS "emergingPrices",
       (SELECT max(date) FROM history.pe) AS pe,
       (SELECT max(date) FROM history.flows) AS flows,
       (SELECT max(month) FROM history.revenue) AS revenue,
       (SELECT max(period) FROM history.statements) AS statements`,
  );
}

export async function readIngestStatus(database: Queryable, now: Date): Promise<IngestStatus> {
  const dueDate = getDueDate(now);
  const { firstDate } = await readStoredRange(database);
  const missingDays = await listMissingDays(database, firstDate ?? dueDate, dueDate);
  const jumps = await listUnexplainedJumps(database);
  return {
    ...(await readFreshness(database, now)),
    latestPeriods: await readLatestPeriods(database),
    runs: await listRecentRuns(database, now),
    reports: await queryReports(
      database,
      `SELECT DISTINCT ON (report, market) ${REPORT_COLUMNS} FROM ingest.fetches
       ORDER BY report, market, period DESC`,
    ),
    failures: capList(
      await queryReports(
        database,
        `SELECT ${REPORT_COLUMNS} FROM ingest.fetches WHERE error IS NOT NULL
         ORDER BY attempted_at DESC, period DESC`,
      ),
    ),
    missingDays: capList(missingDays.reverse()),
    unexplainedJumps: capList(
      jumps.map(({ code, date, factor }) => ({
        code,
        date,
        changePct: Number((100 * (factor - 1)).toFixed(2)),
      })),
    ),
  };
}
