import type { ByteSink } from '../crypto/chunkedEncryption';
import { VaultError } from '../errors';
import type { FileReader, FileSystem } from '../services/fileSystem';

export async function readFileWith<Result>(
  fileSystem: FileSystem,
  path: string,
  read: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await fileSystem.openReader(path);
  try {
    return await read(reader);
  } finally {
    await reader.close();
  }
}

export function readFileBytes(fileSystem: FileSystem, path: string): Promise<Uint8Array> {
  return readFileWith(fileSystem, path, (reader) => reader.readBytes(0, reader.size));
}

/** Writes what `write` passes to its sink, and leaves no partial file when that fails. */
export async function writeFileWith<Result>(
  fileSystem: FileSystem,
  path: string,
  write: (sink: ByteSink) => Result | Promise<Result>,
): Promise<Result> {
  try {
    const writer = await fileSystem.openWriter(path);
    try {
      return await write((bytes) => writer.writeBytes(bytes));
    } finally {
      await writer.close();
    }
  } catch (error) {
    await removeQuietly(fileSystem, path);
    throw error;
  }
}

export function writeFileBytes(
  fileSystem: FileSystem,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  return writeFileWith(fileSystem, path, (sink) => sink(bytes));
}

/** For cleanup that a later launch repeats, and whose failure must not mask the real outcome. */
export function removeQuietly(fileSystem: FileSystem, path: string): Promise<void> {
  return fileSystem.remove(path).catch(() => undefined);
}

/** Fails before a long copy instead of at its end. */
export async function assertAvailableBytes(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<void> {
  const availableBytes = await fileSystem.getAvailableBytes();
  if (availableBytes >= requiredBytes) return;
  throw new VaultError('diskFull', `${requiredBytes} bytes required, ${availableBytes} available`);
}

export async function readFileSizes(
  fileSystem: FileSystem,
  directory: string,
): Promise<Map<string, number>> {
  return new Map((await fileSystem.listDirectory(directory)).map(({ name, size }) => [name, size]));
}
