import * as Notifications from 'expo-notifications';

import { FakeClock } from '../../../dev/fakes/FakeClock';
import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  AndroidNotificationVisibility: { PRIVATE: 2 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const notifier = createNotifier(new FakeClock({ timeMs: 1000 }));
const notification = { id: 'bill', fireAtMs: 2000, title: 'Reminder', body: 'A payment is due' };

function createResponse(identifier: string, date: number) {
  return { notification: { date, request: { identifier } } };
}

beforeEach(() =>
  Object.values(library)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset()),
);

test('schedules under a stable identifier, on the channel that it created', async () => {
  await notifier.scheduleNotification(notification);
  const [channelId] = library.setNotificationChannelAsync.mock.lastCall;
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      identifier: 'bill',
      trigger: { type: 'date', date: 2000, channelId },
    }),
  );
});

test('ignores a time in the past', async () => {
  await notifier.scheduleNotification({ ...notification, fireAtMs: 999 });
  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('does not reject when the system refuses an alarm', async () => {
  library.scheduleNotificationAsync.mockRejectedValue(new Error('Maximum limit of alarms reached'));
  await expect(notifier.scheduleNotification(notification)).resolves.toBeUndefined();
});

test('creates the channel before asking for permission', async () => {
  library.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  library.requestPermissionsAsync.mockImplementation(async () => ({
    granted: library.setNotificationChannelAsync.mock.calls.length > 0,
  }));
  expect(await notifier.requestPermission()).toBe(true);
});

test('does not prompt after a refusal', async () => {
  library.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await notifier.requestPermission()).toBe(false);
  expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('reports the launching tap once when it also arrives as an event', () => {
  library.getLastNotificationResponse.mockReturnValue(createResponse('launch', 1));
  const listener = jest.fn();
  notifier.addResponseListener(listener);
  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(createResponse('launch', 1));
  emitResponse(createResponse('later', 2));
  expect(listener.mock.calls).toEqual([['launch'], ['later']]);
});
