import type { EndpointRouter } from '../http/endpointRouter';
import type { BaseServices } from '../services';

export function mountSearchRoutes(_router: EndpointRouter, _services: BaseServices): void {}
