import assert from 'node:assert/strict';

import { TEST_PIN } from '../../dev/testPin';
import {
  createVaultUntilKit,
  fillRecoveryCode,
  readDisplayedCode,
} from '../../tools/browser/flows/emergencyKit';
import { choosePin } from '../../tools/browser/flows/profiles';
import { revealNetWorth } from '../../tools/browser/flows/revealNetWorth';
import { testInPreview } from './testInPreview';

testInPreview(
  'a new vault survives a wipe through its kit and a backup',
  async ({ openDevice }) => {
    const device = await openDevice();
    await createVaultUntilKit(device);
    const code = await readDisplayedCode(device);
    const kitHtml = await device.getPrintedHtml(() => device.pressButton('Print the kit'));
    assert.ok(kitHtml.includes(code.slice(-5)));
    await fillRecoveryCode(device, code);
    await device.pressButton('Confirm');
    await device.pressButton('Not now');

    await device.pressButton('Add first record');
    await device.pressButton('Bank account');
    await device.fillField('Title', 'Berlin account');
    await device.fillField('Balance', '1,000');
    await device.pressButton('Currency, USD');
    await device.fillField('Search currencies', 'EUR');
    await device.pressText('Euro');
    await device.pressButton('Save');
    await device.waitForText('History');
    await device.pressButton('Back');
    await device.pressButton('Add record');
    await device.pressButton('Loan');
    await device.fillField('Title', 'Car loan');
    await device.fillField('Balance owed', '300');
    await device.pressButton('Save');
    await device.waitForText('History');
    await device.pressButton('Back');
    await revealNetWorth(device);
    await device.getByRole('button', 'Net worth, $800').waitFor();

    await device.restartApp();
    await device.unlockVault();
    await device.pressTab('Safety');
    await device.pressText('Backup and export');
    const backup = await device.getSharedFile(() => device.pressText('Save a copy'));

    await device.restartApp();
    for (let attempt = 1; attempt <= 5; attempt++) await device.enterPin('000000');
    await device.waitForText(/The vault was erased/);

    await device.pressButton('Restore from a backup');
    await device.chooseFile(backup, () => device.pressButton('Choose a backup file'));
    await fillRecoveryCode(device, code);
    await device.pressButton('Continue');
    await device.pressButton('Restore this backup');
    await choosePin(device, 'Choose a new PIN', TEST_PIN);
    await device.waitForText('Berlin account');
    await device.waitForText('Car loan');
    await device.pressButton('Back');
    await device.pressTab('Records');
    await device.waitForText('2 records in 2 categories');
  },
);
