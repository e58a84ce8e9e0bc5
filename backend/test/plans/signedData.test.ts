import { CompactSign } from 'jose';
import { describe, expect, it } from 'vitest';
import { verifySignedData } from '../../src/plans/appStore/signedData';
import { generateCertificateChain } from './certificateChain';

const PAYLOAD = { signedDate: Date.parse('2026-08-21'), productId: 'sanwen.plus.monthly' };
const UNRELATED_OID = '1.2.840.113635.100.6.1.2';

const trusted = await generateCertificateChain();
const untrusted = await generateCertificateChain();

function encodeSegment(value: object) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

describe('verifySignedData', () => {
  it('returns the payload of a JWS that chains to the pinned root', async () => {
    const jws = await trusted.signPayload(PAYLOAD);
    expect(await verifySignedData(jws, trusted.root)).toEqual(PAYLOAD);
  });

  it.each([
    ['its own root', untrusted.x5c],
    ['the pinned root appended', [untrusted.x5c[0]!, untrusted.x5c[1]!, trusted.x5c[2]!]],
    ['the trusted intermediate appended', [untrusted.x5c[0]!, trusted.x5c[1]!, trusted.x5c[2]!]],
  ])('refuses an untrusted leaf with %s', async (_name, x5c) => {
    const jws = await untrusted.signPayload(PAYLOAD, x5c);
    await expect(verifySignedData(jws, trusted.root)).rejects.toThrow('pinned root');
  });

  it('refuses a trusted chain with the signature of another key', async () => {
    const jws = await untrusted.signPayload(PAYLOAD, trusted.x5c);
    await expect(verifySignedData(jws, trusted.root)).rejects.toThrow('signature verification');
  });

  it('refuses a payload that was changed after signing', async () => {
    const [header, , signature] = (await trusted.signPayload(PAYLOAD)).split('.');
    const payload = encodeSegment({ ...PAYLOAD, productId: 'sanwen.pro.monthly' });
    const jws = `${header}.${payload}.${signature}`;
    await expect(verifySignedData(jws, trusted.root)).rejects.toThrow('signature verification');
  });

  it('refuses the "none" algorithm', async () => {
    const jws = `${encodeSegment({ alg: 'none', x5c: trusted.x5c })}.${encodeSegment(PAYLOAD)}.`;
    await expect(verifySignedData(jws, trusted.root)).rejects.toThrow('not allowed');
  });

  it('refuses an HMAC keyed with the leaf certificate', async () => {
    const jws = await new CompactSign(Buffer.from(JSON.stringify(PAYLOAD)))
      .setProtectedHeader({ alg: 'HS256', x5c: trusted.x5c })
      .sign(Buffer.from(trusted.x5c[0]!, 'base64'));
    await expect(verifySignedData(jws, trusted.root)).rejects.toThrow('not allowed');
  });

  it.each([0, 2, 4])('refuses a chain of %i certificates', async (certificateCount) => {
    const x5c = [...trusted.x5c, ...trusted.x5c].slice(0, certificateCount);
    const jws = await trusted.signPayload(PAYLOAD, x5c);
    await expect(verifySignedData(jws, trusted.root)).rejects.toThrow('exactly 3');
  });

  it.each([
    ['a leaf without the App Store OID', { leafOid: UNRELATED_OID }, 'OID'],
    ['an intermediate without the App Store OID', { intermediateOid: UNRELATED_OID }, 'OID'],
    ['an intermediate that is not a CA', { isIntermediateCa: false }, 'pinned root'],
    ['a leaf that expired before signing', { leafNotAfter: new Date('2026-08-20') }, 'signedDate'],
  ])('refuses %s', async (_name, chainOptions, expectedMessage) => {
    const chain = await generateCertificateChain(chainOptions);
    const jws = await chain.signPayload(PAYLOAD);
    await expect(verifySignedData(jws, chain.root)).rejects.toThrow(expectedMessage);
  });

  it('accepts a leaf that expired after signing', async () => {
    const chain = await generateCertificateChain({ leafNotAfter: new Date('2021-01-01') });
    const payload = { signedDate: Date.parse('2020-12-31') };
    expect(await verifySignedData(await chain.signPayload(payload), chain.root)).toEqual(payload);
  });
});
