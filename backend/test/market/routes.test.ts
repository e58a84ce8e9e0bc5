import { marketEndpoints } from '@sanwen/core';
import request from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { writeHistory } from '../../src/history/writer';
import { mountMarketRoutes } from '../../src/market/routes';
import { createScratchDatabase, type ScratchDatabase } from '../support/scratchDatabase';
import { createTestApi, createTestServices } from '../support/testApi';
import { publishTestMarket, repeatValue, type TestStock } from '../support/testMarket';
import { signInTestUser } from '../support/testUser';

const STOCKS: TestStock[] = [
  {
    code: '2330',
    closes: [...repeatValue(1000, 299), 1010],
    pe: [...repeatValue(20, 299), 27],
    flows: [...repeatValue({}, 17), ...repeatValue({ foreign: 2000 }, 3)],
  },
  {
    code: '2603',
    industry: '航運',
    closes: [...repeatValue(200, 299), 195],
    pe: [...repeatValue(20, 299), 5],
    flows: repeatValue({ foreign: -3000, trust: 1000 }, 20),
    dividends: [
      { year: 2026, exDate: '2026-08-21', cashPerShare: 10 },
      { year: 2026, exDate: '2026-08-25', cashPerShare: 2 },
    ],
  },
  { code: '7769', closes: [50, 49], pe: [30, 40] },
  { code: '1589', closes: [10, 11, null] },
  { code: '3595', market: 'emerging', closes: [10, 11] },
  {
    code: '2888',
    delistedDate: '2026-08-20',
    closes: [...repeatValue(10, 298), null, null],
    pe: repeatValue(10, 300),
    flows: [{ foreign: 900_000 }, null, null],
  },
];

const PUBLIC_PATHS = [
  ['/market/today', marketEndpoints.getMarketToday],
  ['/rankings', marketEndpoints.getRanking],
  ['/flows/industry', marketEndpoints.getIndustryFlows],
  [encodeURI('/flows/industry/航運'), marketEndpoints.getIndustryStocks],
  ['/summary', marketEndpoints.getSummary],
  ['/summary/streaks', marketEndpoints.getNewStreaks],
] as const;

let database: ScratchDatabase;
let services: ReturnType<typeof createTestServices>;

function getPath(path: string) {
  return request(createTestApi(services, mountMarketRoutes)).get(path);
}

async function getPathAsTier(tier: 'free' | 'plus' | 'pro', path: string) {
  const { token } = await signInTestUser(services, tier);
  return getPath(path).auth(token, { type: 'bearer' });
}

beforeAll(async () => {
  database = await createScratchDatabase();
  services = createTestServices(database.pool);
});

afterAll(() => database.drop());

describe('before the first edition', () => {
  it.each(PUBLIC_PATHS)('%s answers no_edition', async (path) => {
    const response = await getPath(path);
    expect([response.status, response.body.error.code]).toEqual([404, 'no_edition']);
  });
});

describe('with an edition', () => {
  beforeAll(async () => {
    await writeHistory(database.pool, 'real', (writer) =>
      writer.upsertRows('indexDays', [
        { date: '2026-08-20', close: 20_000 },
        { date: '2026-08-21', close: 20_200 },
      ]),
    );
    await publishTestMarket(database.pool, STOCKS);
  });

  it.each(PUBLIC_PATHS)('%s matches its schema without a filter', async (path, endpoint) => {
    const { body } = await getPath(path);
    expect(endpoint.response.parse(body)).toEqual({ ...body, asOf: '2026-08-21', isSample: false });
  });

  it.each(PUBLIC_PATHS)('%s answers 304 to its own ETag', async (path) => {
    const { headers } = await getPath(path);
    expect((await getPath(path).set('If-None-Match', headers.etag!)).status).toBe(304);
  });

  it('quotes the index with its change', async () => {
    const { body } = await getPath('/market/today');
    expect(body.index).toMatchObject({ close: 20_200, change: 200, changePct: 1 });
  });

  it('counts breadth against the reference price, on the two main boards', async () => {
    const { body } = await getPath('/market/today');
    expect(body.breadth).toEqual({ advancers: 2, decliners: 1, unchanged: 0 });
  });

  it('labels derived institutional totals as an estimate', async () => {
    const { body } = await getPath('/market/today');
    expect(body.instTotals).toEqual({
      foreign: 2000 * 1010 - 3000 * 195,
      trust: 1000 * 195,
      dealer: 0,
      isEstimate: true,
    });
  });

  it("previews the next week's events", async () => {
    const { body } = await getPath('/market/today');
    expect(body.calendar.highlights).toMatchObject([{ code: '2603', date: '2026-08-25' }]);
  });

  it('applies every ranking filter', async () => {
    const { body } = await getPath(
      '/rankings?type=sell_streak&investor=all&window=5&metric=amount&etfs=exclude',
    );
    expect(body.rows).toMatchObject([
      { code: '2603', streakDays: -20, netShares: -10_000, netAmount: -2000 * (4 * 200 + 195) },
    ]);
  });

  it('leaves a delisted stock out of the rankings', async () => {
    expect((await getPath('/rankings?window=5')).body.rows).toMatchObject([{ code: '2330' }]);
  });

  it('lists the stocks behind an industry', async () => {
    const { body } = await getPath(encodeURI('/flows/industry/航運?investor=trust'));
    expect(body).toMatchObject({ netFlow: 195_000, stocks: [{ code: '2603', netShares: 1000 }] });
  });

  it('answers 404 for an unknown industry', async () => {
    expect((await getPath('/flows/industry/unknown')).status).toBe(404);
  });

  it('lists the new streaks', async () => {
    const { body } = await getPath('/summary/streaks');
    expect(body.foreign).toMatchObject({
      buying: [{ code: '2330', netShares: 6000 }],
      selling: [],
    });
  });

  it.each([
    ['/rankings?type=gainers', 'type'],
    ['/rankings?investor=retail', 'investor'],
    ['/rankings?window=7', 'window'],
    ['/rankings?window=1&window=5', 'window'],
    ['/rankings?metric=%00', 'metric'],
    ['/rankings?etfs=maybe', 'etfs'],
    ['/rankings?sector=x', 'sector'],
    ['/rankings/pro?list=best', 'list'],
    ['/rankings/pro?page=0', 'page'],
    ['/rankings/pro?page=1e99', 'page'],
    ['/flows/industry?window=', 'window'],
    ['/flows/industry/%00', 'industry'],
    ['/summary?date=2026-02-30', 'date'],
    ['/summary/streaks?date=0000-01-01', 'date'],
  ])('%s answers 400 and names %s', async (path, parameter) => {
    const response = await getPathAsTier('pro', path);
    expect(response.status).toBe(400);
    expect(response.body.error.message).toContain(parameter);
  });

  it('refuses the Pro lists without a session', async () => {
    expect((await getPath('/rankings/pro')).status).toBe(401);
  });

  it.each(['free', 'plus'] as const)('refuses the Pro lists to the %s tier', async (tier) => {
    const response = await getPathAsTier(tier, '/rankings/pro');
    expect(response.status).toBe(402);
    expect(response.body).toEqual({ error: expect.objectContaining({ code: 'upgrade_required' }) });
  });

  it('leaves short histories and delisted stocks out of the P/E lists', async () => {
    const { body } = await getPathAsTier('pro', '/rankings/pro?list=highest_pe_percentile');
    expect(body.rows).toMatchObject([
      { rank: 1, code: '2330', value: 100, secondaryValue: 27 },
      { rank: 2, code: '2603', value: 0, secondaryValue: 5 },
    ]);
  });

  it('answers a page past the end with no rows', async () => {
    const { body } = await getPathAsTier('pro', '/rankings/pro?page=9');
    expect(body).toMatchObject({ page: 9, pageCount: 1, totalCount: 2, rows: [] });
  });
});
