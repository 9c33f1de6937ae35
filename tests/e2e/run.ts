import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { runWithDevServer } from '../../tools/browser/devServer';

function findTestFiles(nameFilter: string): string[] {
  const fileNames = readdirSync(__dirname).filter(
    (name) => name.endsWith('.e2e.ts') && name.toLowerCase().includes(nameFilter.toLowerCase()),
  );
  if (fileNames.length === 0) throw new Error(`No *.e2e.ts file matches "${nameFilter}"`);
  return fileNames.map((name) => path.join(__dirname, name));
}

async function runTestFiles(testFiles: string[], previewUrl: string): Promise<number> {
  const testProcess = spawn(
    process.execPath,
    ['--import', 'tsx', '--test', '--test-concurrency=1', '--test-reporter=spec', ...testFiles],
    { stdio: 'inherit', env: { ...process.env, PREVIEW_URL: previewUrl } },
  );
  const [exitCode] = await once(testProcess, 'exit');
  return exitCode ?? 1;
}

async function runEndToEndTests(): Promise<void> {
  const testFiles = findTestFiles(process.argv[2] ?? '');
  process.exitCode = await runWithDevServer((previewUrl) => runTestFiles(testFiles, previewUrl));
}

void runEndToEndTests();
