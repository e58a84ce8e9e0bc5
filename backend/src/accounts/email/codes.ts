import { createHmac, randomInt } from 'node:crypto';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES, MINUTE_MS } from '@sanwen/core';
import type { Queryable } from '../../database/pool';
import { ApiError } from '../../http/apiError';
import { hashToken } from '../sessions';

const MAX_GUESS_COUNT = 5;

/** A code is valid only for the address that it was sent to and the client that requested it. */
interface EmailCodeScope {
  /** The session token or the sign-in attempt token. */
  requesterToken: string;
  email: string;
  /** The signed-in user, whose deletion removes the code. */
  userId?: string;
}

/** Keyed with a token that the database lacks, so that a stolen hash cannot be brute-forced. */
function hashCode({ requesterToken, email }: EmailCodeScope, code: string): Buffer {
  return createHmac('sha256', requesterToken).update(`${email}:${code}`).digest();
}

/** Returns a new code, which replaces the requester's previous one. */
export async function issueEmailCode(
  database: Queryable,
  scope: EmailCodeScope,
  now: Date,
): Promise<string> {
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const expiresAt = new Date(now.getTime() + EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS);
  await database.query(
    `INSERT INTO email_codes (requester_token_hash, user_id, code_hash, expires_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (requester_token_hash) DO UPDATE SET code_hash = $3, expires_at = $4, guess_count = 0`,
    [hashToken(scope.requesterToken), scope.userId, hashCode(scope, code), expiresAt],
  );
  return code;
}

/** Call it outside a transaction: a rollback would undo the count of incorrect guesses. */
export async function consumeEmailCode(
  database: Queryable,
  scope: EmailCodeScope,
  code: string,
  now: Date,
): Promise<void> {
  const requesterTokenHash = hashToken(scope.requesterToken);
  const countedGuess = await database.query(
    `UPDATE email_codes SET guess_count = guess_count + 1
     WHERE requester_token_hash = $1 AND expires_at > $2 AND guess_count < $3`,
    [requesterTokenHash, now, MAX_GUESS_COUNT],
  );
  if (countedGuess.rowCount === 0) {
    throw new ApiError(
      'email_code_expired',
      `The code is used or expired, or had ${MAX_GUESS_COUNT} incorrect guesses; request a new one`,
    );
  }

  const deletedCode = await database.query(
    'DELETE FROM email_codes WHERE requester_token_hash = $1 AND code_hash = $2',
    [requesterTokenHash, hashCode(scope, code)],
  );
  if (deletedCode.rowCount === 0) {
    throw new ApiError('email_code_incorrect', 'body.code is not the code sent to body.email');
  }
}
