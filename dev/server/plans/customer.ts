import type { StandInPurchase } from './storeStandIn';

export const ORDER_OUTCOMES = ['purchased', 'pending', 'cancelled', 'failed'] as const;

/** A store account. */
export interface Customer {
  /** How the store answers this customer's orders. */
  orderOutcome: (typeof ORDER_OUTCOMES)[number];
  latestPurchase?: StandInPurchase;
}

export function findActivePurchase({ latestPurchase }: Customer): StandInPurchase | undefined {
  const status = latestPurchase?.status;
  return status === 'active' || status === 'grace_period' ? latestPurchase : undefined;
}
