import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';

import type { TemporaryFile } from '../../core/services/fileSystem';
import { sanitizeFileName } from '../../core/storage/temporaryFiles';
import { mapDiskFullError } from './nativeErrors';
import { createDirectory, findEntry, getFileUri, getParentPath } from './sandboxPaths';
import { systemModule } from './systemModule';

/**
 * Moves or copies a file that a library returned into `cache/`. A `file://` source is the
 * library's plaintext copy and is removed, on failure too; a `content://` source is kept.
 */
export async function createTemporaryFile(
  sourceUri: string,
  name: string,
  mimeType: string,
): Promise<TemporaryFile> {
  const path = `cache/${randomUUID()}/${sanitizeFileName(name)}`;
  const destination = new File(getFileUri(path));
  try {
    await mapDiskFullError(() => {
      createDirectory(getParentPath(path));
      // File.copy would write an empty file for a provider that streams through a pipe.
      return isContentUri(sourceUri)
        ? systemModule.copyDocument(sourceUri, destination.uri)
        : new File(sourceUri).move(destination);
    });
  } catch (error) {
    findEntry(getFileUri(getParentPath(path)))?.delete();
    deleteLibraryCopy(sourceUri);
    throw error;
  }
  return { path, name, mimeType, size: destination.size };
}

export function isContentUri(uri: string): boolean {
  return uri.startsWith('content://');
}

export function deleteLibraryCopy(uri: string): void {
  if (!isContentUri(uri)) findEntry(uri)?.delete();
}
