import type { ByteSink, ByteSource } from '../crypto/chunkedEncryption';
import { encodeHex } from '../encoding';
import type { Services } from '../services';
import type { CryptoProvider } from '../services/cryptoProvider';
import type { FileSystem } from '../services/fileSystem';
import { readFileWith } from '../storage/files';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { BackupError } from './BackupError';

// Each read allocates, and small buffers are collected sooner, which lowers peak memory.
const COPY_BUFFER_SIZE = 64 * 1024;
const BYTES_PER_YIELD = 32 * COPY_BUFFER_SIZE;

export async function readExactBytes(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const bytes = offset + length <= source.size ? await source.readBytes(offset, length) : null;
  if (bytes?.length === length) return bytes;
  const message = `${length} bytes at offset ${offset} exceed source.size ${source.size}`;
  throw new BackupError('backupTruncated', message);
}

export function sliceSource(source: ByteSource, start: number, size: number): ByteSource {
  return {
    size,
    readBytes: (offset, length) =>
      source.readBytes(start + offset, Math.min(length, size - offset)),
  };
}

/** Opens the file for each read, so that any number of these sources can exist at once. */
export function createFileSource(fileSystem: FileSystem, path: string, size: number): ByteSource {
  return {
    size,
    readBytes: (offset, length) =>
      readFileWith(fileSystem, path, (reader) => reader.readBytes(offset, length)),
  };
}

export async function openFileSource(fileSystem: FileSystem, path: string): Promise<ByteSource> {
  const size = await readFileWith(fileSystem, path, async (reader) => reader.size);
  return createFileSource(fileSystem, path, size);
}

export async function copySource(source: ByteSource, sink: ByteSink): Promise<void> {
  for (let offset = 0; offset < source.size; offset += COPY_BUFFER_SIZE) {
    if (offset > 0 && offset % BYTES_PER_YIELD === 0) await yieldToEventLoop();
    await sink(
      await readExactBytes(source, offset, Math.min(COPY_BUFFER_SIZE, source.size - offset)),
    );
  }
}

/** Returns the SHA-256 of `source` in hex, and passes its bytes to `sink` on the way. */
export async function hashSource(
  crypto: CryptoProvider,
  source: ByteSource,
  sink?: ByteSink,
): Promise<string> {
  const hasher = crypto.createSha256Hasher();
  await copySource(source, (bytes) => {
    hasher.update(bytes);
    return sink?.(bytes);
  });
  return encodeHex(hasher.digest());
}

export async function hashFile(
  { crypto, fileSystem }: Pick<Services, 'crypto' | 'fileSystem'>,
  path: string,
  sink?: ByteSink,
): Promise<string> {
  return hashSource(crypto, await openFileSource(fileSystem, path), sink);
}
