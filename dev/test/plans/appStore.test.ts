import { generateCertificateChain } from '@sanwen/backend/test/plans/certificateChain';
import { decodeJwt } from 'jose';
import { describe, expect, it } from 'vitest';
import { createPurchaseFixture } from './purchaseFixture';

const fixture = await createPurchaseFixture();
const { appStore, buyPlan, createSubscriber, getEntitlement, verifyReceipt } = fixture;
const untrustedChain = await generateCertificateChain();

describe('App Store transactions', () => {
  it.each([
    [{ bundleId: 'com.example.other' }, 'bundleId is "com.example.other"'],
    [{ environment: 'Xcode' }, 'transaction.environment'],
    [{ environment: 'LocalTesting' }, 'transaction.environment'],
    [{ expiresDate: undefined }, 'transaction.expiresDate'],
  ])('refuses a correctly signed transaction with %o', async (overrides, expectedMessage) => {
    const { user, receipt } = await buyPlan(appStore, 'pro');
    const jws = await appStore.signPayload({ ...decodeJwt(receipt.receipt), ...overrides });
    const response = await verifyReceipt(user, { ...receipt, receipt: jws }).expect(400);
    expect(response.body.error.message).toContain(expectedMessage);
  });

  it('refuses an existing transaction signed with an untrusted chain', async () => {
    const { user, receipt } = await buyPlan(appStore, 'pro');
    const jws = await untrustedChain.signPayload(decodeJwt(receipt.receipt));
    const response = await verifyReceipt(user, { ...receipt, receipt: jws }).expect(400);
    expect(response.body.error.code).toBe('invalid_receipt');
  });

  it('answers 503 while the status API has not recorded a signed transaction', async () => {
    const { user, purchase, receipt } = await buyPlan(appStore, 'pro');
    appStore.purchases.delete(purchase.purchaseId);
    expect((await verifyReceipt(user, receipt)).status).toBe(503);
  });

  it('applies an upgrade immediately', async () => {
    const { user, purchase } = await createSubscriber(appStore, 'plus');
    const { purchaseId, accountToken } = purchase;
    const upgrade = await buyPlan(appStore, 'pro', { purchaseId, accountToken });
    const response = await verifyReceipt(user, upgrade.receipt).expect(200);
    expect(response.body.tier).toBe('pro');
  });

  it('moves a subscription to the account that paid for its latest transaction', async () => {
    const first = await createSubscriber(appStore, 'plus');
    const second = await createSubscriber(appStore, 'pro', {
      purchaseId: first.purchase.purchaseId,
    });
    expect((await getEntitlement(first.user)).tier).toBe('free');
    expect((await getEntitlement(second.user)).tier).toBe('pro');
  });
});

describe('App Store notifications', () => {
  const { bundleId, appAppleId } = appStore.options;
  const appData = { bundleId, appAppleId, environment: 'Production' };

  function sendSignedPayload(signedPayload: string) {
    const path = '/entitlements/notifications/app-store';
    return fixture.sendNotification({ path, headers: {}, body: { signedPayload } });
  }

  it.each([
    { notificationType: 'TEST', data: appData },
    { notificationType: 'RENEWAL_EXTENSION', summary: appData },
  ])('accepts $notificationType, which has no transaction', async (payload) => {
    expect((await sendSignedPayload(await appStore.signPayload(payload))).status).toBe(204);
  });

  it.each([
    [{ bundleId: 'com.example.other' }, 'bundleId is "com.example.other"'],
    [{ appAppleId: 1 }, 'appAppleId is 1'],
  ])('refuses a notification with %o', async (overrides, expectedMessage) => {
    const jws = await appStore.signPayload({ data: { ...appData, ...overrides } });
    const response = await sendSignedPayload(jws).expect(400);
    expect(response.body.error.message).toContain(expectedMessage);
  });

  it('refuses a notification signed with an untrusted chain', async () => {
    const jws = await untrustedChain.signPayload({ signedDate: Date.now(), data: appData });
    const response = await sendSignedPayload(jws).expect(400);
    expect(response.body.error.code).toBe('invalid_notification');
  });

  it('refuses a nested transaction signed with an untrusted chain', async () => {
    const { receipt } = await buyPlan(appStore, 'pro');
    const signedTransactionInfo = await untrustedChain.signPayload(decodeJwt(receipt.receipt));
    const jws = await appStore.signPayload({ data: { ...appData, signedTransactionInfo } });
    const response = await sendSignedPayload(jws).expect(400);
    expect(response.body.error.code).toBe('invalid_notification');
  });
});
