import assert from 'node:assert/strict';

import { TEST_PIN } from '../../dev/testPin';
import { choosePin, openSettings } from '../../tools/browser/flows/profiles';
import { testInPreview } from './testInPreview';

const OWNER_PIN = '135790';

testInPreview('the owner’s profile requires its PIN after a restart', async ({ openDevice }) => {
  const device = await openDevice({ vault: 'family' });
  await openSettings(device);
  await device.pressText('Family');
  await device.pressButton('Set PIN');
  await choosePin(device, 'Choose your profile PIN', OWNER_PIN);
  await device.waitForText('Profile PIN saved');

  await device.restartApp();
  await device.enterPin(TEST_PIN);
  await device.pressButton('Maya, Owner, has a PIN');
  await device.enterPin(TEST_PIN);
  await device.waitForText(/1 of 5 tries used/);
  assert.equal(await device.getByRole('tab', 'Home').count(), 0);
  await device.enterPin(OWNER_PIN);
  await device.getByRole('tab', 'Home').waitFor();
});
