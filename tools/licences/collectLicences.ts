import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenceGroup } from '../../src/features/settings/licences';
import { PROJECT_DIRECTORY } from '../projectDirectory';

export const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'assets/licences.json');

const FONT_LICENCE_PATHS = {
  'Instrument Sans': 'node_modules/@expo-google-fonts/instrument-sans/LICENSE_FONT',
  'JetBrains Mono': 'assets/fonts/OFL.txt',
};

/** Some of its packages state no licence. This is a copy of the repository's LICENSE file. */
const GLUESTACK_LICENCE = {
  repository: 'github.com/gluestack/gluestack-ui.git',
  identifier: 'MIT',
  textPath: path.join(__dirname, 'gluestack-ui.txt'),
};

/** Expo and React Native depend on their build tools, which never reach a device. */
const BUILD_TOOL_PATTERNS = [
  /^(@babel\/(?!runtime$)|babel-|@types\/|@jest\/|jest-|metro)/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|json-file|local-build|metro|plist|prebuild|require-utils|schema|spawn)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(expo-dev-client|expo-modules-autolinking|hermes-compiler|react-devtools-core|yargs)$/,
];

interface Manifest {
  name: string;
  license?: string;
  repository?: { url?: string };
  dependencies?: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as Manifest;
}

function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8').replaceAll('\r\n', '\n').trim();
}

/** Follows Node's lookup. `require.resolve` fails for packages that do not export their manifest. */
function findPackageDirectory(name: string, fromDirectory: string): string {
  const directory = path.join(fromDirectory, 'node_modules', name);
  if (existsSync(directory)) return directory;
  if (fromDirectory === PROJECT_DIRECTORY) throw new Error(`package ${name} is not installed`);
  return findPackageDirectory(name, path.dirname(fromDirectory));
}

function listShippedDirectories(): string[] {
  // Iterating a Set also visits the entries that are added meanwhile.
  const directories = new Set([PROJECT_DIRECTORY]);
  for (const directory of directories) {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
      if (BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) continue;
      directories.add(findPackageDirectory(name, directory));
    }
  }
  return [...directories].slice(1);
}

function readPackageLicence(directory: string): LicenceGroup {
  const { name, license, repository } = readManifest(directory);
  if (!license) {
    if (!repository?.url?.endsWith(GLUESTACK_LICENCE.repository)) {
      throw new Error(`package ${name} states no licence`);
    }
    const { identifier, textPath } = GLUESTACK_LICENCE;
    return { kind: 'library', names: [name], identifier, text: readText(textPath) };
  }
  const fileName = readdirSync(directory)
    .sort()
    .find((entry) => /^(licen[cs]e|copying)/i.test(entry));
  const text = fileName ? readText(path.join(directory, fileName)) : null;
  return { kind: 'library', names: [name], identifier: license, text };
}

/** The fonts and every runtime dependency, direct or not. Equal licences share one group. */
export function collectLicences(): LicenceGroup[] {
  const fonts = Object.entries(FONT_LICENCE_PATHS).map(([name, filePath]): LicenceGroup => {
    const text = readText(path.join(PROJECT_DIRECTORY, filePath));
    return { kind: 'font', names: [name], identifier: 'OFL-1.1', text };
  });
  const groups = new Map<string, LicenceGroup>();
  for (const licence of listShippedDirectories().sort().map(readPackageLicence)) {
    const key = `${licence.identifier}\n${licence.text}`;
    const names = new Set([...(groups.get(key)?.names ?? []), ...licence.names]);
    groups.set(key, { ...licence, names: [...names] });
  }
  return [...fonts, ...groups.values()];
}
