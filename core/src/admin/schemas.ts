import { z } from 'zod';
import { isoDateSchema } from '../dates';
import { MARKETS } from '../history';

const FIRST_BACKFILL_DATE = '2005-01-01';

const SOURCE_FAILURES = [
  'not_published',
  'out_of_range',
  'not_found',
  'throttled',
  'blocked',
  'unavailable',
  'timeout',
  'too_large',
  'truncated',
  'changed_format',
  'wrong_period',
  'invalid_rows',
] as const;
export type SourceFailure = (typeof SOURCE_FAILURES)[number];

const ingestDateSchema = isoDateSchema.refine(
  (date) => date >= FIRST_BACKFILL_DATE,
  `Expected ${FIRST_BACKFILL_DATE} or later`,
);

export const ingestRequestSchema = z.strictObject({ date: ingestDateSchema.optional() });
export type IngestRequest = z.infer<typeof ingestRequestSchema>;

export const backfillRequestSchema = z
  .strictObject({ from: ingestDateSchema, to: ingestDateSchema.optional() })
  .refine(({ from, to }) => to === undefined || from <= to, {
    path: ['to'],
    message: 'Expected a date on or after "from"',
  });
export type BackfillRequest = z.infer<typeof backfillRequestSchema>;

const ingestRunSummarySchema = z.object({
  id: z.int(),
  kind: z.enum(['ingest', 'backfill']),
  fromDate: isoDateSchema,
  toDate: isoDateSchema,
  startedAt: z.iso.datetime(),
  finishedAt: z.iso.datetime().nullable(),
  /** `partial`: every trading day is stored, but another report failed. */
  outcome: z.enum([
    'running',
    'complete',
    'partial',
    'closed',
    'not_published',
    'failed',
    'blocked',
    'interrupted',
  ]),
  message: z.string().nullable(),
  editionCount: z.int(),
  /** Backfills only, from 0 to 1. */
  progress: z.number().nullable(),
  estimatedFinishAt: z.iso.datetime().nullable(),
});
export type IngestRunSummary = z.infer<typeof ingestRunSummarySchema>;

const reportStatusSchema = z.object({
  report: z.string(),
  market: z.enum(MARKETS),
  period: z.string(),
  code: z.string().nullable(),
  /** `empty`: no rows, where that is normal, such as a quarter that nobody has filed yet. */
  outcome: z.enum(['ok', 'empty', ...SOURCE_FAILURES]),
  /** From the last accepted reply. */
  rowCount: z.int().nullable(),
  error: z.string().nullable(),
  attemptedAt: z.iso.datetime(),
});
export type ReportStatus = z.infer<typeof reportStatusSchema>;

/** `items` holds the most recent of `count` entries. */
function createCappedListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ count: z.ZodInt; items: z.ZodArray<Item> }> {
  return z.object({ count: z.int(), items: z.array(itemSchema) });
}

export const ingestStatusSchema = z.object({
  edition: z
    .object({ asOf: isoDateSchema, isSample: z.boolean(), publishedAt: z.iso.datetime() })
    .nullable(),
  /** The latest day that should be published by now. */
  expectedDate: isoDateSchema,
  isCurrent: z.boolean(),
  /** The latest stored day, month or quarter of each kind of fact. */
  latestPeriods: z.record(
    z.enum(['prices', 'emergingPrices', 'pe', 'flows', 'revenue', 'statements']),
    z.string().nullable(),
  ),
  runs: z.array(ingestRunSummarySchema),
  /** The latest period of each report and board. */
  reports: z.array(reportStatusSchema),
  failures: createCappedListSchema(reportStatusSchema),
  missingDays: createCappedListSchema(isoDateSchema),
  unexplainedJumps: createCappedListSchema(
    z.object({ code: z.string(), date: isoDateSchema, changePct: z.number() }),
  ),
});
export type IngestStatus = z.infer<typeof ingestStatusSchema>;
