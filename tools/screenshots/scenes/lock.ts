import { TEST_PIN } from '../../../dev/testPin';
import type { DeviceDriver } from '../../browser/DeviceDriver';
import { openSettings } from '../../browser/flows/profiles';
import type { Scenarios } from '../scenario';

/** Where the preview's keystore holds `deviceSecret`. */
const DEVICE_SECRET_KEY = 'primary/keystore/deviceSecret';

async function restartWithDeviceSecret(device: DeviceDriver, value: string): Promise<void> {
  const item = { key: DEVICE_SECRET_KEY, value };
  await device.page.evaluate(({ key, value }) => localStorage.setItem(key, value), item);
  await device.restartApp();
}

/** Sets SQLite's `user_version`, at byte 60 of the stored database, past every migration. */
async function restartWithNewerDatabase(device: DeviceDriver): Promise<void> {
  await device.page.evaluate(async () => {
    const openRequest = indexedDB.open('primary/files');
    await new Promise((resolve) => (openRequest.onsuccess = resolve));
    const transaction = openRequest.result.transaction('entries', 'readwrite');
    const store = transaction.objectStore('entries');
    const key = 'data/vaults/1/vault.db';
    const readRequest = store.get(key) as IDBRequest<Uint8Array>;
    await new Promise((resolve) => (readRequest.onsuccess = resolve));
    const bytes = readRequest.result;
    new DataView(bytes.buffer, bytes.byteOffset).setUint32(60, 1000);
    store.put(bytes, key);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  });
  await device.restartApp();
}

export const scenarios: Scenarios = {
  async wipe({ openDevice, capture }) {
    const device = await openDevice({ vault: 'empty', isLocked: true });
    await device.waitForText('Enter your PIN');
    await capture('lock');
    await device.pressButton('Use recovery code');
    await device.waitForText('Enter the recovery code');
    await capture('lock-recovery-code');
    await device.pressButton('Back');
    for (let attempt = 1; attempt <= 4; attempt++) {
      await device.enterPin('000000');
      await device.waitForText(new RegExp(`${attempt} of 5 tries used`));
      if (attempt === 1) await capture('lock-wrong-pin');
    }
    await capture('lock-last-try');
    await device.enterPin('000000');
    await device.waitForText(/The vault was erased/);
    await capture('lock-wiped');
  },

  async biometrics({ openDevice, capture }) {
    const device = await openDevice({ vault: 'empty' });
    await openSettings(device);
    await device.getByRole('switch', /^Use face/).click();
    await device.enterPin('000000');
    await device.waitForText(/1 of 5 tries used/);
    await capture('lock-pin-sheet');
    await device.enterPin(TEST_PIN);
    await device.page.getByRole('switch', { name: /^Use face/, checked: true }).waitFor();
    await device.pressButton('Lock');
    await device.getByRole('button', /^Use face/).waitFor();
    await capture('lock-biometrics');
    await device.controls.changeBiometricEnrolment();
    await device.pressButton(/^Use face/);
    await device.waitForText(/so your PIN is needed/);
    await capture('lock-biometrics-changed');
    await device.enterPin(TEST_PIN);
    await device.waitForText(/on again\?$/);
    await capture('lock-biometrics-offer');
  },

  async unopenable({ openDevice, capture }) {
    const device = await openDevice({ vault: 'empty', isLocked: true });
    await restartWithDeviceSecret(device, 'not base64');
    await device.waitForText('The vault couldn’t be read');
    await capture('lock-failed');
    await restartWithDeviceSecret(device, btoa('the secret of some other device.'));
    await device.waitForText('This vault needs its recovery code');
    await capture('lock-recovery-required');
    await device.pressButton('Erase and start again');
    await device.waitForText('Erase this vault?');
    await capture('lock-erase');
  },

  async newerFormat({ openDevice, capture }) {
    const device = await openDevice({ vault: 'empty', isLocked: true });
    await device.waitForText('Enter your PIN');
    await restartWithNewerDatabase(device);
    await device.waitForText('Update Kinfolio to open this vault');
    await capture('lock-newer-format');
  },
};
