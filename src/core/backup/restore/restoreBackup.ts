import { writeAuditEvent } from '../../audit/auditLog';
import { createRecoverySlot } from '../../crypto/keySlots';
import { getOwnerProfile } from '../../profiles/profile';
import { endSession, startSession, type Session } from '../../profiles/session';
import { scaleProgress, sumSizes, type ProgressListener } from '../../progress';
import type { Services } from '../../services';
import { applyPendingChangeSets } from '../../storage/applyPendingChangeSets';
import type { Transaction } from '../../storage/Database';
import { assertAvailableBytes } from '../../storage/files';
import { writeLocalSecret } from '../../storage/localData';
import { generateKit, getCurrentKitId, writePendingKit } from '../../vault/emergencyKit';
import { installVault } from '../../vault/installVault';
import { replaceOwnerPin, type RecoveryPins } from '../../vault/recoverVault';
import { lockVault, type Vault } from '../../vault/vault';
import { getVaultSettings, writeVaultSettings } from '../../vault/vaultSettings';
import { BACKUP_KEYS_SECRET, readBackupKeys } from '../backupKeys';
import { updateBackupState } from '../backupState';
import { createLocalBackup } from '../createLocalBackup';
import { getLocalBackupPath, listLocalBackups, runBackupExclusive } from '../localBackups';
import { closeBackup } from '../openBackup';
import { copyBackupAttachments, copyBackupRows } from './copyBackupRows';
import { runOnLiveVault } from './liveVault';
import type { RestorePlan } from './prepareRestore';
import { addClosedShares, applyRetainedState, readRetainedStateFromVault } from './retainedState';

/** Backs up the vault that is about to be replaced, and rereads what the restore must retain. */
async function keepLiveVault(
  services: Services,
  plan: RestorePlan,
  onProgress: ProgressListener,
): Promise<RestorePlan> {
  const { access, session, isSameVault } = plan;
  const keys = { unlockedVault: session?.vault ?? null, masterKey: access.masterKey };
  return runOnLiveVault(services, keys, async (liveVault) => {
    await createLocalBackup(liveVault, 'kept', { verifiesPool: false, onProgress });
    if (!isSameVault) {
      return { ...plan, retainedState: await addClosedShares(plan.retainedState, liveVault) };
    }
    const backupKeys = { ...access.backupKeys, ...(await readBackupKeys(liveVault)) };
    const retainedState = await readRetainedStateFromVault(liveVault);
    return { ...plan, access: { ...access, backupKeys }, retainedState };
  });
}

/** Otherwise the restored vault's automatic backups would prune the only copy of newer data. */
async function keepNewerBackup(services: Services, { backup }: RestorePlan): Promise<void> {
  const { vaultId, createdAt } = backup.header;
  const latest = (await listLocalBackups(services, vaultId)).find(({ header }) => header);
  if (!latest?.header || latest.kind === 'kept' || latest.header.createdAt <= createdAt) return;
  await services.fileSystem.move(latest.path, getLocalBackupPath({ ...latest, kind: 'kept' }));
}

/** The entered code was replaced, and the slot of its successor cannot be opened. */
async function issueNewKit(
  transaction: Transaction,
  vault: Vault,
  { masterKey, ownerKey }: RestorePlan['access'],
): Promise<void> {
  const kit = generateKit(vault.services);
  const slot = await createRecoverySlot(vault.services.crypto, kit, { masterKey, ownerKey });
  await vault.keySlots.writeSlot(transaction, 'recovery', slot);
  const ownerLog = { ...vault.log, id: getOwnerProfile(vault).id, key: ownerKey };
  await writePendingKit(transaction, ownerLog, kit);
  await writeVaultSettings(transaction, vault, { confirmedKit: undefined });
}

async function finishRestoredVault(
  stagedVault: Vault,
  { access, retainedState, replacingKitId }: RestorePlan,
  pins: RecoveryPins | null,
): Promise<void> {
  // Read-only mode permits a restore, and with it the writes that keep replaced keys invalid.
  const vault = { ...stagedVault, log: { ...stagedVault.log, isReadOnly: false } };
  const { database, log, services } = vault;
  await database.runTransaction(async (transaction) => {
    await applyPendingChangeSets(transaction, log);
    if (retainedState) await applyRetainedState(transaction, vault, retainedState);
    await writeLocalSecret(transaction, log, BACKUP_KEYS_SECRET, access.backupKeys);
  });
  // The key slot table and the entity cache reflect the writes above only after their commit.
  await database.runTransaction(async (transaction) => {
    const kitId = getCurrentKitId(vault);
    if (replacingKitId) {
      await issueNewKit(transaction, vault, access);
    } else if (access.enteredKitId === kitId && !getVaultSettings(vault).confirmedKit) {
      const confirmedKit = { kitId, confirmedAt: services.clock.getTimeMs() };
      await writeVaultSettings(transaction, vault, { confirmedKit });
    }
    if (pins) await replaceOwnerPin(transaction, vault, access.ownerKey, pins.ownerPin);
    await writeAuditEvent(transaction, vault, 'vaultRestored');
  });
  if (retainedState?.location) {
    // The earlier outside copies hold newer data, so they are no longer this device's to prune.
    await updateBackupState(database, { location: { ...retainedState.location, copies: [] } });
  }
}

function openOwnerProfile(
  vault: Vault,
  { access }: RestorePlan,
  onProgress?: ProgressListener,
): Promise<Session> {
  return startSession(vault, getOwnerProfile(vault).id, access.ownerKey.slice(), onProgress);
}

function copyPlanKeys(plan: RestorePlan): RestorePlan {
  const { backup, access } = plan;
  const vaultKeys = { masterKey: access.masterKey.slice(), ownerKey: access.ownerKey.slice() };
  return {
    ...plan,
    backup: { ...backup, keys: { ...vaultKeys, backupKey: backup.keys.backupKey.slice() } },
    access: { ...access, ...vaultKeys },
  };
}

function installBackup(
  services: Services,
  plan: RestorePlan,
  pins: RecoveryPins | null,
  onProgress?: ProgressListener,
): Promise<Session> {
  const { backup, access, session, liveVault } = plan;

  async function populateVault(stagedVault: Vault): Promise<void> {
    await copyBackupRows(backup, stagedVault, scaleProgress(onProgress, 0, 20));
    await copyBackupAttachments(backup, stagedVault, scaleProgress(onProgress, 20, 50));
    // Opening builds the summary pages, which could otherwise fill the disk after the switch.
    await openOwnerProfile(stagedVault, plan, scaleProgress(onProgress, 50, 85));
    endSession(stagedVault);
    if (!plan.isSameVault) await keepNewerBackup(services, plan);
    const currentPlan = plan.keepsLiveVault
      ? await keepLiveVault(services, plan, scaleProgress(onProgress, 85, 100))
      : plan;
    await finishRestoredVault(stagedVault, currentPlan, pins);
  }

  return runBackupExclusive(services, async () => {
    await assertAvailableBytes(services.fileSystem, sumSizes([...backup.files.values()]));
    const vault = await installVault(services, {
      vaultId: backup.header.vaultId,
      masterKey: access.masterKey,
      pin: pins?.pin ?? null,
      replacedVault: session?.vault ?? (liveVault.state === 'absent' ? undefined : 'locked'),
      populateVault,
    });
    return openOwnerProfile(vault, plan).catch(async (error: unknown) => {
      await lockVault(vault);
      throw error;
    });
  });
}

/**
 * Builds the restored vault beside the live one, switches to it with one rename, and opens the
 * owner's profile. `pins` are the new PINs after a code, and null after the vault PIN.
 */
export function restoreBackup(
  services: Services,
  plan: RestorePlan,
  pins: RecoveryPins | null,
  onProgress?: ProgressListener,
): Promise<Session> {
  if ((pins === null) !== (plan.access.enteredKitId === null)) {
    throw new RangeError('pins must be set if and only if a recovery code was entered');
  }
  // A lock closes `plan` at any await, and a key slot must never be built from a zeroed key.
  const planCopy = copyPlanKeys(plan);
  return installBackup(services, planCopy, pins, onProgress).finally(() =>
    closeBackup(planCopy.backup),
  );
}
