import { TEST_PIN } from '../../../dev/testPin';
import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  async create({ openDevice, capture }) {
    const device = await openDevice();
    await device.waitForText('Create my vault');
    await capture('onboarding-welcome');
    await device.pressButton('Create my vault');
    await device.enterPin('000000');
    await device.enterPin(TEST_PIN);
    await device.waitForText(/didn’t match/);
    await capture('onboarding-pin-mismatch');
    await device.enterPin(TEST_PIN);
    await device.enterPin(TEST_PIN.slice(0, 4));
    await capture('onboarding-pin');
    await device.enterPin(TEST_PIN.slice(4));
    await device.waitForText('Not now');
    await capture('onboarding-biometrics');
    await device.pressButton('Not now');
    await device.fillField('Your first name', 'Maya');
    await capture('onboarding-profile');
  },

  async rooted({ openDevice, capture }) {
    const device = await openDevice({ conditions: { isRooted: true } });
    await device.waitForText('Continue read-only');
    await capture('onboarding-rooted');
    await device.pressButton('Continue read-only');
    await device.waitForText('Restore from a backup');
    await capture('onboarding-welcome-read-only');
  },
};
