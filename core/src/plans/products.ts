import { z } from 'zod';
import { tierSchema, TIERS, type Tier } from '../tiers';

export const paidTierSchema = tierSchema.exclude(['free']);
export type PaidTier = z.infer<typeof paidTierSchema>;

export const storeNameSchema = z.enum(['app_store', 'google_play']);
export type StoreName = z.infer<typeof storeNameSchema>;

/** The monthly subscription products. Both stores use the same identifiers. */
export const PLAN_PRODUCT_IDS: Record<PaidTier, string> = {
  plus: 'sanwen.plus.monthly',
  pro: 'sanwen.pro.monthly',
};

export function findProductTier(productId: string): PaidTier | undefined {
  return paidTierSchema.options.find((tier) => PLAN_PRODUCT_IDS[tier] === productId);
}

export function isTierAtLeast(tier: Tier, minimumTier: Tier): boolean {
  return TIERS.indexOf(tier) >= TIERS.indexOf(minimumTier);
}
