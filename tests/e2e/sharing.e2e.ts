import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';

import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { TEST_PIN } from '../../dev/testPin';
import {
  chooseRecords,
  enterPasscode,
  fillShareForm,
  openSharesScreen,
  revealPasscode,
} from '../../tools/browser/flows/shares';
import { testInPreview } from './testInPreview';

testInPreview(
  'a screenshot of the QR code of three records imports on an unpaired device',
  async ({ openDevice }) => {
    const titles = ['Family health plan', 'Joint checking', 'Personal email'];
    const sender = await openDevice({ vault: 'sample' });
    await openSharesScreen(sender);
    await chooseRecords(sender, titles);
    await fillShareForm(sender, 'Priya');
    await sender.pressButton('Show QR code');
    await sender.enterPin(TEST_PIN);
    await sender.waitForText(/^Scan this in Kinfolio/);
    const screenshot = await sender.page.screenshot();
    const passcode = await revealPasscode(sender);

    const recipient = await openDevice({ vault: 'empty' });
    await openSharesScreen(recipient);
    await recipient.pressButton('Receive a share');
    await recipient.pressButton('Scan a QR code');
    await recipient.showImageToCamera({ mimeType: 'image/png', buffer: screenshot });
    await enterPasscode(recipient, passcode);

    await recipient.waitForText('From Maya');
    for (const title of titles) await recipient.waitForText(title);
  },
);

testInPreview(
  'the largest QR code decodes from a 320-point screen at 2×',
  async ({ openDevice }) => {
    // Incompressible, and sized so that the package is just under 1,500 bytes.
    const notes = createHash('shake256', { outputLength: 1215 }).digest('base64');
    const device = await openDevice({ vault: 'empty' });
    await device.pressButton('Add record');
    await device.pressButton('Contact');
    await device.fillField('Title', 'Dense');
    await device.pressButton('More');
    await device.fillField('Notes', notes);
    await device.pressButton('Save');
    await device.pressButton('Share');
    await device.fillField('Who is it for?', 'Priya');
    await device.getByRole('switch', /^Include secrets/).click();
    await device.pressButton('Show QR code');
    await device.enterPin(TEST_PIN);
    await device.waitForText(/^Scan this in Kinfolio/);

    const screenshot = await device.page.screenshot({ animations: 'disabled' });

    const { data, width, height } = PNG.sync.read(screenshot);
    assert.equal(jsQR(new Uint8ClampedArray(data), width, height)?.version, 30);
  },
  { size: '320', deviceScaleFactor: 2 },
);
