import { TEST_PIN } from '../../../dev/testPin';
import type { DeviceDriver } from '../../browser/DeviceDriver';
import {
  confirmDisplayedKit,
  createVaultUntilKit,
  fillRecoveryCode,
} from '../../browser/flows/emergencyKit';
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
