import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { runBackfill } from '@sanwen/backend/ingest/backfill';
import { runIngest } from '@sanwen/backend/ingest/nightly';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  type Harness,
  MONDAY,
  prepareMondayEdition,
  startTestHarness,
  TUESDAY,
  WEDNESDAY,
} from './harness';

const SCRIPT_PATH = fileURLToPath(new URL('runInChildProcess.ts', import.meta.url));

const startAfterMonday = prepareMondayEdition();

function spawnRun(
  { database, services }: Harness,
  options: { backfill?: object; timeZone?: string } = {},
) {
  const argument = {
    databaseUrl: database.url,
    now: services.clock.now(),
    ingest: services.ingest,
    backfill: options.backfill,
  };
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', SCRIPT_PATH, JSON.stringify(argument)],
    {
      env: { ...process.env, TZ: options.timeZone },
      stdio: 'inherit',
    },
  );
  const exited = once(child, 'exit');
  async function killProcess() {
    child.kill('SIGKILL');
    await exited;
  }
  onTestFinished(killProcess);
  return { exited, killProcess };
}

/** Resolves when a matching request arrives, and leaves it unanswered. */
function holdRequest({ source }: Harness, pattern: RegExp) {
  return new Promise((resolve) => source.injectFault(pattern, resolve, 1));
}

async function expectMondayThenTuesday(harness: Harness) {
  expect(await harness.readStockPage('1101')).toMatchObject({ asOf: MONDAY, close: 102.7 });
  expect((await harness.runIngest()).outcome).toBe('complete');
  expect(await harness.readStockPage('1101')).toMatchObject({ asOf: TUESDAY, close: 102.8 });
}

test('an interruption at any request before publication leaves the day unstored', async () => {
  const harness = await startAfterMonday(TUESDAY);
  const reports =
    'holidaySchedule FMTQIK TWT49U TWTAUU TWTB8U TWTCAU exDailyQ revivt pvChgRslt etfSplitRslt etfRvsRslt MI_INDEX BWIBBU_d T86 BFI82U dailyQuotes peQryDate dailyTrade highlight summary';
  for (const report of reports.split(' ')) {
    const controller = new AbortController();
    harness.source.injectFault(new RegExp(`^${report} `), () => controller.abort(), 1);
    const run = await runIngest({ ...harness.services, signal: controller.signal });
    expect(run, report).toMatchObject({ outcome: 'interrupted', editionCount: 0 });
    expect(await harness.countDayRows(TUESDAY), report).toBe(0);
  }
  await expectMondayThenTuesday(harness);
});

test('a run killed during a request is reported as interrupted, and the next one completes', async () => {
  const harness = await startAfterMonday(TUESDAY);
  const { killProcess } = spawnRun(harness);
  await holdRequest(harness, /^summary/);
  expect((await harness.readStatus()).runs[0]!.outcome).toBe('running');
  await killProcess();
  await vi.waitUntil(
    async () => (await harness.readStatus()).runs[0]!.outcome === 'interrupted',
    20_000,
  );
  await expectMondayThenTuesday(harness);
});

test.each([
  ['storing', 'history.market_totals'],
  ['publishing', 'stock_pages'],
])(
  'a run killed while %s changes nothing for users, and the next one completes',
  async (_phase, table) => {
    const harness = await startAfterMonday(TUESDAY);
    const blocker = await harness.database.pool.connect();
    await blocker.query(`BEGIN; LOCK ${table} IN SHARE MODE`);
    const { killProcess } = spawnRun(harness);
    const selectWaiters = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await vi.waitUntil(async () => (await harness.queryRows(selectWaiters)).length, 50_000);
    await killProcess();
    blocker.release(true);
    await expectMondayThenTuesday(harness);
  },
);

test('a killed backfill resumes, repeating only the request that was in flight', async () => {
  const harness = await startTestHarness();
  const backfill = { from: '2006-03-01', to: '2006-03-08' };
  const { killProcess } = spawnRun(harness, { backfill });
  await holdRequest(harness, /^BWIBBU_d TWSE 2006-03-03/);
  await killProcess();
  expect((await runBackfill(harness.services, backfill)).outcome).toBe('complete');
  const { requests } = harness.source;
  expect(requests.filter((label, index) => requests.indexOf(label) < index)).toEqual([
    'BWIBBU_d TWSE 2006-03-03',
  ]);
});

test.each([
  ['Pacific/Kiritimati', TUESDAY, '21:00'],
  ['Pacific/Pago_Pago', TUESDAY, '18:00'],
  ['Pacific/Auckland', WEDNESDAY, '17:59'],
])('a server in %s, on %s at %s in Taipei, publishes Tuesday', async (timeZone, date, time) => {
  const harness = await startAfterMonday();
  harness.advanceTo(date, time);
  await spawnRun(harness, { timeZone }).exited;
  expect(await harness.readStockPage('1101')).toMatchObject({ asOf: TUESDAY, close: 102.8 });
});
