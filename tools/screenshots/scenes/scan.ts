import { openScanner, showDocumentToCamera } from '../../browser/flows/scanDocument';
import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  async card({ openDevice, capture }) {
    const device = await openDevice({ vault: 'empty' });
    await openScanner(device, 'Credit card');
    await showDocumentToCamera(device, {
      layout: 'card',
      lines: ['Harbour Bank', '4539 1488 0343 6467', 'VALID THRU 08/29', 'MAYA PATEL'],
    });
    await device.getByRole('button', 'Turn the light on').waitFor();
    await capture('scan-camera');
    await device.pressButton('Take photo');
    await device.waitForText('Check the details');
    await capture('scan-review-card');
    await device.pressButton('Use');
    await device.waitForText('photo.png');
    await capture('scan-applied');
  },

  async bill({ openDevice, capture }) {
    const device = await openDevice({ vault: 'empty' });
    await openScanner(device, 'Bill');
    await showDocumentToCamera(device, {
      layout: 'page',
      lines: [
        'Northfield Energy',
        '14 Alder Road, Portland',
        'Account number\t8500123477',
        'Previous balance\t$61.10',
        'Amount due\t$84.20',
        'Due date\t03/04/2027',
      ],
    });
    await capture('scan-camera-page');
    await device.pressButton('Take photo');
    await device.waitForText('Check the details');
    await capture('scan-review-ambiguous-date');
    await device.scrollToText(/^Previous balance/);
    await capture('scan-review-lines');
    await device.pressText('14 Alder Road, Portland');
    await device.waitForText('Which field is this?');
    await capture('scan-choose-field');
  },

  async failedCheck({ openDevice, capture }) {
    const device = await openDevice({ vault: 'empty' });
    await device.pressButton('Add record');
    await device.pressButton('Bank account');
    await device.fillField('Bank', 'Lakeside Credit Union');
    await device.pressButton('Scan');
    await showDocumentToCamera(device, {
      layout: 'page',
      lines: [
        'Harbour Bank',
        'Sort code\t12-34-56',
        'Account number: 98765432',
        'IBAN: GB82 WEST 1234 5698 7654 33',
      ],
    });
    await device.pressButton('Take photo');
    await device.waitForText(/check digits don’t match/);
    await capture('scan-review-failed-check');

    await device.pressButton('Retake');
    await showDocumentToCamera(device, { layout: 'page', lines: [] });
    await device.pressButton('Take photo');
    await device.waitForText('No text found');
    await capture('scan-no-text');
  },

  async withoutCamera({ openDevice, capture }) {
    const device = await openDevice({ vault: 'empty', conditions: { isCameraAllowed: false } });
    await openScanner(device, 'Credit card');
    await device.waitForText('Camera access is off');
    await capture('scan-camera-denied');
    await device.pressButton('Enter details by hand');
    await device.controls.setConditions({ isCameraAllowed: true, hasCamera: false });
    await device.pressButton('Scan');
    await device.waitForText('The camera isn’t available');
    await capture('scan-camera-unavailable');
  },
};
