import { AppState, Platform } from 'react-native';

import { clock } from './clock';
import { systemModule } from './systemModule';

jest.mock('./systemModule', () => ({ systemModule: { waitForTimeout: jest.fn(async () => {}) } }));

beforeEach(() => {
  // JavaScript timers stand still, as they do in the background on Android.
  jest.useFakeTimers();
  AppState.currentState = 'background';
});
afterEach(() => jest.useRealTimers());

test('a timer that starts in the background uses the native timeout on Android only', async () => {
  const callback = jest.fn();
  clock.startTimer(callback, 5_000);
  await Promise.resolve();
  const expectedCalls = Platform.OS === 'android' ? [[5_000]] : [];
  expect(jest.mocked(systemModule.waitForTimeout).mock.calls).toEqual(expectedCalls);
  expect(callback).toHaveBeenCalledTimes(expectedCalls.length);
});

test('a cancelled background timer does not fire', async () => {
  const callback = jest.fn();
  clock.startTimer(callback, 5_000)();
  await jest.advanceTimersByTimeAsync(5_000);
  expect(callback).not.toHaveBeenCalled();
});
