import { decryptAttachment } from '../attachments/attachmentEncryption';
import { writeAuditEvent } from '../audit/auditLog';
import { hashSource, sliceSource } from '../backup/byteSources';
import {
  decryptChunks,
  getEncryptedSize,
  type ByteSink,
  type ByteSource,
} from '../crypto/chunkedEncryption';
import type { Cipher } from '../crypto/encryption';
import { createId } from '../crypto/identifiers';
import { derivePasswordKey } from '../crypto/keyDerivation';
import { concatBytes, encodeBase64 } from '../encoding';
import { hasErrorCode } from '../errors';
import { assertSessionActive, type Session } from '../profiles/session';
import { createProgressCounter, type ProgressListener } from '../progress';
import type { Attachment, RecordValues } from '../records/record';
import type { Services } from '../services';
import type { SqlReader } from '../storage/Database';
import { assertAvailableBytes, readFileWith, removeQuietly, writeFileWith } from '../storage/files';
import { evaluateShares, isFromFuture, saveEvaluation } from './closedShares';
import {
  assertIntact,
  deriveKeyCheck,
  getManifestContext,
  getSharedAttachmentId,
  HEADER_SIZE,
  readHeader,
  type ShareHeader,
} from './header';
import { decodeManifest, fromSharedRecord, type Manifest } from './manifest';
import { parsePasscode } from './passcode';
import { getCopyDirectory, insertCopy, readIndex, type ReceivedShare } from './receivedShares';
import { ShareError } from './ShareError';

export interface SharePackage {
  header: ShareHeader;
  source: ByteSource;
}

async function assertImportable(
  reader: SqlReader,
  { vault, profileId }: Session,
  header: ShareHeader,
): Promise<void> {
  const { id, createdAt } = header;
  const reason = (await evaluateShares(reader, vault, [header])).state.reasonsById[id];
  if (reason) {
    const code = reason === 'revoked' ? 'shareRevoked' : 'shareExpired';
    throw new ShareError(code, `share ${id} is ${reason}`);
  }
  if (isFromFuture(header, vault.services.clock.getTimeMs())) {
    throw new ShareError('shareFromFuture', `createdAt ${createdAt} is after the current time`);
  }
  const entries = await readIndex(reader, vault);
  if (entries.some((entry) => entry.id === id && entry.profileId === profileId)) {
    throw new ShareError('shareAlreadyImported', `profile already holds share ${id}`);
  }
}

/** An altered header has another id, so remembering an unauthenticated one blocks no real share. */
async function checkHeader(session: Session, header: ShareHeader): Promise<void> {
  const { vault } = session;
  assertSessionActive(session);
  try {
    await vault.database.readSnapshot((reader) => assertImportable(reader, session, header));
  } catch (error) {
    if (hasErrorCode(error, 'shareExpired') || hasErrorCode(error, 'shareRevoked')) {
      await vault.database.runTransaction(async (transaction) =>
        saveEvaluation(transaction, vault, await evaluateShares(transaction, vault, [header])),
      );
    }
    throw error;
  }
}

/** Refuses everything that can be refused before the user types the passcode. */
export async function inspectPackage(session: Session, source: ByteSource): Promise<SharePackage> {
  const header = await readHeader(session.vault.services.crypto, source);
  await checkHeader(session, header);
  return { header, source };
}

async function readManifest(cipher: Cipher, { header, source }: SharePackage): Promise<Manifest> {
  const parts: Uint8Array[] = [];
  await decryptChunks(cipher, getManifestContext(header.id), {
    source: sliceSource(source, HEADER_SIZE, header.manifestSize),
    sink: (part) => void parts.push(part),
  });
  const manifest = await decodeManifest(concatBytes(parts));
  const size = manifest.records
    .flatMap(({ attachments }) => attachments)
    .reduce((sum, file) => sum + getEncryptedSize(file.size), HEADER_SIZE + header.manifestSize);
  assertIntact(size === header.packageSize, `manifest describes ${size} bytes`);
  return manifest;
}

/** Copies one file as ciphertext, and authenticates the copy. */
async function extractAttachment(
  { crypto, fileSystem }: Services,
  file: Omit<Attachment, 'ciphertextHash'>,
  source: ByteSource,
  { directory, onBytes }: { directory: string; onBytes: ByteSink },
): Promise<Attachment> {
  const path = `${directory}/${file.id}`;
  const ciphertextHash = await writeFileWith(fileSystem, path, (sink) =>
    hashSource(crypto, source, sink),
  );
  await readFileWith(fileSystem, path, (copy) =>
    decryptAttachment(crypto, file, { source: copy, sink: onBytes }),
  );
  return { ...file, ciphertextHash };
}

async function extractRecords(
  services: Services,
  { header, source }: SharePackage,
  { manifest, key }: { manifest: Manifest; key: string },
  { directory, onProgress }: { directory: string; onProgress?: ProgressListener },
): Promise<RecordValues[]> {
  const addProgress = createProgressCounter(onProgress, header.packageSize);
  const output = { directory, onBytes: (bytes: Uint8Array) => addProgress(bytes.length) };
  const records: RecordValues[] = [];
  let offset = HEADER_SIZE + header.manifestSize;
  let fileIndex = 0;
  for (const record of manifest.records) {
    const attachments: Attachment[] = [];
    for (const { name, mimeType, size } of record.attachments) {
      const id = getSharedAttachmentId(header.id, fileIndex++);
      const file = { id, key, name, mimeType, size, ciphertextSize: getEncryptedSize(size) };
      const fileSource = sliceSource(source, offset, file.ciphertextSize);
      attachments.push(await extractAttachment(services, file, fileSource, output));
      offset += file.ciphertextSize;
    }
    records.push(fromSharedRecord(record, attachments));
  }
  return records;
}

function commitCopy(
  session: Session,
  header: ShareHeader,
  share: ReceivedShare,
  stagingDirectory: string,
): Promise<void> {
  const { vault } = session;
  const { fileSystem } = vault.services;
  return vault.database.runTransaction(async (transaction) => {
    // The share may have ended, or been imported, while its files were being copied.
    await assertImportable(transaction, session, header);
    await insertCopy(transaction, session, share);
    await writeAuditEvent(transaction, vault, 'shareReceived', share.id);
    if (!(await fileSystem.exists(stagingDirectory))) return;
    await fileSystem.remove(getCopyDirectory(vault, share));
    await fileSystem.move(stagingDirectory, getCopyDirectory(vault, share));
  });
}

/**
 * Stores a read-only copy for the open profile, completely or not at all. It edits nothing in the
 * vault, so it needs no permission and works in read-only mode.
 */
export async function importShare(
  session: Session,
  sharePackage: SharePackage,
  passcodeText: string,
  onProgress?: ProgressListener,
): Promise<ReceivedShare> {
  const { services } = session.vault;
  const { crypto, fileSystem } = services;
  const { header } = sharePackage;
  const passcode = parsePasscode(passcodeText);
  await checkHeader(session, header);
  const cipher = { crypto, key: await derivePasswordKey(crypto, passcode, header.kdf) };
  const directory = `cache/${createId(crypto)}`;
  try {
    if (deriveKeyCheck(cipher) !== header.keyCheck) {
      throw new ShareError('wrongPasscode', `passcode does not open share ${header.id}`);
    }
    const manifest = await readManifest(cipher, sharePackage);
    await assertAvailableBytes(fileSystem, header.packageSize);
    const contents = { manifest, key: encodeBase64(cipher.key) };
    const share: ReceivedShare = {
      id: header.id,
      profileId: session.profileId,
      createdAt: header.createdAt,
      expiresAt: header.expiresAt,
      senderName: manifest.senderName,
      includesSecrets: manifest.includesSecrets,
      records: await extractRecords(services, sharePackage, contents, { directory, onProgress }),
    };
    await commitCopy(session, header, share, directory);
    return share;
  } catch (error) {
    await removeQuietly(fileSystem, directory);
    if (!hasErrorCode(error, 'decryptionFailed')) throw error;
    throw new ShareError('shareDamaged', `share ${header.id} failed authentication`);
  } finally {
    cipher.key.fill(0);
  }
}
