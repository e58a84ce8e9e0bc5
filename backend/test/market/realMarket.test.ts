/** Compares the published market figures with SQL that reads history directly. */
import { INVESTOR_FILTERS, MARKET_WINDOWS, marketEndpoints, type ProListRow } from '@sanwen/core';
import request from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { mountMarketRoutes } from '../../src/market/routes';
import { openRealMarket, REAL_MARKET_TIMEOUT_MS, type RealMarket } from '../support/realMarket';
import { hasSharedData } from '../support/sharedData';
import { createTestApi, createTestServices } from '../support/testApi';
import { signInTestUser } from '../support/testUser';

const NET_SHARES_SQL = {
  foreign: 'foreign_net_shares',
  trust: 'trust_net_shares',
  dealer: 'dealer_net_shares',
  all: '(foreign_net_shares + trust_net_shares + dealer_net_shares)',
};

const LISTED_SQL = `(SELECT * FROM history.securities
  WHERE market <> 'emerging' AND coalesce(delisted_date > '2026-08-21', true)) listed`;

function buildWindowTotalsSql(investor: keyof typeof NET_SHARES_SQL, window: number) {
  const net = NET_SHARES_SQL[investor];
  return `
    SELECT code, kind, industry, sum(${net})::bigint AS "netShares",
           floor(sum(${net} * close::numeric) + 0.5)::bigint AS "netAmount"
    FROM history.flows JOIN ${LISTED_SQL} USING (code)
    LEFT JOIN LATERAL (SELECT close FROM history.prices
                       WHERE code = flows.code AND date <= flows.date
                       ORDER BY date DESC LIMIT 1) bar ON true
    WHERE date IN (SELECT date FROM history.index_days ORDER BY date DESC LIMIT ${window})
    GROUP BY code, kind, industry`;
}

/** A flow belongs to the streak when no market day lies between it and the later flows of its sign. */
function buildStreaksSql(investor: keyof typeof NET_SHARES_SQL, sign: number) {
  return `
    SELECT code, count(*) AS day_count FROM (
      SELECT code, day_number, row_number() OVER (PARTITION BY code ORDER BY date DESC) AS row_number
      FROM history.flows JOIN ${LISTED_SQL} USING (code)
      JOIN (SELECT date, row_number() OVER (ORDER BY date DESC) AS day_number
            FROM history.index_days) days USING (date)
      WHERE sign(${NET_SHARES_SQL[investor]}) = ${sign}
    ) numbered WHERE day_number = row_number GROUP BY code`;
}

const FLOW_FILTERS = INVESTOR_FILTERS.flatMap((investor) =>
  MARKET_WINDOWS.map((window) => ({ investor, window })),
);

describe.runIf(hasSharedData('market'))('market figures on real history', () => {
  let market: RealMarket;
  let api: ReturnType<typeof createTestApi>;
  let proToken: string;

  async function getBody(path: string, query: object = {}) {
    return (await request(api).get(path).query(query).auth(proToken, { type: 'bearer' })).body;
  }

  async function queryRows(sql: string) {
    return (await market.pool.query(sql)).rows;
  }

  async function getProListRows(list: string) {
    const rows: ProListRow[] = [];
    const { pageCount } = await getBody('/rankings/pro', { list });
    for (let page = 1; page <= pageCount; page++) {
      rows.push(...(await getBody('/rankings/pro', { list, page })).rows);
    }
    return rows;
  }

  beforeAll(async () => {
    market = await openRealMarket();
    const services = createTestServices(market.pool);
    api = createTestApi(services, mountMarketRoutes);
    proToken = (await signInTestUser(services, 'pro')).token;
  }, REAL_MARKET_TIMEOUT_MS);

  afterAll(() => market.close());

  it.each(FLOW_FILTERS)('ranks $investor net buying over $window days by lots', async (filters) => {
    const expected = await queryRows(
      `SELECT code, "netShares" FROM (${buildWindowTotalsSql(filters.investor, filters.window)}) totals
       WHERE "netShares" > 0 ORDER BY "netShares" DESC, code LIMIT 50`,
    );
    expect(expected).toHaveLength(50);
    expect((await getBody('/rankings', filters)).rows).toMatchObject(expected);
  });

  it.each(FLOW_FILTERS)('ranks $investor net selling over $window days by NT$', async (filters) => {
    const expected = await queryRows(
      `SELECT code FROM (${buildWindowTotalsSql(filters.investor, filters.window)}) totals
       WHERE "netAmount" < 0 AND kind <> 'etf' ORDER BY "netAmount", code LIMIT 50`,
    );
    const query = { ...filters, type: 'net_sell', metric: 'amount', etfs: 'exclude' };
    expect((await getBody('/rankings', query)).rows).toMatchObject(expected);
  });

  describe.each([
    ['buy_streak', 'buying', 1],
    ['sell_streak', 'selling', -1],
  ] as const)('%s', (type, direction, sign) => {
    it.each(INVESTOR_FILTERS)('ranks %s by streak length', async (investor) => {
      const expected = await queryRows(
        `SELECT code, ${sign} * day_count AS "streakDays"
         FROM (${buildStreaksSql(investor, sign)}) streaks
         JOIN (${buildWindowTotalsSql(investor, 1)}) totals USING (code)
         ORDER BY day_count DESC, abs("netShares") DESC, code LIMIT 50`,
      );
      expect((await getBody('/rankings', { type, investor })).rows).toMatchObject(expected);
    });

    it('counts the foreign streaks that reached three days', async () => {
      const [expected] = await queryRows(
        `SELECT count(*) FROM (${buildStreaksSql('foreign', sign)}) streaks WHERE day_count = 3`,
      );
      expect((await getBody('/summary')).newStreakCounts.foreign[direction]).toBe(expected.count);
    });
  });

  it.each(FLOW_FILTERS)('sums $investor flow over $window days by industry', async (filters) => {
    const rows = await queryRows(
      `SELECT industry, sum("netAmount")::bigint AS "netFlow"
       FROM (${buildWindowTotalsSql(filters.investor, filters.window)}) totals
       WHERE kind = 'stock' GROUP BY industry`,
    );
    // Each stock's amount is rounded to NT$1, and floating point may round a half the other way.
    const expected = rows.map(({ industry, netFlow }) =>
      expect.objectContaining({ industry, netFlow: expect.closeTo(netFlow, -2) }),
    );
    const { industries } = await getBody('/flows/industry', filters);
    expect(industries).toHaveLength(rows.length);
    expect(industries).toEqual(expect.arrayContaining(expected));
  });

  it('has cap shares that sum to 100%', async () => {
    const reply = marketEndpoints.getIndustryFlows.response.parse(await getBody('/flows/industry'));
    expect(reply.industries.reduce((total, row) => total + row.capShare, 0)).toBeCloseTo(100, 8);
  });

  it('lists every 20-day foreign net buy in the Pro list', async () => {
    const expected = await queryRows(
      `SELECT code, "netShares" AS value FROM (${buildWindowTotalsSql('foreign', 20)}) totals
       WHERE "netShares" > 0 ORDER BY "netShares" DESC, code`,
    );
    expect(await getProListRows('foreign_net_buy_20d')).toMatchObject(expected);
  });

  it('lists exactly the listed companies with a health verdict', async () => {
    const expected = await queryRows(
      `SELECT code FROM stock_pages JOIN current_edition USING (edition_id)
       WHERE header #>> '{verdicts,health}' IS NOT NULL AND header ->> 'status' <> 'delisted'
       ORDER BY code`,
    );
    const codes = (await getProListRows('most_health_checks')).map((row) => row.code);
    expect(codes.sort()).toEqual(expected.map((row) => row.code));
  });

  it('keeps a newly listed stock out of the P/E lists', async () => {
    const codes = (await getProListRows('highest_pe_percentile')).map((row) => row.code);
    expect(codes).toContain('2330');
    expect(codes).not.toContain('7769');
  });
});
