import { readBackupState } from '../backup/backupState';
import { getOwnerProfile } from '../profiles/profile';
import { listPeerDevices } from '../sync/devices';
import type { PendingKit } from '../vault/emergencyKit';
import type { Vault } from '../vault/vault';
import { renderKit } from './renderKit';

/** Uses only the system print sheet, so no file holds the code. Resolves false on cancellation. */
export async function printKit(vault: Vault, kit: PendingKit): Promise<boolean> {
  const { printer, device } = vault.services;
  const { location } = await readBackupState(vault.database);
  return printer.printHtml(
    renderKit({
      ...kit,
      ownerName: getOwnerProfile(vault).name,
      locationName: location?.directory.name,
      pairedDeviceNames: listPeerDevices(vault).map(({ name }) => name),
      locale: device.getInfo().locale,
    }),
  );
}
