import { MINUTE_MS } from '@sanwen/core';
import { createRemoteJWKSet, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { BaseServices } from '../../services';
import type { AppleOptions } from '../options';
import { hashToken } from '../sessions';

export const APPLE_CALLBACK_PATH = '/auth/apple/callback';

const REQUEST_TIMEOUT_MS = 10_000;
const CLIENT_SECRET_LIFETIME_MS = 5 * MINUTE_MS;

const tokenReplySchema = z.object({ id_token: z.string(), refresh_token: z.string().optional() });
const errorReplySchema = z.object({ error: z.string() });
const idTokenSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string(),
  email: z.string().nullish(),
});

export interface AppleIdentity {
  subject: string;
  email?: string | null;
  refreshToken?: string;
}

export interface AppleClient {
  createAuthorizationUrl(attemptToken: string, appNonce: string): string;
  /** Exchanges Apple's `code`, and verifies that the ID token was issued for this attempt. */
  exchangeCode(code: string, attemptToken: string, appNonce: string): Promise<AppleIdentity>;
  revokeToken(refreshToken: string): Promise<void>;
}

/** Includes the attempt token, so that a code cannot be used in an attempt with a copied nonce. */
function deriveNonce(attemptToken: string, appNonce: string): string {
  return hashToken(`${attemptToken}.${appNonce}`).toString('base64url');
}

export function createAppleClient(
  { clock, http }: BaseServices,
  { baseUrl, clientId, teamId, keyId, privateKey }: AppleOptions,
): AppleClient {
  const redirectUri = `${http.publicUrl}${APPLE_CALLBACK_PATH}`;
  const publicKeys = createRemoteJWKSet(new URL(`${baseUrl}/auth/keys`));

  function signClientSecret(): Promise<string> {
    const now = clock.now();
    return new SignJWT({ iss: teamId, sub: clientId, aud: baseUrl })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt(now)
      .setExpirationTime(new Date(now.getTime() + CLIENT_SECRET_LIFETIME_MS))
      .sign(privateKey);
  }

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const credentials = { client_id: clientId, client_secret: await signClientSecret() };
    const response = await fetch(`${baseUrl}${path}`, {
      method: 'POST',
      body: new URLSearchParams({ ...credentials, ...fields }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) return response;
    const reply = errorReplySchema.safeParse(await response.json().catch(() => undefined));
    throw new Error(`Apple ${path} failed: status=${response.status}, error=${reply.data?.error}`);
  }

  return {
    createAuthorizationUrl(attemptToken, appNonce) {
      const query = new URLSearchParams({
        client_id: clientId,
        redirect_uri: redirectUri,
        response_type: 'code',
        response_mode: 'form_post',
        scope: 'email',
        state: attemptToken,
        nonce: deriveNonce(attemptToken, appNonce),
      });
      return `${baseUrl}/auth/authorize?${query}`;
    },

    async exchangeCode(code, attemptToken, appNonce) {
      const response = await postForm('/auth/token', {
        grant_type: 'authorization_code',
        code,
        redirect_uri: redirectUri,
      });
      const tokens = tokenReplySchema.parse(await response.json());
      const { payload } = await jwtVerify(tokens.id_token, publicKeys, {
        algorithms: ['RS256'],
        issuer: baseUrl,
        audience: clientId,
        currentDate: clock.now(),
      });
      const claims = idTokenSchema.parse(payload);
      if (claims.nonce !== deriveNonce(attemptToken, appNonce)) {
        throw new Error('The "nonce" claim of the ID token belongs to another sign-in attempt');
      }
      return { subject: claims.sub, email: claims.email, refreshToken: tokens.refresh_token };
    },

    async revokeToken(refreshToken) {
      await postForm('/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
    },
  };
}
