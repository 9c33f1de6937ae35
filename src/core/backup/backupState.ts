import type { ExternalDirectory } from '../services/externalStorage';
import type { Database, SqlReader } from '../storage/Database';
import { readLocalValue, writeLocalValue } from '../storage/localData';
import type { ChangeMarker } from './changeMarker';

/** A file in the outside directory that this device wrote and read back. */
export interface OutsideCopy {
  name: string;
  createdAt: number;
  kitId: string;
  marker: ChangeMarker;
}

export interface BackupLocation {
  directory: ExternalDirectory;
  /** The user's own statement: the app cannot tell where a directory really is. */
  isOffDevice: boolean;
  /** Newest first. */
  copies: OutsideCopy[];
}

export type BackupFailure = 'diskFull' | 'locationUnavailable' | 'verificationFailed' | 'unknown';

/** Why the last in-app backup and the last outside copy failed; null after a success. */
export type BackupFailures = Record<'backup' | 'location', BackupFailure | null>;

/** This device's bookkeeping. It is a local value, and holds nothing about the vault's contents. */
export interface BackupState {
  /** Of the newest in-app backup that was written from this database. */
  latestBackup: { path: string; marker: ChangeMarker } | null;
  location: BackupLocation | null;
  failures: BackupFailures;
  lastSharedAt: number | null;
}

const INITIAL_STATE: BackupState = {
  latestBackup: null,
  location: null,
  failures: { backup: null, location: null },
  lastSharedAt: null,
};

export async function readBackupState(reader: SqlReader): Promise<BackupState> {
  return { ...INITIAL_STATE, ...(await readLocalValue<BackupState>(reader, 'backupState')) };
}

export function updateBackupState(
  database: Database,
  changes: Partial<BackupState>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const state = { ...(await readBackupState(transaction)), ...changes };
    await writeLocalValue(transaction, 'backupState', state);
  });
}
