import { adminEndpoints, type BackfillRequest, type IngestRequest } from '@sanwen/core';
import type { EndpointRouter } from '../http/endpointRouter';
import type { BaseServices } from '../services';
import { INGEST_QUEUES } from './queues';
import { assertRunAllowed } from './run';
import { readIngestStatus } from './status';

export function mountIngestRoutes(router: EndpointRouter, services: BaseServices): void {
  const { pool, clock, jobQueue } = services;

  async function queueRun(
    queueName: string,
    request: IngestRequest | BackfillRequest,
  ): Promise<{ jobId: string | null }> {
    await assertRunAllowed(services, request);
    const singletonKey = JSON.stringify(request);
    return { jobId: await jobQueue.send(queueName, request, { singletonKey }) };
  }

  router.mount(adminEndpoints.getStatus, () => readIngestStatus(pool, clock.now()));
  router.mount(adminEndpoints.startIngest, ({ body }) => queueRun(INGEST_QUEUES.manual.name, body));
  router.mount(adminEndpoints.startBackfill, ({ body }) =>
    queueRun(INGEST_QUEUES.backfill.name, body),
  );
}
