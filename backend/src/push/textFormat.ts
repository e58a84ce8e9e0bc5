/** Formatters are module constants because constructing one costs far more than using it. */
import type { IsoDate, PushLanguage } from '@sanwen/core';

const TWO_DECIMALS = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
const DECIMAL_FORMAT = new Intl.NumberFormat('en', TWO_DECIMALS);
const SIGNED_FORMAT = new Intl.NumberFormat('en', { ...TWO_DECIMALS, signDisplay: 'exceptZero' });

const AMOUNT_FORMATS = {
  'zh-TW': new Intl.NumberFormat('zh-TW', { notation: 'compact', maximumFractionDigits: 1 }),
  en: new Intl.NumberFormat('en', { notation: 'compact', maximumFractionDigits: 1 }),
};

const MONTH_DAY_FORMATS = {
  'zh-TW': new Intl.DateTimeFormat('zh-TW', { month: 'numeric', day: 'numeric', timeZone: 'UTC' }),
  en: new Intl.DateTimeFormat('en', { month: 'short', day: 'numeric', timeZone: 'UTC' }),
};

const MONTH_NAME_FORMATS = {
  'zh-TW': new Intl.DateTimeFormat('zh-TW', { month: 'numeric', timeZone: 'UTC' }),
  en: new Intl.DateTimeFormat('en', { month: 'long', timeZone: 'UTC' }),
};

export function formatDecimal(value: number): string {
  return DECIMAL_FORMAT.format(value);
}

export function formatSignedPercent(percent: number): string {
  return `${SIGNED_FORMAT.format(percent)}%`;
}

/** Returns `123.4億` or `12.3B`. */
export function formatAmount(amountTwd: number, language: PushLanguage): string {
  return AMOUNT_FORMATS[language].format(amountTwd);
}

export function formatMonthDay(date: IsoDate, language: PushLanguage): string {
  return MONTH_DAY_FORMATS[language].format(new Date(date));
}

/** `month` is `YYYY-MM`. */
export function formatMonthName(month: string, language: PushLanguage): string {
  return MONTH_NAME_FORMATS[language].format(new Date(month));
}
