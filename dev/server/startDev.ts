/** `npm run dev [-- --market DIR]`: a database with a published market, the API and the app. */
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { runWithProgress } from '@sanwen/backend/cli/progressReporter';
import { createShutdownSignal } from '@sanwen/backend/cli/shutdownSignal';
import { createLogger, logUnhandledRejections } from '@sanwen/backend/logger';
import { ensureDatabase } from '@sanwen/backend/test/support/localPostgres';
import { type DevApi, startDevApi } from './devApi';
import { type AppServer, startAppServer } from './launch/appServer';
import { getDevDatabaseName, prepareDevDatabase } from './launch/devDatabase';
import { readDevSettings } from './launch/devSettings';

const PARENT_POLL_INTERVAL_MS = 500;

interface RunningServers {
  app?: AppServer;
  api?: DevApi;
}

/** Records each server in `servers` as it starts, and never resolves. */
async function runServers(servers: RunningServers): Promise<void> {
  const { apiPort, appPort, archiveDirectory } = await readDevSettings();
  const databaseName = await getDevDatabaseName(archiveDirectory);
  const databaseUrl = await ensureDatabase(databaseName);
  const apiUrl = `http://localhost:${apiPort}`;
  const app = startAppServer(appPort, apiUrl);
  servers.app = app;
  const appFailure = app.rejectOnExit();

  await runWithProgress(async (onProgress) => {
    async function startApi(): Promise<void> {
      await prepareDevDatabase(databaseUrl, archiveDirectory, onProgress);
      const adminSecret = process.env.ADMIN_SECRET;
      servers.api = await startDevApi({ databaseUrl, port: apiPort, adminSecret });
      onProgress({ label: 'Bundling the app' });
    }
    await Promise.race([Promise.all([startApi(), app.waitUntilBundled()]), appFailure]);
  });

  console.log(`\nSanwen is ready: ${app.url}`);
  console.log(`API: ${apiUrl}, on the database ${databaseName}. Press Ctrl-C to stop.\n`);
  await appFailure;
}

/** npm forwards SIGTERM to its shell, which may exit without passing the signal on. */
async function waitUntilOrphaned(): Promise<void> {
  const parentId = process.ppid;
  while (process.ppid === parentId) await sleep(PARENT_POLL_INTERVAL_MS);
}

logUnhandledRejections(createLogger('warn'));
const servers: RunningServers = {};
const shutdownSignal = createShutdownSignal();
try {
  await Promise.race([runServers(servers), once(shutdownSignal, 'abort'), waitUntilOrphaned()]);
} catch (error) {
  console.error(`error: ${(error as Error).message}`);
  process.exitCode = 1;
}
await Promise.allSettled([servers.app?.stop(), servers.api?.stop()]);
// A load may still be running. Exiting closes its connection, which rolls it back.
process.exit();
