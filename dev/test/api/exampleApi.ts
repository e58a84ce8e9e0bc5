import { createLogger } from '@sanwen/backend/logger';
import { createScratchDatabase } from '@sanwen/backend/test/support/scratchDatabase';
import { TEST_ADMIN_SECRET } from '@sanwen/backend/test/support/testApi';
import { publishTestMarket, repeatValue } from '@sanwen/backend/test/support/testMarket';
import { startDevApi } from '../../server/devApi';

/** The whole API, on a market that holds what the example requests name. */
export async function startExampleApi() {
  const database = await createScratchDatabase();
  await publishTestMarket(database.pool, [
    { code: '2330', flows: repeatValue({ trust: 1000 }, 20) },
  ]);
  const api = await startDevApi({
    databaseUrl: database.url,
    adminSecret: TEST_ADMIN_SECRET,
    logger: createLogger('error'),
  });
  return { ...api, stop: () => api.stop().then(database.drop) };
}
