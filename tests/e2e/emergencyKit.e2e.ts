import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import type { Browser } from 'playwright-core';

import { TEST_PIN } from '../../dev/testPin';
import { nodeCryptoProvider } from '../../src/adapters/node/cryptoProvider';
import { generateRecoveryCode } from '../../src/core/crypto/recoveryCode';
import { renderKit, type KitPage } from '../../src/core/kit/renderKit';
import { MAX_PROFILE_NAME_LENGTH } from '../../src/core/profiles/manageProfiles';
import {
  createVaultUntilKit,
  fillRecoveryCode,
  readDisplayedCode,
} from '../../tools/browser/flows/emergencyKit';
import { launchChromium } from '../../tools/browser/launchChromium';
import { countPdfPages, decodePdfQrCode, printToPdf, readPdfText } from './printedPages';
import { testInPreview } from './testInPreview';

const KIT: KitPage = {
  code: generateRecoveryCode(nodeCryptoProvider),
  kitId: '4F7A',
  createdAt: Date.UTC(2026, 8, 22, 12),
  ownerName: 'Maya',
  locale: 'en-GB',
};

const LONGEST_KIT: KitPage = {
  ...KIT,
  ownerName: 'W'.repeat(MAX_PROFILE_NAME_LENGTH),
  locationName: 'Family backups '.repeat(17),
  pairedDeviceNames: Array.from({ length: 12 }, (_, index) => `Kitchen tablet ${index}`),
};

let browser: Browser;

before(async () => {
  browser = await launchChromium();
});
after(() => browser.close());

for (const format of ['A4', 'Letter'] as const) {
  for (const [description, kit] of Object.entries({
    'short names': KIT,
    'the longest names': LONGEST_KIT,
  })) {
    test(`a kit with ${description} is one ${format} page whose QR code decodes`, async () => {
      const pdf = await printToPdf(browser, renderKit(kit), format);

      assert.equal(countPdfPages(pdf), 1);
      assert.equal(decodePdfQrCode(pdf), `KINFOLIO-KIT:4F7A:${kit.code}`);
    });
  }
}

test('a profile named <img src=x> prints as text', async () => {
  const pdf = await printToPdf(browser, renderKit({ ...KIT, ownerName: '<img src=x>' }), 'A4');

  assert.match(readPdfText(pdf), /<img src=x>’s family vault/);
});

testInPreview('the QR code of the printed kit restores the vault', async ({ openDevice }) => {
  const device = await openDevice();
  await createVaultUntilKit(device, 'Noor');
  const code = await readDisplayedCode(device);
  const html = await device.getPrintedHtml(() => device.pressButton('Print the kit'));
  await fillRecoveryCode(device, code);
  await device.pressButton('Confirm');
  await device.pressButton('Not now');
  await device.pressTab('Safety');
  await device.pressText('Backup and export');
  const backup = await device.getSharedFile(() => device.pressText('Save a copy'));
  const qrCodeText = decodePdfQrCode(await printToPdf(browser, html, 'A4'));
  assert.ok(qrCodeText);

  const newDevice = await openDevice();
  await newDevice.pressButton('Restore from a backup');
  await newDevice.chooseFile(backup, () => newDevice.pressButton('Choose a backup file'));
  await newDevice.pressButton('Scan the kit instead');
  await newDevice.showQrCodeToCamera(qrCodeText);
  await newDevice.waitForText('Noor');
  await newDevice.pressButton('Restore this backup');
  await newDevice.enterPin(TEST_PIN);
  await newDevice.enterPin(TEST_PIN);

  await newDevice.waitForText('Family summary');
});
