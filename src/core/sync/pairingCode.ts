import { base32nopad } from '@scure/base';

import { computeSha256 } from '../crypto/computeSha256';
import { concatBytes, encodeHex } from '../encoding';
import { ValidationError } from '../errors';
import type { CryptoProvider } from '../services/cryptoProvider';
import { assertSupportedVersion, PROTOCOL_VERSION } from './messages';
import { isLocalHost } from './peerAddress';

export const MAX_HOST_COUNT = 4;
const MAX_TEXT_LENGTH = 2_000;
const OFFSETS = { preSharedKey: 32, expiresAt: 64, port: 72, hosts: 74 };
const HOST_LENGTH = 4;
const CHECKSUM_LENGTH = 4;

export interface PairingCode {
  publicKey: Uint8Array;
  preSharedKey: Uint8Array;
  /** By the clock of the device that shows the code, which alone enforces it. */
  expiresAt: number;
  port: number;
  hosts: string[];
}

function computeChecksum(crypto: CryptoProvider, bytes: Uint8Array): Uint8Array {
  return computeSha256(crypto, bytes).subarray(0, CHECKSUM_LENGTH);
}

/** Upper-case letters, digits and colons only, which a QR code stores in its compact mode. */
export function formatPairingCode(crypto: CryptoProvider, code: PairingCode): string {
  const bytes = new Uint8Array(OFFSETS.hosts + code.hosts.length * HOST_LENGTH);
  const view = new DataView(bytes.buffer);
  bytes.set(code.publicKey);
  bytes.set(code.preSharedKey, OFFSETS.preSharedKey);
  view.setFloat64(OFFSETS.expiresAt, code.expiresAt);
  view.setUint16(OFFSETS.port, code.port);
  bytes.set(
    code.hosts.flatMap((host) => host.split('.').map(Number)),
    OFFSETS.hosts,
  );
  const data = base32nopad.encode(concatBytes([bytes, computeChecksum(crypto, bytes)]));
  return `KINFOLIO:PAIR:${PROTOCOL_VERSION}:${data}:`;
}

function decodeCheckedBytes(crypto: CryptoProvider, data: string): Uint8Array | null {
  let decodedBytes: Uint8Array;
  try {
    decodedBytes = base32nopad.decode(data);
  } catch {
    return null;
  }
  const bytes = decodedBytes.slice(0, -CHECKSUM_LENGTH);
  const checksum = decodedBytes.subarray(-CHECKSUM_LENGTH);
  return encodeHex(checksum) === encodeHex(computeChecksum(crypto, bytes)) ? bytes : null;
}

/** Ignores case, line breaks and any text that a messaging app put around the code. */
export function parsePairingCode(crypto: CryptoProvider, text: string): PairingCode {
  const compactText = text.slice(0, MAX_TEXT_LENGTH).replace(/\s/g, '').toUpperCase();
  const [, version, data = ''] = /KINFOLIO:PAIR:(\d{1,4}):([^:]*)/.exec(compactText) ?? [];
  if (!version) throw new ValidationError('notPairingCode', 'text has no pairing code prefix');
  assertSupportedVersion(Number(version));

  const bytes = decodeCheckedBytes(crypto, data);
  const hostCount = ((bytes?.length ?? 0) - OFFSETS.hosts) / HOST_LENGTH;
  if (!bytes || !Number.isInteger(hostCount) || hostCount < 1 || hostCount > MAX_HOST_COUNT) {
    throw new ValidationError('damagedPairingCode', `data of length ${data.length} is damaged`);
  }
  const hosts = Array.from({ length: hostCount }, (_, index) => {
    const offset = OFFSETS.hosts + index * HOST_LENGTH;
    return bytes.subarray(offset, offset + HOST_LENGTH).join('.');
  });
  if (!hosts.every(isLocalHost)) {
    throw new ValidationError('addressNotLocal', `hosts must be local, received ${hosts.join()}`);
  }
  const view = new DataView(bytes.buffer);
  return {
    publicKey: bytes.slice(0, OFFSETS.preSharedKey),
    preSharedKey: bytes.slice(OFFSETS.preSharedKey, OFFSETS.expiresAt),
    expiresAt: view.getFloat64(OFFSETS.expiresAt),
    port: view.getUint16(OFFSETS.port),
    hosts,
  };
}
