import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Opts out of cloud backup and device transfer. The rules are in modules/kinfolio-system. */
const withoutAndroidBackup: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = 'false';
    application.$['android:dataExtractionRules'] = '@xml/kinfolio_data_extraction_rules';
    return modConfig;
  });

export default withoutAndroidBackup;
