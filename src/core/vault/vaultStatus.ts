import { hasErrorCode } from '../errors';
import type { Services } from '../services';
import {
  deleteFailedAttemptCount,
  deleteKeystoreKeys,
  MAX_PIN_ATTEMPTS,
  readFailedAttemptCount,
} from './keystoreItems';
import { readBoundPinSlot } from './pinSlot';
import { runVaultExclusive } from './runVaultExclusive';
import { openVaultDatabase } from './vault';
import { findVaultDirectory, removeInactiveDirectories } from './vaultDirectories';
import { finishPendingWipe, hasWipeNotice, wipeVault } from './wipeVault';

export type VaultStatus =
  | { state: 'empty'; wasWiped: boolean }
  | { state: 'locked'; failedAttemptCount: number }
  /** The database exists without its keystore entries, so only the recovery code opens it. */
  | { state: 'recoveryRequired' }
  | { state: 'newerFormat' };

async function cleanUpAndReadStatus(services: Services): Promise<VaultStatus> {
  const { fileSystem } = services;
  await finishPendingWipe(services);
  await fileSystem.clearTemporaryFiles();
  await removeInactiveDirectories(fileSystem);
  const failedAttemptCount = await readFailedAttemptCount(services);
  const directory = await findVaultDirectory(fileSystem);

  if (failedAttemptCount >= MAX_PIN_ATTEMPTS) {
    await wipeVault(services, 'wipe');
    return { state: 'empty', wasWiped: true };
  }
  if (!directory) {
    // Keychain entries survive an uninstall on iOS.
    await deleteKeystoreKeys(services);
    await deleteFailedAttemptCount(services);
    return { state: 'empty', wasWiped: await hasWipeNotice(fileSystem) };
  }
  try {
    const database = await openVaultDatabase(services, directory);
    const pinSlot = await readBoundPinSlot(services, database).finally(() => database.close());
    pinSlot?.deviceSecret.key.fill(0);
    return pinSlot ? { state: 'locked', failedAttemptCount } : { state: 'recoveryRequired' };
  } catch (error) {
    if (hasErrorCode(error, 'newerFormat')) return { state: 'newerFormat' };
    throw error;
  }
}

/** Also resumes an interrupted wipe and deletes temporary files, so no vault may be unlocked. */
export function inspectVault(services: Services): Promise<VaultStatus> {
  return runVaultExclusive(services, () => cleanUpAndReadStatus(services));
}
