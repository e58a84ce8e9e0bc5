import { calculatorEndpoints } from '@sanwen/core';
import type { EndpointRouter } from '../http/endpointRouter';
import type { BaseServices } from '../services';
import { readDividendProfile } from './dividendProfiles';
import { createScenario, deleteScenario, listScenarios, updateScenario } from './scenarios';

export function mountCalculatorRoutes(router: EndpointRouter, { pool, clock }: BaseServices): void {
  async function assertStockExists(code: string | null): Promise<void> {
    if (code !== null) await readDividendProfile(pool, code);
  }

  router.mount(calculatorEndpoints.getDividendProfile, ({ params }) =>
    readDividendProfile(pool, params.code),
  );

  router.mount(calculatorEndpoints.listScenarios, async ({ session }) => ({
    scenarios: await listScenarios(pool, session.userId),
  }));

  router.mount(calculatorEndpoints.createScenario, async ({ session, body }) => {
    await assertStockExists(body.code);
    return createScenario(pool, session.userId, body, clock.now());
  });

  router.mount(calculatorEndpoints.updateScenario, async ({ session, params, body }) => {
    await assertStockExists(body.code);
    return updateScenario(pool, session.userId, params.id, body);
  });

  router.mount(calculatorEndpoints.deleteScenario, ({ session, params }) =>
    deleteScenario(pool, session.userId, params.id),
  );
}
