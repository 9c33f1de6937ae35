// Checks everything about the phone builds that needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PROJECT_DIRECTORY } from '../projectDirectory';
import { checkAndroidProject } from './checkAndroidProject';
import { checkBundles } from './checkBundles';
import { checkIosProject } from './checkIosProject';
import { runCommand } from './runCommand';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'react-native.config.js',
];

/** Prebuild edits package.json and writes ios/ and android/, so it runs on a copy. */
function runPrebuild(directory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_DIRECTORY, name), join(directory, name), { recursive: true });
  }
  symlinkSync(join(PROJECT_DIRECTORY, 'node_modules'), join(directory, 'node_modules'), 'junction');
  runCommand('expo/bin/cli', ['prebuild', '--no-install'], directory);
}

function checkCodegen(directory: string): void {
  const outputDirectory = join(directory, 'codegen');
  const args = ['-p', directory, '-t', 'all', '-o', outputDirectory];
  runCommand('react-native/scripts/generate-codegen-artifacts.js', args, directory);
  const paths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  for (const extension of ['.java', '.mm']) {
    assert.ok(
      paths.some((path) => path.endsWith(extension)),
      `Codegen wrote no ${extension} file`,
    );
  }
}

async function runChecks(): Promise<void> {
  const directory = mkdtempSync(join(tmpdir(), 'kinfolio-native-'));
  const steps = {
    Prebuild: () => runPrebuild(directory),
    'Android project': () => checkAndroidProject(directory),
    'iOS project': () => checkIosProject(directory),
    Codegen: () => checkCodegen(directory),
    Bundles: () => checkBundles(join(directory, 'export')),
  };
  try {
    for (const [name, runStep] of Object.entries(steps)) {
      await runStep();
      console.log(`${name}: passed`);
    }
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}

runChecks().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
