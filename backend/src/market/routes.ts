import type { EndpointRouter } from '../http/endpointRouter';
import type { BaseServices } from '../services';

export function mountMarketRoutes(_router: EndpointRouter, _services: BaseServices): void {}
