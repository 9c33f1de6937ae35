import { createMemorySource } from '../../crypto/chunkedEncryption';
import type { CryptoProvider } from '../../services/cryptoProvider';
import { readFileBytes } from '../../storage/files';
import type { Vault } from '../../vault/vault';
import { readBackupArchive } from '../archive';
import { createLocalBackup } from '../createLocalBackup';
import { exportBackup } from '../exportBackup';
import { readLocalBackup } from '../localBackups';
import { openBackupWithCode, type OpenedBackup } from '../openBackup';

/** Takes a manual backup and returns it as a complete tar file. */
export async function createBackupBytes(vault: Vault): Promise<Uint8Array> {
  const archive = await readLocalBackup(vault.services, await createLocalBackup(vault, 'manual'));
  await exportBackup(vault, archive, 'cache/backup.tar');
  return readFileBytes(vault.services.fileSystem, 'cache/backup.tar');
}

export async function openBackupBytes(
  crypto: CryptoProvider,
  bytes: Uint8Array,
  code: string,
): Promise<OpenedBackup> {
  const archive = await readBackupArchive(crypto, createMemorySource(bytes));
  return openBackupWithCode(crypto, archive, code);
}
