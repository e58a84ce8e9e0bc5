import { pushEndpoints } from '@sanwen/core';
import { hashToken } from '../accounts/sessions';
import { readBearerToken } from '../http/authentication';
import type { EndpointRouter } from '../http/endpointRouter';
import type { BaseServices } from '../services';
import { readPushOptIns, updatePushSettings } from './settings';

export function mountPushRoutes(router: EndpointRouter, { pool }: BaseServices): void {
  router.mount(pushEndpoints.getPushOptIns, ({ session }) => readPushOptIns(pool, session.userId));
  router.mount(pushEndpoints.updatePush, async ({ session, body, request }) => {
    await updatePushSettings(pool, session.userId, hashToken(readBearerToken(request)), body);
    return readPushOptIns(pool, session.userId);
  });
}
