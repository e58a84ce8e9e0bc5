/** The real market of ../shared/market, imported and published once for a whole test run. */
import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import pg from 'pg';
import { inject } from 'vitest';
import { createPool } from '../../src/database/pool';
import { createLogger } from '../../src/logger';
import { connectToServer, ensureDatabase, getDatabaseUrl } from './localPostgres';
import { getSharedPath } from './sharedData';

const MARKET_COMMAND = fileURLToPath(new URL('../../src/cli/market.ts', import.meta.url));

/** The timeout for the hook that calls `openRealMarket`, which may have to import the archive. */
export const REAL_MARKET_TIMEOUT_MS = 20 * 60_000;

/**
 * Connects to the run's real-market database, building it on first use. Test files share it, so
 * they may add users and their rows, but must neither change history nor publish.
 *
 * REAL_HISTORY_DATABASE may name a database that already holds the import, to copy instead.
 */
export async function openRealMarket() {
  const { readyName, buildName } = inject('realMarketDatabases');
  const server = await connectToServer();
  try {
    await server.query('SELECT pg_advisory_lock(hashtext($1))', [readyName]);
    const existing = await server.query('SELECT FROM pg_database WHERE datname = $1', [readyName]);
    if (existing.rowCount === 0) {
      await buildRealMarket(buildName);
      const [from, to] = [buildName, readyName].map(pg.escapeIdentifier);
      await server.query(`ALTER DATABASE ${from} RENAME TO ${to}`);
    }
  } finally {
    await server.end();
  }
  const url = getDatabaseUrl(readyName);
  const pool = createPool(url, createLogger('silent'));
  return { url, pool, close: () => pool.end() };
}

export type RealMarket = Awaited<ReturnType<typeof openRealMarket>>;

async function buildRealMarket(databaseName: string) {
  const templateName = process.env.REAL_HISTORY_DATABASE || undefined;
  const url = await ensureDatabase(databaseName, templateName);
  if (!templateName) await runMarketCommand(url, 'import', getSharedPath('market'));
  await runMarketCommand(url, 'publish');
}

export async function runMarketCommand(databaseUrl: string, ...commandArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', MARKET_COMMAND, ...commandArguments],
    {
      env: { ...process.env, DATABASE_URL: databaseUrl },
    },
  );
}
