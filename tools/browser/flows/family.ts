import type { DeviceDriver } from '../DeviceDriver';
import { confirmDisplayedKit, createVaultUntilKit } from './emergencyKit';
import { choosePin, openSettings } from './profiles';

const OWNER_PROFILE_PIN = '135790';
export const PARTNER_PROFILE_PIN = '246802';

/** Starts and ends on Home. */
export async function addBankAccount(device: DeviceDriver, title: string): Promise<void> {
  await device.pressButton('Add record');
  await device.pressButton('Bank account');
  await device.fillField('Title', title);
  await device.fillField('Account number', '000123456789');
  await device.pressButton('Save');
  await device.waitForText('History');
  await device.pressButton('Back');
}

/**
 * On a fresh install, creates Maya's vault with one account and a profile for Ravi, and gives both
 * profiles a PIN. Ends on Maya's Home and resolves to the recovery code.
 */
export async function createFamilyThroughScreens(device: DeviceDriver): Promise<string> {
  await createVaultUntilKit(device);
  const recoveryCode = await confirmDisplayedKit(device);
  await device.pressButton('Not now');
  await addBankAccount(device, 'Maya’s savings');

  await openSettings(device);
  await device.pressText('Family');
  await device.pressButton('Add a family member');
  await device.fillField('Name', 'Ravi');
  await device.pressButton('Add');
  await device.pressButton('Set a PIN');
  await device.pressButton('Set my PIN');
  await choosePin(device, 'Choose your profile PIN', OWNER_PROFILE_PIN);
  await choosePin(device, 'Choose Ravi’s PIN', PARTNER_PROFILE_PIN);
  await device.waitForText('Reset PIN');
  await device.pressButton('Back');
  await device.pressButton('Back');
  await device.pressButton('Back');
  return recoveryCode;
}
