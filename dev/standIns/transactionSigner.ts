import { KeyObject } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { sign } from 'jsonwebtoken';

const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([0x05, 0x00]);
/** Apple's library requires these marker extensions in the certificate chain. */
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';

interface Issuer {
  subject: string;
  privateKey: CryptoKey;
}

/** Generates a certificate chain shaped like Apple's and signs transactions with it. */
export async function createTransactionSigner(notAfter = new Date('2049-01-01')) {
  async function issueCertificate(subject: string, extensions: Extension[], issuer?: Issuer) {
    const keys = await crypto.subtle.generateKey(KEY_ALGORITHM, true, ['sign', 'verify']);
    const certificate = await X509CertificateGenerator.create({
      subject,
      issuer: issuer?.subject ?? subject,
      publicKey: keys.publicKey,
      signingKey: issuer?.privateKey ?? keys.privateKey,
      signingAlgorithm: KEY_ALGORITHM,
      notBefore: new Date('2020-01-01'),
      notAfter,
      extensions,
    });
    return { subject, privateKey: keys.privateKey, der: Buffer.from(certificate.rawData) };
  }

  const authorityExtension = new BasicConstraintsExtension(true);
  const root = await issueCertificate('CN=Test Root', [authorityExtension]);
  const intermediate = await issueCertificate(
    'CN=Test Intermediate',
    [authorityExtension, new Extension(INTERMEDIATE_MARKER_OID, false, ASN1_NULL)],
    root,
  );
  const leaf = await issueCertificate(
    'CN=Test Leaf',
    [new Extension(LEAF_MARKER_OID, false, ASN1_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  return {
    rootCertificate: root.der,
    signTransaction: (transaction: object) =>
      sign(transaction, KeyObject.from(leaf.privateKey), {
        algorithm: 'ES256',
        header: { alg: 'ES256', x5c },
      }),
  };
}
