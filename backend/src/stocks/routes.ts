import { stockEndpoints, VIEWS_LEFT_HEADER } from '@sanwen/core';
import { ApiError } from '../http/apiError';
import type { EndpointRouter } from '../http/endpointRouter';
import { PreparedJson } from '../http/preparedJson';
import type { BaseServices } from '../services';
import { getViewsResetTime, openStockPage } from './views';

/** A gzip stream ends with its content's CRC-32 and length, which serve as a ready-made ETag. */
const GZIP_TRAILER_BYTES = 8;

export function mountStockRoutes(router: EndpointRouter, { pool, clock }: BaseServices): void {
  router.mount(stockEndpoints.getSnapshot, async ({ params, session, response }) => {
    const now = clock.now();
    const view = await openStockPage(pool, session, params.code, now);
    switch (view.outcome) {
      case 'no_edition':
        throw new ApiError('no_edition', 'No edition has been published yet');
      case 'unknown_code':
        throw new ApiError('stock_not_found', `No security has the code ${params.code}`);
      case 'limit_reached':
        response.set(VIEWS_LEFT_HEADER, '0');
        throw new ApiError(
          'view_limit_reached',
          `The daily view limit of the ${session.tier} tier is reached`,
          {
            ...view.header,
            viewsResetAt: getViewsResetTime(now).toISOString(),
          },
        );
      case 'opened': {
        if (view.viewsLeft !== null) response.set(VIEWS_LEFT_HEADER, String(view.viewsLeft));
        const checksum = view.gzippedJson.subarray(-GZIP_TRAILER_BYTES).toString('hex');
        return new PreparedJson(view.gzippedJson, `W/"${checksum}"`);
      }
    }
  });
}
