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
    async enableScreenPrivacy() {
      // On Android, FLAG_SECURE hides the app switcher preview as well.
      if (Platform.OS === 'ios') await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
      await preventScreenCaptureAsync();
    },
    hideSplashScreen: () => SplashScreen.hideAsync(),
  };
}
