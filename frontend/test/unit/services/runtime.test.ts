import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { DAY_MS } from '@sanwen/core';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createRuntime, type Runtime } from '@/services/runtime';
import type { Services } from '@/services/services';
import { memoryStorage } from '../../support/memoryStorage';
import { createMemoryTokenStore } from '../../support/memoryTokenStore';

vi.mock('@react-native-async-storage/async-storage', async () => ({
  default: (await import('../../support/memoryStorage')).memoryStorage,
}));

const READ_ENDPOINT = {
  method: 'GET',
  path: '/value',
  summary: '',
  access: 'user',
  response: z.number(),
} as const;
const WRITE_ENDPOINT = { ...READ_ENDPOINT, method: 'POST' } as const;

const handleRequest = vi.fn<(response: ServerResponse) => void>();
const server = createServer((_request, response) => handleRequest(response)).listen(0, '127.0.0.1');
await once(server, 'listening');
let runtime: Runtime;

function createReply(status: number, body: unknown) {
  return (response: ServerResponse) => response.writeHead(status).end(JSON.stringify(body));
}

function createErrorReply(status: number, code: string) {
  return createReply(status, { error: { code, message: code } });
}

function holdNextRequest() {
  return new Promise<ServerResponse>((resolve) => handleRequest.mockImplementationOnce(resolve));
}

function reloadValue() {
  return runtime.resources.getState().reloadResource(READ_ENDPOINT, '/value', 'firstView');
}

function getValueEntry() {
  return runtime.resources.getState().entries['/value'];
}

beforeEach(async () => {
  memoryStorage.reset();
  handleRequest.mockReset();
  const apiBaseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  runtime = createRuntime({ apiBaseUrl, tokenStore: createMemoryTokenStore('token') } as Services);
  await runtime.session.getState().restoreSession();
});
afterAll(() => server.close().closeAllConnections());

test.each([
  { endpoint: READ_ENDPOINT, expectedCount: 3 },
  { endpoint: WRITE_ENDPOINT, expectedCount: 1 },
])(
  'a failing $endpoint.method is sent $expectedCount times',
  async ({ endpoint, expectedCount }) => {
    handleRequest.mockImplementation(createErrorReply(500, 'internal_error'));
    await runtime.api.call(endpoint).catch(() => undefined);
    expect(handleRequest).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a refusal is not retried', async () => {
  handleRequest.mockImplementation(createErrorReply(402, 'view_limit_reached'));
  await runtime.api.call(READ_ENDPOINT).catch(() => undefined);
  expect(handleRequest).toHaveBeenCalledOnce();
});

test('a reply that fails its schema is an invalid_reply error', async () => {
  handleRequest.mockImplementation(createReply(200, '<html>Wi-Fi portal</html>'));
  await expect(runtime.api.call(READ_ENDPOINT)).rejects.toMatchObject({ code: 'invalid_reply' });
});

test('a 401 removes the stored token', async () => {
  handleRequest.mockImplementation(createErrorReply(401, 'unauthorized'));
  await reloadValue();
  expect(await runtime.services.tokenStore.readToken()).toBeNull();
});

test('a late 401 for a previous token keeps the current session', async () => {
  const heldResponse = holdNextRequest();
  const load = reloadValue();
  const response = await heldResponse;
  runtime.session.setState({ token: 'newer' });
  createErrorReply(401, 'unauthorized')(response);
  await load;
  expect(runtime.session.getState().token).toBe('newer');
});

test('a late reply does not replace a newer one', async () => {
  const heldResponse = holdNextRequest();
  const firstLoad = reloadValue();
  const firstResponse = await heldResponse;
  handleRequest.mockImplementation(createReply(200, 2));
  await reloadValue();
  createReply(200, 1)(firstResponse);
  await firstLoad;
  expect(getValueEntry()?.data).toBe(2);
});

test('a reply that arrives after sign-out is dropped', async () => {
  const heldResponse = holdNextRequest();
  const load = reloadValue();
  const response = await heldResponse;
  await runtime.session.getState().clearSession();
  createReply(200, 1)(response);
  await load;
  expect(getValueEntry()).toBeUndefined();
});

test.each([
  [DAY_MS - 60_000, 'pro'],
  [DAY_MS + 60_000, 'free'],
])(
  'a failed check %i ms after the last good one gives the %s tier',
  async (ageMs, expectedTier) => {
    handleRequest.mockImplementation(createErrorReply(429, 'rate_limited'));
    runtime.session.setState({
      tier: 'pro',
      account: { tier: 'pro' } as never,
      checkedAt: Date.now() - ageMs,
    });
    await runtime.session.getState().refreshAccount();
    expect(runtime.session.getState().tier).toBe(expectedTier);
  },
);

test('a sign-out that the server missed is sent again at the next refresh', async () => {
  handleRequest.mockImplementation(createErrorReply(429, 'rate_limited'));
  await runtime.session.getState().signOut();
  await vi.waitUntil(() => handleRequest.mock.calls.length === 1);
  handleRequest.mockImplementation(createReply(204, undefined));
  await runtime.session.getState().refreshAccount();
  expect(handleRequest.mock.calls[1]?.[0].req).toMatchObject({
    method: 'DELETE',
    url: '/me/session',
    headers: { authorization: 'Bearer token' },
  });
});

test('a sign-out that the server missed stays signed out after a restart', async () => {
  handleRequest.mockImplementation(createErrorReply(429, 'rate_limited'));
  await runtime.session.getState().signOut();
  const { session } = createRuntime(runtime.services);
  await session.getState().restoreSession();
  expect(session.getState().token).toBeNull();
});
