import { RECHECK_QUEUE } from '@sanwen/backend/plans/jobs';
import { createScratchDatabase } from '@sanwen/backend/test/support/scratchDatabase';
import { signInTestUser } from '@sanwen/backend/test/support/testUser';
import { type PaidTier, type StoreName, storeNameSchema } from '@sanwen/core';
import request from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';
import { startDevApi } from '../../server/devApi';

const JOB_TIMEOUT_MS = 30_000;

const database = await createScratchDatabase();
const api = await startDevApi({ databaseUrl: database.url });

afterAll(async () => {
  await api.stop();
  await database.drop();
});

async function createCustomer(storeName: StoreName) {
  const { userId, token } = await signInTestUser(api.services);
  const agent = request.agent(api.url).auth(token, { type: 'bearer' });
  const customerPath = `/dev/storefronts/${storeName}/customers/${crypto.randomUUID()}`;
  return {
    userId,
    async buyPlan(tier: PaidTier) {
      const order = await agent.post(`${customerPath}/orders`).send({ tier, accountToken: userId });
      await agent.post('/entitlements/verify').send(order.body.receipt).expect(200);
    },
    emitStoreEvent: (event: string) => agent.post(customerPath).send({ event }).expect(200),
    getTier: async () => (await agent.get('/me')).body.tier,
  };
}

describe.each(storeNameSchema.options)('the whole API with the %s stand-in', (storeName) => {
  it('shows an upgrade in GET /me', async () => {
    const customer = await createCustomer(storeName);
    await customer.buyPlan('plus');
    await customer.buyPlan('pro');
    expect(await customer.getTier()).toBe('pro');
  });

  it('leaves no plan after an upgrade is refunded', async () => {
    const customer = await createCustomer(storeName);
    await customer.buyPlan('plus');
    await customer.buyPlan('pro');
    await customer.emitStoreEvent('refund');
    expect(await customer.getTier()).toBe('free');
  });
});

it('corrects an outdated entitlement when the recheck job runs', async () => {
  const customer = await createCustomer('app_store');
  await customer.buyPlan('pro');
  await database.pool.query(
    "UPDATE entitlements SET tier = 'plus', next_check_at = checked_at WHERE user_id = $1",
    [customer.userId],
  );
  await api.services.jobQueue.send(RECHECK_QUEUE, {});
  await expect.poll(customer.getTier, { timeout: JOB_TIMEOUT_MS }).toBe('pro');
});
