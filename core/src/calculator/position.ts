/** Decimal arithmetic throughout: in floating point, 23,000 × 12 ÷ 2.3 exceeds 120,000. */
import Big from 'big.js';
import { SHARES_PER_LOT } from '../units';
import type { CalculatorInputs } from './inputs';

const MONTHS_PER_YEAR = 12;

/** The position that pays a target income. Amounts are in TWD. */
export interface DividendPosition {
  shares: number;
  lots: number;
  /** What `lots` pay in a year. Rounding up to whole lots can put it above the target. */
  annualIncome: number;
  /** Null without a close, like `yieldPct`. */
  capital: number | null;
  yieldPct: number | null;
}

export function calculateDividendPosition(
  { targetMonthly, dividendPerShare }: CalculatorInputs,
  close: number | null = null,
): DividendPosition {
  const annualTarget = new Big(targetMonthly).times(MONTHS_PER_YEAR);
  const shares = annualTarget.div(dividendPerShare).round(0, Big.roundUp);
  const lots = shares.div(SHARES_PER_LOT).round(0, Big.roundUp);
  const heldShares = lots.times(SHARES_PER_LOT);
  return {
    shares: shares.toNumber(),
    lots: lots.toNumber(),
    annualIncome: heldShares.times(dividendPerShare).toNumber(),
    capital: close === null ? null : heldShares.times(close).toNumber(),
    yieldPct: close === null ? null : new Big(dividendPerShare).times(100).div(close).toNumber(),
  };
}
