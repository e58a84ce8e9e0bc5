import type { BaseServices } from '../services';
import { deleteOldViewLogs } from './views';

const PRUNE_QUEUE = 'prune-view-logs';

export async function registerStockJobs({ jobQueue, pool, clock }: BaseServices): Promise<void> {
  await jobQueue.createQueue(PRUNE_QUEUE);
  await jobQueue.schedule(PRUNE_QUEUE, '10 4 * * *', {}, { tz: 'Asia/Taipei' });
  await jobQueue.work(PRUNE_QUEUE, () => deleteOldViewLogs(pool, clock.now()));
}
