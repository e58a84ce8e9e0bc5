import { createPrivateKey, type KeyObject, X509Certificate } from 'node:crypto';
import { z } from 'zod';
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

/** Accepts a PEM key whose line breaks are real or written as `\n`. */
function createPrivateKeySchema(keyType: 'ec' | 'rsa'): z.ZodType<KeyObject, string> {
  return z
    .string()
    .transform((pem, context) => {
      try {
        return createPrivateKey(pem.replaceAll('\\n', '\n'));
      } catch {
        context.addIssue('Expected a private key in PEM format');
        return z.NEVER;
      }
    })
    .refine((key) => key.asymmetricKeyType === keyType, `Expected a key of type "${keyType}"`);
}

const appIdentifierSchema = z.string().regex(/^[\w.-]+$/, 'Expected a reverse-domain identifier');

const appStoreSettingsSchema = z.object({
  APP_STORE_BUNDLE_ID: appIdentifierSchema,
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string().min(1),
  APP_STORE_KEY_ID: z.string().min(1),
  APP_STORE_PRIVATE_KEY: createPrivateKeySchema('ec'),
});

const googlePlaySettingsSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: appIdentifierSchema,
  GOOGLE_PLAY_CLIENT_EMAIL: z.email(),
  GOOGLE_PLAY_PRIVATE_KEY: createPrivateKeySchema('rsa'),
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

/** Returns whether every variable of `group` is set. Throws when only some are. */
function hasGroup<Group extends z.ZodObject>(
  settings: PlanSettings,
  group: Group,
): settings is PlanSettings & z.output<Group> {
  const names = Object.keys(group.shape) as (keyof PlanSettings)[];
  const missingNames = names.filter((name) => settings[name] === undefined);
  if (missingNames.length > 0 && missingNames.length < names.length) {
    throw new Error(`Missing ${missingNames.join(', ')}: set all of ${names.join(', ')}, or none`);
  }
  return missingNames.length === 0;
}

export function createPlanOptions(settings: PlanSettings): PlanOptions {
  const options: PlanOptions = { sandboxUserIds: settings.STORE_SANDBOX_USER_IDS };
  if (hasGroup(settings, appStoreSettingsSchema)) {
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
  if (hasGroup(settings, googlePlaySettingsSchema)) {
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
