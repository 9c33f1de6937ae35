import type { FileSystem, TemporaryFile } from '../../src/core/services/fileSystem';

export interface FileContents {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

let temporaryFileCount = 0;

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export async function readFileBytes(fileSystem: FileSystem, path: string): Promise<Uint8Array> {
  const reader = await fileSystem.openReader(path);
  try {
    return await reader.readBytes(0, reader.size);
  } finally {
    await reader.close();
  }
}

export async function writeFileBytes(
  fileSystem: FileSystem,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  const writer = await fileSystem.openWriter(path);
  try {
    await writer.writeBytes(bytes);
  } finally {
    await writer.close();
  }
}

/** Writes a file under `cache/`, as a picker, the camera or the printer does. */
export async function writeTemporaryFile(
  fileSystem: FileSystem,
  { name, mimeType, bytes }: FileContents,
): Promise<TemporaryFile> {
  temporaryFileCount += 1;
  const path = `cache/${temporaryFileCount}-${name.replaceAll('/', '_')}`;
  await writeFileBytes(fileSystem, path, bytes);
  return { path, name, mimeType, size: bytes.length };
}
