import * as fs from 'node:fs';
import { dirname, join } from 'node:path';

import type { FileReader, FileSystem, FileWriter } from '../../core/services/fileSystem';
import { translateDiskFull } from './translateDiskFull';

/** Opens any file on this computer, such as a backup named on the command line. */
export function openFileReader(filePath: string): FileReader {
  const descriptor = fs.openSync(filePath, 'r');
  const { size } = fs.fstatSync(descriptor);
  return {
    size,
    async readBytes(offset, length) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
      const readLength = fs.readSync(descriptor, bytes, 0, bytes.length, offset);
      return bytes.subarray(0, readLength);
    },
    close: createCloseFunction(descriptor),
  };
}

function openFileWriter(filePath: string): FileWriter {
  fs.mkdirSync(dirname(filePath), { recursive: true });
  const descriptor = fs.openSync(filePath, 'w', 0o600);
  return {
    writeBytes: (bytes) => translateDiskFull(() => fs.writeFileSync(descriptor, bytes)),
    close: createCloseFunction(descriptor),
  };
}

/** The result is idempotent, because the OS reuses the number of a closed descriptor. */
function createCloseFunction(descriptor: number): () => Promise<void> {
  let isClosed = false;
  return async () => {
    if (isClosed) return;
    isClosed = true;
    fs.closeSync(descriptor);
  };
}

/** Keeps `data/` and `cache/` under `rootDirectory`, which must exist. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  function resolvePath(path: string): string {
    const segments = path.split(/[/\\]/);
    if ((segments[0] !== 'data' && segments[0] !== 'cache') || segments.includes('..')) {
      throw new RangeError(`path must be inside data/ or cache/, received "${path}"`);
    }
    return join(rootDirectory, path);
  }

  async function removePath(path: string): Promise<void> {
    fs.rmSync(resolvePath(path), { recursive: true, force: true });
  }

  return {
    exists: async (path) => fs.existsSync(resolvePath(path)),
    createDirectory: (path) =>
      translateDiskFull(() => void fs.mkdirSync(resolvePath(path), { recursive: true })),
    async listDirectory(path) {
      const directory = resolvePath(path);
      if (!fs.existsSync(directory)) return [];
      return Array.from(fs.readdirSync(directory), (name) => {
        const stats = fs.statSync(join(directory, name));
        return { name, isDirectory: stats.isDirectory(), size: stats.isFile() ? stats.size : 0 };
      });
    },
    openReader: async (path) => openFileReader(resolvePath(path)),
    openWriter: (path) => translateDiskFull(() => openFileWriter(resolvePath(path))),
    move: (sourcePath, destinationPath) =>
      translateDiskFull(() => {
        const destination = resolvePath(destinationPath);
        if (fs.existsSync(destination)) {
          throw new Error(`destinationPath "${destinationPath}" already exists`);
        }
        fs.mkdirSync(dirname(destination), { recursive: true });
        fs.renameSync(resolvePath(sourcePath), destination);
      }),
    remove: removePath,
    clearTemporaryFiles: () => removePath('cache'),
    async getAvailableBytes() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
  };
}
