import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { listLinkedPackages } from './autolinking';

const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'CHANGE_NETWORK_STATE', // Binds a sync socket to Wi-Fi.
  'CHANGE_WIFI_MULTICAST_STATE', // Discovery.
  'DETECT_SCREEN_CAPTURE', // expo-screen-capture registers its callback at launch.
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED', // Restores reminders.
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

const EXPECTED_REMOVED_CLASSES = [
  'AlarmManagerSchedulerBroadcastReceiver',
  'FirebaseInitProvider',
  'JobInfoSchedulerService',
  'TransportBackendDiscovery',
];

type Element = { $: Partial<Record<string, string>> };
type Manifest = AndroidConfig.Manifest.AndroidManifest;

function getChildren(parent: object, elementName: string): Element[] {
  return (parent as Partial<Record<string, Element[]>>)[elementName] ?? [];
}

function getName(element: Element): string {
  return element.$['android:name'] ?? '';
}

function isRemoved(element: Element): boolean {
  return element.$['tools:node'] === 'remove';
}

/** Covers the manifests in node_modules. Those inside Maven artifacts need a Gradle build. */
async function checkPermissions(appManifest: Manifest, sourceDirectories: string[]): Promise<void> {
  const permissions = getChildren(appManifest.manifest, 'uses-permission');
  const blockedNames = permissions.filter(isRemoved).map(getName);
  const names = new Set(permissions.map(getName));
  for (const directory of sourceDirectories) {
    const path = join(directory, 'src/main/AndroidManifest.xml');
    if (!existsSync(path)) continue;
    const { manifest } = (await XML.readXMLAsync({ path })) as Manifest;
    for (const element of getChildren(manifest, 'uses-permission')) names.add(getName(element));
  }
  assert.deepEqual(
    [...names].filter((name) => !blockedNames.includes(name)).sort(),
    EXPECTED_PERMISSIONS,
  );
}

function checkApplication(manifest: Manifest): void {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/kinfolio_data_extraction_rules');
  assert.notEqual(application.$['android:usesCleartextTraffic'], 'true');

  const removedClasses = ['service', 'receiver', 'provider']
    .flatMap((elementName) => getChildren(application, elementName))
    .filter(isRemoved)
    .map((element) => getName(element).split('.').at(-1));
  assert.deepEqual(removedClasses.sort(), EXPECTED_REMOVED_CLASSES);
  assert.equal(
    AndroidConfig.Manifest.getMainApplicationMetaDataValue(
      manifest,
      'firebase_messaging_auto_init_enabled',
    ),
    'false',
  );
}

function checkHardwareRequirements(manifest: Manifest): void {
  const optionalFeatures = getChildren(manifest.manifest, 'uses-feature')
    .filter((element) => element.$['android:required'] === 'false')
    .map(getName);
  for (const name of ['camera', 'camera.autofocus', 'touchscreen', 'wifi']) {
    assert.ok(optionalFeatures.includes(`android.hardware.${name}`), `${name} must be optional`);
  }
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
  assert.equal(activity.$['android:screenOrientation'], 'unspecified');
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const packages = listLinkedPackages(projectDirectory, 'android');
  assert.ok(packages.has('kinfolio-system'), 'The local module must be linked');
  assert.ok(packages.has('@react-native-ml-kit/text-recognition'), 'ML Kit must be linked');

  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  await checkPermissions(manifest, [...packages.values()].flat());
  checkApplication(manifest);
  checkHardwareRequirements(manifest);
}
