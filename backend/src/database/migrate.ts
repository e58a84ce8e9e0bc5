import { createRequire } from 'node:module';
import path from 'node:path';
import { runner } from 'node-pg-migrate';
import type pg from 'pg';

// Resolved through the package so that the path holds in both src/ and the dist/ bundle.
const packageFile = createRequire(import.meta.url).resolve('@sanwen/backend/package.json');
const MIGRATIONS_DIRECTORY = path.join(path.dirname(packageFile), 'migrations');

/** Applies pending migrations in one transaction. Concurrent callers wait for each other. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
  } finally {
    client.release();
  }
}
