import { VaultError } from '../errors';
import type { SqlReader } from '../storage/Database';
import { areValuesEqual } from '../storage/entity';
import { readLocalSecret, writeLocalSecret } from '../storage/localData';
import type { Vault } from '../vault/vault';
import { listProfiles } from './profile';
import type { Session } from './session';

export const FREE_LIMITS = { records: 25, profiles: 2 } as const;

const RECORD_COUNTS_SECRET = 'recordCounts';

/** Records outside Trash by profile id, as of the last time that each profile was open here. */
type RecordCounts = Partial<Record<string, number>>;

async function readRecordCounts(reader: SqlReader, vault: Vault): Promise<RecordCounts> {
  return (await readLocalSecret<RecordCounts>(reader, vault.log, RECORD_COUNTS_SECRET)) ?? {};
}

/** Stores the open profiles' counts under `masterKey`: a closed profile's Trash is unreadable. */
export async function storeRecordCounts({ vault, profileLogs }: Session): Promise<void> {
  if (await vault.services.entitlements.isUnlocked()) return;
  await vault.database.runTransaction(async (transaction) => {
    const storedCounts = await readRecordCounts(transaction, vault);
    const counts = { ...storedCounts };
    for (const [id, { index }] of profileLogs) counts[id] = index.getActiveSummaries().length;
    if (areValuesEqual(counts, storedCounts)) return;
    await writeLocalSecret(transaction, vault.log, RECORD_COUNTS_SECRET, counts);
  });
}

/** Counts every profile's records outside Trash. */
export async function countVaultRecords(reader: SqlReader, session: Session): Promise<number> {
  const storedCounts = await readRecordCounts(reader, session.vault);
  // A profile that was never open on this device has change sets but no entities.
  const rows = await reader.selectRows<{ profileId: string; rowCount: number }>(
    `SELECT log_id AS profileId, COUNT(DISTINCT entity_id) AS rowCount FROM change_sets
     WHERE collection = 'record' AND body IS NOT NULL GROUP BY log_id`,
  );
  let recordCount = 0;
  for (const { profileId, rowCount } of rows) {
    const log = session.profileLogs.get(profileId);
    recordCount += log
      ? rowCount - log.index.getTrashedSummaries().length
      : (storedCounts[profileId] ?? rowCount);
  }
  return recordCount;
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
