import type { EndpointRouter } from '../http/endpointRouter';
import type { BaseServices } from '../services';

export function mountPushRoutes(_router: EndpointRouter, _services: BaseServices): void {}
