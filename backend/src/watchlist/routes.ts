import { watchlistEndpoints } from '@sanwen/core';
import type { EndpointRouter } from '../http/endpointRouter';
import type { BaseServices } from '../services';
import { readWatchlist } from './readWatchlist';
import { editWatchlist } from './watchItems';

export function mountWatchlistRoutes(router: EndpointRouter, services: BaseServices): void {
  router.mount(watchlistEndpoints.getWatchlist, ({ session }) =>
    readWatchlist(services.pool, session.userId),
  );
  router.mount(watchlistEndpoints.addStock, async ({ session, body }) => ({
    codes: await editWatchlist(services, session.userId, { type: 'add', ...body }),
  }));
  router.mount(watchlistEndpoints.removeStock, async ({ session, params }) => ({
    codes: await editWatchlist(services, session.userId, { type: 'remove', ...params }),
  }));
  router.mount(watchlistEndpoints.reorderStocks, async ({ session, body }) => ({
    codes: await editWatchlist(services, session.userId, { type: 'reorder', ...body }),
  }));
}
