import { registerAccountJobs } from '../accounts/jobs';
import { registerIngestJobs } from '../ingest/jobs';
import { registerPlanJobs } from '../plans/jobs';
import { registerPushJobs } from '../push/jobs';
import type { ServerServices } from '../services';
import { registerStockJobs } from '../stocks/jobs';

/** Starts the queue, then every area's schedules and workers. */
export async function startJobs(services: ServerServices): Promise<void> {
  await services.jobQueue.start();
  await registerAccountJobs(services);
  await registerPlanJobs(services);
  await registerStockJobs(services);
  await registerPushJobs(services);
  await registerIngestJobs(services);
}
