import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { type IngestOptions, REQUEST_POLICY } from '@sanwen/backend/ingest/options';
import { buildHtmlPage, ERROR_PAGES } from '@sanwen/backend/test/support/sourceReplies';
import express, { Router } from 'express';
import type { Fault } from './faults';
import {
  formatRequest,
  identifyRequest,
  type ReplySource,
  type StandInRequest,
} from './standInRequest';

/** Answers for TWSE, TPEx, MOPS and the ISIN register, each under a path named after its site. */
export interface SourceStandIn {
  router: Router;
  /** Every report requested so far, as `report market period`. */
  requests: string[];
  /** Answers the next `count` requests that match `pattern` with `fault`. */
  injectFault(pattern: RegExp, fault: Fault, count?: number): void;
  /** Removes all faults and empties `requests`. */
  reset(): void;
}

export function createSourceStandIn(replySource: ReplySource): SourceStandIn {
  const requests: string[] = [];
  const faults: { pattern: RegExp; fault: Fault; remainingCount: number }[] = [];
  const csvExports = new Map<string, string | Buffer>();

  async function buildReply(request: StandInRequest, isMops: boolean): Promise<Readable> {
    const noDataReply = isMops ? ERROR_PAGES.noMopsData : ERROR_PAGES.noExchangeData;
    const reply = (await replySource(request)) ?? noDataReply;
    if (reply instanceof Readable) return reply;
    if (!Array.isArray(reply)) return Readable.from(reply);
    const inputs = reply.map((csv, index) => {
      const fileName = `${formatRequest(request)} ${index}.csv`;
      csvExports.set(fileName, csv);
      return `<input type='hidden' name='filename' value='${fileName}'>`;
    });
    // MOPS repeats each link below its table.
    return Readable.from(buildHtmlPage(...inputs, ...inputs));
  }

  const router = Router().use(express.urlencoded());
  router.post('/mops/server-java/t105sb02', ({ body }, response) => {
    response.send(csvExports.get(body?.filename) ?? ERROR_PAGES.missingFile);
  });
  router.use(async ({ path, query, body }, response) => {
    const isMops = path.startsWith('/mops/');
    const request = identifyRequest(path, { ...query, ...body });
    const label = formatRequest(request);
    requests.push(label);
    const injected = faults.find(
      ({ pattern, remainingCount }) => remainingCount > 0 && pattern.test(label),
    );
    if (!injected) return void (await buildReply(request, isMops)).pipe(response);
    injected.remainingCount -= 1;
    const readBody = async (target: StandInRequest): Promise<Buffer> =>
      buffer(await buildReply(target, isMops));
    await injected.fault({ request, response, readBody });
  });

  return {
    router,
    requests,
    injectFault(pattern, fault, count = Infinity) {
      faults.push({ pattern, fault, remainingCount: count });
    },
    reset() {
      faults.length = 0;
      requests.length = 0;
    },
  };
}

/** Points every site at the stand-in mounted at `url`, with no waits and no schedule. */
export function createStandInOptions(url: string): IngestOptions {
  return {
    baseUrls: {
      twse: `${url}/twse`,
      tpex: `${url}/tpex`,
      mops: `${url}/mops`,
      isin: `${url}/isin`,
      twseOpenApi: `${url}/twseOpenApi`,
      tpexOpenApi: `${url}/tpexOpenApi`,
    },
    requestPolicy: { ...REQUEST_POLICY, intervalMs: 0, retryDelayMs: 0, throttleDelayMs: 0 },
    isScheduled: false,
    operatorAddress: 'operator@example.com',
  };
}

export interface SourceServer extends SourceStandIn {
  options: IngestOptions;
  stop(): void;
}

/** Starts a stand-in on a free loopback port. */
export async function startSourceStandIn(replySource: ReplySource): Promise<SourceServer> {
  const standIn = createSourceStandIn(replySource);
  const server = express().use(standIn.router).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    ...standIn,
    options: createStandInOptions(`http://127.0.0.1:${(server.address() as AddressInfo).port}`),
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
