import { DAY_MS } from '@sanwen/core';
import type { Subscription } from './store';

/** The maximum delay before a refund is detected when its notification is lost. */
const RECHECK_INTERVAL_MS = DAY_MS;

export interface AccessPeriod {
  hasAccess: boolean;
  expiresAt: Date;
  /** When to fetch the subscription again; null once it has ended. */
  nextCheckAt: Date | null;
}

function getEarlierDate(first: Date, second: Date): Date {
  return first < second ? first : second;
}

export function getAccessPeriod(subscription: Subscription, now: Date): AccessPeriod {
  const { status, acknowledge } = subscription;
  const expiresAt = subscription.expiresAt ?? now;
  const routineCheckAt = new Date(now.getTime() + RECHECK_INTERVAL_MS);
  if (status === 'active' || status === 'grace_period') {
    return {
      hasAccess: expiresAt > now,
      expiresAt,
      // An unacknowledged purchase stays due until a check finds it acknowledged.
      nextCheckAt: acknowledge ? now : getEarlierDate(expiresAt, routineCheckAt),
    };
  }
  return {
    hasAccess: false,
    expiresAt: getEarlierDate(expiresAt, now),
    nextCheckAt: status === 'ended' ? null : routineCheckAt,
  };
}
