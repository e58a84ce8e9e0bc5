import { MINUTE_MS } from '@sanwen/core';
import type { Express } from 'express';
import request from 'supertest';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { createIpRateLimiter, enforceRateLimit } from '../../src/http/rateLimit';
import { createScratchDatabase } from '../support/scratchDatabase';
import { createTestApi, createTestServices } from '../support/testApi';

const RULE = { name: 'test requests', limit: 1, windowMs: MINUTE_MS };

let services: ReturnType<typeof createTestServices>;
beforeAll(async () => {
  const database = await createScratchDatabase();
  services = createTestServices(database.pool);
  return database.drop;
});
beforeEach(async () => {
  await services.pool.query('DELETE FROM rate_limits');
});

function createLimitedApp(trustedProxyCount: number) {
  return createTestApi({ ...services, http: { ...services.http, trustedProxyCount } }, (router) => {
    router.expressRouter.get('/', createIpRateLimiter(services, RULE), (_request, response) => {
      response.end();
    });
  });
}

async function getStatus(app: Express, forwardedFor = '192.0.2.1') {
  return (await request(app).get('/').set('X-Forwarded-For', forwardedFor)).status;
}

test.each([
  ['ignores X-Forwarded-For without a proxy', 0, '192.0.2.1', '192.0.2.2', 429],
  ['tells clients behind a proxy apart', 1, '192.0.2.1', '192.0.2.2', 200],
  ['ignores entries that the client added', 1, '192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9', 429],
  ['skips every trusted proxy', 2, '192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9', 200],
  ['counts an IPv6 subnet as one client', 1, '2001:db8::1', '2001:db8::2', 429],
])('%s', async (_name, trustedProxyCount, firstHeader, secondHeader, expectedStatus) => {
  const app = createLimitedApp(trustedProxyCount);
  await getStatus(app, firstHeader);
  expect(await getStatus(app, secondHeader)).toBe(expectedStatus);
});

test('shares the count between servers', async () => {
  const statuses = await Promise.all([1, 2, 3].map(() => getStatus(createLimitedApp(0))));
  expect(statuses.sort()).toEqual([200, 429, 429]);
});

test('starts a new count when the window ends', async () => {
  const app = createLimitedApp(0);
  await getStatus(app);
  services.clock.setTime(services.clock.now().getTime() + MINUTE_MS);
  expect([await getStatus(app), await getStatus(app)]).toEqual([200, 429]);
});

test('names the exceeded rule', async () => {
  await enforceRateLimit(services, RULE, 'key');
  await expect(enforceRateLimit(services, RULE, 'key')).rejects.toMatchObject({
    code: 'rate_limited',
    message: 'Exceeded 1 test requests per 60 seconds',
  });
});

test('counts each rule separately', async () => {
  await enforceRateLimit(services, RULE, 'key');
  await expect(
    enforceRateLimit(services, { ...RULE, name: 'others' }, 'key'),
  ).resolves.toBeUndefined();
});
