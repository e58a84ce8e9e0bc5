import { beforeAll, expect, test, vi } from 'vitest';
import { type AccountApi, generateEmail, startAccountApi } from './support/accountApi';
import { createGrant } from './support/accountClient';
import { WAIT_OPTIONS } from './support/smtpInbox';

let api: AccountApi;
beforeAll(async () => {
  api = await startAccountApi();
  return api.stop;
});

async function findLoggedSecrets(expectedLogText: string, secrets: string[]) {
  await vi.waitUntil(() => api.logLines.join('').includes(expectedLogText), WAIT_OPTIONS);
  return secrets.filter((secret) => api.logLines.join('').includes(secret));
}

test('sign-up logs no token, code, state or nonce', async () => {
  const attempt = await api.openAttempt();
  const { body } = await api.registerPasskey(attempt, api.createAuthenticator());
  const grant = createGrant(attempt, body.redirectUrl);
  const { token } = await api.exchangeGrant('/auth/passkey', grant);
  await api.useToken(token).delete('/me/session');

  const secrets = [token, attempt.attemptToken, attempt.state, ...Object.values(grant)];
  expect(await findLoggedSecrets('/me/session', secrets)).toEqual([]);
});

test('recovery logs no address or code', async () => {
  const { email } = await api.signUpWithEmail();
  const attempt = await api.openAttempt();
  await api.postFromPage('/auth/recovery/code', attempt, { email });
  const code = await api.inbox.readCode(email);
  await api.postFromPage('/auth/recovery/verification', attempt, { email, code });

  expect(await findLoggedSecrets('/auth/recovery/verification', [email, code])).toEqual([]);
});

test('an SMTP refusal is logged without the address that it quotes', async () => {
  const user = await api.signUp();
  const email = generateEmail();
  api.inbox.rejections.set(email, 451);
  await user.http.post('/me/email/code').send({ email });

  expect(await findLoggedSecrets('responseCode=451', [email])).toEqual([]);
});
