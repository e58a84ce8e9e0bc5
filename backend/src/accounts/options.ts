import { createPrivateKey, type KeyObject } from 'node:crypto';
import { SIGN_IN_REDIRECT_URI } from '@sanwen/core';
import { z } from 'zod';

const APPLE_BASE_URL = 'https://appleid.apple.com';

export interface AppleOptions {
  /** The prefix of Apple's endpoints, and the issuer of its ID tokens. */
  baseUrl: string;
  /** The Services ID. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

export interface AccountOptions {
  isRedirectUriAllowed(redirectUri: string): boolean;
  /** Without it, the server offers passkeys only. */
  apple?: AppleOptions;
}

/** The environment variables of this area. Set all four or none. */
export const accountSettingsSchema = z.object({
  APPLE_SIGN_IN_CLIENT_ID: z.string().optional(),
  APPLE_SIGN_IN_TEAM_ID: z.string().optional(),
  APPLE_SIGN_IN_KEY_ID: z.string().optional(),
  APPLE_SIGN_IN_PRIVATE_KEY: z.string().optional(),
});
type AccountSettings = z.output<typeof accountSettingsSchema>;

/** Accepts `\n` for a line break, since an environment file keeps a value on one line. */
function parseApplePrivateKey(pem: string): KeyObject {
  try {
    const privateKey = createPrivateKey(pem.replaceAll('\\n', '\n'));
    const curve = privateKey.asymmetricKeyDetails?.namedCurve;
    if (curve !== 'prime256v1') throw new Error(`Unexpected curve: ${curve}`);
    return privateKey;
  } catch (cause) {
    throw new Error('APPLE_SIGN_IN_PRIVATE_KEY must be a P-256 private key in PEM form', { cause });
  }
}

function createAppleOptions(settings: AccountSettings): AppleOptions | undefined {
  const {
    APPLE_SIGN_IN_CLIENT_ID: clientId,
    APPLE_SIGN_IN_TEAM_ID: teamId,
    APPLE_SIGN_IN_KEY_ID: keyId,
    APPLE_SIGN_IN_PRIVATE_KEY: pem,
  } = settings;
  if (clientId && teamId && keyId && pem) {
    const privateKey = parseApplePrivateKey(pem);
    return { baseUrl: APPLE_BASE_URL, clientId, teamId, keyId, privateKey };
  }

  const names = accountSettingsSchema.keyof().options;
  const missingNames = names.filter((name) => !settings[name]);
  if (missingNames.length === names.length) return undefined;
  throw new Error(`Sign in with Apple is partly configured: missing ${missingNames.join(', ')}`);
}

export function createAccountOptions(settings: AccountSettings): AccountOptions {
  return {
    isRedirectUriAllowed: (redirectUri) => redirectUri === SIGN_IN_REDIRECT_URI,
    apple: createAppleOptions(settings),
  };
}
