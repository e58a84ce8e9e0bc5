import { MINUTE_MS } from '@sanwen/core';
import { z } from 'zod';
import type { Site } from '../sources/report';

export interface RequestPolicy {
  /** From the end of one request to the start of the next on the same host. */
  intervalMs: number;
  timeoutMs: number;
  zipTimeoutMs: number;
  maxReplyBytes: number;
  maxZipBytes: number;
  retryCount: number;
  /** Doubles with each retry. */
  retryDelayMs: number;
  /** Added to the retry delay after a throttled request. */
  throttleDelayMs: number;
}

export interface IngestOptions {
  baseUrls: Record<Site, string>;
  requestPolicy: RequestPolicy;
  /** Whether this server queues the nightly runs. */
  isScheduled: boolean;
  /** Without it, alerts are only logged. */
  operatorAddress?: string;
}

const MEGABYTE = 1024 * 1024;

export const REQUEST_POLICY: RequestPolicy = {
  intervalMs: 3000,
  timeoutMs: MINUTE_MS,
  zipTimeoutMs: 20 * MINUTE_MS,
  maxReplyBytes: 32 * MEGABYTE,
  maxZipBytes: 512 * MEGABYTE,
  retryCount: 3,
  retryDelayMs: 5000,
  throttleDelayMs: MINUTE_MS,
};

const baseUrlSchema = z.url({ protocol: /^https?$/, error: 'Expected an http or https URL' });

/** The environment variables of this area. */
export const ingestSettingsSchema = z.object({
  TWSE_BASE_URL: baseUrlSchema.default('https://www.twse.com.tw/rwd/zh'),
  TPEX_BASE_URL: baseUrlSchema.default('https://www.tpex.org.tw/www/zh-tw'),
  MOPS_BASE_URL: baseUrlSchema.default('https://mopsov.twse.com.tw'),
  ISIN_BASE_URL: baseUrlSchema.default('https://isin.twse.com.tw/isin'),
  TWSE_OPEN_API_BASE_URL: baseUrlSchema.default('https://openapi.twse.com.tw/v1'),
  TPEX_OPEN_API_BASE_URL: baseUrlSchema.default('https://www.tpex.org.tw/openapi/v1'),
  INGEST_SCHEDULE: z.stringbool().default(true),
  OPERATOR_EMAIL: z.email().optional(),
});

export function createIngestOptions(
  settings: z.output<typeof ingestSettingsSchema>,
): IngestOptions {
  return {
    baseUrls: {
      twse: settings.TWSE_BASE_URL,
      tpex: settings.TPEX_BASE_URL,
      mops: settings.MOPS_BASE_URL,
      isin: settings.ISIN_BASE_URL,
      twseOpenApi: settings.TWSE_OPEN_API_BASE_URL,
      tpexOpenApi: settings.TPEX_OPEN_API_BASE_URL,
    },
    requestPolicy: REQUEST_POLICY,
    isScheduled: settings.INGEST_SCHEDULE,
    operatorAddress: settings.OPERATOR_EMAIL,
  };
}
