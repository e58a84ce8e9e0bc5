import { getTaipeiDate, type PasskeyAssertion, type PasskeyRegistration } from '@sanwen/core';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type WebAuthnCredential,
} from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';
import { ApiError } from '../../http/apiError';

export function createRegistrationOptions(
  publicUrl: URL,
  userHandle: string,
  now: Date,
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  // Accounts have no user name. The date distinguishes two passkeys in the system's picker.
  const passkeyName = `Sanwen 三問 ${getTaipeiDate(now)}`;
  return generateRegistrationOptions({
    rpID: publicUrl.hostname,
    rpName: 'Sanwen 三問',
    userID: isoBase64URL.toBuffer(userHandle),
    userName: passkeyName,
    userDisplayName: passkeyName,
    attestationType: 'none',
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
}

export function createAssertionOptions(
  publicUrl: URL,
): Promise<PublicKeyCredentialRequestOptionsJSON> {
  return generateAuthenticationOptions({ rpID: publicUrl.hostname, userVerification: 'required' });
}

/**
 * With `attestationType: 'none'` a browser sends no attestation, or self attestation. Verifying a
 * certificate chain would fetch the revocation list at a URL of the client's choice.
 */
function rejectAttestationCertificates(attestationObject: string): void {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(attestationObject));
  const format = attestation.get('fmt');
  const isSelfAttestation = format === 'packed' && !attestation.get('attStmt').get('x5c');
  if (format !== 'none' && !isSelfAttestation) {
    throw new Error('Expected no attestation, or self attestation');
  }
}

/** Checks the challenge, origin, RP ID and user verification, and returns the new credential. */
export async function verifyRegistration(
  publicUrl: URL,
  registration: PasskeyRegistration,
  expectedChallenge: string,
): Promise<WebAuthnCredential> {
  try {
    rejectAttestationCertificates(registration.response.attestationObject);
    const { registrationInfo } = await verifyRegistrationResponse({
      response: registration,
      expectedChallenge,
      expectedOrigin: publicUrl.origin,
      expectedRPID: publicUrl.hostname,
      requireUserVerification: true,
    });
    if (registrationInfo?.credential.id !== registration.id) {
      throw new Error('The attestation does not verify credential.id');
    }
    return registrationInfo.credential;
  } catch (error) {
    throw new ApiError('passkey_invalid', (error as Error).message);
  }
}

/** Makes the checks of `verifyRegistration`, verifies the signature and returns its counter. */
export async function verifyAssertion(
  publicUrl: URL,
  assertion: PasskeyAssertion,
  expectedChallenge: string,
  credential: WebAuthnCredential,
): Promise<number> {
  try {
    const { verified, authenticationInfo } = await verifyAuthenticationResponse({
      response: assertion,
      credential,
      expectedChallenge,
      expectedOrigin: publicUrl.origin,
      expectedRPID: publicUrl.hostname,
      requireUserVerification: true,
    });
    if (!verified) throw new Error('The signature does not match the registered public key');
    return authenticationInfo.newCounter;
  } catch (error) {
    throw new ApiError('passkey_invalid', (error as Error).message);
  }
}
