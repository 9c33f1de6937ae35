import { TEST_PIN } from '../../../dev/testPin';
import { fillRecoveryCode } from '../../browser/flows/emergencyKit';
import {
  enterJoiningDetails,
  joinThroughScreens,
  openSyncScreen,
  scanPairingCode,
  startPairing,
} from '../../browser/flows/pairDevices';
import { choosePin } from '../../browser/flows/profiles';
import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  async connecting({ openDevicePair, capture }) {
    const [owner, joining] = await openDevicePair({ vault: 'empty' }, {});
    await owner.controls.stallNetworkAfter(0);
    await scanPairingCode(owner, joining);
    await joining.waitForText('Connecting');
    await capture('sync-join-connecting', joining);
  },

  async opening({ openDevicePair, capture }) {
    const [owner, joining] = await openDevicePair({ vault: 'empty' }, {});
    await openSyncScreen(owner);
    await owner.pressButton('Pair new');
    await startPairing(owner, 'Show a code');
    await owner.waitForText(/^Works once/);
    await enterJoiningDetails(joining, 'Ravi’s phone');
    await joining.pressButton(/^Use face/);
    // An unanswered biometric prompt keeps this step on screen.
    await joining.controls.setConditions({ biometricResponse: 'ask' });
    await joining.scanQrCodeOf(owner);
    await owner.pressButton('They match');
    await joining.getByRole('dialog', 'Biometric prompt').evaluate((dialog) => dialog.remove());
    await joining.waitForText('Opening the vault');
    await capture('sync-join-opening', joining);
  },

  async undeliveredFiles({ openDevicePair, capture }) {
    const [owner, joining] = await openDevicePair({ vault: 'damaged' }, {});
    await scanPairingCode(owner, joining);
    await owner.pressButton('They match');
    await openSyncScreen(joining);
    await joining.waitForText(/still to arrive/);
    await capture('sync-undelivered-files', joining);
  },

  async restored({ openDevice, openDevicePair, capture }) {
    const [owner, partner] = await openDevicePair({ vault: 'sample' }, {});
    await joinThroughScreens(owner, partner);
    await owner.pressText('Backup and export');
    const file = await owner.getSharedFile(() => owner.pressText('Save a copy'));

    const device = await openDevice();
    await device.pressButton('Restore from a backup');
    await device.chooseFile(file, () => device.pressButton('Choose a backup file'));
    await fillRecoveryCode(device, (await owner.controls.getState()).recoveryCode ?? '');
    await device.pressButton('Continue');
    await device.pressButton('Restore this backup');
    await choosePin(device, 'Choose a new PIN', TEST_PIN);
    await device.waitForText('Who to call');
    await device.pressButton('Back');
    await openSyncScreen(device);
    await device.waitForText(/^This vault was restored here/);
    await capture('sync-pair-again', device);
  },
};
