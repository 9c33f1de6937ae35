import { ValidationError } from '../errors';
import { isCurrencyCode } from '../money/currencies';
import { assertPermission, type Session } from '../profiles/session';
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

/** The whole family shares it, so it requires `canEdit`. */
export async function setPreferredCurrency(session: Session, currency: string): Promise<void> {
  assertPermission(session, 'canEdit');
  if (!isCurrencyCode(currency)) {
    throw new ValidationError('invalidCurrency', `currency must be ISO 4217, received ${currency}`);
  }
  await session.vault.database.runTransaction((transaction) =>
    writeVaultSettings(transaction, session.vault, { preferredCurrency: currency }),
  );
}
