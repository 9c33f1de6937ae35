import type { ExternalDirectory, ExternalStorage } from '../../src/core/services/externalStorage';
import { getFileName } from '../fakes/fileContents';
import type { BrowserFileSystem } from './BrowserFileSystem';

/** Outside `data/` and `cache/`, so it survives a wipe and a reinstall. */
export const EXTERNAL_DIRECTORY_PATH = 'external';

export class BrowserExternalStorage implements ExternalStorage {
  /** True simulates a revoked grant or a removed card, until the next pick. */
  isAccessLost = false;

  constructor(private readonly fileSystem: BrowserFileSystem) {}

  async pickDirectory(): Promise<ExternalDirectory> {
    this.isAccessLost = false;
    return { token: EXTERNAL_DIRECTORY_PATH, name: 'Family backups' };
  }

  async listFileNames(directory: ExternalDirectory): Promise<string[]> {
    const entries = await this.fileSystem.listDirectory(this.resolveDirectory(directory));
    return entries.map((entry) => entry.name);
  }

  async exportFile(directory: ExternalDirectory, sourcePath: string): Promise<void> {
    const destinationPath = `${this.resolveDirectory(directory)}/${getFileName(sourcePath)}`;
    await this.fileSystem.writeFile(destinationPath, this.fileSystem.readFile(sourcePath));
  }

  async importFile(
    directory: ExternalDirectory,
    name: string,
    destinationPath: string,
  ): Promise<void> {
    const bytes = this.fileSystem.readFile(`${this.resolveDirectory(directory)}/${name}`);
    await this.fileSystem.writeFile(destinationPath, bytes);
  }

  async deleteFile(directory: ExternalDirectory, name: string): Promise<void> {
    await this.fileSystem.remove(`${this.resolveDirectory(directory)}/${name}`);
  }

  private resolveDirectory({ token }: ExternalDirectory): string {
    if (this.isAccessLost || token !== EXTERNAL_DIRECTORY_PATH) {
      throw new Error(`Access to the directory with token ${token} is lost`);
    }
    return token;
  }
}
