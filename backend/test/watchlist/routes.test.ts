import { MAX_WATCHLIST_SIZE, watchlistSchema } from '@sanwen/core';
import request from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { findSession } from '../../src/accounts/sessions';
import { countViewsLeft } from '../../src/stocks/views';
import { mountWatchlistRoutes } from '../../src/watchlist/routes';
import { createScratchDatabase, type ScratchDatabase } from '../support/scratchDatabase';
import { createTestApi, createTestServices } from '../support/testApi';
import { publishTestMarket, writeTestMarket } from '../support/testMarket';
import { signInTestUser } from '../support/testUser';

const FILLER_CODES = Array.from({ length: 110 }, (_, index) => String(5000 + index));

let database: ScratchDatabase;

async function createUser(codes: string[] = []) {
  const services = createTestServices(database.pool);
  const api = createTestApi(services, mountWatchlistRoutes);
  const { token } = await signInTestUser(services);
  const headers = { Authorization: `Bearer ${token}` };
  const user = {
    addStock: (code: unknown, position?: number) =>
      request(api).post('/watchlist').set(headers).send({ code, position }),
    removeStock: (code: string) => request(api).delete(`/watchlist/${code}`).set(headers),
    reorderStocks: (order: string[]) =>
      request(api).put('/watchlist/order').set(headers).send({ codes: order }),
    async getWatchlist() {
      return watchlistSchema.parse((await request(api).get('/watchlist').set(headers)).body);
    },
    async countViewsLeft() {
      const now = services.clock.now();
      return countViewsLeft(database.pool, (await findSession(database.pool, token, now))!, now);
    },
  };
  for (const code of codes) await user.addStock(code);
  return user;
}

beforeAll(async () => {
  database = await createScratchDatabase();
  await publishTestMarket(database.pool, [
    { code: '2330', closes: [90, 100, 110] },
    { code: '2317' },
    { code: '00632R', kind: 'etf' },
    {
      code: '0050',
      kind: 'etf',
      closes: [200, 204, 52],
      shareEvents: [{ exDate: '2026-08-21', kind: 'split', factor: 0.25 }],
    },
    ...FILLER_CODES.map((code) => ({ code, closes: [100] })),
  ]);
});

afterAll(() => database.drop());

describe('GET /watchlist', () => {
  it('starts empty, whatever other users watch', async () => {
    await createUser(['2330']);
    const user = await createUser();

    expect(await user.getWatchlist()).toEqual({
      asOf: '2026-08-21',
      isSample: false,
      codes: [],
      items: [],
      recentChanges: [],
    });
  });

  it("gives each stock's header and sparkline", async () => {
    const user = await createUser(['2330']);

    const { items } = await user.getWatchlist();

    expect(items).toMatchObject([
      { code: '2330', close: 110, changePct: 10, sparkline: [90, 100, 110] },
    ]);
  });

  it('adjusts the sparkline for a split', async () => {
    const user = await createUser(['0050']);

    expect((await user.getWatchlist()).items[0]?.sparkline).toEqual([50, 51, 52]);
  });

  it('uses no view', async () => {
    const user = await createUser(['2330', '2317', '0050', '00632R']);

    await user.getWatchlist();

    expect(await user.countViewsLeft()).toBe(3);
  });

  it('keeps the code of a stock that the current edition lacks', async () => {
    await writeTestMarket(database.pool, [{ code: '7777' }]);
    const user = await createUser(['7777']);

    expect(await user.getWatchlist()).toMatchObject({ codes: ['7777'], items: [] });
  });
});

describe('POST /watchlist', () => {
  it('keeps the order when an addition is repeated', async () => {
    const user = await createUser(['2330', '2317']);

    expect((await user.addStock('2330')).body).toEqual({ codes: ['2330', '2317'] });
  });

  it('inserts at the given position', async () => {
    const user = await createUser(['2330', '2317']);

    await user.addStock('0050', 1);

    expect((await user.getWatchlist()).codes).toEqual(['2330', '0050', '2317']);
  });

  it('accepts a full-width, lower-case code', async () => {
    const user = await createUser();

    expect((await user.addStock(' ００６３２r ')).body).toEqual({ codes: ['00632R'] });
  });

  it('refuses an unknown stock', async () => {
    const user = await createUser();

    expect((await user.addStock('9999')).body.error.code).toBe('stock_not_found');
  });

  it.each([2330, '23\u000030', "2330'; --", null])(
    'refuses the malformed code %j',
    async (code) => {
      const user = await createUser();

      expect((await user.addStock(code)).body.error.message).toContain('body.code');
    },
  );
});

describe('the size limit', () => {
  let fullUser: Awaited<ReturnType<typeof createUser>>;

  beforeAll(async () => {
    fullUser = await createUser(FILLER_CODES.slice(0, MAX_WATCHLIST_SIZE));
  });

  it('fits in one reply', async () => {
    expect((await fullUser.getWatchlist()).items).toHaveLength(100);
  });

  it('refuses the 101st stock', async () => {
    const response = await fullUser.addStock('2330');

    expect(response.status).toBe(409);
    expect(response.body.error).toEqual({
      code: 'watchlist_full',
      message: 'Cannot add 2330: a watchlist holds at most 100 stocks',
    });
  });

  it('accepts a repeated addition of the 100th stock', async () => {
    expect((await fullUser.addStock('5099')).status).toBe(200);
  });

  it('holds under simultaneous requests', async () => {
    const user = await createUser(FILLER_CODES.slice(0, 97));

    const responses = await Promise.all(FILLER_CODES.slice(97).map((code) => user.addStock(code)));

    expect(responses.filter((response) => response.ok)).toHaveLength(3);
    expect((await user.getWatchlist()).codes).toHaveLength(100);
  });
});

describe('DELETE /watchlist/:code', () => {
  it('removes the stock', async () => {
    const user = await createUser(['2330']);

    await user.removeStock('2330');

    expect((await user.getWatchlist()).codes).toEqual([]);
  });

  it('succeeds for a stock that is not listed', async () => {
    const user = await createUser(['2317']);

    expect((await user.removeStock('2330')).body).toEqual({ codes: ['2317'] });
  });
});

describe('PUT /watchlist/order', () => {
  it('orders the items', async () => {
    const user = await createUser(['2317', '2330']);

    await user.reorderStocks(['2330', '2317']);

    expect((await user.getWatchlist()).items).toMatchObject([{ code: '2330' }, { code: '2317' }]);
  });

  it('keeps a stock that another device added', async () => {
    const user = await createUser(['2330', '2317', '0050']);

    expect((await user.reorderStocks(['2317', '2330'])).body.codes).toEqual([
      '2317',
      '2330',
      '0050',
    ]);
  });

  it('does not restore a stock that another device removed', async () => {
    const user = await createUser(['2330']);

    expect((await user.reorderStocks(['2317', '2330'])).body.codes).toEqual(['2330']);
  });
});
