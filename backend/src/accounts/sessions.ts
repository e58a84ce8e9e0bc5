import { hash, randomBytes } from 'node:crypto';
import { DAY_MS, type Tier } from '@sanwen/core';
import type { Queryable } from '../database/pool';

const SESSION_LIFETIME_MS = 90 * DAY_MS;

export interface Session {
  userId: string;
  signedInAt: Date;
  /** The highest tier with an unexpired entitlement. */
  tier: Tier;
  tierExpiresAt: Date | null;
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<string> {
  const token = generateToken();
  await database.query(
    'INSERT INTO sessions (token_hash, user_id, signed_in_at, expires_at) VALUES ($1, $2, $3, $4)',
    [hashToken(token), userId, now, new Date(now.getTime() + SESSION_LIFETIME_MS)],
  );
  return token;
}

export async function findSession(
  database: Queryable,
  token: string,
  now: Date,
): Promise<Session | undefined> {
  const result = await database.query<Session>({
    name: 'find-session',
    text: `SELECT sessions.user_id AS "userId", sessions.signed_in_at AS "signedInAt",
                  coalesce(best.tier::text, 'free') AS tier, best.expires_at AS "tierExpiresAt"
           FROM sessions
           LEFT JOIN LATERAL (
             SELECT tier, expires_at FROM entitlements
             WHERE user_id = sessions.user_id AND expires_at > $2
             ORDER BY tier DESC, expires_at DESC LIMIT 1
           ) best ON true
           WHERE token_hash = $1 AND sessions.expires_at > $2`,
    values: [hashToken(token), now],
  });
  return result.rows[0];
}

export async function markSessionFresh(
  database: Queryable,
  token: string,
  now: Date,
): Promise<void> {
  await database.query('UPDATE sessions SET signed_in_at = $2 WHERE token_hash = $1', [
    hashToken(token),
    now,
  ]);
}

export async function deleteSession(database: Queryable, token: string): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [hashToken(token)]);
}

/** Deletes every session of `userId`, and the authorization codes that could create new ones. */
export async function deleteUserSessions(database: Queryable, userId: string): Promise<void> {
  await database.query('DELETE FROM authorization_codes WHERE user_id = $1', [userId]);
  await database.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
}
