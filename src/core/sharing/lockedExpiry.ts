import type { Services } from '../services';
import type { SettingsStore } from '../services/settingsStore';
import { eraseLocalSecret } from '../storage/localData';
import { openVaultDatabase } from '../vault/vault';
import { findVaultDirectory } from '../vault/vaultDirectories';
import { addExpiredShareIds } from './expiredShareIds';
import { getCopyDirectory, getSecretName, type IndexEntry } from './receivedShares';

const EXPIRIES_ITEM = 'shareExpiries';

/**
 * What a locked app needs to delete a copy. The ids are already plaintext in the names of its row
 * and directory, and `expiresAt` in its package. The encrypted index alone decides what is shown.
 */
export type CopyExpiry = Pick<IndexEntry, 'id' | 'profileId' | 'expiresAt'>;

export async function readCopyExpiries(store: SettingsStore): Promise<CopyExpiry[]> {
  return JSON.parse((await store.getItem(EXPIRIES_ITEM)) ?? '[]') as CopyExpiry[];
}

export async function writeCopyExpiries(
  store: SettingsStore,
  copies: readonly CopyExpiry[],
): Promise<void> {
  const text = JSON.stringify(
    copies.map(({ id, profileId, expiresAt }) => ({ id, profileId, expiresAt })),
  );
  if (text !== ((await store.getItem(EXPIRIES_ITEM)) ?? '[]')) {
    await store.setItem(EXPIRIES_ITEM, text);
  }
}

/** Deletes expired copies without a key. The vault must be locked, and stay so until it settles. */
export async function deleteExpiredCopies(services: Services): Promise<void> {
  const { clock, fileSystem, settingsStore } = services;
  const copies = await readCopyExpiries(settingsStore);
  const expiredCopies = copies.filter(({ expiresAt }) => expiresAt <= clock.getTimeMs());
  if (expiredCopies.length === 0) return;

  await addExpiredShareIds(
    settingsStore,
    expiredCopies.map(({ id }) => id),
  );
  const directory = await findVaultDirectory(fileSystem);
  if (directory) {
    for (const copy of expiredCopies)
      await fileSystem.remove(getCopyDirectory({ directory }, copy));
    const database = await openVaultDatabase(services, directory);
    await database
      .runTransaction(async (transaction) => {
        for (const copy of expiredCopies) {
          await eraseLocalSecret(transaction, copy.profileId, getSecretName(copy));
        }
      })
      .finally(() => database.close());
  }
  await writeCopyExpiries(
    settingsStore,
    copies.filter((copy) => !expiredCopies.includes(copy)),
  );
}
