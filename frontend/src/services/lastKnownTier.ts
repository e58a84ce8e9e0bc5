import { DAY_MS, type Tier } from '@sanwen/core';

/** The tier to use while entitlement checks fail: `tier` for 24 hours after `checkedAt`, then free. */
export function getLastKnownTier(tier: Tier, checkedAt: number, now: number): Tier {
  const age = now - checkedAt;
  return age >= 0 && age <= DAY_MS ? tier : 'free';
}
