import type { ServerServices } from '../services';
import { createPurchaseService } from './purchases';

export const RECHECK_QUEUE = 'recheck-subscriptions';
const EVERY_FIVE_MINUTES = '*/5 * * * *';

export async function registerPlanJobs(services: ServerServices): Promise<void> {
  const { jobQueue } = services;
  const purchases = createPurchaseService(services, services.plans);
  await jobQueue.createQueue(RECHECK_QUEUE);
  await jobQueue.schedule(RECHECK_QUEUE, EVERY_FIVE_MINUTES);
  await jobQueue.work(RECHECK_QUEUE, () => purchases.recheckDuePurchases());
}
