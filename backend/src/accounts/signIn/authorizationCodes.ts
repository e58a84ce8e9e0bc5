import { type AuthorizationGrant, MINUTE_MS, type SignInMethod } from '@sanwen/core';
import type { Queryable } from '../../database/pool';
import { ApiError } from '../../http/apiError';
import { generateToken, hashToken } from '../sessions';
import { finishAttempt, type SignInAttempt } from './attempts';

const CODE_LIFETIME_MS = MINUTE_MS;

/** Finishes `attempt` as `userId`, and returns the redirect URL that carries the new code. */
export async function issueAuthorizationCode(
  transaction: Queryable,
  attempt: SignInAttempt,
  userId: string,
  now: Date,
): Promise<string> {
  const code = generateToken();
  const redirectUrl = await finishAttempt(transaction, attempt, { code });
  await transaction.query(
    `INSERT INTO authorization_codes (code_hash, user_id, method, nonce, code_challenge, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [
      hashToken(code),
      userId,
      attempt.method,
      attempt.nonce,
      attempt.codeChallenge,
      new Date(now.getTime() + CODE_LIFETIME_MS),
    ],
  );
  return redirectUrl;
}

/** Returns the id of the code's user. The code is consumed even if the grant is invalid. */
export async function redeemAuthorizationCode(
  database: Queryable,
  method: SignInMethod,
  { code, codeVerifier, nonce }: AuthorizationGrant,
  now: Date,
): Promise<string> {
  const result = await database.query<{ userId: string; isValid: boolean }>(
    `DELETE FROM authorization_codes WHERE code_hash = $1
     RETURNING user_id AS "userId",
               method = $2 AND code_challenge = $3 AND nonce = $4 AND expires_at > $5 AS "isValid"`,
    [hashToken(code), method, hashToken(codeVerifier).toString('base64url'), nonce, now],
  );
  const [grant] = result.rows;
  if (!grant?.isValid) {
    throw new ApiError(
      'invalid_grant',
      'The code is unknown, used or expired, or does not match the method, codeVerifier or nonce',
    );
  }
  return grant.userId;
}
