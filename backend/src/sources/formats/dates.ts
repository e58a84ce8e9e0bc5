import { getYear, type IsoDate, isoDateSchema } from '@sanwen/core';
import { SourceError } from '../sourceError';

const ROC_YEAR_OFFSET = 1911;
const SEPARATED_DATE_PATTERN = /^(\d{2,4})[-/年](\d{1,2})[-/月](\d{1,2})日?$/;
const COMPACT_DATE_PATTERN = /^(\d{2,4})(\d{2})(\d{2})$/;

/** Returns the Republic of China year of a period that starts with `YYYY`. */
export function formatRocYear(period: string): string {
  return String(getYear(period) - ROC_YEAR_OFFSET);
}

/** Reads a Republic of China year (2 or 3 digits) or a Gregorian one. */
export function parseYear(text: string): number {
  if (!/^\d{2,4}$/.test(text)) throw new SourceError('changed_format', `"${text}" is not a year`);
  return Number(text) < ROC_YEAR_OFFSET ? Number(text) + ROC_YEAR_OFFSET : Number(text);
}

/** Reads `112/01/30`, `1120130`, `112年01月30日`, `20230130`, `2023-01-30` and similar forms. */
export function parseDate(text: string): IsoDate {
  const [, year, month, day] =
    SEPARATED_DATE_PATTERN.exec(text) ?? COMPACT_DATE_PATTERN.exec(text) ?? [];
  if (year && month && day) {
    const date = `${parseYear(year)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
    if (isoDateSchema.safeParse(date).success) return date;
  }
  throw new SourceError('changed_format', `"${text}" is not a date`);
}

/** Reads `108/1` or `11506` as `YYYY-MM`. */
export function parseMonth(text: string): string {
  return parseDate(text.includes('/') ? `${text}/01` : `${text}01`).slice(0, 7);
}

/** Returns the one period that all of `periods` state, and throws if they disagree. */
export function getSinglePeriod(periods: string[]): string {
  const [period, otherPeriod] = new Set(periods);
  if (period === undefined) throw new SourceError('changed_format', 'the reply states no period');
  if (otherPeriod !== undefined) {
    throw new SourceError('wrong_period', `the reply states both ${period} and ${otherPeriod}`);
  }
  return period;
}
