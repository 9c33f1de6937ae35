import { createJoinedDevice } from '../../../tests/support/createPairedVaults';
import { createTestVault } from '../../../tests/support/createTestVault';
import { setBackupLocation } from '../backup/backupLocation';
import { splitRecoveryCode } from '../crypto/recoveryCode';
import { beginKitReplacement } from '../vault/emergencyKit';
import { printKit } from './printKit';

async function printNewKit({ session, vault, services }) {
  const kit = await beginKitReplacement(session);
  await printKit(vault, kit);
  return { kit, page: services.printer.printedHtml[0] };
}

test('the page has the groups in order', async () => {
  const { kit, page } = await printNewKit(await createTestVault());

  expect(page.match(/(?<=<code>)\w+/g)).toEqual(splitRecoveryCode(kit.code));
});

test('the page refers to nothing outside itself', async () => {
  const { page } = await printNewKit(await createTestVault());

  expect(page).not.toMatch(/https?:|url\(|@import|\b(src|href)=/);
});

test('the page names the backup location and the paired devices', async () => {
  const device = await createTestVault();
  const directory = await device.services.externalStorage.pickDirectory();
  await setBackupLocation(device.vault, directory, () => {});
  await createJoinedDevice(device, { deviceName: 'Kitchen tablet' });

  const { page } = await printNewKit(device);

  expect(page).toContain(directory.name);
  expect(page).toContain('Kitchen tablet');
});

test('no file of the kit is rendered', async () => {
  const device = await createTestVault();

  await printNewKit(device);

  expect(device.services.printer.renderedHtml).toEqual([]);
});
