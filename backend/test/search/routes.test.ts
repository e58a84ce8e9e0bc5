import request from 'supertest';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { mountSearchRoutes } from '../../src/search/routes';
import { createScratchDatabase, type ScratchDatabase } from '../support/scratchDatabase';
import { createTestApi, createTestServices } from '../support/testApi';
import { publishTestMarket } from '../support/testMarket';

let database: ScratchDatabase;
let app: ReturnType<typeof createTestApi>;

beforeAll(async () => {
  database = await createScratchDatabase();
  app = createTestApi(createTestServices(database.pool), mountSearchRoutes);
  await publishTestMarket(database.pool, [
    { code: '2301', sharesOutstanding: 1e6 },
    { code: '2330', name: '台積電', sharesOutstanding: 1e9 },
    { code: '2311', sharesOutstanding: 1e10, delistedDate: '2026-08-20', closes: [10, null, null] },
  ]);
});
afterAll(() => database.drop());

async function listCodes(search?: string) {
  const response = await request(app).get('/stocks').query({ search });
  return response.body.stocks.map((stock: { code: string }) => stock.code);
}

test('lists active securities by size, then delisted ones', async () => {
  expect(await listCodes()).toEqual(['2330', '2301', '2311']);
});

test('answers 304 to a request with the current ETag', async () => {
  const { headers } = await request(app).get('/stocks');
  const response = await request(app).get('/stocks').set('If-None-Match', headers.etag!);
  expect(response.status).toBe(304);
});

test('searches with the shared matcher', async () => {
  expect(await listCodes('臺積')).toEqual(['2330']);
});

test('refuses a search of more than 50 characters, naming the parameter', async () => {
  const response = await request(app)
    .get('/stocks')
    .query({ search: 'a'.repeat(51) });
  expect(response.body.error).toEqual({
    code: 'invalid_request',
    message: expect.stringContaining('query.search'),
  });
});

test('finds a security added by a later edition', async () => {
  await listCodes('9999');
  await publishTestMarket(database.pool, [{ code: '9999' }]);
  expect(await listCodes('9999')).toEqual(['9999']);
});
