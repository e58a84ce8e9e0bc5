import type { EndpointRouter } from '../http/endpointRouter';
import type { BaseServices } from '../services';

export function mountStockRoutes(_router: EndpointRouter, _services: BaseServices): void {}
