import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';

import { KJUR } from 'jsrsasign';

const APPLE_INTERMEDIATE_EXTENSION = '1.2.840.113635.100.6.2.1';
const APPLE_LEAF_EXTENSION = '1.2.840.113635.100.6.11.1';

export function generateKeys() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function createCertificate(name, { issuer, isAuthority, extensionId }) {
  const { publicKey, privateKey } = generateKeys();
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: [
      { extname: 'basicConstraints', cA: isAuthority },
      ...(extensionId ? [{ extname: extensionId, extn: '0500' }] : []),
    ],
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw };
}

function encodeJson(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Creates a certificate chain of the shape that the App Store signs with. */
export function createSigningChain() {
  const root = createCertificate('Root', { isAuthority: true });
  const intermediate = createCertificate('Intermediate', {
    issuer: root,
    isAuthority: true,
    extensionId: APPLE_INTERMEDIATE_EXTENSION,
  });
  const leaf = createCertificate('Leaf', {
    issuer: intermediate,
    isAuthority: false,
    extensionId: APPLE_LEAF_EXTENSION,
  });
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  function signPayload(payload) {
    const content = `${encodeJson({ alg: 'ES256', x5c })}.${encodeJson(payload)}`;
    const key = { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' };
    return `${content}.${sign('sha256', Buffer.from(content), key).toString('base64url')}`;
  }

  return { rootCertificate: root.der, signPayload };
}
