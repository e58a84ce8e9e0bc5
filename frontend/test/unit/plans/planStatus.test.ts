import type { Entitlement, PaidTier } from '@sanwen/core';
import { describe, expect, it } from 'vitest';
import { getOfferState, getRenewalStatus } from '@/features/plans/planStatus';

const FREE: Entitlement = { tier: 'free', expiresAt: null, subscription: null };

function createEntitlement(
  tier: PaidTier,
  overrides: Partial<NonNullable<Entitlement['subscription']>> = {},
): Entitlement {
  return {
    tier,
    expiresAt: '2026-09-20T00:00:00.000Z',
    subscription: { store: 'app_store', renewalTier: tier, isInGracePeriod: false, ...overrides },
  };
}

describe('getOfferState', () => {
  it.each([
    ['a free user', 'plus', FREE, { action: 'subscribe' }],
    ['a Plus subscriber', 'plus', createEntitlement('plus'), { note: 'current' }],
    ['a Plus subscriber', 'pro', createEntitlement('plus'), { action: 'upgrade' }],
    ['a Pro subscriber', 'plus', createEntitlement('pro'), { action: 'downgrade' }],
    [
      'a downgrading subscriber',
      'plus',
      createEntitlement('pro', { renewalTier: 'plus' }),
      { note: 'scheduled' },
    ],
    [
      "the other store's subscriber",
      'pro',
      createEntitlement('plus', { store: 'google_play' }),
      { note: 'otherStore' },
    ],
    ['a Pro user without a subscription', 'plus', { ...FREE, tier: 'pro' }, { note: 'included' }],
  ] as const)('decides what %s can do about %s', (_name, offeredTier, entitlement, expected) => {
    expect(getOfferState(offeredTier, entitlement, 'app_store')).toEqual(expected);
  });
});

describe('getRenewalStatus', () => {
  it.each([
    [{}, 'renews'],
    [{ renewalTier: 'plus' }, 'changes'],
    [{ renewalTier: null }, 'ends'],
    [{ isInGracePeriod: true }, 'paymentFailed'],
  ] as const)('maps a Pro subscription with %o to "%s"', (overrides, expected) => {
    expect(getRenewalStatus(createEntitlement('pro', overrides))).toBe(expected);
  });
});
