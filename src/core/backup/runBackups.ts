import { recordAuditEvent } from '../audit/auditLog';
import { DAY_MS } from '../durations';
import { hasErrorCode } from '../errors';
import { scaleProgress, type ProgressListener } from '../progress';
import { createTemporaryPath } from '../storage/temporaryFiles';
import type { Vault } from '../vault/vault';
import { announceBackupChange, readFailures, trackOutcome } from './backupFailures';
import { readBackupState, updateBackupState, type BackupLocation } from './backupState';
import { countStoredRecords, isMarkerOutdated } from './changeMarker';
import { createLocalBackup, type WrittenBackup } from './createLocalBackup';
import { exportBackup, formatBackupFileName } from './exportBackup';
import { listLocalBackups, readLocalBackup, runBackupExclusive } from './localBackups';
import { callLocation, pruneOutsideCopies, writeOutsideCopy } from './outsideCopy';

/** A time in the future counts as expired, or a clock that was ahead would suspend backups. */
function isExpired(vault: Vault, createdAt: number): boolean {
  const ageMs = vault.services.clock.getTimeMs() - createdAt;
  return ageMs < 0 || ageMs > DAY_MS;
}

/**
 * Returns an in-app backup that holds every change and is at most a day old, and writes one if
 * there is none. Call it inside `runBackupExclusive`.
 */
export async function ensureCurrentBackup(
  vault: Vault,
  onProgress?: ProgressListener,
): Promise<WrittenBackup> {
  const { services, database, vaultId } = vault;
  const { latestBackup } = await readBackupState(database);
  const backups = await listLocalBackups(services, vaultId);
  const latest = backups.find(({ path, kind }) => path === latestBackup?.path && kind !== 'kept');
  const isRecent = !!latest?.header && !isExpired(vault, latest.header.createdAt);
  if (latestBackup && isRecent) {
    const isOutdated = await isMarkerOutdated(vault, latestBackup.marker);
    const isRetryDue = (await readFailures(vault)).backup !== null;
    if (!isOutdated && !isRetryDue) return { ...latestBackup, vaultId };
  }
  // Hashing every shared attachment after each edit would cost more than the backup itself.
  const options = { verifiesPool: !isRecent, onProgress };
  return trackOutcome(vault, 'backup', () => createLocalBackup(vault, 'automatic', options));
}

/** Exporting authenticates the backup. If it is corrupt on disk, a new one replaces it. */
async function exportWithRepair<Result>(
  vault: Vault,
  backup: WrittenBackup,
  runExport: (backup: WrittenBackup) => Promise<Result>,
): Promise<Result> {
  try {
    return await runExport(backup);
  } catch (error) {
    if (!hasErrorCode(error, 'backupDamaged') && !hasErrorCode(error, 'backupTruncated')) {
      throw error;
    }
    return runExport(await createLocalBackup(vault, 'automatic'));
  }
}

/** Makes `location` the current one only once a copy in it is verified. */
export async function copyToLocation(
  vault: Vault,
  location: BackupLocation,
  backup: WrittenBackup,
  onProgress: ProgressListener,
): Promise<void> {
  const copy = await exportWithRepair(vault, backup, (source) =>
    writeOutsideCopy(vault, location, source, onProgress),
  );
  const olderCopies = location.copies.filter(({ name }) => name !== copy.name);
  const updated = { ...location, copies: [copy, ...olderCopies] };
  await updateBackupState(vault.database, { location: updated });
  const copies = await pruneOutsideCopies(vault, updated);
  await updateBackupState(vault.database, { location: { ...updated, copies } });
}

async function isOutsideCopyDue(vault: Vault, location: BackupLocation): Promise<boolean> {
  const [copy] = location.copies;
  if (!copy || isExpired(vault, copy.createdAt)) return true;
  if (await isMarkerOutdated(vault, copy.marker)) return true;
  const { externalStorage } = vault.services;
  const names = await callLocation(() => externalStorage.listFileNames(location.directory));
  return !names.includes(copy.name) || (await readFailures(vault)).location !== null;
}

/** Takes the automatic backup if it is due and, with `includesOutsideCopy`, that copy too. */
export function runDueBackups(
  vault: Vault,
  { includesOutsideCopy }: { includesOutsideCopy: boolean },
): Promise<void> {
  return runBackupExclusive(vault.services, async () => {
    const { latestBackup, location } = await readBackupState(vault.database);
    if (!latestBackup && (await countStoredRecords(vault.database)) === 0) return;
    const backup = await ensureCurrentBackup(vault);
    if (!location || !includesOutsideCopy) return;
    await trackOutcome(vault, 'location', async () => {
      if (!(await isOutsideCopyDue(vault, location))) return;
      await copyToLocation(vault, location, backup, () => undefined);
    });
  });
}

/** "Backup now": a manual backup, which is never rewritten, and its outside copy. */
export function createManualBackup(vault: Vault, onProgress?: ProgressListener): Promise<void> {
  return runBackupExclusive(vault.services, async () => {
    const { location } = await readBackupState(vault.database);
    const options = { onProgress: scaleProgress(onProgress, 0, location ? 50 : 100) };
    const backup = await trackOutcome(vault, 'backup', () =>
      createLocalBackup(vault, 'manual', options),
    );
    await recordAuditEvent(vault, 'backupCreated');
    if (!location) return;
    await trackOutcome(vault, 'location', () =>
      copyToLocation(vault, location, backup, scaleProgress(onProgress, 50, 100)),
    );
  });
}

/** "Save a copy": offers a complete, current backup through the share sheet. */
export async function shareBackup(vault: Vault, onProgress?: ProgressListener): Promise<void> {
  const { services, database } = vault;
  const path = await runBackupExclusive(services, async () => {
    const current = await ensureCurrentBackup(vault, scaleProgress(onProgress, 0, 50));
    return exportWithRepair(vault, current, async (backup) => {
      const archive = await readLocalBackup(services, backup);
      const exportPath = createTemporaryPath(services.crypto, formatBackupFileName(archive.header));
      await exportBackup(vault, archive, exportPath, scaleProgress(onProgress, 50, 100));
      return exportPath;
    });
  });
  await recordAuditEvent(vault, 'backupShared');
  // The file stays until the next lock, because the receiving app may read it later.
  await services.shareSheet.shareFile(path, 'application/x-tar');
  await updateBackupState(database, { lastSharedAt: services.clock.getTimeMs() });
  announceBackupChange(vault);
}
