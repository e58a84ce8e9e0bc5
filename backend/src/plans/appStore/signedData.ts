import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

/** Apple's root also anchors developers' certificates; only these OIDs mark the App Store's. */
export const LEAF_OID = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const signedDateSchema = z.object({ signedDate: z.number() });

/** The third certificate of `x5c` is the sender's own copy of the root, and is never used. */
function readChain(jws: string): { leaf: X509Certificate; intermediate: X509Certificate } {
  const { x5c = [] } = decodeProtectedHeader(jws);
  const [leaf, intermediate] = x5c;
  if (x5c.length !== 3 || typeof leaf !== 'string' || typeof intermediate !== 'string') {
    throw new Error('x5c must hold exactly 3 certificates');
  }
  return {
    leaf: new X509Certificate(Buffer.from(leaf, 'base64')),
    intermediate: new X509Certificate(Buffer.from(intermediate, 'base64')),
  };
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

/** node:crypto does not expose custom extensions. */
function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return new ParsedCertificate(certificate.toString()).getExtension(oid) !== null;
}

function isValidAt(certificate: X509Certificate, timeMs: number): boolean {
  return Date.parse(certificate.validFrom) <= timeMs && timeMs <= Date.parse(certificate.validTo);
}

/** Returns the payload of an App Store JWS, or throws unless its chain leads to `root`. */
export async function verifySignedData(jws: string, root: X509Certificate): Promise<unknown> {
  const { leaf, intermediate } = readChain(jws);
  if (!isIssuedBy(intermediate, root) || !isIssuedBy(leaf, intermediate)) {
    throw new Error('x5c does not chain to the pinned root certificate');
  }
  if (!hasExtension(leaf, LEAF_OID) || !hasExtension(intermediate, INTERMEDIATE_OID)) {
    throw new Error('a certificate in x5c lacks its App Store OID');
  }
  const verified = await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const payload: unknown = JSON.parse(Buffer.from(verified.payload).toString());
  // A restored transaction may be older than the current signing certificate.
  const { signedDate } = signedDateSchema.parse(payload);
  if (![leaf, intermediate, root].every((certificate) => isValidAt(certificate, signedDate))) {
    throw new Error('a certificate in x5c was not valid at signedDate');
  }
  return payload;
}
