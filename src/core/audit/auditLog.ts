import { createId } from '../crypto/identifiers';
import { assertSessionActive, type Session } from '../profiles/session';
import type { Transaction } from '../storage/Database';
import { getFieldValues } from '../storage/entity';
import { readCollection } from '../storage/readEntities';
import { getVersionDeviceId } from '../storage/version';
import { writeEntities } from '../storage/writeEntities';
import type { Vault } from '../vault/vault';

export type AuditEventType =
  | 'vaultCreated'
  | 'vaultRecovered'
  | 'vaultRestored'
  | 'pinChanged'
  | 'kitConfirmed'
  | 'kitReplaced'
  | 'recoveryTested'
  | 'backupCreated'
  | 'backupShared'
  | 'profileCreated'
  | 'profilePinChanged'
  | 'profilePinRemoved'
  | 'profilePermissionsChanged'
  | 'profileDeleted'
  | 'devicePaired'
  | 'deviceRemoved'
  | 'shareCreated'
  | 'shareRevoked'
  | 'shareReceived'
  | 'recordsImported'
  | 'csvExported'
  | 'reportExported'
  | 'attachmentExported';

/** Every profile holds the key to these, so an event names its subject by id only. */
export interface AuditEvent {
  id: string;
  type: AuditEventType;
  at: number;
  deviceId: string;
  /** The profile that was open. */
  profileId?: string;
  subjectId?: string;
}

export function writeAuditEvent(
  transaction: Transaction,
  vault: Vault,
  type: AuditEventType,
  subjectId?: string,
): Promise<void> {
  const values = { type, subjectId, profileId: vault.session?.profileId };
  const id = createId(vault.services.crypto);
  return writeEntities(transaction, vault.log, 'audit', [{ id, values }]);
}

export function recordAuditEvent(
  vault: Vault,
  type: AuditEventType,
  subjectId?: string,
): Promise<void> {
  return vault.database.runTransaction((transaction) =>
    writeAuditEvent(transaction, vault, type, subjectId),
  );
}

/** Newest first: every event for the owner, and a member's own for a member. */
export async function listAuditEvents(session: Session): Promise<AuditEvent[]> {
  assertSessionActive(session);
  const { database, log } = session.vault;
  const events: AuditEvent[] = [];
  for (const [id, entity] of await readCollection(database, log, 'audit')) {
    if (!entity) continue;
    const deviceId = getVersionDeviceId(entity.version);
    events.push({ ...getFieldValues<AuditEvent>(entity), id, at: entity.updatedAt, deviceId });
  }
  return events
    .filter(({ profileId }) => session.isOwner || profileId === session.profileId)
    .reverse()
    .sort((left, right) => right.at - left.at);
}
