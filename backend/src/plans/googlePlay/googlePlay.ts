import { planEndpoints } from '@sanwen/core';
import { createRemoteJWKSet, jwtVerify } from 'jose';
import { ApiError } from '../../http/apiError';
import { parseInput } from '../../http/endpointRouter';
import type { BaseServices } from '../../services';
import { type PurchaseReference, refuseOnFailure, type Store, type Subscription } from '../store';
import { assertSuccess, sendStoreRequest } from '../storeRequest';
import { createAccessTokenProvider, type ServiceAccount } from './accessToken';
import { getCurrentLineItem, notificationSchema, purchaseSchema, toSubscription } from './payloads';

const PUSH_TOKEN_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export interface GooglePlayOptions {
  packageName: string;
  serviceAccount: ServiceAccount;
  /** The service account as which the Pub/Sub push subscription authenticates. */
  pushAccountEmail: string;
  apiUrl: string;
  /** The keys that sign Pub/Sub's bearer JWTs. */
  jwksUrl: string;
}

export function createGooglePlay(
  options: GooglePlayOptions,
  { clock, http }: Pick<BaseServices, 'clock' | 'http'>,
): Store {
  const purchasesUrl = `${options.apiUrl}/androidpublisher/v3/applications/${options.packageName}/purchases`;
  const getAccessToken = createAccessTokenProvider(options.serviceAccount, clock);
  const pushKeys = createRemoteJWKSet(new URL(options.jwksUrl));

  async function callApi(method: 'GET' | 'POST', path: string): Promise<Response> {
    const headers = { Authorization: `Bearer ${await getAccessToken()}` };
    return sendStoreRequest(purchasesUrl + path, { method, headers });
  }

  async function fetchSubscription({ purchaseId }: PurchaseReference): Promise<Subscription> {
    const encodedToken = encodeURIComponent(purchaseId);
    const response = await callApi('GET', `/subscriptionsv2/tokens/${encodedToken}`);
    if (response.status === 400 || response.status === 404) {
      const message = `Google Play has no such purchase token for ${options.packageName}`;
      throw new ApiError('invalid_receipt', message);
    }
    if (response.status === 410) {
      throw new ApiError('subscription_inactive', 'The subscription expired over 60 days ago');
    }
    assertSuccess(response);
    const purchase = purchaseSchema.parse(await response.json());
    const subscription = toSubscription(purchaseId, purchase);
    if (purchase.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING') return subscription;

    const { productId } = getCurrentLineItem(purchase);
    const path = `/subscriptions/${productId}/tokens/${encodedToken}:acknowledge`;
    return { ...subscription, acknowledge: async () => assertSuccess(await callApi('POST', path)) };
  }

  async function verifyPushToken(authorizationHeader: string): Promise<void> {
    const { payload } = await jwtVerify(authorizationHeader.replace(/^Bearer /i, ''), pushKeys, {
      algorithms: ['RS256'],
      issuer: PUSH_TOKEN_ISSUERS,
      // Pub/Sub's default audience is the URL of the push endpoint.
      audience: http.publicUrl + planEndpoints.receiveGooglePlayNotification.path,
      currentDate: clock.now(),
    });
    if (payload.email !== options.pushAccountEmail || payload.email_verified !== true) {
      throw new Error('the "email" claim is not the verified push service account');
    }
  }

  async function readNotification(
    base64Json: string,
    authorizationHeader: string,
  ): Promise<PurchaseReference | undefined> {
    await verifyPushToken(authorizationHeader);
    const payload: unknown = JSON.parse(Buffer.from(base64Json, 'base64').toString());
    const notification = parseInput(notificationSchema, payload, 'notification');
    // Several apps may share one Pub/Sub topic.
    if (notification.packageName !== options.packageName) return undefined;
    const event = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
    return event && { purchaseId: event.purchaseToken };
  }

  return {
    // A purchase token is opaque: Google verifies it in `fetchSubscription`.
    verifyReceipt: async (purchaseToken) => ({ purchaseId: purchaseToken }),
    verifyNotification: (payload, authorizationHeader = '') =>
      refuseOnFailure('invalid_notification', readNotification(payload, authorizationHeader)),
    fetchSubscription,
  };
}
