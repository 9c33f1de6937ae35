import { TEST_PIN } from '../../../dev/testPin';
import { DAY_MS } from '../../../src/core/durations';
import type { DeviceDriver } from '../../browser/DeviceDriver';
import {
  confirmDisplayedKit,
  createVaultUntilKit,
  fillRecoveryCode,
} from '../../browser/flows/emergencyKit';
import { openSettings, switchProfile } from '../../browser/flows/profiles';
import type { Scenarios } from '../scenario';

async function chooseOffDeviceDirectory(device: DeviceDriver): Promise<void> {
  await device.pressText('Keep a copy off this device');
  await device.pressButton('Choose a folder');
  await device.enterPin(TEST_PIN);
  await device.pressText('This folder is off this device');
  await device.getByText(/doesn’t survive/).waitFor({ state: 'hidden' });
  await device.pressButton('Back');
}

export const scenarios: Scenarios = {
  async kitSetup({ openDevice, capture }) {
    const device = await openDevice();
    await createVaultUntilKit(device);
    await capture('safety-kit-code');
    await device.pressButton('I’ve written it down');
    await device
      .getField(/^Group/)
      .first()
      .fill('ABCD0');
    await capture('safety-kit-confirm');
    await device.pressButton('Show the code again');
    await confirmDisplayedKit(device);
    await device.pressButton('Not now');
    await device.waitForText(/safety steps done/);
    await capture('safety-home-next-step');
    await device.pressTab('Safety');
    await device.pressText('Family summary');
    await device.waitForText('Nothing to summarise yet');
    await capture('safety-summary-empty');
  },

  async checklist({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample' });
    await device.waitForText(/^2 of 4 safety steps done/);
    await capture('safety-home-uncopied');
    await device.pressTab('Safety');
    await device.waitForText('Backed up');
    await capture('safety-incomplete');
    await chooseOffDeviceDirectory(device);
    await device.pressText('Test your recovery code');
    await fillRecoveryCode(device, (await device.controls.getState()).recoveryCode!);
    await capture('safety-test');
    await device.pressButton('Run the test');
    await device.waitForText('Your kit works');
    await capture('safety-test-passed');
    await device.pressButton('Done');
    await device.waitForText('Yes, they could');
    await capture('safety');

    await device.pressText('Emergency Kit');
    await device.waitForText('Test recovery');
    await capture('safety-kit');
    await device.pressText('Replace the recovery code');
    await device.waitForText('Make a new code');
    await capture('safety-replace');
    await device.pressButton('Make a new code');
    await device.enterPin(TEST_PIN);
    await device.waitForText('Your new Emergency Kit');
    await device.pressButton('Back');
    await device.waitForText('Discard the new code?');
    await capture('safety-replace-discard');
    await device.pressButton('Keep going');
    await confirmDisplayedKit(device);
    await device.waitForText('You can destroy the old kit');
    await capture('safety-replaced');
  },

  async testChosenFile({ openDevice, capture }) {
    const device = await openDevice({ vault: 'damaged' });
    await device.pressTab('Safety');
    await device.pressText('Backup and export');
    const backup = await device.getSharedFile(() => device.pressText('Save a copy'));
    await device.controls.moveClock(90 * DAY_MS);
    await device.unlockVault();
    await device.pressTab('Safety');
    await device.pressText('Test your recovery code');
    const pickFile = (): Promise<void> => device.pressText('Test another file');
    await device.chooseFile({ ...backup, buffer: Buffer.from('Shopping list') }, pickFile);
    await device.waitForText(/isn’t a Kinfolio backup/);
    await capture('safety-test-not-a-backup');
    const name = `Copy of the family backup for the solicitor ${backup.name}`;
    await device.chooseFile({ ...backup, name }, pickFile);
    await device.waitForText('The file that you chose');
    await capture('safety-test-chosen-file');
    await fillRecoveryCode(device, (await device.controls.getState()).recoveryCode!);
    await device.pressButton('Run the test');
    await device.waitForText(/^Your kit works, but/);
    await capture('safety-test-warnings');
  },

  async unfinishedReplacement({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample' });
    await device.pressTab('Safety');
    await device.pressText('Emergency Kit');
    await device.pressText('Replace the recovery code');
    await device.pressButton('Make a new code');
    await device.enterPin(TEST_PIN);
    await device.waitForText('Your new Emergency Kit');
    await device.restartApp();
    await device.unlockVault();
    await device.waitForText(/doesn’t work yet/);
    await capture('safety-home-pending-kit');
    await device.pressButton('Finish');
    await device.waitForText(/^You started kit/);
    await capture('safety-replace-resume');
    await device.pressButton('Continue');
    await device.enterPin(TEST_PIN);
    await confirmDisplayedKit(device);
    await device.waitForText('Keep the old kit until these are done');
    await capture('safety-replaced-keep-old-kit');
  },

  async member({ openDevice, capture }) {
    const device = await openDevice({ vault: 'family' });
    await openSettings(device);
    await switchProfile(device, 0);
    await device.pressText('Ravi');
    await device.pressTab('Safety');
    await device.waitForText('Backed up');
    await capture('safety-member');
    await device.pressText('Backup and export');
    await device.pressText(/^Today at/);
    await device.waitForText('Only the owner can restore');
    await capture('restore-member');
  },

  async summaryWithLongAmounts({ openDevice, capture }) {
    const device = await openDevice({ vault: 'extremeTotals' });
    await device.pressTab('Safety');
    await device.pressText('Family summary');
    await device.pressButton('Show amounts');
    await device.enterPin(TEST_PIN);
    await device.pressButton('Accounts');
    await device.waitForText(/^Accounts and debts/);
    await capture('safety-summary-long-amounts');
  },

  async summary({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample' });
    await device.pressTab('Safety');
    await device.pressText('Family summary');
    await device.waitForText('Who to call');
    await capture('safety-summary');
    await device.pressButton('Print the summary');
    await device.enterPin(TEST_PIN);
    await device.waitForText('Print the family summary?');
    await capture('safety-summary-print');
    await device.pressButton('Cancel');
    await device.pressButton('Accounts');
    await device.waitForText(/^Accounts and debts/);
    await capture('safety-summary-accounts');
  },
};
