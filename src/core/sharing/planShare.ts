import { hasAttachmentFile } from '../attachments/attachmentStore';
import { getEncryptedSize } from '../crypto/chunkedEncryption';
import { ValidationError, VaultError } from '../errors';
import { getProfile } from '../profiles/profile';
import { assertPermission, type Session } from '../profiles/session';
import { getRecord } from '../records/readRecords';
import type { Attachment, VaultRecord } from '../records/record';
import { assertValidRecord } from '../records/validation/assertValidRecord';
import { processInBatches } from '../processInBatches';
import { assertPackageSize, HEADER_SIZE } from './header';
import { MAX_QR_PACKAGE_BYTES, MAX_RECORD_COUNT } from './limits';
import { encodeManifest, fromSharedRecord, toSharedRecord, type SharedRecord } from './manifest';
import { ShareError } from './ShareError';

export interface ShareSelection {
  recordIds: readonly string[];
  includesSecrets: boolean;
  includesAttachments: boolean;
}

/** What a package would hold. It is decrypted data: keep it out of Redux. */
export interface SharePlan {
  records: { id: string; title: string }[];
  includesSecrets: boolean;
  /** In the manifest's order. */
  attachments: Attachment[];
  /** Selected files that sync has not delivered to this device, and that are left out. */
  missingAttachmentCount: number;
  compressedManifest: Uint8Array;
  packageSize: number;
  fitsQrCode: boolean;
}

function assertRecordCount(recordCount: number): void {
  if (recordCount === 0) throw new RangeError('recordIds must not be empty');
  if (recordCount <= MAX_RECORD_COUNT) return;
  const message = `recordIds.length must be at most ${MAX_RECORD_COUNT}, received ${recordCount}`;
  throw new ShareError('shareHasTooManyRecords', message);
}

/** Merged edits can leave a record that the recipient would refuse, and only the sender can fix. */
function assertValidSharedRecord(sharedRecord: SharedRecord, { id, title }: VaultRecord): void {
  try {
    assertValidRecord(fromSharedRecord(sharedRecord));
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    throw new ShareError('shareHasInvalidRecord', `record ${id} is invalid`, { title });
  }
}

async function listDeliveredAttachments(
  { vault }: Session,
  attachments: readonly Attachment[],
): Promise<Attachment[]> {
  const hasFiles = await Promise.all(attachments.map(({ id }) => hasAttachmentFile(vault, id)));
  return attachments.filter((_attachment, index) => hasFiles[index]);
}

/** Changes nothing. `packageSize` is exact, so the screen can offer only the methods that fit. */
export async function planShare(
  session: Session,
  { recordIds, includesSecrets, includesAttachments }: ShareSelection,
): Promise<SharePlan> {
  assertPermission(session, 'canShare');
  assertRecordCount(recordIds.length);
  const records: SharePlan['records'] = [];
  const sharedRecords: SharedRecord[] = [];
  const attachments: Attachment[] = [];
  let missingAttachmentCount = 0;

  await processInBatches([...new Set(recordIds)], async (ids) => {
    for (const id of ids) {
      const record = await getRecord(session, id);
      if (record.deletedAt !== null) throw new VaultError('notFound', `record ${id} is in Trash`);
      const selected = includesAttachments ? record.attachments : [];
      const delivered = await listDeliveredAttachments(session, selected);
      const sharedRecord = toSharedRecord({ ...record, attachments: delivered }, includesSecrets);
      assertValidSharedRecord(sharedRecord, record);
      records.push({ id, title: record.title });
      sharedRecords.push(sharedRecord);
      attachments.push(...delivered);
      missingAttachmentCount += selected.length - delivered.length;
    }
  });

  const compressedManifest = await encodeManifest({
    senderName: getProfile(session.vault, session.profileId).name,
    includesSecrets,
    records: sharedRecords,
  });
  const packageSize = attachments.reduce(
    (sum, { size }) => sum + getEncryptedSize(size),
    HEADER_SIZE + getEncryptedSize(compressedManifest.length),
  );
  assertPackageSize(packageSize);
  return {
    records,
    includesSecrets,
    attachments,
    missingAttachmentCount,
    compressedManifest,
    packageSize,
    fitsQrCode: packageSize <= MAX_QR_PACKAGE_BYTES,
  };
}
