import assert from 'node:assert/strict';

import { DEVICE_SIZES } from '../../dev/previewProtocol';
import type { DeviceDriver } from '../../tools/browser/DeviceDriver';
import { testInPreview } from './testInPreview';

/** A small tablet is wide in landscape and narrow in portrait. */
const LANDSCAPE = { width: 1133, height: 744 };
const PORTRAIT = { width: 744, height: 1133 };

async function openRecordInLandscape(device: DeviceDriver): Promise<void> {
  await device.page.setViewportSize(LANDSCAPE);
  await device.waitForText('Kinfolio');
  await device.pressTab('Records');
  await device.pressButton(/^Credit cards, /);
  await device.fillField('Search credit cards', 'Travel');
  await device.pressText('Travel Visa');
  await device.waitForText('One-time code');
}

async function rotateToPortrait(device: DeviceDriver): Promise<void> {
  await device.page.setViewportSize(PORTRAIT);
  await device.page.getByText('Kinfolio', { exact: true }).waitFor({ state: 'detached' });
}

testInPreview('the sidebar, list and record sit side by side', async ({ openDevice }) => {
  const device = await openDevice({ vault: 'sample' });
  await openRecordInLandscape(device);

  const tab = (await device.getByRole('tab', 'Records').boundingBox())!;
  const list = (await device.getField('Search credit cards').boundingBox())!;
  const record = (await device.getByText('One-time code').boundingBox())!;

  assert.ok(tab.x + tab.width < list.x && list.x + list.width < record.x);
});

testInPreview('rotating to portrait keeps the record and its list', async ({ openDevice }) => {
  const device = await openDevice({ vault: 'sample' });
  await openRecordInLandscape(device);

  await rotateToPortrait(device);

  await device.waitForText('One-time code');
  await device.pressButton('Back');
  assert.equal(await device.getField('Search credit cards').inputValue(), 'Travel');
});

testInPreview('rotating keeps what was typed in a form', async ({ openDevice }) => {
  const device = await openDevice({ vault: 'sample' });
  await openRecordInLandscape(device);
  await device.pressButton('Edit');
  await device.fillField('Title', 'Holiday Visa');

  await device.page.setViewportSize(PORTRAIT);
  await device.pressButton('Save');

  await device.getByRole('heading', 'Holiday Visa').waitFor();
});

testInPreview('the whole PIN pad fits a phone in landscape', async ({ openDevice }) => {
  const device = await openDevice({ vault: 'sample', isLocked: true });

  await device.page.setViewportSize(DEVICE_SIZES['phone-landscape']);

  const zeroKey = await device.getByRole('button', '0').elementHandle();
  await device.page.waitForFunction(
    (key) => key!.getBoundingClientRect().bottom <= window.innerHeight,
    zeroKey,
  );
});
