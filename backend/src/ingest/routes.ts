import type { EndpointRouter } from '../http/endpointRouter';
import type { BaseServices } from '../services';
import type { IngestOptions } from './options';

export function mountIngestRoutes(
  _router: EndpointRouter,
  _services: BaseServices,
  _options: IngestOptions,
): void {}
