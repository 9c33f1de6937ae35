import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileReader, FileSystem, FileWriter } from '../../core/services/fileSystem';
import { mapDiskFullError } from './nativeErrors';
import {
  createDirectory,
  findEntry,
  getAbsolutePath,
  getFileUri,
  getParentPath,
} from './sandboxPaths';
import { systemModule } from './systemModule';

const LIBRARY_CACHE_DIRECTORY_NAMES = ['Camera', 'DocumentPicker', 'ImagePicker', 'Print'];

/** Files under `cache/` need not survive a power failure. */
async function flushToDisk(path: string): Promise<void> {
  if (path.split('/')[0] === 'data') await systemModule.flushToDisk(getAbsolutePath(path));
}

function openReader(path: string): FileReader {
  const file = new File(getFileUri(path));
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    async readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

function openWriter(path: string): FileWriter {
  createDirectory(getParentPath(path));
  const file = new File(getFileUri(path));
  // iOS opens handles only on existing files.
  if (!file.exists) file.create();
  const handle = file.open(FileMode.Truncate);
  return {
    writeBytes: (bytes) => mapDiskFullError(() => handle.writeBytes(bytes)),
    close: () =>
      mapDiskFullError(() => {
        handle.close();
        return flushToDisk(path);
      }),
  };
}

async function moveEntry(sourcePath: string, destinationPath: string): Promise<void> {
  const source = findEntry(getFileUri(sourcePath));
  if (!source) throw new Error('sourcePath does not exist');
  const destinationUri = getFileUri(destinationPath);
  // The library would move a directory into an existing destination instead of rejecting.
  if (findEntry(destinationUri)) throw new Error('destinationPath already exists');
  createDirectory(getParentPath(destinationPath));
  await source.move(
    source instanceof Directory ? new Directory(destinationUri) : new File(destinationUri),
  );
  // The entry has moved, so a rejection would make the caller undo a change that took effect.
  await flushToDisk(getParentPath(destinationPath)).catch(() => undefined);
}

/** The iOS document picker leaves its copies in `tmp`, which has to exist for the system's use. */
function emptyIosTemporaryDirectory(): void {
  const directory = new Directory(Paths.document.parentDirectory, 'tmp');
  for (const entry of directory.exists ? directory.list() : []) {
    try {
      entry.delete();
    } catch {
      // System frameworks keep entries here that the app cannot delete.
    }
  }
}

function clearTemporaryFiles(): void {
  findEntry(getFileUri('cache'))?.delete();
  createDirectory('cache');
  for (const name of LIBRARY_CACHE_DIRECTORY_NAMES) findEntry(Paths.cache.uri + name)?.delete();
  if (Platform.OS === 'ios') emptyIosTemporaryDirectory();
}

export function createFileSystem(): FileSystem {
  // The flag is set on the parent of data/, so it survives removing and recreating data/.
  if (Platform.OS === 'ios') systemModule.excludeFromBackup(Paths.document.uri);

  return {
    exists: async (path) => findEntry(getFileUri(path)) !== null,
    createDirectory: (path) => mapDiskFullError(() => createDirectory(path)),
    async listDirectory(path) {
      const directory = new Directory(getFileUri(path));
      if (!directory.exists) return [];
      return directory.list().map((entry) => {
        const isDirectory = entry instanceof Directory;
        return { name: entry.name, isDirectory, size: isDirectory ? 0 : entry.size };
      });
    },
    openReader: async (path) => openReader(path),
    openWriter: (path) => mapDiskFullError(() => openWriter(path)),
    move: (sourcePath, destinationPath) =>
      mapDiskFullError(() => moveEntry(sourcePath, destinationPath)),
    remove: async (path) => findEntry(getFileUri(path))?.delete(),
    clearTemporaryFiles: async () => clearTemporaryFiles(),
    getAvailableBytes: async () => Paths.availableDiskSpace,
  };
}
