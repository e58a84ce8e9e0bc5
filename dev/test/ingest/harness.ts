import { runIngest } from '@sanwen/backend/ingest/nightly';
import { readIngestStatus } from '@sanwen/backend/ingest/status';
import { mountMarketRoutes } from '@sanwen/backend/market/routes';
import { mountStockRoutes } from '@sanwen/backend/stocks/routes';
import { createScratchDatabase } from '@sanwen/backend/test/support/scratchDatabase';
import { dropDatabase } from '@sanwen/backend/test/support/localPostgres';
import { createTestApi, createTestServices } from '@sanwen/backend/test/support/testApi';
import { signInTestUser } from '@sanwen/backend/test/support/testUser';
import { getTaipeiInstant } from '@sanwen/core';
import request from 'supertest';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { startSourceStandIn } from '../../server/ingest/sourceStandIn';
import type { ReplySource } from '../../server/ingest/standInRequest';
import { createSmallMarket, createSyntheticReplies } from '../../server/ingest/synthetic';

export const MONDAY = '2026-08-17';
export const TUESDAY = '2026-08-18';
export const WEDNESDAY = '2026-08-19';

/** Starts a database, the publishers' stand-in and the read API, at 18:00 on `MONDAY`. */
export async function startHarness(options: { templateName?: string; replies?: ReplySource } = {}) {
  const database = await createScratchDatabase(options.templateName);
  const market = createSmallMarket(MONDAY);
  const source = await startSourceStandIn(options.replies ?? createSyntheticReplies(market));
  const services = { ...createTestServices(database.pool), ingest: source.options };
  services.clock.setTime(getTaipeiInstant(MONDAY, '18:00'));
  const api = createTestApi(services, (router) => {
    mountStockRoutes(router, services);
    mountMarketRoutes(router, services);
  });
  const queryRows = async (sql: string) => (await database.pool.query(sql)).rows;
  return {
    database,
    market,
    source,
    services,
    queryRows,
    /** Moves the clock, and lets the exchanges publish through `date`. */
    advanceTo(date: string, time = '18:00') {
      market.lastDate = date;
      services.clock.setTime(getTaipeiInstant(date, time));
    },
    runIngest: (date?: string) => runIngest(services, { date }),
    readStatus: () => readIngestStatus(database.pool, services.clock.now()),
    readEditionId: async () => (await queryRows('SELECT * FROM current_edition'))[0]?.edition_id,
    readMarketPage: async () => (await request(api).get('/market/today').expect(200)).body,
    async readStockPage(code: string) {
      const { token } = await signInTestUser(services, 'pro', 'reader');
      const response = await request(api)
        .get(`/stocks/${code}/snapshot`)
        .auth(token, { type: 'bearer' })
        .expect(200);
      return response.body;
    },
    /** Counts the history rows of `date` in every daily table. */
    async countDayRows(date: string) {
      const selections = ['prices', 'pe', 'flows', 'index_days', 'market_totals'].map(
        (table) => `SELECT FROM history.${table} WHERE date = $1`,
      );
      return (await database.pool.query(selections.join(' UNION ALL '), [date])).rowCount;
    },
    async stop() {
      source.stop();
      await database.drop();
    },
  };
}

export type Harness = Awaited<ReturnType<typeof startHarness>>;

/** Starts a harness on an empty database, and stops it after the current test. */
export async function startTestHarness(options?: Parameters<typeof startHarness>[0]) {
  const harness = await startHarness(options);
  onTestFinished(harness.stop);
  return harness;
}

/** Ingests `MONDAY` once. The returned function gives a test its own copy, at 18:00 on `date`. */
export function prepareMondayEdition() {
  let templateName: string;
  beforeAll(async () => {
    const { database, source, runIngest } = await startHarness();
    templateName = database.name;
    await runIngest();
    source.stop();
    await database.pool.end();
  });
  afterAll(() => dropDatabase(templateName));
  return async (date = MONDAY) => {
    const harness = await startTestHarness({ templateName });
    harness.advanceTo(date);
    return harness;
  };
}
