import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

// Google Play treats these as required unless declared otherwise, which excludes Chromebooks.
const OPTIONAL_FEATURES = [
  'android.hardware.camera',
  'android.hardware.camera.autofocus',
  'android.hardware.touchscreen',
  'android.hardware.wifi',
];

const withOptionalAndroidHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherFeatures = (manifest['uses-feature'] ?? []).filter(
      (feature) => !OPTIONAL_FEATURES.includes(feature.$['android:name']),
    );
    manifest['uses-feature'] = [
      ...otherFeatures,
      ...OPTIONAL_FEATURES.map((name) => ({
        $: { 'android:name': name, 'android:required': 'false' as const },
      })),
    ];
    return modConfig;
  });

export default withOptionalAndroidHardware;
