import { accountEndpoints } from '@sanwen/core';
import { runInTransaction } from '../database/pool';
import type { EndpointRouter } from '../http/endpointRouter';
import type { BaseServices } from '../services';
import { readAccount } from './account';
import { findAppleRefreshToken } from './apple/identities';
import { enqueueAppleRevocation } from './jobs';

export function mountUserRoutes(router: EndpointRouter, services: BaseServices): void {
  router.mount(accountEndpoints.getAccount, ({ session }) => readAccount(services, session));

  router.mount(accountEndpoints.deleteAccount, ({ session }) =>
    runInTransaction(services.pool, async (client) => {
      const refreshToken = await findAppleRefreshToken(client, session.userId);
      if (refreshToken) await enqueueAppleRevocation(services.jobQueue, client, refreshToken);
      // Every table that holds a user's rows references users with ON DELETE CASCADE.
      await client.query('DELETE FROM users WHERE id = $1', [session.userId]);
    }),
  );
}
