import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { PROJECT_DIRECTORY } from '../projectDirectory';

const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function isServerRunning(previewUrl: string): Promise<boolean> {
  const response = await fetch(`${previewUrl}/device.css`).catch(() => null);
  return response?.ok ?? false;
}

/** Compiles the app before any page timeout runs, and reports a compile error once. */
async function buildBundle(previewUrl: string): Promise<void> {
  const response = await fetch(`${previewUrl}/dev/index.bundle?platform=web&dev=true`);
  const body = await response.text();
  if (!response.ok) throw new Error(`The bundle failed to build: ${body.slice(0, 2000)}`);
}

async function runWithNewServer<Result>(
  runTask: (previewUrl: string) => Promise<Result>,
): Promise<Result> {
  const port = await findFreePort();
  const previewUrl = `http://localhost:${port}`;
  const serverArguments = ['--localhost', '--port', String(port), '--max-workers', '2'];
  const serverProcess = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/startDevServer.ts', ...serverArguments],
    // CI turns Metro's file watcher off, so that an edit cannot reload a page in mid-run.
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, CI: '1' }, stdio: 'pipe' },
  );
  let serverOutput = '';
  for (const stream of [serverProcess.stdout, serverProcess.stderr]) {
    stream.on('data', (chunk: Buffer) => (serverOutput += chunk.toString()));
  }
  process.once('exit', () => serverProcess.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));

  try {
    const deadlineMs = Date.now() + START_TIMEOUT_MS;
    while (!(await isServerRunning(previewUrl))) {
      if (serverProcess.exitCode !== null || Date.now() > deadlineMs) {
        throw new Error(`The dev server did not start on port ${port}:\n${serverOutput}`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
    return await runTask(previewUrl);
  } finally {
    serverProcess.kill();
  }
}

/** Runs `runTask` against the server at `PREVIEW_URL`, or else one that lives as long as the task. */
export function runWithDevServer<Result>(
  runTask: (previewUrl: string) => Promise<Result>,
): Promise<Result> {
  async function buildAndRunTask(previewUrl: string): Promise<Result> {
    await buildBundle(previewUrl);
    return runTask(previewUrl);
  }
  const { PREVIEW_URL } = process.env as Partial<Record<string, string>>;
  return PREVIEW_URL
    ? buildAndRunTask(new URL(PREVIEW_URL).origin)
    : runWithNewServer(buildAndRunTask);
}
