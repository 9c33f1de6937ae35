import { VaultError } from '../errors';
import type { FileReader } from '../services/fileSystem';
import { yieldToEventLoop } from '../yieldToEventLoop';
import type { ProgressListener } from '../progress';
import { decryptBytes, encryptBytes, ENCRYPTION_OVERHEAD, type Cipher } from './encryption';

export const CHUNK_SIZE = 1024 * 1024;
const ENCRYPTED_CHUNK_SIZE = CHUNK_SIZE + ENCRYPTION_OVERHEAD;

export type ByteSource = Pick<FileReader, 'size' | 'readBytes'>;
export type ByteSink = (bytes: Uint8Array) => void | Promise<void>;

export interface ChunkTransfer {
  source: ByteSource;
  sink: ByteSink;
  onProgress?: ProgressListener;
}

// An empty input still has one chunk, so that truncation to zero bytes is detected.
function countChunks(size: number, chunkSize: number): number {
  return Math.max(1, Math.ceil(size / chunkSize));
}

export function getEncryptedSize(plaintextSize: number): number {
  return plaintextSize + countChunks(plaintextSize, CHUNK_SIZE) * ENCRYPTION_OVERHEAD;
}

async function transformChunks(
  { source, sink, onProgress }: ChunkTransfer,
  chunkSize: number,
  transformChunk: (position: string, chunk: Uint8Array) => Uint8Array,
): Promise<void> {
  const chunkCount = countChunks(source.size, chunkSize);
  for (let index = 0; index < chunkCount; index++) {
    if (index > 0) await yieldToEventLoop();
    const offset = index * chunkSize;
    const length = Math.min(chunkSize, source.size - offset);
    const chunk = await source.readBytes(offset, length);
    if (chunk.length !== length) {
      throw new VaultError('decryptionFailed', `read ${chunk.length} bytes, expected ${length}`);
    }
    await sink(transformChunk(`${index}/${chunkCount}`, chunk));
    onProgress?.(offset + length, source.size);
  }
}

/** Each chunk is bound to its index and the chunk count, which detects reordering and truncation. */
export function encryptChunks(
  cipher: Cipher,
  context: string,
  transfer: ChunkTransfer,
): Promise<void> {
  return transformChunks(transfer, CHUNK_SIZE, (position, chunk) =>
    encryptBytes(cipher, `${context}/${position}`, chunk),
  );
}

export function decryptChunks(
  cipher: Cipher,
  context: string,
  transfer: ChunkTransfer,
): Promise<void> {
  return transformChunks(transfer, ENCRYPTED_CHUNK_SIZE, (position, chunk) =>
    decryptBytes(cipher, `${context}/${position}`, chunk),
  );
}

/** Moves chunks to another key and context, with one chunk of plaintext in memory at a time. */
export function reencryptChunks(
  from: { cipher: Cipher; context: string },
  to: { cipher: Cipher; context: string },
  transfer: ChunkTransfer,
): Promise<void> {
  return transformChunks(transfer, ENCRYPTED_CHUNK_SIZE, (position, chunk) => {
    const plaintext = decryptBytes(from.cipher, `${from.context}/${position}`, chunk);
    return encryptBytes(to.cipher, `${to.context}/${position}`, plaintext);
  });
}

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}
