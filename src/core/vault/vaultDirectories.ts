import type { FileSystem } from '../services/fileSystem';
import { removeQuietly } from '../storage/files';

// The live vault is the subdirectory with the highest number. A new vault is built in the staging
// directory and becomes live through one rename to the next number.
export const VAULTS_DIRECTORY = 'data/vaults';
export const STAGING_DIRECTORY = 'data/staging';

/** In-app backups, by vault id. A wipe keeps them. */
export const BACKUPS_DIRECTORY = 'data/backups';

/** Highest first. */
async function listGenerations(fileSystem: FileSystem): Promise<number[]> {
  const entries = await fileSystem.listDirectory(VAULTS_DIRECTORY);
  return entries
    .filter(({ name }) => /^\d+$/.test(name))
    .map(({ name }) => Number(name))
    .sort((left, right) => right - left);
}

export async function findVaultDirectory(fileSystem: FileSystem): Promise<string | null> {
  const [generation] = await listGenerations(fileSystem);
  return generation === undefined ? null : `${VAULTS_DIRECTORY}/${generation}`;
}

export async function activateStagedDirectory(fileSystem: FileSystem): Promise<string> {
  const [generation = 0] = await listGenerations(fileSystem);
  const directory = `${VAULTS_DIRECTORY}/${generation + 1}`;
  await fileSystem.move(STAGING_DIRECTORY, directory);
  return directory;
}

export async function removeInactiveDirectories(fileSystem: FileSystem): Promise<void> {
  for (const generation of (await listGenerations(fileSystem)).slice(1)) {
    await removeQuietly(fileSystem, `${VAULTS_DIRECTORY}/${generation}`);
  }
  await removeQuietly(fileSystem, STAGING_DIRECTORY);
}
