import { signInTestUser } from '@sanwen/backend/test/support/testUser';
import { PLAN_PRODUCT_IDS } from '@sanwen/core';
import { decodeJwt, generateKeyPair, SignJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import type { StandInPurchase } from '../../server/plans/storeStandIn';
import { createPurchaseFixture, getTimeAfterDays } from './purchaseFixture';

const fixture = await createPurchaseFixture();
const { googlePlay, services, buyPlan, createSubscriber, emitStoreEvent } = fixture;
const { getEntitlement, sendNotification, setStoreInterceptor, verifyReceipt } = fixture;

/** Makes the store answer every request whose path includes `pathPart` with a fixed response. */
function stubStoreResponse(pathPart: string, status: number, body: object = {}) {
  setStoreInterceptor((request, response, next) =>
    request.path.includes(pathPart) ? response.status(status).json(body) : next(),
  );
}

describe('Google Play purchase tokens', () => {
  it('reports a pending payment and grants nothing', async () => {
    const { user, receipt } = await buyPlan(googlePlay, 'pro', { status: 'pending' });
    const response = await verifyReceipt(user, receipt).expect(409);
    expect(response.body.error.code).toBe('purchase_pending');
    expect((await getEntitlement(user)).tier).toBe('free');
  });

  it.each([
    [410, 'subscription_inactive'],
    [403, 'service_unavailable'],
    [429, 'service_unavailable'],
  ])('maps HTTP %i from Google to %s', async (status, expectedCode) => {
    const { user, receipt } = await buyPlan(googlePlay, 'pro');
    stubStoreResponse('/subscriptionsv2/', status);
    expect((await verifyReceipt(user, receipt)).body.error.code).toBe(expectedCode);
  });

  it.each(['PAUSED', 'PENDING_PURCHASE_CANCELED', 'UNSPECIFIED'])(
    'grants nothing in state %s',
    async (state) => {
      const { user, receipt } = await buyPlan(googlePlay, 'pro');
      stubStoreResponse('/subscriptionsv2/', 200, {
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        lineItems: [{ productId: PLAN_PRODUCT_IDS.pro, expiryTime: getTimeAfterDays(30) }],
      });
      expect((await verifyReceipt(user, receipt)).body.error.code).toBe('subscription_inactive');
    },
  );

  it('ignores the line item that a deferred downgrade has not started', async () => {
    const { user, receipt } = await buyPlan(googlePlay, 'plus');
    stubStoreResponse('/subscriptionsv2/', 200, {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      lineItems: [
        { productId: PLAN_PRODUCT_IDS.plus },
        { productId: PLAN_PRODUCT_IDS.pro, expiryTime: getTimeAfterDays(12) },
      ],
    });
    const response = await verifyReceipt(user, receipt).expect(200);
    expect(response.body).toMatchObject({ tier: 'pro', expiresAt: getTimeAfterDays(12) });
  });
});

describe('Google Play acknowledgement', () => {
  it('acknowledges a granted purchase', async () => {
    const { purchase } = await createSubscriber(googlePlay, 'pro');
    expect(purchase.isAcknowledged).toBe(true);
  });

  it('does not acknowledge a pending payment', async () => {
    const { user, purchase, receipt } = await buyPlan(googlePlay, 'pro', { status: 'pending' });
    await verifyReceipt(user, receipt).expect(409);
    expect(purchase.isAcknowledged).toBeUndefined();
  });

  it('does not acknowledge a purchase without an owner, so that Google refunds it', async () => {
    const { purchase } = await buyPlan(googlePlay, 'pro', { accountToken: undefined });
    await emitStoreEvent(googlePlay, purchase, 'approve');
    expect(purchase.isAcknowledged).toBeUndefined();
  });

  it('retries a failed acknowledgement at the next recheck', async () => {
    stubStoreResponse(':acknowledge', 503);
    const { purchase } = await createSubscriber(googlePlay, 'pro');
    expect(purchase.isAcknowledged).toBeUndefined();
    setStoreInterceptor(undefined);
    await fixture.recheckDuePurchases();
    expect(purchase.isAcknowledged).toBe(true);
  });
});

describe('Google Play plan changes', () => {
  function buyUpgrade(original: StandInPurchase, overrides?: Partial<StandInPurchase>) {
    const { accountToken, purchaseId: replacedPurchaseId } = original;
    return buyPlan(googlePlay, 'pro', { accountToken, replacedPurchaseId, ...overrides });
  }

  it('ends the replaced purchase, so that one payment serves one account', async () => {
    const original = await createSubscriber(googlePlay, 'plus');
    await createSubscriber(googlePlay, 'pro', { replacedPurchaseId: original.purchase.purchaseId });
    expect((await getEntitlement(original.user)).tier).toBe('free');
  });

  it('refuses a replaced token that arrives after its replacement', async () => {
    const original = await buyPlan(googlePlay, 'plus', { accountToken: undefined });
    await verifyReceipt(original.user, (await buyUpgrade(original.purchase)).receipt).expect(200);
    const response = await verifyReceipt(await signInTestUser(services), original.receipt);
    expect(response.body.error.code).toBe('subscription_inactive');
  });

  it('keeps the current plan while the payment of an upgrade is pending', async () => {
    const { user, purchase } = await createSubscriber(googlePlay, 'plus');
    const upgrade = await buyUpgrade(purchase, { status: 'pending' });
    await verifyReceipt(user, upgrade.receipt).expect(409);
    expect((await getEntitlement(user)).tier).toBe('plus');
  });

  it("gives an upgrade without an account token to the replaced purchase's owner", async () => {
    const { user, purchase } = await createSubscriber(googlePlay, 'plus');
    const upgrade = await buyUpgrade(purchase, { accountToken: undefined });
    await emitStoreEvent(googlePlay, upgrade.purchase, 'approve');
    expect((await getEntitlement(user)).tier).toBe('pro');
  });

  it("gives a Play Store resubscription to the expired purchase's account", async () => {
    const { user, purchase } = await buyPlan(googlePlay, 'plus');
    stubStoreResponse('/subscriptionsv2/', 200, {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      lineItems: [{ productId: PLAN_PRODUCT_IDS.plus, expiryTime: getTimeAfterDays(30) }],
      outOfAppPurchaseContext: {
        expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: user.userId },
      },
    });
    await emitStoreEvent(googlePlay, purchase, 'approve');
    expect((await getEntitlement(user)).tier).toBe('plus');
  });
});

describe('Google Play notifications', () => {
  const { packageName } = googlePlay.options;
  const testNotification = { packageName, testNotification: { version: '1.0' } };

  function sendMessage(pushToken: string | undefined, payload: object = testNotification) {
    return sendNotification({
      path: '/entitlements/notifications/google-play',
      headers: pushToken ? { Authorization: `Bearer ${pushToken}` } : {},
      body: { message: { data: btoa(JSON.stringify(payload)) } },
    });
  }

  it('accepts a test notification', async () => {
    expect((await sendMessage(await googlePlay.signPushToken())).status).toBe(204);
  });

  it('ignores a notification of another package', async () => {
    const { user, purchase } = await buyPlan(googlePlay, 'pro');
    await sendMessage(await googlePlay.signPushToken(), {
      packageName: 'com.example.other',
      subscriptionNotification: { purchaseToken: purchase.purchaseId },
    }).expect(204);
    expect((await getEntitlement(user)).tier).toBe('free');
  });

  it('refuses a request without a bearer token', async () => {
    const response = await sendMessage(undefined).expect(400);
    expect(response.body.error.code).toBe('invalid_notification');
  });

  it.each([
    [{ aud: 'another-audience' }, '"aud"'],
    [{ iss: 'another-issuer' }, '"iss"'],
    [{ exp: 1 }, '"exp"'],
    [{ email: 'other@example.com' }, '"email"'],
    [{ email_verified: false }, '"email"'],
  ])('refuses a bearer token with %o', async (claims, expectedClaimName) => {
    const response = await sendMessage(await googlePlay.signPushToken(claims)).expect(400);
    expect(response.body.error.message).toContain(expectedClaimName);
  });

  it('refuses a bearer token signed with another key', async () => {
    const { privateKey } = await generateKeyPair('RS256');
    const pushToken = await new SignJWT(decodeJwt(await googlePlay.signPushToken()))
      .setProtectedHeader({ alg: 'RS256' })
      .sign(privateKey);
    const response = await sendMessage(pushToken).expect(400);
    expect(response.body.error.message).toContain('signature verification failed');
  });
});
