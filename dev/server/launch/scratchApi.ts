import { publishEdition } from '@sanwen/backend/publish/publishEdition';
import { createScratchDatabase } from '@sanwen/backend/test/support/scratchDatabase';
import { loadSampleMarket, type SampleMarketOptions } from '../../sampleMarket';
import { type DevApi, type DevApiOptions, startDevApi } from '../devApi';

/** Starts the API on a published sample market in a scratch database, which `stop` drops. */
export async function startScratchApi(
  marketOptions: SampleMarketOptions = {},
  apiOptions: Omit<DevApiOptions, 'databaseUrl'> = {},
): Promise<DevApi> {
  const database = await createScratchDatabase();
  await loadSampleMarket(database.pool, marketOptions);
  await publishEdition(database.pool);
  const api = await startDevApi({ ...apiOptions, databaseUrl: database.url });
  return {
    ...api,
    async stop() {
      await api.stop();
      await database.drop();
    },
  };
}
