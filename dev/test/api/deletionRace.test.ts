import { runInTransaction } from '@sanwen/backend/database/pool';
import { signInTestUser } from '@sanwen/backend/test/support/testUser';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import type { DevApi } from '../../server/devApi';
import { startExampleApi } from './exampleApi';
import { ROUTES, sendRequest } from './exampleRequests';

let api: DevApi;

beforeAll(async () => {
  api = await startExampleApi();
});
afterAll(() => api.stop());

const WRITING_ROUTE_NAMES = [
  'GET /stocks/:code/snapshot',
  'POST /watchlist',
  'POST /scenarios',
  'PUT /me/push',
  'POST /me/email/code',
];

async function hasBlockedQuery() {
  const result = await api.services.pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'",
  );
  return result.rowCount !== 0;
}

test.each(ROUTES.filter(({ name }) => WRITING_ROUTE_NAMES.includes(name)))(
  '$name gets 401 when its account is deleted after authentication',
  async ({ endpoint, example }) => {
    const { userId, token } = await signInTestUser(api.services);
    const { pendingReply } = await runInTransaction(api.services.pool, async (client) => {
      await client.query('DELETE FROM users WHERE id = $1', [userId]);
      const pendingReply = sendRequest(api.url, endpoint, example, token);
      await vi.waitUntil(hasBlockedQuery, { timeout: 20_000 });
      return { pendingReply };
    });
    expect((await pendingReply).status).toBe(401);
  },
);
