import { registerAccountJobs } from '../accounts/jobs';
import { runInTransaction } from '../database/pool';
import { registerIngestJobs } from '../ingest/jobs';
import { registerPlanJobs } from '../plans/jobs';
import { registerPushJobs } from '../push/jobs';
import type { ServerServices } from '../services';
import { registerStockJobs } from '../stocks/jobs';

/** Starts the queue, then every area's schedules and workers. */
export async function startJobs(services: ServerServices): Promise<void> {
  await runInTransaction(services.pool, async (client) => {
    // pg-boss deadlocks when two processes create its queues at the same time.
    await client.query("SELECT pg_advisory_xact_lock(hashtextextended('start-jobs', 0))");
    await services.jobQueue.start();
    await registerAccountJobs(services);
    await registerPlanJobs(services);
    await registerStockJobs(services);
    await registerPushJobs(services);
    await registerIngestJobs(services);
  });
}
