import {
  editBankAccount,
  joinThroughScreens,
  openBankAccount,
  openSyncScreen,
} from '../../tools/browser/flows/pairDevices';
import { testInPreview } from './testInPreview';

testInPreview(
  'two devices pair by QR code and merge offline edits to different fields',
  async ({ openDevicePair }) => {
    const [owner, partner] = await openDevicePair({ vault: 'sample' }, {});
    await joinThroughScreens(owner, partner);

    await partner.controls.setConditions({ isWifiOn: false });
    await editBankAccount(owner, 'Joint checking', { Title: 'Household account' });
    await editBankAccount(partner, 'Joint checking', { Balance: '777' });
    await openSyncScreen(partner);
    await partner.pressButton('Sync now');
    await partner.waitForText('Connect both devices to the same Wi-Fi');

    await partner.controls.setConditions({ isWifiOn: true });
    await partner.waitForText('Synced with Maya’s iPhone');
    await partner.pressButton('Back');

    for (const device of [owner, partner]) {
      await openBankAccount(device, 'Household account');
      await device.waitForText('$777.00');
      await device.pressText('History');
      await device.waitForText('Joint checking');
      await device.waitForText(/777\.00/);
    }
  },
);
