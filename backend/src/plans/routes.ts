import type { EndpointRouter } from '../http/endpointRouter';
import type { BaseServices } from '../services';
import type { PlanOptions } from './options';

export function mountPlanRoutes(
  _router: EndpointRouter,
  _services: BaseServices,
  _options: PlanOptions,
): void {}
