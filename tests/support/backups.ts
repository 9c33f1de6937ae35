import { decryptToTemporaryFile } from '../../src/core/attachments/attachmentStore';
import { readBackupArchive, type BackupArchive } from '../../src/core/backup/archive';
import { createLocalBackup } from '../../src/core/backup/createLocalBackup';
import { exportBackup } from '../../src/core/backup/exportBackup';
import { readLocalBackup } from '../../src/core/backup/localBackups';
import { openBackupWithCode, type OpenedBackup } from '../../src/core/backup/openBackup';
import { prepareRestore } from '../../src/core/backup/restore/prepareRestore';
import { restoreBackup } from '../../src/core/backup/restore/restoreBackup';
import { runDueBackups } from '../../src/core/backup/runBackups';
import { createMemorySource } from '../../src/core/crypto/chunkedEncryption';
import { splitRecoveryCode } from '../../src/core/crypto/recoveryCode';
import type { Session } from '../../src/core/profiles/session';
import { getRecord, listSummaries } from '../../src/core/records/readRecords';
import { createRecord } from '../../src/core/records/recordStore';
import type { Services } from '../../src/core/services';
import type { CryptoProvider } from '../../src/core/services/cryptoProvider';
import { readFileBytes } from '../../src/core/storage/files';
import {
  beginKitReplacement,
  confirmKit,
  type PendingKit,
} from '../../src/core/vault/emergencyKit';
import { lockVault, type Vault } from '../../src/core/vault/vault';
import { wipeVault } from '../../src/core/vault/wipeVault';
import { storeTestAttachment } from './createFamilyVault';
import { createTestRecordValues } from './createTestVault';

export const BACKUP_DIRECTORY = { token: 'documents', name: 'Documents' };
export const NEW_PINS = { pin: '918273', ownerPin: '564738' };

/** Takes a manual backup and returns it as a complete tar file. */
export async function createBackupBytes(vault: Vault): Promise<Uint8Array> {
  const archive = await readLocalBackup(vault.services, await createLocalBackup(vault, 'manual'));
  await exportBackup(vault, archive, 'cache/backup.tar');
  return readFileBytes(vault.services.fileSystem, 'cache/backup.tar');
}

export function runAllDueBackups(vault: Vault): Promise<void> {
  return runDueBackups(vault, { includesOutsideCopy: true });
}

export function readBackupBytes(crypto: CryptoProvider, bytes: Uint8Array): Promise<BackupArchive> {
  return readBackupArchive(crypto, createMemorySource(bytes));
}

export async function openBackupBytes(
  crypto: CryptoProvider,
  bytes: Uint8Array,
  code: string,
): Promise<OpenedBackup> {
  return openBackupWithCode(crypto, await readBackupBytes(crypto, bytes), code);
}

/** Restores on a device that is empty or locked, or in `session`, and sets `NEW_PINS`. */
export async function restoreWithCode(
  services: Services,
  bytes: Uint8Array,
  code: string,
  session: Session | null = null,
): Promise<Session> {
  const archive = await readBackupBytes(services.crypto, bytes);
  const plan = await prepareRestore(services, { archive, session, code });
  return restoreBackup(services, plan, NEW_PINS);
}

export async function restoreWithPin(session: Session, bytes: Uint8Array): Promise<Session> {
  const { services } = session.vault;
  const archive = await readBackupBytes(services.crypto, bytes);
  const plan = await prepareRestore(services, { archive, session, code: null });
  return restoreBackup(services, plan, null);
}

export async function replaceKit(session: Session): Promise<PendingKit> {
  const kit = await beginKitReplacement(session);
  const groups = splitRecoveryCode(kit.code);
  const [firstIndex, secondIndex] = kit.checkGroupIndexes;
  await confirmKit(session, [groups[firstIndex] ?? '', groups[secondIndex] ?? '']);
  return kit;
}

export async function wipeTestVault(vault: Vault): Promise<void> {
  await lockVault(vault);
  await wipeVault(vault.services, 'wipe');
}

export function addRecord(session: Session, title: string): Promise<string> {
  return createRecord(session, createTestRecordValues({ title }));
}

/** Adds a record titled "Deed" with one file, and returns both ids. */
export async function addRecordWithFile(
  session: Session,
  bytes: Uint8Array,
): Promise<{ recordId: string; attachmentId: string }> {
  const attachment = await storeTestAttachment(session, bytes);
  const values = createTestRecordValues({ title: 'Deed', attachments: [attachment] });
  return { recordId: await createRecord(session, values), attachmentId: attachment.id };
}

/** The bytes of the record's first file in hex, which Jest compares quickly. */
export async function readRecordFile(session: Session, recordId: string): Promise<string> {
  const { attachments } = await getRecord(session, recordId);
  const file = await decryptToTemporaryFile(session.vault, attachments[0]!);
  const bytes = await readFileBytes(session.vault.services.fileSystem, file.path);
  return Buffer.from(bytes).toString('hex');
}

export function listTitles(session: Session): string[] {
  return listSummaries(session, 'family')
    .map(({ title }) => title)
    .sort();
}
