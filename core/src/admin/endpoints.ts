import { z } from 'zod';
import { defineEndpoints } from '../api/endpoint';
import { backfillRequestSchema, ingestRequestSchema, ingestStatusSchema } from './schemas';

/** `jobId` is null when an identical job is already waiting. */
const queuedJobSchema = z.object({ jobId: z.string().nullable() });

export const adminEndpoints = defineEndpoints({
  getStatus: {
    method: 'GET',
    path: '/admin/status',
    summary: 'Read runs, report outcomes, freshness, missing days and unexplained price jumps',
    access: 'operator',
    response: ingestStatusSchema,
  },
  startIngest: {
    method: 'POST',
    path: '/admin/ingest',
    summary: 'Queue an ingest run',
    access: 'operator',
    body: ingestRequestSchema.default({}),
    response: queuedJobSchema,
  },
  startBackfill: {
    method: 'POST',
    path: '/admin/backfill',
    summary: 'Queue a backfill, or resume one',
    access: 'operator',
    body: backfillRequestSchema,
    response: queuedJobSchema,
  },
});
