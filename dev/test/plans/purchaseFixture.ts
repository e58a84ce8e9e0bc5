import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createLogger } from '@sanwen/backend/logger';
import { createPurchaseService } from '@sanwen/backend/plans/purchases';
import { mountPlanRoutes } from '@sanwen/backend/plans/routes';
import { createScratchDatabase } from '@sanwen/backend/test/support/scratchDatabase';
import { createTestApi, createTestServices } from '@sanwen/backend/test/support/testApi';
import { signInTestUser, type TestUser } from '@sanwen/backend/test/support/testUser';
import { DAY_MS, type Entitlement, type PaidTier } from '@sanwen/core';
import express, { type RequestHandler, Router } from 'express';
import request from 'supertest';
import { afterAll, beforeEach } from 'vitest';
import { createAppStoreStandIn } from '../../server/plans/appStoreStandIn';
import { createGooglePlayStandIn } from '../../server/plans/googlePlayStandIn';
import {
  applyStoreEvent,
  createPurchase,
  type StoreEvent,
} from '../../server/plans/purchaseLifecycle';
import type {
  NotificationRequest,
  StandInPurchase,
  StoreStandIn,
} from '../../server/plans/storeStandIn';

/** Returns the instant `dayCount` days after the time at which every test starts. */
export function getTimeAfterDays(dayCount: number) {
  return new Date(Date.parse('2026-08-01T00:00:00Z') + dayCount * DAY_MS).toISOString();
}

/** Starts the plan routes and both stand-in stores, and resets them before each test. */
export async function createPurchaseFixture() {
  const database = await createScratchDatabase();
  const app = express();
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  const logLines: string[] = [];
  const services = createTestServices(database.pool);
  services.logger = createLogger('trace', { write: (line) => logLines.push(line) });
  services.http.publicUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  let storeInterceptor: RequestHandler | undefined;
  const devRouter = Router().use((storeRequest, response, next) =>
    storeInterceptor ? storeInterceptor(storeRequest, response, next) : next(),
  );
  const appStore = await createAppStoreStandIn(devRouter, services);
  const googlePlay = await createGooglePlayStandIn(devRouter, services);
  const sandboxUserIds: string[] = [];
  const options = { appStore: appStore.options, googlePlay: googlePlay.options, sandboxUserIds };
  app.use('/dev', devRouter);
  app.use(createTestApi(services, (router) => mountPlanRoutes(router, services, options)));

  beforeEach(async () => {
    storeInterceptor = undefined;
    services.clock.setTime(getTimeAfterDays(0));
    await database.pool.query('DELETE FROM users');
  });

  afterAll(async () => {
    server.close();
    server.closeAllConnections();
    await database.drop();
  });

  function verifyReceipt(user: TestUser, receipt: object) {
    return request(server)
      .post('/entitlements/verify')
      .auth(user.token, { type: 'bearer' })
      .send(receipt);
  }

  function sendNotification({ path, headers, body }: NotificationRequest) {
    return request(server).post(path).set(headers).send(body);
  }

  /** Signs in a new user, who buys `tier` from `store`. The server has not seen the receipt. */
  async function buyPlan(
    store: StoreStandIn,
    tier: PaidTier,
    overrides?: Partial<StandInPurchase>,
  ) {
    const user = await signInTestUser(services);
    const fields = { accountToken: user.userId, ...overrides };
    const purchase = createPurchase(store, tier, services.clock.now(), fields);
    return { user, purchase, receipt: await store.createReceipt(purchase) };
  }

  return {
    services,
    logLines,
    appStore,
    googlePlay,
    sandboxUserIds,
    verifyReceipt,
    sendNotification,
    buyPlan,
    recheckDuePurchases: createPurchaseService(services, options).recheckDuePurchases,

    /** Like `buyPlan`, and the server accepts the receipt. */
    async createSubscriber(...parameters: Parameters<typeof buyPlan>) {
      const subscriber = await buyPlan(...parameters);
      await verifyReceipt(subscriber.user, subscriber.receipt).expect(200);
      return subscriber;
    },

    async emitStoreEvent(store: StoreStandIn, purchase: StandInPurchase, event: StoreEvent) {
      applyStoreEvent(purchase, event);
      await sendNotification(await store.createNotification(purchase)).expect(204);
    },

    async getEntitlement(user: TestUser): Promise<Entitlement> {
      const call = request(server).get('/entitlements').auth(user.token, { type: 'bearer' });
      return (await call.expect(200)).body;
    },

    async deleteUser(user: TestUser) {
      await database.pool.query('DELETE FROM users WHERE id = $1', [user.userId]);
    },

    /** Runs `handler` before each request that reaches a stand-in store; undefined removes it. */
    setStoreInterceptor(handler: RequestHandler | undefined) {
      storeInterceptor = handler;
    },
  };
}
