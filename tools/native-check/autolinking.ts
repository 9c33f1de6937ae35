import { runCommand } from './runCommand';

const AUTOLINKING_SCRIPT = 'expo/bin/autolinking';

interface ExpoModules {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

/** Returns the linked Expo and React Native packages, each with its Android source directories. */
export function listLinkedPackages(
  projectDirectory: string,
  platform: 'ios' | 'android',
): Map<string, string[]> {
  const runAutolinking = (command: string, platformName: string): unknown =>
    JSON.parse(
      runCommand(AUTOLINKING_SCRIPT, [command, '-p', platformName, '--json'], projectDirectory),
    );
  const { modules } = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  ) as ExpoModules;
  const { dependencies } = runAutolinking('react-native-config', platform) as ReactNativeConfig;

  const packages = new Map<string, string[]>();
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    packages.set(name, platforms.android ? [platforms.android.sourceDir] : []);
  }
  for (const { packageName, projects = [] } of modules) {
    packages.set(
      packageName,
      projects.map(({ sourceDir }) => sourceDir),
    );
  }
  return packages;
}
