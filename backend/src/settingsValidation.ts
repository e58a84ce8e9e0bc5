import { createPrivateKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';

function canSign(key: KeyObject, algorithm: 'ES256' | 'RS256'): boolean {
  if (algorithm === 'RS256') return key.asymmetricKeyType === 'rsa';
  return key.asymmetricKeyDetails?.namedCurve === 'prime256v1';
}

/** Accepts a PEM key for `algorithm`, whose line breaks are real or written as `\n`. */
export function createPrivateKeySchema(algorithm: 'ES256' | 'RS256'): z.ZodType<KeyObject, string> {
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
    .refine((key) => canSign(key, algorithm), `Expected a key for ${algorithm}`);
}

/** Returns whether `settings` has every variable of `group`. Throws when it has only some. */
export function hasSettingsGroup<Group extends z.ZodObject>(
  settings: Record<string, unknown>,
  group: Group,
): settings is z.output<Group> {
  const names = Object.keys(group.shape);
  const missingNames = names.filter((name) => settings[name] === undefined);
  if (missingNames.length > 0 && missingNames.length < names.length) {
    throw new Error(`Missing ${missingNames.join(', ')}: set all of ${names.join(', ')}, or none`);
  }
  return missingNames.length === 0;
}
