import { MINUTE_MS } from '@sanwen/core';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { type AccountApi, generateEmail, startAccountApi } from './support/accountApi';

let api: AccountApi;
beforeAll(async () => {
  api = await startAccountApi();
  return api.stop;
});
beforeEach(() => api.resetRateLimits());

async function signUpAndRequestCode() {
  const user = await api.signUp();
  const email = generateEmail();
  await user.http.post('/me/email/code').send({ email }).expect(204);
  const code = await api.inbox.readCode(email);
  return {
    user,
    email,
    code,
    incorrectCode: code === '00000000' ? '11111111' : '00000000',
    submitCode: (guess: string) => user.http.post('/me/email').send({ email, code: guess }),
  };
}

describe('confirmation', () => {
  test('sets the address once the code is entered', async () => {
    const { email, code, submitCode } = await signUpAndRequestCode();
    expect((await submitCode(code)).body.email).toBe(email);
  });

  test('leaves the address unset until then', async () => {
    const { user } = await signUpAndRequestCode();
    expect((await user.http.get('/me')).body.email).toBeNull();
  });

  test('mails the code in Chinese and English', async () => {
    const user = await api.signUp();
    await user.http.post('/me/email/code').send({ email: ' Ｍei＠Example.com ' });
    const mail = await api.inbox.readMail('mei@example.com');
    expect(mail.subject).toBe('三問聯絡信箱驗證碼 | Confirm your Sanwen contact e-mail');
    expect(mail.text).toMatch(/你的驗證碼：(\d{8}).*Your code: \1/s);
  });

  test('accepts the code on the fifth guess', async () => {
    const { code, incorrectCode, submitCode } = await signUpAndRequestCode();
    for (let count = 0; count < 4; count++) await submitCode(incorrectCode);
    expect((await submitCode(code)).status).toBe(200);
  });

  test('refuses the code after five incorrect guesses', async () => {
    const { code, incorrectCode, submitCode } = await signUpAndRequestCode();
    for (let count = 0; count < 5; count++) await submitCode(incorrectCode);
    expect((await submitCode(code)).body.error.code).toBe('email_code_expired');
  });

  test('evaluates only five of many simultaneous guesses', async () => {
    const { incorrectCode, submitCode } = await signUpAndRequestCode();
    const responses = await Promise.all(Array.from({ length: 9 }, () => submitCode(incorrectCode)));
    expect(responses.filter(({ body }) => body.error.code === 'email_code_incorrect')).toHaveLength(
      5,
    );
  });

  test('refuses the code after 10 minutes', async () => {
    const { code, submitCode } = await signUpAndRequestCode();
    api.advanceClock(10 * MINUTE_MS);
    expect((await submitCode(code)).body.error.code).toBe('email_code_expired');
  });

  test('refuses a used code', async () => {
    const { code, submitCode } = await signUpAndRequestCode();
    await submitCode(code).expect(200);
    expect((await submitCode(code)).body.error.code).toBe('email_code_expired');
  });

  test('refuses the code for another address', async () => {
    const { user, code } = await signUpAndRequestCode();
    const { body } = await user.http.post('/me/email').send({ email: generateEmail(), code });
    expect(body.error.code).toBe('email_code_incorrect');
  });

  test('refuses the code from another user', async () => {
    const { email, code } = await signUpAndRequestCode();
    const otherUser = await api.signUp();
    const { body } = await otherUser.http.post('/me/email').send({ email, code });
    expect(body.error.code).toBe('email_code_expired');
  });

  test("reports another account's address only after the correct code", async () => {
    const { email } = await api.signUpWithEmail();
    const { body } = await api.confirmEmail((await api.signUp()).token, email);
    expect(body.error.code).toBe('email_in_use');
  });

  test.each([
    [550, 'email_rejected'],
    [451, 'email_not_sent'],
  ])('reports SMTP status %i as %s', async (smtpStatus, expectedCode) => {
    const user = await api.signUp();
    const email = generateEmail();
    api.inbox.rejections.set(email, smtpStatus);
    const { body } = await user.http.post('/me/email/code').send({ email });
    expect(body.error.code).toBe(expectedCode);
  });
});

describe('the previous address', () => {
  test('is told of a change', async () => {
    const user = await api.signUpWithEmail();
    await api.confirmEmail(user.token, generateEmail());
    expect((await api.inbox.readMail(user.email)).subject).toContain('e-mail was changed');
  });

  test('is told of its removal', async () => {
    const user = await api.signUpWithEmail();
    expect((await user.http.delete('/me/email')).body.email).toBeNull();
    expect((await api.inbox.readMail(user.email)).subject).toContain('e-mail was changed');
  });
});

describe('a session older than 10 minutes', () => {
  async function createStaleSession() {
    const user = await api.signUp();
    api.advanceClock(11 * MINUTE_MS);
    return {
      ...user,
      requestCode: () => user.http.post('/me/email/code').send({ email: generateEmail() }),
    };
  }

  test('cannot request a code', async () => {
    const user = await createStaleSession();
    expect((await user.requestCode()).body.error.code).toBe('fresh_sign_in_required');
  });

  test('cannot remove the address', async () => {
    const user = await createStaleSession();
    expect((await user.http.delete('/me/email')).body.error.code).toBe('fresh_sign_in_required');
  });

  test('can request a code after reauthenticating', async () => {
    const user = await createStaleSession();
    const grant = await api.getAssertionGrant(user.authenticator);
    await user.http.post('/me/reauthentication').send({ ...grant, method: 'passkey' });
    expect((await user.requestCode()).status).toBe(204);
  });

  test("cannot reauthenticate with another account's passkey", async () => {
    const user = await createStaleSession();
    const grant = await api.getAssertionGrant((await api.signUp()).authenticator);
    const { body } = await user.http
      .post('/me/reauthentication')
      .send({ ...grant, method: 'passkey' });
    expect(body.error.code).toBe('account_mismatch');
  });

  test('stays stale when the user signs in on another device', async () => {
    const user = await createStaleSession();
    await api.signIn(user.authenticator);
    expect((await user.requestCode()).body.error.code).toBe('fresh_sign_in_required');
  });
});

describe('code requests', () => {
  const FIVE_THEN_LIMITED = [204, 204, 204, 204, 204, 429];

  test('are limited per account', async () => {
    const user = await api.signUp();
    const statuses = [];
    for (let count = 0; count < 6; count++) {
      statuses.push(
        (await user.http.post('/me/email/code').send({ email: generateEmail() })).status,
      );
    }
    expect(statuses).toEqual(FIVE_THEN_LIMITED);
  });

  test('are limited per address, across accounts', async () => {
    const email = generateEmail();
    const statuses = [];
    for (let count = 0; count < 6; count++) {
      const user = await api.signUp();
      statuses.push((await user.http.post('/me/email/code').send({ email })).status);
    }
    expect(statuses).toEqual(FIVE_THEN_LIMITED);
  });
});
