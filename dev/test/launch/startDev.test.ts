import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished } from 'vitest';

const START_DEV_PATH = fileURLToPath(new URL('../../server/startDev.ts', import.meta.url));

async function occupyPort() {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const port = String((server.address() as AddressInfo).port);
  return { port, releasePort: async () => void (await once(server.close(), 'close')) };
}

function runStartDev(environment: Record<string, string>) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', START_DEV_PATH],
    {
      env: { ...process.env, ...environment },
      encoding: 'utf8',
      timeout: 50_000,
    },
  );
  return { status, stdout, stderr };
}

it('names a port that is in use, and its setting', async () => {
  const { port, releasePort } = await occupyPort();
  onTestFinished(releasePort);
  expect(runStartDev({ PORT: port })).toEqual({
    status: 1,
    stdout: '',
    stderr: `error: Port ${port} is in use: free it, or set PORT to another port.\n`,
  });
});

it('says in one line what to do when PostgreSQL is unreachable', async () => {
  const [api, app, postgres] = await Promise.all([occupyPort(), occupyPort(), occupyPort()]);
  await Promise.all([api, app, postgres].map(({ releasePort }) => releasePort()));
  const databaseUrl = `postgres://localhost:${postgres.port}/postgres`;
  expect(runStartDev({ PORT: api.port, APP_PORT: app.port, DATABASE_URL: databaseUrl })).toEqual({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^error: Cannot connect to PostgreSQL .*set DATABASE_URL.*\n$/),
  });
});

it('logs an unhandled rejection, which a PostgreSQL restart can cause', () => {
  const preload = `process.on('exit', () => process.emit('unhandledRejection', new Error('outage')))`;
  const NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(preload)}`;
  expect(runStartDev({ PORT: 'invalid', NODE_OPTIONS }).stdout).toContain('"message":"outage"');
});
