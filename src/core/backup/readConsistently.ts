import type { Database, SqlReader } from '../storage/Database';
import { readDatabaseMarker } from './changeMarker';

const MAX_OPTIMISTIC_ATTEMPT_COUNT = 3;

/** Backed-up rows change only when a change set is appended or applied, or a key slot changes. */
async function readRowsVersion(reader: SqlReader): Promise<string> {
  const pendingCounts = await reader.selectRows(
    'SELECT COUNT(*) FROM change_sets WHERE is_pending = 1',
  );
  return JSON.stringify([await readDatabaseMarker(reader), pendingCounts]);
}

/**
 * Gives the result of `Database.readSnapshot` without holding the mutex for the whole of `read`,
 * which takes seconds on a large vault. `read` runs again if a commit intervened, and under the
 * mutex after `MAX_OPTIMISTIC_ATTEMPT_COUNT` attempts, so that continuous saves cannot starve it.
 */
export async function readConsistently<Result>(
  database: Database,
  read: (reader: SqlReader) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 0; attemptCount < MAX_OPTIMISTIC_ATTEMPT_COUNT; attemptCount++) {
    const version = await database.readSnapshot(readRowsVersion);
    const result = await read(database);
    if ((await database.readSnapshot(readRowsVersion)) === version) return result;
  }
  return database.readSnapshot(read);
}
