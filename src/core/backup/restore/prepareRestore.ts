import { unwrapKey, type MemberSlot } from '../../crypto/keySlots';
import { encodeBase64 } from '../../encoding';
import { assertOwner, type Session } from '../../profiles/session';
import { scaleProgress, type ProgressListener } from '../../progress';
import type { Services } from '../../services';
import type { KeySlotRow } from '../../storage/KeySlotTable';
import { compareVersions } from '../../storage/version';
import type { BackupArchive } from '../archive';
import { BackupError } from '../BackupError';
import { readBackupKeys } from '../backupKeys';
import { listLocalBackups, readLocalBackup } from '../localBackups';
import {
  closeBackup,
  readBackupTables,
  verifyBackupAttachments,
  type OpenedBackup,
} from '../openBackup';
import { mapBackupContents, type BackupProfile } from '../readBackupContents';
import {
  inspectLiveVault,
  runOnLiveVault,
  type LiveVault,
  type ReadableLiveVault,
} from './liveVault';
import {
  readRetainedStateFromBackup,
  readRetainedStateFromVault,
  type RetainedState,
} from './retainedState';
import { readCodeAccess, readSessionAccess, tryOpenBackup, type VaultAccess } from './unlockBackup';

export interface RestoreRequest {
  archive: BackupArchive;
  /** The open profile, which must be the owner's; null on the lock and welcome screens. */
  session: Session | null;
  /** Null restores with the keys of `session`, after the caller has asked for the PIN. */
  code: string | null;
}

interface BackupSummary {
  /** The owner first. `recordCount` leaves out Trash. */
  profiles: (BackupProfile & { recordCount: number })[];
  recordCount: number;
  unreadableCount: number;
  hasPairedDevices: boolean;
}

/** A verified backup, and what restoring it would do. It holds keys: see `closeBackup`. */
export interface RestorePlan {
  backup: OpenedBackup;
  access: VaultAccess;
  session: Session | null;
  summary: BackupSummary;
  liveVault: LiveVault;
  /** The backup belongs to the live vault, and that vault is readable. */
  isSameVault: boolean;
  /** The live vault's key is available, so it can be backed up before it is replaced. */
  keepsLiveVault: boolean;
  retainedState: RetainedState | null;
  /** The kit that replaced the entered code. If set, the restored vault gets a new kit. */
  replacingKitId: string | null;
  hasOwnerPin: boolean;
}

type NewerVaultState = Pick<RestorePlan, 'retainedState' | 'replacingKitId'>;

/**
 * Restoring over the locked vault hands over its current keys, and with them its current data. A
 * replaced code still yields `masterKey`, so the proof required is the current backup key.
 */
function assertAccessToLiveVault(
  { crypto }: Services,
  { recoverySlot: { kitId, wrappedBackupKey } }: ReadableLiveVault,
  { masterKey, backupKeys }: VaultAccess,
  isUnlocked: boolean,
): void {
  const currentKey = unwrapKey({ crypto, key: masterKey }, `backup/${kitId}`, wrappedBackupKey);
  if (!currentKey) throw new BackupError('backupDamaged', 'masterKey does not match vaultId');
  if (!isUnlocked && backupKeys[kitId] !== encodeBase64(currentKey)) {
    throw new BackupError('recoveryCodeReplaced', `the current kit is ${kitId}`, { kitId });
  }
}

/** After a wipe, the newest in-app backup holds the latest state of the vault on this device. */
async function readNewerVaultState(
  services: Services,
  { header }: BackupArchive,
  access: VaultAccess,
): Promise<NewerVaultState> {
  const backups = await listLocalBackups(services, header.vaultId);
  const isEnteredKitListed = backups.some(
    (backup) => backup.header?.recoverySlot.kitId === access.enteredKitId,
  );
  for (const candidate of backups) {
    if (!candidate.header) continue;
    const { kitId } = candidate.header.recoverySlot;
    const laterBackup = tryOpenBackup(services, await readLocalBackup(services, candidate), access);
    if (!laterBackup) {
      const isLaterKit = isEnteredKitListed || candidate.header.createdAt > header.createdAt;
      return { retainedState: null, replacingKitId: isLaterKit ? kitId : null };
    }
    try {
      return {
        retainedState: await readRetainedStateFromBackup(laterBackup),
        replacingKitId: null,
      };
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
    } finally {
      laterBackup.keys.backupKey.fill(0);
    }
  }
  return { retainedState: null, replacingKitId: null };
}

async function summarizeBackup(
  backup: OpenedBackup,
  onProgress: ProgressListener,
): Promise<BackupSummary> {
  const { records, profiles, unreadableCount, hasPairedDevices } = await mapBackupContents(
    backup,
    (_id, profileId, { registers }) => ({ profileId, isInTrash: !!registers.deletedAt?.[0] }),
    onProgress,
  );
  if (profiles[0]?.relationship !== 'owner') {
    throw new BackupError('backupDamaged', 'the owner profile is unreadable');
  }
  const activeRecords = records.filter(({ isInTrash }) => !isInTrash);
  return {
    profiles: profiles.map((profile) => ({
      ...profile,
      recordCount: activeRecords.filter(({ profileId }) => profileId === profile.id).length,
    })),
    recordCount: activeRecords.length,
    unreadableCount,
    hasPairedDevices,
  };
}

function hasProfilePin(keySlots: readonly KeySlotRow[], profileId = ''): boolean {
  const versions = keySlots.filter(({ id }) => id === `member/${profileId}`);
  const latest = versions.sort(compareVersions).pop();
  return !!latest && (JSON.parse(latest.body) as MemberSlot).kdf !== null;
}

async function readAccess(
  services: Services,
  { archive, session, code }: RestoreRequest,
  sameVault: ReadableLiveVault | null,
): Promise<{ access: VaultAccess; backup: OpenedBackup }> {
  const { vaultId, recoverySlot } = archive.header;
  const unlockedVault = session?.vault ?? null;
  let access: VaultAccess | null = null;
  if (code !== null) {
    access = await readCodeAccess({ services, unlockedVault, sameVault }, archive, code);
  } else if (session?.vault.vaultId === vaultId) {
    access = await readSessionAccess(session);
  }
  const backup = access && tryOpenBackup(services, archive, access);
  if (access && backup) return { access, backup };
  const { kitId } = recoverySlot;
  throw new BackupError('recoveryCodeRequired', `no key of kit ${kitId} is available`, { kitId });
}

/** Whether the unlocked vault holds the key of this backup, so that its PIN is enough. */
export async function canRestoreWithPin(
  { vault }: Session,
  { header }: BackupArchive,
): Promise<boolean> {
  if (vault.vaultId !== header.vaultId) return false;
  return header.recoverySlot.kitId in (await readBackupKeys(vault));
}

/** Opens and verifies the whole backup, and changes nothing. */
export async function prepareRestore(
  services: Services,
  request: RestoreRequest,
  onProgress?: ProgressListener,
): Promise<RestorePlan> {
  const { archive, session } = request;
  if (session) assertOwner(session);
  const unlockedVault = session?.vault ?? null;
  const liveVault = await inspectLiveVault(services, unlockedVault);
  const isSameVault =
    liveVault.state === 'readable' && liveVault.vaultId === archive.header.vaultId;
  const { access, backup } = await readAccess(services, request, isSameVault ? liveVault : null);

  try {
    let newerState: NewerVaultState;
    if (isSameVault) {
      assertAccessToLiveVault(services, liveVault, access, session !== null);
      const keys = { unlockedVault, masterKey: access.masterKey };
      const retainedState = await runOnLiveVault(services, keys, readRetainedStateFromVault);
      newerState = { retainedState, replacingKitId: null };
    } else {
      newerState = await readNewerVaultState(services, archive, access);
    }
    const { replacingKitId: kitId, retainedState } = newerState;
    // A new kit cannot be confirmed in read-only mode.
    if (kitId && services.device.isCompromised()) {
      throw new BackupError('recoveryCodeReplaced', `the current kit is ${kitId}`, { kitId });
    }

    const summary = await summarizeBackup(backup, scaleProgress(onProgress, 0, 50));
    await verifyBackupAttachments(backup, scaleProgress(onProgress, 50, 100));
    const { keySlots } = await readBackupTables(backup);
    const allKeySlots = [...keySlots, ...(retainedState?.keySlots ?? [])];
    return {
      backup,
      access,
      session,
      summary,
      liveVault,
      isSameVault,
      keepsLiveVault: liveVault.state === 'readable' && (isSameVault || session !== null),
      hasOwnerPin: hasProfilePin(allKeySlots, summary.profiles[0]?.id),
      ...newerState,
    };
  } catch (error) {
    closeBackup(backup);
    throw error;
  }
}
