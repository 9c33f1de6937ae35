import { TEST_PIN } from '../../../dev/testPin';
import { openSettings } from '../../browser/flows/profiles';
import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  async overview({ openDevice, capture }) {
    const device = await openDevice({ vault: 'family' });
    await openSettings(device);
    await capture('settings');
    await device.pressText('Auto-lock');
    await device.waitForText('Immediately');
    await capture('settings-auto-lock');
    await device.getByRole('radio', 'After 1 minute').click();
    await device.pressText('Change PIN');
    await device.enterPin(TEST_PIN);
    await device.waitForText('Choose a new PIN');
    await capture('settings-change-pin');
    await device.pressButton('Back');
    await device.pressText('Activity log');
    await device.waitForText('Ravi’s profile added');
    await capture('settings-activity-log');
    await device.pressButton('Back');
    await device.pressText('Rate source');
    await device.fillField('Web address', 'http://rates.example.com');
    await device.pressButton('Save');
    await device.waitForText(/must start with https/);
    await capture('settings-rate-source');
    await device.pressButton('Close');
    await device.pressButton('Discard');
    await device.scrollToText('Erase everything');
    await capture('settings-end');
    await device.pressButton('Erase everything');
    await device.waitForText('Not erased');
    await capture('settings-erase');
    await device.pressButton('Back');
    await device.pressText('About');
    await device.waitForText('What leaves this device');
    await capture('settings-about');
    await device.pressText('Licences');
    await device.waitForText('Fonts');
    await capture('settings-licences');
    await device.pressText('Instrument Sans');
    await device.waitForText(/Instrument Sans Project Authors/);
    await capture('settings-licence');
  },

  async purchase({ openDevice, capture }) {
    const device = await openDevice({ vault: 'family' });
    await device.controls.setConditions({ isPurchased: false, purchaseResult: 'refused' });
    await openSettings(device);
    await device.pressText('Family');
    await device.pressButton('Add a family member');
    await device.fillField('Name', 'Nani');
    await device.waitForText(/The free version has 2 profiles/);
    await capture('purchase-profile-limit');
    await device.pressButton('Add');
    await device.waitForText('Your free version');
    await capture('purchase');
    await device.pressButton('Buy once');
    await device.waitForText(/The store refused/);
    await capture('purchase-refused');
    await device.controls.setConditions({ purchaseResult: 'purchased' });
    await device.pressButton('Buy once');
    await device.waitForText('Kinfolio is unlocked');
    await capture('purchase-unlocked');
  },
};
