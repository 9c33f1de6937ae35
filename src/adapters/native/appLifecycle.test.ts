import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { createAppLifecycle } from './appLifecycle';

const mockScreenCapture = {
  preventScreenCapture: jest.fn(),
  enableAppSwitcherProtection: jest.fn(),
};

jest.mock('./systemModule', () => ({}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  __esModule: true,
  get default() {
    return mockScreenCapture;
  },
}));

test('a repeated call protects a recreated Android activity, and repeats nothing on iOS', async () => {
  const appLifecycle = createAppLifecycle();
  await appLifecycle.enableScreenPrivacy();
  await appLifecycle.enableScreenPrivacy();
  const isAndroid = Platform.OS === 'android';
  expect(mockScreenCapture.preventScreenCapture).toHaveBeenCalledTimes(isAndroid ? 2 : 1);
  expect(mockScreenCapture.enableAppSwitcherProtection).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

test('releasing one keep-awake request deactivates only its own tag', () => {
  const appLifecycle = createAppLifecycle();
  const releaseFirst = appLifecycle.keepScreenAwake();
  appLifecycle.keepScreenAwake();

  releaseFirst();

  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(secondTag).not.toBe(firstTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});
