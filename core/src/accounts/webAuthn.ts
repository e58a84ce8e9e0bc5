import { z } from 'zod';

const base64UrlSchema = z.base64url().min(1);
/** WebAuthn limits a credential id to 1,023 bytes and a user handle to 64. */
const credentialIdSchema = base64UrlSchema.max(1364);
const userHandleSchema = base64UrlSchema.max(86);

const credentialSchema = z.object({
  id: credentialIdSchema,
  rawId: credentialIdSchema,
  type: z.literal('public-key'),
  clientExtensionResults: z.object({}),
});

/** The JSON form of the result of `navigator.credentials.create()`. */
export const passkeyRegistrationSchema = credentialSchema.extend({
  response: z.object({ clientDataJSON: base64UrlSchema, attestationObject: base64UrlSchema }),
});
export type PasskeyRegistration = z.infer<typeof passkeyRegistrationSchema>;

/** The JSON form of the result of `navigator.credentials.get()`. */
export const passkeyAssertionSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: base64UrlSchema,
    authenticatorData: base64UrlSchema,
    signature: base64UrlSchema,
    userHandle: userHandleSchema.optional(),
  }),
});
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;

/** The JSON form of the options of either call. The sign-in page passes them on unread. */
export const passkeyOptionsSchema: z.ZodType<{ challenge: string }> = z.looseObject({
  challenge: z.string(),
});
