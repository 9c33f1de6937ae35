import { BACKUP_DIRECTORY } from '../../../../tests/support/backups';
import { createTestVault } from '../../../../tests/support/createTestVault';
import { setBackupLocation, setLocationOffDevice } from '../../../core/backup/backupLocation';

/** A vault of two records, with a checked copy in a location that is marked as off the device. */
export async function createCopiedVault() {
  const device = await createTestVault({ records: [{}, {}] });
  await setBackupLocation(device.vault, BACKUP_DIRECTORY);
  await setLocationOffDevice(device.vault, true);
  return device;
}
