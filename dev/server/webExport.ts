import { execFile } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import express from 'express';

const DEV_DIRECTORY = path.resolve(import.meta.dirname, '..');
const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');

export interface WebExportServer {
  url: string;
  stop(): void;
}

/** Builds a minified web export of the dev entry and serves it on a free loopback port. */
export async function serveWebExport(): Promise<WebExportServer> {
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const server = express()
    .use(express.static(EXPORT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
