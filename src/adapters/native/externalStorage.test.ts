import { externalStorage } from './externalStorage';
import { systemModule } from './systemModule';
import { createNativeError } from './testing/createNativeError';
import {
  Directory,
  File,
  readDiskFile,
  setUpFakeDisk,
  writeDiskFile,
} from './testing/fakeExpoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./testing/fakeExpoFileSystem'));
jest.mock('./systemModule', () => ({ systemModule: {} }));
setUpFakeDisk();

const directory = { token: 'content://provider', name: 'Backups' };

// The local module rejects an existing destination and a missing source.
beforeEach(() => {
  Object.assign(systemModule, {
    bookmarkDirectory: async (uri) => ({ token: uri, name: 'Backups' }),
    listFileNames: async (token) => new Directory(token).list().map((entry) => entry.name),
    exportFile: (token, name, sourceUri) => new File(sourceUri).copy(new File(token, name)),
    importFile: (token, name, destinationUri) =>
      new File(token, name).copy(new File(destinationUri)),
    deleteFile: async (token, name) => new File(token, name).delete(),
  });
});

test('bookmarks the picked directory', async () => {
  Directory.pickDirectoryAsync.mockResolvedValue({ uri: directory.token });
  expect(await externalStorage.pickDirectory()).toEqual(directory);
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'resolves null on %s',
  async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue(createNativeError(code));
    expect(await externalStorage.pickDirectory()).toBeNull();
  },
);

test('does not mistake a picker failure for cancellation', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(createNativeError('ERR_PICKING_IN_PROGRESS'));
  await expect(externalStorage.pickDirectory()).rejects.toThrow('ERR_PICKING_IN_PROGRESS');
});

test('lists an evicted iCloud file under its own name', async () => {
  writeDiskFile('provider/.backup.tar.icloud', '');
  expect(await externalStorage.listFileNames(directory)).toEqual(['backup.tar']);
});

test('an export replaces a file of the same name', async () => {
  writeDiskFile('provider/backup.tar', 'truncated');
  writeDiskFile('Caches/cache/backup.tar', 'complete');
  await externalStorage.exportFile(directory, 'cache/backup.tar');
  expect(readDiskFile('provider/backup.tar')).toBe('complete');
});

test('an import creates the parent directory', async () => {
  writeDiskFile('provider/backup.tar', 'archive');
  await externalStorage.importFile(directory, 'backup.tar', 'cache/verify/copy.tar');
  expect(readDiskFile('Caches/cache/verify/copy.tar')).toBe('archive');
});

test('an import replaces an earlier copy', async () => {
  writeDiskFile('provider/backup.tar', 'archive');
  writeDiskFile('Caches/cache/copy.tar', 'earlier');
  await externalStorage.importFile(directory, 'backup.tar', 'cache/copy.tar');
  expect(readDiskFile('Caches/cache/copy.tar')).toBe('archive');
});

test('deleting a missing file is not an error', async () => {
  await expect(externalStorage.deleteFile(directory, 'missing.tar')).resolves.toBeUndefined();
});
