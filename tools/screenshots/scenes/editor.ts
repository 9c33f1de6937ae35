import { createCardImageFile, createPdfFile } from '../../../dev/sample/sampleFiles';
import { TEST_PIN } from '../../../dev/testPin';
import type { DeviceDriver } from '../../browser/DeviceDriver';
import {
  joinThroughScreens,
  openBankAccount,
  openSyncScreen,
} from '../../browser/flows/pairDevices';
import type { Scenarios } from '../scenario';

async function openNewRecord(device: DeviceDriver, categoryName: string): Promise<void> {
  await device.pressButton('Add record');
  await device.pressButton(categoryName);
  await device.getField('Title').waitFor();
}

/** From the Attach sheet. */
async function chooseBillFile(device: DeviceDriver): Promise<void> {
  const { name, mimeType, bytes } = createPdfFile('January bill', ['Amount due: 84.20']);
  await device.chooseFile({ name, mimeType, buffer: Buffer.from(bytes) }, () =>
    device.pressButton('Choose a file'),
  );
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
    await device.pressButton('Attach');
    await capture('editor-attach');
    await chooseBillFile(device);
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

  async originalFile({ openDevice, capture }) {
    const device = await openDevice({ vault: 'empty', conditions: { isOriginalDeletable: true } });
    await openNewRecord(device, 'Bill');
    await device.pressButton('Attach');
    await chooseBillFile(device);
    await device.waitForText('Delete the original?');
    await capture('editor-delete-original');
    await device.closeSheet('Delete after saving');
    await device.waitForText('The original is deleted when you save.');
    await capture('editor-original-to-delete');
  },

  async savedRecord({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample' });
    await device.pressTab('Safety');
    await device.pressButton(/^Password generator/);
    await device.waitForText('Strong');
    await capture('password-generator');
    await device.scrollToText('Characters');
    await capture('password-generator-options');
    await device.pressButton('Back');

    await device.pressButton('Search');
    await device.fillField('Search records', 'Travel Visa');
    await device.pressButton(/^Travel Visa/);
    await device.pressButton('Edit');
    await device.waitForText('Edit credit card');
    await capture('editor-masked');
    await device.pressButton(/^Remove Card agreement/);
    await device.waitForText('Remove this file?');
    await capture('editor-remove-file');
    await device.closeSheet('Remove file');
    await device.pressButton('Close');
    await device.waitForText('Discard your changes?');
    await capture('editor-discard');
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

  async deletedRecord({ openDevicePair, capture }) {
    const [owner, partner] = await openDevicePair({ vault: 'sample' }, {});
    await joinThroughScreens(owner, partner);
    await openBankAccount(owner, 'Joint checking');
    await owner.pressButton('Edit');
    await owner.fillField('Balance', '8100');

    await openBankAccount(partner, 'Joint checking');
    await partner.pressButton('Delete record');
    await partner.waitForText(/moved to Trash$/);
    await partner.pressButton('Back');
    await partner.pressText('Trash');
    await partner.pressButton('Empty Trash');
    await partner.closeSheet('Delete for good');
    await partner.pressButton('Back');
    await openSyncScreen(partner);
    await partner.pressButton('Sync now');
    // The record's screen, hidden under the editor, shows when the deletion has arrived.
    await owner.page.getByText('This record is gone').waitFor({ state: 'attached' });

    await owner.pressButton('Save');
    await owner.waitForText('This record was deleted');
    await capture('editor-record-deleted');
    await owner.closeSheet('Keep editing');
    await owner.pressButton('Close');
    await owner.pressButton('Discard');
    await owner.waitForText('This record is gone');
    await capture('records-detail-gone');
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
