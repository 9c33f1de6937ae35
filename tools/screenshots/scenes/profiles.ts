import { TEST_PIN } from '../../../dev/testPin';
import { choosePin, openSettings, switchProfile } from '../../browser/flows/profiles';
import type { Scenarios } from '../scenario';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh III';

export const scenarios: Scenarios = {
  async family({ openDevice, capture }) {
    const device = await openDevice({ vault: 'family' });
    await openSettings(device);
    await device.pressText('Family');
    await device.waitForText('Add a family member');
    await capture('profiles-family');
    await device.pressButton('Add a family member');
    await device.pressButton('Add');
    await device.waitForText('Enter a name for this profile.');
    await capture('profiles-new');
    await device.pressButton('Close');

    await device.pressButton(/^Ravi/);
    await device.waitForText('Permissions');
    await capture('profiles-detail');
    await device.pressButton('Delete profile');
    await device.waitForText('With history and payments');
    await capture('profiles-delete');
    await device.pressButton('Cancel');
    await device.pressText('Set a PIN');
    await device.waitForText('Your own PIN comes first');
    await capture('profiles-owner-pin-first');
    await device.pressButton('Set my PIN');
    await device.waitForText('Choose your profile PIN');
    await capture('profiles-choose-pin');
    await choosePin(device, 'Choose your profile PIN', '135790');
    await choosePin(device, 'Choose Ravi’s PIN', '246801');
    await device.waitForText('Reset PIN');

    await switchProfile(device, 2);
    await capture('profiles-picker');
    await device.pressText('Ravi');
    for (let attempt = 1; attempt <= 4; attempt++) {
      await device.enterPin('000000');
      await device.waitForText(new RegExp(`${attempt} of 5 tries used`));
    }
    await capture('profiles-pin-last-try');
    await device.enterPin('000000');
    await device.waitForText('Ravi’s profile is blocked');
    await capture('profiles-blocked');
    await device.pressButton('Choose another profile');
    await device.pressText('Maya');
    await device.pressButton('Forgot this PIN?');
    await device.waitForText('Get your Emergency Kit');
    await capture('profiles-owner-forgot-pin');
    await device.pressButton('Use recovery code');
    await device.fillField('Group 1', (await device.controls.getState()).recoveryCode ?? '');
    await device.pressButton('Continue');
    await choosePin(device, 'Choose a new PIN', TEST_PIN);
    await device.waitForText('Choose the owner’s PIN');
    await device.enterPin(TEST_PIN);
    await device.waitForText(/That is the vault’s PIN/);
    await capture('profiles-owner-pin-reused');
    await device.restartApp();
    await device.unlockVault('Anya');
    await openSettings(device);
    await device.pressText(/^Child/);
    await device.waitForText('Only Maya can change these.');
    await capture('profiles-member');
  },

  async longName({ openDevice, capture }) {
    const device = await openDevice({ vault: 'family' });
    await openSettings(device);
    await device.pressText(/^Owner/);
    await device.pressButton('Edit');
    await device.fillField('Name', LONG_NAME);
    await capture('profiles-edit-long');
    await device.pressButton('Save');
    await device.pressText('Set a PIN');
    await choosePin(device, 'Choose your profile PIN', '135790');
    await device.waitForText('Change profile PIN');
    await capture('profiles-detail-long');
    await switchProfile(device, 1);
    await capture('profiles-picker-long');
    await device.pressText(LONG_NAME);
    await device.waitForText('Forgot this PIN?');
    await capture('profiles-pin-long');
  },

  async move({ openDevice, capture }) {
    const device = await openDevice({ vault: 'family' });
    await device.pressTab('Records');
    await device.pressText('Properties');
    await device.getByRole('button', /\$/).first().click();
    await device.pressText('Move to another profile');
    await device.getByRole('radio', /Ravi/).click();
    await capture('profiles-move');
    await device.pressButton('Move');
    await device.waitForText('Moved to Ravi’s profile');
    await capture('profiles-moved');
  },

  async readOnly({ openDevice, capture }) {
    const device = await openDevice({ vault: 'family', conditions: { isRooted: true } });
    await openSettings(device);
    await device.scrollToText('Rate source');
    await capture('settings-read-only');
    await device.pressText('Family');
    await device.pressButton(/^Ravi/);
    await device.waitForText('Permissions');
    await capture('profiles-read-only');
  },
};
