import type PgBoss from 'pg-boss';

/** `short` keeps one waiting job for each singleton key. A retried run resumes where it stopped. */
const RUN_QUEUE_OPTIONS = {
  policy: 'short',
  retryLimit: 3,
  retryDelay: 60,
} as const;

export const INGEST_QUEUES = {
  // Expiry hands a dead server's job to another. If the run is only slow, the retry waits for it
  // and then finds nothing to do.
  scheduled: { name: 'ingest-scheduled', ...RUN_QUEUE_OPTIONS, expireInMinutes: 30 },
  manual: { name: 'ingest-manual', ...RUN_QUEUE_OPTIONS, expireInHours: 23 },
  backfill: { name: 'ingest-backfill', ...RUN_QUEUE_OPTIONS, expireInHours: 23 },
  operatorMail: { name: 'operator-mail', retryLimit: 8, retryDelay: 60, retryBackoff: true },
} satisfies Record<string, PgBoss.Queue>;
