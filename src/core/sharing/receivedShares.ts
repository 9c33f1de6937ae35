import { listProfiles } from '../profiles/profile';
import { getProfileLog, type Session } from '../profiles/session';
import type { RecordValues } from '../records/record';
import type { SqlReader, Transaction } from '../storage/Database';
import { removeQuietly } from '../storage/files';
import { eraseLocalSecret, readLocalSecret, writeLocalSecret } from '../storage/localData';
import type { Vault } from '../vault/vault';
import {
  evaluateShares,
  isFromFuture,
  saveEvaluation,
  type ShareEvaluation,
  type ShareLifetime,
} from './closedShares';

// A copy is a local secret of the receiving profile, so it is in no total, search, backup, export
// or sync. The index is under the vault's key, so a copy can be deleted while its profile is locked.
const INDEX_SECRET = 'receivedShares';

export interface IndexEntry extends ShareLifetime {
  profileId: string;
}

export interface ReceivedShare extends IndexEntry {
  senderName: string;
  includesSecrets: boolean;
  records: RecordValues[];
}

export function getSecretName({ id }: Pick<IndexEntry, 'id'>): string {
  return `receivedShare/${id}`;
}

function getRootDirectory(vault: Pick<Vault, 'directory'>): string {
  return `${vault.directory}/shares`;
}

export function getCopyDirectory(
  vault: Pick<Vault, 'directory'>,
  { id, profileId }: Pick<IndexEntry, 'id' | 'profileId'>,
): string {
  return `${getRootDirectory(vault)}/${profileId}-${id}`;
}

export function getReceivedFilePath(vault: Vault, share: IndexEntry, attachmentId: string): string {
  return `${getCopyDirectory(vault, share)}/${attachmentId}`;
}

export async function readIndex(reader: SqlReader, vault: Vault): Promise<IndexEntry[]> {
  return (await readLocalSecret<IndexEntry[]>(reader, vault.log, INDEX_SECRET)) ?? [];
}

interface IndexEvaluation {
  evaluation: ShareEvaluation;
  openEntries: IndexEntry[];
  endedEntries: IndexEntry[];
}

async function evaluateIndex(reader: SqlReader, vault: Vault): Promise<IndexEvaluation> {
  const entries = await readIndex(reader, vault);
  const evaluation = await evaluateShares(reader, vault, entries);
  const profileIds = listProfiles(vault).map(({ id }) => id);
  const nowMs = vault.services.clock.getTimeMs();
  // A clock set to before the share's creation would otherwise keep the copy indefinitely.
  const isOpen = (entry: IndexEntry): boolean =>
    !evaluation.state.reasonsById[entry.id] &&
    !isFromFuture(entry, nowMs) &&
    profileIds.includes(entry.profileId);
  return {
    evaluation,
    openEntries: entries.filter(isOpen),
    endedEntries: entries.filter((entry) => !isOpen(entry)),
  };
}

export async function insertCopy(
  transaction: Transaction,
  session: Session,
  share: ReceivedShare,
): Promise<void> {
  const { vault } = session;
  const { id, profileId, createdAt, expiresAt } = share;
  const entries = [
    { id, profileId, createdAt, expiresAt },
    ...(await readIndex(transaction, vault)),
  ];
  await writeLocalSecret(transaction, getProfileLog(session), getSecretName(share), share);
  await writeLocalSecret(transaction, vault.log, INDEX_SECRET, entries);
}

async function deleteCopies(
  transaction: Transaction,
  vault: Vault,
  shouldDelete: (entry: IndexEntry) => boolean,
): Promise<void> {
  const entries = await readIndex(transaction, vault);
  const keptEntries = entries.filter((entry) => !shouldDelete(entry));
  if (keptEntries.length === entries.length) return;
  for (const entry of entries.filter(shouldDelete)) {
    await eraseLocalSecret(transaction, entry.profileId, getSecretName(entry));
  }
  await writeLocalSecret(transaction, vault.log, INDEX_SECRET, keptEntries);
}

/** The snapshot excludes an import, which moves its directory inside its transaction. */
function removeUnlistedDirectories(vault: Vault): Promise<void> {
  const { fileSystem } = vault.services;
  return vault.database.readSnapshot(async (reader) => {
    const { openEntries } = await evaluateIndex(reader, vault);
    const keptPaths = openEntries.map((entry) => getCopyDirectory(vault, entry));
    for (const { name } of await fileSystem.listDirectory(getRootDirectory(vault))) {
      const path = `${getRootDirectory(vault)}/${name}`;
      if (!keptPaths.includes(path)) await removeQuietly(fileSystem, path);
    }
  });
}

/** Deletes every profile's expired and revoked copies, with their files. */
export async function deleteEndedShares(vault: Vault): Promise<void> {
  const { database } = vault;
  try {
    const current = await database.readSnapshot((reader) => evaluateIndex(reader, vault));
    if (!current.evaluation.hasChanged && current.endedEntries.length === 0) return;
    await database.runTransaction(async (transaction) => {
      const { evaluation, endedEntries } = await evaluateIndex(transaction, vault);
      await saveEvaluation(transaction, vault, evaluation);
      await deleteCopies(transaction, vault, (entry) =>
        endedEntries.some(({ id, profileId }) => id === entry.id && profileId === entry.profileId),
      );
    });
  } finally {
    await removeUnlistedDirectories(vault);
  }
}

/** The open profile's copies, newest first. An ended one is omitted even before it is deleted. */
export function listReceivedShares(session: Session): Promise<ReceivedShare[]> {
  return session.vault.database.readSnapshot(async (reader) => {
    const log = getProfileLog(session);
    const { openEntries } = await evaluateIndex(reader, session.vault);
    const shares: ReceivedShare[] = [];
    for (const entry of openEntries.filter(({ profileId }) => profileId === log.id)) {
      const share = await readLocalSecret<ReceivedShare>(reader, log, getSecretName(entry));
      if (share) shares.push(share);
    }
    return shares;
  });
}

/** Deletes the open profile's copy before it ends. The package can be imported again. */
export async function removeReceivedShare(session: Session, shareId: string): Promise<void> {
  const { vault } = session;
  const log = getProfileLog(session);
  await vault.database.runTransaction((transaction) =>
    deleteCopies(transaction, vault, ({ id, profileId }) => id === shareId && profileId === log.id),
  );
  await removeUnlistedDirectories(vault);
}
