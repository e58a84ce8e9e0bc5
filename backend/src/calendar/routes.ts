import { calendarEndpoints } from '@sanwen/core';
import { ApiError } from '../http/apiError';
import type { EndpointRouter } from '../http/endpointRouter';
import { findDocument } from '../publish/documents';
import type { BaseServices } from '../services';
import { FUTURE_MONTH_COUNT, getCalendarDocumentKey, PAST_MONTH_COUNT } from './editionPart';

export function mountCalendarRoutes(router: EndpointRouter, { pool }: BaseServices): void {
  router.mount(calendarEndpoints.getMonth, async ({ query }) => {
    const document = await findDocument(pool, getCalendarDocumentKey(query.month));
    if (!document) {
      throw new ApiError(
        'not_found',
        `query.month: ${query.month} is outside the calendar, which covers ${PAST_MONTH_COUNT} months before the current edition and ${FUTURE_MONTH_COUNT} after it`,
      );
    }
    return document;
  });
}
