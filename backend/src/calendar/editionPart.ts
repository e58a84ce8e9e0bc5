import { addMonths, type CalendarMonth, getMonthRange, listRangeMonths } from '@sanwen/core';
import { writeDocument } from '../publish/documents';
import type { EditionContext, EditionPart } from '../publish/editionPart';
import { listCalendarEvents } from './events';

/** The months that an edition holds before and after its own. */
export const PAST_MONTH_COUNT = 60;
export const FUTURE_MONTH_COUNT = 12;

/** Without `month`, returns the key of the edition's own month. */
export function getCalendarDocumentKey(month = 'current'): string {
  return `calendar:${month}`;
}

export function createCalendarPart({ editionId, stamp }: EditionContext): EditionPart {
  const editionMonth = stamp.asOf.slice(0, 7);
  const firstMonth = addMonths(editionMonth, -PAST_MONTH_COUNT);
  const lastMonth = addMonths(editionMonth, FUTURE_MONTH_COUNT);
  const range = { from: getMonthRange(firstMonth).from, to: getMonthRange(lastMonth).to };

  return {
    addStock: () => undefined,
    async write(client) {
      const allEvents = await listCalendarEvents(client, range);
      for (const month of listRangeMonths(range)) {
        const { from, to } = getMonthRange(month);
        const events = allEvents.filter((event) => event.date <= to && event.endDate >= from);
        const document: CalendarMonth = { ...stamp, month, firstMonth, lastMonth, events };
        await writeDocument(client, editionId, getCalendarDocumentKey(month), document);
        if (month === editionMonth) {
          await writeDocument(client, editionId, getCalendarDocumentKey(), document);
        }
      }
    },
  };
}
