import { buildJson, buildTable, HEADERS } from '@sanwen/backend/test/support/sourceReplies';
import { describe, expect, test } from 'vitest';
import { editReply, FAULTS } from '../../server/ingest/faults';
import { MONDAY, prepareMondayEdition, TUESDAY } from './harness';

const startAfterMonday = prepareMondayEdition();

describe('corporate actions', () => {
  const MIXED_DIVIDEND = { code: '1101', exDate: TUESDAY, cashPerShare: 4, stockPerShare: 0.25 };
  const SELECT_DIVIDENDS = `SELECT ex_date, cash_per_share FROM history.dividends WHERE code = '1101'`;

  test('a cash and stock dividend is split by its detail', async () => {
    const { market, runIngest, queryRows } = await startAfterMonday(TUESDAY);
    market.actions.push(MIXED_DIVIDEND);
    await runIngest();
    expect(await queryRows(SELECT_DIVIDENDS)).toEqual([{ ex_date: TUESDAY, cash_per_share: 4 }]);
    expect(await queryRows('SELECT kind, factor FROM history.share_events')).toEqual([
      { kind: 'ex_rights', factor: 0.8 },
    ]);
  });

  test('a detail is requested only once', async () => {
    const { market, runIngest, source } = await startAfterMonday(TUESDAY);
    market.actions.push(MIXED_DIVIDEND);
    await runIngest();
    await runIngest();
    expect(source.requests.filter((label) => label.includes('Detail'))).toHaveLength(1);
  });

  test.each([
    [TUESDAY, MONDAY],
    ['2026-07-01', TUESDAY],
  ])('a failing detail dated %s leaves the edition at %s', async (exDate, expectedDate) => {
    const { market, runIngest, source, readMarketPage } = await startAfterMonday(TUESDAY);
    market.actions.push({ ...MIXED_DIVIDEND, exDate });
    source.injectFault(/Detail/, FAULTS.noData);
    await runIngest();
    expect((await readMarketPage()).asOf).toBe(expectedDate);
  });

  test.each(['NULL', `'2026-07-02'`])(
    'a dated dividend replaces an imported one with ex-date %s',
    async (exDate) => {
      const { market, runIngest, queryRows } = await startAfterMonday(TUESDAY);
      await queryRows(`INSERT INTO history.dividends VALUES ('1101', 2026, ${exDate}, 3)`);
      market.actions.push({ code: '1101', exDate: '2026-07-01', cashPerShare: 3 });
      await runIngest();
      expect(await queryRows(SELECT_DIVIDENDS)).toEqual([
        { ex_date: '2026-07-01', cash_per_share: 3 },
      ]);
    },
  );

  test('an event replaces an imported copy under another date', async () => {
    const { market, runIngest, queryRows } = await startAfterMonday(TUESDAY);
    await queryRows(
      `INSERT INTO history.share_events VALUES ('1101', '${MONDAY}', 'ex_rights', 0.8)`,
    );
    market.actions.push(MIXED_DIVIDEND);
    await runIngest();
    expect(await queryRows('SELECT ex_date FROM history.share_events')).toEqual([
      { ex_date: TUESDAY },
    ]);
  });

  test('declared dividends are stored only where no dated report covers the company', async () => {
    const { queryRows } = await startAfterMonday();
    expect(
      await queryRows(`SELECT DISTINCT market, year, cash_per_share
        FROM history.dividends JOIN history.securities USING (code) WHERE ex_date IS NULL`),
    ).toEqual([{ market: 'emerging', year: 2026, cash_per_share: 2.5 }]);
  });
});

describe('securities', () => {
  const listTuesdayDelisting = editReply(() =>
    buildJson(buildTable(HEADERS.twseDelistings, [['115/08/18', '公司', '5101']])),
  );

  test('a board transfer keeps the stock and its history', async () => {
    const { market, source, runIngest, readStockPage } = await startAfterMonday(TUESDAY);
    market.codes.TWSE.unshift(market.codes.TPEx.shift()!);
    source.injectFault(/^deListed/, listTuesdayDelisting);
    await runIngest();
    expect(await readStockPage('5101')).toMatchObject({
      market: 'TWSE',
      status: 'trading',
      price: { daily: { closes: [102.7, 102.8] } },
    });
  });

  test('a delisted stock keeps its last close', async () => {
    const { market, source, runIngest, readStockPage } = await startAfterMonday(TUESDAY);
    market.codes.TPEx.shift();
    source.injectFault(/^deListed/, listTuesdayDelisting);
    await runIngest();
    expect(await readStockPage('5101')).toMatchObject({ status: 'delisted', closeDate: MONDAY });
  });

  test.each([
    [TUESDAY, 'suspended'],
    ['2026-08-24', 'delisted'],
  ])('a stock that only left the register is, on %s, %s', async (date, status) => {
    const { market, advanceTo, runIngest, readStockPage } = await startAfterMonday();
    market.codes.TPEx.shift();
    advanceTo(date);
    await runIngest();
    expect((await readStockPage('5101')).status).toBe(status);
  });

  test('an unchanged share count keeps its date, so a later event still scales market cap', async () => {
    const { market, runIngest, readStockPage } = await startAfterMonday(TUESDAY);
    market.actions.push({ code: '5101', exDate: TUESDAY, cashPerShare: 0, stockPerShare: 1 });
    await runIngest();
    expect((await readStockPage('5101')).marketCap).toBe(102.8 * 100_000_000);
  });

  test.each([
    ['split', 0.1],
    ['capital_reduction', 2],
  ])('a %s does not scale a share count that was registered before it', async (kind, factor) => {
    const { queryRows, runIngest, readStockPage } = await startAfterMonday(TUESDAY);
    await queryRows(
      `INSERT INTO history.share_events VALUES ('5101', '${TUESDAY}', '${kind}', ${factor})`,
    );
    await runIngest();
    expect((await readStockPage('5101')).marketCap).toBe(102.8 * 50_000_000);
  });

  test('market cap uses the old share count until an announced split takes effect', async () => {
    const { queryRows, runIngest, readStockPage } = await startAfterMonday(TUESDAY);
    await queryRows(`INSERT INTO history.share_events VALUES ('5101', '2026-08-24', 'split', 0.1)`);
    await runIngest();
    expect((await readStockPage('5101')).marketCap).toBe(102.8 * 5_000_000);
  });
});

describe('company reports', () => {
  const SELECT_LATEST_STATEMENT = `SELECT * FROM history.statements WHERE code = '1101' ORDER BY period DESC LIMIT 1`;

  test('a quarter joins three statements and the finance costs', async () => {
    const { queryRows } = await startAfterMonday();
    expect(await queryRows(SELECT_LATEST_STATEMENT)).toMatchObject([
      {
        period: '2026Q2',
        revenue_ytd: 1800,
        total_assets: 5000,
        operating_cash_flow_ytd: 340,
        interest_expense_ytd: 20,
      },
    ]);
  });

  test.each(['t163sb20', 'tifrs'])('a new quarter waits while %s fails', async (report) => {
    const { queryRows, source, runIngest } = await startAfterMonday(TUESDAY);
    await queryRows(`DELETE FROM history.statements WHERE period = '2026Q2'`);
    source.injectFault(new RegExp(`^${report} TWSE 2026Q2`), FAULTS.serverError);
    await runIngest();
    expect(await queryRows(SELECT_LATEST_STATEMENT)).toMatchObject([{ period: '2026Q1' }]);
  });

  test('a truncated filings file is refused', async () => {
    const { source, advanceTo, runIngest } = await startAfterMonday();
    advanceTo('2026-08-24');
    source.injectFault(/^tifrs/, FAULTS.truncatedBody);
    expect((await runIngest()).message).toContain('tifrs TWSE 2026Q2: truncated');
  });

  test('the filings are not downloaded again when no company has filed', async () => {
    const { source, runIngest } = await startAfterMonday(TUESDAY);
    await runIngest();
    expect(source.requests.filter((label) => label.startsWith('tifrs'))).toEqual([]);
  });

  test('a corrected month replaces its revenue', async () => {
    const { queryRows, source, runIngest } = await startAfterMonday(TUESDAY);
    source.injectFault(
      /^t21sc03 TWSE 2026-05/,
      editReply((text) => text.replace('"300"', '"333"')),
    );
    await runIngest();
    expect(
      await queryRows('SELECT code, month FROM history.revenue WHERE revenue_thousand_twd = 333'),
    ).toEqual([{ code: '1101', month: '2026-05' }]);
  });

  test('a moved conference is listed once', async () => {
    const { queryRows, source, runIngest } = await startAfterMonday(TUESDAY);
    source.injectFault(
      /^t100sb02_1/,
      editReply((text) => text.replace('08/28', '08/31')),
    );
    await runIngest();
    expect(
      await queryRows(`SELECT date FROM history.conferences WHERE code = '1101' ORDER BY date`),
    ).toEqual([{ date: '2026-08-31' }, { date: '2026-09-28' }]);
  });
});
