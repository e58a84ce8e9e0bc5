import { generateKeyPairSync } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { verifySignedData } from '../../src/plans/appStore/signedData';
import { createPlanOptions, planSettingsSchema } from '../../src/plans/options';
import { generateCertificateChain } from './certificateChain';

const PEM_FORMAT = { type: 'pkcs8', format: 'pem' } as const;
const EC_KEY = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey;
const RSA_KEY = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;

const APP_STORE_SETTINGS = {
  APP_STORE_BUNDLE_ID: 'com.example.sanwen',
  APP_STORE_APP_ID: '1234567890',
  APP_STORE_ISSUER_ID: 'issuer',
  APP_STORE_KEY_ID: 'key',
  APP_STORE_PRIVATE_KEY: EC_KEY.export(PEM_FORMAT),
};

function readOptions(environment: object) {
  return createPlanOptions(planSettingsSchema.parse(environment));
}

describe('production store settings', () => {
  it('enable no store and no sandbox account by default', () => {
    expect(readOptions({})).toEqual({ sandboxUserIds: [] });
  });

  it('pin Apple Root CA - G3', () => {
    const { rootCertificate } = readOptions(APP_STORE_SETTINGS).appStore!;
    expect(rootCertificate.fingerprint256.replaceAll(':', '').toLowerCase()).toBe(
      '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179',
    );
  });

  it('do not trust a transaction signed with a generated chain', async () => {
    const { rootCertificate } = readOptions(APP_STORE_SETTINGS).appStore!;
    const jws = await (await generateCertificateChain()).signPayload({ signedDate: Date.now() });
    await expect(verifySignedData(jws, rootCertificate)).rejects.toThrow('pinned root');
  });

  it('name the variable that an incomplete group lacks', () => {
    expect(() => readOptions({ ...APP_STORE_SETTINGS, APP_STORE_KEY_ID: undefined })).toThrow(
      'Missing APP_STORE_KEY_ID:',
    );
  });

  it('accept a private key with escaped line breaks', () => {
    const { googlePlay } = readOptions({
      GOOGLE_PLAY_PACKAGE_NAME: 'com.example.sanwen',
      GOOGLE_PLAY_CLIENT_EMAIL: 'api@example.com',
      GOOGLE_PLAY_PRIVATE_KEY: RSA_KEY.export(PEM_FORMAT).toString().replaceAll('\n', '\\n'),
      GOOGLE_PLAY_PUSH_EMAIL: 'push@example.com',
    });
    expect(googlePlay!.serviceAccount.privateKey.equals(RSA_KEY)).toBe(true);
  });

  it.each([
    ['text that is not PEM', 'not a key', 'PEM format'],
    ['a key of the wrong type', RSA_KEY.export(PEM_FORMAT), 'Expected a key for ES256'],
  ])('refuse %s as a private key', (_name, key, expectedMessage) => {
    const environment = { ...APP_STORE_SETTINGS, APP_STORE_PRIVATE_KEY: key };
    expect(() => readOptions(environment)).toThrow(expectedMessage);
  });

  it('read sandbox accounts from a comma-separated list in either letter case', () => {
    const userIds = [crypto.randomUUID(), crypto.randomUUID()];
    const environment = { STORE_SANDBOX_USER_IDS: userIds.join(', ').toUpperCase() };
    expect(readOptions(environment).sandboxUserIds).toEqual(userIds);
  });

  it('refuse a sandbox account that is not a user id', () => {
    expect(() => readOptions({ STORE_SANDBOX_USER_IDS: '*' })).toThrow('Invalid UUID');
  });
});
