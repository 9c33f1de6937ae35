import { MINUTE_MS } from '../../../src/core/durations';
import {
  editBankAccount,
  joinThroughScreens,
  openBankAccount,
  openSyncScreen,
  pairThroughScreens,
} from '../../browser/flows/pairDevices';
import { choosePin, openSettings } from '../../browser/flows/profiles';
import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  async concurrentEdits({ openDevicePair, capture }) {
    const [owner, partner] = await openDevicePair({ vault: 'sample' }, {});
    await joinThroughScreens(owner, partner);
    await owner.controls.setConditions({ isWifiOn: false });
    await editBankAccount(partner, 'Joint checking', {
      Balance: '8250',
      IBAN: 'BE68539007547034',
    });
    await owner.controls.moveClock(MINUTE_MS);
    await openBankAccount(owner, 'Joint checking');
    await owner.pressButton('Edit');
    await owner.fillField('Balance', '8100');
    await owner.pressButton(/^Category/);
    await owner.fillField('Search categories', 'Investment');
    await owner.pressText('Investment');
    await owner.pressButton('Save');
    await owner.pressText('History');

    await owner.controls.setConditions({ isWifiOn: true });
    await openSyncScreen(partner);
    await partner.pressButton('Sync now');
    await owner.scrollUntilMounted(owner.getByText('Record added'));
    await owner.scrollToText('Another device’s edit was kept');
    await capture('records-history-discarded');

    await owner.pressButton('Back');
    await owner.pressButton('Edit');
    await owner.scrollToText('From another category');
    await capture('editor-unmatched-fields');
  },

  async withdrawnPermission({ openDevicePair, capture }) {
    const [owner, partner] = await openDevicePair({ vault: 'family' }, {});
    await pairThroughScreens(owner, partner);
    await partner.waitForText('Who’s using Kinfolio?');
    await partner.pressText('Ravi');
    await partner.pressButton('Add record');

    await owner.pressTab('Home');
    await openSettings(owner);
    await owner.pressText('Family');
    await owner.pressButton(/^Ravi/);
    await owner.pressText('Edit records');
    await owner.pressButton('Set my PIN');
    await choosePin(owner, 'Choose your profile PIN', '135790');
    await partner.waitForText('Records can’t be changed here');
    await capture('editor-denied', partner);
  },
};
