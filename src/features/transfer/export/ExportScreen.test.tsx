import { screen } from '@testing-library/react-native';

import { enterPin, openTab, pressButton, pressSwitch } from '../../../../tests/support/appActions';
import { renderUnlockedApp } from '../../../../tests/support/renderApp';
import { decodeUtf8 } from '../../../core/encoding';

async function openExport(rowName: RegExp, records = [{ fields: { password: 'hunter-two' } }]) {
  const { services } = await renderUnlockedApp({ records });
  await openTab('Safety');
  await pressButton(/^Backup and export/);
  await pressButton(rowName);
  return services.shareSheet;
}

const CSV_ROW = /Your records as a CSV file/;

test('nothing is shared until the confirmation and the PIN', async () => {
  const shareSheet = await openExport(CSV_ROW);
  await pressButton('Export CSV');
  await pressButton('Export unencrypted');
  await screen.findByText(/export your records/);
  expect(shareSheet.sharedFiles).toEqual([]);
});

test('secrets are left out by default', async () => {
  const shareSheet = await openExport(CSV_ROW);
  await pressButton('Export CSV');
  await pressButton('Export unencrypted');
  await enterPin();
  await screen.findByText(/1 record exported/);
  expect(decodeUtf8(shareSheet.sharedFiles[0]!.bytes)).not.toContain('hunter-two');
});

test('secrets are included when the switch is on', async () => {
  const shareSheet = await openExport(CSV_ROW);
  await pressSwitch(/Include secrets/);
  await pressButton('Export CSV');
  await pressButton('Export with secrets');
  await enterPin();
  await screen.findByText(/1 record exported/);
  expect(decodeUtf8(shareSheet.sharedFiles[0]!.bytes)).toContain('hunter-two');
});

test('the report is shared as a PDF', async () => {
  const shareSheet = await openExport(/^Export a report/);
  await pressButton('Export report');
  await pressButton('Export unencrypted');
  await enterPin();
  await screen.findByText(/1 record exported/);
  expect(shareSheet.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
});

test('a failure is shown', async () => {
  const shareSheet = await openExport(CSV_ROW);
  shareSheet.isAvailable = false;
  await pressButton('Export CSV');
  await pressButton('Export unencrypted');
  await enterPin();
  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});

test('an empty vault has nothing to export', async () => {
  await openExport(CSV_ROW, []);
  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});
