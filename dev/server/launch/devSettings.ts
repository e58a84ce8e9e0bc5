import { once } from 'node:events';
import { createServer } from 'node:net';
import { parseArgs } from 'node:util';
import { resolveUserPath } from '@sanwen/backend/cli/resolveUserPath';
import { z } from 'zod';

export interface DevSettings {
  apiPort: number;
  appPort: number;
  /** The archive given by `--market`. Undefined selects the sample market. */
  archiveDirectory: string | undefined;
}

const portSchema = z.coerce.number().int().min(1).max(65_535);

/** Reads the command line and the environment. Throws if a port is invalid or in use. */
export async function readDevSettings(): Promise<DevSettings> {
  const { market } = parseArgs({ options: { market: { type: 'string' } } }).values;
  const apiPort = await readFreePort('PORT', 4000);
  const appPort = await readFreePort('APP_PORT', 8081);
  if (apiPort === appPort) throw new Error(`PORT and APP_PORT are both ${apiPort}: change one.`);
  const archiveDirectory = market === undefined ? undefined : resolveUserPath(market);
  return { apiPort, appPort, archiveDirectory };
}

async function readFreePort(variableName: string, defaultPort: number): Promise<number> {
  const value = process.env[variableName] || defaultPort;
  const port = portSchema.safeParse(value).data;
  if (!port) throw new Error(`${variableName} is "${value}": expected a port from 1 to 65535.`);

  const server = createServer().listen(port, 'localhost');
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    const cause = error.code === 'EADDRINUSE' ? 'is in use' : `cannot be opened (${error.code})`;
    throw new Error(`Port ${port} ${cause}: free it, or set ${variableName} to another port.`);
  });
  await once(server.close(), 'close');
  return port;
}
