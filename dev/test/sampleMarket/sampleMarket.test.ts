import { findHistoryOrigin } from '@sanwen/backend/history/writer';
import { publishEdition } from '@sanwen/backend/publish/publishEdition';
import {
  createScratchDatabase,
  type ScratchDatabase,
} from '@sanwen/backend/test/support/scratchDatabase';
import type { StockHeader } from '@sanwen/core';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { loadSampleMarket, SAMPLE_CODES } from '../../sampleMarket';

const END_DATE = '2026-10-21';
const PREVIOUS_DATE = '2026-10-20';

let database: ScratchDatabase;
let previousHeaders: Record<string, StockHeader>;
let headers: Record<string, StockHeader>;

async function queryValue(text: string, ...values: unknown[]) {
  return (await database.pool.query({ text, values, rowMode: 'array' })).rows[0]![0];
}

async function publishHeaders(date: string) {
  const { id } = await publishEdition(database.pool, { date });
  return queryValue(
    'SELECT json_object_agg(code, header) FROM stock_pages WHERE edition_id = $1',
    id,
  );
}

beforeAll(async () => {
  database = await createScratchDatabase();
  await loadSampleMarket(database.pool, { endDate: END_DATE, securityCount: 300 });
  previousHeaders = await publishHeaders(PREVIOUS_DATE);
  headers = await publishHeaders(END_DATE);
});
afterAll(() => database.drop());

it('is marked as sample history', async () => {
  expect(await findHistoryOrigin(database.pool)).toBe('sample');
});

it('gives a well-known stock history from 2005 to the end date', async () => {
  const sql = `SELECT min(date) || ' ' || max(date) FROM history.prices WHERE code = '2330'`;
  expect(await queryValue(sql)).toBe(`2005-01-03 ${END_DATE}`);
});

describe('scenarios', () => {
  it('has a P/E of 27 with 82% of earlier days below it', async () => {
    const result = await database.pool.query(
      `SELECT max(pe) FILTER (WHERE date = $2) AS pe,
              avg((pe < 27)::integer::float) FILTER (WHERE date < $2) AS share
       FROM history.pe WHERE code = $1`,
      [SAMPLE_CODES.expensive, END_DATE],
    );
    expect(result.rows).toEqual([{ pe: 27, share: expect.closeTo(0.82, 3) }]);
  });

  it.each<[keyof typeof SAMPLE_CODES, object]>([
    ['lossMaker', { verdicts: { valuation: null } }],
    ['bank', { healthCaveat: 'financial' }],
    ['tpex', { market: 'TPEx' }],
    ['etf', { kind: 'etf', healthPassed: null }],
    ['emerging', { market: 'emerging', healthCaveat: 'limited_data' }],
    ['suspended', { status: 'suspended' }],
    ['delisted', { status: 'delisted' }],
  ])('publishes %s as %o', (scenario, expectedFields) => {
    expect(headers[SAMPLE_CODES[scenario]]).toMatchObject(expectedFields);
  });

  it.each([
    ['newlyExpensive', 'valuation', 'fair', 'expensive'],
    ['newlyCheap', 'valuation', 'fair', 'cheap'],
    ['newlyBought', 'institutions', 'mixed', 'buying'],
    ['newlySold', 'institutions', 'mixed', 'selling'],
  ] as const)(
    'turns %s in %s from %s to %s on the last day',
    (scenario, question, before, after) => {
      const code = SAMPLE_CODES[scenario];
      const verdicts = [previousHeaders, headers].map((byCode) => byCode[code]!.verdicts[question]);
      expect(verdicts).toEqual([before, after]);
    },
  );

  it('gives the new listing 12 bars', async () => {
    const sql = 'SELECT count(*) FROM history.prices WHERE code = $1';
    expect(await queryValue(sql, SAMPLE_CODES.newListing)).toBe(12);
  });

  it.each([
    ['2412', 1],
    [SAMPLE_CODES.etf, 2],
    [SAMPLE_CODES.expensive, 4],
    [SAMPLE_CODES.monthlyDividendEtf, 12],
  ])('pays the dividend of %s in %i parts a year', async (code, expectedCount) => {
    const sql = 'SELECT count(*) FROM history.dividends WHERE code = $1 AND year = 2025';
    expect(await queryValue(sql, code)).toBe(expectedCount);
  });

  it.each([
    ['dividends', 'ex_date'],
    ['conferences', 'date'],
  ])('has %s in the coming week', async (table, column) => {
    const sql = `SELECT count(*) FROM history.${table} WHERE code = $1 AND ${column} - $2::date BETWEEN 1 AND 7`;
    expect(await queryValue(sql, SAMPLE_CODES.expensive, END_DATE)).toBe(1);
  });
});

it.each(['valuation', 'institutions', 'health'] as const)(
  'gives each of the three %s verdicts to more than a twentieth of the stocks',
  (question) => {
    const verdicts = Object.values(headers).flatMap((header) => header.verdicts[question] ?? []);
    const commonVerdicts = [...new Set(verdicts)].filter(
      (verdict) => verdicts.filter((other) => other === verdict).length > verdicts.length / 20,
    );
    expect(commonVerdicts).toHaveLength(3);
  },
);

describe('consistency', () => {
  it.each([
    [
      'the range of a bar contains its open and close',
      'SELECT low > 0 AND low <= least(open, close) AND high >= greatest(open, close) FROM history.prices',
    ],
    [
      'stock prices lie on the tick grid',
      `SELECT close::numeric % (ARRAY[0.01, 0.05, 0.1, 0.5, 1, 5])
                [width_bucket(close, ARRAY[0, 10, 50, 100, 500, 1000]::float[])] = 0
       FROM history.prices JOIN history.securities USING (code) WHERE kind = 'stock'`,
    ],
    [
      'no price moves more than 10% from its reference',
      `SELECT high <= 1.100001 * reference AND low >= 0.899999 * reference FROM (
         SELECT high, low, coalesce(factor, 1) * (
           lag(close) OVER (PARTITION BY prices.code ORDER BY date) - coalesce(cash_per_share, 0)
         ) AS reference
         FROM history.prices
         LEFT JOIN history.dividends ON (dividends.code, dividends.ex_date) = (prices.code, date)
         LEFT JOIN history.share_events events ON (events.code, events.ex_date) = (prices.code, date)
       ) AS bars`,
    ],
    [
      'nothing trades on a weekend or holiday',
      `SELECT extract(isodow FROM date) <= 5 AND name IS NULL
       FROM history.prices LEFT JOIN history.holidays USING (date)`,
    ],
    [
      'P/E is market cap over the profit last filed',
      `SELECT abs(pe - close * shares_outstanding / (1000 * net_income_ytd)) < 0.001 * pe + 0.005
       FROM history.pe JOIN history.prices USING (code, date)
       JOIN history.securities USING (code) JOIN history.statements USING (code)
       WHERE date = '2026-04-15' AND period = '2025Q4'
         AND code NOT IN (SELECT code FROM history.share_events)`,
    ],
    [
      'monthly revenue adds up to the yearly statement',
      `SELECT abs(sum(revenue_thousand_twd) - revenue_ytd) <= 12
       FROM history.revenue JOIN history.statements USING (code)
       WHERE month LIKE '2025-%' AND period = '2025Q4' GROUP BY code, revenue_ytd`,
    ],
    [
      'net institutional flow is within volume',
      `SELECT abs(foreign_net_shares + trust_net_shares + dealer_net_shares) <= volume_shares
       FROM history.flows JOIN history.prices USING (code, date)`,
    ],
    [
      'market totals count every traded stock',
      `SELECT count(*) = min(advancers + decliners + unchanged)
       FROM history.prices JOIN history.securities USING (code)
       JOIN history.market_totals USING (date, market) WHERE kind = 'stock' GROUP BY date, market`,
    ],
    [
      'an index fund follows the index',
      `SELECT corr(prices.close, index_days.close) > 0.99
       FROM history.prices JOIN history.index_days USING (date) WHERE code = '006208'`,
    ],
  ])('%s', async (_description, conditionSql) => {
    const sql = `SELECT bool_and(holds) FROM (${conditionSql}) AS checks (holds)`;
    expect(await queryValue(sql)).toBe(true);
  });
});
