import { stockEndpoints, TIER_FEATURES, VIEWS_LEFT_HEADER } from '@sanwen/core';
import { ApiError } from '../http/apiError';
import type { EndpointRouter } from '../http/endpointRouter';
import { findCurrentEdition } from '../publish/editions';
import type { BaseServices } from '../services';
import { createPageCache } from './pageCache';
import { getViewsResetTime, recordView } from './views';

export function mountStockRoutes(router: EndpointRouter, { pool, clock }: BaseServices): void {
  const pageCache = createPageCache(pool);

  router.mount(stockEndpoints.getSnapshot, async ({ params: { code }, session, response }) => {
    const now = clock.now();
    const view = await recordView(pool, session, code, now);
    if (view.outcome === 'no_page') {
      throw (await findCurrentEdition(pool))
        ? new ApiError('stock_not_found', `No security has the code ${code}`)
        : new ApiError('no_edition', 'No edition has been published yet');
    }
    if (view.outcome === 'limit_reached') {
      response.set(VIEWS_LEFT_HEADER, '0');
      throw new ApiError('view_limit_reached', `The ${session.tier} tier has no view left today`, {
        ...view.header,
        viewsResetAt: getViewsResetTime(now).toISOString(),
      });
    }
    if (view.viewsLeft !== null) response.set(VIEWS_LEFT_HEADER, String(view.viewsLeft));
    const cut = TIER_FEATURES[session.tier].hasPaidSections ? 'paid' : 'free';
    return pageCache.readPage({ editionId: view.editionId, code, cut });
  });
}
