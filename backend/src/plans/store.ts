import { findProductTier, type PaidTier, type StoreName } from '@sanwen/core';
import { ApiError } from '../http/apiError';

export interface PurchaseReference {
  purchaseId: string;
  /** Selects the App Store's sandbox host. Google Play has one host for both environments. */
  isSandbox?: boolean;
}

/** `suspended` (billing retry, account hold or pause) grants nothing but may become active again. */
export type SubscriptionStatus = 'pending' | 'active' | 'grace_period' | 'suspended' | 'ended';

/** A subscription's current state, as its store reports it. */
export interface Subscription {
  store: StoreName;
  purchaseId: string;
  isSandbox: boolean;
  status: SubscriptionStatus;
  tier: PaidTier;
  /** The end of the paid period or grace period; null before the first payment. */
  expiresAt: Date | null;
  /** Null when automatic renewal is off. */
  renewalTier: PaidTier | null;
  /** The user id that the app passed to the store at purchase. */
  accountToken: string | null;
  replacedPurchaseId: string | null;
  /** Present while the store waits for an acknowledgement of the purchase. */
  acknowledge?: () => Promise<void>;
}

/**
 * Receipts and notifications only identify a purchase. Its state always comes from
 * `fetchSubscription`, so replayed, duplicate and out-of-order messages change nothing.
 */
export interface Store {
  /** Throws `invalid_receipt`. */
  verifyReceipt(receipt: string): Promise<PurchaseReference>;
  /** Throws `invalid_notification`. Returns undefined when `payload` concerns no subscription. */
  verifyNotification(
    payload: string,
    authorizationHeader?: string,
  ): Promise<PurchaseReference | undefined>;
  /** Throws `service_unavailable` when a retry may succeed. */
  fetchSubscription(reference: PurchaseReference): Promise<Subscription>;
}

export function getProductTier(productId: string): PaidTier {
  const tier = findProductTier(productId);
  if (!tier) throw new ApiError('invalid_receipt', `productId "${productId}" is not a Sanwen plan`);
  return tier;
}

/** Rethrows any failure of `verification` as an `ApiError` with `code`. */
export async function refuseOnFailure<Result>(
  code: 'invalid_receipt' | 'invalid_notification',
  verification: Promise<Result>,
): Promise<Result> {
  try {
    return await verification;
  } catch (error) {
    throw new ApiError(code, `Verification failed: ${(error as Error).message}`);
  }
}
