/** Dates are formatted from their text, so the phone's time zone cannot shift them. */
import { getDayOfWeek, type IsoDate } from '@sanwen/core';
import type { Language } from '@/locales/languages';

const ENGLISH_MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const WEEKDAYS: Record<Language, string[]> = {
  en: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '),
  'zh-TW': '週日 週一 週二 週三 週四 週五 週六'.split(' '),
};

/** `monthNumber` runs from 1 to 12: "Aug", "8月". */
export function formatMonthName(language: Language, monthNumber: number): string {
  return language === 'en' ? (ENGLISH_MONTHS[monthNumber - 1] ?? '') : `${monthNumber}月`;
}

/** Takes `YYYY-MM` or a date: "Aug 2026", "2026年8月". */
export function formatMonth(language: Language, month: string): string {
  const year = month.slice(0, 4);
  const monthName = formatMonthName(language, Number(month.slice(5, 7)));
  return language === 'en' ? `${monthName} ${year}` : `${year}年${monthName}`;
}

/** "Aug 21", "8/21". */
export function formatMonthDay(language: Language, date: IsoDate): string {
  const monthNumber = Number(date.slice(5, 7));
  const day = Number(date.slice(8, 10));
  return language === 'en'
    ? `${formatMonthName(language, monthNumber)} ${day}`
    : `${monthNumber}/${day}`;
}

/** "Aug 21, 2026", "2026/08/21". */
export function formatDate(language: Language, date: IsoDate): string {
  return language === 'en'
    ? `${formatMonthDay(language, date)}, ${date.slice(0, 4)}`
    : date.replaceAll('-', '/');
}

/** "Fri", "週五". */
export function formatWeekday(language: Language, date: IsoDate): string {
  return WEEKDAYS[language][getDayOfWeek(date)] ?? '';
}
