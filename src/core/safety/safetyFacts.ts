import { readBackupStatus, type BackupStatus } from '../backup/backupStatus';
import type { Session } from '../profiles/session';
import { readLastSync, type LastSync } from '../sync/syncResults';
import { getCurrentKitId, readPendingKit } from '../vault/emergencyKit';
import { getVaultSettings, type VaultSettings } from '../vault/vaultSettings';

/** The stored outcomes of checks that really ran. It holds no secret. */
export interface SafetyFacts extends Pick<VaultSettings, 'confirmedKit' | 'recoveryTest'> {
  kitId: string;
  /** The kit that the owner has been shown on this device but has not typed back. */
  pendingKitId: string | null;
  backup: BackupStatus;
  lastSync: Pick<LastSync, 'deviceName' | 'syncedAt'> | null;
}

export async function readSafetyFacts(session: Session): Promise<SafetyFacts> {
  const { vault } = session;
  const { confirmedKit, recoveryTest } = getVaultSettings(vault);
  return {
    kitId: getCurrentKitId(vault),
    confirmedKit,
    recoveryTest,
    pendingKitId: (await readPendingKit(session))?.kitId ?? null,
    backup: await readBackupStatus(vault),
    lastSync: await readLastSync(vault),
  };
}
