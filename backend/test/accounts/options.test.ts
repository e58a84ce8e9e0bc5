import { generateKeyPairSync } from 'node:crypto';
import { expect, test } from 'vitest';
import { createAccountOptions } from '../../src/accounts/options';

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const PEM = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
const APPLE_SETTINGS = {
  APPLE_SIGN_IN_CLIENT_ID: 'tw.sanwen.signin',
  APPLE_SIGN_IN_TEAM_ID: 'TEAM',
  APPLE_SIGN_IN_KEY_ID: 'KEY',
  APPLE_SIGN_IN_PRIVATE_KEY: PEM,
};

test('Apple is off when its settings are absent or empty', () => {
  expect(createAccountOptions({ APPLE_SIGN_IN_KEY_ID: '' }).apple).toBeUndefined();
});

test('complete settings point at Apple', () => {
  expect(createAccountOptions(APPLE_SETTINGS).apple).toMatchObject({
    baseUrl: 'https://appleid.apple.com',
    clientId: 'tw.sanwen.signin',
    teamId: 'TEAM',
    keyId: 'KEY',
  });
});

test('partial settings are refused by name', () => {
  expect(() =>
    createAccountOptions({ ...APPLE_SETTINGS, APPLE_SIGN_IN_TEAM_ID: undefined }),
  ).toThrow('missing APPLE_SIGN_IN_TEAM_ID');
});

test('a private key on one line is accepted', () => {
  const settings = { ...APPLE_SETTINGS, APPLE_SIGN_IN_PRIVATE_KEY: PEM.replaceAll('\n', '\\n') };
  expect(createAccountOptions(settings).apple!.privateKey.equals(privateKey)).toBe(true);
});

test('a malformed private key is refused by name', () => {
  expect(() =>
    createAccountOptions({ ...APPLE_SETTINGS, APPLE_SIGN_IN_PRIVATE_KEY: 'key.p8' }),
  ).toThrow('APPLE_SIGN_IN_PRIVATE_KEY must be a P-256 private key');
});
