import { describe, expect, test } from 'vitest';
import { editReply, FAULTS } from '../../server/ingest/faults';
import { MONDAY, prepareMondayEdition, TUESDAY, WEDNESDAY } from './harness';

const startAfterMonday = prepareMondayEdition();

test('a first run stores every kind of fact', async () => {
  const { readStatus } = await startAfterMonday();
  expect(await readStatus()).toMatchObject({
    isCurrent: true,
    runs: [{ outcome: 'complete', message: null }],
    latestPeriods: {
      prices: MONDAY,
      emergingPrices: MONDAY,
      pe: MONDAY,
      flows: MONDAY,
      revenue: '2026-07',
      statements: '2026Q2',
    },
  });
});

test("a stock's page joins its listing, profile and quote", async () => {
  const { readStockPage } = await startAfterMonday();
  expect(await readStockPage('5101')).toMatchObject({
    market: 'TPEx',
    industry: '水泥',
    nameEn: 'CO5101',
    close: 102.7,
    marketCap: 5_135_000_000,
  });
});

describe('the 21:00 run', () => {
  test('fetches the day again but publishes nothing if it is unchanged', async () => {
    const { advanceTo, runIngest, source } = await startAfterMonday();
    advanceTo(MONDAY, '21:00');
    expect(await runIngest()).toMatchObject({ outcome: 'complete', editionCount: 0 });
    expect(source.requests).toContain(`T86 TWSE ${MONDAY}`);
  });

  test('publishes a revised figure', async () => {
    const { advanceTo, runIngest, source, readStockPage } = await startAfterMonday();
    advanceTo(MONDAY, '21:00');
    source.injectFault(
      /^T86/,
      editReply((text) => text.replace('"2,000","-500"', '"2,500","-1,000"')),
    );
    await runIngest();
    expect((await readStockPage('1101')).institutions.daily.trust.at(-1)).toBe(2500);
  });

  test('removes a flow that the revised report withdraws', async () => {
    const { advanceTo, runIngest, source, readStockPage } = await startAfterMonday();
    advanceTo(MONDAY, '21:00');
    source.injectFault(
      /^T86/,
      editReply((text) => text.replace('"1101"', '"031101"')),
    );
    await runIngest();
    expect((await readStockPage('1101')).institutions.daily.trust.at(-1)).toBe(0);
  });
});

describe('after downtime', () => {
  test('a run stores every missed day, across a month end', async () => {
    const { advanceTo, runIngest, readStockPage } = await startAfterMonday();
    advanceTo('2026-09-01');
    await runIngest();
    expect((await readStockPage('1101')).price.daily.closes).toHaveLength(12);
  });

  test('a failing day holds back the days after it', async () => {
    const { advanceTo, runIngest, source, readMarketPage } = await startAfterMonday();
    advanceTo('2026-08-20');
    source.injectFault(new RegExp(`^T86 TWSE ${WEDNESDAY}`), FAULTS.serverError);
    expect((await runIngest()).outcome).toBe('failed');
    expect((await readMarketPage()).asOf).toBe(TUESDAY);
  });

  test('naming a later day passes over a failing one, which status lists', async () => {
    const { advanceTo, runIngest, source, readStatus } = await startAfterMonday();
    advanceTo('2026-08-20');
    source.injectFault(new RegExp(`^T86 TWSE ${TUESDAY}`), FAULTS.serverError);
    await runIngest('2026-08-20');
    expect(await readStatus()).toMatchObject({
      isCurrent: true,
      missingDays: { items: [TUESDAY] },
    });
  });

  test('a later run fills a day that was passed over', async () => {
    const { advanceTo, runIngest, source, readStatus } = await startAfterMonday();
    advanceTo('2026-08-20');
    source.injectFault(new RegExp(`^T86 TWSE ${TUESDAY}`), FAULTS.serverError);
    await runIngest('2026-08-20');
    source.reset();
    await runIngest();
    expect((await readStatus()).missingDays.count).toBe(0);
  });
});

describe('a day without trading', () => {
  test('is closed if the schedule lists it', async () => {
    const { advanceTo, runIngest, market, readStatus } = await startAfterMonday();
    market.holidays.push(TUESDAY);
    advanceTo(TUESDAY);
    expect((await runIngest()).outcome).toBe('closed');
    expect(await readStatus()).toMatchObject({ expectedDate: MONDAY, isCurrent: true });
  });

  test('is not called closed on the night of a typhoon', async () => {
    const { advanceTo, runIngest, market } = await startAfterMonday();
    market.typhoonDates.push(TUESDAY);
    advanceTo(TUESDAY, '21:00');
    expect(await runIngest()).toMatchObject({ outcome: 'not_published', editionCount: 0 });
  });

  test('is neither requested nor missing once trading resumes after a typhoon', async () => {
    const { advanceTo, runIngest, market, source, readStatus } = await startAfterMonday();
    market.typhoonDates.push(TUESDAY);
    advanceTo(WEDNESDAY);
    await runIngest();
    expect(source.requests.filter((label) => label.includes(TUESDAY))).toEqual([]);
    expect(await readStatus()).toMatchObject({ isCurrent: true, missingDays: { count: 0 } });
  });

  test("passes a typhoon day's dividend on to the next day's change", async () => {
    const { advanceTo, runIngest, market, readStockPage } = await startAfterMonday();
    market.typhoonDates.push(TUESDAY);
    market.actions.push({ code: '1101', exDate: TUESDAY, cashPerShare: 1 });
    advanceTo(WEDNESDAY);
    await runIngest();
    expect(await readStockPage('1101')).toMatchObject({ close: 102.9, change: 1.2 });
  });
});
