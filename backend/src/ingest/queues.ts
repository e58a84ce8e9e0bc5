import type PgBoss from 'pg-boss';

/** `short` keeps one waiting job for each singleton key. A retried run resumes where it stopped. */
const RUN_QUEUE_OPTIONS = {
  policy: 'short',
  retryLimit: 3,
  retryDelay: 60,
  expireInHours: 23,
} as const;

export const INGEST_QUEUES = {
  scheduled: { name: 'ingest-scheduled', ...RUN_QUEUE_OPTIONS },
  manual: { name: 'ingest-manual', ...RUN_QUEUE_OPTIONS },
  backfill: { name: 'ingest-backfill', ...RUN_QUEUE_OPTIONS },
  operatorMail: { name: 'operator-mail', retryLimit: 8, retryDelay: 60, retryBackoff: true },
} satisfies Record<string, PgBoss.Queue>;
