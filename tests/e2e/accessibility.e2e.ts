import assert from 'node:assert/strict';

import { DEVICE_SIZES } from '../../dev/previewProtocol';
import type { DeviceDriver } from '../../tools/browser/DeviceDriver';
import { revealNetWorth } from '../../tools/browser/flows/revealNetWorth';
import { auditScreen } from '../../tools/screenshots/captureScreen';
import { testInPreview } from './testInPreview';

/** Visits the main screens from the lock screen, and resolves to the problems in both themes. */
async function auditMainScreens(device: DeviceDriver): Promise<string[]> {
  const problems: string[] = [];
  async function auditScreenWithText(text: string | RegExp): Promise<void> {
    await device.waitForText(text);
    for (const colorScheme of ['light', 'dark'] as const) {
      const screenProblems = await auditScreen(device.page, colorScheme);
      problems.push(...screenProblems.map((problem) => `${text}, ${colorScheme}: ${problem}`));
    }
  }

  await auditScreenWithText('Enter your PIN');
  await device.unlockVault();
  await revealNetWorth(device);
  await auditScreenWithText(/^Net worth · /);
  await device.pressButton('Settings');
  await auditScreenWithText('Settings');
  await device.pressButton('Back');
  await device.pressTab('Reminders');
  await auditScreenWithText('Mark paid');
  await device.pressTab('Safety');
  await auditScreenWithText('Emergency Kit');
  await device.pressTab('Records');
  await auditScreenWithText(/records in \d+ categories/);
  await device.pressButton(/^Credit cards, /);
  await auditScreenWithText('Travel Visa');
  await device.pressText('Travel Visa');
  await auditScreenWithText('One-time code');
  await device.pressButton('Edit');
  await auditScreenWithText('Save');
  return problems;
}

for (const [size, textScale] of [
  ['390', 1],
  ['320', 2],
  ['tablet-landscape', 1],
] as const) {
  testInPreview(
    `the main screens pass the audit at size ${size} with ${textScale * 100}% text`,
    async ({ openDevice }) => {
      const device = await openDevice({
        vault: 'sample',
        isLocked: true,
        conditions: { textScale },
      });
      await device.page.setViewportSize(DEVICE_SIZES[size]);

      assert.deepEqual(await auditMainScreens(device), []);
    },
  );
}

testInPreview(
  'the audit reports a small control without a role or name',
  async ({ openDevice }) => {
    const device = await openDevice();
    await device.waitForText('Create my vault');
    await device.page.evaluate(() => {
      const control =
        '<div tabindex="0" style="position:fixed;top:0;width:20px;height:20px"></div>';
      document.querySelector('#root')!.insertAdjacentHTML('afterbegin', control);
    });

    assert.deepEqual(await auditScreen(device.page, 'light'), [
      'control "" has no role',
      'control at y=0 has no name',
      'control "" is 20×20, under 44',
    ]);
  },
);
