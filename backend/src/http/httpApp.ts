import compression from 'compression';
import express, { type Express, type Request, type Response, type Router } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger';
import type { BaseServices } from '../services';
import { ApiError } from './apiError';
import { createErrorHandler } from './errorHandler';

/** Fits the largest legitimate body, an App Store notification with three certificate chains. */
export const MAX_BODY_BYTES = 64 * 1024;

/** Wraps `router` in logging, security headers, body parsing, probes and error replies. */
export function createHttpApp({ pool, logger, http }: BaseServices, router: Router): Express {
  const app = express();
  app.set('trust proxy', http.trustedProxyCount);

  app.get('/health', (_request, response) => {
    response.json({ status: 'ok' });
  });
  app.get('/ready', async (_request, response) => {
    await pool.query('SELECT 1');
    response.json({ status: 'ok' });
  });

  app.use(
    pinoHttp({
      logger,
      wrapSerializers: false,
      // Headers and query strings carry tokens and sign-in codes, so neither is logged.
      serializers: {
        req: (request: Request) => ({ method: request.method, path: request.path }),
        res: (response: Response) => ({ status: response.statusCode }),
        err: serializeError,
      },
    }),
  );
  app.use(helmet());
  app.use(compression());
  app.use(express.json({ limit: MAX_BODY_BYTES }));
  app.use(router);
  app.use((request) => {
    throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
