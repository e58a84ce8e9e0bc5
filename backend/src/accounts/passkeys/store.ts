import type { WebAuthnCredential } from '@simplewebauthn/server';
import type { Queryable } from '../../database/pool';
import { ApiError } from '../../http/apiError';

export interface Passkey extends WebAuthnCredential {
  userId: string;
}

export async function findPasskey(
  database: Queryable,
  credentialId: string,
): Promise<Passkey | undefined> {
  const result = await database.query<Passkey>(
    `SELECT credential_id AS id, user_id AS "userId", public_key AS "publicKey",
            signature_counter AS counter
     FROM passkeys WHERE credential_id = $1`,
    [credentialId],
  );
  return result.rows[0];
}

/** Stores `passkey` in place of the one that its user had, if any. */
export async function replacePasskey(
  transaction: Queryable,
  passkey: Passkey,
  userHandle: string,
): Promise<void> {
  await transaction.query('DELETE FROM passkeys WHERE user_id = $1', [passkey.userId]);
  const { rowCount } = await transaction.query(
    `INSERT INTO passkeys (credential_id, user_id, user_handle, public_key, signature_counter)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING`,
    [passkey.id, passkey.userId, userHandle, passkey.publicKey, passkey.counter],
  );
  if (rowCount === 0) throw new ApiError('passkey_invalid', 'credential.id is already registered');
}

export async function updateSignatureCounter(
  database: Queryable,
  credentialId: string,
  counter: number,
): Promise<void> {
  const { rowCount } = await database.query(
    'UPDATE passkeys SET signature_counter = $2 WHERE credential_id = $1',
    [credentialId, counter],
  );
  if (rowCount === 0) throw new ApiError('passkey_unknown', 'credential.id was just unregistered');
}
