import { buffer } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';
import type { SourceFailure } from '@sanwen/core';
import PQueue from 'p-queue';
import { assertNotErrorPage, decodeText } from '../sources/formats/text';
import type { SourceRequest } from '../sources/report';
import { SourceError } from '../sources/sourceError';
import type { IngestOptions } from './options';

type Chunks = AsyncIterable<Uint8Array>;

interface Limits {
  timeoutMs: number;
  maxBytes: number;
}

/** Sends one request at a time to each host. A failed request throws `SourceError`. */
export interface HttpClient {
  fetchBody(request: SourceRequest): Promise<Buffer>;
  /** For ZIP files: passes the body to `consume` as it arrives. */
  streamBody(request: SourceRequest, consume: (chunks: Chunks) => Promise<void>): Promise<void>;
}

const FAILURES_BY_STATUS: Record<number, SourceFailure> = {
  401: 'blocked',
  403: 'blocked',
  404: 'not_found',
  429: 'throttled',
};

async function* readChunks(response: Response, maxBytes: number): Chunks {
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxBytes)
      throw new SourceError('too_large', `the reply exceeds ${maxBytes} bytes`);
    yield chunk;
  }
}

/** Aborting `signal` rejects every pending and later request with the signal's reason. */
export function createHttpClient(options: IngestOptions, signal: AbortSignal): HttpClient {
  const { baseUrls, requestPolicy: policy } = options;
  const hosts = new Map<string, { queue: PQueue; nextRequestTime: number }>();

  async function sendRequest<Result>(
    url: URL,
    { method = 'GET', parameters }: SourceRequest,
    { timeoutMs, maxBytes }: Limits,
    consume: (chunks: Chunks) => Promise<Result>,
  ): Promise<Result> {
    const form = new URLSearchParams(parameters);
    if (method === 'GET') url.search = form.toString();
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    try {
      const response = await fetch(url, {
        method,
        body: method === 'POST' ? form : undefined,
        headers: { 'User-Agent': 'Sanwen/1.0' },
        // Following a redirect would bypass the interval and the configured hosts.
        redirect: 'manual',
        signal: AbortSignal.any([signal, timeoutSignal]),
      });
      const chunks = readChunks(response, maxBytes);
      if (response.ok) return await consume(chunks);
      assertNotErrorPage(decodeText(await buffer(chunks)));
      const failure = FAILURES_BY_STATUS[response.status] ?? 'unavailable';
      throw new SourceError(failure, `${url.host} answered HTTP ${response.status}`);
    } catch (error) {
      signal.throwIfAborted();
      if (error instanceof SourceError) throw error;
      if (timeoutSignal.aborted) {
        throw new SourceError('timeout', `${url.host} sent no complete reply in ${timeoutMs} ms`);
      }
      throw new SourceError('unavailable', `${url.host}: ${(error as Error).cause ?? error}`);
    }
  }

  function enqueueRequest<Result>(
    request: SourceRequest,
    limits: Limits,
    consume: (chunks: Chunks) => Promise<Result>,
  ): Promise<Result> {
    const url = new URL(`${baseUrls[request.site].replace(/\/$/, '')}/${request.path}`);
    const host = hosts.get(url.host) ?? {
      queue: new PQueue({ concurrency: 1 }),
      nextRequestTime: 0,
    };
    hosts.set(url.host, host);
    const sendAfterInterval = async (): Promise<Result> => {
      await waitUnlessAborted(host.nextRequestTime - performance.now(), signal);
      try {
        return await sendRequest(url, request, limits, consume);
      } finally {
        host.nextRequestTime = performance.now() + policy.intervalMs;
      }
    };
    return host.queue.add(sendAfterInterval, { throwOnTimeout: true });
  }

  const replyLimits = { timeoutMs: policy.timeoutMs, maxBytes: policy.maxReplyBytes };
  const zipLimits = { timeoutMs: policy.zipTimeoutMs, maxBytes: policy.maxZipBytes };
  return {
    fetchBody: (request) => enqueueRequest(request, replyLimits, buffer),
    streamBody: (request, consume) => enqueueRequest(request, zipLimits, consume),
  };
}

/** Waits at least `durationMs`; throws `signal.reason` once `signal` is aborted. */
export async function waitUnlessAborted(durationMs: number, signal: AbortSignal): Promise<void> {
  // A timer can fire up to 1 ms early.
  if (durationMs > 0)
    await delay(Math.ceil(durationMs) + 1, undefined, { signal }).catch(() => undefined);
  signal.throwIfAborted();
}
