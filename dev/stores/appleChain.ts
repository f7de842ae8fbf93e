import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { addYears } from 'date-fns/addYears';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
// Apple's library takes only certificates with these marks.
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';
const LEAF_MARK = '1.2.840.113635.100.6.11.1';
const DER_NULL = new Uint8Array([5, 0]);

interface Holder {
  certificate: X509Certificate;
  keys: CryptoKeyPair;
}

export interface AppleChain {
  rootCertificate: string;
  sign: (payload: object) => Promise<string>;
}

async function certify(name: string, extensions: Extension[], issuer?: Holder): Promise<Holder> {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const subject = `CN=Lapel test ${name}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: addYears(new Date(), -1),
    notAfter: addYears(new Date(), 1),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { certificate, keys };
}

/** A fresh certificate chain shaped like the App Store's. Its keys never leave memory. */
export async function createAppleChain(): Promise<AppleChain> {
  const authority = new BasicConstraintsExtension(true);
  const mark = (id: string): Extension => new Extension(id, false, DER_NULL);
  const root = await certify('root', [authority]);
  const intermediate = await certify('intermediate', [authority, mark(INTERMEDIATE_MARK)], root);
  const leaf = await certify('signer', [mark(LEAF_MARK)], intermediate);
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    rootCertificate: root.certificate.toString('pem'),
    sign: (payload) =>
      new SignJWT({ ...payload }).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.keys.privateKey),
  };
}
