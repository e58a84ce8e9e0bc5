import { TEST_ADMIN_SECRET } from '@sanwen/backend/test/support/testApi';
import { signInTestUser } from '@sanwen/backend/test/support/testUser';
import { TIERS } from '@sanwen/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { DevApi } from '../../server/devApi';
import { startExampleApi } from './exampleApi';
import { ROUTES, sendRequest } from './exampleRequests';

/** Statuses are in the order nobody, free, Plus, Pro, operator. */
const allowEveryone = (status: number) => [status, status, status, status, status];
const allowUsers = (status: number) => [401, status, status, status, 401];
const allowOperator = (status: number) => [401, 401, 401, 401, status];

/** A 400 or 404 means that access was granted and the example's made-up secret or id was refused. */
const EXPECTED_STATUSES: Record<string, number[]> = {
  'GET /stocks': allowEveryone(200),
  'GET /stocks/:code/snapshot': allowUsers(200),
  'GET /stocks/:code/dividends': allowEveryone(200),
  'GET /market/today': allowEveryone(200),
  'GET /rankings': allowEveryone(200),
  'GET /rankings/pro': [401, 402, 402, 200, 401],
  'GET /flows/industry': allowEveryone(200),
  'GET /flows/industry/:industry': allowEveryone(200),
  'GET /summary': allowEveryone(200),
  'GET /summary/streaks': allowEveryone(200),
  'GET /calendar': allowEveryone(200),
  'GET /watchlist': allowUsers(200),
  'POST /watchlist': allowUsers(200),
  'DELETE /watchlist/:code': allowUsers(200),
  'PUT /watchlist/order': allowUsers(200),
  'GET /scenarios': allowUsers(200),
  'POST /scenarios': allowUsers(200),
  'PUT /scenarios/:id': allowUsers(404),
  'DELETE /scenarios/:id': allowUsers(204),
  'GET /auth/methods': allowEveryone(200),
  'POST /auth/passkey': allowEveryone(400),
  'POST /auth/apple': allowEveryone(400),
  'POST /auth/passkey/registration-options': allowEveryone(400),
  'POST /auth/passkey/registration': allowEveryone(400),
  'POST /auth/passkey/assertion-options': allowEveryone(400),
  'POST /auth/passkey/assertion': allowEveryone(400),
  'POST /auth/recovery/code': allowEveryone(400),
  'POST /auth/recovery/verification': allowEveryone(400),
  'GET /me': allowUsers(200),
  'DELETE /me': allowUsers(204),
  'DELETE /me/session': allowUsers(204),
  'POST /me/reauthentication': allowUsers(400),
  'POST /me/email/code': allowUsers(204),
  'POST /me/email': allowUsers(400),
  'DELETE /me/email': allowUsers(200),
  'GET /me/push': allowUsers(200),
  'PUT /me/push': allowUsers(200),
  'GET /entitlements': allowUsers(200),
  'POST /entitlements/verify': allowUsers(400),
  'POST /entitlements/notifications/app-store': allowEveryone(400),
  'POST /entitlements/notifications/google-play': allowEveryone(400),
  'GET /admin/status': allowOperator(200),
  'POST /admin/ingest': allowOperator(200),
  'POST /admin/backfill': allowOperator(200),
};

let api: DevApi;

beforeAll(async () => {
  api = await startExampleApi();
});
afterAll(() => api.stop());

function callRoute(routeName: string, token?: string, params?: object) {
  const { endpoint, example } = ROUTES.find(({ name }) => name === routeName)!;
  return sendRequest(
    api.url,
    endpoint,
    { ...example, params: { ...example.params, ...params } },
    token,
  );
}

test.each(ROUTES)('$name as nobody, free, Plus, Pro and the operator', async ({ name }) => {
  const users = await Promise.all(TIERS.map((tier) => signInTestUser(api.services, tier)));
  const tokens = [undefined, ...users.map((user) => user.token), TEST_ADMIN_SECRET];
  const replies = await Promise.all(tokens.map((token) => callRoute(name, token)));
  expect(replies.map((reply) => reply.status)).toEqual(EXPECTED_STATUSES[name]);
  expect(replies.filter((reply) => reply.text.includes('invalid_request'))).toEqual([]);
});

test.each(ROUTES.filter(({ endpoint }) => endpoint.access === 'user'))(
  "$name as another user neither shows nor changes the owner's data",
  async ({ name }) => {
    const owner = await signInTestUser(api.services);
    await callRoute('POST /watchlist', owner.token);
    const { id } = JSON.parse((await callRoute('POST /scenarios', owner.token)).text);
    const readOwnerData = () =>
      Promise.all(
        ['GET /me', 'GET /me/push', 'GET /watchlist', 'GET /scenarios'].map((route) =>
          callRoute(route, owner.token),
        ),
      );
    const dataBefore = await readOwnerData();

    const otherUser = await signInTestUser(api.services, 'pro');
    const reply = await callRoute(name, otherUser.token, { id });

    expect(reply.text).not.toMatch(new RegExp(`"(${id}|${owner.userId})"`));
    expect(await readOwnerData()).toEqual(dataBefore);
  },
);
