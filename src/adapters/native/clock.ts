import { AppState, Platform } from 'react-native';

import type { Clock } from '../../core/services/clock';
import { systemClock } from '../shared/systemClock';
import { systemModule } from './systemModule';

/**
 * React Native pauses JavaScript timers while an Android activity is paused. A timer that starts
 * then runs natively, so that auto-lock and the lock's own timeouts expire in the background.
 */
export const clock: Clock = {
  ...systemClock,

  startTimer(callback, delayMs) {
    if (Platform.OS !== 'android' || AppState.currentState !== 'background') {
      return systemClock.startTimer(callback, delayMs);
    }
    let isCancelled = false;
    systemModule.waitForTimeout(delayMs).then(
      () => !isCancelled && callback(),
      // The module cancels its coroutines when the app is destroyed.
      () => undefined,
    );
    return () => {
      isCancelled = true;
    };
  },
};
