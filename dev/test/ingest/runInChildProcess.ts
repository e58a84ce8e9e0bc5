/** Runs one ingest or backfill with the database, time and options given as a JSON argument. */
import { createPool } from '@sanwen/backend/database/pool';
import { runBackfill } from '@sanwen/backend/ingest/backfill';
import { runIngest } from '@sanwen/backend/ingest/nightly';
import { createLogger } from '@sanwen/backend/logger';

const { databaseUrl, now, ingest, backfill } = JSON.parse(process.argv[2]!);
const pool = createPool(databaseUrl, createLogger('silent'));
const services = { pool, ingest, clock: { now: () => new Date(now) } };
await (backfill ? runBackfill(services, backfill) : runIngest(services));
await pool.end();
