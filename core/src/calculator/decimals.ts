import Big from 'big.js';

const DIVIDEND_DECIMAL_PLACES = 4;

export function sumDecimals(values: readonly number[]): Big {
  return values.reduce((total, value) => total.plus(value), new Big(0));
}

/** Rounds off buyback adjustments, so that a declared `cashPerShare` of 6.000035 becomes 6. */
export function roundDividend(cashPerShare: Big | number): number {
  return new Big(cashPerShare).round(DIVIDEND_DECIMAL_PLACES).toNumber();
}
