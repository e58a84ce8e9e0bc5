import { accountEndpoints, type AuthorizationGrant, type SignInMethod } from '@sanwen/core';
import { ApiError } from '../../http/apiError';
import { readBearerToken } from '../../http/authentication';
import type { EndpointRouter } from '../../http/endpointRouter';
import type { BaseServices } from '../../services';
import { createSession, deleteSession, markSessionFresh } from '../sessions';
import { redeemAuthorizationCode } from './authorizationCodes';

export function mountSessionRoutes(router: EndpointRouter, { pool, clock }: BaseServices): void {
  async function exchangeGrant(
    method: SignInMethod,
    grant: AuthorizationGrant,
  ): Promise<{ token: string }> {
    const now = clock.now();
    const userId = await redeemAuthorizationCode(pool, method, grant, now);
    return { token: await createSession(pool, userId, now) };
  }

  router.mount(accountEndpoints.signInWithPasskey, ({ body }) => exchangeGrant('passkey', body));
  router.mount(accountEndpoints.signInWithApple, ({ body }) => exchangeGrant('apple', body));

  router.mount(accountEndpoints.reauthenticate, async ({ body, session, request }) => {
    const userId = await redeemAuthorizationCode(pool, body.method, body, clock.now());
    if (userId !== session.userId) {
      throw new ApiError('account_mismatch', 'The code and the session belong to different users');
    }
    await markSessionFresh(pool, readBearerToken(request), clock.now());
  });

  router.mount(accountEndpoints.signOut, ({ request }) =>
    deleteSession(pool, readBearerToken(request)),
  );
}
