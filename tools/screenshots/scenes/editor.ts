import { createCardImageFile, createPdfFile } from '../../../dev/sample/sampleFiles';
import { TEST_PIN } from '../../../dev/testPin';
import type { DeviceDriver } from '../../browser/DeviceDriver';
import type { Scenarios } from '../scenario';

async function openNewRecord(device: DeviceDriver, categoryName: string): Promise<void> {
  await device.pressButton('Add record');
  await device.pressButton(categoryName);
  await device.getField('Title').waitFor();
}

export const scenarios: Scenarios = {
  async bankAccount({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample' });
    await device.pressButton('Add record');
    await device.waitForText('Debts and bills');
    await capture('editor-categories');
    await device.fillField('Search categories', 'spaceship');
    await device.waitForText('No category matches');
    await capture('editor-categories-no-match');
    await device.pressButton('Show all categories');
    await device.pressButton('Bank account');

    await device.fillField('Title', 'Everyday account');
    await device.pressButton(/^Country/);
    await device.fillField('Search countries', 'united k');
    await device.pressText('United Kingdom');
    await device.fillField('Balance', '4300.5');
    await device.fillField('Bank', 'Harbour Bank');
    await device.fillField('Sort code', '204163');
    await device.fillField('IBAN', 'GB00TEST');
    await device.scrollToText('Attach');
    await capture('editor-new');
    await device.pressButton('Save');
    await device.waitForText(/A UK IBAN has 22/);
    await capture('editor-invalid');

    await device.fillField('IBAN', '');
    await device.pressButton('Tags');
    await device.pressButton('Add tag joint');
    await capture('editor-tags');
    await device.closeSheet('Done');
    await device.pressButton('Add field');
    await device.fillField('Field name', 'Telephone banking code');
    await capture('editor-custom-field');
    await device.closeSheet('Add');
    await device.scrollToText('Add field');
    await capture('editor-end');

    await device.pressButton('Save');
    await device.waitForText('Possible duplicate');
    await capture('editor-duplicate');
    await device.controls.setConditions({ isDiskFull: true });
    await device.pressButton('Keep both');
    await device.waitForText(/out of storage/);
    await capture('editor-save-failed');
  },

  async bill({ openDevice, capture }) {
    const device = await openDevice({ vault: 'empty' });
    await openNewRecord(device, 'Bill');
    await device.fillField('Title', 'Electricity');
    const { name, mimeType, bytes } = createPdfFile('January bill', ['Amount due: 84.20']);
    await device.pressButton('Attach');
    await capture('editor-attach');
    await device.chooseFile({ name, mimeType, buffer: Buffer.from(bytes) }, () =>
      device.pressButton('Choose a file'),
    );
    await device.waitForText(/original remains/);
    await capture('editor-attached');

    const photo = createCardImageFile('card', '27388b');
    await device.showImageToCamera({ mimeType: photo.mimeType, buffer: Buffer.from(photo.bytes) });
    await device.pressButton('Attach');
    await device.pressButton('Take a photo');
    await device.waitForText('Take photo');
    await capture('editor-camera');
    await device.pressButton('Close');

    await device.fillField('Due date', '01/31/2027');
    await device.getField('Due date').blur();
    await device.scrollToText('Repeats');
    await capture('editor-schedule');
    await device.pressButton(/^Reminders, /);
    await device.waitForText('On the day');
    await capture('editor-reminders');
    await device.closeSheet('Done');

    await device.controls.turnScreenOff();
    await device.controls.setAppState('active');
    await device.enterPin(TEST_PIN);
    await device.waitForText('Continue your draft?');
    await capture('editor-draft');
  },

  async savedRecord({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample' });
    await device.pressTab('Safety');
    await device.pressButton(/^Password generator/);
    await device.waitForText('Strong');
    await capture('password-generator');
    await device.pressButton('Back');

    await device.pressButton('Search');
    await device.fillField('Search records', 'Travel Visa');
    await device.pressButton(/^Travel Visa/);
    await device.pressButton('Edit');
    await device.waitForText('Edit credit card');
    await capture('editor-masked');
  },

  async freeLimit({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample' });
    await device.controls.setConditions({ isPurchased: false });
    await openNewRecord(device, 'Subscription');
    await device.fillField('Title', 'Climbing gym');
    await device.pressButton('Save');
    await device.waitForText('You’ve reached the free limit');
    await capture('editor-free-limit');
  },

  async login({ openDevice, capture }) {
    const device = await openDevice({ vault: 'empty', conditions: { isCameraAllowed: false } });
    await openNewRecord(device, 'Digital account');
    await device.fillField('Title', 'Family email');
    await device.pressButton('Generate');
    await device.waitForText('Strong');
    await capture('editor-generator');
    await device.closeSheet('Insert');
    await device.scrollToText('Two-factor key');
    await capture('editor-login');
    await device.pressButton('Scan QR code');
    await device.waitForText('Camera access is off');
    await capture('editor-camera-denied');
  },
};
