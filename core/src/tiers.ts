import { z } from 'zod';

/** Ordered from lowest to highest. */
export const TIERS = ['free', 'plus', 'pro'] as const;
export const tierSchema = z.enum(TIERS);
export type Tier = z.infer<typeof tierSchema>;

export interface TierFeatures {
  /** Distinct stock pages per Taipei day; null is unlimited. */
  dailyViewLimit: number | null;
  hasPaidSections: boolean;
  hasProLists: boolean;
}

export const TIER_FEATURES: Record<Tier, TierFeatures> = {
  free: { dailyViewLimit: 3, hasPaidSections: false, hasProLists: false },
  plus: { dailyViewLimit: 30, hasPaidSections: true, hasProLists: false },
  pro: { dailyViewLimit: null, hasPaidSections: true, hasProLists: true },
};
