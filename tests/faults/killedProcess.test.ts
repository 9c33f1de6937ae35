import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { buildSync } from 'esbuild';
import fc from 'fast-check';

import { listLocalBackups, readLocalBackup } from '../../src/core/backup/localBackups';
import { openBackupWithCode, verifyBackupAttachments } from '../../src/core/backup/openBackup';
import { readBackupContents } from '../../src/core/backup/readBackupContents';
import { listSummaries } from '../../src/core/records/readRecords';
import { lockVault } from '../../src/core/vault/vault';
import { inspectVault } from '../../src/core/vault/vaultStatus';
import { listTitles, readRecordFile } from '../support/backups';
import { cloneTestVault, createTestVault, reopenTestVault } from '../support/createTestVault';

const KILLS_PER_VAULT = 10;

/** The kill comes `delayMs` after the child's `lineCount`th line, inside a save or a backup. */
const KILL_POINTS = fc.sample(
  fc.record({ lineCount: fc.integer({ min: 1, max: 5 }), delayMs: fc.noBias(fc.nat(12)) }),
  { seed: 20270315, numRuns: 100 },
);

let source;
let bundlePath;
beforeAll(async () => {
  source = await createTestVault();
  bundlePath = join((await cloneTestVault(source.services)).services.rootDirectory, 'child.cjs');
  buildSync({
    entryPoints: [join(__dirname, 'saveAndBackUpForever.ts')],
    outfile: bundlePath,
    bundle: true,
    platform: 'node',
    external: ['@photostructure/sqlite'],
  });
});

async function runUntilKilled(services, runName, { lineCount, delayMs }) {
  const masterKeyHex = Buffer.from(source.vault.log.key).toString('hex');
  const child = spawn(
    process.execPath,
    [bundlePath, services.rootDirectory, masterKeyHex, runName],
    {
      env: { ...process.env, NODE_PATH: join(__dirname, '../../node_modules') },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const lines = [];
  createInterface(child.stdout).on('line', (line) => {
    if (lines.push(line) === lineCount) setTimeout(() => child.kill('SIGKILL'), delayMs);
  });
  const [exitCode] = await once(child, 'close');
  expect(exitCode).toBeNull();
  return lines;
}

function listReportedTitles(lines, step) {
  return lines.filter((line) => line.startsWith(`${step} `)).map((line) => line.split(' ')[1]);
}

async function expectWholeVault(services, savedTitles) {
  await inspectVault(services);
  const session = await reopenTestVault(services);
  expect(listTitles(session)).toEqual(expect.arrayContaining(savedTitles));
  for (const { id, title } of listSummaries(session, 'profile')) {
    expect(await readRecordFile(session, id)).toBe(Buffer.from(title).toString('hex'));
  }
  await lockVault(session.vault);
}

async function expectWholeBackups(services, backedUpTitles) {
  const titleLists = [];
  for (const localBackup of await listLocalBackups(services, source.vault.vaultId)) {
    const archive = await readLocalBackup(services, localBackup);
    const backup = await openBackupWithCode(services.crypto, archive, source.recoveryCode);
    await verifyBackupAttachments(backup);
    titleLists.push((await readBackupContents(backup)).records.map(({ title }) => title));
  }
  expect(titleLists[0] ?? []).toEqual(expect.arrayContaining(backedUpTitles));
}

test.each(Array.from({ length: KILL_POINTS.length / KILLS_PER_VAULT }, (_, index) => index))(
  'ten kills lose no acknowledged save or backup (vault %i)',
  async (vaultIndex) => {
    const { services, vault } = await cloneTestVault(source.services);
    await lockVault(vault);
    const firstIndex = vaultIndex * KILLS_PER_VAULT;
    const killPoints = KILL_POINTS.slice(firstIndex, firstIndex + KILLS_PER_VAULT);
    const lines = [];

    for (const [index, killPoint] of killPoints.entries()) {
      lines.push(...(await runUntilKilled(services, `run${index}`, killPoint)));
      await expectWholeVault(services, listReportedTitles(lines, 'saved'));
      await expectWholeBackups(services, listReportedTitles(lines, 'backedUp'));
    }

    expect(listReportedTitles(lines, 'saved')).not.toHaveLength(0);
  },
);
