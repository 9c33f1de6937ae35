import { createFileTooLargeError } from '../../src/core/errors';
import type { FilePicker, PickedFile, PickOptions } from '../../src/core/services/filePicker';
import type { FileSystem, TemporaryFile } from '../../src/core/services/fileSystem';
import { writeTemporaryFile, type FileContents } from './fileContents';

export class FakeFilePicker implements FilePicker {
  /** `unsupported` simulates iOS, which hands over only a copy. */
  originalDeletion: 'unsupported' | 'allowed' | 'refused' = 'unsupported';
  readonly deletedOriginalNames: string[] = [];
  private readonly queuedFiles: FileContents[] = [];

  constructor(private readonly fileSystem: FileSystem) {}

  /** Sets the result of the next pick. With nothing queued, the user cancels. */
  queueFile(file: FileContents): void {
    this.queuedFiles.push(file);
  }

  async pickDocument(options?: PickOptions): Promise<PickedFile | null> {
    const copy = await this.copyQueuedFile(options);
    if (!copy || this.originalDeletion === 'unsupported') return copy;
    return { ...copy, deleteOriginal: async () => this.deleteOriginal(copy.name) };
  }

  pickPhoto(options?: PickOptions): Promise<TemporaryFile | null> {
    return this.copyQueuedFile(options);
  }

  private async copyQueuedFile({
    maxBytes = Infinity,
  }: PickOptions = {}): Promise<TemporaryFile | null> {
    const file = this.queuedFiles.shift();
    if (!file) return null;
    if (file.bytes.length > maxBytes) throw createFileTooLargeError(file.bytes.length, maxBytes);
    return writeTemporaryFile(this.fileSystem, file);
  }

  private deleteOriginal(name: string): boolean {
    if (this.originalDeletion !== 'allowed') return false;
    this.deletedOriginalNames.push(name);
    return true;
  }
}
