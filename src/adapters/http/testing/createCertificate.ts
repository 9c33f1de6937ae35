// Node can parse X.509 certificates but not create them, so this encodes a minimal one in DER.
import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';

const TAG = {
  integer: 0x02,
  bitString: 0x03,
  utf8String: 0x0c,
  utcTime: 0x17,
  sequence: 0x30,
  set: 0x31,
};
const ED25519_OID = Buffer.from('06032b6570', 'hex');
const COMMON_NAME_OID = Buffer.from('0603550403', 'hex');

/** Supports contents of up to 255 bytes. */
function encodeDer(tag: number, ...parts: Buffer[]) {
  const contents = Buffer.concat(parts);
  const length = contents.length < 128 ? [contents.length] : [0x81, contents.length];
  return Buffer.concat([Buffer.from([tag, ...length]), contents]);
}

/** Returns a self-signed certificate for `hostName` and its private key, both as PEM. */
export function createCertificate(hostName: string) {
  const { publicKey, privateKey } = generateKeyPairSync('ed25519');
  const algorithm = encodeDer(TAG.sequence, ED25519_OID);
  const commonName = encodeDer(
    TAG.sequence,
    COMMON_NAME_OID,
    encodeDer(TAG.utf8String, Buffer.from(hostName)),
  );
  const name = encodeDer(TAG.sequence, encodeDer(TAG.set, commonName));
  const validity = encodeDer(
    TAG.sequence,
    encodeDer(TAG.utcTime, Buffer.from('000101000000Z')),
    encodeDer(TAG.utcTime, Buffer.from('491231000000Z')),
  );
  const serialNumber = encodeDer(TAG.integer, Buffer.of(1));
  const spki = publicKey.export({ format: 'der', type: 'spki' });
  const signedData = encodeDer(TAG.sequence, serialNumber, algorithm, name, validity, name, spki);
  const signature = encodeDer(TAG.bitString, Buffer.of(0), sign(null, signedData, privateKey));
  return {
    cert: new X509Certificate(encodeDer(TAG.sequence, signedData, algorithm, signature)).toString(),
    key: privateKey.export({ format: 'pem', type: 'pkcs8' }),
  };
}
