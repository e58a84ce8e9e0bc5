import { randomTokenSchema } from '@sanwen/core';
import express from 'express';
import { z } from 'zod';
import { runInTransaction } from '../../database/pool';
import { type EndpointRouter, parseInput } from '../../http/endpointRouter';
import { MAX_BODY_BYTES } from '../../http/httpApp';
import { createIpRateLimiter } from '../../http/rateLimit';
import type { BaseServices } from '../../services';
import { sendPage } from '../page/sendPage';
import { renderRedirectView } from '../page/views';
import { ACCOUNT_RATE_LIMITS } from '../rateLimits';
import { finishAttempt, getAttempt, type SignInAttempt } from '../signIn/attempts';
import { issueAuthorizationCode } from '../signIn/authorizationCodes';
import { findOrCreateUser, findUserIdByAuthId } from '../users';
import { APPLE_CALLBACK_PATH, type AppleClient, type AppleIdentity } from './client';
import { saveAppleIdentity } from './identities';

/** `state` is the attempt token. `code` is absent when the user cancelled. */
const callbackSchema = z.object({ state: randomTokenSchema, code: z.string().optional() });

export function mountAppleCallback(
  router: EndpointRouter,
  services: BaseServices,
  appleClient: AppleClient,
): void {
  const { pool, clock, logger } = services;

  /** Returns the app's redirect URL, with an authorization code or an OAuth error. */
  async function finishAppleAttempt(
    attempt: SignInAttempt,
    { state, code }: z.infer<typeof callbackSchema>,
  ): Promise<string> {
    if (!code) return finishAttempt(pool, attempt, { error: 'access_denied' });

    let identity: AppleIdentity;
    try {
      identity = await appleClient.exchangeCode(code, state, attempt.nonce);
    } catch (error) {
      logger.warn({ err: error }, 'Apple code exchange failed');
      return finishAttempt(pool, attempt, { error: 'server_error' });
    }

    const authId = `apple:${identity.subject}`;
    if (attempt.intent === 'reauthenticate' && !(await findUserIdByAuthId(pool, authId))) {
      return finishAttempt(pool, attempt, { error: 'account_mismatch' });
    }
    return runInTransaction(pool, async (client) => {
      const userId = await findOrCreateUser(client, authId, clock.now());
      await saveAppleIdentity(client, userId, identity);
      return issueAuthorizationCode(client, attempt, userId, clock.now());
    });
  }

  router.expressRouter.post(
    APPLE_CALLBACK_PATH,
    createIpRateLimiter(services, ACCOUNT_RATE_LIMITS.appleSignInsPerIp),
    express.urlencoded({ limit: MAX_BODY_BYTES }),
    async (request, response) => {
      const callback = parseInput(callbackSchema, request.body, 'body');
      const attempt = await getAttempt(pool, callback.state, 'apple', clock.now());
      const redirectUrl = await finishAppleAttempt(attempt, callback);
      sendPage(response, attempt.language, renderRedirectView(redirectUrl));
    },
  );
}
