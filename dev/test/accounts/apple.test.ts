import { APPLE_REVOCATION_QUEUE } from '@sanwen/backend/accounts/jobs';
import { createLogger } from '@sanwen/backend/logger';
import {
  createAccountClient,
  createGrant,
  type OpenAttempt,
} from '@sanwen/backend/test/accounts/support/accountClient';
import { WAIT_OPTIONS } from '@sanwen/backend/test/accounts/support/smtpInbox';
import { createScratchDatabase } from '@sanwen/backend/test/support/scratchDatabase';
import { load } from 'cheerio';
import { beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { type DevApi, startDevApi } from '../../server/devApi';

const logLines: string[] = [];
let api: DevApi;
let client: ReturnType<typeof createAccountClient>;

beforeAll(async () => {
  const database = await createScratchDatabase();
  const logger = createLogger('trace', { write: (line) => logLines.push(line) });
  api = await startDevApi({ databaseUrl: database.url, logger });
  client = createAccountClient(api.url);
  return async () => {
    await api.stop();
    await database.drop();
  };
});
beforeEach(() => setAppleFaults({}));

async function setAppleFaults(faults: object) {
  await client.http.put('/dev/apple/faults').send(faults).expect(204);
}

/** Answers Apple's consent page, and returns the fields that Apple posts to the callback. */
async function answerConsentPage({ page }: OpenAttempt, email: string, decision = 'allow') {
  const { pathname, search } = new URL(page.get('Location')!);
  const { text } = await client.http
    .post(pathname + search)
    .type('form')
    .send({ email, decision });
  const fields = load(text)('form').serializeArray();
  return Object.fromEntries(fields.map(({ name, value }) => [name, value]));
}

function postCallback(fields: object | string) {
  return client.http.post('/auth/apple/callback').type('form').send(fields);
}

async function getRedirectUrl(fields: object) {
  return load((await postCallback(fields)).text)('#app-link').attr('href')!;
}

async function authorizeAppleAccount(email: string, query: object = {}) {
  const attempt = await client.openAttempt({ method: 'apple', ...query });
  const callbackFields = await answerConsentPage(attempt, email);
  const redirectUrl = await getRedirectUrl(callbackFields);
  const error = new URL(redirectUrl).searchParams.get('error');
  return { callbackFields, error, grant: createGrant(attempt, redirectUrl) };
}

async function signIn(email: string) {
  return client.exchangeGrant('/auth/apple', (await authorizeAppleAccount(email)).grant);
}

test('lists Apple as a sign-in method', async () => {
  expect((await client.http.get('/auth/methods')).body.methods).toEqual(['passkey', 'apple']);
});

test("creates an account without making Apple's address the contact address", async () => {
  const { account } = await signIn('new@example.com');
  expect(account).toMatchObject({
    signInMethods: ['apple'],
    appleEmail: 'new@example.com',
    email: null,
  });
});

test('finds the account again when the ID token has no address', async () => {
  const first = await signIn('returning@example.com');
  await setAppleFaults({ claimOverrides: { email: null } });
  const second = await signIn('returning@example.com');
  expect(second.account).toMatchObject({
    id: first.account.id,
    appleEmail: 'returning@example.com',
  });
});

test.each([
  ['another audience', { claimOverrides: { aud: 'com.example.other' } }],
  ['another issuer', { claimOverrides: { iss: 'https://example.com' } }],
  ['a past expiry', { claimOverrides: { exp: 1 } }],
  ['another nonce', { claimOverrides: { nonce: 'other' } }],
  ['a wrong signature', { usesUnpublishedKey: true }],
])('refuses an ID token with %s', async (_name, faults) => {
  await setAppleFaults(faults);
  const { error, grant } = await authorizeAppleAccount('refused@example.com');
  expect({ error, code: grant.code }).toEqual({ error: 'server_error', code: null });
});

test.each(['', 'state=%00', 'state=a&state=b'])(
  'refuses the malformed callback %j',
  async (body) => {
    expect((await postCallback(body)).status).toBe(400);
  },
);

test('refuses a replayed callback', async () => {
  const { callbackFields } = await authorizeAppleAccount('replayed@example.com');
  expect((await postCallback(callbackFields)).status).toBe(400);
});

test("refuses Apple's code in another attempt that copied the nonce", async () => {
  const attempt = await client.openAttempt({ method: 'apple' });
  const otherAttempt = await client.openAttempt({ method: 'apple', nonce: attempt.nonce });
  const { code } = await answerConsentPage(attempt, 'first@example.com');
  const { state } = await answerConsentPage(otherAttempt, 'second@example.com');
  expect(await getRedirectUrl({ code, state })).toContain('error=server_error');
});

test('tells the app that the user cancelled', async () => {
  const attempt = await client.openAttempt({ method: 'apple' });
  expect(await getRedirectUrl(await answerConsentPage(attempt, '', 'cancel'))).toBe(
    `tw.sanwen.app://auth-callback?error=access_denied&state=${attempt.state}`,
  );
});

test('creates no account while reauthenticating', async () => {
  const { error } = await authorizeAppleAccount('unknown@example.com', {
    intent: 'reauthenticate',
  });
  expect(error).toBe('account_mismatch');
});

test('logs no code, state or address', async () => {
  const { callbackFields, grant } = await authorizeAppleAccount('private@example.com');
  const { token } = await client.exchangeGrant('/auth/apple', grant);
  const log = logLines.join('');
  const secrets = ['private@example.com', token, grant.code, ...Object.values(callbackFields)];
  expect(log).toContain('/auth/apple/callback');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

describe('account deletion', () => {
  async function listAuthorizedAccounts() {
    return (await client.http.get('/dev/apple/authorized-accounts')).body;
  }

  async function hasPendingRetry() {
    const { rowCount } = await api.services.pool.query(
      "SELECT FROM pgboss.job WHERE name = $1 AND state = 'retry'",
      [APPLE_REVOCATION_QUEUE],
    );
    return rowCount === 1;
  }

  async function skipRetryDelay() {
    await api.services.pool.query('UPDATE pgboss.job SET start_after = now() WHERE name = $1', [
      APPLE_REVOCATION_QUEUE,
    ]);
  }

  test("revokes Apple's token", async () => {
    const { token } = await signIn('deleted@example.com');
    expect(await listAuthorizedAccounts()).toContain('deleted@example.com');
    await client.useToken(token).delete('/me').expect(204);
    await expect.poll(listAuthorizedAccounts, WAIT_OPTIONS).not.toContain('deleted@example.com');
  });

  test('succeeds while Apple is down, and revokes the token on a retry', async () => {
    const { token } = await signIn('outage@example.com');
    await setAppleFaults({ isUnavailable: true });
    await client.useToken(token).delete('/me').expect(204);
    await vi.waitUntil(hasPendingRetry, WAIT_OPTIONS);

    await setAppleFaults({});
    await skipRetryDelay();
    await expect.poll(listAuthorizedAccounts, WAIT_OPTIONS).not.toContain('outage@example.com');
  });
});
