import { openRecoverySlot, type RecoveryKeys } from '../../crypto/keySlots';
import { encodeBase64 } from '../../encoding';
import { hasErrorCode } from '../../errors';
import { getProfileLog, type Session } from '../../profiles/session';
import type { Services } from '../../services';
import type { Vault } from '../../vault/vault';
import type { BackupArchive } from '../archive';
import { BackupError } from '../BackupError';
import { BACKUP_KEYS_SECRET, findBackupKey, readBackupKeys, type BackupKeys } from '../backupKeys';
import { listLocalBackups, readLocalBackup } from '../localBackups';
import {
  closeBackup,
  decryptBackupSecret,
  openBackupWithCode,
  readBackupTables,
  type OpenedBackup,
} from '../openBackup';
import { runOnLiveVault, type ReadableLiveVault } from './liveVault';

/** The keys that a PIN or a code gives access to: those of its own kit and of earlier ones. */
export interface VaultAccess extends Omit<RecoveryKeys, 'backupKey'> {
  backupKeys: BackupKeys;
  /** The kit whose code was entered; null for the PIN. */
  enteredKitId: string | null;
}

interface CodeContext {
  services: Services;
  unlockedVault: Vault | null;
  /** Null unless the backup belongs to the live vault. */
  sameVault: ReadableLiveVault | null;
}

/** The result shares the buffers of `access`. */
export function tryOpenBackup(
  { crypto }: Services,
  archive: BackupArchive,
  { masterKey, ownerKey, backupKeys }: VaultAccess,
): OpenedBackup | null {
  const backupKey = findBackupKey(backupKeys, archive.header.recoverySlot.kitId);
  return backupKey && { ...archive, crypto, keys: { masterKey, ownerKey, backupKey } };
}

export async function readSessionAccess(session: Session): Promise<VaultAccess> {
  const backupKeys = await readBackupKeys(session.vault);
  const ownerKey = getProfileLog(session).key.slice();
  return { masterKey: session.vault.log.key.slice(), ownerKey, backupKeys, enteredKitId: null };
}

async function readArchiveAccess(
  { crypto }: Services,
  archive: BackupArchive,
  code: string,
): Promise<VaultAccess> {
  const backup = await openBackupWithCode(crypto, archive, code);
  const { masterKey, ownerKey, backupKey } = backup.keys;
  const { kitId } = archive.header.recoverySlot;
  try {
    const tables = await readBackupTables(backup);
    const earlierKeys = decryptBackupSecret<BackupKeys>(backup, tables, BACKUP_KEYS_SECRET);
    const backupKeys = { ...earlierKeys, [kitId]: encodeBase64(backupKey) };
    backupKey.fill(0);
    return { masterKey, ownerKey, backupKeys, enteredKitId: kitId };
  } catch (error) {
    closeBackup(backup);
    throw error;
  }
}

/** Tries `code` on the latest kit that this device knows for the vault. */
async function readLatestKitAccess(
  { services, unlockedVault, sameVault }: CodeContext,
  vaultId: string,
  code: string,
): Promise<VaultAccess | null> {
  if (!sameVault) {
    const latest = (await listLocalBackups(services, vaultId)).find(({ header }) => header);
    if (!latest) return null;
    return readArchiveAccess(services, await readLocalBackup(services, latest), code);
  }
  const { recoverySlot } = sameVault;
  const { masterKey, ownerKey, backupKey } = await openRecoverySlot(
    services.crypto,
    recoverySlot,
    code,
  );
  backupKey.fill(0);
  const backupKeys = await runOnLiveVault(services, { unlockedVault, masterKey }, readBackupKeys);
  return { masterKey, ownerKey, backupKeys, enteredKitId: recoverySlot.kitId };
}

/** Accepts the backup's own code, and also the code that replaced it, which is the one people keep. */
export async function readCodeAccess(
  context: CodeContext,
  archive: BackupArchive,
  code: string,
): Promise<VaultAccess> {
  const { vaultId, recoverySlot } = archive.header;
  try {
    return await readArchiveAccess(context.services, archive, code);
  } catch (error) {
    if (!hasErrorCode(error, 'wrongRecoveryCode')) throw error;
    const access = await readLatestKitAccess(context, vaultId, code).catch((latestError) => {
      if (hasErrorCode(latestError, 'wrongRecoveryCode')) return null;
      if (latestError instanceof BackupError) return null;
      throw latestError;
    });
    if (access?.backupKeys[recoverySlot.kitId]) return access;
    throw error;
  }
}
