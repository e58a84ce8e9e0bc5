import { once } from 'node:events';
import pg from 'pg';

/** The first key of this area's two-key advisory locks. */
export const LOCK_NAMESPACE = 4004;

/** `sources` is held for one step; the others for a whole run. */
export const LOCK_IDS = { ingest: 1, backfill: 2, sources: 3, schedule: 4 };

/**
 * Waits for a lock shared by all processes, then runs `work`. PostgreSQL releases the lock if this
 * process dies. Aborting `signal` ends the wait; `work` receives a signal that also aborts if the
 * lock's connection is lost.
 */
export async function runWithLock<Result>(
  pool: pg.Pool,
  name: keyof typeof LOCK_IDS,
  signal: AbortSignal | undefined,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  // A connection of its own: a lock held for hours must not shrink the pool that serves requests.
  const client = new pg.Client(pool.options);
  const controller = new AbortController();
  const forwardAbort = (): void => controller.abort(signal?.reason);
  signal?.throwIfAborted();
  signal?.addEventListener('abort', forwardAbort);
  client.on('error', (error) => controller.abort(error));
  const aborted = once(controller.signal, 'abort');
  try {
    await client.connect();
    const keys = [LOCK_NAMESPACE, LOCK_IDS[name]];
    await Promise.race([client.query('SELECT pg_advisory_lock($1, $2)', keys), aborted]);
    controller.signal.throwIfAborted();
    return await work(controller.signal);
  } finally {
    signal?.removeEventListener('abort', forwardAbort);
    await client.end();
  }
}
