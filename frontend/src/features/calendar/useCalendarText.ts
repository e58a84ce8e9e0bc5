import type { CalendarEvent, CalendarEventType, IsoDate } from '@sanwen/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useShortStockName } from '@/hooks/useShortStockName';

interface CalendarText {
  getDayTitle(date: IsoDate): string;
  /** "Futures settlement · 79 conferences". */
  getDaySummary(counts: Map<CalendarEventType, number>): string;
  getEventTitle(event: CalendarEvent): string;
  getEventNotes(event: CalendarEvent): string | undefined;
}

export function useCalendarText(): CalendarText {
  const { t } = useTranslation('calendar');
  const { formatDate, formatMonthDay, formatNumber, formatWeekday } = useFormat();
  const getName = useShortStockName();

  return {
    getDayTitle: (date) => `${formatMonthDay(date)} · ${formatWeekday(date)}`,
    getDaySummary: (counts) =>
      [...counts].map(([type, count]) => t(`counts.${type}`, { count })).join(' · '),
    getEventTitle(event) {
      const name = getName({ name: event.title, nameEn: event.titleEn });
      return event.code === null ? name : t(`event.${event.type}`, { code: event.code, name });
    },
    getEventNotes(event) {
      switch (event.type) {
        case 'holiday':
          return t('event.holiday');
        case 'futures_settlement':
          return event.postponedFrom
            ? t('event.postponed', { date: formatDate(event.postponedFrom) })
            : t('event.settlement');
        case 'conference':
          return event.endDate > event.date
            ? t('event.runsUntil', { date: formatDate(event.endDate) })
            : undefined;
        case 'ex_dividend':
          return t('event.cashDividend', {
            amount: formatNumber(event.cashPerShare, { maxDigits: 3 }),
          });
      }
    },
  };
}
