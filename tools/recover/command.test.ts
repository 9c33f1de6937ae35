import { execFileSync, spawnSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { storeAttachment } from '../../src/core/attachments/attachmentStore';
import { generateRecoveryCode, splitRecoveryCode } from '../../src/core/crypto/recoveryCode';
import { createRecord } from '../../src/core/records/recordStore';
import { writeFileBytes } from '../../src/core/storage/files';
import { getCurrentKitId } from '../../src/core/vault/emergencyKit';
import { createBackupBytes } from '../../tests/support/backups';
import { createTestRecordValues, createTestVault } from '../../tests/support/createTestVault';

let backup;
let directory;

beforeAll(async () => {
  const { services, session, vault, recoveryCode } = await createTestVault();
  const attachments = [];
  for (const text of ['first page', 'second page']) {
    await writeFileBytes(services.fileSystem, 'cache/scan', Buffer.from(text));
    const file = { path: 'cache/scan', name: '../scan.txt', mimeType: 'text/plain' };
    attachments.push(await storeAttachment(session, file));
  }
  const fields = { accountNumber: '0012345678', password: 'correct horse' };
  await createRecord(session, createTestRecordValues({ title: 'Savings', fields, attachments }));
  backup = {
    bytes: await createBackupBytes(vault),
    code: recoveryCode,
    otherCode: generateRecoveryCode(services.crypto),
    kitId: getCurrentKitId(vault),
    attachments,
  };
});

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'kinfolio-recover-'));
  writeFileSync(resolvePath('backup.tar'), backup.bytes);
});

afterEach(() => rmSync(directory, { recursive: true }));

function resolvePath(...segments) {
  return path.join(directory, ...segments);
}

function readOutput(...segments) {
  return readFileSync(resolvePath('output', ...segments), 'utf8');
}

function runCommand({ input = backup.code, paths = ['backup.tar', 'output'] } = {}) {
  const commandArguments = ['--import', 'tsx', path.join(__dirname, 'command.ts'), ...paths];
  const env = { ...process.env, INIT_CWD: directory };
  return spawnSync(process.execPath, commandArguments, { input, env, encoding: 'utf8' });
}

function unpackBackup() {
  mkdirSync(resolvePath('unpacked'));
  execFileSync('tar', ['-xmf', resolvePath('backup.tar'), '-C', resolvePath('unpacked')]);
}

test('it writes the records as JSON and HTML, and the attachments as files', () => {
  const input = `${splitRecoveryCode(backup.code).join('\n').toLowerCase()}\n`;

  expect(runCommand({ input }).status).toBe(0);

  const [record] = JSON.parse(readOutput('records.json')).records;
  expect(record.fields).toEqual({ accountNumber: '0012345678', password: 'correct horse' });
  expect(record.attachments.map((file) => readOutput(file.path)).sort()).toEqual([
    'first page',
    'second page',
  ]);
  expect(readOutput('records.html')).toContain('correct horse');
  expect(readOutput('family-summary.html')).toContain('ending 5678');
});

test('only the current user can read the output', () => {
  runCommand();

  const names = ['.', ...readdirSync(resolvePath('output'), { recursive: true })];
  const sharedBits = names.map((name) => statSync(resolvePath('output', name)).mode & 0o077);
  expect(sharedBits).toEqual(Array(7).fill(0));
});

test('it accepts unpacked files', () => {
  unpackBackup();
  const { stdout } = runCommand({ paths: ['unpacked', 'output'] });
  expect(stdout).toContain('Wrote 1 record and 2 attachments');
});

test('it accepts the text of the QR code', () => {
  const { stdout } = runCommand({ input: `KINFOLIO-KIT:${backup.kitId}:${backup.code}` });
  expect(stdout).toContain('Wrote 1 record and 2 attachments');
});

test('a damaged attachment is reported, and the rest is written', () => {
  unpackBackup();
  const { id, ciphertextSize } = backup.attachments[0];
  writeFileSync(resolvePath('unpacked', 'attachments', id), Buffer.alloc(ciphertextSize));

  const { status, stderr } = runCommand({ paths: ['unpacked', 'output'] });

  expect(status).toBe(3);
  expect(stderr).toContain('Missing or damaged in this backup: Savings');
  const fileNames = readdirSync(resolvePath('output', 'attachments'));
  expect(fileNames.map((name) => readOutput('attachments', name))).toEqual(['second page']);
});

test('it never writes into a directory that holds files', () => {
  mkdirSync(resolvePath('output'));
  writeFileSync(resolvePath('output', 'records.json'), 'earlier');

  expect(runCommand().stderr).toContain('isn’t empty');
  expect(readOutput('records.json')).toBe('earlier');
});

test('the code of another kit names the right kit and writes nothing', () => {
  const { status, stderr } = runCommand({ input: backup.otherCode });

  expect(status).toBe(1);
  expect(stderr).toContain(`opens with kit ${backup.kitId}`);
  expect(existsSync(resolvePath('output'))).toBe(false);
});

test.each([
  [['missing.tar', 'output'], 'no file or directory'],
  [['.', 'output'], 'isn’t a Kinfolio backup'],
  [['backup.tar'], 'Usage:'],
])('the arguments %j are refused', (paths, expectedMessage) => {
  expect(runCommand({ paths }).stderr).toContain(expectedMessage);
});
