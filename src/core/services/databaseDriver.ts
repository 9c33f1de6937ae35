export type SqlValue = string | number | Uint8Array | null;

export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement once for each list of positional parameters. */
  executeStatement(sql: string, parameterLists: readonly (readonly SqlValue[])[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface DatabaseConnection extends SqlExecutor {
  close(): Promise<void>;
}

/** SQLite. A write that finds the disk full rejects with `VaultError('diskFull')`. */
export interface DatabaseDriver {
  /** Opens or creates the database at `path`, a `FileSystem` path whose directory exists. */
  openDatabase(path: string): Promise<DatabaseConnection>;
}
