import type { StoreName, StoreReceipt } from '@sanwen/core';
import type pg from 'pg';
import { runInTransaction } from '../database/pool';
import { ApiError } from '../http/apiError';
import type { BaseServices } from '../services';
import { getAccessPeriod } from './accessPeriod';
import { createAppStore } from './appStore/appStore';
import { claimDuePurchases, findOwnerId, isReplaced, saveEntitlement } from './entitlements';
import { createGooglePlay } from './googlePlay/googlePlay';
import type { PlanOptions } from './options';
import type { PurchaseReference, Store, Subscription } from './store';

const RECHECK_BATCH_SIZE = 500;

export interface PurchaseService {
  /** Grants the tier of `receipt` to `userId`, or throws an `ApiError` that names the cause. */
  redeemReceipt(userId: string, receipt: StoreReceipt): Promise<void>;
  handleNotification(
    store: StoreName,
    payload: string,
    authorizationHeader?: string,
  ): Promise<void>;
  /** Recovers from lost notifications and failed acknowledgements. */
  recheckDuePurchases(): Promise<void>;
}

interface SyncResult {
  /** Undefined when no account holds or claims the purchase; nothing is saved then. */
  ownerId: string | undefined;
  hasAccess: boolean;
}

function isPermanentRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.code !== 'service_unavailable';
}

/** Serialises writers of `subscription` and of the purchase that it replaces, older one first. */
async function lockPurchases(client: pg.PoolClient, subscription: Subscription): Promise<void> {
  for (const purchaseId of [subscription.replacedPurchaseId, subscription.purchaseId]) {
    if (purchaseId === null) continue;
    await client.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [purchaseId]);
  }
}

export function createPurchaseService(
  services: BaseServices,
  options: PlanOptions,
): PurchaseService {
  const { pool, clock, logger } = services;
  const stores: Record<StoreName, Store | undefined> = {
    app_store: options.appStore && createAppStore(options.appStore, clock),
    google_play: options.googlePlay && createGooglePlay(options.googlePlay, services),
  };

  function getStore(name: StoreName): Store {
    const store = stores[name];
    if (!store) throw new ApiError('store_not_configured', `The server has no ${name} settings`);
    return store;
  }

  async function saveSubscription(
    subscription: Subscription,
    checkedAt: Date,
    claimantId: string | undefined,
  ): Promise<SyncResult> {
    return runInTransaction(pool, async (client) => {
      await lockPurchases(client, subscription);
      const ownerId = (await findOwnerId(client, subscription)) ?? claimantId;
      if (!ownerId) return { ownerId, hasAccess: false };
      if (subscription.isSandbox && !options.sandboxUserIds.includes(ownerId)) {
        throw new ApiError('sandbox_not_allowed', 'The account may not use sandbox purchases');
      }
      const status = (await isReplaced(client, subscription)) ? 'ended' : subscription.status;
      const { hasAccess, ...period } = getAccessPeriod({ ...subscription, status }, checkedAt);
      await saveEntitlement(client, subscription, { ...period, userId: ownerId, checkedAt });
      return { ownerId, hasAccess };
    });
  }

  /** Fetches and saves a purchase's state. `claimantId` gets the purchase if it has no owner. */
  async function syncPurchase(
    store: Store,
    reference: PurchaseReference,
    claimantId?: string,
  ): Promise<SyncResult & { isPending: boolean }> {
    const checkedAt = clock.now();
    const subscription = await store.fetchSubscription(reference);
    const result = await saveSubscription(subscription, checkedAt, claimantId);
    if (result.hasAccess) {
      await subscription.acknowledge?.().catch((error: unknown) => {
        logger.warn({ err: error }, 'Purchase acknowledgement failed; the next recheck retries it');
      });
    }
    return { ...result, isPending: subscription.status === 'pending' };
  }

  return {
    async redeemReceipt(userId, { store: storeName, receipt }) {
      const store = getStore(storeName);
      const result = await syncPurchase(store, await store.verifyReceipt(receipt), userId);
      if (result.isPending) {
        throw new ApiError('purchase_pending', 'The store is still waiting for the payment');
      }
      if (!result.hasAccess) {
        const message = 'The subscription is expired, suspended, refunded or replaced';
        throw new ApiError('subscription_inactive', message);
      }
      if (result.ownerId !== userId) {
        throw new ApiError('purchase_in_use', 'The purchase belongs to another account');
      }
    },

    async handleNotification(storeName, payload, authorizationHeader) {
      const store = getStore(storeName);
      const reference = await store.verifyNotification(payload, authorizationHeader);
      if (!reference) return;
      try {
        await syncPurchase(store, reference);
      } catch (error) {
        // Any error status makes the store redeliver, which cannot change a permanent refusal.
        if (!isPermanentRefusal(error)) throw error;
        logger.info({ err: error, store: storeName }, 'Store notification ignored');
      }
    },

    async recheckDuePurchases() {
      for (const purchase of await claimDuePurchases(pool, clock.now(), RECHECK_BATCH_SIZE)) {
        try {
          await syncPurchase(getStore(purchase.store), purchase);
        } catch (error) {
          logger.warn({ err: error, store: purchase.store }, 'Subscription recheck failed');
        }
      }
    },
  };
}
