import {
  decryptChunks,
  encryptChunks,
  reencryptChunks,
  type ChunkTransfer,
} from '../crypto/chunkedEncryption';
import { decodeBase64 } from '../encoding';
import type { Attachment } from '../records/record';
import type { CryptoProvider } from '../services/cryptoProvider';

type AttachmentKey = Pick<Attachment, 'id' | 'key'>;

export function encryptAttachment(
  crypto: CryptoProvider,
  { id, key }: AttachmentKey,
  transfer: ChunkTransfer,
): Promise<void> {
  return encryptChunks({ crypto, key: decodeBase64(key) }, `attachment/${id}`, transfer);
}

export function decryptAttachment(
  crypto: CryptoProvider,
  { id, key }: AttachmentKey,
  transfer: ChunkTransfer,
): Promise<void> {
  return decryptChunks({ crypto, key: decodeBase64(key) }, `attachment/${id}`, transfer);
}

export function reencryptAttachment(
  crypto: CryptoProvider,
  from: AttachmentKey,
  to: AttachmentKey,
  transfer: ChunkTransfer,
): Promise<void> {
  return reencryptChunks(
    { cipher: { crypto, key: decodeBase64(from.key) }, context: `attachment/${from.id}` },
    { cipher: { crypto, key: decodeBase64(to.key) }, context: `attachment/${to.id}` },
    transfer,
  );
}
