import type { Express } from 'express';
import { mountAccountRoutes } from './accounts/routes';
import { mountCalculatorRoutes } from './calculator/routes';
import { mountCalendarRoutes } from './calendar/routes';
import { createEndpointRouter } from './http/endpointRouter';
import { createHttpApp } from './http/httpApp';
import { mountIngestRoutes } from './ingest/routes';
import { mountLegalRoutes } from './legal/routes';
import { mountMarketRoutes } from './market/routes';
import { mountPlanRoutes } from './plans/routes';
import { mountPushRoutes } from './push/routes';
import { mountSearchRoutes } from './search/routes';
import type { ServerServices } from './services';
import { mountStockRoutes } from './stocks/routes';
import { mountWatchlistRoutes } from './watchlist/routes';

export function createApp(services: ServerServices): Express {
  const router = createEndpointRouter(services);
  mountStockRoutes(router, services);
  mountSearchRoutes(router, services);
  mountMarketRoutes(router, services);
  mountCalendarRoutes(router, services);
  mountWatchlistRoutes(router, services);
  mountCalculatorRoutes(router, services);
  mountPushRoutes(router, services);
  mountPlanRoutes(router, services, services.plans);
  mountAccountRoutes(router, services, services.accounts);
  mountIngestRoutes(router, services);
  mountLegalRoutes(router);
  return createHttpApp(services, router.expressRouter);
}
