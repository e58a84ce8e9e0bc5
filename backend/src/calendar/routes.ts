import type { EndpointRouter } from '../http/endpointRouter';
import type { BaseServices } from '../services';

export function mountCalendarRoutes(_router: EndpointRouter, _services: BaseServices): void {}
