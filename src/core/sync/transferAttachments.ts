import {
  deleteRemovedAttachmentFiles,
  getAttachmentDirectory,
} from '../attachments/attachmentCleanup';
import { getAttachmentPath, hasAttachmentFile } from '../attachments/attachmentStore';
import { createId } from '../crypto/identifiers';
import { encodeHex } from '../encoding';
import { createProgressCounter, sumSizes } from '../progress';
import { listSavedAttachments, type AttachmentRow } from '../storage/attachmentTable';
import { readFileSizes, readFileWith, removeQuietly, writeFileWith } from '../storage/files';
import type { Vault } from '../vault/vault';
import { readStateDigest } from './replicaState';
import type { SecureChannel } from './SecureChannel';
import { SyncError } from './SyncError';
import type { SyncProgressListener } from './syncProgress';

const CHUNK_LENGTH = 512 * 1024;

/** The peer's state after its merge. */
export interface PeerState {
  stateDigest: string;
  /** Files that the peer asked for and this device does not have. */
  missingFileIds: string[];
}

/** Returns a function that adds transferred bytes and reports the sum. */
function createByteCounter(
  stage: 'sendingFiles' | 'receivingFiles',
  rows: readonly AttachmentRow[],
  onProgress?: SyncProgressListener,
): (byteCount: number) => void {
  return createProgressCounter(
    (completedCount, totalCount) => onProgress?.({ stage, completedCount, totalCount }),
    sumSizes(rows),
  );
}

/** Answers the peer's request with each file that is here and complete. */
export async function sendAttachments(
  vault: Vault,
  channel: SecureChannel,
  onProgress?: SyncProgressListener,
): Promise<PeerState> {
  const { ids, stateDigest } = await channel.readMessage('attachmentRequest');
  const missingFileIds = new Set(ids);
  const fileSizes = await readFileSizes(vault.services.fileSystem, getAttachmentDirectory(vault));
  const rows = (await listSavedAttachments(vault.database)).filter(
    ({ id, size }) => missingFileIds.has(id) && fileSizes.get(id) === size,
  );
  const addBytes = createByteCounter('sendingFiles', rows, onProgress);

  for (const { id, size } of rows) {
    await readFileWith(vault.services.fileSystem, getAttachmentPath(vault, id), async (reader) => {
      await channel.sendMessage({ type: 'attachmentStart', id });
      for (let offset = 0; offset < size; offset += CHUNK_LENGTH) {
        const chunk = await reader.readBytes(offset, CHUNK_LENGTH);
        await channel.sendMessage({ type: 'attachmentChunk' }, chunk);
        addBytes(chunk.length);
      }
    });
    missingFileIds.delete(id);
  }
  await channel.sendMessage({ type: 'attachmentsEnd' });
  return { stateDigest, missingFileIds: [...missingFileIds] };
}

/** Resolves false for a file whose hash differs, which another device may still supply intact. */
async function receiveFile(
  vault: Vault,
  channel: SecureChannel,
  { id, size, hash }: AttachmentRow,
  addBytes: (byteCount: number) => void,
): Promise<boolean> {
  const { fileSystem, crypto } = vault.services;
  const path = getAttachmentPath(vault, id);
  // Two peers can deliver one file at the same time, so each download has its own name.
  const partialPath = `${path}.${createId(crypto)}.partial`;
  const hasher = crypto.createSha256Hasher();

  await writeFileWith(fileSystem, partialPath, async (writeBytes) => {
    for (let remainingLength = size; remainingLength > 0;) {
      const { payload } = await channel.readMessage('attachmentChunk');
      if (payload.length === 0 || payload.length > remainingLength) {
        const message = `chunk length must be from 1 to ${remainingLength}, received ${payload.length}`;
        throw new SyncError('invalidMessage', message);
      }
      hasher.update(payload);
      await writeBytes(payload);
      remainingLength -= payload.length;
      addBytes(payload.length);
    }
  });

  try {
    if (encodeHex(hasher.digest()) !== hash) return false;
    await fileSystem.move(partialPath, path).catch(async (error: unknown) => {
      if (!(await hasAttachmentFile(vault, id))) throw error;
    });
  } finally {
    await removeQuietly(fileSystem, partialPath);
  }
  vault.changeFeed.emitChange({ source: 'sync', collection: 'attachmentFile' });
  return true;
}

/** Requests each file that this device lacks, and returns how many it still lacks. */
export async function receiveAttachments(
  vault: Vault,
  channel: SecureChannel,
  onProgress?: SyncProgressListener,
): Promise<number> {
  const fileSizes = await readFileSizes(vault.services.fileSystem, getAttachmentDirectory(vault));
  const rows = (await listSavedAttachments(vault.database)).filter(({ id }) => !fileSizes.has(id));
  const requestedRows = new Map(rows.map((row) => [row.id, row]));
  const stateDigest = await readStateDigest(vault);
  await channel.sendMessage({
    type: 'attachmentRequest',
    ids: [...requestedRows.keys()],
    stateDigest,
  });
  const addBytes = createByteCounter('receivingFiles', rows, onProgress);
  let receivedCount = 0;

  for (;;) {
    const message = await channel.readMessage('attachmentStart', 'attachmentsEnd');
    if (message.type === 'attachmentsEnd') break;
    const row = requestedRows.get(message.id);
    if (!row) throw new SyncError('invalidMessage', `attachment ${message.id} was not requested`);
    requestedRows.delete(row.id);
    if (await receiveFile(vault, channel, row, addBytes)) receivedCount += 1;
  }
  // A record can be deleted for good while its file is in transit.
  if (receivedCount > 0) await deleteRemovedAttachmentFiles(vault);
  return rows.length - receivedCount;
}
