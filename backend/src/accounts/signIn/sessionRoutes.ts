import {
  type Account,
  accountEndpoints,
  type AuthorizationGrant,
  type SignInMethod,
} from '@sanwen/core';
import { ApiError } from '../../http/apiError';
import { readBearerToken } from '../../http/authentication';
import type { EndpointRouter } from '../../http/endpointRouter';
import type { BaseServices } from '../../services';
import { readAccount } from '../account';
import { createSession, deleteSession, findSession, markSessionFresh } from '../sessions';
import { redeemAuthorizationCode } from './authorizationCodes';

export function mountSessionRoutes(router: EndpointRouter, services: BaseServices): void {
  const { pool, clock } = services;

  async function exchangeGrant(
    method: SignInMethod,
    grant: AuthorizationGrant,
  ): Promise<{ token: string; account: Account }> {
    const now = clock.now();
    const userId = await redeemAuthorizationCode(pool, method, grant, now);
    const token = await createSession(pool, userId, now);
    const session = await findSession(pool, token, now);
    if (!session) throw new ApiError('invalid_grant', 'The account was deleted during sign-in');
    return { token, account: await readAccount(services, session) };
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
