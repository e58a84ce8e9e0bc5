import { gunzipSync } from 'node:zlib';
import { freeStockPageSchema, paidStockPageSchema, stockHeaderSchema } from '@sanwen/core';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { runInTransaction } from '../../src/database/pool';
import { publishEdition } from '../../src/publish/publishEdition';
import { listUnexplainedJumps } from '../../src/publish/stockPages';
import { runMarketCommand } from '../support/realMarket';
import { createScratchDatabase, type ScratchDatabase } from '../support/scratchDatabase';
import {
  publishTestMarket,
  repeatValue,
  type TestStock,
  writeTestMarket,
} from '../support/testMarket';

let database: ScratchDatabase;

beforeEach(async () => {
  database = await createScratchDatabase();
});
afterEach(() => database.drop());

async function readCuts(code: string) {
  const { rows } = await database.pool.query(
    'SELECT * FROM current_edition JOIN stock_pages USING (edition_id) WHERE code = $1',
    [code],
  );
  const parse = (gzipped: Buffer) => JSON.parse(gunzipSync(gzipped).toString());
  return {
    header: rows[0].header,
    free: parse(rows[0].free_gzipped_json),
    paid: parse(rows[0].paid_gzipped_json),
  };
}

const readPage = async (code: string) => (await readCuts(code)).paid;

/** Starts a publication, runs `work` while it waits for a lock on `table`, then lets it finish. */
async function runDuringPublication(table: string, work: () => Promise<unknown>) {
  const { publication } = await runInTransaction(database.pool, async (client) => {
    await client.query(`LOCK ${table} IN SHARE MODE`);
    const publication = publishEdition(database.pool);
    await vi.waitUntil(
      async () =>
        (
          await client.query('SELECT FROM pg_locks WHERE relation = $1::regclass AND NOT granted', [
            table,
          ])
        ).rowCount,
      { timeout: 30_000 },
    );
    await work();
    return { publication };
  });
  await publication;
}

describe('pages', () => {
  it('stores each cut with exactly the fields of its schema', async () => {
    await publishTestMarket(database.pool, [
      { code: '2330', name: '台積"電\\🙂' },
      { code: '2303' },
    ]);
    const { header, free, paid } = await readCuts('2330');
    expect(paid).toEqual({ ...paidStockPageSchema.parse(paid), name: '台積"電\\🙂' });
    expect(free).toEqual(freeStockPageSchema.parse(paid));
    expect(header).toEqual(stockHeaderSchema.parse(paid));
  });

  it('carries every history table into the page', async () => {
    await publishTestMarket(database.pool, [
      {
        code: '2330',
        closes: [202, 105],
        pe: [10, null, 30, 20],
        flows: repeatValue({ foreign: 5_000_000_000, trust: -2, dealer: 3 }, 5),
        revenue: { '2025-07': 100, '2026-07': 150 },
        statements: [{ period: '2026Q2', totalAssets: 1000, totalLiabilities: 250 }],
        dividends: [{ year: 2026, exDate: '2026-08-21', cashPerShare: 2 }],
        shareEvents: [{ exDate: '2026-08-21', kind: 'split', factor: 0.5 }],
      },
    ]);
    const page = await readPage('2330');
    expect(page).toMatchObject({
      asOf: '2026-08-21',
      close: 105,
      changePct: 5,
      tenYearLow: 101,
      pePercentile: 50,
      inst5: { foreign: 25_000_000_000, trust: -10, dealer: 15 },
    });
    expect([page.revenue.months[6].growthPct, page.health.checks[2].value]).toEqual([50, 25]);
  });

  it('has no bar for a day published with the price 0', async () => {
    await publishTestMarket(database.pool, [{ code: '2330', closes: [12.5, 0, 12.05] }]);
    expect(await readPage('2330')).toMatchObject({ low60: 12.05, changePct: -3.6 });
  });

  it('has no valuation for a negative P/E', async () => {
    await publishTestMarket(database.pool, [{ code: '2498', pe: [10, 12, -4] }]);
    expect(await readPage('2498')).toMatchObject({
      pePercentile: null,
      verdicts: { valuation: null },
    });
  });

  it('finds peers within the industry, however the codes interleave', async () => {
    await publishTestMarket(database.pool, [
      { code: '1101', industry: '水泥' },
      { code: '2330' },
      { code: '9101', industry: '水泥' },
    ]);
    expect((await readPage('1101')).peers.companies).toMatchObject([
      { code: '1101' },
      { code: '9101' },
    ]);
  });

  it('lists the unexplained jumps of the current edition', async () => {
    const closes = [...repeatValue(100, 10), 50];
    await publishTestMarket(database.pool, [
      { code: '1101', closes },
      { code: '2330', closes, shareEvents: [{ exDate: '2026-08-21', kind: 'split', factor: 0.5 }] },
    ]);
    expect(await listUnexplainedJumps(database.pool)).toEqual([
      { code: '1101', date: '2026-08-21', factor: 0.5 },
    ]);
  });
});

describe('board coverage', () => {
  const flows = repeatValue({ foreign: 1 }, 20);

  it('tells a suspended stock from a board whose prices are late', async () => {
    await publishTestMarket(database.pool, [
      { code: '2330' },
      { code: '1589', closes: [5, null] },
      { code: '6488', market: 'TPEx', closes: [900, null] },
    ]);
    expect([(await readPage('1589')).status, (await readPage('6488')).status]).toEqual([
      'suspended',
      'trading',
    ]);
  });

  it("tells absence from a report from a board's missing report", async () => {
    await publishTestMarket(database.pool, [
      { code: '2330', flows },
      { code: '1101' },
      { code: '6488', market: 'TPEx', flows: [...flows, null] },
    ]);
    expect([(await readPage('1101')).inst5, (await readPage('6488')).inst5]).toEqual([
      { foreign: 0, trust: 0, dealer: 0 },
      null,
    ]);
  });

  it("does not take one transferred stock's row for its new board's report", async () => {
    const others = repeatValue(0, 12).map((_, index): TestStock => ({
      code: String(1101 + index),
      flows: [{ foreign: 1 }, null, ...flows.slice(-3)],
    }));
    await publishTestMarket(database.pool, [{ code: '2330', flows }, ...others]);
    expect((await readPage('1101')).inst5).toBeNull();
  });

  it("starts a board's fund flows at the first report that lists a fund", async () => {
    await publishTestMarket(database.pool, [
      { code: '6488', market: 'TPEx', flows },
      { code: '00679B', market: 'TPEx', kind: 'etf', flows: flows.slice(-10) },
    ]);
    expect(await readPage('00679B')).toMatchObject({ inst5: { foreign: 5 }, inst20: null });
  });
});

describe('the date option', () => {
  it('uses nothing that was unknown on that day', async () => {
    await writeTestMarket(database.pool, [
      {
        code: '2330',
        closes: [...repeatValue(100, 10), ...repeatValue(60, 10)],
        pe: [20, 10, ...repeatValue(30, 10)],
        flows: [...repeatValue({ foreign: 1 }, 5), ...repeatValue({ foreign: -9 }, 10)],
        revenue: { '2026-06': 100, '2026-07': 150 },
        statements: [{ period: '2026Q1' }, { period: '2026Q2' }],
        shareEvents: [{ exDate: '2026-08-10', kind: 'split', factor: 0.5 }],
      },
    ]);
    await publishEdition(database.pool, { date: '2026-08-07' });
    const page = await readPage('2330');
    expect(page).toMatchObject({
      asOf: '2026-08-07',
      close: 100,
      tenYearLow: 100,
      pePercentile: 0,
      inst5: { foreign: 5 },
      revenue: { latestMonth: 6 },
    });
    expect(page.health.checks[0].period).toBe('2026Q1');
  });

  it('uses an early filing on the latest day', async () => {
    await publishTestMarket(
      database.pool,
      [{ code: '2330', revenue: { '2026-07': 150 } }],
      '2026-08-05',
    );
    expect((await readPage('2330')).revenue.latestMonth).toBe(7);
  });

  it.each([
    ['2026-08-16', 'The latest earlier day with prices is 2026-08-14'],
    ['2020-01-02', 'prices start on 2026-06-01'],
  ])('refuses %s, a day without prices', async (date, message) => {
    await writeTestMarket(database.pool, [{ code: '2330' }]);
    await expect(publishEdition(database.pool, { date })).rejects.toThrow(message);
  });
});

describe('switching editions', () => {
  beforeEach(async () => {
    await publishTestMarket(
      database.pool,
      [
        { code: '1101', closes: [100] },
        { code: '2330', closes: [100] },
      ],
      '2026-08-20',
    );
    await writeTestMarket(database.pool, [
      { code: '1101', closes: [101] },
      { code: '2330', closes: [101] },
    ]);
  });

  it('serves the last edition until the new one is complete', async () => {
    await runDuringPublication('edition_documents', async () => {
      expect((await readPage('1101')).close).toBe(100);
    });
    expect((await readPage('1101')).close).toBe(101);
  });

  it('ignores history written after the publication began', async () => {
    await runDuringPublication('editions', () =>
      writeTestMarket(database.pool, [{ code: '1101', closes: [555] }]),
    );
    expect((await readPage('1101')).close).toBe(101);
  });

  it('keeps the last edition when a page cannot be stored', async () => {
    await database.pool.query("ALTER TABLE stock_pages ADD CHECK (code <> '2330') NOT VALID");
    await expect(publishEdition(database.pool)).rejects.toThrow('violates check constraint');
    expect((await readPage('1101')).close).toBe(100);
  });

  it('keeps the last edition when history cannot be read', async () => {
    await database.pool.query('DROP TABLE history.revenue');
    await expect(publishEdition(database.pool)).rejects.toThrow('"history.revenue" does not exist');
    expect((await readPage('1101')).close).toBe(100);
  });

  it('runs concurrent publications in turn, and keeps the pages of the last two', async () => {
    await Promise.all(repeatValue(database.pool, 3).map((pool) => publishEdition(pool)));
    const { rows } = await database.pool.query(
      'SELECT array_agg(DISTINCT edition_id) AS kept, (SELECT edition_id FROM current_edition) AS current FROM stock_pages',
    );
    expect(rows).toEqual([{ kept: [3, 4], current: 4 }]);
  });
});

describe('market publish', () => {
  it('shows progress and names the edition', async () => {
    await writeTestMarket(database.pool, [{ code: '1101' }, { code: '2330' }]);
    expect(await runMarketCommand(database.url, 'publish', '--date', '2026-08-20')).toEqual({
      stdout: 'Published 2 securities as of 2026-08-20 (edition 1).\n',
      stderr: expect.stringContaining('Building stock pages'),
    });
  });

  it('says what to do when history is empty', async () => {
    await expect(runMarketCommand(database.url, 'publish')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('history holds no prices. Run "market import"'),
    });
  });
});
