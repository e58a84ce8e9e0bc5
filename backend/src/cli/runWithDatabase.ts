import type pg from 'pg';
import { migrateDatabase } from '../database/migrate';
import { createPool } from '../database/pool';
import { createLogger } from '../logger';

/** Migrates the database at DATABASE_URL, runs `work` on it and closes the pool. */
export async function runWithDatabase(work: (pool: pg.Pool) => Promise<void>): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    throw new Error(
      'Set DATABASE_URL to the database to use, such as postgres://localhost/sanwen.',
    );
  }
  const pool = createPool(databaseUrl, createLogger('warn', process.stderr));
  try {
    await migrateDatabase(pool);
    await work(pool);
  } finally {
    await pool.end();
  }
}
