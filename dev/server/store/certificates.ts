import 'reflect-metadata';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import {generateKeyPair, SignJWT, type CryptoKey} from 'jose';

// Apple's verifier looks for these marks on the intermediate and the leaf.
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';
const LEAF_MARK = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([5, 0]);

interface Holder {
  certificate: X509Certificate;
  privateKey: CryptoKey;
}

export interface SigningChain {
  rootCertificate: Buffer;
  sign(payload: object): Promise<string>;
}

async function certify(
  name: string,
  extensions: Extension[],
  issuer?: Holder,
): Promise<Holder> {
  const {publicKey, privateKey} = await generateKeyPair('ES256');
  const subject = `CN=Stand-in store ${name}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    // Valid wherever the movable clock stands.
    notBefore: new Date('2000-01-01'),
    notAfter: new Date('9999-01-01'),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: {name: 'ECDSA', hash: 'SHA-256'},
    extensions,
  });
  return {certificate, privateKey};
}

/** A new chain in the shape of Apple's, which signs as the App Store does. */
export async function createSigningChain(): Promise<SigningChain> {
  const authority = new BasicConstraintsExtension(true);
  const mark = (oid: string) => new Extension(oid, false, ASN1_NULL);
  const root = await certify('root', [authority]);
  const intermediate = await certify(
    'intermediate',
    [authority, mark(INTERMEDIATE_MARK)],
    root,
  );
  const leaf = await certify('leaf', [mark(LEAF_MARK)], intermediate);
  const x5c = [leaf, intermediate, root].map(({certificate}) =>
    certificate.toString('base64'),
  );

  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    sign: payload =>
      new SignJWT({...payload})
        .setProtectedHeader({alg: 'ES256', x5c})
        .sign(leaf.privateKey),
  };
}
