import { decryptAttachment } from '../attachments/attachmentEncryption';
import type { ByteSink, ByteSource } from '../crypto/chunkedEncryption';
import { tryDecryptJson } from '../crypto/encryption';
import { openRecoverySlot, type RecoveryKeys } from '../crypto/keySlots';
import { hasErrorCode } from '../errors';
import { createProgressCounter, sumSizes, type ProgressListener } from '../progress';
import type { Attachment } from '../records/record';
import type { CryptoProvider } from '../services/cryptoProvider';
import type { AttachmentRow } from '../storage/attachmentTable';
import type { KeySlotRow } from '../storage/KeySlotTable';
import { getAttachmentEntryName, type BackupArchive } from './archive';
import { BackupError } from './BackupError';
import { readBody, type BodyChunk, type LocalSecretRow } from './body';
import { hashSource } from './byteSources';

/** Enough to authenticate a backup, but not to read a record. */
export interface BackupBody extends BackupArchive {
  crypto: CryptoProvider;
  keys: Pick<RecoveryKeys, 'backupKey'>;
}

/** A backup with its keys. Keep it out of Redux and logs, and call `closeBackup` when done. */
export interface OpenedBackup extends BackupBody {
  keys: RecoveryKeys;
}

/** The small tables at the start of the body. */
export interface BackupTables {
  keySlots: KeySlotRow[];
  localSecrets: LocalSecretRow[];
  /** Only those whose file the backup holds. */
  attachments: AttachmentRow[];
}

/** Accepts the code as typed. Throws `wrongRecoveryCode` with the backup's `kitId`. */
export async function openBackupWithCode(
  crypto: CryptoProvider,
  archive: BackupArchive,
  code: string,
): Promise<OpenedBackup> {
  const keys = await openRecoverySlot(crypto, archive.header.recoverySlot, code);
  return { ...archive, crypto, keys };
}

export function closeBackup({ keys }: { keys: Partial<RecoveryKeys> }): void {
  for (const key of Object.values(keys)) key.fill(0);
}

export function readBackupChunks(
  { crypto, keys, headerHash, body }: BackupBody,
  visitChunk: (chunk: BodyChunk) => 'stop' | void | Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  const cipher = { crypto, key: keys.backupKey };
  return readBody(cipher, { headerHash, source: body }, visitChunk, onProgress);
}

export async function readBackupTables(backup: BackupBody): Promise<BackupTables> {
  const tables: BackupTables = { keySlots: [], localSecrets: [], attachments: [] };
  const heldIds = new Set(backup.header.attachmentIds);
  await readBackupChunks(backup, ({ type, rows }) => {
    if (type === 'keySlots') tables.keySlots.push(...rows);
    else if (type === 'localSecrets') tables.localSecrets.push(...rows);
    else if (type !== 'attachments') return 'stop';
    else tables.attachments.push(...rows.filter(({ id }) => heldIds.has(id)));
    return undefined;
  });
  return tables;
}

export function decryptBackupSecret<Value>(
  { crypto, keys }: OpenedBackup,
  { localSecrets }: BackupTables,
  name: string,
): Value | null {
  const row = localSecrets.find((secret) => secret.name === name);
  const master = { crypto, key: keys.masterKey };
  return row ? tryDecryptJson<Value>(master, `local/${name}`, row.body) : null;
}

export function hasBackupAttachment({ files }: BackupArchive, attachmentId: string): boolean {
  return files.has(getAttachmentEntryName(attachmentId));
}

function getAttachmentSource({ files }: BackupArchive, attachmentId: string): ByteSource {
  const source = files.get(getAttachmentEntryName(attachmentId));
  if (source) return source;
  throw new BackupError('attachmentMissing', `attachment ${attachmentId} has no file`);
}

/** Streams an attachment's plaintext to `sink`. Each chunk is authenticated before it is passed. */
export async function decryptBackupAttachment(
  backup: OpenedBackup,
  attachment: Attachment,
  sink: ByteSink,
): Promise<void> {
  const source = getAttachmentSource(backup, attachment.id);
  try {
    await decryptAttachment(backup.crypto, attachment, { source, sink });
  } catch (cause) {
    if (!hasErrorCode(cause, 'decryptionFailed')) throw cause;
    throw new BackupError('backupDamaged', `attachment ${attachment.id} is damaged`, {}, { cause });
  }
}

/** Streams an attachment's ciphertext to `sink`, and then rejects unless its hash matches. */
export async function copyBackupAttachment(
  backup: BackupBody,
  { id, hash }: AttachmentRow,
  sink: ByteSink,
): Promise<void> {
  if (!hasBackupAttachment(backup, id)) {
    throw new BackupError('backupTruncated', `attachment ${id} is listed but absent`);
  }
  if ((await hashSource(backup.crypto, getAttachmentSource(backup, id), sink)) !== hash) {
    throw new BackupError('backupDamaged', `attachment ${id} does not match its hash`);
  }
}

export async function verifyBackupAttachments(
  backup: BackupBody,
  onProgress?: ProgressListener,
): Promise<void> {
  const { attachments } = await readBackupTables(backup);
  const addProgress = createProgressCounter(onProgress, sumSizes(attachments));
  for (const row of attachments) {
    await copyBackupAttachment(backup, row, (bytes) => addProgress(bytes.length));
  }
}
