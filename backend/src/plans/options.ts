import { X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { createPrivateKeySchema, hasSettingsGroup } from '../settingsValidation';
import type { AppStoreOptions } from './appStore/appStore';
import { APPLE_ROOT_CERTIFICATE_PEM } from './appStore/rootCertificate';
import type { GooglePlayOptions } from './googlePlay/googlePlay';

export interface PlanOptions {
  /** Receipts of a store without options are refused. */
  appStore?: AppStoreOptions;
  googlePlay?: GooglePlayOptions;
  /** The accounts that may use sandbox purchases, such as the ones for store review. */
  sandboxUserIds: string[];
}

const appIdentifierSchema = z.string().regex(/^[\w.-]+$/, 'Expected a reverse-domain identifier');

const appStoreSettingsSchema = z.object({
  APP_STORE_BUNDLE_ID: appIdentifierSchema,
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string().min(1),
  APP_STORE_KEY_ID: z.string().min(1),
  APP_STORE_PRIVATE_KEY: createPrivateKeySchema('ES256'),
});

const googlePlaySettingsSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: appIdentifierSchema,
  GOOGLE_PLAY_CLIENT_EMAIL: z.email(),
  GOOGLE_PLAY_PRIVATE_KEY: createPrivateKeySchema('RS256'),
  GOOGLE_PLAY_PUSH_EMAIL: z.email(),
});

/** The environment variables of this area. */
export const planSettingsSchema = z.object({
  ...appStoreSettingsSchema.partial().shape,
  ...googlePlaySettingsSchema.partial().shape,
  STORE_SANDBOX_USER_IDS: z
    .string()
    .toLowerCase()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(z.uuid()))
    .default([]),
});
type PlanSettings = z.output<typeof planSettingsSchema>;

export function createPlanOptions(settings: PlanSettings): PlanOptions {
  const options: PlanOptions = { sandboxUserIds: settings.STORE_SANDBOX_USER_IDS };
  if (hasSettingsGroup(settings, appStoreSettingsSchema)) {
    options.appStore = {
      bundleId: settings.APP_STORE_BUNDLE_ID,
      appAppleId: settings.APP_STORE_APP_ID,
      issuerId: settings.APP_STORE_ISSUER_ID,
      keyId: settings.APP_STORE_KEY_ID,
      privateKey: settings.APP_STORE_PRIVATE_KEY,
      rootCertificate: new X509Certificate(APPLE_ROOT_CERTIFICATE_PEM),
      productionApiUrl: 'https://api.storekit.apple.com',
      sandboxApiUrl: 'https://api.storekit-sandbox.apple.com',
    };
  }
  if (hasSettingsGroup(settings, googlePlaySettingsSchema)) {
    options.googlePlay = {
      packageName: settings.GOOGLE_PLAY_PACKAGE_NAME,
      serviceAccount: {
        email: settings.GOOGLE_PLAY_CLIENT_EMAIL,
        privateKey: settings.GOOGLE_PLAY_PRIVATE_KEY,
        tokenUrl: 'https://oauth2.googleapis.com/token',
      },
      pushAccountEmail: settings.GOOGLE_PLAY_PUSH_EMAIL,
      apiUrl: 'https://androidpublisher.googleapis.com',
      jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    };
  }
  return options;
}
