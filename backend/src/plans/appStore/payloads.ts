/** The fields that Sanwen reads from App Store payloads. Dates are epoch milliseconds. */
import { findProductTier } from '@sanwen/core';
import { z } from 'zod';
import { getProductTier, type Subscription, type SubscriptionStatus } from '../store';

/** Excludes `Xcode` and `LocalTesting`, whose transactions Apple does not sign. */
const environmentSchema = z.enum(['Production', 'Sandbox']);

export const transactionSchema = z.object({
  originalTransactionId: z.string().regex(/^\d+$/),
  bundleId: z.string(),
  environment: environmentSchema,
  productId: z.string(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  appAccountToken: z.string().optional(),
});
export type Transaction = z.infer<typeof transactionSchema>;

export const renewalInfoSchema = z.object({
  autoRenewStatus: z.number(),
  autoRenewProductId: z.string(),
  gracePeriodExpiresDate: z.number().optional(),
});

export const notificationSchema = z.object({
  data: z
    .object({
      bundleId: z.string(),
      environment: environmentSchema,
      appAppleId: z.number().optional(),
      signedTransactionInfo: z.string().optional(),
    })
    .optional(),
});

const statusCodeSchema = z.literal([1, 2, 3, 4, 5]);
type StatusCode = z.infer<typeof statusCodeSchema>;

const lastTransactionSchema = z.object({
  originalTransactionId: z.string(),
  status: statusCodeSchema,
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

export const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

const STATUS_BY_CODE: Record<StatusCode, SubscriptionStatus> = {
  1: 'active',
  2: 'ended', // expired
  3: 'suspended', // billing retry
  4: 'grace_period',
  5: 'ended', // revoked
};

export function toSubscription(
  statusCode: StatusCode,
  transaction: Transaction,
  renewalInfo: z.infer<typeof renewalInfoSchema>,
): Subscription {
  const status = transaction.revocationDate ? 'ended' : STATUS_BY_CODE[statusCode];
  const graceEndMs = status === 'grace_period' ? renewalInfo.gracePeriodExpiresDate : undefined;
  const willRenew = renewalInfo.autoRenewStatus === 1;
  return {
    store: 'app_store',
    purchaseId: transaction.originalTransactionId,
    isSandbox: transaction.environment === 'Sandbox',
    status,
    tier: getProductTier(transaction.productId),
    expiresAt: new Date(graceEndMs ?? transaction.expiresDate),
    renewalTier: willRenew ? (findProductTier(renewalInfo.autoRenewProductId) ?? null) : null,
    accountToken: transaction.appAccountToken ?? null,
    replacedPurchaseId: null,
  };
}
