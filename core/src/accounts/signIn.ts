import { z } from 'zod';

export const SIGN_IN_PAGE_PATH = '/auth/authorize';
export const SIGN_IN_REDIRECT_PATH = 'auth-callback';
export const SIGN_IN_REDIRECT_URI = `tw.sanwen.app://${SIGN_IN_REDIRECT_PATH}`;

export const signInMethodSchema = z.enum(['passkey', 'apple']);
export type SignInMethod = z.infer<typeof signInMethodSchema>;

/** `recover` replaces a lost passkey. `reauthenticate` renews a session and creates no account. */
export const signInIntentSchema = z.enum(['sign_in', 'recover', 'reauthenticate']);
export type SignInIntent = z.infer<typeof signInIntentSchema>;

function createUrlSafeSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .min(minLength)
    .max(maxLength)
    .regex(/^[\w.~-]*$/, 'Expected only URL-safe characters');
}

/** 32 bytes in base64url. */
export const randomTokenSchema = createUrlSafeSchema(43, 43);

/** The query of the sign-in page: an OAuth 2.0 authorization request with PKCE (RFC 7636). */
export const authorizationRequestSchema = z
  .object({
    method: signInMethodSchema,
    intent: signInIntentSchema.default('sign_in'),
    redirect_uri: z.string().max(200),
    state: createUrlSafeSchema(10, 128),
    nonce: createUrlSafeSchema(16, 128),
    code_challenge: randomTokenSchema,
    code_challenge_method: z.literal('S256'),
    /** The language that the page opens in. */
    ui_locales: z.enum(['zh-TW', 'en']).catch('zh-TW'),
  })
  .refine(({ method, intent }) => intent !== 'recover' || method === 'passkey', {
    path: ['intent'],
    message: 'Expected method=passkey with intent=recover',
  });
export type AuthorizationRequest = z.infer<typeof authorizationRequestSchema>;

/** The authorization code, with the secrets that prove which app requested it. */
export const authorizationGrantSchema = z.object({
  code: randomTokenSchema,
  codeVerifier: createUrlSafeSchema(43, 128),
  nonce: createUrlSafeSchema(16, 128),
});
export type AuthorizationGrant = z.infer<typeof authorizationGrantSchema>;
