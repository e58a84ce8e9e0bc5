import { registerAccountJobs } from '../../../src/accounts/jobs';
import { createAccountOptions } from '../../../src/accounts/options';
import { mountAccountRoutes } from '../../../src/accounts/routes';
import { createLogger } from '../../../src/logger';
import { createSmtpMailer } from '../../../src/mail/mailer';
import { createScratchDatabase } from '../../support/scratchDatabase';
import { createTestApi, createTestServices } from '../../support/testApi';
import { createAccountClient } from './accountClient';
import { startSmtpInbox } from './smtpInbox';
import { createSoftwareAuthenticator } from './softwareAuthenticator';

export function generateEmail() {
  return `${crypto.randomUUID()}@example.com`;
}

/** Starts the account routes and jobs with production options, PostgreSQL and a local SMTP server. */
export async function startAccountApi() {
  const database = await createScratchDatabase();
  const inbox = await startSmtpInbox();
  const logLines: string[] = [];
  const services = {
    ...createTestServices(database.pool),
    logger: createLogger('trace', { write: (line) => logLines.push(line) }),
    mailer: createSmtpMailer(inbox.url, 'Sanwen <no-reply@example.com>'),
    accounts: createAccountOptions({}),
  };
  await services.jobQueue.start();
  await registerAccountJobs(services);
  const client = createAccountClient(
    createTestApi(services, (router) => mountAccountRoutes(router, services, services.accounts)),
  );

  function createAuthenticator(credentialId?: Buffer<ArrayBuffer>) {
    return createSoftwareAuthenticator(services.http.publicUrl, credentialId);
  }

  async function signUp() {
    const authenticator = createAuthenticator();
    const { token, account } = await client.registerAndSignIn(authenticator);
    return { authenticator, token, account, http: client.useToken(token) };
  }

  async function confirmEmail(token: string, email: string) {
    await client.useToken(token).post('/me/email/code').send({ email }).expect(204);
    const code = await inbox.readCode(email);
    return client.useToken(token).post('/me/email').send({ email, code });
  }

  return {
    ...client,
    services,
    inbox,
    logLines,
    createAuthenticator,
    signUp,
    confirmEmail,

    async signUpWithEmail() {
      const user = await signUp();
      const email = generateEmail();
      await confirmEmail(user.token, email);
      return { ...user, email };
    },

    advanceClock(durationMs: number) {
      services.clock.setTime(services.clock.now().getTime() + durationMs);
    },

    async resetRateLimits() {
      await database.pool.query('DELETE FROM rate_limits');
    },

    async stop() {
      await services.jobQueue.stop({ graceful: false });
      await inbox.stop();
      await database.drop();
    },
  };
}

export type AccountApi = Awaited<ReturnType<typeof startAccountApi>>;
