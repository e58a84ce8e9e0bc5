import { MINUTE_MS } from '@sanwen/core';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { type AccountApi, startAccountApi } from './support/accountApi';
import type { CeremonyOverrides } from './support/softwareAuthenticator';

let api: AccountApi;
beforeAll(async () => {
  api = await startAccountApi();
  return api.stop;
});
beforeEach(() => api.resetRateLimits());

const INVALID_CEREMONIES: [string, CeremonyOverrides][] = [
  ['another origin', { origin: 'https://example.com' }],
  ['another RP ID', { rpId: 'example.com' }],
  ['another challenge', { challenge: 'b3RoZXI' }],
  ['no user verification', { isUserVerified: false }],
];

describe('registration', () => {
  test('creates a free account', async () => {
    const { account } = await api.signUp();
    expect(account).toMatchObject({ tier: 'free', viewsLeft: 3, signInMethods: ['passkey'] });
  });

  test('redirects to the app with a code and the state', async () => {
    const attempt = await api.openAttempt();
    const { body } = await api.registerPasskey(attempt, api.createAuthenticator());
    expect(body.redirectUrl).toMatch(
      new RegExp(`^tw.sanwen.app://auth-callback\\?code=[\\w-]{43}&state=${attempt.state}$`),
    );
  });

  test.each(INVALID_CEREMONIES)('is refused with %s', async (_name, overrides) => {
    const { body } = await api.registerPasskey(
      await api.openAttempt(),
      api.createAuthenticator(),
      overrides,
    );
    expect(body.error.code).toBe('passkey_invalid');
  });

  test('is refused with an attestation format that needs certificates', async () => {
    const { body } = await api.registerPasskey(await api.openAttempt(), api.createAuthenticator(), {
      attestationFormat: 'android-key',
    });
    expect(body.error.message).toBe('Expected no attestation, or self attestation');
  });

  test("is refused with another account's credential id", async () => {
    const { authenticator } = await api.signUp();
    const duplicate = api.createAuthenticator(authenticator.credentialId);
    const { body } = await api.registerPasskey(await api.openAttempt(), duplicate);
    expect(body.error.message).toBe('credential.id is already registered');
  });

  test('is refused while reauthenticating', async () => {
    const attempt = await api.openAttempt({ intent: 'reauthenticate' });
    const { body } = await api.postFromPage('/auth/passkey/registration-options', attempt);
    expect(body.error.code).toBe('forbidden');
  });

  test('is limited to 20 an hour per IP address', async () => {
    for (let count = 0; count < 20; count++) await api.signUp();
    const response = await api.registerPasskey(await api.openAttempt(), api.createAuthenticator());
    expect(response.status).toBe(429);
  });
});

describe('assertion', () => {
  test('signs in to the account that registered the passkey', async () => {
    const user = await api.signUp();
    const { account } = await api.signIn(user.authenticator);
    expect(account.id).toBe(user.account.id);
  });

  test.each(INVALID_CEREMONIES)('is refused with %s', async (_name, overrides) => {
    const { authenticator } = await api.signUp();
    const { body } = await api.assertPasskey(await api.openAttempt(), authenticator, overrides);
    expect(body.error.code).toBe('passkey_invalid');
  });

  test('is refused when another key signed it', async () => {
    const { authenticator } = await api.signUp();
    const otherKey = api.createAuthenticator(authenticator.credentialId);
    const { body } = await api.assertPasskey(await api.openAttempt(), otherKey);
    expect(body.error.code).toBe('passkey_invalid');
  });

  test('is refused when the signature counter goes back', async () => {
    const { authenticator } = await api.signUp();
    await api.assertPasskey(await api.openAttempt(), authenticator, { counter: 5 });
    const { body } = await api.assertPasskey(await api.openAttempt(), authenticator, {
      counter: 4,
    });
    expect(body.error.code).toBe('passkey_invalid');
  });

  test('is accepted once when sent several times at once', async () => {
    const { authenticator } = await api.signUp();
    const attempt = await api.openAttempt();
    const options = await api.postFromPage('/auth/passkey/assertion-options', attempt);
    const credential = authenticator.createAssertion(options.body);
    const responses = await Promise.all(
      [1, 2, 3].map(() => api.postFromPage('/auth/passkey/assertion', attempt, { credential })),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test('consumes its challenge even when it fails', async () => {
    const { authenticator } = await api.signUp();
    const attempt = await api.openAttempt();
    const options = await api.postFromPage('/auth/passkey/assertion-options', attempt);
    await api.postFromPage('/auth/passkey/assertion', attempt, {
      credential: authenticator.createAssertion(options.body, { isUserVerified: false }),
    });
    const { body } = await api.postFromPage('/auth/passkey/assertion', attempt, {
      credential: authenticator.createAssertion(options.body),
    });
    expect(body.error.message).toBe('The sign-in attempt has no unused challenge');
  });
});

test('a sign-in attempt expires after 20 minutes', async () => {
  const attempt = await api.openAttempt();
  api.advanceClock(20 * MINUTE_MS);
  const { body } = await api.postFromPage('/auth/passkey/assertion-options', attempt);
  expect(body.error.code).toBe('sign_in_expired');
});

describe("a deleted account's passkey", () => {
  async function assertDeletedPasskey() {
    const user = await api.signUp();
    await user.http.delete('/me').expect(204);
    const attempt = await api.openAttempt();
    return { user, attempt, response: await api.assertPasskey(attempt, user.authenticator) };
  }

  test('is reported as unknown', async () => {
    const { response } = await assertDeletedPasskey();
    expect(response.body.error.code).toBe('passkey_unknown');
  });

  test('leads to a new account in the same attempt', async () => {
    const { user, attempt } = await assertDeletedPasskey();
    const { account } = await api.registerAndSignIn(api.createAuthenticator(), attempt);
    expect(account.id).not.toBe(user.account.id);
  });

  test('passes its user handle on, so that the new passkey overwrites it', async () => {
    const { user, attempt } = await assertDeletedPasskey();
    const options = await api.postFromPage('/auth/passkey/registration-options', attempt);
    expect(options.body.user.id).toBe(user.authenticator.getUserHandle());
  });
});
