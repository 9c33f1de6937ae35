import type { ByteSource } from '../crypto/chunkedEncryption';
import { computeSha256 } from '../crypto/computeSha256';
import { deriveIdentifier, type Cipher } from '../crypto/encryption';
import { isIterationCountValid, type KdfParameters } from '../crypto/keyDerivation';
import { decodeBase64, decodeHex, encodeBase64, encodeHex, encodeUtf8 } from '../encoding';
import { VaultError } from '../errors';
import type { CryptoProvider } from '../services/cryptoProvider';
import { MAX_DURATION_MS, MAX_MANIFEST_BYTES, MAX_PACKAGE_BYTES, MIN_DURATION_MS } from './limits';
import { ShareError } from './ShareError';

// docs/share-format.md specifies this layout.
const MAGIC = encodeUtf8('KFSH');
const FORMAT_VERSION = 1;
const OFFSETS = {
  version: 4,
  createdAt: 5,
  expiresAt: 13,
  iterations: 21,
  salt: 25,
  keyCheck: 41,
  manifestSize: 49,
  packageSize: 53,
  checksum: 57,
};
const CHECKSUM_LENGTH = 4;
export const HEADER_SIZE = OFFSETS.checksum + CHECKSUM_LENGTH;

// Incompressible text grows slightly under DEFLATE, and encryption adds its overhead.
const MAX_STORED_MANIFEST_BYTES = MAX_MANIFEST_BYTES + 64 * 1024;

export interface HeaderFields {
  createdAt: number;
  expiresAt: number;
  kdf: KdfParameters;
  /** 8 bytes in hex, which tell a wrong passcode from a damaged body. */
  keyCheck: string;
  /** Compressed and encrypted. */
  manifestSize: number;
  packageSize: number;
}

export interface ShareHeader extends HeaderFields {
  /** The hash of the other fields. Every ciphertext is bound to it, which authenticates them. */
  id: string;
}

export function deriveKeyCheck(cipher: Cipher): string {
  return deriveIdentifier(cipher, 'share').slice(0, 16);
}

export function getManifestContext(shareId: string): string {
  return `share/${shareId}`;
}

export function getSharedAttachmentId(shareId: string, index: number): string {
  return `${shareId}-${index}`;
}

function hashHeader(crypto: CryptoProvider, bytes: Uint8Array): { id: string; checksum: string } {
  const digest = encodeHex(computeSha256(crypto, bytes.subarray(0, OFFSETS.checksum)));
  return { id: digest.slice(0, 32), checksum: digest.slice(-2 * CHECKSUM_LENGTH) };
}

export function encodeHeader(
  crypto: CryptoProvider,
  fields: HeaderFields,
): { id: string; bytes: Uint8Array } {
  const bytes = new Uint8Array(HEADER_SIZE);
  const view = new DataView(bytes.buffer);
  bytes.set(MAGIC);
  view.setUint8(OFFSETS.version, FORMAT_VERSION);
  view.setBigUint64(OFFSETS.createdAt, BigInt(fields.createdAt));
  view.setBigUint64(OFFSETS.expiresAt, BigInt(fields.expiresAt));
  view.setUint32(OFFSETS.iterations, fields.kdf.iterations);
  bytes.set(decodeBase64(fields.kdf.salt), OFFSETS.salt);
  bytes.set(decodeHex(fields.keyCheck), OFFSETS.keyCheck);
  view.setUint32(OFFSETS.manifestSize, fields.manifestSize);
  view.setUint32(OFFSETS.packageSize, fields.packageSize);
  const { id, checksum } = hashHeader(crypto, bytes);
  bytes.set(decodeHex(checksum), OFFSETS.checksum);
  return { id, bytes };
}

function decodeFields(bytes: Uint8Array): HeaderFields {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    createdAt: Number(view.getBigUint64(OFFSETS.createdAt)),
    expiresAt: Number(view.getBigUint64(OFFSETS.expiresAt)),
    kdf: {
      iterations: view.getUint32(OFFSETS.iterations),
      salt: encodeBase64(bytes.subarray(OFFSETS.salt, OFFSETS.keyCheck)),
    },
    keyCheck: encodeHex(bytes.subarray(OFFSETS.keyCheck, OFFSETS.manifestSize)),
    manifestSize: view.getUint32(OFFSETS.manifestSize),
    packageSize: view.getUint32(OFFSETS.packageSize),
  };
}

export function assertIntact(condition: boolean, message: string): asserts condition {
  if (!condition) throw new ShareError('shareDamaged', message);
}

export function assertPackageSize(size: number): void {
  if (size <= MAX_PACKAGE_BYTES) return;
  const message = `package size must be at most ${MAX_PACKAGE_BYTES}, received ${size}`;
  throw new ShareError('shareTooLarge', message);
}

/** Checks every size and KDF parameter, so that the caller can allocate and derive from them. */
export async function readHeader(crypto: CryptoProvider, source: ByteSource): Promise<ShareHeader> {
  const bytes = await source.readBytes(0, Math.min(HEADER_SIZE, source.size));
  if (!MAGIC.every((byte, index) => bytes[index] === byte)) {
    throw new ShareError('notAShare', 'source must start with KFSH');
  }
  assertPackageSize(source.size);
  const version = bytes[OFFSETS.version] ?? 0;
  if (version > FORMAT_VERSION) {
    const message = `version must be at most ${FORMAT_VERSION}, received ${version}`;
    throw new VaultError('newerFormat', message);
  }
  const { id, checksum } = hashHeader(crypto, bytes);
  assertIntact(version === FORMAT_VERSION, `version ${version} does not exist`);
  assertIntact(encodeHex(bytes.subarray(OFFSETS.checksum)) === checksum, 'checksum differs');

  const fields = decodeFields(bytes);
  const { createdAt, expiresAt, kdf, manifestSize, packageSize } = fields;
  const durationMs = expiresAt - createdAt;
  assertIntact(packageSize === source.size, `packageSize ${packageSize} is not ${source.size}`);
  assertIntact(
    manifestSize <= Math.min(MAX_STORED_MANIFEST_BYTES, packageSize - HEADER_SIZE),
    `manifestSize ${manifestSize} is out of range`,
  );
  assertIntact(
    isIterationCountValid(kdf.iterations),
    `iterations ${kdf.iterations} is out of range`,
  );
  assertIntact(
    durationMs >= MIN_DURATION_MS && durationMs <= MAX_DURATION_MS,
    `expiresAt - createdAt = ${durationMs} is out of range`,
  );
  return { ...fields, id };
}
