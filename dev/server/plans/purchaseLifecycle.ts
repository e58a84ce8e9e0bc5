import { randomInt } from 'node:crypto';
import { DAY_MS, type PaidTier, PLAN_PRODUCT_IDS } from '@sanwen/core';
import type { StandInPurchase, StoreStandIn } from './storeStandIn';

const BILLING_PERIOD_MS = 30 * DAY_MS;
const GRACE_PERIOD_MS = 16 * DAY_MS;

export const STORE_EVENTS = [
  'approve',
  'renew',
  'cancel',
  'fail_payment',
  'suspend',
  'expire',
  'refund',
] as const;
export type StoreEvent = (typeof STORE_EVENTS)[number];

/** Adds an active, automatically renewing subscription to `store`. */
export function createPurchase(
  store: StoreStandIn,
  tier: PaidTier,
  now: Date,
  overrides: Partial<StandInPurchase> = {},
): StandInPurchase {
  const purchase: StandInPurchase = {
    purchaseId: String(randomInt(10 ** 13, 10 ** 14)),
    productId: PLAN_PRODUCT_IDS[tier],
    renewalProductId: PLAN_PRODUCT_IDS[tier],
    status: 'active',
    expiresAt: new Date(now.getTime() + BILLING_PERIOD_MS),
    ...overrides,
  };
  store.purchases.set(purchase.purchaseId, purchase);
  return purchase;
}

export function applyStoreEvent(purchase: StandInPurchase, event: StoreEvent): void {
  const expiryMs = purchase.expiresAt.getTime();
  const changes: Record<StoreEvent, Partial<StandInPurchase>> = {
    approve: { status: 'active' },
    renew: {
      status: 'active',
      productId: purchase.renewalProductId ?? purchase.productId,
      expiresAt: new Date(expiryMs + BILLING_PERIOD_MS),
    },
    cancel: { renewalProductId: null },
    fail_payment: { status: 'grace_period', expiresAt: new Date(expiryMs + GRACE_PERIOD_MS) },
    suspend: { status: 'suspended' },
    expire: { status: 'ended', renewalProductId: null },
    refund: { status: 'refunded', renewalProductId: null },
  };
  Object.assign(purchase, changes[event]);
}
