import type { EndpointRouter } from '../http/endpointRouter';
import type { BaseServices } from '../services';
import type { AccountOptions } from './options';

export function mountAccountRoutes(
  _router: EndpointRouter,
  _services: BaseServices,
  _options: AccountOptions,
): void {}
