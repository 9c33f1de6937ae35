import { deleteRemovedAttachmentFiles } from '../attachments/attachmentCleanup';
import { groupBy } from '../collections';
import { createId } from '../crypto/identifiers';
import { VaultError } from '../errors';
import {
  assertPermission,
  getProfileLog,
  type ProfileLog,
  type Session,
} from '../profiles/session';
import { assertRecordsWithinFreeLimit } from '../profiles/freeLimits';
import { storeConflicts } from '../storage/conflicts';
import type { Transaction } from '../storage/Database';
import type { Entity, FieldValues } from '../storage/entity';
import type { AttachmentChange } from '../storage/rowEncryption';
import {
  publishUpdates,
  purgeEntities,
  rebuildEntity,
  storeEntityRows,
  writeEntities,
  writeMappedEntities,
  type EntityWrite,
} from '../storage/writeEntities';
import type { ProgressListener } from '../progress';
import { findSummary, getRecordLog, readRecordEntity } from './readRecords';
import type { Attachment, RecordValues, VaultRecord } from './record';
import { decodeRecord, diffRegisters, parseRegisterName } from './recordRegisters';
import { assertValidRecord } from './validation/assertValidRecord';
import { assertRecordLimits } from './validation/limits';

interface RecordVersions {
  base: RecordValues;
  edited: RecordValues;
}

/** Record writes inside one transaction. */
export interface RecordWriter {
  /** Returns the new ids, in order. `profileId` defaults to the open profile. */
  createRecords(
    valuesList: readonly RecordValues[],
    options?: { profileId?: string; onProgress?: ProgressListener },
  ): Promise<string[]>;
  /** Writes only what differs between `base` and `edited`, so a synced change in between survives. */
  updateRecord(recordId: string, versions: RecordVersions): Promise<void>;
  /** Applies the properties that `getChanges` returns for the record's current state. */
  editRecord(
    recordId: string,
    getChanges: (record: VaultRecord) => Partial<VaultRecord>,
  ): Promise<void>;
  /** Sets the registers that `getRegisters` returns, by name (see `recordRegisters`). */
  writeRegisters(recordId: string, getRegisters: (entity: Entity) => FieldValues): Promise<void>;
  /** Moves records to Trash, or out of it. */
  setTrashed(recordIds: readonly string[], isTrashed: boolean): Promise<void>;
}

export function createWrite(id: string, entity: Entity | null, values: FieldValues): EntityWrite {
  const attachmentChanges: AttachmentChange[] = [];
  for (const [name, value] of Object.entries(values)) {
    const { kind, key } = parseRegisterName(name);
    if (kind !== 'attachment') continue;
    const attachment = (value ?? entity?.registers[name]?.[0]) as Attachment | null | undefined;
    if (!attachment) continue;
    const { ciphertextSize: size, ciphertextHash: hash } = attachment;
    attachmentChanges.push({ id: key, size, hash, isRemoved: value === null });
  }
  return { id, values, attachmentChanges };
}

function groupByLog(session: Session, recordIds: readonly string[]): Map<ProfileLog, string[]> {
  return groupBy(new Set(recordIds), (recordId) => getRecordLog(session, recordId));
}

/** Runs `write` in one transaction, which requires `canEdit`. */
export async function writeRecords<Result>(
  session: Session,
  write: (writer: RecordWriter, transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  assertPermission(session, 'canEdit');
  const { database, services } = session.vault;
  const now = services.clock.getTimeMs();
  let hasRemovedAttachment = false;

  const result = await database.runTransaction((transaction) => {
    const writeRegisters: RecordWriter['writeRegisters'] = async (recordId, getRegisters) => {
      const log = getRecordLog(session, recordId);
      const entity = await readRecordEntity(transaction, log, recordId);
      const registers = getRegisters(entity);
      if ('value' in registers) registers.valueUpdatedAt ??= now;
      const entityWrite = createWrite(recordId, entity, registers);
      hasRemovedAttachment ||= Boolean(
        entityWrite.attachmentChanges?.some((item) => item.isRemoved),
      );
      await writeEntities(transaction, log, 'record', [entityWrite]);
    };

    const writer: RecordWriter = {
      writeRegisters,

      async updateRecord(recordId, { base, edited }) {
        assertValidRecord(edited);
        await writeRegisters(recordId, (entity) => diffRegisters(entity, base, edited));
      },

      editRecord: (recordId, getChanges) =>
        writeRegisters(recordId, (entity) => {
          const record = decodeRecord(recordId, getRecordLog(session, recordId).id, entity);
          const edited = { ...record, ...getChanges(record) };
          assertRecordLimits(edited);
          return diffRegisters(entity, record, edited);
        }),

      async createRecords(valuesList, { profileId, onProgress } = {}) {
        const log = getProfileLog(session, profileId);
        await assertRecordsWithinFreeLimit(transaction, session, valuesList.length);
        const recordIds: string[] = [];
        function createRecordWrite(values: RecordValues): EntityWrite {
          assertValidRecord(values);
          const id = createId(services.crypto);
          recordIds.push(id);
          const registers = diffRegisters(null, null, values);
          registers.createdAt = now;
          if (values.value !== null) registers.valueUpdatedAt = now;
          return createWrite(id, null, registers);
        }
        await writeMappedEntities(
          transaction,
          log,
          'record',
          valuesList,
          createRecordWrite,
          onProgress,
        );
        return recordIds;
      },

      async setTrashed(recordIds, isTrashed) {
        const values = { deletedAt: isTrashed ? now : null };
        for (const [log, ids] of groupByLog(session, recordIds)) {
          const writes = ids.map((id) => ({ id, values }));
          await writeEntities(transaction, log, 'record', writes);
        }
      },
    };
    return write(writer, transaction);
  });

  if (hasRemovedAttachment) await deleteRemovedAttachmentFiles(session.vault);
  return result;
}

export async function createRecord(session: Session, values: RecordValues): Promise<string> {
  const [recordId] = await writeRecords(session, (writer) => writer.createRecords([values]));
  return recordId as string;
}

export function updateRecord(
  session: Session,
  recordId: string,
  versions: RecordVersions,
): Promise<void> {
  return writeRecords(session, (writer) => writer.updateRecord(recordId, versions));
}

/** Sets some properties of the record as it is now. */
export function patchRecord(
  session: Session,
  recordId: string,
  changes: Partial<VaultRecord>,
): Promise<void> {
  return writeRecords(session, (writer) =>
    writer.editRecord(recordId, (record) => {
      assertValidRecord({ ...record, ...changes });
      return changes;
    }),
  );
}

export function trashRecords(session: Session, recordIds: readonly string[]): Promise<void> {
  return writeRecords(session, (writer) => writer.setTrashed(recordIds, true));
}

export function restoreRecords(session: Session, recordIds: readonly string[]): Promise<void> {
  return writeRecords(session, (writer) => writer.setTrashed(recordIds, false));
}

/** Resolves to the ids that `selectIds` returned inside the transaction. */
async function purgeSelectedRecords(
  session: Session,
  selectIds: () => readonly string[],
): Promise<readonly string[]> {
  const purgedIds = await writeRecords(session, async (_writer, transaction) => {
    const recordIds = selectIds();
    for (const [log, ids] of groupByLog(session, recordIds)) {
      await purgeEntities(transaction, log, 'record', ids);
      const idSet = new Set(ids);
      await storeConflicts(transaction, log, [], ({ recordId }) => idSet.has(recordId));
    }
    return recordIds;
  });
  await deleteRemovedAttachmentFiles(session.vault);
  return purgedIds;
}

/** Deletes records for good, with their history and files, and resolves to their ids. */
export function purgeRecords(
  session: Session,
  recordIds: readonly string[],
): Promise<readonly string[]> {
  return purgeSelectedRecords(session, () => recordIds);
}

/** Like `purgeRecords`, but skips a record that has left Trash, as when sync restored it. */
export function purgeTrashedRecords(
  session: Session,
  recordIds: readonly string[],
): Promise<readonly string[]> {
  return purgeSelectedRecords(session, () =>
    recordIds.filter((id) => findSummary(session, id)?.deletedAt !== undefined),
  );
}

/** Rebuilds a damaged row from its history. It changes no value, so it needs no permission. */
export function repairRecord(session: Session, recordId: string): Promise<void> {
  return session.vault.database.runTransaction(async (transaction) => {
    const log = getRecordLog(session, recordId);
    const entity = await rebuildEntity(transaction, log, recordId);
    if (!entity?.registers.category) {
      throw new VaultError('unreadableRow', `history of record ${recordId} is damaged`, {
        recordId,
      });
    }
    const updates = [{ id: recordId, collection: 'record' as const, entity }];
    await storeEntityRows(transaction, log, updates);
    await publishUpdates(transaction, log, ['record'], 'device');
  });
}
