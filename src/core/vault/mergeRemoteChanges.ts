import { deleteRemovedAttachmentFiles } from '../attachments/attachmentCleanup';
import { eraseProfileData } from '../profiles/manageProfiles';
import type { StoredProfile } from '../profiles/profile';
import { refreshProfileLogs } from '../profiles/session';
import { applyPendingChangeSets } from '../storage/applyPendingChangeSets';
import { eraseTombstonedEntities, insertChangeSets } from '../storage/changeSetTable';
import type { Transaction } from '../storage/Database';
import { getFieldValues } from '../storage/entity';
import type { KeySlotRow } from '../storage/KeySlotTable';
import { readCollection } from '../storage/readEntities';
import type { ChangeSetRow } from '../storage/rowEncryption';
import { assertWritable } from '../storage/writeEntities';
import { processInBatches } from '../processInBatches';
import type { ProgressListener } from '../progress';
import type { Vault } from './vault';

export interface RemoteChanges {
  /** The caller has checked that they continue each stored sequence without a gap. */
  changeSets: readonly ChangeSetRow[];
  keySlots: readonly KeySlotRow[];
}

/** Reads through the transaction, because the entity cache changes only after the commit. */
async function readDeletedProfileIds(transaction: Transaction, vault: Vault): Promise<string[]> {
  const profiles = [...(await readCollection(transaction, vault.log, 'profile'))];
  return profiles.flatMap(([id, entity]) =>
    entity && getFieldValues<StoredProfile>(entity).deletedAt ? [id] : [],
  );
}

/**
 * Stores another device's changes and applies those of the open logs, all in one transaction. A
 * locked profile's change sets stay pending until that profile or the owner's opens.
 */
export async function mergeRemoteChanges(
  vault: Vault,
  { changeSets, keySlots }: RemoteChanges,
  onProgress?: ProgressListener,
): Promise<void> {
  assertWritable(vault);
  if (changeSets.length === 0 && keySlots.length === 0) return;

  await vault.database.runTransaction(async (transaction) => {
    await processInBatches(changeSets, async (batch) => {
      await insertChangeSets(transaction, batch, { isPending: true });
      await eraseTombstonedEntities(
        transaction,
        batch.map(({ entityId }) => entityId),
      );
    });
    await vault.keySlots.mergeRows(transaction, keySlots, 'sync');
    await applyPendingChangeSets(transaction, vault.log);
    const deletedProfileIds = await readDeletedProfileIds(transaction, vault);
    for (const id of deletedProfileIds) await eraseProfileData(transaction, vault, id);
    for (const log of [...(vault.session?.profileLogs.values() ?? [])]) {
      await applyPendingChangeSets(transaction, log, onProgress);
    }
    // A locked profile's change sets emit nothing else, and other devices must still receive them.
    for (const collection of new Set(changeSets.map((row) => row.collection))) {
      transaction.runAfterCommit(() => vault.changeFeed.emitChange({ source: 'sync', collection }));
    }
  });

  if (vault.session) await refreshProfileLogs(vault.session);
  await deleteRemovedAttachmentFiles(vault);
}
