import { TEST_PIN } from '../../../dev/testPin';
import { DAY_MS, MINUTE_MS } from '../../../src/core/durations';
import {
  editBankAccount,
  enterJoiningDetails,
  joinThroughScreens,
  openBankAccount,
  openSyncScreen,
  scanPairingCode,
  startPairing,
} from '../../browser/flows/pairDevices';
import type { Scenarios } from '../scenario';

const LONG_DEVICE_NAME = 'Maximiliana Featherstonehaugh’s kitchen tablet, 13 inches';
const LONG_TITLE = 'Donaudampfschifffahrtsgesellschaft joint savings account for school fees';

export const scenarios: Scenarios = {
  async pairing({ openDevicePair, capture }) {
    const [owner, joining] = await openDevicePair({ vault: 'sample' }, {});
    await openSyncScreen(owner);
    await owner.waitForText('No other devices yet');
    await capture('sync-empty');
    await owner.pressButton('Pair new');
    await owner.waitForText(/^Profiles without a PIN/);
    await capture('sync-pair');
    await startPairing(owner, 'Show a code');
    await owner.waitForText(/^Works once/);
    await capture('sync-pair-code');

    await joining.pressButton('Join my family’s vault');
    await joining.waitForText('Join your family’s vault');
    await capture('sync-join', joining);
    await joining.pressButton('Back');
    await enterJoiningDetails(joining, 'Ravi’s phone');
    await capture('sync-join-biometrics', joining);
    await joining.pressButton('Not now');
    await joining.waitForText('Scan the pairing code');
    await capture('sync-join-scan', joining);
    await joining.pressButton('Paste a code');
    await joining.fillField('Pairing code', 'KINFOLIO:PAIR:1:MFRGG');
    await joining.pressButton('Connect');
    await joining.waitForText(/^Part of this code/);
    await capture('sync-join-paste', joining);
    await joining.pressButton('Cancel');

    await joining.scanQrCodeOf(owner);
    await owner.waitForText('Do the numbers match?');
    await capture('sync-pair-verify');
    await capture('sync-join-verify', joining);
    await owner.pressButton('They match');
    await owner.waitForText('Paired with Ravi’s phone');
    await capture('sync-pair-done');
  },

  async progress({ openDevicePair, capture }) {
    const [owner, joining] = await openDevicePair({ vault: 'sample' }, {});
    await scanPairingCode(owner, joining);
    await owner.waitForText('Do the numbers match?');
    // More than the sample vault's first push, and less than all of them.
    await owner.controls.stallNetworkAfter(150_000);
    await owner.pressButton('They match');
    await joining.waitForText(/^Receiving changes/);
    await capture('sync-join-progress', joining);
    await capture('sync-pair-progress');
  },

  async paired({ openDevicePair, capture }) {
    const [owner, partner] = await openDevicePair({ vault: 'sample' }, {});
    await joinThroughScreens(owner, partner);
    await owner.controls.setConditions({ isWifiOn: false });
    await editBankAccount(owner, 'Joint checking', {
      Balance: '8100',
      IBAN: 'GB82WEST12345698765432',
    });
    await partner.controls.moveClock(MINUTE_MS);
    await editBankAccount(partner, 'Joint checking', {
      Balance: '8250',
      IBAN: 'BE68539007547034',
    });
    await openSyncScreen(owner);
    await owner.pressButton('Sync now');
    await owner.waitForText('Connect both devices to the same Wi-Fi');
    await capture('sync-unreachable');
    await owner.pressText('Type an address instead');
    await owner.fillField('Address', '192.168.1');
    await owner.pressButton('Sync');
    await owner.waitForText(/^Enter the address as/);
    await capture('sync-address');
    await owner.pressButton('Cancel');

    await owner.controls.setConditions({ isWifiOn: true });
    await owner.waitForText('Changed on both devices');
    await owner.waitForText('Nearby');
    await capture('sync');
    await owner.pressText(/^Balance: newer/);
    await owner.waitForText('The other edit');
    await capture('sync-conflict');
    await owner.pressButton('Back');
    await owner.pressText(/^IBAN: newer/);
    await owner.waitForText('Show values');
    await capture('sync-conflict-secret');
    await owner.pressButton('Back');
    await owner.pressText('This device');
    await owner.waitForText('Address on this Wi-Fi');
    await capture('sync-own-device');
    await owner.pressButton('Back');

    await partner.controls.moveClock(3 * DAY_MS);
    await partner.waitForText('Use recovery code');
    await partner.enterPin(TEST_PIN);
    await owner.waitForText(/is 3 days ahead/);
    await capture('sync-clock-warning');
    await owner.pressText('Ravi’s phone');
    await owner.waitForText('Last address');
    await capture('sync-device');
    await owner.pressButton('Remove device');
    await owner.waitForText('Remove Ravi’s phone?');
    await capture('sync-device-remove');
    await owner.pressButton('Remove');
    await openSyncScreen(partner);
    await partner.pressButton('Sync now');
    await partner.waitForText('This device was removed');
    await capture('sync-removed', partner);
    await partner.controls.setConditions({ isLocalNetworkAllowed: false });
    await partner.restartApp();
    await partner.unlockVault();
    await openSyncScreen(partner);
    await partner.waitForText('Local network access is off');
    await capture('sync-network-denied', partner);
  },

  async longNames({ openDevicePair, capture }) {
    const [owner, partner] = await openDevicePair({ vault: 'sample' }, {});
    await scanPairingCode(owner, partner, LONG_DEVICE_NAME);
    await owner.waitForText('Do the numbers match?');
    await capture('sync-long-verify');
    await owner.pressButton('They match');
    await owner.waitForText(/^Paired with/);
    await capture('sync-long-done');
    await owner.pressButton('Done');
    await owner.pressButton('Back');

    await owner.controls.setConditions({ isWifiOn: false });
    await editBankAccount(owner, 'Joint checking', { Title: LONG_TITLE });
    await openBankAccount(partner, 'Joint checking');
    await partner.pressButton('Delete record');
    await partner.waitForText(/moved to Trash$/);
    await openSyncScreen(owner);
    await owner.controls.setConditions({ isWifiOn: true });
    await owner.waitForText('Changed on both devices');
    await owner.waitForText('Nearby');
    await capture('sync-long');
    await owner.pressText(/^Deleted on one device/);
    await owner.waitForText('Leave it in Trash');
    await capture('sync-conflict-deletion');
    await owner.pressButton('Back');
    await owner.pressText(LONG_DEVICE_NAME);
    await owner.waitForText('Last address');
    await capture('sync-long-device');
    await owner.pressButton('Rename');
    await owner.waitForText('Rename device');
    await capture('sync-device-rename');
  },

  async readOnly({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample', conditions: { isRooted: true } });
    await openSyncScreen(device);
    await device.waitForText('No other devices yet');
    await capture('sync-read-only');
  },

  async failures({ openDevicePair, capture }) {
    const [first, second] = await openDevicePair({ vault: 'empty' }, { vault: 'empty' });
    for (const device of [first, second]) {
      await openSyncScreen(device);
      await device.pressButton('Pair new');
    }
    await startPairing(first, 'Show a code');
    await first.waitForText(/^Works once/);
    await startPairing(second, 'Scan a code');
    await second.scanQrCodeOf(first);
    await first.waitForText('These devices hold different vaults');
    await capture('sync-pair-different-vault');

    await first.pressButton('Try again');
    await first.waitForText(/^Works once/);
    await first.controls.moveClock(4 * MINUTE_MS);
    // A touch restarts the idle timeout, which is as long as the code's.
    await first.pressText('Scan this code');
    await first.controls.moveClock(MINUTE_MS);
    await first.waitForText('This code has expired');
    await capture('sync-pair-expired');

    await first.controls.setConditions({ isLocalNetworkAllowed: false, isCameraAllowed: false });
    await first.pressButton('Show a new code');
    await first.waitForText('Local network access is off');
    await capture('sync-pair-network-denied');
    await first.pressButton('Back');
    await startPairing(first, 'Scan a code');
    await first.waitForText('Camera access is off');
    await capture('sync-pair-camera-denied');
    await first.pressButton('Paste a code');
    await first.fillField('Pairing code', 'KINFOLIO:PAIR:2:MFRGG:');
    await first.pressButton('Connect');
    await first.waitForText('Update Kinfolio on this device');
    await capture('sync-pair-newer-version');
  },
};
