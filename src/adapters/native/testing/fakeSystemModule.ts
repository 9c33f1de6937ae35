// The local module on the fake disk. A function exists only on the platforms that define it.
import { Platform } from 'react-native';

import { copyDiskFile, Directory, File, readDiskFileAt } from './fakeExpoFileSystem';

export const PASSWORD_PROTECTED_PDF = '/Encrypt';

const iosFunctions = {
  excludeFromBackup: jest.fn(),
  /** The image is a text file. */
  recognizeLines: async (imageUri) => readDiskFileAt(imageUri).split('\n'),
};

const androidFunctions = {
  copyDocument: async (sourceUri, destinationUri) =>
    copyDiskFile(new File(sourceUri), new File(destinationUri)),
  async validatePdf(path) {
    if (readDiskFileAt(path) === PASSWORD_PROTECTED_PDF) throw new Error('Password required');
  },
  unbindProcessFromNetwork: jest.fn(async () => undefined),
};

export const systemModule = {
  ...(Platform.OS === 'ios' ? iosFunctions : androidFunctions),
  flushToDisk: jest.fn(async () => undefined),
  bookmarkDirectory: async (uri) => ({ token: uri, name: 'Backups' }),
  listFileNames: async (token) => new Directory(token).list().map((entry) => entry.name),
  exportFile: async (token, name, sourceUri) =>
    copyDiskFile(new File(sourceUri), new File(token, name)),
  importFile: async (token, name, destinationUri) =>
    copyDiskFile(new File(token, name), new File(destinationUri)),
  deleteFile: async (token, name) => new File(token, name).delete(),
};
