import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { type PaidStockPage, paidStockPageSchema } from '@sanwen/core';
import Papa from 'papaparse';
import { beforeAll, describe, expect, it } from 'vitest';
import { openRealMarket, REAL_MARKET_TIMEOUT_MS } from '../support/realMarket';
import { getSharedPath, hasSharedData } from '../support/sharedData';

const TOLERANCE = 0.01;

/** Returns the value of `page` that a column of expected.csv describes. */
function getColumnValue(page: PaidStockPage, column: string): unknown {
  if (column === 'healthChecks') {
    if (!page.health.isAvailable) return null;
    return page.health.checks.map((check) => check.status[0]!.toUpperCase()).join('');
  }
  return column
    .split('.')
    .reduce((value, key) => value && Reflect.get(value, key), { ...page, ...page.verdicts });
}

function matchesExpected(actual: unknown, expected: string) {
  if (expected === '') return actual === null;
  return typeof actual === 'number'
    ? Math.abs(actual - Number(expected)) <= TOLERANCE
    : actual === expected;
}

describe.runIf(hasSharedData('market'))('the real market', () => {
  let storedPages: { page: PaidStockPage; rawBytes: number; gzippedBytes: number }[];

  const getPage = (code: string) => storedPages.find(({ page }) => page.code === code)!.page;
  const listCodes = (predicate: (page: PaidStockPage) => boolean) =>
    storedPages.filter(({ page }) => predicate(page)).map(({ page }) => page.code);
  function getYearlyReturn(code: string, year: number) {
    const { yearlyReturns } = getPage(code);
    return yearlyReturns.isAvailable
      ? yearlyReturns.years.find((entry) => entry.year === year)
      : undefined;
  }

  beforeAll(async () => {
    const market = await openRealMarket();
    const { rows } = await market.pool
      .query(
        'SELECT paid_gzipped_json AS body FROM current_edition JOIN stock_pages USING (edition_id)',
      )
      .finally(market.close);
    storedPages = rows.map(({ body }) => {
      const json = gunzipSync(body);
      return {
        page: JSON.parse(json.toString()),
        rawBytes: json.length,
        gzippedBytes: body.length,
      };
    });
  }, REAL_MARKET_TIMEOUT_MS);

  it('matches the reference values within 0.01', () => {
    const csv = readFileSync(getSharedPath('expected.csv'), 'utf8');
    const rows = Papa.parse<Record<string, string>>(csv, {
      header: true,
      skipEmptyLines: true,
    }).data;
    const comparisons = rows.flatMap(({ code, ...columns }) =>
      Object.entries(columns).map(([column, expected]) => ({
        code,
        column,
        expected,
        actual: getColumnValue(getPage(code!), column),
      })),
    );
    expect(rows).toHaveLength(19);
    expect(
      comparisons.filter(({ actual, expected }) => !matchesExpected(actual, expected)),
    ).toEqual([]);
  });

  it('gives all 2,860 securities a schema-valid page', () => {
    expect(listCodes((page) => !paidStockPageSchema.safeParse(page).success)).toEqual([]);
    expect(storedPages).toHaveLength(2860);
  });

  it('keeps every page within 25 KB gzipped and 100 KB raw', () => {
    expect(Math.max(...storedPages.map((stored) => stored.gzippedBytes))).toBeLessThan(25_000);
    expect(Math.max(...storedPages.map((stored) => stored.rawBytes))).toBeLessThan(100_000);
  });

  it('invents no zero price, P/E or market cap', () => {
    const codes = listCodes(({ close, ma120, low60, tenYearLow, marketCap, price, valuation }) =>
      [
        close,
        ma120,
        low60,
        tenYearLow,
        marketCap,
        ...(price.isAvailable ? price.daily.closes : []),
        ...(valuation.isAvailable ? valuation.series.values : []),
      ].includes(0),
    );
    expect(codes).toEqual([]);
  });

  it('opens the 31 securities without prices with no close', () => {
    expect(listCodes((page) => page.status === 'no_prices' && page.close === null)).toHaveLength(
      31,
    );
  });

  it('does not read late emerging data as a suspension', () => {
    expect(listCodes((page) => page.market === 'emerging' && page.status !== 'trading')).toEqual(
      [],
    );
  });

  it('leaves the 60-day flows of TPEx ETFs incomplete', () => {
    expect(
      listCodes((page) => page.market === 'TPEx' && page.kind === 'etf' && page.inst60 !== null),
    ).toEqual([]);
    expect(getPage('00679B').inst20).not.toBeNull();
  });

  it.each([
    ['1589', { status: 'suspended', closeDate: '2026-04-02' }],
    ['2888', { status: 'delisted', institutions: { reason: 'delisted' } }],
    ['2881', { healthCaveat: 'financial' }],
    ['3595', { healthCaveat: 'limited_data', valuation: { reason: 'emerging' } }],
    ['1101', { valuation: { noPercentileReason: 'not_published' } }],
    ['2330', { valuation: { coverage: 'incomplete' }, tenYear: { isLessThanTenYears: false } }],
    ['7769', { valuation: { isShortHistory: true }, tenYear: { isLessThanTenYears: true } }],
    [
      '0050',
      { price: { marks: [{ date: '2025-06-18', kind: 'split' }] }, revenue: { reason: 'fund' } },
    ],
  ])('describes %s as %j', (code, expected) => {
    expect(getPage(code)).toMatchObject(expected);
  });

  it('gives 0050 a positive return in 2025, the year of its split', () => {
    expect(getYearlyReturn('0050', 2025)?.priceChangePct).toBeGreaterThan(0);
  });

  it("sums 2330's dividends of 2019 to 12.5", () => {
    expect(getYearlyReturn('2330', 2019)?.dividendPerShare).toBe(12.5);
  });
});
