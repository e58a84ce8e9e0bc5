import { z } from 'zod';
import { defineEndpoints } from '../api/endpoint';
import { tierSchema } from '../tiers';
import { paidTierSchema, storeNameSchema } from './products';

export const PLAN_ERROR_STATUSES = {
  invalid_receipt: 400,
  invalid_notification: 400,
  sandbox_not_allowed: 403,
  purchase_in_use: 409,
  purchase_pending: 409,
  subscription_inactive: 409,
  store_not_configured: 422,
} as const;

const tokenSchema = z
  .string()
  .min(10)
  .regex(/^[!-~]*$/, 'Expected printable ASCII without spaces');

/** `receipt` is a StoreKit 2 signed transaction (JWS) or a Google Play purchase token. */
export const storeReceiptSchema = z.discriminatedUnion('store', [
  z.object({ store: z.literal('app_store'), receipt: tokenSchema.max(20_000) }),
  z.object({ store: z.literal('google_play'), receipt: tokenSchema.max(2000) }),
]);
export type StoreReceipt = z.infer<typeof storeReceiptSchema>;

const entitlementSchema = z.object({
  tier: tierSchema,
  expiresAt: z.iso.datetime().nullable(),
  /** Null when `tier` does not come from a store. */
  subscription: z
    .object({
      store: storeNameSchema,
      /** The tier of the next period; null when automatic renewal is off. */
      renewalTier: paidTierSchema.nullable(),
      isInGracePeriod: z.boolean(),
    })
    .nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const planEndpoints = defineEndpoints({
  getEntitlement: {
    method: 'GET',
    path: '/entitlements',
    summary: "The user's tier, its expiry and how it renews",
    access: 'user',
    response: entitlementSchema,
  },
  verifyReceipt: {
    method: 'POST',
    path: '/entitlements/verify',
    summary: 'Verify a store receipt and grant its tier to the user',
    access: 'user',
    body: storeReceiptSchema,
    response: entitlementSchema,
  },
  receiveAppStoreNotification: {
    method: 'POST',
    path: '/entitlements/notifications/app-store',
    summary: 'Receive an App Store Server Notification V2, authenticated by its signature',
    access: 'public',
    body: z.object({ signedPayload: z.string() }),
  },
  receiveGooglePlayNotification: {
    method: 'POST',
    path: '/entitlements/notifications/google-play',
    summary: "Receive a Google Play developer notification, authenticated by Pub/Sub's bearer JWT",
    access: 'public',
    body: z.object({ message: z.object({ data: z.base64() }) }),
  },
});
