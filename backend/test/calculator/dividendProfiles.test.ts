import { dividendProfileSchema } from '@sanwen/core';
import type pg from 'pg';
import request from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { mountCalculatorRoutes } from '../../src/calculator/routes';
import { openRealMarket, REAL_MARKET_TIMEOUT_MS } from '../support/realMarket';
import { createScratchDatabase, type ScratchDatabase } from '../support/scratchDatabase';
import { hasSharedData } from '../support/sharedData';
import { createTestApi, createTestServices } from '../support/testApi';
import { publishTestMarket } from '../support/testMarket';

function requestProfile(pool: pg.Pool, code: string) {
  const api = createTestApi(createTestServices(pool), mountCalculatorRoutes);
  return request(api).get(`/stocks/${code}/dividends`);
}

describe('GET /stocks/:code/dividends', () => {
  let database: ScratchDatabase;

  beforeAll(async () => {
    database = await createScratchDatabase();
    await publishTestMarket(database.pool, [
      {
        code: '9001',
        dividends: [
          { year: 2025, exDate: '2025-12-10', cashPerShare: 8 },
          { year: 2026, exDate: '2026-06-10', cashPerShare: 2.5 },
        ],
        shareEvents: [{ exDate: '2026-03-02', kind: 'split', factor: 0.25 }],
      },
      { code: '9002' },
    ]);
  });
  afterAll(() => database.drop());

  it('gives a signed-out caller the close and the split-adjusted year of payouts', async () => {
    const response = await requestProfile(database.pool, '9001').expect(200);
    expect(dividendProfileSchema.parse(response.body)).toMatchObject({
      close: 100,
      latest: { cashPerShare: 4.5, payoutsPerYear: 2, usualExMonths: [6, 12] },
    });
  });

  it('gives null, not zero, for a stock without dividends', async () => {
    const response = await requestProfile(database.pool, '9002').expect(200);
    expect(response.body).toMatchObject({ close: 100, latest: null, history: null });
  });

  it('refuses an unknown code', async () => {
    const response = await requestProfile(database.pool, '9999').expect(404);
    expect(response.body.error.code).toBe('stock_not_found');
  });
});

describe.runIf(hasSharedData('market'))('dividend profiles of the real market', () => {
  let market: Awaited<ReturnType<typeof openRealMarket>>;

  beforeAll(async () => {
    market = await openRealMarket();
  }, REAL_MARKET_TIMEOUT_MS);
  afterAll(() => market.close());

  it.each([
    ['2412', { cashPerShare: 5.2, payoutsPerYear: 1, usualExMonths: [7] }],
    ['0050', { cashPerShare: 1.6, payoutsPerYear: 2, usualExMonths: [1, 7] }],
    ['2330', { cashPerShare: 22, payoutsPerYear: 4, usualExMonths: [3, 6, 9, 12] }],
    ['00907', { payoutsPerYear: 6, usualExMonths: [2, 4, 6, 8, 10, 12] }],
    ['00929', { cashPerShare: 1.93, payoutsPerYear: 12 }],
  ])('prefills %s with %o', async (code, expected) => {
    expect((await requestProfile(market.pool, code)).body.latest).toMatchObject(expected);
  });

  it("adjusts 0050's lowest year, 3.4 as paid in 2021, for its four-for-one split", async () => {
    const { history } = (await requestProfile(market.pool, '0050')).body;
    expect(history.lowest).toEqual({ year: 2021, cashPerShare: 0.85 });
  });
});
