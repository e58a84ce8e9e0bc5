import { accountEndpoints } from '@sanwen/core';
import { ApiError } from '../../http/apiError';
import type { EndpointRouter } from '../../http/endpointRouter';
import { createIpRateLimiter, enforceRateLimit } from '../../http/rateLimit';
import type { BaseServices } from '../../services';
import { ACCOUNT_RATE_LIMITS } from '../rateLimits';
import { getAttempt, setRecoveredUser } from '../signIn/attempts';
import { findUserIdByEmail } from '../users';
import { consumeEmailCode, issueEmailCode } from './codes';
import { composeRecoveryMail } from './mails';

/**
 * Neither route reveals whether an address has an account. A code is stored for every address, and
 * the address is looked up only after the reply is sent, or after the correct code is given.
 */
export function mountRecoveryRoutes(router: EndpointRouter, services: BaseServices): void {
  const { pool, clock, mailer, logger } = services;

  async function sendCodeIfRegistered(email: string, code: string): Promise<void> {
    try {
      if (await findUserIdByEmail(pool, email)) {
        await mailer.sendMail(composeRecoveryMail(email, code));
      }
    } catch (error) {
      logger.error({ err: error }, 'Recovery mail was not sent');
    }
  }

  router.mount(
    accountEndpoints.sendRecoveryCode,
    async ({ body: { attemptToken, email }, response }) => {
      await getAttempt(pool, attemptToken, 'passkey', clock.now());
      await enforceRateLimit(services, ACCOUNT_RATE_LIMITS.recoveriesPerAddress, email);
      const code = await issueEmailCode(pool, { requesterToken: attemptToken, email }, clock.now());
      response.once('finish', () => void sendCodeIfRegistered(email, code));
    },
    [createIpRateLimiter(services, ACCOUNT_RATE_LIMITS.mailsPerIp)],
  );

  router.mount(accountEndpoints.verifyRecoveryCode, async ({ body }) => {
    const { attemptToken, email, code } = body;
    const attempt = await getAttempt(pool, attemptToken, 'passkey', clock.now());
    await consumeEmailCode(pool, { requesterToken: attemptToken, email }, code, clock.now());
    const userId = await findUserIdByEmail(pool, email);
    if (!userId) throw new ApiError('email_code_expired', 'body.email no longer has an account');
    await setRecoveredUser(pool, attempt, userId);
  });
}
