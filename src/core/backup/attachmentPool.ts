import { getAttachmentDirectory } from '../attachments/attachmentCleanup';
import { getAttachmentPath } from '../attachments/attachmentStore';
import { createProgressCounter, sumSizes, type ProgressListener } from '../progress';
import type { AttachmentRow } from '../storage/attachmentTable';
import { readFileSizes, removeQuietly, writeFileWith } from '../storage/files';
import type { Vault } from '../vault/vault';
import { BackupError } from './BackupError';
import { hashFile } from './byteSources';
import { getPoolDirectory } from './localBackups';

interface PoolContents {
  pooledIds: Set<string>;
  /** Neither in the pool nor in the vault. */
  absentIds: string[];
}

type AddProgress = (byteCount: number) => void;

/** Returns false when the vault's own file is damaged, which must not block every backup. */
async function copyToPool(
  vault: Vault,
  { id, hash }: AttachmentRow,
  addProgress: AddProgress,
): Promise<boolean> {
  const { fileSystem } = vault.services;
  const path = `${getPoolDirectory(vault.vaultId)}/${id}`;
  const partialPath = `${path}.partial`;
  try {
    const sourceHash = await writeFileWith(fileSystem, partialPath, (sink) =>
      hashFile(vault.services, getAttachmentPath(vault, id), (bytes) => {
        addProgress(bytes.length);
        return sink(bytes);
      }),
    );
    if (sourceHash !== hash) return false;
    if ((await hashFile(vault.services, partialPath)) !== hash) {
      throw new BackupError(
        'verificationFailed',
        `copy of attachment ${id} does not match its hash`,
      );
    }
    await fileSystem.remove(path);
    await fileSystem.move(partialPath, path);
    return true;
  } finally {
    await removeQuietly(fileSystem, partialPath);
  }
}

/**
 * Copies the files of `rows` that the backups' shared directory lacks. With `verifiesPool`, files
 * that are already there are hashed, and replaced if damaged.
 */
export async function fillAttachmentPool(
  vault: Vault,
  rows: readonly AttachmentRow[],
  { verifiesPool, onProgress }: { verifiesPool: boolean; onProgress?: ProgressListener },
): Promise<PoolContents> {
  const { fileSystem } = vault.services;
  const poolDirectory = getPoolDirectory(vault.vaultId);
  const poolSizes = await readFileSizes(fileSystem, poolDirectory);
  const vaultSizes = await readFileSizes(fileSystem, getAttachmentDirectory(vault));
  const addProgress = createProgressCounter(onProgress, sumSizes(rows));
  const pooledIds = new Set<string>();

  for (const row of rows) {
    const { id, size, hash } = row;
    const isPooled =
      poolSizes.get(id) === size &&
      (!verifiesPool || (await hashFile(vault.services, `${poolDirectory}/${id}`)) === hash);
    if (isPooled) addProgress(size);
    if (isPooled || (vaultSizes.get(id) === size && (await copyToPool(vault, row, addProgress)))) {
      pooledIds.add(id);
    }
  }
  const absentIds = rows
    .map(({ id }) => id)
    .filter((id) => !pooledIds.has(id) && !vaultSizes.has(id));
  return { pooledIds, absentIds };
}
