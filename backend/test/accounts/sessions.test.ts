import { hash } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@sanwen/core';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { PRUNING_QUEUE } from '../../src/accounts/jobs';
import { generateToken } from '../../src/accounts/sessions';
import { signInTestUser } from '../support/testUser';
import { type AccountApi, generateEmail, startAccountApi } from './support/accountApi';
import { WAIT_OPTIONS } from './support/smtpInbox';

let api: AccountApi;
beforeAll(async () => {
  api = await startAccountApi();
  return api.stop;
});
beforeEach(() => api.resetRateLimits());

describe('an authorization code', () => {
  async function createPasskeyGrant() {
    return api.getAssertionGrant((await api.signUp()).authenticator);
  }

  async function getExchangeErrorCode(grant: object, path = '/auth/passkey') {
    return (await api.http.post(path).send(grant)).body.error?.code;
  }

  test('cannot be replayed', async () => {
    const grant = await createPasskeyGrant();
    await api.exchangeGrant('/auth/passkey', grant);
    expect(await getExchangeErrorCode(grant)).toBe('invalid_grant');
  });

  test('expires after 60 seconds', async () => {
    const grant = await createPasskeyGrant();
    api.advanceClock(MINUTE_MS);
    expect(await getExchangeErrorCode(grant)).toBe('invalid_grant');
  });

  test.each(['codeVerifier', 'nonce'])('is refused with another %s', async (field) => {
    const grant = await createPasskeyGrant();
    expect(await getExchangeErrorCode({ ...grant, [field]: generateToken() })).toBe(
      'invalid_grant',
    );
  });

  test('is consumed by a failed exchange', async () => {
    const grant = await createPasskeyGrant();
    await getExchangeErrorCode({ ...grant, codeVerifier: generateToken() });
    expect(await getExchangeErrorCode(grant)).toBe('invalid_grant');
  });

  test("is refused by the other method's route", async () => {
    expect(await getExchangeErrorCode(await createPasskeyGrant(), '/auth/apple')).toBe(
      'invalid_grant',
    );
  });
});

describe('a session', () => {
  test('is stored as the hash of its token', async () => {
    const { token, account } = await api.signUp();
    const { rows } = await api.services.pool.query(
      'SELECT token_hash FROM sessions WHERE user_id = $1',
      [account.id],
    );
    expect(rows).toEqual([{ token_hash: hash('sha256', token, 'buffer') }]);
  });

  test.each([
    [89, 200],
    [90, 401],
  ])('that is %i days old gets status %i', async (dayCount, expectedStatus) => {
    const user = await api.signUp();
    api.advanceClock(dayCount * DAY_MS);
    expect((await user.http.get('/me')).status).toBe(expectedStatus);
  });

  test('ends on sign-out', async () => {
    const user = await api.signUp();
    await user.http.delete('/me/session').expect(204);
    expect((await user.http.get('/me')).status).toBe(401);
  });

  test('survives a sign-out on another device', async () => {
    const user = await api.signUp();
    const otherDevice = await api.signIn(user.authenticator);
    await api.useToken(otherDevice.token).delete('/me/session').expect(204);
    expect((await user.http.get('/me')).status).toBe(200);
  });
});

test('GET /me gives the tier, its expiry and the views left', async () => {
  api.services.clock.setTime('2030-03-01T19:00:00+08:00');
  const { token, userId } = await signInTestUser(api.services, 'plus');
  expect((await api.useToken(token).get('/me')).body).toEqual({
    id: userId,
    email: null,
    appleEmail: null,
    signInMethods: [],
    createdAt: '2030-03-01T11:00:00.000Z',
    tier: 'plus',
    expiresAt: '2030-03-31T11:00:00.000Z',
    viewsLeft: 30,
    viewsResetAt: '2030-03-01T16:00:00.000Z',
  });
});

test('the pruning job deletes expired rows and keeps the others', async () => {
  const expiredUser = await api.signUp();
  await api.getAssertionGrant(expiredUser.authenticator);
  await api.postFromPage('/auth/recovery/code', await api.openAttempt(), {
    email: generateEmail(),
  });
  api.advanceClock(90 * DAY_MS);
  await signInTestUser(api.services);

  await api.services.jobQueue.send(PRUNING_QUEUE, {});

  const countRows = async () => {
    const { rows } = await api.services.pool.query(
      `SELECT (SELECT count(*) FROM sessions) AS sessions,
              (SELECT count(*) FROM sign_in_attempts) AS attempts,
              (SELECT count(*) FROM authorization_codes) AS "authorizationCodes",
              (SELECT count(*) FROM email_codes) AS "emailCodes",
              (SELECT count(*) FROM rate_limits) AS "rateLimits"`,
    );
    return rows[0];
  };
  await expect
    .poll(countRows, WAIT_OPTIONS)
    .toEqual({ sessions: 1, attempts: 0, authorizationCodes: 0, emailCodes: 0, rateLimits: 0 });
});
