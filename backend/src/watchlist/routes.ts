import type { EndpointRouter } from '../http/endpointRouter';
import type { BaseServices } from '../services';

export function mountWatchlistRoutes(_router: EndpointRouter, _services: BaseServices): void {}
