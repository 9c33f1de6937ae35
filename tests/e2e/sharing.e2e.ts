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
