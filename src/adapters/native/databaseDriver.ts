import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type {
  DatabaseConnection,
  DatabaseDriver,
  SqlValue,
} from '../../core/services/databaseDriver';
import { mapDiskFullError } from './nativeErrors';
import { getFileName, getFileUri, getParentPath } from './sandboxPaths';

async function executeStatement(
  database: SQLiteDatabase,
  sql: string,
  parameterLists: readonly (readonly SqlValue[])[],
): Promise<void> {
  const statement = await database.prepareAsync(sql);
  try {
    for (const parameters of parameterLists) await statement.executeAsync([...parameters]);
  } finally {
    // sqlite3_finalize always frees the statement, and only repeats the last execution's error.
    await statement.finalizeAsync().catch(() => undefined);
  }
}

function createConnection(database: SQLiteDatabase): DatabaseConnection {
  return {
    executeScript: (sql) => mapDiskFullError(() => database.execAsync(sql)),
    executeStatement: (sql, parameterLists) =>
      mapDiskFullError(() => executeStatement(database, sql, parameterLists)),
    selectRows: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      database.getAllAsync<Row>(sql, [...parameters]),
    close: () => database.closeAsync(),
  };
}

export const databaseDriver: DatabaseDriver = {
  async openDatabase(path) {
    const database = await mapDiskFullError(() =>
      openDatabaseAsync(
        encodeURIComponent(getFileName(path)),
        // A cached connection would keep using a file that a restore or wipe has replaced.
        { useNewConnection: true },
        getFileUri(getParentPath(path)),
      ),
    );
    return createConnection(database);
  },
};
