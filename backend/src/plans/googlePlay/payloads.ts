/** The fields that Sanwen reads from Google Play payloads. */
import { findProductTier, type PaidTier } from '@sanwen/core';
import { z } from 'zod';
import { getProductTier, type Subscription, type SubscriptionStatus } from '../store';

const purchaseEventSchema = z.object({ purchaseToken: z.string() });

export const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseEventSchema.optional(),
  voidedPurchaseNotification: purchaseEventSchema.optional(),
});

const accountIdentifiersSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() });

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.coerce.date().optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
  deferredItemReplacement: z.object({ productId: z.string() }).optional(),
});
type LineItem = z.infer<typeof lineItemSchema>;

export const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(lineItemSchema).min(1),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: accountIdentifiersSchema.optional(),
  outOfAppPurchaseContext: z
    .object({
      expiredExternalAccountIdentifiers: accountIdentifiersSchema.optional(),
      expiredPurchaseToken: z.string().optional(),
    })
    .optional(),
});
type Purchase = z.infer<typeof purchaseSchema>;

/** Every other state counts as `ended`. */
const STATUS_BY_STATE: Record<string, SubscriptionStatus> = {
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  // Only renewal is off: the paid period continues until expiryTime.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace_period',
  SUBSCRIPTION_STATE_ON_HOLD: 'suspended',
  SUBSCRIPTION_STATE_PAUSED: 'suspended',
};

/** An unpaid plan change already names the purchase that it would replace. */
const UNPAID_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];

/** A deferred plan change lists both products; the one not yet started has no `expiryTime`. */
export function getCurrentLineItem({ lineItems }: Purchase): LineItem {
  const getExpiryMs = (item: LineItem): number => item.expiryTime?.getTime() ?? 0;
  return lineItems.reduce((latest, item) =>
    getExpiryMs(item) > getExpiryMs(latest) ? item : latest,
  );
}

function getRenewalTier(item: LineItem): PaidTier | null {
  if (item.deferredItemReplacement) {
    return findProductTier(item.deferredItemReplacement.productId) ?? null;
  }
  return item.autoRenewingPlan?.autoRenewEnabled ? getProductTier(item.productId) : null;
}

export function toSubscription(purchaseToken: string, purchase: Purchase): Subscription {
  const { subscriptionState, outOfAppPurchaseContext: resubscription } = purchase;
  const item = getCurrentLineItem(purchase);
  const accountIdentifiers =
    purchase.externalAccountIdentifiers ?? resubscription?.expiredExternalAccountIdentifiers;
  const previousToken = purchase.linkedPurchaseToken ?? resubscription?.expiredPurchaseToken;
  return {
    store: 'google_play',
    purchaseId: purchaseToken,
    isSandbox: purchase.testPurchase !== undefined,
    status: STATUS_BY_STATE[subscriptionState] ?? 'ended',
    tier: getProductTier(item.productId),
    expiresAt: item.expiryTime ?? null,
    renewalTier: getRenewalTier(item),
    accountToken: accountIdentifiers?.obfuscatedExternalAccountId ?? null,
    replacedPurchaseId: UNPAID_STATES.includes(subscriptionState) ? null : (previousToken ?? null),
  };
}
