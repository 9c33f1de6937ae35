import * as Notifications from 'expo-notifications';

import { FakeClock } from '../../../dev/fakes/FakeClock';
import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  AndroidNotificationVisibility: { PRIVATE: 2 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const notifier = createNotifier(new FakeClock({ timeMs: 1000 }));
const notification = { id: 'bill', fireAtMs: 2000, title: 'Reminder', body: 'A payment is due' };

const PERMISSIONS = {
  undetermined: { status: 'undetermined', granted: false, canAskAgain: true },
  granted: { status: 'granted', granted: true, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: false },
  /** Android 13 and later: the runtime permission is held, and the app's notifications are off. */
  disabled: { status: 'denied', granted: true, canAskAgain: true },
};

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
  library.getPermissionsAsync.mockResolvedValue(PERMISSIONS.undetermined);
  library.requestPermissionsAsync.mockImplementation(async () =>
    library.setNotificationChannelAsync.mock.calls.length > 0
      ? PERMISSIONS.granted
      : PERMISSIONS.denied,
  );
  expect(await notifier.requestPermission()).toBe(true);
});

test('does not prompt after a refusal', async () => {
  library.getPermissionsAsync.mockResolvedValue(PERMISSIONS.denied);
  expect(await notifier.requestPermission()).toBe(false);
  expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});

describe.each(['hasPermission', 'requestPermission'])('%s', (methodName) => {
  test('resolves true while the channel is enabled', async () => {
    library.getPermissionsAsync.mockResolvedValue(PERMISSIONS.granted);
    library.getNotificationChannelAsync.mockResolvedValue({ importance: 5 });
    expect(await notifier[methodName]()).toBe(true);
  });

  test('resolves false when the user has disabled the channel', async () => {
    library.getPermissionsAsync.mockResolvedValue(PERMISSIONS.granted);
    library.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });
    expect(await notifier[methodName]()).toBe(false);
  });

  test('resolves false when the user has disabled the app’s notifications', async () => {
    library.getPermissionsAsync.mockResolvedValue(PERMISSIONS.disabled);
    expect(await notifier[methodName]()).toBe(false);
  });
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
