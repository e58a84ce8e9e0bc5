import {
  accountEndpoints,
  authorizationRequestSchema,
  SIGN_IN_PAGE_PATH,
  type SignInMethod,
} from '@sanwen/core';
import { ApiError } from '../../http/apiError';
import { type EndpointRouter, parseInput } from '../../http/endpointRouter';
import type { BaseServices } from '../../services';
import type { AppleClient } from '../apple/client';
import type { AccountOptions } from '../options';
import { sendPage } from '../page/sendPage';
import { renderPasskeyViews } from '../page/views';
import { createAttempt } from './attempts';

export function mountAuthorizationRoutes(
  router: EndpointRouter,
  { pool, clock }: BaseServices,
  options: AccountOptions,
  appleClient: AppleClient | undefined,
): void {
  const methods: SignInMethod[] = appleClient ? ['passkey', 'apple'] : ['passkey'];
  router.mount(accountEndpoints.listSignInMethods, async () => ({ methods }));

  router.expressRouter.get(SIGN_IN_PAGE_PATH, async (request, response) => {
    const query = parseInput(authorizationRequestSchema, request.query, 'query');
    if (!options.isRedirectUriAllowed(query.redirect_uri)) {
      throw new ApiError('invalid_request', 'query.redirect_uri: Not in the allow-list');
    }
    if (!methods.includes(query.method)) {
      throw new ApiError('invalid_request', `query.method: ${query.method} is not configured`);
    }

    const attemptToken = await createAttempt(pool, query, clock.now());
    if (appleClient && query.method === 'apple') {
      response.redirect(appleClient.createAuthorizationUrl(attemptToken, query.nonce));
    } else {
      sendPage(response, query.ui_locales, renderPasskeyViews(attemptToken, query.intent));
    }
  });
}
