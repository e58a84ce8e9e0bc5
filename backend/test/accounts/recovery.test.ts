import { beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { type AccountApi, generateEmail, startAccountApi } from './support/accountApi';
import { WAIT_OPTIONS } from './support/smtpInbox';

let api: AccountApi;
beforeAll(async () => {
  api = await startAccountApi();
  return api.stop;
});
beforeEach(() => api.resetRateLimits());

async function requestCode(email: string) {
  const attempt = await api.openAttempt({ intent: 'recover' });
  const response = await api.postFromPage('/auth/recovery/code', attempt, { email });
  const submitCode = (code: string) =>
    api.postFromPage('/auth/recovery/verification', attempt, { email, code });
  return { attempt, response, submitCode };
}

async function recoverAccount(email: string) {
  const { attempt, submitCode } = await requestCode(email);
  await submitCode(await api.inbox.readCode(email)).expect(204);
  const authenticator = api.createAuthenticator();
  await api.registerAndSignIn(authenticator, attempt);
  return authenticator;
}

describe('a recovered account', () => {
  test('signs in with its new passkey', async () => {
    const user = await api.signUpWithEmail();
    const { account } = await api.signIn(await recoverAccount(user.email));
    expect(account.id).toBe(user.account.id);
  });

  test('refuses its old passkey', async () => {
    const user = await api.signUpWithEmail();
    await recoverAccount(user.email);
    const { body } = await api.assertPasskey(await api.openAttempt(), user.authenticator);
    expect(body.error.code).toBe('passkey_unknown');
  });

  test('keeps its user handle from an account created with its old passkey', async () => {
    const user = await api.signUpWithEmail();
    const newAuthenticator = await recoverAccount(user.email);
    const attempt = await api.openAttempt();
    await api.assertPasskey(attempt, user.authenticator);
    const options = await api.postFromPage('/auth/passkey/registration-options', attempt);
    expect(options.body.user.id).not.toBe(newAuthenticator.getUserHandle());
  });

  test('ends its earlier sessions', async () => {
    const user = await api.signUpWithEmail();
    await recoverAccount(user.email);
    expect((await user.http.get('/me')).status).toBe(401);
  });

  test('voids authorization codes from its old passkey', async () => {
    const user = await api.signUpWithEmail();
    const grant = await api.getAssertionGrant(user.authenticator);
    await recoverAccount(user.email);
    expect((await api.http.post('/auth/passkey').send(grant)).body.error.code).toBe(
      'invalid_grant',
    );
  });

  test('notifies its contact address', async () => {
    const user = await api.signUpWithEmail();
    await recoverAccount(user.email);
    expect((await api.inbox.readMail(user.email)).subject).toContain('has a new passkey');
  });
});

test('a passkey registered without the code does not reach the account', async () => {
  const user = await api.signUpWithEmail();
  const { attempt } = await requestCode(user.email);
  const { account } = await api.registerAndSignIn(api.createAuthenticator(), attempt);
  expect(account.id).not.toBe(user.account.id);
});

test('a code works only in the attempt that requested it', async () => {
  const { email } = await api.signUpWithEmail();
  await requestCode(email);
  const code = await api.inbox.readCode(email);
  const { body } = await api.postFromPage('/auth/recovery/verification', await api.openAttempt(), {
    email,
    code,
  });
  expect(body.error.code).toBe('email_code_expired');
});

test('a code stops working when its address is removed from the account', async () => {
  const user = await api.signUpWithEmail();
  const { submitCode } = await requestCode(user.email);
  const code = await api.inbox.readCode(user.email);
  await user.http.delete('/me/email').expect(200);
  expect((await submitCode(code)).body.error.code).toBe('email_code_expired');
});

test('an unregistered address receives no mail', async () => {
  const unregisteredEmail = generateEmail();
  const { email } = await api.signUpWithEmail();
  await requestCode(unregisteredEmail);
  await requestCode(email);
  await api.inbox.readMail(email);
  expect(api.inbox.unreadMail.map(({ to }) => to)).not.toContain(unregisteredEmail);
});

test('the reply does not wait for SMTP, so its timing reveals nothing', async () => {
  const { email } = await api.signUpWithEmail();
  const sendMail = vi.spyOn(api.services.mailer, 'sendMail');
  sendMail.mockReturnValueOnce(new Promise(() => undefined));
  expect((await requestCode(email)).response.status).toBe(204);
  await expect.poll(() => sendMail, WAIT_OPTIONS).toHaveBeenCalledOnce();
});

describe.each([
  ['a registered address', async () => (await api.signUpWithEmail()).email],
  ['an unregistered address', async () => generateEmail()],
])('%s', (_name, createEmail) => {
  test('gets five codes an hour', async () => {
    const email = await createEmail();
    const statuses = [];
    for (let count = 0; count < 6; count++)
      statuses.push((await requestCode(email)).response.status);
    expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
  });

  test('gets five guesses', async () => {
    const { submitCode } = await requestCode(await createEmail());
    const errorCodes = [];
    for (let count = 0; count < 6; count++)
      errorCodes.push((await submitCode('00000000')).body.error.code);
    expect(errorCodes).toEqual([...Array(5).fill('email_code_incorrect'), 'email_code_expired']);
  });

  test('gets the usual reply when SMTP refuses it', async () => {
    const email = await createEmail();
    api.inbox.rejections.set(email, 550);
    expect((await requestCode(email)).response.status).toBe(204);
  });
});

test('one IP address gets 30 codes an hour', async () => {
  for (let count = 0; count < 30; count++) await requestCode(generateEmail());
  expect((await requestCode(generateEmail())).response.status).toBe(429);
});
