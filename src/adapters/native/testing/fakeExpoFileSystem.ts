// expo-file-system on a real temporary directory, with the library's failure modes.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const fakeDisk = {
  rootDirectory: '',
  availableBytes: 0,
  /** Thrown by every write while it is set. */
  writeError: null as Error | null,
  isProviderReadOnly: false,
};

/** Gives each test an empty sandbox. */
export function setUpFakeDisk() {
  beforeEach(() => {
    Object.assign(fakeDisk, {
      rootDirectory: fs.mkdtempSync(path.join(tmpdir(), 'kinfolio sandbox ')),
      availableBytes: 1e9,
      writeError: null,
      isProviderReadOnly: false,
    });
    for (const name of ['Documents', 'Caches', 'tmp', 'provider']) fs.mkdirSync(resolvePath(name));
  });
  afterEach(() => fs.rmSync(fakeDisk.rootDirectory, { recursive: true }));
}

function resolvePath(relativePath: string) {
  return path.join(fakeDisk.rootDirectory, relativePath);
}

function toUri(absolutePath: string) {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

function toPath(uri: string) {
  if (uri.startsWith('content://')) return resolvePath(uri.slice('content://'.length));
  // As java.net.URI does.
  if (/[ [\]|^]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
  return fileURLToPath(uri);
}

/** Writes a file relative to the fake disk's root, and returns its URI. */
export function writeDiskFile(relativePath: string, text: string) {
  fs.mkdirSync(path.dirname(resolvePath(relativePath)), { recursive: true });
  fs.writeFileSync(resolvePath(relativePath), text);
  return pathToFileURL(resolvePath(relativePath)).href;
}

export function readDiskFile(relativePath: string) {
  return fs.readFileSync(resolvePath(relativePath), 'utf8');
}

/** Reads the file at a URI or an absolute path. */
export function readDiskFileAt(location: string) {
  return fs.readFileSync(location.includes('://') ? toPath(location) : location, 'utf8');
}

/** Rejects an existing destination, and leaves a partial file when the write fails. */
export function copyDiskFile(source: File, destination: File) {
  fs.writeFileSync(destination.path, 'partial', { flag: 'wx' });
  checkWritable();
  fs.copyFileSync(source.path, destination.path);
}

export function listDiskFiles() {
  return fs
    .readdirSync(fakeDisk.rootDirectory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => fs.statSync(resolvePath(relativePath)).isFile())
    .sort();
}

function checkWritable() {
  if (fakeDisk.writeError) throw fakeDisk.writeError;
}

class Entry {
  uri: string;

  constructor(parent: string | Entry, name?: string) {
    const parentUri = typeof parent === 'string' ? parent : parent.uri;
    this.uri = name ? `${parentUri}/${name}` : parentUri;
  }

  get path() {
    return toPath(this.uri);
  }

  get name() {
    return path.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(toUri(path.dirname(this.path)));
  }

  protected get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }

  /** Throws for a missing path. */
  delete() {
    if (this.uri.startsWith('content://') && fakeDisk.isProviderReadOnly) {
      throw new Error('failed to delete');
    }
    fs.rmSync(this.path, { recursive: true });
  }

  /** Moves into the destination when that is an existing directory. */
  async move(destination: Entry) {
    const isContainer = destination.stats?.isDirectory();
    fs.renameSync(this.path, path.join(destination.path, isContainer ? this.name : ''));
    this.uri = destination.uri;
  }
}

export class File extends Entry {
  get exists() {
    return this.stats?.isFile() ?? false;
  }

  get size() {
    return this.stats?.size ?? 0;
  }

  create() {
    checkWritable();
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  /** Android copies as many bytes as the source's size, which is 0 for a provider's pipe. */
  async copy(destination: File) {
    copyDiskFile(this, destination);
    if (this.uri.startsWith('content://')) fs.truncateSync(destination.path);
  }

  /** Needs an existing file, as on iOS. */
  open(mode: string) {
    const descriptor = fs.openSync(this.path, 'r+');
    if (mode === FileMode.Truncate) fs.ftruncateSync(descriptor);
    return {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes(bytes: Uint8Array) {
        checkWritable();
        fs.writeSync(descriptor, bytes);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();

  get exists() {
    return this.stats?.isDirectory() ?? false;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('it already exists');
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => {
      const uri = toUri(path.join(this.path, entry.name));
      return entry.isDirectory() ? new Directory(uri) : new File(uri);
    });
  }
}

export const FileMode = { ReadOnly: 'r', Truncate: 'wt' };

export const Paths = {
  get document() {
    return new Directory(toUri(resolvePath('Documents/')));
  },
  get cache() {
    return new Directory(toUri(resolvePath('Caches/')));
  },
  get availableDiskSpace() {
    return fakeDisk.availableBytes;
  },
  extname: path.extname,
};
