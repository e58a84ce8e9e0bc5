import { SIGN_IN_PAGE_PATH } from '@sanwen/core';
import type { EndpointRouter } from '../http/endpointRouter';
import { createIpRateLimiter } from '../http/rateLimit';
import type { BaseServices } from '../services';
import { mountAppleCallback } from './apple/callback';
import { APPLE_CALLBACK_PATH, createAppleClient } from './apple/client';
import { mountContactEmailRoutes } from './email/contactRoutes';
import { mountRecoveryRoutes } from './email/recoveryRoutes';
import type { AccountOptions } from './options';
import { mountPageAssets } from './page/assets';
import { handlePageError, setPageHeaders } from './page/sendPage';
import { mountPasskeyRoutes } from './passkeys/routes';
import { ACCOUNT_RATE_LIMITS } from './rateLimits';
import { mountAuthorizationRoutes } from './signIn/authorizationRoutes';
import { mountSessionRoutes } from './signIn/sessionRoutes';
import { mountUserRoutes } from './userRoutes';

/** The routes that answer a browser with HTML. */
const PAGE_PATHS = [SIGN_IN_PAGE_PATH, APPLE_CALLBACK_PATH];

export function mountAccountRoutes(
  router: EndpointRouter,
  services: BaseServices,
  options: AccountOptions,
): void {
  const appleClient = options.apple && createAppleClient(services, options.apple);

  mountPageAssets(router.expressRouter);
  router.expressRouter.use(PAGE_PATHS, setPageHeaders);
  router.expressRouter.use(
    '/auth',
    createIpRateLimiter(services, ACCOUNT_RATE_LIMITS.signInRequestsPerIp),
  );
  mountAuthorizationRoutes(router, services, options, appleClient);
  mountPasskeyRoutes(router, services);
  mountRecoveryRoutes(router, services);
  if (appleClient) mountAppleCallback(router, services, appleClient);
  mountSessionRoutes(router, services);
  mountUserRoutes(router, services);
  mountContactEmailRoutes(router, services);
  router.expressRouter.use(PAGE_PATHS, handlePageError);
}
