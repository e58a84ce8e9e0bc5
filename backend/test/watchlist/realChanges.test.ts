import { pipeline } from 'node:stream/promises';
import { gunzipSync } from 'node:zlib';
import { type FreeStockPage, HEALTH_CHECK_IDS, INVESTORS, type StockChange } from '@sanwen/core';
import type pg from 'pg';
import copyStreams from 'pg-copy-streams';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { publishEdition } from '../../src/publish/publishEdition';
import { openRealMarket, REAL_MARKET_TIMEOUT_MS } from '../support/realMarket';
import { createScratchDatabase, type ScratchDatabase } from '../support/scratchDatabase';
import { hasSharedData } from '../support/sharedData';

const STOCK_TABLES = [
  'securities',
  'prices',
  'pe',
  'flows',
  'revenue',
  'statements',
  'dividends',
  'share_events',
];

/** The shared real market may not be republished, so its 2xxx stocks are copied to `target`. */
async function copyRealStocks(target: pg.Pool) {
  const market = await openRealMarket();
  const [reader, writer] = await Promise.all([market.pool.connect(), target.connect()]);
  await writer.query('INSERT INTO history.origin (is_sample) VALUES (false)');
  for (const table of STOCK_TABLES) {
    await pipeline(
      reader.query(
        copyStreams.to(`COPY (SELECT * FROM history.${table} WHERE code LIKE '2%') TO STDOUT`),
      ),
      writer.query(copyStreams.from(`COPY history.${table} FROM STDIN`)),
    );
  }
  await writer.query('VACUUM ANALYZE');
  reader.release();
  writer.release();
  await market.close();
}

async function publishPages(pool: pg.Pool, date: string) {
  const edition = await publishEdition(pool, { date });
  const { rows } = await pool.query<{ page: Buffer }>(
    'SELECT free_gzipped_json AS page FROM stock_pages WHERE edition_id = $1 ORDER BY code',
    [edition.id],
  );
  return rows.map((row) => JSON.parse(gunzipSync(row.page).toString()) as FreeStockPage);
}

function getRevenueMonth({ revenue }: FreeStockPage) {
  return revenue.isAvailable
    ? `${revenue.year}-${String(revenue.latestMonth).padStart(2, '0')}`
    : null;
}

/** Lists the differences between two pages of one stock, without the product's change detection. */
function* listDifferences(before: FreeStockPage, after: FreeStockPage) {
  for (const type of ['valuation', 'institutions', 'health'] as const) {
    if (before.verdicts[type] !== after.verdicts[type]) {
      yield { type, before: before.verdicts[type], after: after.verdicts[type] };
    }
  }
  for (const [index, checkId] of HEALTH_CHECK_IDS.entries()) {
    const isPassed = after.healthChecks?.[index];
    if (before.healthChecks && before.healthChecks[index] !== isPassed) {
      yield { type: 'health_check', checkId, isPassed };
    }
  }
  if (getRevenueMonth(before) !== getRevenueMonth(after)) {
    yield { type: 'revenue', month: getRevenueMonth(after) };
  }
  if (!before.institutions.isAvailable || !after.institutions.isAvailable) return;
  for (const investor of INVESTORS) {
    const streak = after.institutions.streaks?.[investor];
    if (before.institutions.streaks?.[investor].dayCount === 2 && streak?.dayCount === 3) {
      yield { type: 'streak', investor, direction: streak.direction };
    }
  }
}

describe.runIf(hasSharedData('market'))('changes on real history', () => {
  let database: ScratchDatabase;

  beforeAll(async () => {
    database = await createScratchDatabase();
    await copyRealStocks(database.pool);
  }, REAL_MARKET_TIMEOUT_MS);

  afterAll(() => database.drop());

  it.each([
    { previousDate: '2026-08-07', date: '2026-08-10', expectedType: 'revenue' },
    { previousDate: '2026-08-13', date: '2026-08-14', expectedType: 'health_check' },
    { previousDate: '2026-08-20', date: '2026-08-21', expectedType: 'valuation' },
  ])(
    'equal the differences between the editions of $previousDate and $date',
    async ({ previousDate, date, expectedType }) => {
      const previousPages = await publishPages(database.pool, previousDate);
      const pages = await publishPages(database.pool, date);
      const expectedChanges = pages.flatMap((page, index) =>
        [...listDifferences(previousPages[index]!, page)].map((change) => ({
          code: page.code,
          change,
        })),
      );

      const recorded = await database.pool.query<{ code: string; change: StockChange }>(
        `SELECT code, change FROM stock_changes, json_array_elements(changes) WITH ORDINALITY AS element (change, index)
       WHERE date = $1 AND change ->> 'type' <> 'ex_dividend' ORDER BY code, index`,
        [date],
      );

      expect(recorded.rows).toMatchObject(expectedChanges);
      expect(recorded.rows.map((row) => row.change.type)).toContain(expectedType);
    },
    REAL_MARKET_TIMEOUT_MS,
  );
});
