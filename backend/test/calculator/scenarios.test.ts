import { MAX_SCENARIO_COUNT, MINUTE_MS } from '@sanwen/core';
import request from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';
import { mountCalculatorRoutes } from '../../src/calculator/routes';
import { createScratchDatabase } from '../support/scratchDatabase';
import { createTestApi, createTestServices } from '../support/testApi';
import { publishTestMarket } from '../support/testMarket';
import { signInTestUser } from '../support/testUser';

const FIELDS = { code: '9001', targetMonthly: 7000, dividendPerShare: 2.8 };

const database = await createScratchDatabase();
const services = createTestServices(database.pool);
const server = createTestApi(services, mountCalculatorRoutes).listen(0, '127.0.0.1');
await publishTestMarket(database.pool, [{ code: '9001' }]);

afterAll(async () => {
  server.close();
  await database.drop();
});

async function createClient() {
  const { userId, token } = await signInTestUser(services);
  const agent = request.agent(server).auth(token, { type: 'bearer' });
  return {
    userId,
    listScenarios: async () => (await agent.get('/scenarios').expect(200)).body.scenarios,
    createScenario: (fields: object = FIELDS) => agent.post('/scenarios').send(fields),
    updateScenario: (id: string, fields: object) => agent.put(`/scenarios/${id}`).send(fields),
    deleteScenario: (id: string) => agent.delete(`/scenarios/${id}`),
  };
}

function createDistinctFields(count: number) {
  return Array.from({ length: count }, (_, index) => ({ ...FIELDS, targetMonthly: index + 1 }));
}

describe('POST /scenarios', () => {
  it('stores the fields exactly', async () => {
    const client = await createClient();
    const fields = { ...FIELDS, dividendPerShare: 4.50002042 };
    const { body } = await client.createScenario(fields).expect(200);
    const createdAt = services.clock.now().toISOString();
    expect(await client.listScenarios()).toEqual([{ ...fields, id: body.id, createdAt }]);
  });

  it('accepts a scenario without a stock', async () => {
    const client = await createClient();
    const response = await client.createScenario({ targetMonthly: 10_000, dividendPerShare: 4 });
    expect(response.body.code).toBeNull();
  });

  it('makes one scenario of ten simultaneous identical saves', async () => {
    const client = await createClient();
    await Promise.all(Array.from({ length: 10 }, () => client.createScenario().expect(200)));
    expect(await client.listScenarios()).toHaveLength(1);
  });

  it('accepts exactly the limit under simultaneous saves', async () => {
    const client = await createClient();
    const responses = await Promise.all(
      createDistinctFields(MAX_SCENARIO_COUNT + 10).map(client.createScenario),
    );
    const errorCodes = responses.flatMap(({ body }) => body.error?.code ?? []);
    expect(errorCodes).toEqual(Array(10).fill('scenario_limit_reached'));
    expect(await client.listScenarios()).toHaveLength(MAX_SCENARIO_COUNT);
  });

  it('accepts a retry of the save that reached the limit', async () => {
    const client = await createClient();
    const fieldSets = createDistinctFields(MAX_SCENARIO_COUNT);
    await Promise.all(fieldSets.map(client.createScenario));
    expect((await client.createScenario(fieldSets.at(-1))).status).toBe(200);
  });

  it('refuses an unknown stock', async () => {
    const client = await createClient();
    const response = await client.createScenario({ ...FIELDS, code: '9999' }).expect(404);
    expect(response.body.error.code).toBe('stock_not_found');
  });

  it.each([
    ['targetMonthly', 0],
    ['targetMonthly', 1.5],
    ['targetMonthly', 1e300],
    ['targetMonthly', '7000'],
    ['dividendPerShare', -2.8],
    ['dividendPerShare', 5e-324],
    ['dividendPerShare', null],
    ['code', '9001\0'],
  ])('refuses %s = %j and names the field', async (field, value) => {
    const client = await createClient();
    const response = await client.createScenario({ ...FIELDS, [field]: value }).expect(400);
    expect(response.body.error.message).toContain(`body.${field}`);
  });
});

describe('GET /scenarios', () => {
  it('lists the newest first', async () => {
    const client = await createClient();
    for (const fields of createDistinctFields(3)) {
      services.clock.setTime(services.clock.now().getTime() + MINUTE_MS);
      await client.createScenario(fields);
    }
    expect(await client.listScenarios()).toMatchObject(createDistinctFields(3).reverse());
  });

  it("omits another user's scenarios", async () => {
    await (await createClient()).createScenario();
    expect(await (await createClient()).listScenarios()).toEqual([]);
  });
});

describe('PUT /scenarios/:id', () => {
  const editedFields = { code: null, targetMonthly: 23_000, dividendPerShare: 2.3 };

  it('replaces the fields and keeps the id', async () => {
    const client = await createClient();
    const { body: scenario } = await client.createScenario();
    await client.updateScenario(scenario.id, editedFields).expect(200);
    expect(await client.listScenarios()).toEqual([{ ...scenario, ...editedFields }]);
  });

  it("does not change another user's scenario", async () => {
    const owner = await createClient();
    const { body: scenario } = await owner.createScenario();
    await (await createClient()).updateScenario(scenario.id, editedFields).expect(404);
    expect(await owner.listScenarios()).toEqual([scenario]);
  });
});

describe('DELETE /scenarios/:id', () => {
  it('is idempotent', async () => {
    const client = await createClient();
    const { body: scenario } = await client.createScenario();
    await client.deleteScenario(scenario.id).expect(204);
    await client.deleteScenario(scenario.id).expect(204);
    expect(await client.listScenarios()).toEqual([]);
  });

  it("does not delete another user's scenario", async () => {
    const owner = await createClient();
    const { body: scenario } = await owner.createScenario();
    await (await createClient()).deleteScenario(scenario.id);
    expect(await owner.listScenarios()).toEqual([scenario]);
  });
});

it("deletes a user's scenarios with the user", async () => {
  const { userId, createScenario } = await createClient();
  await createScenario().expect(200);
  await database.pool.query('DELETE FROM users WHERE id = $1', [userId]);
  const result = await database.pool.query('SELECT 1 FROM scenarios WHERE user_id = $1', [userId]);
  expect(result.rowCount).toBe(0);
});
