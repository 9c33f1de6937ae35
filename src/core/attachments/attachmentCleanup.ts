import { getProfileLog, type Session } from '../profiles/session';
import { removeQuietly } from '../storage/files';
import type { Vault } from '../vault/vault';

export function getAttachmentDirectory({ directory }: Pick<Vault, 'directory'>): string {
  return `${directory}/attachments`;
}

async function deleteFilesWhere(
  vault: Vault,
  isObsolete: (isRemoved: number | undefined) => boolean,
): Promise<void> {
  const { fileSystem } = vault.services;
  const directory = getAttachmentDirectory(vault);
  const files = await fileSystem.listDirectory(directory);
  if (files.length === 0) return;
  const rows = await vault.database.selectRows<{ id: string; isRemoved: number }>(
    'SELECT id, is_removed AS isRemoved FROM attachments',
  );
  const isRemovedById = new Map(rows.map(({ id, isRemoved }) => [id, isRemoved]));
  for (const { name } of files) {
    if (isObsolete(isRemovedById.get(name)))
      await removeQuietly(fileSystem, `${directory}/${name}`);
  }
}

/** Runs after a commit, so it never rejects; the next unlock deletes what it could not. */
export function deleteRemovedAttachmentFiles(vault: Vault): Promise<void> {
  return deleteFilesWhere(vault, (isRemoved) => isRemoved === 1).catch(() => undefined);
}

/** Also deletes partial files, so it may run only while none is being written: at unlock. */
export function deleteUnreferencedAttachmentFiles(vault: Vault): Promise<void> {
  return deleteFilesWhere(vault, (isRemoved) => isRemoved !== 0);
}

/** Deletes the open profile's files that no saved record holds, except a draft's `keptIds`. */
export async function discardUnsavedAttachments(
  session: Session,
  keptIds: readonly string[] = [],
): Promise<void> {
  await session.vault.database.runTransaction((transaction) =>
    transaction.executeStatement(
      `UPDATE attachments SET is_removed = 1 WHERE entity_id IS NULL AND is_removed = 0
       AND log_id = ? AND id NOT IN (SELECT value FROM json_each(?))`,
      [[getProfileLog(session).id, JSON.stringify(keptIds)]],
    ),
  );
  await deleteRemovedAttachmentFiles(session.vault);
}

/** Deletes those of `attachmentIds` that no saved record holds. */
export async function discardAttachments(
  vault: Vault,
  attachmentIds: readonly string[],
): Promise<void> {
  await vault.database.runTransaction((transaction) =>
    transaction.executeStatement(
      'UPDATE attachments SET is_removed = 1 WHERE entity_id IS NULL AND id = ?',
      attachmentIds.map((id) => [id]),
    ),
  );
  await deleteRemovedAttachmentFiles(vault);
}
