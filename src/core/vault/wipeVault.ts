import { assertOwner, type Session } from '../profiles/session';
import type { Services } from '../services';
import type { FileSystem } from '../services/fileSystem';
import { removeQuietly, writeFileBytes } from '../storage/files';
import { deleteFailedAttemptCount, deleteKeystoreKeys } from './keystoreItems';
import { lockVault } from './vault';
import { BACKUPS_DIRECTORY, STAGING_DIRECTORY, VAULTS_DIRECTORY } from './vaultDirectories';

/** While one of these files exists, each launch resumes the deletion. */
const MARKER_PATHS = {
  /** Five wrong PINs: backups stay, and onboarding says what happened. */
  wipe: 'data/wipePending',
  /** The user discarded a vault that does not open: backups stay. */
  discard: 'data/discardPending',
  /** "Erase everything": in-app backups are deleted too. */
  erase: 'data/erasePending',
} as const;

const WIPE_NOTICE_PATH = 'data/wipeNotice';

type WipeKind = keyof typeof MARKER_PATHS;

// An empty file can fail to be created on a full disk, which must not prevent the deletion.
function tryWriteMarker(fileSystem: FileSystem, path: string): Promise<void> {
  return writeFileBytes(fileSystem, path, new Uint8Array()).catch(() => undefined);
}

async function deleteVaultData(services: Services, kind: WipeKind): Promise<void> {
  const { fileSystem, notifier, settingsStore } = services;
  await deleteKeystoreKeys(services);
  await fileSystem.remove(VAULTS_DIRECTORY);
  await fileSystem.remove(STAGING_DIRECTORY);
  if (kind === 'erase') await fileSystem.remove(BACKUPS_DIRECTORY);
  await fileSystem.clearTemporaryFiles();
  await notifier.cancelAllNotifications();
  await settingsStore.clearItems();
  if (kind === 'wipe') await tryWriteMarker(fileSystem, WIPE_NOTICE_PATH);
  // The count is deleted late, because it resumes the wipe when the marker could not be written.
  await deleteFailedAttemptCount(services);
  await fileSystem.remove(MARKER_PATHS[kind]);
}

/** The vault's database must be closed. */
export async function wipeVault(services: Services, kind: 'wipe' | 'discard'): Promise<void> {
  await tryWriteMarker(services.fileSystem, MARKER_PATHS[kind]);
  await deleteVaultData(services, kind);
}

export async function eraseEverything(session: Session): Promise<void> {
  assertOwner(session);
  const { services } = session.vault;
  await tryWriteMarker(services.fileSystem, MARKER_PATHS.erase);
  await lockVault(session.vault);
  await deleteVaultData(services, 'erase');
}

export async function finishPendingWipe(services: Services): Promise<void> {
  for (const kind of Object.keys(MARKER_PATHS) as WipeKind[]) {
    if (await services.fileSystem.exists(MARKER_PATHS[kind])) await deleteVaultData(services, kind);
  }
}

/** Call it before a vault replaces one whose wipe failed, or the next launch would delete it. */
export async function cancelPendingWipe(fileSystem: FileSystem): Promise<void> {
  for (const path of Object.values(MARKER_PATHS)) {
    if (await fileSystem.exists(path)) await fileSystem.remove(path);
  }
}

export function hasWipeNotice(fileSystem: FileSystem): Promise<boolean> {
  return fileSystem.exists(WIPE_NOTICE_PATH);
}

export function clearWipeNotice(fileSystem: FileSystem): Promise<void> {
  return removeQuietly(fileSystem, WIPE_NOTICE_PATH);
}
