import type { ExpoConfig } from 'expo/config';

const APP_IDENTIFIER = 'app.kinfolio';

const config: ExpoConfig = {
  name: 'Kinfolio',
  slug: 'kinfolio',
  version: '1.0.0',
  // 'web' is only the browser preview in dev/.
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_IDENTIFIER, supportsTablet: true },
  android: { package: APP_IDENTIFIER, allowBackup: false },
  web: { bundler: 'metro' },
};

export default config;
