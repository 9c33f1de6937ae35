import { discardAttachments } from '../attachments/attachmentCleanup';
import { hasAttachmentFile } from '../attachments/attachmentStore';
import { copyAttachment } from '../attachments/copyAttachment';
import { createId } from '../crypto/identifiers';
import { DomainError, VaultError } from '../errors';
import { assertOwner, assertPermission, getProfileLog, type Session } from '../profiles/session';
import { getFieldValues, type Entity, type FieldValues } from '../storage/entity';
import { writeEntities } from '../storage/writeEntities';
import type { Vault } from '../vault/vault';
import type { ProgressListener } from '../progress';
import { getRecord, getRecordLog, readRecordEntity } from './readRecords';
import type { Attachment, VaultRecord } from './record';
import { parseRegisterName } from './recordRegisters';
import { createWrite, writeRecords } from './recordStore';

class MoveError extends DomainError<'recordChanged'> {
  override readonly name = 'MoveError';
}

/** The record's files that sync has not delivered to this device. */
export async function listMissingAttachments(
  vault: Vault,
  { attachments }: VaultRecord,
): Promise<Attachment[]> {
  const hasFile = await Promise.all(attachments.map(({ id }) => hasAttachmentFile(vault, id)));
  return attachments.filter((_, index) => !hasFile[index]);
}

/** Copies registers rather than decoded values, which keeps payments and timestamps as stored. */
function copyRegisters(entity: Entity, copiesById: ReadonlyMap<string, Attachment>): FieldValues {
  const registers: FieldValues = {};
  for (const [name, value] of Object.entries(getFieldValues(entity))) {
    const { kind, key } = parseRegisterName(name);
    if (kind !== 'attachment') {
      registers[name] = value;
      continue;
    }
    const copy = copiesById.get(key);
    if (!copy) throw new MoveError('recordChanged', `attachment ${key} was added during the move`);
    const { id, ...attachment } = copy;
    registers[`attachment.${id}`] = { ...(value as object), ...attachment };
  }
  return registers;
}

/**
 * Creates the record anew in `profileId`, puts the original with its history in Trash, and returns
 * the new id. A move adds no record to the lists, so the free limit does not apply.
 */
export async function moveRecord(
  session: Session,
  recordId: string,
  profileId: string,
  onProgress?: ProgressListener,
): Promise<string> {
  assertOwner(session);
  assertPermission(session, 'canEdit');
  const { vault } = session;
  const record = await getRecord(session, recordId);
  if (getProfileLog(session, profileId).id === record.profileId) {
    throw new RangeError(`profileId must differ from the record's, received ${profileId}`);
  }

  const copiesById = new Map<string, Attachment>();
  try {
    for (const attachment of record.attachments) {
      onProgress?.(copiesById.size, record.attachments.length);
      copiesById.set(attachment.id, await copyAttachment(session, attachment));
    }
    return await writeRecords(session, async (writer, transaction) => {
      const entity = await readRecordEntity(transaction, getRecordLog(session, recordId), recordId);
      const registers = copyRegisters(entity, copiesById);
      if (registers.deletedAt) throw new VaultError('notFound', `record ${recordId} is in Trash`);
      const write = createWrite(createId(vault.services.crypto), null, registers);
      await writeEntities(transaction, getProfileLog(session, profileId), 'record', [write]);
      await writer.setTrashed([recordId], true);
      return write.id;
    });
  } finally {
    const copyIds = [...copiesById.values()].map(({ id }) => id);
    // A copy that this fails to delete is discarded later, with the files of abandoned drafts.
    if (copyIds.length > 0) await discardAttachments(vault, copyIds).catch(() => undefined);
  }
}
