import { sumSizes } from '../progress';
import type { Services } from '../services';
import { createDeviceMutex } from '../storage/createDeviceMutex';
import { readFileSizes } from '../storage/files';
import { BACKUPS_DIRECTORY } from '../vault/vaultDirectories';
import { getAttachmentEntryName, readBackupArchive, type BackupArchive } from './archive';
import { BackupError } from './BackupError';
import { createFileSource, openFileSource } from './byteSources';
import type { BackupHeader } from './header';

// The in-app backups of a vault are `<sequence>-<kind>.tar` in its own directory. They have no
// attachment entries, and share the files in that directory's `attachments/`.

const FILE_NAME_PATTERN = /^(\d+)-(automatic|manual|kept)\.tar$/;

/** A `kept` backup holds a vault that a restore replaced, and is never pruned. */
export type BackupKind = 'automatic' | 'manual' | 'kept';

export interface LocalBackup {
  path: string;
  vaultId: string;
  /** The write order within one vault, which a changed clock cannot disturb. */
  sequence: number;
  kind: BackupKind;
  /** In bytes, with its attachments. */
  size: number;
  /** Null when the file is damaged or of a newer format. */
  header: BackupHeader | null;
}

type BackupServices = Pick<Services, 'fileSystem' | 'crypto'>;

/** Serialises work on the backup directories. It outlives a vault, whose work may outlive a lock. */
export const runBackupExclusive = createDeviceMutex();

export function getBackupDirectory(vaultId: string): string {
  return `${BACKUPS_DIRECTORY}/${vaultId}`;
}

export function getPoolDirectory(vaultId: string): string {
  return `${getBackupDirectory(vaultId)}/attachments`;
}

export function getLocalBackupPath({
  vaultId,
  sequence,
  kind,
}: Pick<LocalBackup, 'vaultId' | 'sequence' | 'kind'>): string {
  return `${getBackupDirectory(vaultId)}/${sequence}-${kind}.tar`;
}

export async function readArchiveFile(
  { fileSystem, crypto }: BackupServices,
  path: string,
): Promise<BackupArchive> {
  return readBackupArchive(crypto, await openFileSource(fileSystem, path));
}

/** Returns the archive with the shared attachment files in place of its missing entries. */
export async function readLocalBackup(
  services: BackupServices,
  { path, vaultId }: Pick<LocalBackup, 'path' | 'vaultId'>,
): Promise<BackupArchive> {
  const { fileSystem } = services;
  const archive = await readArchiveFile(services, path);
  const poolDirectory = getPoolDirectory(vaultId);
  const poolSizes = await readFileSizes(fileSystem, poolDirectory);
  const files = new Map(archive.files);
  for (const id of archive.header.attachmentIds) {
    const size = poolSizes.get(id);
    if (size === undefined) continue;
    const source = createFileSource(fileSystem, `${poolDirectory}/${id}`, size);
    files.set(getAttachmentEntryName(id), source);
  }
  return { ...archive, files };
}

/** Newest first. Outside `runBackupExclusive`, a file that is pruned meanwhile is left out. */
export async function listLocalBackups(
  services: BackupServices,
  vaultId: string,
): Promise<LocalBackup[]> {
  const { fileSystem } = services;
  const directory = getBackupDirectory(vaultId);
  const poolSizes = await readFileSizes(fileSystem, getPoolDirectory(vaultId));
  const backups: LocalBackup[] = [];
  for (const { name, size } of await fileSystem.listDirectory(directory)) {
    const [, sequence, kind] = FILE_NAME_PATTERN.exec(name) ?? [];
    if (!kind) continue;
    const path = `${directory}/${name}`;
    let header: BackupHeader | null = null;
    try {
      ({ header } = await readArchiveFile(services, path));
    } catch (error) {
      if (!(await fileSystem.exists(path))) continue;
      if (!(error instanceof BackupError)) throw error;
    }
    const attachments = header?.attachmentIds.map((id) => ({ size: poolSizes.get(id) ?? 0 })) ?? [];
    backups.push({
      path,
      vaultId,
      sequence: Number(sequence),
      kind: kind as BackupKind,
      size: size + sumSizes(attachments),
      header,
    });
  }
  return backups.sort((left, right) => right.sequence - left.sequence);
}

/** The in-app backups of every vault: newest first within a vault, the latest vault first. */
export async function listAllLocalBackups(services: BackupServices): Promise<LocalBackup[]> {
  const groups: LocalBackup[][] = [];
  for (const { name, isDirectory } of await services.fileSystem.listDirectory(BACKUPS_DIRECTORY)) {
    if (isDirectory) groups.push(await listLocalBackups(services, name));
  }
  const getLatestTime = (group: LocalBackup[]): number =>
    Math.max(0, ...group.map(({ header }) => header?.createdAt ?? 0));
  return groups.sort((left, right) => getLatestTime(right) - getLatestTime(left)).flat();
}

/** Deletes the shared files that no header lists. Call it inside `runBackupExclusive`. */
export async function prunePool(services: BackupServices, vaultId: string): Promise<void> {
  const backups = await listLocalBackups(services, vaultId);
  // An unreadable header may belong to a newer format that still needs its files.
  if (backups.some(({ header }) => header === null)) return;
  const listedIds = new Set(backups.flatMap(({ header }) => header?.attachmentIds ?? []));
  const directory = getPoolDirectory(vaultId);
  for (const { name } of await services.fileSystem.listDirectory(directory)) {
    if (!listedIds.has(name)) await services.fileSystem.remove(`${directory}/${name}`);
  }
}
