import { generateKeyPairSync, hash, randomUUID } from 'node:crypto';
import { APPLE_CALLBACK_PATH } from '@sanwen/backend/accounts/apple/client';
import type { AppleOptions } from '@sanwen/backend/accounts/options';
import { parseInput } from '@sanwen/backend/http/endpointRouter';
import type { BaseServices } from '@sanwen/backend/services';
import { MINUTE_MS } from '@sanwen/core';
import express, { type RequestHandler, Router } from 'express';
import { exportJWK, generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { renderConsentPage, renderFormPost } from './appleConsentPage';

const CLIENT = { clientId: 'tw.sanwen.signin', teamId: 'DEVTEAM001', keyId: 'DEVKEY0001' };
const ID_TOKEN_KEY_ID = 'stand-in';
const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const ID_TOKEN_LIFETIME_SECONDS = 600;

const consentSchema = z.object({ email: z.string(), decision: z.enum(['allow', 'cancel']) });

/** Set through PUT /dev/apple/faults; an empty object restores normal behaviour. */
const faultsSchema = z.object({
  isUnavailable: z.boolean().default(false),
  usesUnpublishedKey: z.boolean().default(false),
  claimOverrides: z.record(z.string(), z.unknown()).default({}),
});

interface Authorization {
  email: string;
  nonce: string;
  expiresAt: number;
}

/** Serves Apple's four documented sign-in endpoints under /dev/apple, with generated keys. */
export async function mountAppleStandIn(
  devRouter: Router,
  { clock, http }: BaseServices,
): Promise<AppleOptions> {
  const baseUrl = `${http.publicUrl}/dev/apple`;
  const redirectUri = `${http.publicUrl}${APPLE_CALLBACK_PATH}`;
  const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const idTokenKeys = await generateKeyPair('RS256');
  const authorizationsByCode = new Map<string, Authorization>();
  const emailsByRefreshToken = new Map<string, string>();
  let faults = faultsSchema.parse({});

  const authorizationQuerySchema = z.object({
    client_id: z.literal(CLIENT.clientId),
    redirect_uri: z.literal(redirectUri),
    response_type: z.literal('code'),
    response_mode: z.literal('form_post'),
    state: z.string(),
    nonce: z.string(),
  });

  const authenticateClient: RequestHandler = async (request, response, next) => {
    const clientSecret = await jwtVerify(request.body?.client_secret, clientKeys.publicKey, {
      algorithms: ['ES256'],
      issuer: CLIENT.teamId,
      subject: CLIENT.clientId,
      audience: baseUrl,
      requiredClaims: ['iat', 'exp'],
      currentDate: clock.now(),
    }).catch(() => undefined);
    const isValid =
      clientSecret?.protectedHeader.kid === CLIENT.keyId &&
      request.body.client_id === CLIENT.clientId;
    if (isValid) next();
    else response.status(400).json({ error: 'invalid_client' });
  };

  async function signIdToken({ email, nonce }: Authorization): Promise<string> {
    const { privateKey } = faults.usesUnpublishedKey ? await generateKeyPair('RS256') : idTokenKeys;
    const issuedAt = Math.floor(clock.now().getTime() / 1000);
    return new SignJWT({
      iss: baseUrl,
      aud: CLIENT.clientId,
      sub: hash('sha256', email),
      iat: issuedAt,
      exp: issuedAt + ID_TOKEN_LIFETIME_SECONDS,
      nonce,
      email,
      email_verified: 'true',
      ...faults.claimOverrides,
    })
      .setProtectedHeader({ alg: 'RS256', kid: ID_TOKEN_KEY_ID })
      .sign(privateKey);
  }

  const router = Router().use(express.urlencoded());
  devRouter.use('/apple', router);

  router.put('/faults', (request, response) => {
    faults = parseInput(faultsSchema, request.body, 'body');
    response.status(204).end();
  });

  router.get('/authorized-accounts', (_request, response) => {
    response.json([...new Set(emailsByRefreshToken.values())]);
  });

  router.use('/auth', (_request, response, next) => {
    if (faults.isUnavailable) response.sendStatus(503);
    else next();
  });

  router.get('/auth/authorize', (request, response) => {
    parseInput(authorizationQuerySchema, request.query, 'query');
    response.send(renderConsentPage());
  });

  router.post('/auth/authorize', (request, response) => {
    const { state, nonce } = parseInput(authorizationQuerySchema, request.query, 'query');
    const { email, decision } = parseInput(consentSchema, request.body, 'body');
    if (decision === 'cancel') {
      response.send(renderFormPost(redirectUri, { state, error: 'user_cancelled_authorize' }));
      return;
    }
    const code = randomUUID();
    const expiresAt = clock.now().getTime() + CODE_LIFETIME_MS;
    authorizationsByCode.set(code, { email, nonce, expiresAt });
    response.send(renderFormPost(redirectUri, { state, code }));
  });

  router.post('/auth/token', authenticateClient, async ({ body }, response) => {
    const authorization = authorizationsByCode.get(body.code);
    authorizationsByCode.delete(body.code);
    const isValid =
      authorization &&
      authorization.expiresAt > clock.now().getTime() &&
      body.grant_type === 'authorization_code' &&
      body.redirect_uri === redirectUri;
    if (!isValid) {
      response.status(400).json({ error: 'invalid_grant' });
      return;
    }
    const refreshToken = randomUUID();
    emailsByRefreshToken.set(refreshToken, authorization.email);
    response.json({ id_token: await signIdToken(authorization), refresh_token: refreshToken });
  });

  router.get('/auth/keys', async (_request, response) => {
    const key = await exportJWK(idTokenKeys.publicKey);
    response.json({ keys: [{ ...key, kid: ID_TOKEN_KEY_ID, alg: 'RS256', use: 'sig' }] });
  });

  router.post('/auth/revoke', authenticateClient, ({ body }, response) => {
    emailsByRefreshToken.delete(body.token);
    response.end();
  });

  return { ...CLIENT, baseUrl, privateKey: clientKeys.privateKey };
}
