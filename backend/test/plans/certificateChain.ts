import { X509Certificate } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign, generateKeyPair, type GenerateKeyPairResult } from 'jose';
import { INTERMEDIATE_OID, LEAF_OID } from '../../src/plans/appStore/signedData';

const ASN1_NULL = new Uint8Array([5, 0]);

export interface ChainOptions {
  leafOid?: string;
  intermediateOid?: string;
  isIntermediateCa?: boolean;
  leafNotAfter?: Date;
}

export interface CertificateChain {
  root: X509Certificate;
  x5c: string[];
  /** Signs `payload` with the leaf's key, as the App Store does. */
  signPayload(payload: object, x5c?: string[]): Promise<string>;
}

interface Identity extends GenerateKeyPairResult {
  name: string;
}

async function generateIdentity(commonName: string): Promise<Identity> {
  return { name: `CN=${commonName}`, ...(await generateKeyPair('ES256')) };
}

function issueCertificate(
  subject: Identity,
  issuer: Identity,
  extensions: Extension[],
  notAfter = new Date('2099-01-01'),
) {
  return X509CertificateGenerator.create({
    subject: subject.name,
    issuer: issuer.name,
    publicKey: subject.publicKey,
    signingKey: issuer.privateKey,
    notBefore: new Date('2000-01-01'),
    notAfter,
    extensions,
  });
}

/** Generates a root, intermediate and leaf certificate with the App Store's extensions. */
export async function generateCertificateChain({
  leafOid = LEAF_OID,
  intermediateOid = INTERMEDIATE_OID,
  isIntermediateCa = true,
  leafNotAfter,
}: ChainOptions = {}): Promise<CertificateChain> {
  const root = await generateIdentity('Test Root');
  const intermediate = await generateIdentity('Test Intermediate');
  const leaf = await generateIdentity('Test Leaf');
  const certificates = await Promise.all([
    issueCertificate(leaf, intermediate, [new Extension(leafOid, false, ASN1_NULL)], leafNotAfter),
    issueCertificate(intermediate, root, [
      new BasicConstraintsExtension(isIntermediateCa),
      new Extension(intermediateOid, false, ASN1_NULL),
    ]),
    issueCertificate(root, root, [new BasicConstraintsExtension(true)]),
  ]);
  const ownX5c = certificates.map((certificate) => certificate.toString('base64'));
  return {
    root: new X509Certificate(certificates[2].toString('pem')),
    x5c: ownX5c,
    signPayload: (payload, x5c = ownX5c) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
