import { readLocalValue } from '../storage/localData';
import { getCurrentKitId, writeAcknowledgedKitId } from '../vault/emergencyKit';
import type { Vault } from '../vault/vault';

export interface KitChange {
  previousKitId: string;
  kitId: string;
}

function readAcknowledgedKitId(vault: Vault): Promise<string | null> {
  return readLocalValue<string>(vault.database, 'acknowledgedKitId');
}

export function acknowledgeKit(vault: Vault, kitId: string): Promise<void> {
  return vault.database.runTransaction((transaction) => writeAcknowledgedKitId(transaction, kitId));
}

/** A device that has just joined or been restored starts from the kit that it arrived with. */
export async function initializeAcknowledgedKit(vault: Vault): Promise<void> {
  const kitId = getCurrentKitId(vault);
  if ((await readAcknowledgedKitId(vault)) === null) await acknowledgeKit(vault, kitId);
}

/** A replacement that was made on another device and has not been acknowledged on this one. */
export async function readKitChange(vault: Vault): Promise<KitChange | null> {
  const previousKitId = await readAcknowledgedKitId(vault);
  const kitId = getCurrentKitId(vault);
  return previousKitId === null || previousKitId === kitId ? null : { previousKitId, kitId };
}
