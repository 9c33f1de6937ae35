import assert from 'node:assert/strict';

import { openScanner, showDocumentToCamera } from '../../tools/browser/flows/scanDocument';
import { testInPreview } from './testInPreview';

testInPreview('a photographed card fills the editor and is attached', async ({ openDevice }) => {
  const device = await openDevice({ vault: 'empty' });
  await openScanner(device, 'Credit card');
  await showDocumentToCamera(device, {
    layout: 'card',
    lines: ['Harbour Bank', '4539 1488 0343 6467', 'VALID THRU 08/29', 'MAYA PATEL'],
  });

  await device.pressButton('Take photo');
  await device.pressButton('Use');

  await device.waitForText('photo.png');
  assert.equal(await device.getField('Card number').inputValue(), '4539 1488 0343 6467');
  await device.pressButton('Save');
  await device.waitForText('August 2029');
});
