import { generateKeyPairSync } from 'node:crypto';
import { readBearerToken } from '@sanwen/backend/http/authentication';
import type { AppStoreOptions } from '@sanwen/backend/plans/appStore/appStore';
import type { BaseServices } from '@sanwen/backend/services';
import { generateCertificateChain } from '@sanwen/backend/test/plans/certificateChain';
import { planEndpoints } from '@sanwen/core';
import type { Router } from 'express';
import { jwtVerify } from 'jose';
import { STAND_IN_APP_ID, type StandInPurchase, type StoreStandIn } from './storeStandIn';

/** A pending purchase (Ask to Buy) has no transaction yet, so it has no status code. */
const STATUS_CODES = { active: 1, ended: 2, suspended: 3, grace_period: 4, refunded: 5 };

const NOTIFICATION_TYPES: Record<StandInPurchase['status'], string> = {
  pending: 'SUBSCRIBED',
  active: 'DID_RENEW',
  grace_period: 'DID_FAIL_TO_RENEW',
  suspended: 'GRACE_PERIOD_EXPIRED',
  ended: 'EXPIRED',
  refunded: 'REFUND',
};

export interface AppStoreStandIn extends StoreStandIn {
  options: AppStoreOptions;
  /** Adds `signedDate` to `payload` and signs it with the chain that `options` trusts. */
  signPayload(payload: object): Promise<string>;
}

function getEnvironment(purchase: StandInPurchase): string {
  return purchase.isSandbox ? 'Sandbox' : 'Production';
}

/** Serves the App Store Server API's subscription status under /dev/app-store. */
export async function createAppStoreStandIn(
  devRouter: Router,
  { clock, http }: BaseServices,
): Promise<AppStoreStandIn> {
  const purchases = new Map<string, StandInPurchase>();
  const chain = await generateCertificateChain();
  const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const options: AppStoreOptions = {
    bundleId: STAND_IN_APP_ID,
    appAppleId: 1234567890,
    issuerId: crypto.randomUUID(),
    keyId: 'STANDINKEY',
    privateKey: apiKeys.privateKey,
    rootCertificate: chain.root,
    productionApiUrl: `${http.publicUrl}/dev/app-store/Production`,
    sandboxApiUrl: `${http.publicUrl}/dev/app-store/Sandbox`,
  };
  const { bundleId, appAppleId } = options;

  function signPayload(payload: object): Promise<string> {
    return chain.signPayload({ signedDate: clock.now().getTime(), ...payload });
  }

  function signTransaction(purchase: StandInPurchase): Promise<string> {
    return signPayload({
      originalTransactionId: purchase.purchaseId,
      bundleId,
      environment: getEnvironment(purchase),
      productId: purchase.productId,
      expiresDate: purchase.expiresAt.getTime(),
      revocationDate: purchase.status === 'refunded' ? clock.now().getTime() : undefined,
      appAccountToken: purchase.accountToken,
    });
  }

  async function signState(purchase: StandInPurchase): Promise<object> {
    // During a grace period the transaction has expired and the renewal info holds the end date.
    const isInGracePeriod = purchase.status === 'grace_period';
    const expiresAt = isInGracePeriod ? clock.now() : purchase.expiresAt;
    return {
      signedTransactionInfo: await signTransaction({ ...purchase, expiresAt }),
      signedRenewalInfo: await signPayload({
        autoRenewStatus: purchase.renewalProductId ? 1 : 0,
        autoRenewProductId: purchase.renewalProductId ?? purchase.productId,
        gracePeriodExpiresDate: isInGracePeriod ? purchase.expiresAt.getTime() : undefined,
      }),
    };
  }

  devRouter.get(
    '/app-store/:environment/inApps/v1/subscriptions/:id',
    async (request, response) => {
      const { payload, protectedHeader } = await jwtVerify(
        readBearerToken(request),
        apiKeys.publicKey,
        {
          issuer: options.issuerId,
          audience: 'appstoreconnect-v1',
          currentDate: clock.now(),
        },
      );
      const purchase = purchases.get(request.params.id);
      if (payload.bid !== bundleId || protectedHeader.kid !== options.keyId) {
        response.sendStatus(401);
      } else if (
        !purchase ||
        purchase.status === 'pending' ||
        getEnvironment(purchase) !== request.params.environment
      ) {
        response.status(404).json({ errorCode: 4040010 });
      } else {
        const lastTransaction = {
          originalTransactionId: purchase.purchaseId,
          status: STATUS_CODES[purchase.status],
          ...(await signState(purchase)),
        };
        response.json({ data: [{ lastTransactions: [lastTransaction] }] });
      }
    },
  );

  return {
    options,
    purchases,
    signPayload,
    async createReceipt(purchase) {
      return { store: 'app_store', receipt: await signTransaction(purchase) };
    },
    async createNotification(purchase) {
      const environment = getEnvironment(purchase);
      const signedPayload = await signPayload({
        notificationType: NOTIFICATION_TYPES[purchase.status],
        notificationUUID: crypto.randomUUID(),
        data: { bundleId, appAppleId, environment, ...(await signState(purchase)) },
      });
      const { path } = planEndpoints.receiveAppStoreNotification;
      return { path, headers: {}, body: { signedPayload } };
    },
  };
}
