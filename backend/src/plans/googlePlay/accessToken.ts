import type { KeyObject } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@sanwen/core';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Clock } from '../../services';
import { assertSuccess, sendStoreRequest } from '../storeRequest';

const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const EXPIRY_MARGIN_MS = 5 * MINUTE_MS;

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

export interface ServiceAccount {
  email: string;
  privateKey: KeyObject;
  tokenUrl: string;
}

interface AccessToken {
  value: string;
  refreshAtMs: number;
}

async function fetchAccessToken(account: ServiceAccount, now: Date): Promise<AccessToken> {
  const assertion = await new SignJWT({ scope: PUBLISHER_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.email)
    .setAudience(account.tokenUrl)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + HOUR_MS))
    .sign(account.privateKey);
  const response = await sendStoreRequest(account.tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  assertSuccess(response);
  const token = tokenResponseSchema.parse(await response.json());
  return {
    value: token.access_token,
    refreshAtMs: now.getTime() + token.expires_in * 1000 - EXPIRY_MARGIN_MS,
  };
}

/** Returns a function that gives a Play Developer API token, cached until shortly before expiry. */
export function createAccessTokenProvider(
  account: ServiceAccount,
  clock: Clock,
): () => Promise<string> {
  let token: AccessToken | undefined;
  return async () => {
    const now = clock.now();
    if (!token || token.refreshAtMs <= now.getTime()) token = await fetchAccessToken(account, now);
    return token.value;
  };
}
