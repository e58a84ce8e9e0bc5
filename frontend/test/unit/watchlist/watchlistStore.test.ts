import { once } from 'node:events';
import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { watchlistEndpoints } from '@sanwen/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createWatchlistStore, selectWatchedCodes } from '@/features/watchlist/watchlistStore';
import { createRuntime } from '@/services/runtime';
import type { Services } from '@/services/services';
import { memoryStorage } from '../../support/memoryStorage';
import { createMemoryTokenStore } from '../../support/memoryTokenStore';

vi.mock('@react-native-async-storage/async-storage', async () => ({
  default: (await import('../../support/memoryStorage')).memoryStorage,
}));

const { getWatchlist } = watchlistEndpoints;
const ADD_2317 = { type: 'add', code: '2317' } as const;

/** The server holds every request until the test answers it. */
let server: Server;
let heldResponses: ServerResponse[];

/** Waits for the oldest unanswered request with `method`, and answers it. */
async function answerRequest(method: string, body: object, status = 200) {
  const response = await vi.waitUntil(
    () => heldResponses.find(({ req, writableEnded }) => req.method === method && !writableEnded),
    { timeout: 10_000, interval: 5 },
  );
  response.writeHead(status).end(JSON.stringify(body));
}

function createWatchlistReply(codes: string[]) {
  return { asOf: '2026-08-21', isSample: false, codes, items: [], recentChanges: [] };
}

async function startApp() {
  const apiBaseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const runtime = createRuntime({
    apiBaseUrl,
    tokenStore: createMemoryTokenStore('token'),
  } as Services);
  await runtime.session.getState().restoreSession();
  const store = createWatchlistStore(runtime);
  const { queueEdit, restoreWatchlist, sendPendingEdits } = store.getState();
  await restoreWatchlist();
  return {
    queueEdit,
    sendPendingEdits,
    clearSession: runtime.session.getState().clearSession,
    getCodes: () => selectWatchedCodes(store.getState()),
    getPendingEdits: () => store.getState().pendingEdits,
    loadWatchlist: () =>
      runtime.resources.getState().loadResource(getWatchlist, getWatchlist.path, 'firstView'),
  };
}

let app: Awaited<ReturnType<typeof startApp>>;

async function receiveWatchlist(codes: string[]) {
  await Promise.all([app.loadWatchlist(), answerRequest('GET', createWatchlistReply(codes))]);
}

beforeEach(async () => {
  memoryStorage.reset();
  heldResponses = [];
  server = createServer((_request, response) => heldResponses.push(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  app = await startApp();
  await receiveWatchlist(['2330']);
});

afterEach(() => {
  server.close().closeAllConnections();
});

test("adopts another device's edits from a new reply", async () => {
  await receiveWatchlist(['0050', '2330']);

  expect(app.getCodes()).toEqual(['0050', '2330']);
});

test('keeps an unsent edit across a restart', async () => {
  await app.queueEdit(ADD_2317);

  const restartedApp = await startApp();

  expect(restartedApp.getCodes()).toEqual(['2330', '2317']);
});

test('keeps only the last of several unsent reorders', async () => {
  await app.queueEdit(ADD_2317);
  await app.queueEdit({ type: 'reorder', codes: ['2317', '2330'] });
  await app.queueEdit({ type: 'reorder', codes: ['2330', '2317'] });

  expect(app.getPendingEdits()).toEqual([ADD_2317, { type: 'reorder', codes: ['2330', '2317'] }]);
});

test('keeps an edit queued after a server error', async () => {
  await app.queueEdit(ADD_2317);

  const sending = app.sendPendingEdits(vi.fn());
  await answerRequest('POST', { error: { code: 'internal_error', message: '' } }, 500);
  await sending;

  expect(app.getPendingEdits()).toEqual([ADD_2317]);
});

test('reverts and reports an edit that the server refuses', async () => {
  const onRefusal = vi.fn();
  await app.queueEdit(ADD_2317);

  const sending = app.sendPendingEdits(onRefusal);
  await answerRequest('POST', { error: { code: 'watchlist_full', message: '' } }, 409);
  await sending;

  expect(app.getCodes()).toEqual(['2330']);
  expect(onRefusal.mock.calls).toMatchObject([[{ code: 'watchlist_full' }]]);
});

test('ignores a late reply that predates a confirmed edit', async () => {
  const lateLoad = app.loadWatchlist();
  await app.queueEdit(ADD_2317);
  await Promise.all([
    app.sendPendingEdits(vi.fn()),
    answerRequest('POST', { codes: ['2330', '2317'] }),
  ]);

  await answerRequest('GET', createWatchlistReply(['2330']));
  await lateLoad;

  expect(app.getCodes()).toEqual(['2330', '2317']);
});

test('stays empty when an edit is confirmed after sign-out', async () => {
  await app.queueEdit(ADD_2317);
  const sending = app.sendPendingEdits(vi.fn());

  await app.clearSession();
  await answerRequest('POST', { codes: ['2330', '2317'] });
  await sending;

  expect(app.getCodes()).toEqual([]);
  expect((await startApp()).getCodes()).toEqual([]);
});
