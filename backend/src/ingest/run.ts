import { getTaipeiDate, type IngestRunSummary, type IsoDate } from '@sanwen/core';
import type { ProgressListener } from '../cli/progressReporter';
import { findHistoryOrigin } from '../history/writer';
import { ApiError } from '../http/apiError';
import type { ServerServices } from '../services';
import type { SourceError } from '../sources/sourceError';
import { runWithLock } from './advisoryLock';
import { CircuitBreaker } from './circuitBreaker';
import { type FetchKey, formatFetchKey } from './fetchLog';
import { createHttpClient, type HttpClient } from './httpClient';
import { finishRunRecord, type RunScope, startRunRecord } from './runLog';

/** What a run needs from the server or the command line. */
export interface IngestServices extends Pick<ServerServices, 'pool' | 'clock' | 'ingest'> {
  onProgress?: ProgressListener;
  /** Interrupts the run. */
  signal?: AbortSignal;
}

export interface IngestRun extends IngestServices, RunScope {
  id: number;
  httpClient: HttpClient;
  circuitBreaker: CircuitBreaker;
  /** Aborted by an interruption or by `blockController`. */
  signal: AbortSignal;
  blockController: AbortController;
  failures: { key: FetchKey; error: SourceError }[];
}

export interface RunResult {
  outcome: IngestRunSummary['outcome'];
  message?: string;
}

const MAX_LISTED_FAILURE_COUNT = 10;

/** Throws `ApiError` if the database holds the sample market or one of `dates` is in the future. */
export async function assertRunAllowed(
  { pool, clock }: Pick<IngestServices, 'pool' | 'clock'>,
  dates: Record<string, IsoDate | undefined>,
): Promise<void> {
  const today = getTaipeiDate(clock.now());
  for (const [name, date] of Object.entries(dates)) {
    if (date && date > today) {
      throw new ApiError('invalid_request', `${name}: ${date} is after today in Taipei, ${today}`);
    }
  }
  if ((await findHistoryOrigin(pool)) === 'sample') {
    throw new ApiError(
      'invalid_request',
      'This database holds sample history. Set DATABASE_URL to another database to ingest.',
    );
  }
}

function describeResult({ failures }: IngestRun, { outcome, message }: RunResult): RunResult {
  const lines = failures
    .slice(-MAX_LISTED_FAILURE_COUNT)
    .map(({ key, error }) => `${formatFetchKey(key)}: ${error.message}`);
  if (failures.length > lines.length) lines.unshift(`The last of ${failures.length} failures:`);
  if (message) lines.unshift(message);
  return {
    outcome: outcome === 'complete' && failures.length > 0 ? 'partial' : outcome,
    message: lines.join('\n') || undefined,
  };
}

/** Runs `work` once no other process runs one of the same `kind`, and records its outcome. */
export async function executeRun(
  services: IngestServices,
  kind: IngestRunSummary['kind'],
  readScope: () => Promise<RunScope>,
  work: (run: IngestRun) => Promise<RunResult>,
): Promise<IngestRunSummary> {
  const { pool, clock } = services;
  return runWithLock(pool, kind, services.signal, async (lockSignal) => {
    const blockController = new AbortController();
    const signal = AbortSignal.any([lockSignal, blockController.signal]);
    const scope = await readScope();
    const run: IngestRun = {
      ...services,
      ...scope,
      id: await startRunRecord(pool, kind, scope, clock.now()),
      httpClient: createHttpClient(services.ingest, signal),
      circuitBreaker: new CircuitBreaker(),
      signal,
      blockController,
      failures: [],
    };
    const result = await work(run).catch(({ message }: Error): RunResult => {
      if (blockController.signal.aborted) return { outcome: 'blocked' };
      return lockSignal.aborted ? { outcome: 'interrupted' } : { outcome: 'failed', message };
    });
    return finishRunRecord(pool, run.id, describeResult(run, result), clock.now());
  });
}
