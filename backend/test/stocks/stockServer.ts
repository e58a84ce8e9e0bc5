/** A child process that serves the stock routes on DATABASE_URL and sends its port to the parent. */
import type { AddressInfo } from 'node:net';
import { createPool } from '../../src/database/pool';
import { createLogger } from '../../src/logger';
import { mountStockRoutes } from '../../src/stocks/routes';
import { createTestApi, createTestServices } from '../support/testApi';

const services = createTestServices(createPool(process.env.DATABASE_URL!, createLogger('silent')));
const server = createTestApi(services, mountStockRoutes).listen(0, '127.0.0.1', () => {
  process.send!((server.address() as AddressInfo).port);
});
process.on('disconnect', () => process.exit());
