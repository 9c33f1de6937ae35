import assert from 'node:assert/strict';

import { testInPreview } from './testInPreview';

testInPreview('Save scrolls to the first invalid field', async ({ openDevice }) => {
  const device = await openDevice({ vault: 'empty' });
  await device.pressButton('Add record');
  await device.pressButton('Bank account');
  await device.fillField('Title', 'Everyday account');
  await device.pressButton('More');
  await device.fillField('Website', 'not a web address');
  await device.scrollToText('Attach');

  await device.pressButton('Save');

  await device.page.waitForFunction(() => {
    const bounds = document.querySelector('[role="alert"]')?.getBoundingClientRect();
    return bounds !== undefined && bounds.top > 0 && bounds.bottom < window.innerHeight;
  });
});

testInPreview('dragging the slider sets the inserted password’s length', async ({ openDevice }) => {
  const device = await openDevice({ vault: 'empty' });
  await device.pressButton('Add record');
  await device.pressButton('Digital account');
  await device.pressButton('Generate');

  await device
    .getByRole('slider', 'Length')
    .dragTo(device.getByRole('button', 'Longer'), { steps: 5 });
  await device.waitForText('64 characters');
  await device.pressButton('Insert');

  assert.equal((await device.getField('Password').inputValue()).length, 64);
});
