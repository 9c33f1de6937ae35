import { join } from 'node:path';

import { DatabaseSync, type StatementSyncInstance } from '@photostructure/sqlite';

import type {
  DatabaseConnection,
  DatabaseDriver,
  SqlValue,
} from '../../core/services/databaseDriver';
import { translateDiskFull } from './translateDiskFull';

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
      statementsBySql.clear();
      if (database.isOpen) database.close();
    },
  };
}

/** `rootDirectory` is the one given to `createNodeFileSystem`. */
export function createNodeDatabaseDriver(rootDirectory: string): DatabaseDriver {
  return { openDatabase: async (path) => openConnection(join(rootDirectory, path)) };
}
