/** The production entry point: it hands the real services to the server. */
import { once } from 'node:events';
import { createAccountOptions } from './accounts/options';
import { createShutdownSignal } from './cli/shutdownSignal';
import { createPool } from './database/pool';
import { createIngestOptions } from './ingest/options';
import { createJobQueue } from './jobs/jobQueue';
import { createLogger, logUnhandledRejections } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { createPlanOptions } from './plans/options';
import { startServer } from './server';
import { type ServerServices, systemClock } from './services';
import { parseSettings, type Settings } from './settings';

/** A deployment that sends push notifications adds its `pushSender` here. */
function createServices(settings: Settings): ServerServices {
  const logger = createLogger(settings.LOG_LEVEL);
  const pool = createPool(settings.DATABASE_URL, logger);
  return {
    pool,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    jobQueue: createJobQueue(pool, logger),
    http: {
      publicUrl: settings.PUBLIC_URL,
      trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
      adminSecret: settings.ADMIN_SECRET,
    },
    accounts: createAccountOptions(settings),
    plans: createPlanOptions(settings),
    ingest: createIngestOptions(settings),
  };
}

async function runServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const services = createServices(settings);
  logUnhandledRejections(services.logger);
  const server = await startServer(services, settings.PORT, settings.LISTEN_HOST);
  const shutdown = once(createShutdownSignal(), 'abort');
  services.logger.info({ port: server.port }, 'Server started');
  await shutdown;
  await server.stop();
  services.logger.info('Server stopped');
}

try {
  await runServer();
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`error: ${message || code}`);
  process.exitCode = 1;
}
// A publish or ingest may outlast the drain. Exiting closes its connection, which rolls it back.
process.exit();
