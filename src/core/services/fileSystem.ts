export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  /** In bytes; 0 for a directory. */
  size: number;
}

export interface FileReader {
  readonly size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FileWriter {
  writeBytes(bytes: Uint8Array): Promise<void>;
  /** On a phone, a file under `data/` survives a power failure once this resolves. */
  close(): Promise<void>;
}

/** A file under `cache/` that the receiver must remove. */
export interface TemporaryFile {
  path: string;
  name: string;
  mimeType: string;
  size: number;
}

/**
 * The app's private storage. A path is relative, `/`-separated and not URL-encoded, and starts
 * with `data/` (persistent, excluded from OS backups) or `cache/` (temporary). A write that finds
 * the disk full rejects with `VaultError('diskFull')`.
 */
export interface FileSystem {
  exists(path: string): Promise<boolean>;
  /** Creates missing parents too; an existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  /** Returns an empty list for a missing directory. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  openReader(path: string): Promise<FileReader>;
  /** Creates or truncates the file, and creates missing parents. */
  openWriter(path: string): Promise<FileWriter>;
  /** Atomically renames a file or directory, creating parents. Rejects if the destination exists. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree; a missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Empties `cache/` and the directories where pickers, the camera and printing leave files. */
  clearTemporaryFiles(): Promise<void>;
  getAvailableBytes(): Promise<number>;
}
