import type { KeyObject, X509Certificate } from 'node:crypto';
import { MINUTE_MS } from '@sanwen/core';
import { SignJWT } from 'jose';
import { ApiError } from '../../http/apiError';
import { parseInput } from '../../http/endpointRouter';
import type { Clock } from '../../services';
import { type PurchaseReference, refuseOnFailure, type Store, type Subscription } from '../store';
import { assertSuccess, sendStoreRequest } from '../storeRequest';
import {
  notificationSchema,
  renewalInfoSchema,
  statusResponseSchema,
  toSubscription,
  type Transaction,
  transactionSchema,
} from './payloads';
import { verifySignedData } from './signedData';

const API_TOKEN_LIFETIME_MS = 5 * MINUTE_MS;

export interface AppStoreOptions {
  bundleId: string;
  appAppleId: number;
  /** `issuerId`, `keyId` and `privateKey` describe an In-App Purchase key of App Store Connect. */
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  rootCertificate: X509Certificate;
  productionApiUrl: string;
  sandboxApiUrl: string;
}

export function createAppStore(options: AppStoreOptions, clock: Clock): Store {
  const { rootCertificate } = options;

  function assertBundleId(bundleId: string): void {
    if (bundleId !== options.bundleId) {
      throw new Error(`bundleId is "${bundleId}", expected "${options.bundleId}"`);
    }
  }

  async function verifyTransaction(jws: string): Promise<Transaction> {
    const payload = await verifySignedData(jws, rootCertificate);
    const transaction = parseInput(transactionSchema, payload, 'transaction');
    assertBundleId(transaction.bundleId);
    return transaction;
  }

  async function readReceipt(jws: string): Promise<PurchaseReference> {
    const { originalTransactionId, environment } = await verifyTransaction(jws);
    return { purchaseId: originalTransactionId, isSandbox: environment === 'Sandbox' };
  }

  async function readNotification(jws: string): Promise<PurchaseReference | undefined> {
    const payload = await verifySignedData(jws, rootCertificate);
    const { data } = parseInput(notificationSchema, payload, 'notification');
    if (!data) return undefined;
    assertBundleId(data.bundleId);
    if (data.environment === 'Production' && data.appAppleId !== options.appAppleId) {
      throw new Error(`appAppleId is ${data.appAppleId}, expected ${options.appAppleId}`);
    }
    return data.signedTransactionInfo ? readReceipt(data.signedTransactionInfo) : undefined;
  }

  function signApiToken(): Promise<string> {
    const now = clock.now();
    return new SignJWT({ bid: options.bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: options.keyId, typ: 'JWT' })
      .setIssuer(options.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(now)
      .setExpirationTime(new Date(now.getTime() + API_TOKEN_LIFETIME_MS))
      .sign(options.privateKey);
  }

  async function fetchSubscription(reference: PurchaseReference): Promise<Subscription> {
    const { purchaseId, isSandbox } = reference;
    const apiUrl = isSandbox ? options.sandboxApiUrl : options.productionApiUrl;
    const response = await sendStoreRequest(`${apiUrl}/inApps/v1/subscriptions/${purchaseId}`, {
      headers: { Authorization: `Bearer ${await signApiToken()}` },
    });
    // A 404 is retryable too: Apple signed this purchase, so its API has yet to record it.
    assertSuccess(response);
    const latest = statusResponseSchema
      .parse(await response.json())
      .data.flatMap((group) => group.lastTransactions)
      .find((item) => item.originalTransactionId === purchaseId);
    if (!latest) {
      throw new ApiError('subscription_inactive', 'The App Store no longer lists the subscription');
    }
    const transaction = await verifyTransaction(latest.signedTransactionInfo);
    const renewalInfo = await verifySignedData(latest.signedRenewalInfo, rootCertificate);
    return toSubscription(latest.status, transaction, renewalInfoSchema.parse(renewalInfo));
  }

  return {
    verifyReceipt: (jws) => refuseOnFailure('invalid_receipt', readReceipt(jws)),
    verifyNotification: (jws) => refuseOnFailure('invalid_notification', readNotification(jws)),
    fetchSubscription,
  };
}
