import { generateKeyPairSync, hash, randomBytes, sign } from 'node:crypto';
import type {
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/server';
import { cose, isoCBOR } from '@simplewebauthn/server/helpers';

type CborValue = Parameters<typeof isoCBOR.encode>[0];

const FLAGS = { userPresent: 0x01, userVerified: 0x04, attestedCredentialData: 0x40 };

/** Departures from what a correct browser and authenticator would send. */
export interface CeremonyOverrides {
  origin?: string;
  rpId?: string;
  challenge?: string;
  isUserVerified?: boolean;
  counter?: number;
  attestationFormat?: string;
}

/** Returns an authenticator with one ES256 passkey, used by a browser at `origin`. */
export function createSoftwareAuthenticator(origin: string, credentialId = randomBytes(16)) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = credentialId.toString('base64url');
  const credentialFields = { id, rawId: id, type: 'public-key', clientExtensionResults: {} };
  let userHandle: string | undefined;

  function encodeClientData(type: string, challenge: string, overrides: CeremonyOverrides) {
    return Buffer.from(
      JSON.stringify({
        type,
        challenge: overrides.challenge ?? challenge,
        origin: overrides.origin ?? origin,
      }),
    );
  }

  function encodeAuthenticatorData(overrides: CeremonyOverrides, extraFlags = 0) {
    const { rpId = new URL(origin).hostname, isUserVerified = true, counter = 0 } = overrides;
    const flags = FLAGS.userPresent | (isUserVerified ? FLAGS.userVerified : 0) | extraFlags;
    return Buffer.concat([hash('sha256', rpId, 'buffer'), Buffer.of(flags, 0, 0, 0, counter)]);
  }

  function encodeAttestedCredentialData() {
    const { x, y } = publicKey.export({ format: 'jwk' });
    const coseKey = new Map<number, CborValue>([
      [cose.COSEKEYS.kty, cose.COSEKTY.EC2],
      [cose.COSEKEYS.alg, cose.COSEALG.ES256],
      [cose.COSEKEYS.crv, cose.COSECRV.P256],
      [cose.COSEKEYS.x, Buffer.from(x!, 'base64url')],
      [cose.COSEKEYS.y, Buffer.from(y!, 'base64url')],
    ]);
    const aaguid = Buffer.alloc(16);
    const idLength = Buffer.of(0, credentialId.length);
    return Buffer.concat([aaguid, idLength, credentialId, isoCBOR.encode(coseKey)]);
  }

  return {
    credentialId,
    getUserHandle: () => userHandle,

    createRegistration(
      options: PublicKeyCredentialCreationOptionsJSON,
      overrides: CeremonyOverrides = {},
    ) {
      userHandle = options.user.id;
      const authenticatorData = Buffer.concat([
        encodeAuthenticatorData(overrides, FLAGS.attestedCredentialData),
        encodeAttestedCredentialData(),
      ]);
      const attestation = new Map<string, CborValue>([
        ['fmt', overrides.attestationFormat ?? 'none'],
        ['attStmt', new Map()],
        ['authData', authenticatorData],
      ]);
      const clientData = encodeClientData('webauthn.create', options.challenge, overrides);
      return {
        ...credentialFields,
        response: {
          clientDataJSON: clientData.toString('base64url'),
          attestationObject: Buffer.from(isoCBOR.encode(attestation)).toString('base64url'),
        },
      };
    },

    createAssertion(
      options: PublicKeyCredentialRequestOptionsJSON,
      overrides: CeremonyOverrides = {},
    ) {
      const authenticatorData = encodeAuthenticatorData(overrides);
      const clientData = encodeClientData('webauthn.get', options.challenge, overrides);
      const signedData = Buffer.concat([authenticatorData, hash('sha256', clientData, 'buffer')]);
      return {
        ...credentialFields,
        response: {
          clientDataJSON: clientData.toString('base64url'),
          authenticatorData: authenticatorData.toString('base64url'),
          signature: sign('sha256', signedData, privateKey).toString('base64url'),
          userHandle,
        },
      };
    },
  };
}

export type SoftwareAuthenticator = ReturnType<typeof createSoftwareAuthenticator>;
