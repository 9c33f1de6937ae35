import { TEST_PIN } from '../../../dev/testPin';
import { DAY_MS, MINUTE_MS } from '../../../src/core/durations';
import { editBankAccount, pairThroughScreens } from '../../browser/flows/pairDevices';
import { choosePin, openSettings } from '../../browser/flows/profiles';
import {
  chooseRecords,
  enterPasscode,
  fillShareForm,
  openSharesScreen,
  revealPasscode,
} from '../../browser/flows/shares';
import type { Scenarios } from '../scenario';

const LONG_TITLE = 'Donaudampfschifffahrtsgesellschaft joint savings account for school fees';
const LONG_NAME = 'Maximiliana Featherstonehaugh-Venkataraghavan, solicitor';

export const scenarios: Scenarios = {
  async sending({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample' });
    await openSharesScreen(device);
    await device.waitForText('Nothing is shared');
    await capture('shares-empty');
    await chooseRecords(device, ['Family health plan', 'Patient portal']);
    await device.fillField('Search records', '');
    await device.waitForText('Airline miles');
    await capture('share-chooser');
    await fillShareForm(device, 'Priya Menon');
    await capture('share-form');
    await device.pressButton('Show QR code');
    await device.enterPin(TEST_PIN);
    await device.waitForText(/^Scan this in Kinfolio/);
    await capture('share-qr-code');
    await revealPasscode(device);
    await capture('share-passcode');
    await device.pressButton('Close');

    await chooseRecords(device, ['Passport', 'Term life policy', 'Driving licence', 'Will']);
    await fillShareForm(device, 'Grace Okafor');
    await device.getByRole('switch', /^Include attachments/).click();
    await device.waitForText(/too much for a QR code/);
    await capture('share-form-file-only');
    await device.pressButton('Create a file');
    await device.enterPin(TEST_PIN);
    await device.getSharedFile(() => device.pressButton('Send the file'));
    await capture('share-file');
    await device.pressButton('Close');

    await device.pressText(/^Grace Okafor · /);
    await device.waitForText('24 hours left');
    await capture('share-sent');
    await device.pressButton('Revoke');
    await device.waitForText(/^Revoke the share with/);
    await capture('share-revoke');
    await device.pressButton('Revoke share');
    await device.waitForText('This share has ended');
    await capture('share-revoked');
    await device.pressButton('Back');
    await device.waitForText('Active');
    await capture('shares-audit-trail');
  },

  async receiving({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample' });
    await openSharesScreen(device);
    await chooseRecords(device, ['Family health plan', 'Personal email']);
    await fillShareForm(device, 'Priya Menon');
    await device.getByRole('switch', /^Include attachments/).click();
    await device.waitForText('1 file');
    await device.pressButton('Create a file');
    await device.enterPin(TEST_PIN);
    const file = await device.getSharedFile(() => device.pressButton('Send the file'));
    const passcode = await revealPasscode(device);
    await device.pressButton('Close');

    await device.pressButton('Receive a share');
    await device.waitForText(/^Scan the QR code/);
    await capture('share-receive');
    await device.pressButton('Scan a QR code');
    await device.showQrCodeToCamera('https://example.com');
    await device.waitForText(/isn’t a Kinfolio share/);
    await capture('share-scan-other-code');
    await device.chooseFile(file, () => device.pressButton('Choose a file'));
    await enterPasscode(device, 'AAAA BBBB CCCC');
    await device.waitForText(/doesn’t open this share/);
    await capture('share-wrong-passcode');
    await enterPasscode(device, passcode);
    await device.waitForText('From Maya');
    await capture('share-received');
    await device.pressText('Family health plan');
    await device.waitForText(/^Read-only, from Maya/);
    await capture('share-record');
    await device.pressText(/^Member card/);
    await device
      .getByRole('img', /^Member card/)
      .first()
      .waitFor();
    await capture('share-attachment');
    for (let count = 0; count < 3; count++) await device.pressButton('Back');
    await device.waitForText('Shared with me');
    await capture('shares');

    await device.controls.moveClock(DAY_MS - MINUTE_MS);
    await device.unlockVault();
    await openSharesScreen(device);
    await device.pressText(/^From Maya · /);
    await device.waitForText('1 minute left');
    await device.controls.moveClock(MINUTE_MS);
    await device.waitForText('This share has ended');
    await capture('share-ended');
  },

  async permissionRemoved({ openDevicePair, capture }) {
    const [owner, partner] = await openDevicePair({ vault: 'family' }, {});
    await pairThroughScreens(owner, partner);
    await partner.pressText('Ravi');
    await openSharesScreen(partner);
    await partner.pressButton('Share records');
    await owner.pressTab('Home');
    await openSettings(owner);
    await owner.pressText('Family');
    await owner.pressButton(/^Ravi/);
    await owner.getByRole('switch', /^Share records/).click();
    await owner.pressButton('Set my PIN');
    await choosePin(owner, 'Choose your profile PIN', '135790');
    await partner.waitForText('Sharing is off');
    await capture('share-not-allowed', partner);
  },

  async longNames({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample', conditions: { isCameraAllowed: false } });
    await editBankAccount(device, 'Joint checking', { Title: LONG_TITLE });
    await openSharesScreen(device);
    await chooseRecords(device, [LONG_TITLE, 'Will']);
    await fillShareForm(device, LONG_NAME);
    await capture('share-long-form');
    await device.pressButton('Create a file');
    await device.enterPin(TEST_PIN);
    await device.waitForText(/^The file for/);
    await capture('share-long-file');
    await device.pressButton('Close');
    await device.waitForText('Active');
    await capture('share-long-list');
    await device.pressText(new RegExp(`^${LONG_NAME} · `));
    await device.waitForText('24 hours left');
    await capture('share-long-sent');
    await device.pressButton('Back');
    await device.pressButton('Receive a share');
    await device.pressButton('Scan a QR code');
    await device.waitForText('Camera access is off');
    await capture('share-camera-denied');
  },
};
