import { hasErrorCode } from '../errors';
import type { Vault } from '../vault/vault';
import {
  readBackupState,
  updateBackupState,
  type BackupFailure,
  type BackupFailures,
} from './backupState';

const NAMED_FAILURES = ['diskFull', 'locationUnavailable', 'verificationFailed'] as const;

// A full disk also refuses the write that would record the failure.
const unsavedFailures = new WeakMap<Vault, BackupFailures>();

function classifyFailure(error: unknown): BackupFailure {
  return NAMED_FAILURES.find((code) => hasErrorCode(error, code)) ?? 'unknown';
}

export async function readFailures(vault: Vault): Promise<BackupFailures> {
  return unsavedFailures.get(vault) ?? (await readBackupState(vault.database)).failures;
}

export function announceBackupChange({ changeFeed }: Vault): void {
  changeFeed.emitChange({ source: 'device', collection: 'backup' });
}

export async function storeFailure(
  vault: Vault,
  target: keyof BackupFailures,
  failure: BackupFailure | null,
): Promise<void> {
  const previous = await readFailures(vault);
  if (previous[target] !== failure) {
    const failures = { ...previous, [target]: failure };
    await updateBackupState(vault.database, { failures }).then(
      () => unsavedFailures.delete(vault),
      () => unsavedFailures.set(vault, failures),
    );
  }
  announceBackupChange(vault);
}

/** Stores how `operation` ended, for the banners. If the vault locked meanwhile, that rejects. */
export async function trackOutcome<Result>(
  vault: Vault,
  target: keyof BackupFailures,
  operation: () => Promise<Result>,
): Promise<Result> {
  let result: Result;
  try {
    result = await operation();
  } catch (error) {
    await storeFailure(vault, target, classifyFailure(error));
    throw error;
  }
  await storeFailure(vault, target, null);
  return result;
}
