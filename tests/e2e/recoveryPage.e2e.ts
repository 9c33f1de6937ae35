import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, afterEach, before, beforeEach, test } from 'node:test';
import { pathToFileURL } from 'node:url';

import type { Browser, Page } from 'playwright-core';

import { nodeCryptoProvider } from '../../src/adapters/node/cryptoProvider';
import { generateRecoveryCode } from '../../src/core/crypto/recoveryCode';
import { launchChromium } from '../../tools/browser/launchChromium';
import { PreviewSession } from '../../tools/browser/PreviewSession';
import { readPdfText } from './printedPages';

const SAMPLE_PASSWORD = 'tV7!qLm2-Rw9#kZe';
const directory = mkdtempSync(path.join(tmpdir(), 'kinfolio-recovery-page-'));
const backupPath = path.join(directory, 'backup.tar');
const unpackedDirectory = path.join(directory, 'unpacked');
const pageUrl = pathToFileURL(path.join(unpackedDirectory, 'recover.html')).href;

let browser: Browser;
let recoveryCode: string;
let page: Page;
let pageProblems: string[];

async function saveSampleBackup({ openDevice }: PreviewSession): Promise<void> {
  const device = await openDevice({ vault: 'sample' });
  await device.pressTab('Safety');
  await device.pressText('Backup and export');
  const { buffer } = await device.getSharedFile(() => device.pressText('Save a copy'));
  writeFileSync(backupPath, buffer);
  recoveryCode = (await device.controls.getState()).recoveryCode!;
}

function pressButton(name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

async function choosePath(buttonName: string, chosenPath: string): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(buttonName)]);
  await chooser.setFiles(chosenPath);
}

function chooseBytes(bytes: Uint8Array | string): Promise<void> {
  const filePath = path.join(directory, 'chosen.tar');
  writeFileSync(filePath, bytes);
  return choosePath('Choose the backup file', filePath);
}

async function submitCode(code: string): Promise<void> {
  await page.getByText(/^Backup from/).waitFor();
  await page.getByLabel('Type the recovery code').fill(code);
  await pressButton('Open the backup');
}

async function openBackup(code = recoveryCode): Promise<void> {
  await choosePath('Choose the backup file', backupPath);
  await submitCode(code);
}

async function openAndSearch(query: string): Promise<void> {
  await openBackup();
  await page.getByRole('searchbox').fill(query);
}

function waitForAlert(text: RegExp): Promise<void> {
  return page.getByRole('alert').filter({ hasText: text }).waitFor();
}

before(async () => {
  browser = await launchChromium();
  const session = new PreviewSession(browser, process.env.PREVIEW_URL!);
  await session.runTask('save a backup', () => saveSampleBackup(session));
  mkdirSync(unpackedDirectory);
  execFileSync('tar', ['-xmf', backupPath, '-C', unpackedDirectory]);
});

beforeEach(async () => {
  page = await browser.newPage({ offline: true });
  pageProblems = [];
  page.on('request', (request) => request.url() !== pageUrl && pageProblems.push(request.url()));
  page.on('console', (message) => pageProblems.push(message.text()));
  page.on('pageerror', (error) => pageProblems.push(error.message));
  await page.goto(pageUrl);
});

afterEach(async () => {
  await page.close();
  assert.deepEqual(pageProblems, []);
});

after(async () => {
  await browser.close();
  rmSync(directory, { recursive: true });
});

test('the page opens the archive offline and shows the family summary', async () => {
  await openBackup(recoveryCode.toLowerCase().replace(/.{5}/g, '$& '));

  await page.getByRole('heading', { name: 'Where the will and originals are' }).waitFor();
  await page.getByRole('heading', { name: 'Will', exact: true }).waitFor();
});

test('the page saves an attachment from the unpacked files', async () => {
  await choosePath('Choose the unpacked folder', unpackedDirectory);
  await submitCode(recoveryCode);
  await pressButton('All records');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(/^Save .*will.*\.pdf$/i),
  ]);

  assert.match(readFileSync(await download.path(), 'latin1'), /^%PDF-.*%%EOF\s*$/s);
});

test('a secret is in the page only after Show secrets', async () => {
  await openAndSearch('personal email');
  await page.getByRole('heading', { name: 'Digital accounts' }).waitFor();
  assert.ok(!(await page.content()).includes(SAMPLE_PASSWORD));

  await pressButton('Show secrets');

  await page.getByText(SAMPLE_PASSWORD, { exact: true }).waitFor();
});

test('Print starts the browser’s printing', async () => {
  await openBackup();
  await page.evaluate("addEventListener('beforeprint', () => (document.title = 'Printing'))");

  await pressButton('Print');

  await page.waitForFunction("document.title === 'Printing'");
});

test('the printed summary excludes the page’s controls', async () => {
  await openBackup();
  await page.getByRole('heading', { name: 'Who to call' }).waitFor();

  const text = readPdfText(await page.pdf());

  assert.match(text, /Who to call.*Payments to stop/s);
  assert.doesNotMatch(text, /All records|Type the recovery code/);
});

test('a search without a match says so', async () => {
  await openAndSearch('<b>zzz');

  await page.getByText('No record matches “<b>zzz”.').waitFor();
});

test('a mistyped group is named as it is typed', async () => {
  const wrongCharacter = recoveryCode[10] === 'A' ? 'B' : 'A';

  await page
    .getByLabel('Type the recovery code')
    .fill(recoveryCode.slice(0, 10) + wrongCharacter + recoveryCode.slice(11, 15));

  await waitForAlert(/^Group 3 has a typo/);
});

test('the code of another kit is refused with the id of the right kit', async () => {
  await openBackup(generateRecoveryCode(nodeCryptoProvider));

  await waitForAlert(/This backup opens with kit [0-9A-Z]{4}:/);
});

test('a file that is not a backup is refused', async () => {
  await chooseBytes('A shopping list');

  await waitForAlert(/isn’t a Kinfolio backup/);
});

test('a truncated backup is refused', async () => {
  await chooseBytes(readFileSync(backupPath).subarray(0, 100_000));

  await waitForAlert(/Part of this backup is missing/);
});
