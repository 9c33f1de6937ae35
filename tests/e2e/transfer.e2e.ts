import { TEST_PIN } from '../../dev/testPin';
import { testInPreview } from './testInPreview';

testInPreview('an exported CSV imports into an empty vault', async ({ openDevice }) => {
  const source = await openDevice({ vault: 'sample' });
  await source.pressTab('Safety');
  await source.pressButton(/^Backup and export/);
  await source.pressText('Your records as a CSV file');
  await source.pressButton('Export CSV');
  await source.pressButton('Export unencrypted');
  const file = await source.getSharedFile(() => source.enterPin(TEST_PIN));
  const recordCount = parseInt(await source.getByText(/records exported/).innerText(), 10);

  const target = await openDevice({ vault: 'empty', conditions: { isPurchased: true } });
  await target.pressButton('Import a spreadsheet');
  await target.chooseFile(file, () => target.pressButton('Choose a CSV file'));
  await target.pressButton(`Add ${recordCount} records`);
  await target.waitForText(`${recordCount} records added`);
});
