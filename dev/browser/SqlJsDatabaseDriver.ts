import initSqlJs, { type Database } from 'sql.js';

import { concatBytes } from '../../src/core/encoding';
import type {
  DatabaseConnection,
  DatabaseDriver,
  SqlValue,
} from '../../src/core/services/databaseDriver';
import type { BrowserFileSystem } from './BrowserFileSystem';

/** `Database.export` reopens the connection, which resets these. */
const CONNECTION_PRAGMAS = ['foreign_keys', 'secure_delete'];

/** Chromium limits one IndexedDB value to 133 MB, so a larger database takes several files. */
const MAX_PART_BYTES = 64 * 1024 * 1024;

/** sql.js can only export the whole database, which past this size would stall every save. */
const MAX_BYTES_STORED_AT_COMMIT = 12 * 1024 * 1024;

/** `commit` stores the file after each write outside a transaction; `close` only when it closes. */
type PersistenceMode = 'commit' | 'close';

function getPartPath(path: string, partIndex: number): string {
  return partIndex === 0 ? path : `${path}.${partIndex}`;
}

/** Every part but the last is full. The last may be empty. */
async function writeParts(
  fileSystem: BrowserFileSystem,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  for (let offset = 0; offset <= bytes.length; offset += MAX_PART_BYTES) {
    const partPath = getPartPath(path, offset / MAX_PART_BYTES);
    await fileSystem.writeFile(partPath, bytes.slice(offset, offset + MAX_PART_BYTES));
  }
}

function readParts(fileSystem: BrowserFileSystem, path: string): Uint8Array {
  const parts = [fileSystem.readFile(path)];
  while (parts.at(-1)?.length === MAX_PART_BYTES) {
    parts.push(fileSystem.readFile(getPartPath(path, parts.length)));
  }
  return concatBytes(parts);
}

class SqlJsConnection implements DatabaseConnection {
  private storedChangeMarker: string;

  constructor(
    private readonly database: Database,
    private readonly path: string,
    private readonly fileSystem: BrowserFileSystem,
    private readonly persistenceMode: PersistenceMode,
  ) {
    this.storedChangeMarker = this.getChangeMarker();
  }

  async executeScript(sql: string): Promise<void> {
    this.database.run(sql);
    if (this.persistenceMode === 'commit') await this.persistCommittedChanges();
  }

  async executeStatement(
    sql: string,
    parameterLists: readonly (readonly SqlValue[])[],
  ): Promise<void> {
    if (parameterLists.length > 0) this.fileSystem.assertFreeSpace(this.path);
    const statement = this.database.prepare(sql);
    try {
      parameterLists.forEach((parameters) => statement.run([...parameters]));
    } finally {
      statement.free();
    }
    if (this.persistenceMode === 'commit') await this.persistCommittedChanges();
  }

  async selectRows<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
    const rows: Row[] = [];
    const statement = this.database.prepare(sql, [...parameters]);
    try {
      while (statement.step()) rows.push(statement.getAsObject() as Row);
    } finally {
      statement.free();
    }
    return rows;
  }

  async close(): Promise<void> {
    await this.persistCommittedChanges();
    this.database.close();
  }

  private selectNumber(sql: string): number {
    return Number(this.database.exec(sql)[0]?.values[0]?.[0]);
  }

  private getChangeMarker(): string {
    return ['SELECT total_changes()', 'PRAGMA schema_version', 'PRAGMA user_version']
      .map((sql) => this.selectNumber(sql))
      .join();
  }

  /** sql.js does not expose sqlite3_get_autocommit, and BEGIN fails inside a transaction. */
  private isInTransaction(): boolean {
    try {
      this.database.run('BEGIN; ROLLBACK');
      return false;
    } catch {
      return true;
    }
  }

  private async persistCommittedChanges(): Promise<void> {
    if (this.isInTransaction() || this.getChangeMarker() === this.storedChangeMarker) return;
    const pragmaStatements = CONNECTION_PRAGMAS.map(
      (name) => `PRAGMA ${name} = ${this.selectNumber(`PRAGMA ${name}`)}`,
    );
    const bytes = this.database.export();
    this.database.run(pragmaStatements.join(';'));
    this.storedChangeMarker = this.getChangeMarker();
    await writeParts(this.fileSystem, this.path, bytes);
  }
}

/**
 * SQLite in memory, stored in the preview's file system. A large database is stored only when the
 * vault locks, so reloading the page before that loses its latest changes.
 */
export class SqlJsDatabaseDriver implements DatabaseDriver {
  constructor(
    private readonly fileSystem: BrowserFileSystem,
    private readonly persistenceMode: PersistenceMode,
  ) {}

  async openDatabase(path: string): Promise<DatabaseConnection> {
    const sqlJs = await initSqlJs({ locateFile: (fileName) => `/vendor/${fileName}` });
    if (!(await this.fileSystem.exists(path))) {
      await this.fileSystem.writeFile(path, new Uint8Array());
    }
    const bytes = readParts(this.fileSystem, path);
    const mode = bytes.length > MAX_BYTES_STORED_AT_COMMIT ? 'close' : this.persistenceMode;
    return new SqlJsConnection(new sqlJs.Database(bytes), path, this.fileSystem, mode);
  }
}
