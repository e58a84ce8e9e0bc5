import { createHash } from 'node:crypto';
import type { SourceFailure } from '@sanwen/core';
import type { Queryable } from '../database/pool';
import type { ReportQuery } from '../sources/report';
import type { SourceError } from '../sources/sourceError';

/** Identifies a row of `ingest.fetches`. */
export interface FetchKey extends ReportQuery {
  report: string;
}

const KEY_CONDITION = '(report, market, period, code) = ($1, $2, $3, $4)';

function listKeyValues({ report, market, period, code = '' }: FetchKey): string[] {
  return [report, market, period, code];
}

export function formatFetchKey(key: FetchKey): string {
  return listKeyValues(key).join(' ').trimEnd();
}

/** Hashes `rows` without their dates, so that one day's rows sent as another's have equal digests. */
export function computeDigest(rows: unknown[]): string {
  const json = JSON.stringify(rows, (field, value) => (field === 'date' ? undefined : value));
  return createHash('sha256').update(json).digest('base64');
}

export async function findCachedRows<Row>(
  database: Queryable,
  key: FetchKey,
  fetchedSince: Date,
): Promise<Row[] | undefined> {
  const result = await database.query<{ cached_rows: Row[] | null }>(
    `SELECT cached_rows FROM ingest.fetches WHERE ${KEY_CONDITION} AND fetched_at >= $5`,
    [...listKeyValues(key), fetchedSince],
  );
  return result.rows[0]?.cached_rows ?? undefined;
}

/** Returns undefined unless the last attempt at `key` failed. */
export async function findPreviousFailure(
  database: Queryable,
  key: FetchKey,
): Promise<SourceFailure | undefined> {
  const result = await database.query<{ outcome: SourceFailure }>(
    `SELECT outcome FROM ingest.fetches WHERE ${KEY_CONDITION} AND error IS NOT NULL`,
    listKeyValues(key),
  );
  return result.rows[0]?.outcome;
}

export async function clearCachedRows(database: Queryable, key: FetchKey): Promise<void> {
  await database.query(
    `UPDATE ingest.fetches SET cached_rows = NULL WHERE ${KEY_CONDITION}`,
    listKeyValues(key),
  );
}

export async function recordFetchedRows(
  database: Queryable,
  key: FetchKey,
  rows: unknown[],
  now: Date,
): Promise<void> {
  const outcome = rows.length > 0 ? 'ok' : 'empty';
  await database.query(
    `INSERT INTO ingest.fetches
       (report, market, period, code, outcome, attempted_at, fetched_at, row_count, digest, cached_rows)
     VALUES ($1, $2, $3, $4, $5, $6, $6, $7, $8, $9)
     ON CONFLICT (report, market, period, code) DO UPDATE
     SET (outcome, error, attempted_at, fetched_at, row_count, digest, cached_rows)
       = ($5, NULL, $6, $6, $7, $8, $9)`,
    [...listKeyValues(key), outcome, now, rows.length, computeDigest(rows), JSON.stringify(rows)],
  );
}

export async function recordFetchFailure(
  database: Queryable,
  key: FetchKey,
  error: SourceError,
  now: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO ingest.fetches (report, market, period, code, outcome, error, attempted_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (report, market, period, code) DO UPDATE
     SET (outcome, error, attempted_at) = ($5, $6, $7)`,
    [...listKeyValues(key), error.failure, error.message, now],
  );
}
