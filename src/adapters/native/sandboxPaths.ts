import { Directory, File, Paths } from 'expo-file-system';

/** Converts a `FileSystem` path to a percent-encoded `file://` URI. */
export function getFileUri(path: string): string {
  const segments = path.split('/').filter((segment) => segment !== '');
  const [rootName] = segments;
  if ((rootName !== 'data' && rootName !== 'cache') || segments.includes('..')) {
    throw new RangeError('path must be under data/ or cache/ and have no ".." segment');
  }
  const root = rootName === 'data' ? Paths.document : Paths.cache;
  // expo-file-system leaves characters such as "[" unencoded, and java.net.URI rejects them.
  return root.uri + segments.map(encodeURIComponent).join('/');
}

/** Converts a `FileSystem` path to an absolute path that is not percent-encoded. */
export function getAbsolutePath(path: string): string {
  return decodeURIComponent(getFileUri(path).slice('file://'.length));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function createDirectory(path: string): void {
  new Directory(getFileUri(path)).create({ intermediates: true, idempotent: true });
}

/** Returns the file or directory at `uri`, or null when nothing is there. */
export function findEntry(uri: string): File | Directory | null {
  // On iOS, Paths.info parses the decoded path as a URL, and reports a parse failure as absence.
  const file = new File(uri);
  if (file.exists) return file;
  const directory = new Directory(uri);
  return directory.exists ? directory : null;
}
