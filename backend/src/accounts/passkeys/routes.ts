import { randomUUID } from 'node:crypto';
import { accountEndpoints } from '@sanwen/core';
import { type Queryable, runInTransaction } from '../../database/pool';
import { ApiError } from '../../http/apiError';
import type { EndpointRouter } from '../../http/endpointRouter';
import { createIpRateLimiter } from '../../http/rateLimit';
import type { BaseServices } from '../../services';
import { composeRecoveryNotice } from '../email/mails';
import { enqueueSecurityNotice } from '../jobs';
import { ACCOUNT_RATE_LIMITS } from '../rateLimits';
import { deleteUserSessions } from '../sessions';
import {
  adoptUnusedUserHandle,
  consumePasskeyChallenge,
  getAttempt,
  setPasskeyChallenge,
  type SignInAttempt,
} from '../signIn/attempts';
import { issueAuthorizationCode } from '../signIn/authorizationCodes';
import { findOrCreateUser, lockUser } from '../users';
import { findPasskey, replacePasskey, updateSignatureCounter } from './store';
import {
  createAssertionOptions,
  createRegistrationOptions,
  verifyAssertion,
  verifyRegistration,
} from './webAuthn';

function mountRegistrationRoutes(router: EndpointRouter, services: BaseServices): void {
  const { pool, clock, jobQueue } = services;
  const publicUrl = new URL(services.http.publicUrl);

  async function getRegistrationAttempt(attemptToken: string): Promise<SignInAttempt> {
    const attempt = await getAttempt(pool, attemptToken, 'passkey', clock.now());
    if (attempt.intent === 'reauthenticate') {
      throw new ApiError('forbidden', 'intent=reauthenticate cannot register a passkey');
    }
    return attempt;
  }

  /** Revokes every session of `userId`, and notifies the contact address. */
  async function secureRecoveredAccount(transaction: Queryable, userId: string): Promise<void> {
    const { email } = await lockUser(transaction, userId);
    await deleteUserSessions(transaction, userId);
    if (email) await enqueueSecurityNotice(jobQueue, transaction, composeRecoveryNotice(email));
  }

  router.mount(accountEndpoints.createPasskeyRegistrationOptions, async ({ body }) => {
    const attempt = await getRegistrationAttempt(body.attemptToken);
    const options = await createRegistrationOptions(publicUrl, attempt.userHandle, clock.now());
    await setPasskeyChallenge(pool, attempt, options.challenge);
    return options;
  });

  router.mount(
    accountEndpoints.registerPasskey,
    async ({ body }) => {
      const now = clock.now();
      const attempt = await getRegistrationAttempt(body.attemptToken);
      const challenge = await consumePasskeyChallenge(pool, attempt);
      const credential = await verifyRegistration(publicUrl, body.credential, challenge);

      return runInTransaction(pool, async (client) => {
        const userId =
          attempt.recoveredUserId ??
          (await findOrCreateUser(client, `passkey:${randomUUID()}`, now));
        await replacePasskey(client, { ...credential, userId }, attempt.userHandle);
        if (attempt.recoveredUserId) await secureRecoveredAccount(client, userId);
        return { redirectUrl: await issueAuthorizationCode(client, attempt, userId, now) };
      });
    },
    [createIpRateLimiter(services, ACCOUNT_RATE_LIMITS.registrationsPerIp)],
  );
}

function mountAssertionRoutes(router: EndpointRouter, { pool, clock, http }: BaseServices): void {
  const publicUrl = new URL(http.publicUrl);

  router.mount(accountEndpoints.createPasskeyAssertionOptions, async ({ body }) => {
    const attempt = await getAttempt(pool, body.attemptToken, 'passkey', clock.now());
    const options = await createAssertionOptions(publicUrl);
    await setPasskeyChallenge(pool, attempt, options.challenge);
    return options;
  });

  router.mount(accountEndpoints.verifyPasskeyAssertion, async ({ body }) => {
    const now = clock.now();
    const attempt = await getAttempt(pool, body.attemptToken, 'passkey', now);
    const challenge = await consumePasskeyChallenge(pool, attempt);
    const passkey = await findPasskey(pool, body.credential.id);
    if (!passkey) {
      const { userHandle } = body.credential.response;
      if (userHandle) await adoptUnusedUserHandle(pool, attempt, userHandle);
      throw new ApiError('passkey_unknown', 'credential.id belongs to no account');
    }
    const counter = await verifyAssertion(publicUrl, body.credential, challenge, passkey);

    return runInTransaction(pool, async (client) => {
      await updateSignatureCounter(client, passkey.id, counter);
      return { redirectUrl: await issueAuthorizationCode(client, attempt, passkey.userId, now) };
    });
  });
}

export function mountPasskeyRoutes(router: EndpointRouter, services: BaseServices): void {
  mountRegistrationRoutes(router, services);
  mountAssertionRoutes(router, services);
}
