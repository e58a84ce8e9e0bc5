import { MAX_BODY_BYTES } from '@sanwen/backend/http/httpApp';
import { TEST_ADMIN_SECRET } from '@sanwen/backend/test/support/testApi';
import { signInTestUser } from '@sanwen/backend/test/support/testUser';
import { type Endpoint, SIGN_IN_PAGE_PATH, SIGN_IN_REDIRECT_URI } from '@sanwen/core';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { DevApi } from '../../server/devApi';
import { startExampleApi } from './exampleApi';
import { type ExampleRequest, ROUTES, sendRequest } from './exampleRequests';

const MALFORMED_VALUES = [
  ...[
    '',
    ' ',
    '\0',
    '2330\0',
    'a\0@example.com',
    '😀',
    '２３３０',
    "'; DROP TABLE users; --",
    '__proto__',
    '%',
    'a\r\nb',
    'x'.repeat(5000),
  ],
  ...['0000-00-00', '9999-12-31', '9999-12', '0001-01', '1e400', '{"a":', 'e30.e30.e30'],
  ...[0, -1, 0.1, 2 ** 31, 2 ** 53, 1e308, 1e-308, true, null, [], ['2330', '2330'], {}],
  ...fc.sample(fc.oneof(fc.string({ unit: 'grapheme' }), fc.double(), fc.array(fc.string())), {
    seed: 2330,
    numRuns: 10,
  }),
];

const SIGN_IN_PAGE_ROUTE = {
  name: `GET ${SIGN_IN_PAGE_PATH}`,
  endpoint: { method: 'GET', path: SIGN_IN_PAGE_PATH, access: 'public' } as Endpoint,
  example: {
    query: {
      method: 'passkey',
      redirect_uri: SIGN_IN_REDIRECT_URI,
      state: 'a'.repeat(20),
      nonce: 'a'.repeat(20),
      code_challenge: 'a'.repeat(43),
      code_challenge_method: 'S256',
    },
  },
};

let api: DevApi;

beforeAll(async () => {
  api = await startExampleApi();
});
afterAll(() => api.stop());

/** Yields a copy of `value` for each nested field and each malformed value in that field. */
function* mutateFields(value: unknown): Generator<unknown> {
  if (typeof value !== 'object' || value === null) return;
  for (const [key, field] of Object.entries(value)) {
    for (const replacement of [...MALFORMED_VALUES, ...mutateFields(field)]) {
      yield Object.assign(structuredClone(value), { [key]: replacement });
    }
  }
}

function* mutateRequest(example: ExampleRequest): Generator<ExampleRequest> {
  yield { ...example, query: { ...example.query, '\0😀': MALFORMED_VALUES.slice(0, 6) } };
  if (example.body) yield* MALFORMED_VALUES.map((body) => ({ ...example, body }));
  for (const [part, fields] of Object.entries(example)) {
    for (const mutatedFields of mutateFields(fields)) yield { ...example, [part]: mutatedFields };
  }
}

async function createToken({ access }: Endpoint) {
  return access === 'operator'
    ? TEST_ADMIN_SECRET
    : (await signInTestUser(api.services, 'pro')).token;
}

test.each([...ROUTES, SIGN_IN_PAGE_ROUTE])(
  '$name never answers malformed input with a 5xx',
  async ({ endpoint, example }) => {
    const token = await createToken(endpoint);
    const failedRequests = [];
    for (const request of mutateRequest(example)) {
      let { status } = await sendRequest(api.url, endpoint, request, token);
      if (status === 429) {
        await api.services.pool.query('DELETE FROM rate_limits');
        ({ status } = await sendRequest(api.url, endpoint, request, token));
      }
      if (status >= 500) failedRequests.push(request);
    }
    expect(failedRequests).toEqual([]);
  },
);

test.each(ROUTES.filter(({ endpoint }) => endpoint.body))(
  '$name refuses an oversized body',
  async ({ endpoint, example }) => {
    const request = { ...example, body: { padding: 'x'.repeat(MAX_BODY_BYTES) } };
    const reply = await sendRequest(api.url, endpoint, request, await createToken(endpoint));
    expect(reply).toEqual({ status: 413, text: expect.stringContaining('exceeds 65536 bytes') });
  },
);
