import { execFileSync } from 'node:child_process';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createScratchDatabase, type ScratchDatabase } from '../support/scratchDatabase';
import { type ServerProcess, startServerProcess } from './serverProcess';

let database: ScratchDatabase;
let server: ServerProcess;

beforeAll(async () => {
  execFileSync('npm', ['run', 'build']);
  database = await createScratchDatabase();
  server = await startServerProcess(new URL('../../dist/main.js', import.meta.url), database.url);
});
afterAll(async () => {
  await server.stop();
  await database.drop();
});

test.each([
  '/health',
  '/ready',
  '/legal/zh-TW/disclaimer',
  '/auth/assets/signIn.js',
  '/auth/assets/index.umd.min.js',
])('serves %s', async (path) => {
  expect((await fetch(server.url + path)).status).toBe(200);
});

test('has no test sign-in', async () => {
  expect((await fetch(`${server.url}/dev/sign-in`, { method: 'POST' })).status).toBe(404);
});

test('closes the admin routes without ADMIN_SECRET', async () => {
  const response = await fetch(`${server.url}/admin/status`, {
    headers: { Authorization: 'Bearer undefined' },
  });
  expect(response.status).toBe(401);
});

test('logs a request as JSON without its query string', async () => {
  await fetch(`${server.url}/summary?token=secret`);
  await expect
    .poll(() => server.logLines.map((line) => JSON.parse(line).req))
    .toContainEqual({ method: 'GET', path: '/summary' });
});
