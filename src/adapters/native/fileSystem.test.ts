import { relative } from 'node:path';

import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { decodeUtf8, encodeUtf8 } from '../../core/encoding';
import { createFileSystem } from './fileSystem';
import { systemModule } from './systemModule';
import {
  fakeDisk,
  listDiskFiles,
  readDiskFile,
  setUpFakeDisk,
  writeDiskFile,
} from './testing/fakeExpoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./testing/fakeExpoFileSystem'));
jest.mock('./systemModule', () => jest.requireActual('./testing/fakeSystemModule'));
setUpFakeDisk();
beforeEach(() => jest.clearAllMocks());

async function writeText(path: string, text: string) {
  const writer = await createFileSystem().openWriter(path);
  try {
    await writer.writeBytes(encodeUtf8(text));
  } finally {
    await writer.close();
  }
}

if (Platform.OS === 'ios') {
  test('excludes the parent of data/ from backups', () => {
    createFileSystem();
    expect(systemModule.excludeFromBackup).toHaveBeenCalledWith(Paths.document.uri);
  });
}

test('a writer creates the file and its parents', async () => {
  await writeText('data/a/b/file', 'text');
  expect(readDiskFile('Documents/data/a/b/file')).toBe('text');
});

test('a writer truncates an existing file', async () => {
  await writeText('cache/file', 'long contents');
  await writeText('cache/file', 'short');
  expect(readDiskFile('Caches/cache/file')).toBe('short');
});

test('a reader returns fewer bytes at the end of the file', async () => {
  await writeText('data/file', 'abcdef');
  const reader = await createFileSystem().openReader('data/file');
  expect([reader.size, decodeUtf8(await reader.readBytes(4, 10))]).toEqual([6, 'ef']);
  await reader.close();
});

test.each(['Tax [2026] 100% #1?.pdf', 'a%20b', 'पासपोर्ट.jpg'])(
  'keeps the name %s',
  async (name) => {
    await writeText(`data/${name}`, 'abc');
    expect(await createFileSystem().listDirectory('data')).toEqual([
      { name, isDirectory: false, size: 3 },
    ]);
  },
);

test.each(['data/../escape', '/etc/file', 'file'])('rejects the path %s', async (path) => {
  await expect(createFileSystem().exists(path)).rejects.toThrow(RangeError);
});

test('lists a missing directory as empty', async () => {
  expect(await createFileSystem().listDirectory('data/missing')).toEqual([]);
});

test('removing a missing path is not an error', async () => {
  await expect(createFileSystem().remove('data/missing')).resolves.toBeUndefined();
});

test('moves a directory to a destination whose parent is missing', async () => {
  await writeText('data/source/file', 'text');
  await createFileSystem().move('data/source', 'data/parent/destination');
  expect(listDiskFiles()).toEqual(['Documents/data/parent/destination/file']);
});

test('refuses to move a directory onto an existing one', async () => {
  await writeText('data/source/file', 'text');
  await createFileSystem().createDirectory('data/destination');
  await expect(createFileSystem().move('data/source', 'data/destination')).rejects.toThrow(
    'exists',
  );
  expect(listDiskFiles()).toEqual(['Documents/data/source/file']);
});

describe('durability', () => {
  function listFlushedPaths() {
    return systemModule.flushToDisk.mock.calls.map(([path]) =>
      relative(fakeDisk.rootDirectory, path),
    );
  }

  test('closing a writer flushes a file under data/ only', async () => {
    await writeText('data/next backup', 'text');
    await writeText('cache/file', 'text');
    expect(listFlushedPaths()).toEqual(['Documents/data/next backup']);
  });

  test('closing a writer rejects when the flush fails', async () => {
    systemModule.flushToDisk.mockRejectedValueOnce(new Error('fsync failed: ENOSPC'));
    await expect(writeText('data/file', 'text')).rejects.toMatchObject({ code: 'diskFull' });
  });

  test("a move flushes the destination's directory", async () => {
    writeDiskFile('Documents/data/partial', 'text');
    await createFileSystem().move('data/partial', 'data/backups/1.tar');
    expect(listFlushedPaths()).toEqual(['Documents/data/backups']);
  });

  test('a completed move resolves when the flush fails', async () => {
    writeDiskFile('Documents/data/partial', 'text');
    systemModule.flushToDisk.mockRejectedValueOnce(new Error('fsync failed: EIO'));
    await expect(createFileSystem().move('data/partial', 'data/1.tar')).resolves.toBeUndefined();
  });
});

test('reports ENOSPC as a full disk', async () => {
  fakeDisk.writeError = new Error('write failed: ENOSPC (No space left on device)');
  await expect(writeText('data/file', 'text')).rejects.toMatchObject({ code: 'diskFull' });
});

test('reports a localised error as a full disk when no space is left', async () => {
  fakeDisk.writeError = new Error('Die Datei konnte nicht gesichert werden.');
  fakeDisk.availableBytes = 0;
  await expect(writeText('data/file', 'text')).rejects.toMatchObject({ code: 'diskFull' });
});

test('passes other write errors through', async () => {
  fakeDisk.writeError = new Error('EIO');
  await expect(writeText('data/file', 'text')).rejects.toBe(fakeDisk.writeError);
});

test('clears the plaintext copies of every library and keeps data/', async () => {
  for (const name of ['cache', 'Camera', 'DocumentPicker', 'ImagePicker', 'Print']) {
    writeDiskFile(`Caches/${name}/file`, 'plaintext');
  }
  if (Platform.OS === 'ios') writeDiskFile('tmp/app.kinfolio-Inbox/file', 'plaintext');
  await writeText('data/file', 'ciphertext');
  await createFileSystem().clearTemporaryFiles();
  expect(listDiskFiles()).toEqual(['Documents/data/file']);
});
