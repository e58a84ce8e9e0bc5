import type { Queryable } from '../database/pool';
import { type HistoryWriter, writeHistory } from '../history/writer';
import { SourceError } from '../sources/sourceError';
import { runWithLock } from './advisoryLock';
import { clearCachedRows } from './fetchLog';
import { waitUnlessAborted } from './httpClient';
import { ReportFetcher } from './reportFetcher';
import type { IngestRun } from './run';

/** Writes fetched rows and returns how many history rows changed. */
export type StoreRows = (writer: HistoryWriter) => Promise<number>;

/** Reports that are stored in one transaction, so that no reader sees only some of them. */
export interface Step {
  /** Identifies the step across runs, and names it in progress output. */
  key: string;
  /** A step completed at or after this time is skipped. Without it, the step always runs. */
  freshAfter?: Date;
  /** The approximate number of sequential requests, for estimating the time left. */
  requestCount: number;
  fetchReports(fetcher: ReportFetcher, run: IngestRun): Promise<StoreRows>;
}

export async function selectPendingSteps(run: IngestRun, steps: Step[]): Promise<Step[]> {
  const result = await run.pool.query<{ key: string }>(
    `SELECT key FROM ingest.steps
     JOIN unnest($1::text[], $2::timestamptz[]) AS planned (key, fresh_after) USING (key)
     WHERE completed_at >= fresh_after`,
    [steps.map(({ key }) => key), steps.map(({ freshAfter }) => freshAfter)],
  );
  const freshKeys = new Set(result.rows.map(({ key }) => key));
  return steps.filter(({ key }) => !freshKeys.has(key));
}

/** Call it in the transaction that changed the rows, so that a kill cannot lose the revision. */
export async function recordStep(
  database: Queryable,
  key: string,
  completedAt: Date | null,
  changedRowCount: number,
): Promise<void> {
  await database.query(
    `INSERT INTO ingest.steps (key, completed_at, revision) VALUES ($1, $2, $3)
     ON CONFLICT (key) DO UPDATE SET completed_at = $2, revision = steps.revision + $3`,
    [key, completedAt, changedRowCount > 0 ? 1 : 0],
  );
}

async function commitStep(
  run: IngestRun,
  step: Step,
  fetcher: ReportFetcher,
  storeRows: StoreRows,
): Promise<void> {
  await writeHistory(run.pool, 'real', async (writer) => {
    const changedRowCount = await storeRows(writer);
    const completedAt = fetcher.hasFailure ? null : run.clock.now();
    await recordStep(writer.client, step.key, completedAt, changedRowCount);
    if (fetcher.hasFailure) return;
    for (const key of fetcher.transientKeys) await clearCachedRows(writer.client, key);
  });
}

/** Returns false if a required report failed, in which case history is unchanged. */
export async function runStep(run: IngestRun, step: Step): Promise<boolean> {
  if ((await selectPendingSteps(run, [step])).length === 0) return true;
  const fetcher = new ReportFetcher(run, step.freshAfter);
  try {
    await runWithLock(run.pool, 'sources', run.signal, async () => {
      // The lock's previous holder may be another process that has just sent a request.
      await waitUnlessAborted(run.ingest.requestPolicy.intervalMs, run.signal);
      await commitStep(run, step, fetcher, await step.fetchReports(fetcher, run));
    });
    return true;
  } catch (error) {
    run.signal.throwIfAborted();
    if (error instanceof SourceError) return false;
    throw error;
  }
}

/** Like `Promise.all`, but rejects only after every task has settled, so none outlives its step. */
export async function awaitAll<Result>(tasks: Promise<Result>[]): Promise<Result[]> {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}
