import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import {
  freeStockPageSchema,
  paidStockPageSchema,
  viewLimitReplySchema,
  VIEWS_LEFT_HEADER,
} from '@sanwen/core';
import request from 'supertest';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { mountStockRoutes } from '../../src/stocks/routes';
import { countViewsLeft, deleteOldViewLogs } from '../../src/stocks/views';
import { createScratchDatabase, type ScratchDatabase } from '../support/scratchDatabase';
import { createTestApi, createTestServices } from '../support/testApi';
import { publishTestMarket, repeatValue } from '../support/testMarket';
import { signInTestUser, type TestUser } from '../support/testUser';

const CODES = Array.from({ length: 50 }, (_, index) => String(1101 + index));

let database: ScratchDatabase;
let services: ReturnType<typeof createTestServices>;
let api: ReturnType<typeof createTestApi>;

beforeAll(async () => {
  database = await createScratchDatabase();
  await publishTestMarket(
    database.pool,
    [...CODES, '00632R'].map((code) => ({ code })),
  );
});
beforeEach(() => {
  services = createTestServices(database.pool);
  api = createTestApi(services, mountStockRoutes);
});
afterAll(() => database.drop());

function openStock(user: TestUser, code: string, server: Parameters<typeof request>[0] = api) {
  return request(server)
    .get(`/stocks/${encodeURIComponent(code)}/snapshot`)
    .auth(user.token, { type: 'bearer' });
}

/** Opens the first `count` codes in turn. */
async function openStocks(user: TestUser, count: number) {
  const responses = [];
  for (const code of CODES.slice(0, count)) responses.push(await openStock(user, code));
  return responses;
}

describe('cuts', () => {
  it('requires sign-in', async () => {
    expect((await request(api).get('/stocks/1101/snapshot')).status).toBe(401);
  });

  it('gives a free user no paid field', async () => {
    const { body } = await openStock(await signInTestUser(services), '1101');
    expect(body).toEqual({ ...freeStockPageSchema.parse(body), code: '1101', ma20: 100 });
  });

  it.each(['plus', 'pro'] as const)('gives a %s user Technicals and Peers', async (tier) => {
    const { body } = await openStock(await signInTestUser(services, tier), '1101');
    expect(paidStockPageSchema.parse(body)).toMatchObject({
      rsi14: 50,
      technicals: { isAvailable: true },
      peers: { isAvailable: true },
    });
  });

  it("does not confirm a free cut's ETag after an upgrade", async () => {
    const free = await openStock(await signInTestUser(services, 'free', 'etag'), '1101');
    const paid = await openStock(await signInTestUser(services, 'plus', 'etag'), '1101').set(
      'If-None-Match',
      free.get('ETag')!,
    );
    expect(paid.body.rsi14).toBe(50);
  });

  it('answers no_edition before the first publication', async () => {
    const emptyDatabase = await createScratchDatabase();
    onTestFinished(() => emptyDatabase.drop());
    const emptyServices = createTestServices(emptyDatabase.pool);
    const response = await openStock(
      await signInTestUser(emptyServices),
      '1101',
      createTestApi(emptyServices, mountStockRoutes),
    );
    expect([response.status, response.body.error.code]).toEqual([404, 'no_edition']);
  });
});

describe('daily views', () => {
  it.each([
    ['free', 3],
    ['plus', 30],
  ] as const)('gives a %s user %i pages', async (tier, limit) => {
    const responses = await openStocks(await signInTestUser(services, tier), limit + 1);
    expect(responses.map((response) => response.status)).toEqual([...repeatValue(200, limit), 402]);
  });

  it('sets a Pro user no limit and no count', async () => {
    const responses = await openStocks(await signInTestUser(services, 'pro'), 35);
    expect(responses.map((response) => [response.status, response.get(VIEWS_LEFT_HEADER)])).toEqual(
      repeatValue([200, undefined], 35),
    );
  });

  it('reports the views left with each reply', async () => {
    const responses = await openStocks(await signInTestUser(services), 4);
    expect(responses.map((response) => response.get(VIEWS_LEFT_HEADER))).toEqual([
      '2',
      '1',
      '0',
      '0',
    ]);
  });

  it('answers over the limit with only the header and the reset time', async () => {
    const { body } = (await openStocks(await signInTestUser(services), 4)).at(-1)!;
    expect(body).toEqual({
      ...viewLimitReplySchema.parse(body),
      code: '1104',
      close: 100,
      viewsResetAt: '2026-08-21T16:00:00.000Z',
    });
  });

  it('reopens a viewed stock after the limit is used', async () => {
    const user = await signInTestUser(services);
    await openStocks(user, 4);
    expect((await openStock(user, '1101')).status).toBe(200);
  });

  it('does not treat a refused stock as viewed', async () => {
    const user = await signInTestUser(services);
    await openStocks(user, 4);
    expect((await openStock(user, '1104')).status).toBe(402);
  });

  it('counts every spelling of a code as one view', async () => {
    const user = await signInTestUser(services);
    for (const code of ['00632R', '00632r', ' ００６３２Ｒ ']) {
      expect((await openStock(user, code)).get(VIEWS_LEFT_HEADER)).toBe('2');
    }
  });

  it.each([
    ['9999', 404],
    ['23\u000030', 400],
    ['🙂', 400],
  ])('charges nothing for the code %j', async (code, status) => {
    const user = await signInTestUser(services);
    expect((await openStock(user, code)).status).toBe(status);
    expect(
      await countViewsLeft(database.pool, { ...user, tier: 'free' }, services.clock.now()),
    ).toBe(3);
  });

  it('counts by user, so a new session resets nothing', async () => {
    await openStocks(await signInTestUser(services, 'free', 'reinstall'), 3);
    expect(
      (await openStock(await signInTestUser(services, 'free', 'reinstall'), '1104')).status,
    ).toBe(402);
  });

  it("carries the day's views into an upgrade", async () => {
    await openStocks(await signInTestUser(services, 'free', 'upgrade'), 4);
    const response = await openStock(await signInTestUser(services, 'plus', 'upgrade'), '1104');
    expect(response.get(VIEWS_LEFT_HEADER)).toBe('26');
  });

  it('keeps viewed stocks open after a subscription ends', async () => {
    await openStocks(await signInTestUser(services, 'pro', 'expiry'), 5);
    const response = await openStock(await signInTestUser(services, 'free', 'expiry'), '1105');
    expect([response.status, response.get(VIEWS_LEFT_HEADER)]).toEqual([200, '0']);
  });

  it.each([
    ['2026-08-21T23:59:59.999+08:00', 402, '0'],
    ['2026-08-22T00:00:00.000+08:00', 200, '2'],
  ])('answers a fourth stock at %s with %i', async (time, status, viewsLeft) => {
    const user = await signInTestUser(services);
    await openStocks(user, 3);
    services.clock.setTime(time);
    const response = await openStock(user, '1104');
    expect([response.status, response.get(VIEWS_LEFT_HEADER)]).toEqual([status, viewsLeft]);
  });

  it('prunes the logs from before yesterday', async () => {
    const user = await signInTestUser(services);
    for (const date of ['2026-08-21', '2026-08-22', '2026-08-23']) {
      services.clock.setTime(`${date}T20:00:00+08:00`);
      await openStock(user, '1101');
    }
    await deleteOldViewLogs(database.pool, services.clock.now());
    const { rows } = await database.pool.query(
      'SELECT view_date FROM view_logs WHERE user_id = $1 ORDER BY 1',
      [user.userId],
    );
    expect(rows.map((row) => row.view_date)).toEqual(['2026-08-22', '2026-08-23']);
  });
});

describe('fifty simultaneous requests over two server processes', () => {
  let children: ChildProcess[];
  let urls: string[];

  beforeAll(async () => {
    const options = {
      execArgv: ['--import', 'tsx'],
      env: { ...process.env, DATABASE_URL: database.url },
    };
    children = [0, 1].map(() => fork(new URL('stockServer.ts', import.meta.url), options));
    urls = await Promise.all(
      children.map(async (child) => `http://127.0.0.1:${(await once(child, 'message'))[0]}`),
    );
  });
  afterAll(() => children.forEach((child) => child.kill()));

  async function openSimultaneously(codes: string[]) {
    const user = await signInTestUser(services);
    return Promise.all(codes.map((code, index) => openStock(user, code, urls[index % 2])));
  }

  it('give a free user exactly 3 of 50 different stocks', { repeats: 3 }, async () => {
    const statuses = (await openSimultaneously(CODES)).map((response) => response.status);
    expect(statuses.sort()).toEqual([...repeatValue(200, 3), ...repeatValue(402, 47)]);
  });

  it('count one view for the same stock', async () => {
    const responses = await openSimultaneously(repeatValue('1101', 50));
    expect(responses.map((response) => response.get(VIEWS_LEFT_HEADER))).toEqual(
      repeatValue('2', 50),
    );
  });

  it('refuse no retry of the stock that takes the last view', async () => {
    const responses = await openSimultaneously(CODES.map((_code, index) => CODES[index % 3]!));
    expect(responses.map((response) => response.status)).toEqual(repeatValue(200, 50));
  });
});
