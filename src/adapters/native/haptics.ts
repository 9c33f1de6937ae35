import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticFeedback, Haptics } from '../../core/services/haptics';

const IOS_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

// On Android the calls above drive the vibrator directly, for 50 ms or more, instead of playing
// the system's touch feedback.
const ANDROID_TYPES: Record<HapticFeedback, AndroidHaptics> = {
  selection: AndroidHaptics.Virtual_Key,
  success: AndroidHaptics.Confirm,
  warning: AndroidHaptics.Reject,
  error: AndroidHaptics.Reject,
};

export const haptics: Haptics = {
  playFeedback(feedback) {
    const playback =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(ANDROID_TYPES[feedback])
        : IOS_PLAYERS[feedback]();
    // A device can lack the hardware, and Android has Confirm and Reject only from API 30.
    playback.catch(() => undefined);
  },
};
