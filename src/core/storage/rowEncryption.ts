import { encryptJson, tryDecryptJson, type Cipher } from '../crypto/encryption';
import type { ChangeSet, Collection, Entity } from './entity';

export interface EntityRow {
  id: string;
  logId: string;
  collection: Collection;
  body: Uint8Array;
}

/** What a device needs to sync and back up a file while its profile is locked. */
export interface AttachmentChange {
  id: string;
  /** Of the ciphertext, as is `hash`. */
  size: number;
  hash: string;
  isRemoved: boolean;
}

export interface ChangeSetRow {
  logId: string;
  deviceId: string;
  /** Counts from 1, without gaps, for each log and device. */
  sequence: number;
  collection: Collection;
  entityId: string;
  attachmentChanges: AttachmentChange[];
  /** Null once the entity is permanently deleted; any such row is its tombstone. */
  body: Uint8Array | null;
}

type EntityKey = Omit<EntityRow, 'body'>;
type ChangeSetKey = Omit<ChangeSetRow, 'body' | 'attachmentChanges'>;

function getEntityContext({ collection, id }: EntityKey): string {
  return `entity/${collection}/${id}`;
}

function getChangeSetContext({ collection, entityId, deviceId, sequence }: ChangeSetKey): string {
  return `change/${collection}/${entityId}/${deviceId}/${sequence}`;
}

export function encryptEntity(cipher: Cipher, key: EntityKey, entity: Entity): Uint8Array {
  return encryptJson(cipher, getEntityContext(key), entity);
}

/** Returns null for a damaged row. */
export function decryptEntity(cipher: Cipher, row: EntityRow): Entity | null {
  return tryDecryptJson(cipher, getEntityContext(row), row.body);
}

export function encryptChangeSet(cipher: Cipher, key: ChangeSetKey, value: ChangeSet): Uint8Array {
  return encryptJson(cipher, getChangeSetContext(key), value);
}

/** Skips emptied and damaged rows. */
export function decryptChangeSets(cipher: Cipher, rows: readonly ChangeSetRow[]): ChangeSet[] {
  return rows.flatMap(
    (row) =>
      (row.body && tryDecryptJson<ChangeSet>(cipher, getChangeSetContext(row), row.body)) ?? [],
  );
}
