import { TEST_PIN } from '../../../dev/testPin';
import type { DeviceDriver } from '../DeviceDriver';

/** Goes from Welcome on a fresh install to the screen that shows the recovery code. */
export async function createVaultUntilKit(device: DeviceDriver, ownerName = 'Maya'): Promise<void> {
  await device.pressButton('Create my vault');
  await device.enterPin(TEST_PIN);
  await device.enterPin(TEST_PIN);
  await device.pressButton('Not now');
  await device.fillField('Your first name', ownerName);
  await device.pressButton('Continue');
  await device.waitForText('Print the kit');
}

export async function readDisplayedCode(device: DeviceDriver): Promise<string> {
  await device.waitForText('Print the kit');
  const groups = await device.getByText(/^[0-9A-Z]{5}$/).allTextContents();
  return groups.join('');
}

/** Fills whichever groups the screen asks for. */
export async function fillRecoveryCode(device: DeviceDriver, code: string): Promise<void> {
  await device
    .getField(/^Group \d$/)
    .first()
    .fill(code);
}

export async function confirmDisplayedKit(device: DeviceDriver): Promise<string> {
  const code = await readDisplayedCode(device);
  await device.pressButton('I’ve written it down');
  await fillRecoveryCode(device, code);
  await device.pressButton('Confirm');
  return code;
}
