import assert from 'node:assert/strict';

import { confirmDisplayedKit, createVaultUntilKit } from '../../tools/browser/flows/emergencyKit';
import { testInPreview } from './testInPreview';

testInPreview('onboarding ends with one backup in the chosen directory', async ({ openDevice }) => {
  const device = await openDevice();
  await createVaultUntilKit(device);
  await confirmDisplayedKit(device);

  await device.pressButton('Choose a folder');
  await device.pressButton('Done');

  await device.getByRole('tab', 'Home').waitFor();
  const { externalFileNames } = await device.controls.getState();
  assert.equal(externalFileNames.length, 1);
  assert.match(externalFileNames[0] ?? '', /Kinfolio-\w{4}-2027-01-11-\d{6}-\w{6}\.tar$/);
});
