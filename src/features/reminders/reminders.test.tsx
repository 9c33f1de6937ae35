import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enterPin, openTab, pressButton, typeInField } from '../../../tests/support/appActions';
import { createTestVault } from '../../../tests/support/createTestVault';
import { launchAndUnlockApp, renderApp, renderUnlockedApp } from '../../../tests/support/renderApp';
import { scheduleReminders } from '../../core/schedule/scheduleReminders';

const BILL = {
  category: 'bill',
  title: 'Water',
  dueDate: '2027-03-30',
  recurrence: 'none',
  paymentAmount: '64',
};
const LATE_BILL = { ...BILL, dueDate: '2027-03-13', recurrence: 'monthly' };

async function openReminders(...records) {
  const app = await renderUnlockedApp({ records });
  await openTab('Reminders');
  return app;
}

const waitForScheduledCount = ({ notifier }, count) =>
  waitFor(() => expect(notifier.getScheduledNotifications()).toHaveLength(count));

test('shows what is due in the next 30 days, without overdue amounts', async () => {
  await openReminders(BILL, { ...LATE_BILL, recurrence: 'yearly' });
  expect(await screen.findByText('$64.00 due in the next 30 days')).toBeOnTheScreen();
});

test('Home shows no amount until it is revealed', async () => {
  await renderUnlockedApp({ records: [BILL] });
  await screen.findByText('Water');
  expect(screen.queryByText(/\$64/)).toBeNull();
});

test('Undo brings an overdue payment back', async () => {
  await openReminders(LATE_BILL);
  await pressButton('Mark paid, Water');
  await waitFor(() => expect(screen.queryByText('Overdue')).toBeNull());
  await pressButton('Undo');
  expect(await screen.findByText('2 days late')).toBeOnTheScreen();
});

test('a double tap on Mark paid pays one occurrence', async () => {
  await renderUnlockedApp({ records: [{ ...BILL, recurrence: 'monthly' }] });
  fireEvent.press(await screen.findByText('Water'));
  await pressButton('Mark paid');
  await screen.findByText(/^Last paid/);
  await pressButton('Mark paid');
  await pressButton(/Last paid/);
  expect(await screen.findAllByText('Paid Mar 15')).toHaveLength(1);
});

test('an overdue item that does not recur can have its date cleared', async () => {
  await openReminders({ ...LATE_BILL, recurrence: 'none' });
  await pressButton('Change, Water');
  await pressButton('Clear the date');
  expect(await screen.findByText('Nothing to remind you of')).toBeOnTheScreen();
});

test('an overdue item that does not recur can have its date changed', async () => {
  await openReminders({ ...LATE_BILL, recurrence: 'none' });
  await pressButton('Change, Water');
  await typeInField('New date', '3/18/2027');
  await pressButton('Save date');
  expect(await screen.findByText('Payment · in 3 days')).toBeOnTheScreen();
});

test('a tap outside the sheet keeps a typed date', async () => {
  await openReminders({ ...LATE_BILL, recurrence: 'none' });
  await pressButton('Change, Water');
  await typeInField('New date', '3/18/2027');
  await pressButton('Dismiss');
  expect(screen.getByDisplayValue('3/18/2027')).toBeOnTheScreen();
});

test('a tap outside the sheet keeps a typed interval', async () => {
  await openReminders(BILL);
  await pressButton('Reminder times');
  fireEvent.press(await screen.findByText('7 days before, 1 day before'));
  await typeInField('Another number of days', '45');
  await pressButton('Dismiss');
  expect(screen.getByDisplayValue('45')).toBeOnTheScreen();
});

test('changing the intervals of an item reschedules its reminders', async () => {
  const { services } = await openReminders(BILL);
  await waitForScheduledCount(services, 2);
  await pressButton('Reminder times');
  fireEvent.press(await screen.findByText('7 days before, 1 day before'));
  fireEvent.press(await screen.findByText('On the day'));
  await waitForScheduledCount(services, 3);
});

test('permission is not requested while there is nothing to remind of', async () => {
  const { services } = await openReminders();
  await act(async () => services.appLifecycle.turnScreenOff());
  await screen.findByText('Enter your PIN');
  expect(services.notifier.promptCount).toBe(0);
});

test('Turn on opens the system settings after a refusal', async () => {
  const { services } = await createTestVault({ records: [BILL] });
  services.notifier.isPromptAccepted = false;
  await launchAndUnlockApp(services);
  await pressButton('Turn on');
  await waitFor(() => expect(services.device.systemSettingsOpenCount).toBe(1));
});

test('a tapped reminder opens its record after unlock', async () => {
  const { services, session } = await createTestVault({ records: [BILL] });
  await scheduleReminders(session);
  services.notifier.tapNotification(services.notifier.getScheduledNotifications()[0].id);
  await renderApp(services);
  await enterPin();
  expect(await screen.findByText('$64.00 due')).toBeOnTheScreen();
});
