import { CALCULATOR_LIMITS } from '@sanwen/core';
import { formatNumber } from '@/utils/numberFormat';

/** Keeps every decimal place that the form accepts, so the text parses back to `cashPerShare`. */
export function formatDividend(cashPerShare: number): string {
  return formatNumber(cashPerShare, {
    maxDigits: CALCULATOR_LIMITS.dividendPerShare.decimalPlaces,
  });
}
