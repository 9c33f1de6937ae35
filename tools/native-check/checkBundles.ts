import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_DIRECTORY } from '../projectDirectory';
import { runCommand } from './runCommand';

const DEVELOPMENT_SOURCE =
  /^(dev|tests|bench|tools)\/|^src\/adapters\/(node|portable)\/|\/testing\//;

// hermes-compiler has no binary for Linux on Arm.
const CAN_COMPILE_BYTECODE = process.arch === 'x64' || process.platform === 'darwin';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

/** Returns the bundled source files, relative to the project directory. */
function listSources(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.map((source) => source.replace(PROJECT_DIRECTORY, '').replace(/^\//, ''));
}

export function checkBundles(outputDirectory: string): void {
  const args = ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'];
  if (!CAN_COMPILE_BYTECODE) args.push('--no-bytecode');
  runCommand('expo/bin/cli', [...args, '--output-dir', outputDirectory], PROJECT_DIRECTORY);

  const metadataText = readFileSync(join(outputDirectory, 'metadata.json'), 'utf8');
  const { fileMetadata } = JSON.parse(metadataText) as ExportMetadata;

  for (const platform of ['ios', 'android']) {
    const bundlePath = fileMetadata[platform]?.bundle;
    assert.ok(bundlePath, `The export has no ${platform} bundle`);
    assert.equal(bundlePath.endsWith('.hbc'), CAN_COMPILE_BYTECODE, `Wrong format: ${bundlePath}`);

    const sources = listSources(join(outputDirectory, `${bundlePath}.map`));
    assert.ok(sources.includes('src/adapters/native/createNativeServices.ts'));
    const projectSources = sources.filter((source) => !source.includes('node_modules/'));
    assert.deepEqual(
      projectSources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
      [],
    );

    const hasMlKit = sources.some((source) => source.includes('@react-native-ml-kit/'));
    assert.equal(hasMlKit, platform === 'android', 'Only the Android bundle must import ML Kit');
  }
}
