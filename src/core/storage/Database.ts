import { Mutex } from 'async-mutex';

import { VaultError } from '../errors';
import type {
  DatabaseConnection,
  DatabaseDriver,
  SqlExecutor,
  SqlValue,
} from '../services/databaseDriver';
import { MIGRATIONS } from './migrations';

/** A `Database` or, inside `runTransaction`, the `Transaction`: the database would deadlock. */
export type SqlReader = Pick<SqlExecutor, 'selectRows'>;

export interface Transaction extends SqlExecutor {
  /** Defers an in-memory update until the commit is durable; a rollback drops it. */
  runAfterCommit(callback: () => void): void;
  /** Also removes the data that this transaction overwrote from the write-ahead log. */
  eraseOverwrittenData(): void;
}

/** One SQLite connection behind one mutex. */
export class Database implements SqlReader {
  private readonly mutex = new Mutex();
  private isClosed = false;

  private constructor(private readonly connection: DatabaseConnection) {}

  static async open(driver: DatabaseDriver, path: string): Promise<Database> {
    const database = new Database(await driver.openDatabase(path));
    try {
      await database.migrateSchema();
    } catch (error) {
      await database.close();
      throw error;
    }
    return database;
  }

  selectRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]> {
    return this.runExclusive(() => this.connection.selectRows<Row>(sql, parameters));
  }

  /** Runs several reads with no write between them. */
  readSnapshot<Result>(read: (reader: SqlReader) => Promise<Result>): Promise<Result> {
    return this.runExclusive(() => read(this.connection));
  }

  runTransaction<Result>(write: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const { connection } = this;
    return this.runExclusive(async () => {
      const commitCallbacks: (() => void)[] = [];
      let needsCheckpoint = false;
      let result: Result;
      await connection.executeScript('BEGIN IMMEDIATE');
      try {
        result = await write({
          executeScript: (sql) => connection.executeScript(sql),
          executeStatement: async (sql, parameterLists) => {
            if (parameterLists.length > 0) await connection.executeStatement(sql, parameterLists);
          },
          selectRows: (sql, parameters) => connection.selectRows(sql, parameters),
          runAfterCommit: (callback) => commitCallbacks.push(callback),
          eraseOverwrittenData: () => (needsCheckpoint = true),
        });
        await connection.executeScript('COMMIT');
      } catch (error) {
        // SQLite rolls back by itself on a full disk, and the failing ROLLBACK would hide `error`.
        await connection.executeScript('ROLLBACK').catch(() => undefined);
        throw error;
      }
      for (const callback of commitCallbacks) callback();
      if (needsCheckpoint) {
        // The commit stands, and closing the connection checkpoints again.
        await connection.executeScript('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => undefined);
      }
      return result;
    });
  }

  /**
   * A transaction that fills a new database. A rollback journal copies only the pages that existed
   * before it, whereas the write-ahead log would store every new page twice.
   */
  async runBulkTransaction(write: (transaction: Transaction) => Promise<void>): Promise<void> {
    await this.setJournalMode('DELETE');
    await this.runTransaction(write);
    await this.setJournalMode('WAL');
  }

  /** Waits for queued work. Later calls reject with `vaultLocked`. */
  close(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) return;
      this.isClosed = true;
      await this.connection.close();
    });
  }

  private runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(() => {
      if (this.isClosed) throw new VaultError('vaultLocked', 'database is closed');
      return operation();
    });
  }

  private setJournalMode(mode: 'DELETE' | 'WAL'): Promise<void> {
    return this.runExclusive(() => this.connection.executeScript(`PRAGMA journal_mode = ${mode}`));
  }

  private async migrateSchema(): Promise<void> {
    const [row] = await this.selectRows<{ user_version: number }>('PRAGMA user_version');
    const version = row?.user_version ?? 0;
    if (version > MIGRATIONS.length) {
      throw new VaultError(
        'newerFormat',
        `user_version must be at most ${MIGRATIONS.length}, received ${version}`,
      );
    }
    await this.connection.executeScript(
      'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON',
    );
    if (version === MIGRATIONS.length) return;
    await this.runTransaction(async (transaction) => {
      for (const migration of MIGRATIONS.slice(version)) await transaction.executeScript(migration);
      await transaction.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
}
