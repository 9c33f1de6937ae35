import { TEST_PIN } from '../../../dev/testPin';
import type { DeviceDriver } from '../../browser/DeviceDriver';
import type { Scenarios } from '../scenario';

const SPREADSHEET = `Our money,,,,,,
Name,Type,Balance,Currency,Due date,Net banking PIN,Opened by
Holiday fund,Savings,"4,250.00",USD,,4821,Maya
Lake cabin mortgage,Mortgage,"(86,400.00)",USD,03/02/2027,,Ravi
Pune fixed deposit,Fixed deposit,"₹12,50,000",,,7710,Ravi
Joint checking,Checking,"8,120.45",USD,,,Maya
Allotment water,Utilities,38.20,GBP,02/04/2027,,Maya
Grandfather’s stamp albums and first-day covers,Heirloom,about 2k,USD,,,
Holiday fund,Savings,900.00,EUR,,,Ravi
Total,,"1,168,908.65",,,,`;

const PASSWORDS = `name,url,username,password,note
School portal,https://school.example,maya@example.com,otter-lamp-41,
Library,https://library.example,maya.r,quiet-shelf-9,`;

function chooseFile(device: DeviceDriver, name: string, text: string): Promise<void> {
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
  return device.chooseFile(file, () => device.pressButton('Choose a CSV file'));
}

async function openImport(device: DeviceDriver): Promise<void> {
  await device.pressTab('Records');
  await device.pressButton(/^Import/);
  await device.waitForText('How to get the file');
}

export const scenarios: Scenarios = {
  async spreadsheet({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample' });
    await openImport(device);
    await capture('import-start');
    await device.pressButton(/^A password manager/);
    await device.waitForText('KeePassXC');
    await capture('import-guide');
    await device.closeSheet('Close');
    await chooseFile(device, 'Money.xlsx', 'PK\x03\x04');
    await device.waitForText(/not a CSV/);
    await capture('import-not-csv');

    await chooseFile(device, 'Our money.csv', SPREADSHEET);
    await device.pressText('Month first');
    await capture('import-columns');
    await device.pressButton(/^Column Opened by/);
    await device.waitForText('Regular payment');
    await capture('import-column-choice');
    await device.pressText('Extra field');
    await device.scrollToText('Amounts without a currency');
    await capture('import-categories');

    await device.pressButton('Review records');
    await device.waitForText('Worth a look');
    await capture('import-review');
    await device.pressText(/^\d duplicates?$/);
    await device.waitForText('Ticked ones are added too');
    await capture('import-duplicates');
    await device.pressText('2 left out');
    await device.waitForText(/total of other rows/);
    await capture('import-left-out');
    await device.pressButton(/^Add \d records/);
    await device.waitForText('Now in your vault');
    await capture('import-done');
  },

  async passwords({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample', conditions: { isPurchased: false } });
    await openImport(device);
    await chooseFile(device, 'Chrome Passwords.csv', PASSWORDS);
    await device.pressButton('Add 2 records');
    await device.waitForText(/free version/);
    await capture('import-free-limit');
  },

  async unavailable({ openDevice, capture }) {
    const device = await openDevice({ vault: 'empty', conditions: { isRooted: true } });
    await device.pressTab('Safety');
    await device.pressText('Backup and export');
    await device.waitForText('Nothing stored yet');
    await capture('backups-empty');
    await device.pressText('Export a spreadsheet');
    await device.waitForText('Nothing to export yet');
    await capture('export-empty');
    await device.pressButton('Back');
    await device.pressText('Import');
    await device.waitForText('Records can’t be added here');
    await capture('import-read-only');
  },

  async exports({ openDevice, capture }) {
    const device = await openDevice({ vault: 'family' });
    await device.pressTab('Safety');
    await device.pressButton(/^Backup and export/);
    await device.pressText('Your records as a CSV file');
    await device.waitForText('Include secrets');
    await capture('export-csv');
    await device.pressButton('Export CSV');
    await device.waitForText('Export without encryption?');
    await capture('export-confirm');
    await device.pressButton('Export unencrypted');
    await device.getSharedFile(() => device.enterPin(TEST_PIN));
    await device.waitForText(/records exported/);
    await capture('export-done');
    await device.pressButton('Back');
    await device.pressButton(/^Export a report/);
    await device.pressText('The whole family');
    await capture('export-report');
  },
};
