import type { DailyPrice, InstitutionalFlow } from '@sanwen/core';
import type { Queryable } from '../database/pool';
import type { ParsedReply, ReportQuery } from '../sources/report';
import { SourceError } from '../sources/sourceError';
import { computeDigest, type FetchKey } from './fetchLog';

const BASELINE_DAY_COUNT = 31;
const MAX_OVERSIZED_FLOW_RATIO = 0.02;

export function assertReplyMatchesQuery(reply: ParsedReply<unknown>, query: ReportQuery): void {
  if (reply.period !== undefined && reply.period !== query.period) {
    throw new SourceError('wrong_period', `requested ${query.period}, received ${reply.period}`);
  }
  if (reply.isPartial)
    throw new SourceError('truncated', 'the reply has fewer rows than it states');
}

export function assertUniqueCodes(rows: { code: string }[]): void {
  const codes = new Set<string>();
  for (const { code } of rows) {
    if (codes.has(code)) throw new SourceError('invalid_rows', `code ${code} appears twice`);
    codes.add(code);
  }
}

export function assertRowCount(rowCount: number, baselineCount: number, minRatio: number): void {
  if (rowCount < baselineCount * minRatio) {
    throw new SourceError(
      'invalid_rows',
      `the reply has ${rowCount} rows; the nearest accepted reply had ${baselineCount}`,
    );
  }
}

/** Compares a daily report with its other days: not far fewer rows, and not the same rows. */
export async function assertPlausibleDay(
  database: Queryable,
  { report, market, period }: FetchKey,
  rows: unknown[],
  minRowRatio: number,
): Promise<void> {
  const baseline = await database.query<{ row_count: number }>(
    `SELECT row_count FROM ingest.fetches
     WHERE report = $1 AND market = $2 AND row_count > 0
       AND period BETWEEN to_char($3::date - $4::int, 'YYYY-MM-DD')
                      AND to_char($3::date + $4::int, 'YYYY-MM-DD')
     ORDER BY abs(period::date - $3::date) LIMIT 1`,
    [report, market, period, BASELINE_DAY_COUNT],
  );
  assertRowCount(rows.length, baseline.rows[0]?.row_count ?? 0, minRowRatio);

  const duplicates = await database.query<{ period: string }>(
    `SELECT period FROM ingest.fetches
     WHERE report = $1 AND market = $2 AND period <> $3 AND digest = $4`,
    [report, market, period, computeDigest(rows)],
  );
  const [duplicate] = duplicates.rows;
  if (duplicate) {
    throw new SourceError('wrong_period', `the rows are identical to those of ${duplicate.period}`);
  }
}

/** Net purchases cannot exceed volume, so many that do belong to a different day than `prices`. */
export function assertFlowsFitVolumes(flows: InstitutionalFlow[], prices: DailyPrice[]): void {
  const volumes = new Map(prices.map(({ code, volumeShares }) => [code, volumeShares]));
  const oversizedFlows = flows.filter(
    ({ code, foreignNetShares, trustNetShares, dealerNetShares }) =>
      [foreignNetShares, trustNetShares, dealerNetShares].some(
        (netShares) => Math.abs(netShares) > (volumes.get(code) ?? Infinity),
      ),
  );
  if (oversizedFlows.length > flows.length * MAX_OVERSIZED_FLOW_RATIO) {
    throw new SourceError(
      'wrong_period',
      `${oversizedFlows.length} of ${flows.length} rows have net shares above the day's volume`,
    );
  }
}
