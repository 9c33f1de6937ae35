import { Directory } from 'expo-file-system';

import type { ExternalDirectory, ExternalStorage } from '../../core/services/externalStorage';
import { hasNativeCode, mapDiskFullError } from './nativeErrors';
import { createDirectory, findEntry, getFileName, getFileUri, getParentPath } from './sandboxPaths';
import { systemModule } from './systemModule';

/** iOS and Android, in that order. */
const CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** iCloud Drive lists a file that it has evicted from the device as `.NAME.icloud`. */
const ICLOUD_PLACEHOLDER_NAME = /^\.(.+)\.icloud$/;

async function listFileNames({ token }: ExternalDirectory): Promise<string[]> {
  const names = await systemModule.listFileNames(token);
  return names.map((name) => name.replace(ICLOUD_PLACEHOLDER_NAME, '$1'));
}

async function deleteFile(directory: ExternalDirectory, name: string): Promise<void> {
  const names = await listFileNames(directory);
  if (names.includes(name)) await systemModule.deleteFile(directory.token, name);
}

export const externalStorage: ExternalStorage = {
  async pickDirectory() {
    try {
      const directory = await Directory.pickDirectoryAsync();
      return await systemModule.bookmarkDirectory(directory.uri);
    } catch (error) {
      if (CANCELLATION_CODES.some((code) => hasNativeCode(error, code))) return null;
      throw error;
    }
  },

  listFileNames,

  async exportFile(directory, sourcePath) {
    const name = getFileName(sourcePath);
    // For an existing name, iOS rejects and Android providers create "NAME (1)".
    await deleteFile(directory, name);
    await mapDiskFullError(() =>
      systemModule.exportFile(directory.token, name, getFileUri(sourcePath)),
    );
  },

  importFile: (directory, name, destinationPath) =>
    mapDiskFullError(() => {
      const destinationUri = getFileUri(destinationPath);
      createDirectory(getParentPath(destinationPath));
      findEntry(destinationUri)?.delete();
      return systemModule.importFile(directory.token, name, destinationUri);
    }),

  deleteFile,
};
