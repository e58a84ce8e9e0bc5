import type { Language } from '@/locales/languages';
import {
  formatDate,
  formatMonth,
  formatMonthDay,
  formatMonthName,
  formatWeekday,
} from './dateFormat';
import {
  formatCompact,
  formatLots,
  formatNumber,
  formatPercent,
  formatPrice,
  formatTwd,
  type NumberOptions,
} from './numberFormat';

type FormatNumber = (value: number | null, options?: NumberOptions) => string;
type FormatDate = (date: string) => string;

/** The functions of numberFormat.ts and dateFormat.ts, bound to one language. */
export interface Formatter {
  formatNumber: FormatNumber;
  formatPercent: FormatNumber;
  formatPrice: FormatNumber;
  formatLots: FormatNumber;
  formatCompact: FormatNumber;
  formatTwd: FormatNumber;
  formatDate: FormatDate;
  formatMonth: FormatDate;
  formatMonthDay: FormatDate;
  formatWeekday: FormatDate;
  formatMonthName(monthNumber: number): string;
}

function createFormatter(language: Language): Formatter {
  return {
    formatNumber,
    formatPercent,
    formatPrice,
    formatLots,
    formatCompact: (value, options) => formatCompact(language, value, options),
    formatTwd: (value, options) => formatTwd(language, value, options),
    formatDate: (date) => formatDate(language, date),
    formatMonth: (month) => formatMonth(language, month),
    formatMonthDay: (date) => formatMonthDay(language, date),
    formatWeekday: (date) => formatWeekday(language, date),
    formatMonthName: (monthNumber) => formatMonthName(language, monthNumber),
  };
}

export const FORMATTERS: Record<Language, Formatter> = {
  en: createFormatter('en'),
  'zh-TW': createFormatter('zh-TW'),
};
