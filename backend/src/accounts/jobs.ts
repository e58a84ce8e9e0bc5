import type PgBoss from 'pg-boss';
import type { Queryable } from '../database/pool';
import type { Mail } from '../mail/mailer';
import type { BaseServices, ServerServices } from '../services';
import { createAppleClient } from './apple/client';

export const PRUNING_QUEUE = 'prune-expired-credentials';
export const APPLE_REVOCATION_QUEUE = 'revoke-apple-token';
const NOTICE_QUEUE = 'send-security-notice';

/** The delay starts at 30 s and doubles, so retries continue for more than a day. */
const RETRY_OPTIONS = { retryLimit: 12, retryDelay: 30, retryBackoff: true };

const EXPIRING_TABLES = [
  'sessions',
  'sign_in_attempts',
  'authorization_codes',
  'email_codes',
  'rate_limits',
];

interface AppleRevocation {
  refreshToken: string;
}

/** Returns options with which a job is committed or rolled back together with `transaction`. */
function createSendOptions(transaction: Queryable): PgBoss.SendOptions {
  return { ...RETRY_OPTIONS, db: { executeSql: (sql, values) => transaction.query(sql, values) } };
}

export async function enqueueAppleRevocation(
  jobQueue: PgBoss,
  transaction: Queryable,
  refreshToken: string,
): Promise<void> {
  await jobQueue.send(APPLE_REVOCATION_QUEUE, { refreshToken }, createSendOptions(transaction));
}

export async function enqueueSecurityNotice(
  jobQueue: PgBoss,
  transaction: Queryable,
  mail: Mail,
): Promise<void> {
  await jobQueue.send(NOTICE_QUEUE, mail, createSendOptions(transaction));
}

/** Deletes each job once it succeeds: pg-boss would archive the token or address in its data. */
async function startWorker<Data extends object>(
  jobQueue: PgBoss,
  queueName: string,
  handleJob: (data: Data) => Promise<void>,
): Promise<void> {
  await jobQueue.work<Data>(queueName, async (jobs) => {
    for (const job of jobs) {
      await handleJob(job.data);
      await jobQueue.deleteJob(queueName, job.id);
    }
  });
}

async function pruneExpiredRows({ pool, clock }: BaseServices): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await pool.query(`DELETE FROM ${table} WHERE expires_at <= $1`, [clock.now()]);
  }
}

export async function registerAccountJobs(
  services: BaseServices & Pick<ServerServices, 'accounts'>,
): Promise<void> {
  const { jobQueue, mailer, accounts } = services;
  for (const queueName of [PRUNING_QUEUE, NOTICE_QUEUE, APPLE_REVOCATION_QUEUE]) {
    await jobQueue.createQueue(queueName);
  }

  await jobQueue.schedule(PRUNING_QUEUE, '17 * * * *');
  await startWorker(jobQueue, PRUNING_QUEUE, () => pruneExpiredRows(services));
  await startWorker<Mail>(jobQueue, NOTICE_QUEUE, (mail) => mailer.sendMail(mail));
  if (accounts.apple) {
    const appleClient = createAppleClient(services, accounts.apple);
    await startWorker<AppleRevocation>(jobQueue, APPLE_REVOCATION_QUEUE, ({ refreshToken }) =>
      appleClient.revokeToken(refreshToken),
    );
  }
}
