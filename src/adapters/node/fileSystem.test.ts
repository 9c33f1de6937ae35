import { createTestServices } from '../../../tests/support/createTestServices';
import { writeFileBytes } from '../../core/storage/files';

async function createFileSystemWith(...paths: string[]) {
  const { fileSystem } = createTestServices();
  for (const path of paths) await writeFileBytes(fileSystem, path, Uint8Array.of(1, 2, 3));
  return fileSystem;
}

test('reads fewer bytes at the end of a file', async () => {
  const reader = await (await createFileSystemWith('data/a')).openReader('data/a');
  expect(await reader.readBytes(2, 10)).toEqual(Uint8Array.of(3));
  await reader.close();
});

test('lists files with their sizes, and directories', async () => {
  const fileSystem = await createFileSystemWith('data/a', 'data/b/c');
  expect(await fileSystem.listDirectory('data')).toEqual([
    { name: 'a', isDirectory: false, size: 3 },
    { name: 'b', isDirectory: true, size: 0 },
  ]);
});

test('refuses to move onto an existing file', async () => {
  const fileSystem = await createFileSystemWith('data/a', 'data/b');
  await expect(fileSystem.move('data/a', 'data/b')).rejects.toThrow('already exists');
});

test('clears only temporary files', async () => {
  const fileSystem = await createFileSystemWith('data/a', 'cache/a');
  await fileSystem.clearTemporaryFiles();
  expect(await fileSystem.exists('cache/a')).toBe(false);
  expect(await fileSystem.exists('data/a')).toBe(true);
});

test.each(['other/a', 'data/../a'])('rejects the path %s', async (path) => {
  const fileSystem = await createFileSystemWith();
  await expect(fileSystem.exists(path)).rejects.toThrow(RangeError);
});
