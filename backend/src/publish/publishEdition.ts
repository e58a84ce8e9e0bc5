import { setImmediate } from 'node:timers/promises';
import {
  computeSnapshot,
  dropFilingsDueAfter,
  type EditionStamp,
  type IsoDate,
  type StockSnapshot,
  truncateHistory,
} from '@sanwen/core';
import type pg from 'pg';
import { createCalculatorPart } from '../calculator/editionPart';
import { createCalendarPart } from '../calendar/editionPart';
import type { ProgressListener } from '../cli/progressReporter';
import { type Queryable, queryOne, runInTransaction } from '../database/pool';
import { createMarketPart } from '../market/editionPart';
import { createSearchPart } from '../search/editionPart';
import { type Clock, systemClock } from '../services';
import { createWatchlistPart } from '../watchlist/editionPart';
import type { EditionContext, PublishedStock } from './editionPart';
import { type EditionScope, readEditionScope } from './editionScope';
import { findCurrentEdition, insertEdition, switchEdition } from './editions';
import { streamStockHistories } from './stockHistories';
import { writeStockPages } from './stockPages';

const PART_FACTORIES = [
  createSearchPart,
  createMarketPart,
  createCalendarPart,
  createCalculatorPart,
  createWatchlistPart,
];

export interface PublishOptions {
  /** Defaults to the latest day with prices. */
  date?: IsoDate;
  clock?: Clock;
  onProgress?: ProgressListener;
}

export interface PublishedEdition extends EditionStamp {
  id: number;
  securityCount: number;
}

/**
 * Builds an edition from history and switches readers to it, all in one transaction: if anything
 * fails, the previous edition keeps serving. Concurrent callers wait for each other.
 */
export async function publishEdition(
  pool: pg.Pool,
  options: PublishOptions = {},
): Promise<PublishedEdition> {
  return runInTransaction(pool, async (writer) => {
    // This mode conflicts with itself, but blocks no reader and no foreign-key check.
    await writer.query('LOCK current_edition IN SHARE ROW EXCLUSIVE MODE');
    return runOnSnapshot(pool, (reader) => buildEdition(reader, writer, options));
  });
}

/** Runs `work` on a read-only client that sees no write committed after its first query. */
async function runOnSnapshot<Result>(
  pool: pg.Pool,
  work: (reader: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const reader = await pool.connect();
  try {
    // The planner overestimates the per-stock subqueries, and would spend seconds compiling them.
    await reader.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY; SET LOCAL jit = off');
    return await work(reader);
  } finally {
    // A client inside an unfinished COPY cannot roll back, so the connection is closed instead.
    reader.release(true);
  }
}

async function buildEdition(
  reader: pg.PoolClient,
  writer: pg.PoolClient,
  { date, clock = systemClock, onProgress }: PublishOptions,
): Promise<PublishedEdition> {
  const scope = await readEditionScope(reader, date);
  const stamp = { asOf: scope.market.asOf, isSample: scope.market.isSample };
  const securityCount = await countSecurities(reader);
  const context: EditionContext = {
    editionId: await insertEdition(writer, stamp, clock.now()),
    stamp,
    market: scope.market,
    previousEdition: await findCurrentEdition(writer),
    historyDatabase: reader,
  };
  const parts = PART_FACTORIES.map((createPart) => createPart(context));

  let completed = 0;
  const snapshots = streamSnapshots(reader, scope, (stock) => {
    for (const part of parts) part.addStock(stock);
    onProgress?.({ label: 'Building stock pages', completed: ++completed, total: securityCount });
  });
  await writeStockPages(writer, context.editionId, snapshots);

  onProgress?.({ label: 'Building market pages' });
  for (const part of parts) await part.write(writer);
  await switchEdition(writer, context);
  return { id: context.editionId, ...stamp, securityCount };
}

async function* streamSnapshots(
  reader: pg.PoolClient,
  { market, firstFlowDate, isBackdated }: EditionScope,
  onStock: (stock: PublishedStock) => void,
): AsyncGenerator<StockSnapshot> {
  for await (const storedHistory of streamStockHistories(reader, firstFlowDate)) {
    const truncated = truncateHistory(storedHistory, market.asOf);
    const history = isBackdated ? dropFilingsDueAfter(truncated, market.asOf) : truncated;
    const snapshot = computeSnapshot(history, market);
    onStock({ header: snapshot.header, history, snapshot });
    yield snapshot;
    // The nightly job publishes inside an API process, which must keep answering requests.
    await setImmediate();
  }
}

async function countSecurities(database: Queryable): Promise<number> {
  const { count } = await queryOne<{ count: number }>(
    database,
    'SELECT count(*) FROM history.securities',
  );
  if (count === 0) throw new Error('Cannot publish: history holds prices but no securities.');
  return count;
}
