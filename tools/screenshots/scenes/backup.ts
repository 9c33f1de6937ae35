import { TEST_PIN } from '../../../dev/testPin';
import { splitRecoveryCode } from '../../../src/core/crypto/recoveryCode';
import { DAY_MS, MINUTE_MS } from '../../../src/core/durations';
import type { DeviceDriver } from '../../browser/DeviceDriver';
import {
  confirmDisplayedKit,
  createVaultUntilKit,
  fillRecoveryCode,
} from '../../browser/flows/emergencyKit';
import { choosePin } from '../../browser/flows/profiles';
import type { Scenarios } from '../scenario';

async function openBackups(device: DeviceDriver): Promise<void> {
  await device.pressTab('Safety');
  await device.pressText('Backup and export');
  await device.waitForText(/^Today at/);
}

export const scenarios: Scenarios = {
  async backups({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample' });
    await device.waitForText('Backed up just now');
    for (let dayCount = 0; dayCount < 2; dayCount++) {
      await device.controls.moveClock(DAY_MS + MINUTE_MS);
      await device.unlockVault();
      await device.waitForText('Backed up just now');
    }
    await openBackups(device);
    await capture('backups');

    await device.pressText('Backup location');
    await device.waitForText('Any folder you choose');
    await capture('backup-location');
    await device.pressButton('Choose a folder');
    await device.enterPin(TEST_PIN);
    await device.waitForText(/saved and checked/);
    await capture('backup-location-chosen');
    await device.pressButton('Back');

    await device.controls.setConditions({ isBackupLocationBroken: true });
    await device.pressButton('Backup now');
    await device.waitForText(/aren’t reaching/);
    await capture('backups-location-broken');
    await device.pressButton('Fix');
    await device.waitForText(/stopped working/);
    await capture('backup-location-broken');
    await device.pressButton('Back');

    await device.controls.setConditions({ isBackupLocationBroken: false, isDiskFull: true });
    await device.pressButton('Backup now');
    await device.waitForText(/isn’t enough free storage/);
    await capture('backups-disk-full');
    await device.pressButton('Back');
    await device.pressTab('Home');
    await capture('backup-failure-on-home');
  },

  async onboarding({ openDevice, capture }) {
    const device = await openDevice();
    await createVaultUntilKit(device);
    await confirmDisplayedKit(device);
    await device.waitForText('Any folder you choose');
    await capture('backup-location-onboarding');
    await device.pressButton('Choose a folder');
    await device.waitForText(/saved and checked/);
    await capture('backup-location-onboarding-chosen');
  },

  async restoreWithPin({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample' });
    await openBackups(device);
    await device.pressText(/^Today at/);
    await device.waitForText('What it replaces');
    await capture('restore-review-pin');
    await device.pressButton('Use the recovery code');
    await fillRecoveryCode(device, (await device.controls.getState()).recoveryCode ?? '');
    await device.pressButton('Continue');
    await device.pressButton('Restore this backup');
    await device.waitForText('Replace the vault on this device?');
    await capture('restore-confirm');
    await device.pressButton('Cancel');
    await device.pressButton('Back');
    await device.pressText(/^Today at/);
    await device.pressButton('Restore this backup');
    await device.enterPin(TEST_PIN);
    await device.waitForText('Backup restored');
    await openBackups(device);
    await device.pressText('Restore');
    await device.waitForText('Restore a backup');
    await capture('restore-choose');
    await device.pressButton('Back');
    await device.scrollToText('Export a report');
    await capture('backups-kept');
    await device.pressText(/^Before a restore/);
    await device.waitForText('Delete this backup');
    await capture('backups-kept-actions');
  },

  async restoreOnNewPhone({ openDevice, capture }) {
    const oldDevice = await openDevice({ vault: 'sample' });
    const code = (await oldDevice.controls.getState()).recoveryCode ?? '';
    await openBackups(oldDevice);
    const file = await oldDevice.getSharedFile(() => oldDevice.pressText('Save a copy'));

    const device = await openDevice();
    await device.pressButton('Restore from a backup');
    await device.waitForText('What you need');
    await capture('restore-start', device);
    const truncatedFile = { ...file, buffer: file.buffer.subarray(0, file.buffer.length / 2) };
    await device.chooseFile(truncatedFile, () => device.pressButton('Choose a backup file'));
    await device.waitForText(/Part of this backup is missing/);
    await capture('restore-truncated', device);

    await device.chooseFile(file, () => device.pressButton('Choose another file'));
    const [firstGroup = '', secondGroup = ''] = splitRecoveryCode(code);
    await device.fillField('Group 1', firstGroup);
    await device.fillField('Group 2', secondGroup);
    await device.fillField('Group 3', secondGroup);
    await device.waitForText(/Group 3 has a typo/);
    await capture('restore-code-typo', device);
    await device.pressButton('Scan the kit instead');
    await device.waitForText(/Point the camera/);
    await capture('restore-scan', device);
    await device.showQrCodeToCamera(`KINFOLIO-KIT:${file.name.split('-')[1]}:${code}`);
    await device.waitForText('What it holds');
    await capture('restore-review', device);
    await device.pressButton('Restore this backup');
    await device.waitForText('Choose a new PIN');
    await capture('restore-new-pin', device);
    await choosePin(device, 'Choose a new PIN', TEST_PIN);
    await device.waitForText('Who to call');
    await capture('restore-done', device);
  },
};
