import { createHttpClient } from '@sanwen/backend/ingest/httpClient';
import {
  createIngestOptions,
  ingestSettingsSchema,
  type RequestPolicy,
} from '@sanwen/backend/ingest/options';
import { ERROR_PAGES } from '@sanwen/backend/test/support/sourceReplies';
import { expect, onTestFinished, test } from 'vitest';
import { type Fault, FAULTS } from '../../server/ingest/faults';
import { startSourceStandIn } from '../../server/ingest/sourceStandIn';

const REQUEST = { site: 'twse', path: 'fund/T86' } as const;

async function startClient(respond: Fault, policy: Partial<RequestPolicy> = {}) {
  const source = await startSourceStandIn(() => undefined);
  onTestFinished(source.stop);
  source.injectFault(/./, respond);
  Object.assign(source.options.requestPolicy, policy);
  return createHttpClient(source.options, new AbortController().signal);
}

test('the settings give an interval of three seconds', () => {
  expect(createIngestOptions(ingestSettingsSchema.parse({})).requestPolicy.intervalMs).toBe(3000);
});

test('sites on one host share one interval, counted from the end of the previous reply', async () => {
  const gapsMs: number[] = [];
  let replyEndTime = -Infinity;
  const client = await startClient(
    ({ response }) => {
      gapsMs.push(performance.now() - replyEndTime);
      replyEndTime = Infinity;
      setTimeout(() => {
        replyEndTime = performance.now();
        response.end();
      }, 30);
    },
    { intervalMs: 50 },
  );
  await Promise.all(
    (['twse', 'mops', 'twse'] as const).map((site) => client.fetchBody({ ...REQUEST, site })),
  );
  expect(gapsMs).toHaveLength(3);
  expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(50);
});

test.each<[string, Fault, Partial<RequestPolicy>, string]>([
  ['no reply', FAULTS.timeout, { timeoutMs: 50 }, 'timeout'],
  ['a stalled body', ({ response }) => response.write('{'), { timeoutMs: 200 }, 'timeout'],
  [
    'an oversized body',
    ({ response }) => response.write('x'.repeat(101)),
    { maxReplyBytes: 100 },
    'too_large',
  ],
  ['status 429', ({ response }) => response.sendStatus(429), {}, 'throttled'],
  ['a redirect', ({ response }) => response.redirect('/elsewhere'), {}, 'unavailable'],
  [
    'a block page with status 307',
    ({ response }) => response.status(307).send(ERROR_PAGES.blocked),
    {},
    'blocked',
  ],
])('%s is a typed failure', async (_description, respond, policy, failure) => {
  const client = await startClient(respond, policy);
  await expect(client.fetchBody(REQUEST)).rejects.toMatchObject({ failure });
});
