/** Formulas carry a missing value as NaN, which propagates; `toFigure` turns it into null. */

export const TWD_PER_THOUSAND = 1000;

/** A table, because `**` would dominate the cost of rounding a series. */
const POWERS_OF_TEN = [1, 1e1, 1e2, 1e3, 1e4, 1e5, 1e6, 1e7, 1e8, 1e9, 1e10];

/**
 * Returns `column[index]`, or NaN when `index` is out of range. Loops over whole columns index
 * them directly instead, since V8 boxes the results of this shared function.
 */
export function getValueAt(column: ArrayLike<number>, index: number): number {
  return column[index] ?? NaN;
}

/** Returns the last value, or NaN when `column` is empty. */
export function getLastValue(column: ArrayLike<number>): number {
  return getValueAt(column, column.length - 1);
}

export function roundFigure(value: number, decimalCount = 4): number {
  const scale = POWERS_OF_TEN[decimalCount] ?? NaN;
  // Adding 0 turns -0 into 0.
  return Math.round(value * scale) / scale + 0;
}

/** Rounds `value`, or returns null when it is not finite. */
export function toFigure(value: number, decimalCount = 4): number | null {
  return Number.isFinite(value) ? roundFigure(value, decimalCount) : null;
}

/** Removes binary floating-point error, so that a value exactly on a threshold compares equal. */
export function removeFloatError(value: number): number {
  return roundFigure(value, 10);
}

/** Returns NaN unless `denominator` is positive. */
export function divideByPositive(numerator: number, denominator: number): number {
  return denominator > 0 ? numerator / denominator : NaN;
}

/** Returns NaN unless `base` is positive. */
export function computeChangePct(value: number, base: number): number {
  return divideByPositive((value - base) * 100, base);
}
