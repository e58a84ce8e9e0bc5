import { EventEmitter, once } from 'node:events';
import { PLAN_PRODUCT_IDS } from '@sanwen/core';
import type { RequestHandler } from 'express';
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
])('$storeName', ({ store }) => {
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
