/** Hermes supports neither `signDisplay` nor compact notation on both platforms, so both are done here. */
import { SHARES_PER_LOT } from '@sanwen/core';
import type { Language } from '@/locales/languages';

export const MISSING_VALUE = '—';
const MINUS_SIGN = '−';

export interface NumberOptions {
  /** Exactly this many decimals. */
  digits?: number;
  /** At most this many decimals; overrides the upper bound of `digits`. */
  maxDigits?: number;
  /** Prefix positive values with a plus sign. */
  signed?: boolean;
}

const COMPACT_UNITS: Record<Language, { size: number; suffix: string }[]> = {
  en: [
    { size: 1e12, suffix: 'T' },
    { size: 1e9, suffix: 'B' },
    { size: 1e6, suffix: 'M' },
    { size: 1e3, suffix: 'K' },
  ],
  'zh-TW': [
    { size: 1e12, suffix: '兆' },
    { size: 1e8, suffix: '億' },
    { size: 1e4, suffix: '萬' },
  ],
};

const intlFormats = new Map<string, Intl.NumberFormat>();

function getIntlFormat(
  minimumFractionDigits: number,
  maximumFractionDigits: number,
): Intl.NumberFormat {
  const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
  const format =
    intlFormats.get(key) ??
    new Intl.NumberFormat('en-US', { minimumFractionDigits, maximumFractionDigits });
  intlFormats.set(key, format);
  return format;
}

/** Hermes on iOS rounds ties to even. `toFixed` removes the multiplication's floating-point error. */
function roundHalfUp(magnitude: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(Number((magnitude * scale).toFixed(6))) / scale;
}

function getSign(value: number, signed: boolean | undefined): string {
  if (value < 0) return MINUS_SIGN;
  return signed && value > 0 ? '+' : '';
}

export function formatNumber(value: number | null, options: NumberOptions = {}): string {
  if (value === null) return MISSING_VALUE;
  const { digits = 0, maxDigits = digits, signed } = options;
  return (
    getSign(value, signed) +
    getIntlFormat(Math.min(digits, maxDigits), maxDigits).format(
      roundHalfUp(Math.abs(value), maxDigits),
    )
  );
}

/** `value` is a percentage: 1.5 gives "1.50%". */
export function formatPercent(value: number | null, options: NumberOptions = {}): string {
  return value === null ? MISSING_VALUE : `${formatNumber(value, { digits: 2, ...options })}%`;
}

/** Follows the exchange's habit: 24.85, 245.5, 2,410. Extra precision is kept, to two decimals. */
export function formatPrice(value: number | null, options: NumberOptions = {}): string {
  const magnitude = Math.abs(value ?? 0);
  const digits = magnitude < 100 ? 2 : magnitude < 500 ? 1 : 0;
  return formatNumber(value, { digits, maxDigits: 2, ...options });
}

/** Formats `shares` as whole lots, without a unit. Less than one lot reads "<1". */
export function formatLots(shares: number | null, { signed }: NumberOptions = {}): string {
  if (shares === null) return MISSING_VALUE;
  if (shares !== 0 && Math.abs(shares) < SHARES_PER_LOT) return `${getSign(shares, signed)}<1`;
  return formatNumber(shares / SHARES_PER_LOT, { signed });
}

/** Abbreviates to about three significant digits: "62.5T", "3,231億". */
export function formatCompact(
  language: Language,
  value: number | null,
  { signed }: NumberOptions = {},
): string {
  if (value === null) return MISSING_VALUE;
  const roundedMagnitude = Number(Math.abs(value).toPrecision(3));
  const unit = COMPACT_UNITS[language].find(({ size }) => roundedMagnitude >= size);
  const scaled = value / (unit?.size ?? 1);
  const maxDigits = Math.abs(scaled) < 10 ? 2 : Math.abs(scaled) < 100 ? 1 : 0;
  return formatNumber(scaled, { maxDigits, signed }) + (unit?.suffix ?? '');
}

/** An abbreviated amount of money: "+NT$32.1B", "+321億". */
export function formatTwd(
  language: Language,
  value: number | null,
  options: NumberOptions = {},
): string {
  if (value === null) return MISSING_VALUE;
  const magnitude = formatCompact(language, Math.abs(value));
  const sign = getSign(value, options.signed);
  if (language === 'en') return `${sign}NT$${magnitude}`;
  return /\d$/.test(magnitude) ? `${sign}${magnitude}元` : `${sign}${magnitude}`;
}
