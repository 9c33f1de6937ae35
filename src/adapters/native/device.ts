import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import JailMonkey from 'jail-monkey';
import { BackHandler, Linking, Platform } from 'react-native';

import type { Device } from '../../core/services/device';

let isRooted: boolean | undefined;

function getModelName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export const device: Device = {
  getInfo() {
    const [locale] = getLocales();
    const rateUrl: unknown = Constants.expoConfig?.extra?.rateUrl;
    return {
      appVersion: Constants.expoConfig?.version ?? '',
      modelName: getModelName(),
      locale: locale.languageTag,
      country: locale.regionCode,
      currency: locale.currencyCode,
      defaultRateUrl: typeof rateUrl === 'string' ? rateUrl : null,
    };
  },

  // Cached, because on Android each call spawns processes and blocks the JavaScript thread.
  // trustFall() would also flag mock locations, which do not weaken the keystore.
  isCompromised: () => (isRooted ??= JailMonkey.isJailBroken()),

  quitApp() {
    if (Platform.OS !== 'android') return false;
    BackHandler.exitApp();
    return true;
  },

  openSystemSettings: () => Linking.openSettings(),

  // canOpenURL would need every scheme declared in the manifest and Info.plist.
  openUrl: (url) =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
};
