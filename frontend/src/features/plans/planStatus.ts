import { type Entitlement, isTierAtLeast, type PaidTier, type StoreName } from '@sanwen/core';

type OfferAction = 'subscribe' | 'upgrade' | 'downgrade';
type OfferNote = 'current' | 'included' | 'scheduled' | 'otherStore';
export type OfferState =
  { action: OfferAction; note?: undefined } | { action?: undefined; note: OfferNote };

/** Returns what a user with `entitlement` can do about `offeredTier` in this device's `store`. */
export function getOfferState(
  offeredTier: PaidTier,
  { tier, subscription }: Entitlement,
  store: StoreName,
): OfferState {
  if (tier === offeredTier) return { note: 'current' };
  if (tier === 'free') return { action: 'subscribe' };
  // A purchase here would not replace the other store's subscription, so the user would pay twice.
  if (subscription && subscription.store !== store) return { note: 'otherStore' };
  if (isTierAtLeast(offeredTier, tier)) return { action: 'upgrade' };
  if (!subscription) return { note: 'included' };
  return subscription.renewalTier === offeredTier ? { note: 'scheduled' } : { action: 'downgrade' };
}

type RenewalStatus = 'activeUntil' | 'paymentFailed' | 'ends' | 'renews' | 'changes';

export function getRenewalStatus({ tier, subscription }: Entitlement): RenewalStatus {
  if (!subscription) return 'activeUntil';
  if (subscription.isInGracePeriod) return 'paymentFailed';
  if (subscription.renewalTier === null) return 'ends';
  return subscription.renewalTier === tier ? 'renews' : 'changes';
}
