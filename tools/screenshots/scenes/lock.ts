import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  async wipe({ openDevice, capture }) {
    const device = await openDevice({ vault: 'empty', isLocked: true });
    await device.waitForText('Enter your PIN');
    await capture('lock');
    await device.pressButton('Use recovery code');
    await device.waitForText('Enter the recovery code');
    await capture('lock-recovery-code');
    await device.pressButton('Back');
    for (let attempt = 1; attempt <= 4; attempt++) {
      await device.enterPin('000000');
      await device.waitForText(new RegExp(`${attempt} of 5 tries used`));
      if (attempt === 1) await capture('lock-wrong-pin');
    }
    await capture('lock-last-try');
    await device.enterPin('000000');
    await device.waitForText(/The vault was erased/);
    await capture('lock-wiped');
  },
};
