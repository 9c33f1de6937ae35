import type { ExternalDirectory, ExternalStorage } from '../../src/core/services/externalStorage';
import type { FileSystem } from '../../src/core/services/fileSystem';
import { readFileBytes, writeFileBytes } from '../../src/core/storage/files';
import { getFileName } from './fileContents';
import type { KeyValueStore } from './keyValueStore';

export class FakeExternalStorage implements ExternalStorage {
  /** The directory that the user picks; null cancels. */
  pickedDirectory: ExternalDirectory | null = { token: 'documents', name: 'Documents' };
  /** False simulates a revoked grant or a removed card, until the next pick. */
  hasAccess = true;
  /** Simulates a provider that reports success and stores zero bytes. */
  isTruncatingFiles = false;

  constructor(
    private readonly fileSystem: FileSystem,
    /** Contents by `token/name`. */
    readonly files: KeyValueStore<Uint8Array> = new Map<string, Uint8Array>(),
  ) {}

  async pickDirectory(): Promise<ExternalDirectory | null> {
    if (this.pickedDirectory) this.hasAccess = true;
    return this.pickedDirectory;
  }

  async listFileNames(directory: ExternalDirectory): Promise<string[]> {
    const prefix = this.resolveKey(directory, '');
    return [...this.files.keys()].filter((key) => key.startsWith(prefix)).map(getFileName);
  }

  async exportFile(directory: ExternalDirectory, sourcePath: string): Promise<void> {
    const key = this.resolveKey(directory, getFileName(sourcePath));
    const bytes = await readFileBytes(this.fileSystem, sourcePath);
    this.files.set(key, this.isTruncatingFiles ? new Uint8Array() : bytes);
  }

  async importFile(
    directory: ExternalDirectory,
    name: string,
    destinationPath: string,
  ): Promise<void> {
    const bytes = this.files.get(this.resolveKey(directory, name));
    if (!bytes) throw new Error(`File "${name}" does not exist in "${directory.name}"`);
    await writeFileBytes(this.fileSystem, destinationPath, bytes);
  }

  async deleteFile(directory: ExternalDirectory, name: string): Promise<void> {
    this.files.delete(this.resolveKey(directory, name));
  }

  private resolveKey(directory: ExternalDirectory, name: string): string {
    if (!this.hasAccess) throw new Error(`Access to "${directory.name}" was lost`);
    return `${directory.token}/${name}`;
  }
}
