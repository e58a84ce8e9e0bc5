import { mountPlanRoutes } from '@sanwen/backend/plans/routes';
import { createTestApi } from '@sanwen/backend/test/support/testApi';
import { signInTestUser } from '@sanwen/backend/test/support/testUser';
import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { createPurchaseFixture, getTimeAfterDays } from './purchaseFixture';

const fixture = await createPurchaseFixture();
const { services, buyPlan, createSubscriber, emitStoreEvent, getEntitlement, verifyReceipt } =
  fixture;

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
