/** `npm run dev:api`: the API alone, with stand-ins. */
import { createLogger, logUnhandledRejections } from '@sanwen/backend/logger';
import { ensureDatabase } from '@sanwen/backend/test/support/localPostgres';
import { startDevApi } from './devApi';

logUnhandledRejections(createLogger('warn'));
const api = await startDevApi({
  databaseUrl: process.env.DATABASE_URL || (await ensureDatabase('sanwen_dev')),
  port: Number(process.env.PORT ?? 4000),
  host: process.env.API_HOST,
  adminSecret: process.env.ADMIN_SECRET,
});
console.log(`API: ${api.url}`);
