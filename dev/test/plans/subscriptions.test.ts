import { EventEmitter, once } from 'node:events';
import { mountPlanRoutes } from '@sanwen/backend/plans/routes';
import { createTestApi } from '@sanwen/backend/test/support/testApi';
import { signInTestUser } from '@sanwen/backend/test/support/testUser';
import { PLAN_PRODUCT_IDS } from '@sanwen/core';
import type { RequestHandler } from 'express';
import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { applyStoreEvent } from '../../server/plans/purchaseLifecycle';
import { createPurchaseFixture, getTimeAfterDays } from './purchaseFixture';

const fixture = await createPurchaseFixture();
const { services, buyPlan, createSubscriber, emitStoreEvent, getEntitlement } = fixture;
const { recheckDuePurchases, sendNotification, setStoreInterceptor, verifyReceipt } = fixture;

const respondWithOutage: RequestHandler = (_request, response) => response.sendStatus(500);

describe.each([
  { storeName: 'app_store', store: fixture.appStore },
  { storeName: 'google_play', store: fixture.googlePlay },
])('$storeName', ({ storeName, store }) => {
  describe('receipts', () => {
    it.each(['plus', 'pro'] as const)('grants %s until the period ends', async (tier) => {
      const { user, receipt } = await buyPlan(store, tier);
      const response = await verifyReceipt(user, receipt).expect(200);
      expect(response.body).toEqual({
        tier,
        expiresAt: getTimeAfterDays(30),
        subscription: { store: storeName, renewalTier: tier, isInGracePeriod: false },
      });
    });

    it('adds no time when the owner sends a receipt again', async () => {
      const { user, receipt } = await createSubscriber(store, 'plus');
      services.clock.setTime(getTimeAfterDays(10));
      const response = await verifyReceipt(user, receipt).expect(200);
      expect(response.body.expiresAt).toBe(getTimeAfterDays(30));
    });

    it('refuses an expired receipt', async () => {
      const { user, receipt } = await buyPlan(store, 'pro');
      services.clock.setTime(getTimeAfterDays(30));
      const response = await verifyReceipt(user, receipt).expect(409);
      expect(response.body.error.code).toBe('subscription_inactive');
    });

    it('refuses a receipt replayed after its refund', async () => {
      const { user, purchase, receipt } = await createSubscriber(store, 'pro');
      await emitStoreEvent(store, purchase, 'refund');
      await verifyReceipt(user, receipt).expect(409);
      expect((await getEntitlement(user)).tier).toBe('free');
    });

    it('refuses a product that is not a plan', async () => {
      const { user, receipt } = await buyPlan(store, 'pro', { productId: 'sanwen.other' });
      const response = await verifyReceipt(user, receipt).expect(400);
      expect(response.body.error.message).toBe('productId "sanwen.other" is not a Sanwen plan');
    });

    it.each(['made-up-receipt', 'e30.e30.e30', '../../../../token', '%00%ff%?#aaaaa'])(
      'refuses the fabricated receipt %s',
      async (receipt) => {
        const user = await signInTestUser(services);
        const response = await verifyReceipt(user, { store: storeName, receipt }).expect(400);
        expect(response.body.error.code).toBe('invalid_receipt');
      },
    );

    it('refuses every receipt when the server has no settings for the store', async () => {
      const { user, receipt } = await buyPlan(store, 'pro');
      const api = createTestApi(services, (router) =>
        mountPlanRoutes(router, services, { sandboxUserIds: [] }),
      );
      const call = request(api).post('/entitlements/verify').auth(user.token, { type: 'bearer' });
      const response = await call.send(receipt).expect(422);
      expect(response.body.error.code).toBe('store_not_configured');
    });

    it('refuses a sandbox purchase of an account that the settings do not name', async () => {
      const { user, receipt } = await buyPlan(store, 'pro', { isSandbox: true });
      const response = await verifyReceipt(user, receipt).expect(403);
      expect(response.body.error.code).toBe('sandbox_not_allowed');
    });

    it('accepts a sandbox purchase of an account that the settings name', async () => {
      const { user, receipt } = await buyPlan(store, 'pro', { isSandbox: true });
      fixture.sandboxUserIds.push(user.userId);
      const response = await verifyReceipt(user, receipt).expect(200);
      expect(response.body.tier).toBe('pro');
    });
  });

  describe('ownership', () => {
    it('refuses a receipt that names another account, even before that account sends it', async () => {
      const { receipt } = await buyPlan(store, 'pro');
      const otherUser = await signInTestUser(services);
      const response = await verifyReceipt(otherUser, receipt).expect(409);
      expect(response.body.error.code).toBe('purchase_in_use');
      expect((await getEntitlement(otherUser)).tier).toBe('free');
    });

    it('gives a purchase without an account token to one of ten simultaneous claimants', async () => {
      const { receipt } = await buyPlan(store, 'pro', { accountToken: undefined });
      const users = await Promise.all(Array.from({ length: 10 }, () => signInTestUser(services)));
      const responses = await Promise.all(users.map((user) => verifyReceipt(user, receipt)));
      expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(409)]);
    });

    it("binds a deleted account's purchase and its renewals to the account that restores it", async () => {
      const { user, purchase, receipt } = await createSubscriber(store, 'pro');
      await fixture.deleteUser(user);
      const newUser = await signInTestUser(services);
      await verifyReceipt(newUser, receipt).expect(200);
      await emitStoreEvent(store, purchase, 'renew');
      expect((await getEntitlement(newUser)).expiresAt).toBe(getTimeAfterDays(60));
    });

    it("refuses a deleted account's receipt after its refund", async () => {
      const { user, purchase, receipt } = await createSubscriber(store, 'pro');
      await fixture.deleteUser(user);
      await emitStoreEvent(store, purchase, 'refund');
      const response = await verifyReceipt(await signInTestUser(services), receipt).expect(409);
      expect(response.body.error.code).toBe('subscription_inactive');
    });
  });

  describe('notifications', () => {
    it('grants a purchase whose receipt never arrived', async () => {
      const { user, purchase } = await buyPlan(store, 'pro', { status: 'pending' });
      await emitStoreEvent(store, purchase, 'approve');
      expect((await getEntitlement(user)).tier).toBe('pro');
    });

    it('grants nothing for a sandbox purchase of an account that the settings do not name', async () => {
      const { user, purchase } = await buyPlan(store, 'pro', { isSandbox: true });
      await emitStoreEvent(store, purchase, 'renew');
      expect((await getEntitlement(user)).tier).toBe('free');
    });

    it('extends access by one period when a renewal is delivered twice', async () => {
      const { user, purchase } = await createSubscriber(store, 'plus');
      applyStoreEvent(purchase, 'renew');
      const renewal = await store.createNotification(purchase);
      await sendNotification(renewal).expect(204);
      await sendNotification(renewal).expect(204);
      expect((await getEntitlement(user)).expiresAt).toBe(getTimeAfterDays(60));
    });

    it('keeps the paid period after renewal is turned off', async () => {
      const { user, purchase } = await createSubscriber(store, 'plus');
      await emitStoreEvent(store, purchase, 'cancel');
      expect(await getEntitlement(user)).toMatchObject({
        expiresAt: getTimeAfterDays(30),
        subscription: { renewalTier: null },
      });
    });

    it('keeps access until a grace period ends', async () => {
      const { user, purchase } = await createSubscriber(store, 'plus');
      services.clock.setTime(getTimeAfterDays(30));
      await emitStoreEvent(store, purchase, 'fail_payment');
      expect(await getEntitlement(user)).toMatchObject({
        expiresAt: getTimeAfterDays(46),
        subscription: { isInGracePeriod: true },
      });
    });

    it.each(['suspend', 'expire', 'refund'] as const)('ends access on "%s"', async (event) => {
      const { user, purchase } = await createSubscriber(store, 'pro');
      await emitStoreEvent(store, purchase, event);
      expect(await getEntitlement(user)).toEqual({
        tier: 'free',
        expiresAt: null,
        subscription: null,
      });
    });

    it('applies a downgrade only at the next renewal', async () => {
      const overrides = { renewalProductId: PLAN_PRODUCT_IDS.plus };
      const { user, purchase } = await createSubscriber(store, 'pro', overrides);
      expect(await getEntitlement(user)).toMatchObject({
        tier: 'pro',
        subscription: { renewalTier: 'plus' },
      });
      await emitStoreEvent(store, purchase, 'renew');
      expect((await getEntitlement(user)).tier).toBe('plus');
    });

    it('does not undo a refund when an earlier renewal arrives after it', async () => {
      const { user, purchase } = await createSubscriber(store, 'pro');
      applyStoreEvent(purchase, 'renew');
      const delayedRenewal = await store.createNotification(purchase);
      await emitStoreEvent(store, purchase, 'refund');
      await sendNotification(delayedRenewal).expect(204);
      expect((await getEntitlement(user)).tier).toBe('free');
    });

    it('does not undo a refund when an earlier store response arrives after it', async () => {
      const { user, purchase, receipt } = await createSubscriber(store, 'pro');
      const delayedResponses = new EventEmitter();
      setStoreInterceptor((_request, response, next) => {
        const sendJson = response.json.bind(response);
        response.json = (body) => {
          delayedResponses.emit('ready', () => sendJson(body));
          return response;
        };
        next();
      });
      const slowVerification = Promise.resolve(verifyReceipt(user, receipt));
      const [sendDelayedResponse] = await once(delayedResponses, 'ready');

      setStoreInterceptor(undefined);
      services.clock.setTime(services.clock.now().getTime() + 1);
      await emitStoreEvent(store, purchase, 'refund');
      sendDelayedResponse();
      await slowVerification;

      expect((await getEntitlement(user)).tier).toBe('free');
    });
  });

  describe('store outages', () => {
    it('answers a receipt with 503 and keeps the current tier', async () => {
      const { user, receipt } = await createSubscriber(store, 'pro');
      setStoreInterceptor(respondWithOutage);
      await verifyReceipt(user, receipt).expect(503);
      expect((await getEntitlement(user)).tier).toBe('pro');
    });

    it('answers a notification with 503, so that the store redelivers it', async () => {
      const { purchase } = await createSubscriber(store, 'pro');
      await emitStoreEvent(store, purchase, 'renew');
      setStoreInterceptor((storeRequest) => storeRequest.socket.destroy());
      const response = await sendNotification(await store.createNotification(purchase));
      expect(response.status).toBe(503);
    });

    it('logs the failure without the receipt or purchase id', async () => {
      const { user, purchase, receipt } = await buyPlan(store, 'pro');
      setStoreInterceptor(respondWithOutage);
      await verifyReceipt(user, receipt).expect(503);
      const log = fixture.logLines.join('');
      expect(log).toContain('HTTP 500');
      expect(log).not.toContain(receipt.receipt);
      expect(log).not.toContain(purchase.purchaseId);
    });
  });

  describe('rechecks', () => {
    it('finds a renewal whose notification was lost', async () => {
      const { user, purchase } = await createSubscriber(store, 'pro');
      applyStoreEvent(purchase, 'renew');
      services.clock.setTime(getTimeAfterDays(30));
      await recheckDuePurchases();
      expect((await getEntitlement(user)).expiresAt).toBe(getTimeAfterDays(60));
    });

    it('finds within a day a refund whose notification was lost', async () => {
      const { user, purchase } = await createSubscriber(store, 'pro');
      applyStoreEvent(purchase, 'refund');
      services.clock.setTime(getTimeAfterDays(1));
      await recheckDuePurchases();
      expect((await getEntitlement(user)).tier).toBe('free');
    });

    it('finds that a suspended subscription was paid', async () => {
      const { user, purchase } = await createSubscriber(store, 'pro');
      await emitStoreEvent(store, purchase, 'suspend');
      applyStoreEvent(purchase, 'renew');
      services.clock.setTime(getTimeAfterDays(1));
      await recheckDuePurchases();
      expect((await getEntitlement(user)).tier).toBe('pro');
    });

    it('retries after a store outage', async () => {
      const { user, purchase } = await createSubscriber(store, 'pro');
      applyStoreEvent(purchase, 'renew');
      services.clock.setTime(getTimeAfterDays(30));
      setStoreInterceptor(respondWithOutage);
      await recheckDuePurchases();
      setStoreInterceptor(undefined);
      services.clock.setTime(getTimeAfterDays(30.5));
      await recheckDuePurchases();
      expect((await getEntitlement(user)).tier).toBe('pro');
    });

    it('sends no request for an ended subscription', async () => {
      const { purchase } = await createSubscriber(store, 'pro');
      await emitStoreEvent(store, purchase, 'expire');
      const requestedPaths: string[] = [];
      setStoreInterceptor((storeRequest, _response, next) => {
        requestedPaths.push(storeRequest.path);
        next();
      });
      services.clock.setTime(getTimeAfterDays(31));
      await recheckDuePurchases();
      expect(requestedPaths).toEqual([]);
    });
  });
});

it('gives the higher tier to a user with a subscription in each store', async () => {
  const { user } = await createSubscriber(fixture.appStore, 'pro');
  const { receipt } = await buyPlan(fixture.googlePlay, 'plus', { accountToken: user.userId });
  const response = await verifyReceipt(user, receipt).expect(200);
  expect(response.body).toMatchObject({ tier: 'pro', subscription: { store: 'app_store' } });
});

it("refuses a user's 61st verification within an hour", async () => {
  const user = await signInTestUser(services);
  const receipt = { store: 'app_store', receipt: 'made-up-receipt' };
  for (let count = 0; count < 60; count++) await verifyReceipt(user, receipt).expect(400);
  const response = await verifyReceipt(user, receipt).expect(429);
  expect(response.body.error.code).toBe('rate_limited');
});
