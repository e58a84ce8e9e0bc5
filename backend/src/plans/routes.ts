import { HOUR_MS, planEndpoints } from '@sanwen/core';
import type { EndpointRouter } from '../http/endpointRouter';
import { enforceRateLimit, type RateLimitRule } from '../http/rateLimit';
import type { BaseServices } from '../services';
import { getEntitlement } from './entitlements';
import type { PlanOptions } from './options';
import { createPurchaseService } from './purchases';

/** Each verification spends one request of the store's API quota. */
const VERIFICATION_LIMIT: RateLimitRule = {
  name: 'receipt verifications',
  limit: 60,
  windowMs: HOUR_MS,
};

export function mountPlanRoutes(
  router: EndpointRouter,
  services: BaseServices,
  options: PlanOptions,
): void {
  const { pool, clock } = services;
  const purchases = createPurchaseService(services, options);

  router.mount(planEndpoints.getEntitlement, ({ session }) =>
    getEntitlement(pool, session.userId, clock.now()),
  );

  router.mount(planEndpoints.verifyReceipt, async ({ session, body }) => {
    await enforceRateLimit(services, VERIFICATION_LIMIT, session.userId);
    await purchases.redeemReceipt(session.userId, body);
    return getEntitlement(pool, session.userId, clock.now());
  });

  router.mount(planEndpoints.receiveAppStoreNotification, ({ body }) =>
    purchases.handleNotification('app_store', body.signedPayload),
  );

  router.mount(planEndpoints.receiveGooglePlayNotification, ({ body, request }) =>
    purchases.handleNotification('google_play', body.message.data, request.get('Authorization')),
  );
}
