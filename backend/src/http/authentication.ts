import { timingSafeEqual } from 'node:crypto';
import type { Request } from 'express';
import { findSession, hashToken, type Session } from '../accounts/sessions';
import type { BaseServices } from '../services';
import { ApiError } from './apiError';

export function readBearerToken(request: Request): string {
  const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!token) throw new ApiError('unauthorized', 'The Authorization header has no bearer token');
  return token;
}

export async function authenticateUser(
  { pool, clock }: BaseServices,
  request: Request,
): Promise<Session> {
  const session = await findSession(pool, readBearerToken(request), clock.now());
  if (!session) throw new ApiError('unauthorized', 'The session token is unknown or expired');
  return session;
}

export function authenticateOperator({ http }: BaseServices, request: Request): void {
  const token = readBearerToken(request);
  if (!http.adminSecret || !timingSafeEqual(hashToken(token), hashToken(http.adminSecret))) {
    throw new ApiError('unauthorized', 'The bearer token is not the admin secret');
  }
}
