import { generateKeyPairSync } from 'node:crypto';
import { expect, test } from 'vitest';
import { accountSettingsSchema, createAccountOptions } from '../../src/accounts/options';

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const APPLE_SETTINGS = {
  APPLE_SIGN_IN_CLIENT_ID: 'tw.sanwen.signin',
  APPLE_SIGN_IN_TEAM_ID: 'TEAM',
  APPLE_SIGN_IN_KEY_ID: 'KEY',
  APPLE_SIGN_IN_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

function parseAppleOptions(environment: object) {
  return createAccountOptions(accountSettingsSchema.parse(environment)).apple;
}

test('Apple is off when its settings are absent', () => {
  expect(parseAppleOptions({})).toBeUndefined();
});

test('complete settings point at Apple', () => {
  expect(parseAppleOptions(APPLE_SETTINGS)).toMatchObject({
    baseUrl: 'https://appleid.apple.com',
    clientId: 'tw.sanwen.signin',
    teamId: 'TEAM',
    keyId: 'KEY',
  });
});

test('partial settings are refused by name', () => {
  expect(() => parseAppleOptions({ ...APPLE_SETTINGS, APPLE_SIGN_IN_TEAM_ID: undefined })).toThrow(
    'Missing APPLE_SIGN_IN_TEAM_ID',
  );
});

test('a malformed private key is refused by name', () => {
  expect(() =>
    parseAppleOptions({ ...APPLE_SETTINGS, APPLE_SIGN_IN_PRIVATE_KEY: 'key.p8' }),
  ).toThrow('APPLE_SIGN_IN_PRIVATE_KEY');
});
