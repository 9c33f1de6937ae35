import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { listLinkedPackages } from './autolinking';

const EXPECTED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function listKeys(plistText: string): string[] {
  return plistText.match(/(?<=<key>)[^<]+/g) ?? [];
}

function checkInfoPlist(plistText: string): void {
  const keys = listKeys(plistText);
  assert.deepEqual(
    keys.filter((key) => key.endsWith('UsageDescription')).sort(),
    EXPECTED_USAGE_KEYS,
  );
  for (const key of ['UIBackgroundModes', 'UIFileSharingEnabled']) {
    assert.ok(!keys.includes(key), `Info.plist must not contain ${key}`);
  }
  assert.doesNotMatch(plistText, /Allow \$\(PRODUCT_NAME\)/, 'A usage string is a library default');
  assert.match(plistText, /<string>_kinfolio\._tcp<\/string>/);
  assert.match(plistText, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(plistText, /<string>UIInterfaceOrientationLandscapeLeft<\/string>/);
}

export function checkIosProject(projectDirectory: string): void {
  const packages = listLinkedPackages(projectDirectory, 'ios');
  assert.ok(packages.has('kinfolio-system'), 'The local module must be linked');
  assert.ok(!packages.has('@react-native-ml-kit/text-recognition'), 'ML Kit must not be linked');

  const readText = (path: string): string =>
    readFileSync(join(projectDirectory, 'ios', path), 'utf8');
  checkInfoPlist(readText('Kinfolio/Info.plist'));
  assert.deepEqual(listKeys(readText('Kinfolio/Kinfolio.entitlements')), []);
  assert.match(readText('Kinfolio/PrivacyInfo.xcprivacy'), /NSPrivacyTracking<\/key>\s*<false\/>/);
  assert.match(readText('Kinfolio.xcodeproj/project.pbxproj'), /TARGETED_DEVICE_FAMILY = "1,2"/);
}
