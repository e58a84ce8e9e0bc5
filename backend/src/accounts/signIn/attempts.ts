import {
  type AuthorizationRequest,
  MINUTE_MS,
  type SignInIntent,
  type SignInMethod,
} from '@sanwen/core';
import type { Queryable } from '../../database/pool';
import { ApiError } from '../../http/apiError';
import type { PageLanguage } from '../page/text';
import { generateToken, hashToken } from '../sessions';

/** Long enough to receive and enter a recovery code. */
const ATTEMPT_LIFETIME_MS = 20 * MINUTE_MS;

export interface SignInAttempt {
  tokenHash: Buffer;
  method: SignInMethod;
  intent: SignInIntent;
  language: PageLanguage;
  redirectUri: string;
  state: string;
  nonce: string;
  codeChallenge: string;
  passkeyChallenge: string | null;
  userHandle: string;
  recoveredUserId: string | null;
}

function createExpiredError(): ApiError {
  return new ApiError('sign_in_expired', 'The sign-in attempt is unknown, finished or expired');
}

/** Returns the new attempt's token. Only its hash is stored. */
export async function createAttempt(
  database: Queryable,
  request: AuthorizationRequest,
  now: Date,
): Promise<string> {
  const attemptToken = generateToken();
  await database.query(
    `INSERT INTO sign_in_attempts (token_hash, method, intent, language, redirect_uri, state, nonce,
                                   code_challenge, user_handle, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
    [
      hashToken(attemptToken),
      request.method,
      request.intent,
      request.ui_locales,
      request.redirect_uri,
      request.state,
      request.nonce,
      request.code_challenge,
      generateToken(),
      new Date(now.getTime() + ATTEMPT_LIFETIME_MS),
    ],
  );
  return attemptToken;
}

export async function getAttempt(
  database: Queryable,
  attemptToken: string,
  method: SignInMethod,
  now: Date,
): Promise<SignInAttempt> {
  const result = await database.query<SignInAttempt>(
    `SELECT token_hash AS "tokenHash", method, intent, language, redirect_uri AS "redirectUri",
            state, nonce, code_challenge AS "codeChallenge", user_handle AS "userHandle",
            passkey_challenge AS "passkeyChallenge", recovered_user_id AS "recoveredUserId"
     FROM sign_in_attempts WHERE token_hash = $1 AND method = $2 AND expires_at > $3`,
    [hashToken(attemptToken), method, now],
  );
  const [attempt] = result.rows;
  if (!attempt) throw createExpiredError();
  return attempt;
}

export async function setPasskeyChallenge(
  database: Queryable,
  attempt: SignInAttempt,
  challenge: string,
): Promise<void> {
  await database.query('UPDATE sign_in_attempts SET passkey_challenge = $2 WHERE token_hash = $1', [
    attempt.tokenHash,
    challenge,
  ]);
}

/** Clears the attempt's challenge and returns it. Of concurrent callers, only one succeeds. */
export async function consumePasskeyChallenge(
  database: Queryable,
  { tokenHash, passkeyChallenge }: SignInAttempt,
): Promise<string> {
  const { rowCount } = await database.query(
    `UPDATE sign_in_attempts SET passkey_challenge = NULL
     WHERE token_hash = $1 AND passkey_challenge = $2`,
    [tokenHash, passkeyChallenge],
  );
  if (!passkeyChallenge || rowCount === 0) {
    throw new ApiError('passkey_invalid', 'The sign-in attempt has no unused challenge');
  }
  return passkeyChallenge;
}

/**
 * Makes the attempt register its passkey under `userHandle`, unless an account uses that handle.
 * An authenticator overwrites the passkey that has the same handle instead of listing both.
 */
export async function adoptUnusedUserHandle(
  database: Queryable,
  attempt: SignInAttempt,
  userHandle: string,
): Promise<void> {
  await database.query(
    `UPDATE sign_in_attempts SET user_handle = $2
     WHERE token_hash = $1 AND NOT EXISTS (SELECT FROM passkeys WHERE user_handle = $2)`,
    [attempt.tokenHash, userHandle],
  );
}

/** Makes the attempt register its passkey for `userId`, under that user's existing handle. */
export async function setRecoveredUser(
  database: Queryable,
  attempt: SignInAttempt,
  userId: string,
): Promise<void> {
  await database.query(
    `UPDATE sign_in_attempts
     SET recovered_user_id = $2,
         user_handle = coalesce((SELECT user_handle FROM passkeys WHERE user_id = $2), user_handle)
     WHERE token_hash = $1`,
    [attempt.tokenHash, userId],
  );
}

/** Deletes the attempt, and returns the URL that delivers `result` and the state to the app. */
export async function finishAttempt(
  database: Queryable,
  attempt: SignInAttempt,
  result: { code: string } | { error: string },
): Promise<string> {
  const { rowCount } = await database.query('DELETE FROM sign_in_attempts WHERE token_hash = $1', [
    attempt.tokenHash,
  ]);
  if (rowCount === 0) throw createExpiredError();
  return `${attempt.redirectUri}?${new URLSearchParams({ ...result, state: attempt.state })}`;
}
