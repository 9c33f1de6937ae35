import { TEST_PIN } from '../../../dev/testPin';
import { fillRecoveryCode } from '../../browser/flows/emergencyKit';
import type { Scenarios } from '../scenario';

const LONG_WORK_TIMEOUT_MS = 120_000;

/** Long work yields with a 0 ms timer. This holds those timers once a progress bar has advanced. */
const HOLD_TIMERS_SCRIPT = `{
  const startTimer = window.setTimeout;
  const heldCallbacks = [];
  window.setTimeout = (callback, delayMs, ...rest) => {
    const percent = /(\\d+)%/.exec(document.querySelector('[role=progressbar]')?.parentNode.innerText);
    if (delayMs !== 0 || !(percent?.[1] >= 30)) return startTimer(callback, delayMs, ...rest);
    window.isWorkHeld = heldCallbacks.push(callback) > 0;
  };
  window.releaseTimers = () => {
    window.setTimeout = startTimer;
    window.isWorkHeld = false;
    heldCallbacks.forEach((callback) => startTimer(callback));
  };
}`;

export const scenarios: Scenarios = {
  async longWork({ openDevice, capture }) {
    const device = await openDevice({ vault: 'large' });
    device.page.setDefaultTimeout(LONG_WORK_TIMEOUT_MS);
    async function captureProgress(name: string, startWork: () => Promise<void>): Promise<void> {
      await device.page.evaluate(HOLD_TIMERS_SCRIPT);
      await startWork();
      await device.page.waitForFunction('window.isWorkHeld');
      await capture(name);
      await device.page.evaluate('window.releaseTimers()');
    }

    await device.waitForText('Backed up just now');
    await device.pressTab('Safety');
    await captureProgress('progress-summary', () => device.pressText('Family summary'));
    await device.waitForText('Who to call');
    await device.pressButton('Back');

    await device.pressText('Test your recovery code');
    await fillRecoveryCode(device, (await device.controls.getState()).recoveryCode ?? '');
    await captureProgress('progress-recovery-test', () => device.pressButton('Run the test'));
    await device.pressButton('Done');

    await device.pressText('Backup and export');
    await captureProgress('progress-backup', () => device.pressButton('Backup now'));
    await device.waitForText('Backed up and checked');
    await captureProgress('progress-restore-check', () => device.pressText(/^Today at/));
    await device.pressButton('Restore this backup');
    await captureProgress('progress-restore', () => device.enterPin(TEST_PIN));
  },
};
