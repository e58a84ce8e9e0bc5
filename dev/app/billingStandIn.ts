import type { Billing } from '@/features/plans/billing';

export const billingStandIn: Billing = {};
