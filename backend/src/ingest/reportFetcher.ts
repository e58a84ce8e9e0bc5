import type { SourceFailure } from '@sanwen/core';
import pRetry from 'p-retry';
import { coversPeriod, type Report, type ReportQuery } from '../sources/report';
import { SourceError } from '../sources/sourceError';
import { downloadReport } from './downloadReport';
import {
  type FetchKey,
  findCachedRows,
  findPreviousFailure,
  recordFetchedRows,
  recordFetchFailure,
} from './fetchLog';
import { waitUnlessAborted } from './httpClient';
import type { IngestRun } from './run';
import { assertReplyMatchesQuery } from './validation';

export interface FetchOptions<Row> {
  /** Throws `SourceError` to refuse the rows, which are then requested again. */
  validate?(rows: Row[], key: FetchKey): void | Promise<void>;
  /** The failures that, for this request, mean that there are no rows. */
  emptyOn?: SourceFailure[];
  /** Reuses rows fetched since this time, and keeps new ones after the step commits. */
  cachedSince?: Date;
}

/** Repeating the request would get the same answer. */
const FINAL_FAILURES: SourceFailure[] = [
  'blocked',
  'not_published',
  'not_found',
  'out_of_range',
  'too_large',
];

/** Fetches, validates and logs the reports of one step. */
export class ReportFetcher {
  /** The fetches whose cached rows are not needed once the step is complete. */
  readonly transientKeys: FetchKey[] = [];
  hasFailure = false;

  /** Rows that an unfinished step fetched since `resumeSince` are not requested again. */
  constructor(
    private readonly run: IngestRun,
    private readonly resumeSince: Date | undefined,
  ) {}

  /** Returns no rows for a period before the report's first. Throws `SourceError` on failure. */
  async fetchRows<Row>(
    report: Report<Row>,
    query: ReportQuery,
    options: FetchOptions<NoInfer<Row>> = {},
  ): Promise<Row[]> {
    if (!coversPeriod(report, query.period)) return [];
    const { pool, clock, circuitBreaker } = this.run;
    const key = { report: report.name, ...query };
    if (!options.cachedSince) this.transientKeys.push(key);
    const fetchedSince = options.cachedSince ?? this.resumeSince;
    const cachedRows = fetchedSince && (await findCachedRows<Row>(pool, key, fetchedSince));
    if (cachedRows) return cachedRows;
    try {
      const { site } = report.buildRequest(query);
      const boardReport = `${report.name} ${query.market}`;
      const previousFailure = await findPreviousFailure(pool, key);
      const rows = await circuitBreaker.guardRequest(site, boardReport, previousFailure, () =>
        this.retryWithBackoff(() => this.downloadValidRows(report, key, options)),
      );
      await recordFetchedRows(pool, key, rows, clock.now());
      return rows;
    } catch (error) {
      if (error instanceof SourceError) await this.recordFailure(key, error);
      throw error;
    }
  }

  /** Like `fetchRows`, but a failure returns undefined and leaves the step incomplete. */
  async fetchOptionalRows<Row>(
    report: Report<Row>,
    query: ReportQuery,
    options?: FetchOptions<NoInfer<Row>>,
  ): Promise<Row[] | undefined> {
    try {
      return await this.fetchRows(report, query, options);
    } catch (error) {
      if (error instanceof SourceError) return undefined;
      throw error;
    }
  }

  private async downloadValidRows<Row>(
    report: Report<Row>,
    key: FetchKey,
    { validate, emptyOn = [] }: FetchOptions<Row>,
  ): Promise<Row[]> {
    try {
      const reply = await downloadReport(this.run.httpClient, report, key);
      assertReplyMatchesQuery(reply, key);
      await validate?.(reply.rows, key);
      return reply.rows;
    } catch (error) {
      if (error instanceof SourceError && emptyOn.includes(error.failure)) return [];
      throw error;
    }
  }

  private retryWithBackoff<Result>(attempt: () => Promise<Result>): Promise<Result> {
    const { signal } = this.run;
    const { retryCount, retryDelayMs, throttleDelayMs } = this.run.ingest.requestPolicy;
    return pRetry(attempt, {
      retries: retryCount,
      minTimeout: retryDelayMs,
      signal,
      async shouldRetry({ error }) {
        if (!(error instanceof SourceError) || FINAL_FAILURES.includes(error.failure)) return false;
        if (error.failure === 'throttled') await waitUnlessAborted(throttleDelayMs, signal);
        return true;
      },
    });
  }

  /** A block page aborts the whole run, and this method then throws the abort reason. */
  private async recordFailure(key: FetchKey, error: SourceError): Promise<void> {
    const { pool, clock, failures, blockController, signal } = this.run;
    this.hasFailure = true;
    failures.push({ key, error });
    if (error.failure === 'blocked') blockController.abort();
    await recordFetchFailure(pool, key, error, clock.now());
    signal.throwIfAborted();
  }
}
