import { DAY_MS } from '../../../src/core/durations';
import type { DeviceDriver } from '../../browser/DeviceDriver';
import { revealNetWorth } from '../../browser/flows/revealNetWorth';
import type { Scenarios } from '../scenario';

async function switchProfile(device: DeviceDriver, name: string): Promise<void> {
  await device.pressButton(/switch profile$/);
  await device.pressText(name);
  await revealNetWorth(device);
}

export const scenarios: Scenarios = {
  async empty({ openDevice, capture }) {
    const device = await openDevice({ vault: 'empty' });
    await device.waitForText('Add first record');
    await capture('home-empty');
    await device.pressButton(/family profiles$/);
    await device.waitForText('Add a family member');
    await capture('home-add-family');
  },

  async overview({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample' });
    await device.waitForText('Reveal');
    await device.waitForText('Backed up just now');
    await capture('home-hidden');
    await revealNetWorth(device);
    await capture('home-revealed');

    await device.getByRole('img', /^Net worth trend/).hover({ position: { x: 40, y: 40 } });
    const chart = (await device.getByRole('img', /^Net worth trend/).boundingBox())!;
    await device.page.mouse.down();
    await device.page.mouse.move(chart.x + chart.width / 2, chart.y + 40, { steps: 8 });
    await device.waitForText(/^July \d+, 2026$/);
    await capture('home-trend-drag');
    await device.page.mouse.up();

    await device.scrollToText('Exchange rates');
    await capture('home-scrolled');
    for (const [name, label] of [
      ['net-worth', /^Net worth, /],
      ['liquidity', /^Cash covers, /],
      ['investments', /^All investments, /],
    ] as const) {
      await device.pressButton(label);
      await device.getByRole('button', 'Back').waitFor();
      await capture(`home-breakdown-${name}`);
      await device.pressButton('Back');
    }
  },

  async rates({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample', conditions: { isRateSourceFailing: true } });
    await device.controls.moveClock(9 * DAY_MS);
    await device.unlockVault();
    await revealNetWorth(device);
    await device.scrollToText('Exchange rates');
    await capture('home-rates-stale');
    await device.pressText('Exchange rates');
    await device.pressButton('Refresh');
    await device.waitForText(/couldn’t be reached/);
    await capture('rates-failed');
    await device.controls.setConditions({ isRateSourceFailing: false });
    await device.pressButton('Refresh');
    await device.waitForText('Rates updated');
    await capture('rates');
    await device.pressText('Indian Rupee');
    await device.waitForText('1 USD in INR');
    await capture('rates-manual');
  },

  async value({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample' });
    await revealNetWorth(device);
    await device.pressButton(/^Cash covers, /);
    await device.pressText('Everyday account');
    await device.getByRole('button', 'Update balance').waitFor();
    await capture('value-card');
    await device.pressButton('Update balance');
    await device.waitForText('Confirm unchanged');
    await capture('value-update');
    await device.fillField('Balance in GBP', '12abc');
    await device.pressButton('Save');
    await device.getByRole('alert').first().waitFor();
    await capture('value-invalid');
  },

  async family({ openDevice, capture }) {
    const device = await openDevice({ vault: 'family' });
    await device.pressButton('Whole family');
    await revealNetWorth(device);
    await capture('home-family');
    await device.pressButton(/^You own, /);
    await device.waitForText('Assets');
    await capture('home-family-breakdown');
  },

  async damagedRecords({ openDevice, capture }) {
    const device = await openDevice({ vault: 'damaged' });
    await revealNetWorth(device);
    await device.scrollToText(/damaged records are left out/);
    await capture('home-damaged');
  },

  async readOnly({ openDevice, capture }) {
    const device = await openDevice({ vault: 'empty', conditions: { isRooted: true } });
    await device.waitForText('No records yet');
    await capture('home-read-only');
    await device.pressButton('Why?');
    await device.waitForText('Got it');
    await capture('home-read-only-reason');
  },

  async extremeTotals({ openDevice, capture }) {
    const device = await openDevice({ vault: 'extremeTotals' });
    await switchProfile(device, 'Only debts');
    await capture('home-only-debts');
    await switchProfile(device, 'Negative total');
    await capture('home-negative');
    await switchProfile(device, 'Thirteen digits and a very long name');
    await capture('home-13-digits');
    await device.scrollToText('Exchange rates');
    await capture('home-13-digits-scrolled');
    await device.pressButton(/^Net worth, /);
    await device.waitForText('Bond issue');
    await capture('home-13-digits-breakdown');
    await device.pressButton('Back');
    await switchProfile(device, 'Many countries');
    await capture('home-missing-rate');
    await device.scrollToText('Show all 15');
    await capture('home-countries-collapsed');
    await device.pressButton('Show all 15');
    await device.scrollToText('Exchange rates');
    await capture('home-15-countries');
    await device.pressButton('Set rate');
    await device.waitForText('1 ISK in USD');
    await capture('rates-missing');
  },
};
