import { writeAuditEvent } from '../audit/auditLog';
import { createId } from '../crypto/identifiers';
import type { Session } from '../profiles/session';
import { findSummary } from '../records/readRecords';
import type { RecordValues } from '../records/record';
import { trashRecords, writeRecords } from '../records/recordStore';
import type { ProgressListener } from '../progress';
import type { CryptoProvider } from '../services/cryptoProvider';

function assignCustomFieldIds(crypto: CryptoProvider, values: RecordValues): RecordValues {
  if (values.customFields.length === 0) return values;
  const customFields = values.customFields.map((field) => ({ ...field, id: createId(crypto) }));
  return { ...values, customFields };
}

/** Adds all of the records to the open profile or none, and returns their ids. */
export function importRecords(
  session: Session,
  records: readonly RecordValues[],
  onProgress?: ProgressListener,
): Promise<string[]> {
  const { vault } = session;
  const valuesList = records.map((values) => assignCustomFieldIds(vault.services.crypto, values));
  return writeRecords(session, async (writer, transaction) => {
    const recordIds = await writer.createRecords(valuesList, { onProgress });
    await writeAuditEvent(transaction, vault, 'recordsImported', session.profileId);
    return recordIds;
  });
}

/** Moves the records to Trash rather than purging them, so an edit made since is not lost. */
export function undoImport(session: Session, recordIds: readonly string[]): Promise<void> {
  return trashRecords(
    session,
    recordIds.filter((recordId) => findSummary(session, recordId)),
  );
}
