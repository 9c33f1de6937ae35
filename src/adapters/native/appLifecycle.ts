import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import * as SplashScreen from 'expo-splash-screen';
import { AppState as NativeAppState, Platform, type AppStateStatus } from 'react-native';

import type { AppLifecycle, AppState } from '../../core/services/appLifecycle';
import { systemModule } from './systemModule';

const MAX_BLUR_INTENSITY = 1;

/** iOS reports "unknown" until the first transition after launch. */
function toAppState(status: AppStateStatus): AppState {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

/** Keeps the splash screen visible until `hideSplashScreen`, so call it before the first render. */
export function createAppLifecycle(): AppLifecycle {
  void SplashScreen.preventAutoHideAsync();
  let privacyCallCount = 0;
  let keepAwakeCallCount = 0;

  return {
    getAppState: () => toAppState(NativeAppState.currentState),
    addAppStateListener(listener) {
      const subscription = NativeAppState.addEventListener('change', (status) =>
        listener(toAppState(status)),
      );
      return () => subscription.remove();
    },
    addScreenOffListener(listener) {
      const subscription = systemModule.addListener('onScreenOff', () => listener());
      return () => subscription.remove();
    },
    addEscapeKeyListener(listener) {
      const subscription = systemModule.addListener('onEscapeKey', () => listener());
      return () => subscription.remove();
    },
    async enableScreenPrivacy() {
      privacyCallCount++;
      if (Platform.OS === 'android') {
        // FLAG_SECURE, which also hides the app switcher preview, is lost when Android recreates
        // the activity. The library sets it only for a key that it has not seen.
        return preventScreenCaptureAsync(`call-${privacyCallCount}`);
      }
      // Each call adds another pair of observers.
      if (privacyCallCount === 1) await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
      await preventScreenCaptureAsync();
    },
    hideSplashScreen: () => SplashScreen.hideAsync(),
    keepScreenAwake() {
      // The library restores the timeout when its last tag is deactivated. Both calls reject while
      // Android has no activity, and so no window to keep awake.
      const tag = `call-${++keepAwakeCallCount}`;
      activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => void deactivateKeepAwake(tag).catch(() => undefined);
    },
  };
}
