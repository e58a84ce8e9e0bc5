import type pg from 'pg';
import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { AccountOptions } from './accounts/options';
import type { IngestOptions } from './ingest/options';
import type { Mailer } from './mail/mailer';
import type { PlanOptions } from './plans/options';
import type { PushSender } from './push/pushSender';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export interface HttpOptions {
  /** The server's address as users reach it, without a trailing slash. */
  publicUrl: string;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
  /** Without it, operator routes refuse every request. */
  adminSecret?: string;
}

/** What every area of the server may use. */
export interface BaseServices {
  pool: pg.Pool;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  jobQueue: PgBoss;
  http: HttpOptions;
}

/** Everything that an entry point hands to the server. */
export interface ServerServices extends BaseServices {
  accounts: AccountOptions;
  plans: PlanOptions;
  ingest: IngestOptions;
  pushSender?: PushSender;
}
