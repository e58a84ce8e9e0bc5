import type { PaidTier, StoreName, StoreReceipt } from '@sanwen/core';

export interface BillingProduct {
  tier: PaidTier;
  /** The monthly price, formatted by the store in the customer's currency. */
  displayPrice: string;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: StoreReceipt } | { status: 'pending' } | { status: 'cancelled' };

/** An app store's billing, for the products in `PLAN_PRODUCT_IDS`. Each method rejects on failure. */
export interface Billing {
  store: StoreName;
  getProducts(): Promise<BillingProduct[]>;
  /**
   * `accountId` must reach the store as `appAccountToken` (App Store) or `obfuscatedAccountId`
   * (Google Play): the server uses it to find the account of a purchase that completes later.
   */
  purchase(tier: PaidTier, accountId: string): Promise<PurchaseResult>;
  /** Resolves to the receipts of the store customer's current subscriptions. */
  restore(): Promise<StoreReceipt[]>;
  /** Opens the store's subscription management. */
  manage(): Promise<void>;
}
