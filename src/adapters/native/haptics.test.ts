import { notificationAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));
beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'android') {
  test.each([
    ['selection', 'virtual-key'],
    ['success', 'confirm'],
    ['warning', 'reject'],
    ['error', 'reject'],
  ])('%s plays the system’s %s feedback', (feedback, expectedType) => {
    haptics.playFeedback(feedback);
    expect(performAndroidHapticsAsync).toHaveBeenCalledWith(expectedType);
  });
} else {
  test('selection plays the selection feedback', () => {
    haptics.playFeedback('selection');
    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  test.each(['success', 'warning', 'error'])('%s plays its notification feedback', (feedback) => {
    haptics.playFeedback(feedback);
    expect(notificationAsync).toHaveBeenCalledWith(feedback);
  });
}
