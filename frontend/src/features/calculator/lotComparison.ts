import {
  calculateDividendPosition,
  type CalculatorInputs,
  type DividendProfile,
} from '@sanwen/core';

interface LotComparisonRow {
  basis: 'entered' | 'latest' | 'average' | 'lowest';
  dividendPerShare: number;
  /** Null at a dividend of 0, which no number of lots turns into an income. */
  lots: number | null;
  /** The bar's length as a fraction of the longest. */
  fraction: number;
}

/** Returns the lots needed at each of a stock's payout levels, and at a different entered one. */
export function compareLots(
  { targetMonthly, dividendPerShare: enteredDividend }: CalculatorInputs,
  { latest, history }: Pick<DividendProfile, 'latest' | 'history'>,
): LotComparisonRow[] {
  const dividends = [
    ['entered', enteredDividend === latest?.cashPerShare ? undefined : enteredDividend],
    ['latest', latest?.cashPerShare],
    ['average', history?.averageCashPerShare],
    ['lowest', history?.lowest.cashPerShare],
  ] as const;
  const rows = dividends.flatMap(([basis, dividendPerShare]) => {
    if (dividendPerShare === undefined) return [];
    const lots =
      dividendPerShare > 0
        ? calculateDividendPosition({ targetMonthly, dividendPerShare }).lots
        : null;
    return { basis, dividendPerShare, lots };
  });
  const maxLots = Math.max(...rows.map(({ lots }) => lots ?? 0));
  return rows.map((row) => ({ ...row, fraction: (row.lots ?? 0) / maxLots }));
}
