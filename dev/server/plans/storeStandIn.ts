import type { SubscriptionStatus } from '@sanwen/backend/plans/store';
import type { StoreReceipt } from '@sanwen/core';

export const STAND_IN_APP_ID = 'com.example.sanwen';

/** A subscription as a stand-in store holds it. Mutating it changes what the store reports. */
export interface StandInPurchase {
  purchaseId: string;
  productId: string;
  /** Null when automatic renewal is off. */
  renewalProductId: string | null;
  status: SubscriptionStatus | 'refunded';
  expiresAt: Date;
  accountToken?: string;
  isSandbox?: boolean;
  /** Google Play only. */
  replacedPurchaseId?: string;
  /** Google Play only. */
  isAcknowledged?: boolean;
}

export interface NotificationRequest {
  path: string;
  headers: Record<string, string>;
  body: object;
}

export interface StoreStandIn {
  purchases: Map<string, StandInPurchase>;
  createReceipt(purchase: StandInPurchase): Promise<StoreReceipt>;
  /** Builds the request that the store sends to the API when `purchase` changes. */
  createNotification(purchase: StandInPurchase): Promise<NotificationRequest>;
}
