import type { Transaction } from '../storage/Database';
import { writeEntities } from '../storage/writeEntities';
import type { Vault } from './vault';

const SETTINGS_ID = 'settings';

/** Settings and checks that every paired device shares. */
export interface VaultSettings {
  preferredCurrency: string;
  /** The kit whose code was typed back. Absent until the first kit is confirmed. */
  confirmedKit?: { kitId: string; confirmedAt: number };
  /** The last time that a printed code opened a backup. */
  recoveryTest?: { kitId: string; testedAt: number };
}

export function getVaultSettings(vault: Vault): VaultSettings {
  const stored = vault.log.index.getCollection<VaultSettings>('settings').get(SETTINGS_ID);
  return { preferredCurrency: 'USD', ...stored };
}

export function writeVaultSettings(
  transaction: Transaction,
  vault: Vault,
  values: Partial<VaultSettings>,
): Promise<void> {
  return writeEntities(transaction, vault.log, 'settings', [{ id: SETTINGS_ID, values }]);
}
