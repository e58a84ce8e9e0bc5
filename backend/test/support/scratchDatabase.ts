import { randomBytes } from 'node:crypto';
import type pg from 'pg';
import { migrateDatabase } from '../../src/database/migrate';
import { createPool } from '../../src/database/pool';
import { createLogger } from '../../src/logger';
import { dropDatabase, ensureDatabase } from './localPostgres';

export interface ScratchDatabase {
  name: string;
  url: string;
  pool: pg.Pool;
  drop(): Promise<void>;
}

/** Creates a migrated database with a random name, empty or as a copy of `templateName`. */
export async function createScratchDatabase(templateName?: string): Promise<ScratchDatabase> {
  const name = `sanwen_scratch_${randomBytes(6).toString('hex')}`;
  const url = await ensureDatabase(name, templateName);
  const pool = createPool(url, createLogger('silent'));
  await migrateDatabase(pool);
  return {
    name,
    url,
    pool,
    async drop() {
      await pool.end();
      await dropDatabase(name);
    },
  };
}
