import { TEST_PIN } from '../../../dev/testPin';
import { DAY_MS } from '../../../src/core/durations';
import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  async timeline({ openDevice, capture }) {
    const device = await openDevice({
      vault: 'sample',
      conditions: { notificationPermission: 'denied' },
    });
    await device.pressTab('Reminders');
    await device.waitForText(/Notifications are off/);
    await capture('reminders');
    await device.pressButton(/^Mark paid/);
    await device.waitForText(/marked paid/);
    await capture('reminders-marked-paid');
  },

  async times({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample' });
    await device.pressTab('Reminders');
    await device.pressButton('Reminder times');
    await device.waitForText(/Each alert comes/);
    await capture('reminders-times');
    await device.pressText(/days before/);
    await device.waitForText('Done');
    await capture('reminders-times-sheet');
  },

  async payments({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample' });
    await device.pressTab('Reminders');
    await device.pressButton(/Electricity.*in 3 days/);
    await device.waitForText('Mark paid');
    await capture('reminders-record');
    await device.pressText(/^Last paid/);
    await device.waitForText(/^Paid /);
    await capture('reminders-payments');
    await device.pressText('Paid Dec 14');
    await device.waitForText('Mark unpaid');
    await capture('reminders-mark-unpaid');
  },

  async overdueExpiry({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample', isLocked: true });
    await device.controls.moveClock(40 * DAY_MS);
    await device.enterPin(TEST_PIN);
    await device.pressTab('Reminders');
    await device.waitForText('Overdue');
    await capture('reminders-overdue');
    await device.scrollUntilMounted(device.getByRole('button', /^Change, /));
    await device.pressButton(/^Change, /);
    await device.waitForText('Clear the date');
    await capture('reminders-change-date');
  },

  async longAmount({ openDevice, capture }) {
    const device = await openDevice({ vault: 'empty' });
    await device.pressTab('Reminders');
    await device.pressButton('Add a bill');
    await device.fillField('Title', 'Bond');
    await device.fillField('Amount', '9876543210987.65');
    await device.fillField('Due date', '01/09/2027');
    await device.pressButton('Save');
    await device.scrollToText(/^\$[\d,.]+ due$/);
    await capture('reminders-13-digits-record');
    await device.pressButton('Back');
    await device.scrollToText(/due in the next 30 days$/);
    await capture('reminders-13-digits');
  },

  async empty({ openDevice, capture }) {
    const device = await openDevice({ vault: 'empty' });
    await device.pressTab('Reminders');
    await device.waitForText('Add a bill');
    await capture('reminders-empty');
  },
};
