import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { PROJECT_DIRECTORY } from '../projectDirectory';

const OFFLINE_ENVIRONMENT = {
  CI: '1',
  EXPO_NO_GIT_STATUS: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
};

/** Runs a script from node_modules and returns its standard output. Throws when it fails. */
export function runCommand(scriptPath: string, args: string[], workingDirectory: string): string {
  const script = join(PROJECT_DIRECTORY, 'node_modules', scriptPath);
  return execFileSync(process.execPath, [script, ...args], {
    cwd: workingDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
