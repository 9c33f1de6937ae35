import { join } from 'node:path';

import {
  DatabaseSync,
  type DatabaseSyncInstance,
  type StatementSyncInstance,
} from '@photostructure/sqlite';

import type {
  DatabaseConnection,
  DatabaseDriver,
  SqlValue,
} from '../../core/services/databaseDriver';
import { translateDiskFull } from './translateDiskFull';

/**
 * The library finalizes a statement only when it is garbage-collected, and until then SQLite defers
 * the rollback and the checkpoint that closing a connection performs.
 */
function flushConnection(database: DatabaseSyncInstance): void {
  try {
    if (database.isTransaction) database.exec('ROLLBACK');
    database.exec('PRAGMA wal_checkpoint(TRUNCATE)');
  } catch {
    // As in sqlite3_close, a damaged file or a full disk leaves the log for the next connection.
  }
}

function openConnection(filePath: string): DatabaseConnection {
  const database = new DatabaseSync(filePath);
  const statementsBySql = new Map<string, StatementSyncInstance>();

  function prepareStatement(sql: string): StatementSyncInstance {
    let statement = statementsBySql.get(sql);
    if (!statement) {
      statement = database.prepare(sql);
      statementsBySql.set(sql, statement);
    }
    return statement;
  }

  return {
    executeScript: (sql) => translateDiskFull(() => database.exec(sql)),
    executeStatement: (sql, parameterLists) =>
      translateDiskFull(() => {
        const statement = prepareStatement(sql);
        for (const parameters of parameterLists) statement.run(...parameters);
      }),
    async selectRows<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
      return prepareStatement(sql).all(...parameters) as Row[];
    },
    async close() {
      if (!database.isOpen) return;
      statementsBySql.clear();
      flushConnection(database);
      database.close();
    },
  };
}

/** `rootDirectory` is the one given to `createNodeFileSystem`. */
export function createNodeDatabaseDriver(rootDirectory: string): DatabaseDriver {
  return { openDatabase: async (path) => openConnection(join(rootDirectory, path)) };
}
