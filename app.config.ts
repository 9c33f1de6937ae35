import type { ExpoConfig } from 'expo/config';

const APP_IDENTIFIER = 'app.kinfolio';
const BRAND_COLOR = '#27388B';
const LIGHT_BACKGROUND_COLOR = '#F4F2EE';
const DARK_BACKGROUND_COLOR = '#0E0D0C';

const CAMERA_USAGE = 'Kinfolio uses the camera to scan your cards, documents and QR codes.';
const FACE_ID_USAGE = 'Kinfolio uses Face ID to unlock your vault and show hidden details.';
const PHOTOS_USAGE = 'Kinfolio attaches the photos that you choose to your records.';
const LOCAL_NETWORK_USAGE = 'Kinfolio syncs directly with your family’s devices on your Wi-Fi.';

/** Declared by the project template or a library, and unused by the app. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Push messaging and install attribution.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Apple's required-reason API categories, with the reason codes that apply. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'], // Check for space before writing.
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'], // Own and user-picked files.
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'], // Measure elapsed time.
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'], // The app's own settings.
};

function getRateUrl(): string | undefined {
  const rateUrl = process.env.KINFOLIO_RATE_URL as string | undefined;
  if (rateUrl && !rateUrl.startsWith('https://')) {
    throw new Error('KINFOLIO_RATE_URL must start with https://');
  }
  return rateUrl || undefined;
}

const config: ExpoConfig = {
  name: 'Kinfolio',
  slug: 'kinfolio',
  version: '1.0.0',
  // 'web' is only the browser preview in dev/.
  platforms: ['ios', 'android', 'web'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { rateUrl: getRateUrl() },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: '1',
    supportsTablet: true,
    infoPlist: {
      NSBonjourServices: ['_kinfolio._tcp'],
      NSLocalNetworkUsageDescription: LOCAL_NETWORK_USAGE,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: LIGHT_BACKGROUND_COLOR,
    },
  },
  web: { bundler: 'metro' },
  plugins: [
    './plugins/withoutPushEntitlement.ts',
    './plugins/withoutAndroidBackup.ts',
    './plugins/withoutGoogleTelemetry.ts',
    './plugins/withOptionalAndroidHardware.ts',
    [
      'expo-camera',
      { cameraPermission: CAMERA_USAGE, microphonePermission: false, recordAudioAndroid: false },
    ],
    // The system picker never prompts, but the App Store requires the string for the linked API.
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_USAGE,
        cameraPermission: CAMERA_USAGE,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_USAGE }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_USAGE, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    // The text is English, so the layout stays left to right under any system language.
    ['expo-localization', { supportsRTL: false }],
    'react-native-quick-crypto',
  ],
};

export default config;
