import type { FileSystem, TemporaryFile } from '../../src/core/services/fileSystem';
import { writeFileBytes } from '../../src/core/storage/files';

export interface FileContents {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

let temporaryFileCount = 0;

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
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
