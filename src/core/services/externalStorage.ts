export interface ExternalDirectory {
  /** Opaque and valid across restarts: an Android document tree URI or an iOS bookmark. */
  token: string;
  name: string;
}

/**
 * A directory outside the app that the user chose. Every method rejects once access is lost.
 * Paths are `FileSystem` paths.
 */
export interface ExternalStorage {
  /** Resolves null on cancellation. */
  pickDirectory(): Promise<ExternalDirectory | null>;
  listFileNames(directory: ExternalDirectory): Promise<string[]>;
  /** Copies the file under its own name. A provider can truncate silently, so read it back. */
  exportFile(directory: ExternalDirectory, sourcePath: string): Promise<void>;
  importFile(directory: ExternalDirectory, name: string, destinationPath: string): Promise<void>;
  deleteFile(directory: ExternalDirectory, name: string): Promise<void>;
}
