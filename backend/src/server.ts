import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import { migrateDatabase } from './database/migrate';
import { createHttpServer } from './http/httpServer';
import { startJobs } from './jobs/startJobs';
import type { ServerServices } from './services';

/** How long requests and jobs in progress may take to finish at shutdown. */
const DRAIN_TIMEOUT_MS = 8000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  stop(): Promise<void>;
}

/** Migrates the database, starts the jobs and listens. */
export async function startServer(
  services: ServerServices,
  port: number,
  host?: string,
): Promise<RunningServer> {
  await migrateDatabase(services.pool);
  await startJobs(services);
  const server = createHttpServer(createApp(services));
  await once(server.listen(port, host), 'listening');

  async function drainRequests(): Promise<void> {
    server.prependListener('request', (_request, response) =>
      response.setHeader('Connection', 'close'),
    );
    const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const deadlineTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  }

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      await Promise.all([drainRequests(), services.jobQueue.stop({ timeout: DRAIN_TIMEOUT_MS })]);
    },
  };
}
