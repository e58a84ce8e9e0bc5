import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { exportArchive } from '@sanwen/backend/archive/exportArchive';
import { importArchive } from '@sanwen/backend/archive/importArchive';
import type { Progress } from '@sanwen/backend/cli/progressReporter';
import { runBackfill } from '@sanwen/backend/ingest/backfill';
import { ERROR_PAGES } from '@sanwen/backend/test/support/sourceReplies';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { FAULTS } from '../../server/ingest/faults';
import { type Harness, MONDAY, startHarness, startTestHarness } from './harness';

describe('a backfill of 62 trading days', () => {
  const FIRST_DATE = '2026-05-22';
  const progressReports: Progress[] = [];
  let harness: Harness;
  let earlyPage: object;

  beforeAll(async () => {
    harness = await startHarness();
    harness.source.injectFault(
      new RegExp(`^MI_INDEX TWSE ${FIRST_DATE}`),
      async (context) => {
        earlyPage = await harness.readStockPage('1110');
        FAULTS.serverError(context);
      },
      1,
    );
    const onProgress = (progress: Progress) => progressReports.push(progress);
    await runBackfill({ ...harness.services, onProgress }, { from: FIRST_DATE });
  });
  afterAll(() => harness.stop());

  test('requests the newest day first', () => {
    const requests = harness.source.requests.filter((label) => label.startsWith('T86'));
    expect(requests).toHaveLength(62);
    expect(requests).toEqual(requests.toSorted().reverse());
  });

  test('publishes after 60 days, with every health input and the history it rests on', () => {
    expect(earlyPage).toMatchObject({
      healthPassed: 9,
      inst60: { trust: 120_000 },
      valuation: { firstDate: '2026-05-26', isShortHistory: true },
    });
  });

  test('publishes the whole range at the end', async () => {
    expect((await harness.readStockPage('1110')).valuation.firstDate).toBe(FIRST_DATE);
  });

  test('reports growing progress against a fixed total', () => {
    const reports = progressReports.filter(({ label }) => label === 'Backfilling');
    const ratios = reports.map(({ completed, total }) => completed! / total!);
    expect(ratios).toEqual(ratios.toSorted((a, b) => a - b));
    expect(ratios.at(-1)).toBeGreaterThan(0.99);
  });

  test('requests nothing when repeated', async () => {
    const requestCount = harness.source.requests.length;
    expect(await runBackfill(harness.services, { from: FIRST_DATE })).toMatchObject({
      outcome: 'complete',
      editionCount: 0,
    });
    expect(harness.source.requests).toHaveLength(requestCount);
  });

  test('stores history that survives export and import', async () => {
    const directory = await mkdtemp(path.join(tmpdir(), 'sanwen-test-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const copy = await startTestHarness();
    await exportArchive(harness.database.pool, directory);
    await importArchive(copy.database.pool, directory);
    for (const table of ['securities', 'dividends', 'holidays', 'market_totals']) {
      const sql = `SELECT * FROM history.${table} ORDER BY 1, 2`;
      expect(await copy.queryRows(sql)).toEqual(await harness.queryRows(sql));
    }
  });
});

test('a day in early 2005 takes its P/E from the quotes, its only report', async () => {
  const { services, source, readStockPage } = await startTestHarness();
  await runBackfill(services, { from: '2005-03-01', to: '2005-03-01' });
  expect(source.requests.filter((label) => label.endsWith('2005-03-01'))).toEqual([
    'MI_INDEX TWSE 2005-03-01',
  ]);
  expect((await readStockPage('1101')).valuation.pe).toBe(12.843);
});

test('nothing is published while a year of dividends is missing', async () => {
  const { services, source } = await startTestHarness();
  source.injectFault(/^TWT49U TWSE 2023/, FAULTS.serverError);
  expect(await runBackfill(services, { from: MONDAY })).toMatchObject({
    outcome: 'failed',
    editionCount: 0,
  });
});

test('a repeated backfill reaches the days behind ten that stay broken', async () => {
  const { services, source, readStockPage } = await startTestHarness();
  const range = { from: '2006-02-28', to: '2006-03-16' };
  source.injectFault(/^BWIBBU_d TWSE 2006-03-(0|1[0-4])/, FAULTS.noData);
  await runBackfill(services, range);
  expect((await readStockPage('1101')).valuation.firstDate).toBe('2006-03-15');
  await runBackfill(services, range);
  expect((await readStockPage('1101')).valuation.firstDate).toBe(range.from);
});

test.each([
  ['t163sb04 emerging 2025Q3', 'complete'],
  ['t163sb04 emerging 2025Q2', 'partial'],
  ['t05st09 emerging 2026', 'complete'],
  ['t05st09 emerging 2024', 'partial'],
])('a backfill with no rows from %s is %s', async (label, expectedOutcome) => {
  const { services, source } = await startTestHarness();
  source.injectFault(new RegExp(label), ({ response }) => response.send(ERROR_PAGES.noMopsData));
  expect((await runBackfill(services, { from: MONDAY })).outcome).toBe(expectedOutcome);
});
