import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

/** Returns a queue that shares `pool`. It touches the database only after `start()`. */
export function createJobQueue(pool: pg.Pool, logger: Logger): PgBoss {
  const jobQueue = new PgBoss({ db: { executeSql: (sql, values) => pool.query(sql, values) } });
  jobQueue.on('error', (error) => logger.error({ err: error }, 'Job queue failed'));
  return jobQueue;
}
