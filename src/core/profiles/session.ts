import { openOwnerSlot } from '../crypto/keySlots';
import { VaultError } from '../errors';
import { DEFAULT_BATCH_SIZE } from '../processInBatches';
import { SummaryIndex } from '../records/SummaryIndex';
import { applyPendingChangeSets } from '../storage/applyPendingChangeSets';
import { countPendingChangeSets } from '../storage/changeSetTable';
import type { EntityLog } from '../storage/entityLog';
import { assertWritable } from '../storage/writeEntities';
import type { Vault } from '../vault/vault';
import type { ProgressListener } from '../progress';
import { getProfile, listProfiles, type Permission } from './profile';

export type ProfileLog = EntityLog<SummaryIndex>;

/** An open profile. Keep it out of Redux, navigation parameters and logs: it holds keys. */
export interface Session {
  readonly vault: Vault;
  readonly profileId: string;
  readonly isOwner: boolean;
  /** The profile's own log and, for the owner, every other profile's. */
  readonly profileLogs: Map<string, ProfileLog>;
}

/** Receives the number of pending change sets that have been applied to one log so far. */
type MergeListener = (logId: string, appliedCount: number) => void;

/** Reports the merges of all `logIds` as one task, unless that is too short to show. */
async function createMergeListener(
  { database }: Vault,
  logIds: readonly string[],
  onProgress: ProgressListener,
): Promise<MergeListener | undefined> {
  let totalCount = 0;
  for (const id of logIds) totalCount += await countPendingChangeSets(database, id);
  if (totalCount <= DEFAULT_BATCH_SIZE) return undefined;
  const appliedCounts = new Map<string, number>();
  return (logId, appliedCount) => {
    appliedCounts.set(logId, appliedCount);
    const completedCount = [...appliedCounts.values()].reduce((sum, count) => sum + count);
    onProgress(completedCount, totalCount);
  };
}

async function openProfileLog(
  vault: Vault,
  id: string,
  key: Uint8Array,
  onMerge?: MergeListener,
  onRebuildProgress?: ProgressListener,
): Promise<ProfileLog> {
  const index = new SummaryIndex({ crypto: vault.services.crypto, key, id });
  const log = { ...vault.log, id, key, index };
  await vault.database.runTransaction(async (transaction) => {
    await index.loadPages(transaction, onRebuildProgress);
    await applyPendingChangeSets(transaction, log, (count) => onMerge?.(id, count));
  });
  return log;
}

/** Makes `profileId` the vault's one open profile. The session takes ownership of `profileKey`. */
export async function startSession(
  vault: Vault,
  profileId: string,
  profileKey: Uint8Array,
  onRebuildProgress?: ProgressListener,
  onMergeProgress?: ProgressListener,
): Promise<Session> {
  const isOwner = getProfile(vault, profileId).relationship === 'owner';
  const session: Session = { vault, profileId, isOwner, profileLogs: new Map() };
  try {
    const logIds = isOwner ? listProfiles(vault).map(({ id }) => id) : [profileId];
    const onMerge = onMergeProgress && (await createMergeListener(vault, logIds, onMergeProgress));
    session.profileLogs.set(
      profileId,
      await openProfileLog(vault, profileId, profileKey, onMerge, onRebuildProgress),
    );
    await refreshProfileLogs(session, onMerge);
  } catch (error) {
    profileKey.fill(0);
    for (const log of session.profileLogs.values()) log.key.fill(0);
    throw error;
  }
  endSession(vault);
  vault.session = session;
  return session;
}

async function openMemberLog(
  ownerSession: Session,
  id: string,
  onMerge?: MergeListener,
): Promise<void> {
  const { vault, profileLogs } = ownerSession;
  const slot = vault.keySlots.getSlot(`owner/${id}`);
  const key = openOwnerSlot(getProfileLog(ownerSession), id, slot);
  try {
    const log = await openProfileLog(vault, id, key, onMerge);
    // While the log loads, the session can end, or an overlapping refresh can open the same log.
    assertSessionActive(ownerSession);
    if (profileLogs.has(id)) return;
    profileLogs.set(id, log);
    vault.changeFeed.emitChange({ source: 'device', collection: 'record' });
  } finally {
    if (profileLogs.get(id)?.key !== key) key.fill(0);
  }
}

/** Opens the profiles that the owner's session lacks, and closes deleted ones. */
export async function refreshProfileLogs(session: Session, onMerge?: MergeListener): Promise<void> {
  const { vault, profileLogs } = session;
  const profileIds = listProfiles(vault).map(({ id }) => id);
  for (const [id, log] of profileLogs) {
    if (profileIds.includes(id)) continue;
    log.key.fill(0);
    profileLogs.delete(id);
    vault.changeFeed.emitChange({ source: 'device', collection: 'record' });
  }
  if (!session.isOwner) return;
  for (const id of profileIds) {
    if (!profileLogs.has(id)) await openMemberLog(session, id, onMerge);
  }
}

/** Zeroes the open profile's keys. The vault stays unlocked. */
export function endSession(vault: Vault): void {
  for (const log of vault.session?.profileLogs.values() ?? []) log.key.fill(0);
  vault.session?.profileLogs.clear();
  vault.session = null;
}

/** An ended session still reaches the unlocked vault, where another profile may now be open. */
export function assertSessionActive(session: Session): void {
  if (session.profileLogs.size === 0) throw new VaultError('vaultLocked', 'session has ended');
}

export function getProfileLog(session: Session, profileId = session.profileId): ProfileLog {
  assertSessionActive(session);
  const log = session.profileLogs.get(profileId);
  if (log) return log;
  throw new VaultError('permissionDenied', `session cannot open profile ${profileId}`);
}

export function hasPermission(session: Session, permission: Permission): boolean {
  if (session.vault.isReadOnly && permission !== 'canExport') return false;
  const profile = listProfiles(session.vault).find(({ id }) => id === session.profileId);
  return profile?.[permission] ?? false;
}

export function assertPermission(session: Session, permission: Permission): void {
  assertSessionActive(session);
  if (permission !== 'canExport') assertWritable(session.vault);
  if (!hasPermission(session, permission)) {
    throw new VaultError('permissionDenied', `profile lacks ${permission}`, { permission });
  }
}

export function assertOwner(session: Session): void {
  assertSessionActive(session);
  if (!session.isOwner) {
    throw new VaultError('permissionDenied', 'profile is not the owner', { permission: 'owner' });
  }
}
