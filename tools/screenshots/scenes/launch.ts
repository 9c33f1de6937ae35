import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  async freshInstall({ openDevice, capture }) {
    const device = await openDevice();
    await device.waitForText('Create my vault');
    await capture('launch');
  },
};
