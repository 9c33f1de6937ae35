import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

function runConformanceTests(fixturesDirectory: string | undefined): number {
  if (!fixturesDirectory || !existsSync(fixturesDirectory)) {
    console.error(
      'Usage: npm run test:conformance -- DIRECTORY (an existing directory of test files)',
    );
    return 2;
  }
  const testFiles = readdirSync(__dirname)
    .filter((fileName) => fileName.endsWith('.conformance.ts'))
    .map((fileName) => path.join(__dirname, fileName));
  const { status } = spawnSync(
    process.execPath,
    ['--import', 'tsx', '--test', '--test-reporter', 'spec', ...testFiles],
    {
      stdio: 'inherit',
      env: { ...process.env, FIXTURES_DIRECTORY: path.resolve(fixturesDirectory) },
    },
  );
  return status ?? 1;
}

process.exitCode = runConformanceTests(process.argv[2]);
