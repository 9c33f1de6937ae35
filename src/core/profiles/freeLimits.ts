import { VaultError } from '../errors';
import type { SqlReader } from '../storage/Database';
import type { Vault } from '../vault/vault';
import { listProfiles } from './profile';
import type { Session } from './session';

export const FREE_LIMITS = { records: 25, profiles: 2 } as const;

/** Counts every profile's records. Trash is included, because restoring from it is never limited. */
export async function countVaultRecords(reader: SqlReader): Promise<number> {
  // A profile that was never open on this device has change sets but no entities.
  const [row] = await reader.selectRows<{ recordCount: number }>(
    `SELECT COUNT(DISTINCT entity_id) AS recordCount FROM change_sets
     WHERE collection = 'record' AND body IS NOT NULL`,
  );
  return row?.recordCount ?? 0;
}

function assertWithinLimit(resource: keyof typeof FREE_LIMITS, count: number): void {
  const limit = FREE_LIMITS[resource];
  if (count > limit) {
    const message = `${resource} must be at most ${limit} before purchase, received ${count}`;
    throw new VaultError('freeLimitReached', message, { resource, limit, count });
  }
}

export async function assertRecordsWithinFreeLimit(
  reader: SqlReader,
  session: Session,
  addedCount: number,
): Promise<void> {
  if (addedCount === 0 || (await session.vault.services.entitlements.isUnlocked())) return;
  assertWithinLimit('records', (await countVaultRecords(reader)) + addedCount);
}

export async function assertProfileWithinFreeLimit(vault: Vault): Promise<void> {
  if (await vault.services.entitlements.isUnlocked()) return;
  assertWithinLimit('profiles', listProfiles(vault).length + 1);
}
