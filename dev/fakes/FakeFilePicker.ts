import { createFileTooLargeError } from '../../src/core/errors';
import type { FilePicker, PickedFile, PickOptions } from '../../src/core/services/filePicker';
import type { FileSystem } from '../../src/core/services/fileSystem';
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

  async pickDocument({ maxBytes = Infinity }: PickOptions = {}): Promise<PickedFile | null> {
    const file = this.queuedFiles.shift();
    if (!file) return null;
    if (file.bytes.length > maxBytes) {
      throw createFileTooLargeError(file.bytes.length, maxBytes);
    }
    const copy = await writeTemporaryFile(this.fileSystem, file);
    if (this.originalDeletion === 'unsupported') return copy;
    return { ...copy, deleteOriginal: async () => this.deleteOriginal(file.name) };
  }

  pickPhoto(options?: PickOptions): Promise<PickedFile | null> {
    return this.pickDocument(options);
  }

  private deleteOriginal(name: string): boolean {
    if (this.originalDeletion !== 'allowed') return false;
    this.deletedOriginalNames.push(name);
    return true;
  }
}
