import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

/** Library manifest entries to remove, by element name. */
const REMOVED_ENTRIES = {
  // ML Kit uploads usage metrics through these; without a backend, its events are dropped.
  service: [
    `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
    `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
  receiver: [
    `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
  ],
  // expo-notifications links Firebase Messaging, which only push notifications use.
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
  // Asks Play services to download a barcode scanner. The app uses the bundled one.
  'meta-data': ['com.google.mlkit.vision.DEPENDENCIES'],
};

type ManifestElements = Partial<Record<string, { $: Record<string, string> }[]>>;

const withoutGoogleTelemetry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    // Expo's manifest types have no provider element.
    const elements = application as unknown as ManifestElements;

    for (const [elementName, names] of Object.entries(REMOVED_ENTRIES)) {
      elements[elementName] = [
        ...(elements[elementName] ?? []).filter(
          ({ $ }) => !names.includes($['android:name'] ?? ''),
        ),
        ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ];
    }
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return modConfig;
  });

export default withoutGoogleTelemetry;
