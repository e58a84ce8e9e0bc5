import type { BackfillRequest, IngestRequest, IngestRunSummary } from '@sanwen/core';
import type { Mail } from '../mail/mailer';
import type { BaseServices, ServerServices } from '../services';
import { runBackfill } from './backfill';
import { runIngest } from './nightly';
import { INGEST_QUEUES } from './queues';
import { NIGHTLY_CRON } from './schedule';
import { createBlockAlert, type OperatorAlert, runScheduledIngest } from './scheduledRun';

export async function registerIngestJobs(
  services: BaseServices & Pick<ServerServices, 'ingest'>,
): Promise<void> {
  const { jobQueue, logger, mailer, ingest } = services;
  const { scheduled, manual, backfill, operatorMail } = INGEST_QUEUES;
  const shutdownController = new AbortController();
  jobQueue.once('stopped', () => shutdownController.abort());
  const runServices = { ...services, signal: shutdownController.signal };

  async function sendAlert(alert: OperatorAlert): Promise<void> {
    logger.error({ details: alert.text }, alert.subject);
    if (ingest.operatorAddress)
      await jobQueue.send(operatorMail.name, { ...alert, to: ingest.operatorAddress });
  }

  /** Throws for an interrupted run, so that the queue retries its job. */
  function logRun(run: IngestRunSummary): void {
    logger[run.message && run.outcome !== 'closed' ? 'warn' : 'info']({ run }, 'Ingest run ended');
    if (run.outcome === 'interrupted') throw new Error(`Run ${run.id} was interrupted`);
  }

  async function reportManualRun(run: IngestRunSummary): Promise<void> {
    logRun(run);
    if (run.outcome === 'blocked') await sendAlert(createBlockAlert(run));
  }

  for (const queue of Object.values(INGEST_QUEUES)) await jobQueue.createQueue(queue.name, queue);
  await jobQueue.work<Mail>(operatorMail.name, async (jobs) => {
    for (const { data } of jobs) await mailer.sendMail(data);
  });
  await jobQueue.work<IngestRequest>(manual.name, async (jobs) => {
    for (const { data } of jobs) await reportManualRun(await runIngest(runServices, data));
  });
  await jobQueue.work<BackfillRequest>(backfill.name, async (jobs) => {
    for (const { data } of jobs) await reportManualRun(await runBackfill(runServices, data));
  });
  if (!ingest.isScheduled) return;

  await jobQueue.schedule(scheduled.name, NIGHTLY_CRON, {}, { tz: 'Asia/Taipei' });
  // pg-boss does not fire the times that passed while no server was up.
  await jobQueue.send(scheduled.name, {});
  await jobQueue.work(scheduled.name, async () => {
    const run = await runScheduledIngest(runServices, sendAlert);
    if (run) logRun(run);
  });
}
