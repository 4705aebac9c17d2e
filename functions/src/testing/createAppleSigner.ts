import { generateKeyPairSync } from 'node:crypto';

import jwt from 'jsonwebtoken';
import { KJUR } from 'jsrsasign';

const CA_EXTENSION = { extname: 'basicConstraints', cA: true };
const createMarkerExtension = oid => ({ extname: oid, extn: '0500' });

function createCertificate(commonName, issuer, extensions) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const subject = { str: `/CN=${commonName}` };
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject,
    issuer: issuer?.subject ?? subject,
    notbefore: '200101000000Z',
    notafter: '490101000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return {
    subject,
    privateKey,
    der: Buffer.from(certificate.getEncodedHex(), 'hex'),
  };
}

/** Generates a chain with the extensions of the App Store's certificates. */
export function createAppleSigner() {
  const root = createCertificate('Test Root', null, [CA_EXTENSION]);
  const intermediate = createCertificate('Test Intermediate', root, [
    CA_EXTENSION,
    createMarkerExtension('1.2.840.113635.100.6.2.1'),
  ]);
  const leaf = createCertificate('Test Leaf', intermediate, [
    createMarkerExtension('1.2.840.113635.100.6.11.1'),
  ]);
  const x5c = [leaf, intermediate, root].map(({ der }) =>
    der.toString('base64'),
  );
  return {
    rootCertificate: root.der,
    signPayload: payload =>
      jwt.sign(payload, leaf.privateKey, {
        algorithm: 'ES256',
        header: { x5c },
      }),
  };
}
