import { externalStorage } from './externalStorage';
import { createNativeError } from './testing/createNativeError';
import {
  Directory,
  readDiskFile,
  setUpFakeDisk,
  writeDiskFile,
} from './testing/fakeExpoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./testing/fakeExpoFileSystem'));
jest.mock('./systemModule', () => jest.requireActual('./testing/fakeSystemModule'));
setUpFakeDisk();

const directory = { token: 'content://provider', name: 'Backups' };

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
