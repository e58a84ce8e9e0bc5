import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from '@sanwen/backend/app';
import { migrateDatabase } from '@sanwen/backend/database/migrate';
import { createPool } from '@sanwen/backend/database/pool';
import { createErrorHandler } from '@sanwen/backend/http/errorHandler';
import { createJobQueue } from '@sanwen/backend/jobs/jobQueue';
import { startJobs } from '@sanwen/backend/jobs/startJobs';
import { createLogger } from '@sanwen/backend/logger';
import {
  type BaseServices,
  type Clock,
  type ServerServices,
  systemClock,
} from '@sanwen/backend/services';
import cors from 'cors';
import express, { Router } from 'express';
import type { Logger } from 'pino';
import { createAccountStandIns } from './accounts/standIns';
import { createIngestStandIns } from './ingest/standIns';
import { createMailInbox } from './mailInbox';
import { createPlanStandIns } from './plans/standIns';
import { createPushStandIn } from './push/standIns';
import { mountTestSignIn } from './testSignIn';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export interface DevApiOptions {
  databaseUrl: string;
  /** Defaults to a free port. */
  port?: number;
  /** Defaults to loopback. */
  host?: string;
  adminSecret?: string;
  clock?: Clock;
  logger?: Logger;
}

export interface DevApi {
  url: string;
  services: ServerServices;
  stop(): Promise<void>;
}

/** Migrates the database and starts the real API with stand-ins for every outside service. */
export async function startDevApi(options: DevApiOptions): Promise<DevApi> {
  const { clock = systemClock, logger = createLogger('warn'), adminSecret } = options;
  const pool = createPool(options.databaseUrl, logger);
  await migrateDatabase(pool);

  const app = express();
  const server = createServer(app).listen(options.port ?? 0, options.host ?? '127.0.0.1');
  await once(server, 'listening');
  const url = `http://${options.host ?? 'localhost'}:${(server.address() as AddressInfo).port}`;

  const devRouter = Router().use(express.json());
  const baseServices: BaseServices = {
    pool,
    clock,
    logger,
    mailer: createMailInbox(devRouter),
    jobQueue: createJobQueue(pool, logger),
    http: { publicUrl: url, trustedProxyCount: 0, adminSecret },
  };
  const services: ServerServices = {
    ...baseServices,
    accounts: await createAccountStandIns(devRouter, baseServices),
    plans: await createPlanStandIns(devRouter, baseServices),
    ingest: await createIngestStandIns(devRouter, baseServices),
    pushSender: createPushStandIn(devRouter),
  };
  mountTestSignIn(devRouter, services);

  // Only the browser preview needs CORS; phones do not.
  app.use(cors({ origin: LOOPBACK_ORIGIN_PATTERN, exposedHeaders: '*', maxAge: 7200 }));
  app.use('/dev', devRouter, createErrorHandler(logger));
  app.use(createApp(services));
  await startJobs(services);

  return {
    url,
    services,
    async stop() {
      server.close();
      server.closeAllConnections();
      await services.jobQueue.stop({ graceful: false });
      await pool.end();
    },
  };
}
