import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  choosePin,
  enterPin,
  openTab,
  pressButton,
  typeInField,
} from '../../tests/support/appActions';
import { openNewRecord, saveRecord } from '../../tests/support/editorActions';
import { enterRecoveryCode, readDisplayedCode } from '../../tests/support/kitActions';
import { launchAndUnlockApp, renderApp } from '../../tests/support/renderApp';
import { revealNetWorth } from '../../tests/support/revealNetWorth';

async function createVaultAndPrintKit() {
  await pressButton('Create my vault');
  await choosePin('Choose a 6-digit PIN');
  await pressButton('Not now');
  await typeInField('Your first name', 'Maya');
  await pressButton('Continue');
  const code = await readDisplayedCode();
  await pressButton('Print the kit');
  await enterRecoveryCode(code);
  await pressButton('Confirm');
  await pressButton('Not now');
  return code;
}

async function addEuroAccountAndLoan() {
  await openNewRecord('Bank account');
  await typeInField('Title', 'Berlin account');
  await typeInField('Balance', '1,000');
  await pressButton('Currency, USD');
  await typeInField('Search currencies', 'EUR');
  fireEvent.press(await screen.findByText('Euro'));
  await saveRecord();
  await pressButton('Back');
  await openNewRecord('Loan');
  await typeInField('Title', 'Car loan');
  await typeInField('Balance owed', '300');
  await saveRecord();
  await pressButton('Back');
}

test('a new vault survives a wipe through its kit and a backup', async () => {
  const { services } = await renderApp();
  const code = await createVaultAndPrintKit();
  expect(services.printer.printedHtml[0]).toContain(code.slice(-5));
  await addEuroAccountAndLoan();
  await revealNetWorth();
  expect(await screen.findByRole('button', { name: 'Net worth, $800' })).toBeOnTheScreen();

  await launchAndUnlockApp(services);
  await openTab('Safety');
  await pressButton(/^Backup and export/);
  await pressButton(/^Save a copy/);
  await waitFor(() => expect(services.shareSheet.sharedFiles).toHaveLength(1));

  await renderApp(services);
  for (let attempt = 1; attempt <= 5; attempt++) await enterPin('000000');
  services.filePicker.queueFile(services.shareSheet.sharedFiles[0]);
  await pressButton('Restore from a backup');
  await pressButton('Choose a backup file');
  await enterRecoveryCode(code);
  await pressButton('Continue');
  await pressButton('Restore this backup');
  await choosePin('Choose a new PIN');

  expect(await screen.findByText('Berlin account')).toBeOnTheScreen();
  expect(screen.getByText('Car loan')).toBeOnTheScreen();
});
