import type { IngestOptions } from '@sanwen/backend/ingest/options';
import type { BaseServices } from '@sanwen/backend/services';
import type { Router } from 'express';
import { createRecordedReplies } from './recordedReplies';
import { createSourceStandIn, createStandInOptions } from './sourceStandIn';

/**
 * Serves every publisher from this process, under /dev/sources. It replays the directory named by
 * SOURCE_RECORDINGS; without one it answers "no data", so a run changes no history.
 */
export async function createIngestStandIns(
  devRouter: Router,
  { http }: BaseServices,
): Promise<IngestOptions> {
  const directory = process.env.SOURCE_RECORDINGS;
  const replySource = directory
    ? await createRecordedReplies(directory)
    : (): undefined => undefined;
  devRouter.use('/sources', createSourceStandIn(replySource).router);
  return createStandInOptions(`${http.publicUrl}/dev/sources`);
}
