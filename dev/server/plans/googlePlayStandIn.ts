import { generateKeyPair } from 'node:crypto';
import { promisify } from 'node:util';
import { readBearerToken } from '@sanwen/backend/http/authentication';
import type { GooglePlayOptions } from '@sanwen/backend/plans/googlePlay/googlePlay';
import type { BaseServices } from '@sanwen/backend/services';
import { HOUR_MS, planEndpoints } from '@sanwen/core';
import express, { type Router } from 'express';
import { exportJWK, type JWTPayload, jwtVerify, SignJWT } from 'jose';
import { STAND_IN_APP_ID, type StandInPurchase, type StoreStandIn } from './storeStandIn';

const PURCHASES_PATH = `/google-play/androidpublisher/v3/applications/${STAND_IN_APP_ID}/purchases`;
const NOTIFICATION_PATH = planEndpoints.receiveGooglePlayNotification.path;

const STATES: Record<StandInPurchase['status'], string> = {
  pending: 'PENDING',
  active: 'ACTIVE',
  grace_period: 'IN_GRACE_PERIOD',
  suspended: 'ON_HOLD',
  ended: 'EXPIRED',
  refunded: 'EXPIRED',
};

export interface GooglePlayStandIn extends StoreStandIn {
  options: GooglePlayOptions;
  /** Signs Pub/Sub's bearer JWT. `claims` override the valid ones. */
  signPushToken(claims?: JWTPayload): Promise<string>;
}

function toPurchaseResource(purchase: StandInPurchase): object {
  const { productId, renewalProductId, status, accountToken } = purchase;
  const isCancelled = status === 'active' && renewalProductId === null;
  const hasDeferredChange = renewalProductId !== null && renewalProductId !== productId;
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${isCancelled ? 'CANCELED' : STATES[status]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: purchase.replacedPurchaseId,
    testPurchase: purchase.isSandbox ? {} : undefined,
    externalAccountIdentifiers: accountToken && { obfuscatedExternalAccountId: accountToken },
    lineItems: [
      {
        productId,
        expiryTime: status === 'pending' ? undefined : purchase.expiresAt,
        autoRenewingPlan: renewalProductId ? { autoRenewEnabled: true } : {},
        deferredItemReplacement: hasDeferredChange ? { productId: renewalProductId } : undefined,
      },
    ],
  };
}

/** Serves Google's token endpoint, signing keys and Play Developer API under /dev/google-play. */
export async function createGooglePlayStandIn(
  devRouter: Router,
  { clock, http }: BaseServices,
): Promise<GooglePlayStandIn> {
  const purchases = new Map<string, StandInPurchase>();
  const accessTokenExpiries = new Map<string, number>();
  // RSA key generation is slow, so the service account and Pub/Sub share one pair.
  const keys = await promisify(generateKeyPair)('rsa', { modulusLength: 2048 });
  const apiUrl = `${http.publicUrl}/dev/google-play`;
  const options: GooglePlayOptions = {
    packageName: STAND_IN_APP_ID,
    serviceAccount: {
      email: 'play-api@example.com',
      privateKey: keys.privateKey,
      tokenUrl: `${apiUrl}/token`,
    },
    pushAccountEmail: 'play-push@example.com',
    apiUrl,
    jwksUrl: `${apiUrl}/certs`,
  };

  devRouter.get('/google-play/certs', async (_request, response) => {
    response.json({ keys: [await exportJWK(keys.publicKey)] });
  });

  devRouter.post('/google-play/token', express.urlencoded(), async (request, response) => {
    await jwtVerify(request.body.assertion, keys.publicKey, {
      issuer: options.serviceAccount.email,
      audience: options.serviceAccount.tokenUrl,
      requiredClaims: ['scope', 'iat', 'exp'],
      currentDate: clock.now(),
    });
    const accessToken = crypto.randomUUID();
    accessTokenExpiries.set(accessToken, clock.now().getTime() + HOUR_MS);
    response.json({ access_token: accessToken, expires_in: HOUR_MS / 1000, token_type: 'Bearer' });
  });

  devRouter.use(PURCHASES_PATH, (request, response, next) => {
    const expiryMs = accessTokenExpiries.get(readBearerToken(request)) ?? 0;
    if (expiryMs > clock.now().getTime()) next();
    else response.sendStatus(401);
  });

  devRouter.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, (request, response) => {
    const purchase = purchases.get(request.params.token);
    if (purchase) response.json(toPurchaseResource(purchase));
    else response.sendStatus(400);
  });

  devRouter.post<string, { productId: string; token: string }>(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
    (request, response) => {
      const purchase = purchases.get(request.params.token);
      const isKnown = purchase?.productId === request.params.productId;
      if (isKnown) purchase.isAcknowledged = true;
      response.sendStatus(isKnown ? 204 : 400);
    },
  );

  function signPushToken(claims: JWTPayload = {}): Promise<string> {
    return new SignJWT({
      iss: 'https://accounts.google.com',
      aud: http.publicUrl + NOTIFICATION_PATH,
      exp: Math.floor((clock.now().getTime() + HOUR_MS) / 1000),
      email: options.pushAccountEmail,
      email_verified: true,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256' })
      .sign(keys.privateKey);
  }

  return {
    options,
    purchases,
    signPushToken,
    async createReceipt(purchase) {
      return { store: 'google_play', receipt: purchase.purchaseId };
    },
    async createNotification({ purchaseId, status }) {
      const kind =
        status === 'refunded' ? 'voidedPurchaseNotification' : 'subscriptionNotification';
      const notification = { packageName: STAND_IN_APP_ID, [kind]: { purchaseToken: purchaseId } };
      return {
        path: NOTIFICATION_PATH,
        headers: { Authorization: `Bearer ${await signPushToken()}` },
        body: {
          message: { messageId: crypto.randomUUID(), data: btoa(JSON.stringify(notification)) },
        },
      };
    },
  };
}
