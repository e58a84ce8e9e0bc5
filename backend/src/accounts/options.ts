import type { KeyObject } from 'node:crypto';
import { SIGN_IN_REDIRECT_URI } from '@sanwen/core';
import { z } from 'zod';
import { createPrivateKeySchema, hasSettingsGroup } from '../settingsValidation';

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

const appleSettingsSchema = z.object({
  APPLE_SIGN_IN_CLIENT_ID: z.string().min(1),
  APPLE_SIGN_IN_TEAM_ID: z.string().min(1),
  APPLE_SIGN_IN_KEY_ID: z.string().min(1),
  APPLE_SIGN_IN_PRIVATE_KEY: createPrivateKeySchema('ES256'),
});

/** The environment variables of this area. */
export const accountSettingsSchema = appleSettingsSchema.partial();
type AccountSettings = z.output<typeof accountSettingsSchema>;

function createAppleOptions(settings: AccountSettings): AppleOptions | undefined {
  if (!hasSettingsGroup(settings, appleSettingsSchema)) return undefined;
  return {
    baseUrl: 'https://appleid.apple.com',
    clientId: settings.APPLE_SIGN_IN_CLIENT_ID,
    teamId: settings.APPLE_SIGN_IN_TEAM_ID,
    keyId: settings.APPLE_SIGN_IN_KEY_ID,
    privateKey: settings.APPLE_SIGN_IN_PRIVATE_KEY,
  };
}

export function createAccountOptions(settings: AccountSettings): AccountOptions {
  return {
    isRedirectUriAllowed: (redirectUri) => redirectUri === SIGN_IN_REDIRECT_URI,
    apple: createAppleOptions(settings),
  };
}
