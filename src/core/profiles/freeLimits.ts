import { VaultError } from '../errors';
import type { SqlReader } from '../storage/Database';
import type { Vault } from '../vault/vault';
import { listProfiles } from './profile';
import type { Session } from './session';

export const FREE_LIMITS = { records: 25, profiles: 2 } as const;

/** Counts every profile's records, except those that the session can see are in Trash. */
export async function countVaultRecords(reader: SqlReader, session: Session): Promise<number> {
  const [row] = await reader.selectRows<{ count: number }>(
    "SELECT COUNT(*) AS count FROM entities WHERE collection = 'record'",
  );
  return [...session.profileLogs.values()].reduce(
    (count, { index }) => count - index.getTrashedSummaries().length,
    row?.count ?? 0,
  );
}

function assertWithinLimit(resource: keyof typeof FREE_LIMITS, count: number): void {
  const limit = FREE_LIMITS[resource];
  if (count > limit) {
    const message = `${resource} must be at most ${limit} before purchase, received ${count}`;
    throw new VaultError('freeLimitReached', message, { resource, limit });
  }
}

export async function assertRecordsWithinFreeLimit(
  reader: SqlReader,
  session: Session,
  addedCount: number,
): Promise<void> {
  if (addedCount === 0 || (await session.vault.services.entitlements.isUnlocked())) return;
  assertWithinLimit('records', (await countVaultRecords(reader, session)) + addedCount);
}

export async function assertProfileWithinFreeLimit(vault: Vault): Promise<void> {
  if (await vault.services.entitlements.isUnlocked()) return;
  assertWithinLimit('profiles', listProfiles(vault).length + 1);
}
