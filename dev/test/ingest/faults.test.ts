import { publishEdition } from '@sanwen/backend/publish/publishEdition';
import { expect, test } from 'vitest';
import { editReply, type Fault, FAULTS } from '../../server/ingest/faults';
import { MONDAY, prepareMondayEdition, TUESDAY } from './harness';

const startAfterMonday = prepareMondayEdition();

const sendMondayAsTuesday: Fault = async ({ request, response, readBody }) => {
  const mondayReply = String(await readBody({ ...request, period: MONDAY }));
  response.send(mondayReply.replace('20260817', '20260818'));
};

test.each<[string, string, Fault, string]>([
  ['a 500', 'MI_INDEX', FAULTS.serverError, 'unavailable'],
  ['a 500', 'FMTQIK', FAULTS.serverError, 'unavailable'],
  ['a dropped connection', 'summary', FAULTS.droppedConnection, 'unavailable'],
  ['a truncated body', 'dailyQuotes', FAULTS.truncatedBody, 'truncated'],
  ['a truncated body', 'TWT49U', FAULTS.truncatedBody, 'truncated'],
  ["another day's reply", 'BWIBBU_d', FAULTS.wrongDay, 'wrong_period'],
  ["Monday's rows under Tuesday's date", 'dailyTrade', sendMondayAsTuesday, 'wrong_period'],
  ['an empty reply', 'T86', FAULTS.noData, 'not_published'],
  ['an empty year of dividends', 'exDailyQ', FAULTS.noData, 'not_published'],
  [
    "half of Monday's rows",
    'peQryDate',
    editReply((text) => text.replace(/"510([1-5])"/g, '"70000$1"')),
    'invalid_rows',
  ],
  [
    'fewer rows than stated',
    'T86',
    editReply((text) => text.replace('"total":10', '"total":11')),
    'truncated',
  ],
  [
    "nets above the day's volume",
    'T86',
    editReply((text) => text.replace('"2,000","-500"', '"9,002,000","-9,000,500"')),
    'wrong_period',
  ],
])(
  '%s from %s changes nothing for users, and the next run completes',
  async (_description, report, fault, outcome) => {
    const { source, runIngest, readStatus, readEditionId, countDayRows, readStockPage } =
      await startAfterMonday(TUESDAY);
    const mondayEditionId = await readEditionId();
    source.injectFault(new RegExp(`^${report} `), fault);
    await runIngest();
    expect((await readStatus()).failures.items[0]).toMatchObject({ report, outcome });
    expect(await readEditionId()).toBe(mondayEditionId);
    expect(await countDayRows(TUESDAY)).toBe(0);

    source.reset();
    expect((await runIngest()).outcome).toBe('complete');
    expect(await readStockPage('1101')).toMatchObject({ asOf: TUESDAY, close: 102.8 });
  },
);

test('a timeout changes nothing for users, and the next run completes', async () => {
  const { source, runIngest, readMarketPage } = await startAfterMonday(TUESDAY);
  const { requestPolicy } = source.options;
  source.options.requestPolicy = { ...requestPolicy, timeoutMs: 2000, retryCount: 0 };
  source.injectFault(/^T86/, FAULTS.timeout);
  expect((await runIngest()).message).toContain('timeout:');
  expect((await readMarketPage()).asOf).toBe(MONDAY);

  source.reset();
  source.options.requestPolicy = requestPolicy;
  await runIngest();
  expect((await readMarketPage()).asOf).toBe(TUESDAY);
});

test('publishing by hand cannot expose a day with a missing report', async () => {
  const { source, runIngest, database } = await startAfterMonday(TUESDAY);
  source.injectFault(/^summary/, FAULTS.noData);
  await runIngest(TUESDAY);
  expect((await publishEdition(database.pool)).asOf).toBe(MONDAY);
});

test('a throttled request is retried', async () => {
  const { source, runIngest } = await startAfterMonday(TUESDAY);
  source.injectFault(/^T86/, FAULTS.throttlePage, 2);
  expect((await runIngest()).outcome).toBe('complete');
});

test.each(['blockPage', 'forbidden'] as const)(
  '%s is the last request of its run',
  async (faultName) => {
    const { source, runIngest } = await startAfterMonday(TUESDAY);
    source.injectFault(/^t21sc03/, FAULTS[faultName]);
    expect((await runIngest()).outcome).toBe('blocked');
    expect(source.requests.findIndex((label) => label.startsWith('t21sc03'))).toBe(
      source.requests.length - 1,
    );
  },
);

test('prices are published before the first company report is requested', async () => {
  const { source, runIngest, readMarketPage } = await startAfterMonday(TUESDAY);
  let asOfDuringRequest;
  source.injectFault(
    /^(des010|t\d)/,
    async (context) => {
      asOfDuringRequest = (await readMarketPage()).asOf;
      FAULTS.serverError(context);
    },
    1,
  );
  await runIngest();
  expect(asOfDuringRequest).toBe(TUESDAY);
});

test('a failed emerging report keeps its last price, with its own date', async () => {
  const { source, runIngest, readStockPage } = await startAfterMonday(TUESDAY);
  source.injectFault(/^des010/, FAULTS.serverError);
  expect((await runIngest()).outcome).toBe('partial');
  expect(await readStockPage('7101')).toMatchObject({
    asOf: TUESDAY,
    closeDate: MONDAY,
    close: 102.7,
  });
});

test('failed company reports keep their last figures', async () => {
  const { source, runIngest, readStockPage } = await startAfterMonday(TUESDAY);
  const { health, revenue } = await readStockPage('1101');
  source.injectFault(/^t(21|163)/, FAULTS.serverError);
  await runIngest();
  expect(await readStockPage('1101')).toMatchObject({ asOf: TUESDAY, health, revenue });
});

test('a run stops requesting a site after five reports have exhausted their four attempts', async () => {
  const { source, runIngest } = await startAfterMonday(TUESDAY);
  const mopsPattern = /^t(05|100|163|21|ifrs)/;
  source.injectFault(mopsPattern, FAULTS.throttlePage);
  await runIngest();
  expect(source.requests.filter((label) => mopsPattern.test(label))).toHaveLength(20);
});
