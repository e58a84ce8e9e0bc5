import Big from 'big.js';
import { sumDecimals } from './decimals';

/** The National Health Insurance supplementary premium, charged on each dividend payment. */
export const HEALTH_PREMIUM = {
  ratePct: 2.11,
  /** Smaller payments are exempt; from this amount, the whole payment is charged. */
  minPaymentTwd: 20_000,
  /** The part of a payment above this amount is exempt. */
  maxPaymentTwd: 10_000_000,
} as const;

export interface HealthPremiumEstimate {
  annualPremium: number;
  chargedPaymentCount: number;
}

function calculatePremium(payment: Big): number {
  const { ratePct, minPaymentTwd, maxPaymentTwd } = HEALTH_PREMIUM;
  if (payment.lt(minPaymentTwd)) return 0;
  const chargedAmount = payment.gt(maxPaymentTwd) ? new Big(maxPaymentTwd) : payment;
  return chargedAmount.times(ratePct).div(100).round(0, Big.roundHalfUp).toNumber();
}

/** Splits `annualIncome` into one payment per entry of `paymentWeights`, in their proportions. */
export function estimateHealthPremium(
  annualIncome: number,
  paymentWeights: readonly number[],
): HealthPremiumEstimate {
  const totalWeight = sumDecimals(paymentWeights);
  const premiums = paymentWeights
    .map((weight) => calculatePremium(new Big(annualIncome).times(weight).div(totalWeight)))
    .filter((premium) => premium > 0);
  return { annualPremium: sumDecimals(premiums).toNumber(), chargedPaymentCount: premiums.length };
}
