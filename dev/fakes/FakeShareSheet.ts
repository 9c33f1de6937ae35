import type { FileSystem } from '../../src/core/services/fileSystem';
import type { ShareSheet } from '../../src/core/services/shareSheet';
import { readFileBytes } from '../../src/core/storage/files';
import { getFileName, type FileContents } from './fileContents';

export class FakeShareSheet implements ShareSheet {
  isAvailable = true;
  readonly sharedFiles: FileContents[] = [];

  constructor(private readonly fileSystem: FileSystem) {}

  async shareFile(path: string, mimeType: string): Promise<void> {
    if (!this.isAvailable) throw new Error('Sharing is unavailable');
    if (!path.startsWith('cache/')) {
      throw new RangeError(`path must start with cache/, received "${path}"`);
    }
    const bytes = await readFileBytes(this.fileSystem, path);
    this.sharedFiles.push({ name: getFileName(path), mimeType, bytes });
  }
}
