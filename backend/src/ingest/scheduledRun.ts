import type { IngestRunSummary } from '@sanwen/core';
import type { Mail } from '../mail/mailer';
import { runWithLock } from './advisoryLock';
import { runIngest } from './nightly';
import { findEditionStatus } from './publication';
import type { IngestServices } from './run';
import { getLatestSlot } from './schedule';
import { readFreshness } from './status';
import { formatRun } from './statusText';

export type OperatorAlert = Omit<Mail, 'to'>;

export function createBlockAlert(run: IngestRunSummary): OperatorAlert {
  return {
    subject: 'Sanwen: a publisher has blocked this server',
    text: `The run stopped at a block page. Ask the publisher to restore access.\n\n${formatRun(run)}`,
  };
}

async function findAlert(
  { pool }: IngestServices,
  run: IngestRunSummary,
  slot: ReturnType<typeof getLatestSlot>,
): Promise<OperatorAlert | undefined> {
  if (run.outcome === 'blocked') return createBlockAlert(run);
  const { edition, expectedDate, isCurrent } = await readFreshness(pool, slot.scheduledAt);
  if (isCurrent || !slot.isFinal) return undefined;
  return {
    subject: `Sanwen: no edition for ${expectedDate}`,
    text: `Users still see ${edition?.asOf}. The next run will try again.\nTo pass over a day whose reports stay broken, run "market ingest --date" with a later day.\n\n${formatRun(run)}`,
  };
}

/**
 * Runs the latest scheduled ingest unless some server has finished it. The schedule starts with the
 * first edition of real history, so the first load is the operator's decision.
 */
export async function runScheduledIngest(
  services: IngestServices,
  sendAlert: (alert: OperatorAlert) => Promise<void>,
): Promise<IngestRunSummary | undefined> {
  const { pool, clock } = services;
  const edition = await findEditionStatus(pool);
  if (!edition || edition.isSample) return undefined;

  return runWithLock(pool, 'schedule', services.signal, async () => {
    const slot = getLatestSlot(clock.now());
    const finished = await pool.query('SELECT FROM ingest.finished_slots WHERE scheduled_at = $1', [
      slot.scheduledAt,
    ]);
    if (finished.rowCount) return undefined;

    const run = await runIngest(services);
    if (run.outcome === 'interrupted') return run;
    const alert = await findAlert(services, run, slot);
    if (alert) await sendAlert(alert);
    await pool.query('INSERT INTO ingest.finished_slots VALUES ($1)', [slot.scheduledAt]);
    return run;
  });
}
