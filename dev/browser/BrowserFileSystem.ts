import { concatBytes } from '../../src/core/encoding';
import { VaultError } from '../../src/core/errors';
import type {
  DirectoryEntry,
  FileReader,
  FileSystem,
  FileWriter,
  TemporaryFile,
} from '../../src/core/services/fileSystem';
import { getFileName } from '../fakes/fileContents';
import type { FileStore, StoredValue } from './FileStore';

const AVAILABLE_BYTES = 8 * 1024 ** 3;

function listAncestorPaths(path: string): string[] {
  const segments = path.split('/');
  return segments.slice(1).map((_, index) => segments.slice(0, index + 1).join('/'));
}

/** Stores each file and directory under its path. A file is durable once its writer is closed. */
export class BrowserFileSystem implements FileSystem {
  isDiskFull = false;

  constructor(private readonly store: FileStore) {}

  async exists(path: string): Promise<boolean> {
    return this.store.getValue(path) !== undefined;
  }

  async createDirectory(path: string): Promise<void> {
    if (!(await this.exists(path))) await this.storeEntries(path, [[path, null]], []);
  }

  async listDirectory(path: string): Promise<DirectoryEntry[]> {
    const prefix = path.endsWith('/') ? path : `${path}/`;
    return this.store
      .listKeys(prefix)
      .filter((key) => !key.includes('/', prefix.length))
      .map((key) => {
        const value = this.store.getValue(key);
        return { name: getFileName(key), isDirectory: value === null, size: value?.length ?? 0 };
      });
  }

  async openReader(path: string): Promise<FileReader> {
    const bytes = this.readFile(path);
    return {
      size: bytes.length,
      readBytes: async (offset, length) => bytes.slice(offset, offset + length),
      close: async () => {},
    };
  }

  async openWriter(path: string): Promise<FileWriter> {
    const chunks: Uint8Array[] = [];
    await this.writeFile(path, new Uint8Array());
    return {
      writeBytes: async (bytes) => {
        this.assertFreeSpace(path);
        chunks.push(bytes.slice());
      },
      close: () => this.store.setValue(path, concatBytes(chunks)),
    };
  }

  async move(sourcePath: string, destinationPath: string): Promise<void> {
    if (!(await this.exists(sourcePath))) throw new Error(`sourcePath ${sourcePath} is missing`);
    if (await this.exists(destinationPath)) {
      throw new Error(`destinationPath ${destinationPath} already exists`);
    }
    const sourceKeys = this.listTreeKeys(sourcePath);
    const movedEntries = sourceKeys.map((key): [string, StoredValue] => [
      destinationPath + key.slice(sourcePath.length),
      this.store.getValue(key) ?? null,
    ]);
    await this.storeEntries(destinationPath, movedEntries, sourceKeys);
  }

  remove(path: string): Promise<void> {
    return this.store.deleteKeys(this.listTreeKeys(path));
  }

  clearTemporaryFiles(): Promise<void> {
    return this.store.deleteKeys(this.store.listKeys('cache/'));
  }

  async getAvailableBytes(): Promise<number> {
    return this.isDiskFull ? 0 : AVAILABLE_BYTES;
  }

  readFile(path: string): Uint8Array {
    const value = this.store.getValue(path);
    if (!value) throw new Error(`path ${path} is not a file`);
    return value;
  }

  readBlob(path: string, mimeType?: string): Blob {
    return new Blob([this.readFile(path).slice()], { type: mimeType });
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    this.assertFreeSpace(path);
    await this.storeEntries(path, [[path, bytes]], []);
  }

  async createTemporaryFile(name: string, blob: Blob): Promise<TemporaryFile> {
    const path = `cache/${crypto.randomUUID()}/${name}`;
    await this.writeFile(path, new Uint8Array(await blob.arrayBuffer()));
    return { path, name, mimeType: blob.type || 'application/octet-stream', size: blob.size };
  }

  assertFreeSpace(path: string): void {
    if (this.isDiskFull) throw new VaultError('diskFull', `No space left to write ${path}`);
  }

  private listTreeKeys(path: string): string[] {
    return [path, ...this.store.listKeys(`${path}/`)];
  }

  private storeEntries(
    path: string,
    entries: [string, StoredValue][],
    deletedKeys: string[],
  ): Promise<void> {
    const ancestors = listAncestorPaths(path).map((key): [string, StoredValue] => [key, null]);
    return this.store.applyChanges([...ancestors, ...entries], deletedKeys);
  }
}
