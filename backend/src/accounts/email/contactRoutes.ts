import { accountEndpoints, MINUTE_MS } from '@sanwen/core';
import pg from 'pg';
import { runInTransaction } from '../../database/pool';
import { ApiError } from '../../http/apiError';
import { readBearerToken } from '../../http/authentication';
import type { EndpointRouter } from '../../http/endpointRouter';
import { createIpRateLimiter, enforceRateLimit } from '../../http/rateLimit';
import { MailDeliveryError } from '../../mail/mailer';
import type { BaseServices } from '../../services';
import { readAccount } from '../account';
import { enqueueSecurityNotice } from '../jobs';
import { ACCOUNT_RATE_LIMITS } from '../rateLimits';
import type { Session } from '../sessions';
import { lockUser } from '../users';
import { consumeEmailCode, issueEmailCode } from './codes';
import { composeConfirmationMail, composeEmailChangeNotice } from './mails';

const FRESH_SIGN_IN_MINUTES = 10;

/** The contact address can recover the account, so a session token alone must not change it. */
function requireFreshSignIn({ signedInAt }: Session, now: Date): void {
  if (now.getTime() - signedInAt.getTime() > FRESH_SIGN_IN_MINUTES * MINUTE_MS) {
    throw new ApiError(
      'fresh_sign_in_required',
      `The session was authenticated more than ${FRESH_SIGN_IN_MINUTES} minutes ago`,
    );
  }
}

export function mountContactEmailRoutes(router: EndpointRouter, services: BaseServices): void {
  const { pool, clock, mailer, jobQueue } = services;

  async function sendConfirmationMail(email: string, code: string): Promise<void> {
    try {
      await mailer.sendMail(composeConfirmationMail(email, code));
    } catch (error) {
      if (!(error instanceof MailDeliveryError)) throw error;
      const errorCode = error.isRecipientRejected ? 'email_rejected' : 'email_not_sent';
      throw new ApiError(errorCode, error.message);
    }
  }

  /** Sets or removes the contact address, and notifies the previous one. */
  async function updateContactEmail(userId: string, email: string | null): Promise<void> {
    try {
      await runInTransaction(pool, async (client) => {
        const { email: previousEmail } = await lockUser(client, userId);
        await client.query('UPDATE users SET email = $2 WHERE id = $1', [userId, email]);
        if (previousEmail && previousEmail !== email) {
          await enqueueSecurityNotice(jobQueue, client, composeEmailChangeNotice(previousEmail));
        }
      });
    } catch (error) {
      if (error instanceof pg.DatabaseError && error.constraint === 'users_email_key') {
        throw new ApiError('email_in_use', 'body.email is the contact address of another account');
      }
      throw error;
    }
  }

  router.mount(
    accountEndpoints.sendContactEmailCode,
    async ({ body: { email }, session, request }) => {
      requireFreshSignIn(session, clock.now());
      await enforceRateLimit(services, ACCOUNT_RATE_LIMITS.confirmationsPerUser, session.userId);
      await enforceRateLimit(services, ACCOUNT_RATE_LIMITS.confirmationsPerAddress, email);
      const scope = { requesterToken: readBearerToken(request), email, userId: session.userId };
      await sendConfirmationMail(email, await issueEmailCode(pool, scope, clock.now()));
    },
    [createIpRateLimiter(services, ACCOUNT_RATE_LIMITS.mailsPerIp)],
  );

  router.mount(accountEndpoints.confirmContactEmail, async ({ body, session, request }) => {
    // The code is checked first, so that only the mailbox's owner can see `email_in_use`.
    const scope = { requesterToken: readBearerToken(request), email: body.email };
    await consumeEmailCode(pool, scope, body.code, clock.now());
    await updateContactEmail(session.userId, body.email);
    return readAccount(services, session);
  });

  router.mount(accountEndpoints.removeContactEmail, async ({ session }) => {
    requireFreshSignIn(session, clock.now());
    await updateContactEmail(session.userId, null);
    return readAccount(services, session);
  });
}
