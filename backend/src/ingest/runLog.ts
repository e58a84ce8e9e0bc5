import type { IngestRunSummary } from '@sanwen/core';
import { type Queryable, queryOne } from '../database/pool';
import { LOCK_IDS, LOCK_NAMESPACE } from './advisoryLock';

export type RunScope = Pick<IngestRunSummary, 'fromDate' | 'toDate'>;

type RunRow = Omit<IngestRunSummary, 'startedAt' | 'finishedAt' | 'estimatedFinishAt'> & {
  startedAt: Date;
  finishedAt: Date | null;
};

const RUN_COLUMNS = `id, kind, from_date AS "fromDate", to_date AS "toDate",
  started_at AS "startedAt", finished_at AS "finishedAt", outcome, message,
  edition_count AS "editionCount", progress`;

const LISTED_RUN_COUNT = 10;

function summarizeRun(row: RunRow, now: Date): IngestRunSummary {
  const startTime = row.startedAt.getTime();
  const estimatedFinishAt =
    row.outcome === 'running' && row.progress
      ? new Date(startTime + (now.getTime() - startTime) / row.progress).toISOString()
      : null;
  return {
    ...row,
    startedAt: row.startedAt.toISOString(),
    finishedAt: row.finishedAt?.toISOString() ?? null,
    estimatedFinishAt,
  };
}

/** The caller holds the lock of `kind`, so any other unfinished run of that kind was killed. */
export async function startRunRecord(
  database: Queryable,
  kind: IngestRunSummary['kind'],
  { fromDate, toDate }: RunScope,
  now: Date,
): Promise<number> {
  await database.query(
    `UPDATE ingest.runs SET outcome = 'interrupted' WHERE kind = $1 AND outcome = 'running'`,
    [kind],
  );
  const { id } = await queryOne<{ id: number }>(
    database,
    `INSERT INTO ingest.runs (kind, from_date, to_date, started_at) VALUES ($1, $2, $3, $4)
     RETURNING id`,
    [kind, fromDate, toDate, now],
  );
  return id;
}

export async function finishRunRecord(
  database: Queryable,
  runId: number,
  result: { outcome: IngestRunSummary['outcome']; message?: string },
  now: Date,
): Promise<IngestRunSummary> {
  const row = await queryOne<RunRow>(
    database,
    `UPDATE ingest.runs SET outcome = $2, message = $3, finished_at = $4 WHERE id = $1
     RETURNING ${RUN_COLUMNS}`,
    [runId, result.outcome, result.message, now],
  );
  return summarizeRun(row, now);
}

/** Newest first. An unfinished run whose lock nobody holds is reported as interrupted. */
export async function listRecentRuns(database: Queryable, now: Date): Promise<IngestRunSummary[]> {
  const runs = await database.query<RunRow & { isLocked: boolean }>(
    `SELECT ${RUN_COLUMNS}, EXISTS (
       SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = pg_locks.database
       WHERE locktype = 'advisory' AND datname = current_database()
         AND classid = $1 AND objid = ($2::json ->> kind)::oid
     ) AS "isLocked"
     FROM ingest.runs ORDER BY id DESC LIMIT $3`,
    [LOCK_NAMESPACE, LOCK_IDS, LISTED_RUN_COUNT],
  );
  return runs.rows.map(({ isLocked, ...row }) => {
    const isKilled = row.outcome === 'running' && !isLocked;
    return summarizeRun(isKilled ? { ...row, outcome: 'interrupted' } : row, now);
  });
}
