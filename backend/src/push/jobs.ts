import type { BaseServices, ServerServices } from '../services';
import { sendDailyMessages } from './dailyMessages';

export const DAILY_PUSH_QUEUE = 'daily-push';

/** Polls every minute, since an edition may come from any server or from the command line. */
export async function registerPushJobs({
  pushSender,
  ...services
}: BaseServices & Pick<ServerServices, 'pushSender'>): Promise<void> {
  if (!pushSender) return;
  const { jobQueue, logger } = services;
  // `short` keeps at most one job waiting. The next minute's job continues after a failure.
  await jobQueue.createQueue(DAILY_PUSH_QUEUE, { name: DAILY_PUSH_QUEUE, policy: 'short' });
  await jobQueue.schedule(DAILY_PUSH_QUEUE, '* * * * *');
  await jobQueue.work(DAILY_PUSH_QUEUE, () =>
    sendDailyMessages({ ...services, pushSender }).catch((error: unknown) => {
      logger.error({ err: error }, 'Sending the daily push messages failed');
    }),
  );
}
