import { TEST_PIN } from '../../../dev/testPin';
import type { DeviceDriver } from '../../browser/DeviceDriver';
import type { Scenarios } from '../scenario';

async function openCategory(device: DeviceDriver, name: string): Promise<void> {
  await device.pressTab('Records');
  await device.pressButton(new RegExp(`^${name}, `));
}

/** In the wide layout a record opens beside its list, and has no Back button of its own. */
async function closeRecord(device: DeviceDriver): Promise<void> {
  await device.waitForText('History');
  if (!(await device.getField(/^Search /).isVisible())) await device.pressButton('Back');
}

export const scenarios: Scenarios = {
  async lists({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample' });
    await device.pressTab('Records');
    await device.waitForText(/records in \d+ categories/);
    await capture('records-categories');
    await device.scrollToText('Trash');
    await capture('records-categories-end');
    await openCategory(device, 'Bank accounts');
    await device.waitForText('Berlin current account');
    await capture('records-list');
    await device.pressButton('Select records');
    await device.pressText('Anya’s college fund');
    await device.pressText('Berlin current account');
    await capture('records-list-selection');
    await device.pressButton('Delete');
    await device.waitForText('2 records moved to Trash');
    await capture('records-list-undo');
    await device.fillField('Search bank accounts', 'zebra');
    await device.waitForText('No records match');
    await capture('records-list-no-match');
    await device.pressButton('Back');
    await device.pressText('Trash');
    await device.waitForText('Berlin current account');
    await capture('records-trash');
    await device.pressButton('Empty Trash');
    await device.waitForText(/for good\?$/);
    await capture('records-trash-confirm');
    await device.pressButton('Cancel');
    await device.pressText('Berlin current account');
    await device.waitForText(/This record is in Trash/);
    await capture('records-detail-trashed');
  },

  async detail({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample' });
    await openCategory(device, 'Credit cards');
    await device.pressText('Travel Visa');
    await device.waitForText('One-time code');
    await capture('records-detail');
    await device.pressButton('Show Card number');
    await device.enterPin(TEST_PIN);
    await device.waitForText('4242 4242 4242 4242');
    await capture('records-detail-revealed');
    await device.scrollToText('Delete record');
    await capture('records-detail-end');
    await device.pressText('History');
    await device.waitForText(/^Was /);
    await capture('records-history');
  },

  async secretHistory({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample' });
    await openCategory(device, 'Digital accounts');
    await device.pressText('Personal email');
    await device.pressButton('Edit');
    await device.fillField('Username', 'maya.rao@example.com');
    await device.pressButton('Unlock Password');
    await device.enterPin(TEST_PIN);
    await device.fillField('Password', 'a new password');
    await device.pressButton('Save');
    await device.pressText('History');
    await device.waitForText('Record added');
    await capture('records-history-secret');
  },

  async currencyHistory({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample' });
    await openCategory(device, 'Credit cards');
    await device.pressText('Travel Visa');
    await device.pressButton('Edit');
    await device.pressButton(/^Currency/);
    await device.fillField('Search currencies', 'euro');
    await device.pressText('Euro');
    await device.pressButton('Save');
    await device.pressText('History');
    await device.pressButton('Put back, Currency: USD');
    await device.waitForText('Change this record to USD?');
    await capture('records-history-currency');
  },

  async attachment({ openDevice, capture }) {
    const device = await openDevice({ vault: 'sample' });
    await openCategory(device, 'ID cards');
    await device.pressText('Passport');
    await device.pressText(/ · encrypted$/);
    await device.getByRole('button', 'Save a copy').waitFor();
    await capture('records-attachment');
    await device.pressButton('Remove file');
    await device.waitForText('Remove for good');
    await capture('records-attachment-remove');
  },

  async search({ openDevice, capture }) {
    const device = await openDevice({ vault: 'family' });
    await device.pressButton('Search');
    await device.waitForText('Find any record');
    await capture('records-search');
    await device.pressButton('Whole family');
    await device.fillField('Search records', 'passport');
    await device.waitForText(/^\d+ matches$/);
    await capture('records-search-results');
    await device.pressText('Ravi');
    await device.waitForText(/Ravi’s profile/);
    await capture('records-detail-other-profile');
    await device.pressButton('Delete record');
    await device.waitForText(/moved to Trash$/);
    await device.pressButton('Back');
    await device.pressTab('Records');
    await device.pressText('Trash');
    await device.getByRole('button', 'Whole family').waitFor();
    await capture('records-trash-family');
  },

  async damage({ openDevice, capture }) {
    const device = await openDevice({ vault: 'damaged' });
    await openCategory(device, 'Bank accounts');
    await device.pressText('Everyday account');
    await device.waitForText(/not on this device yet$/);
    await capture('records-detail-undelivered');
    await device.pressText('December statement.pdf');
    await device.waitForText('Not on this device yet');
    await capture('records-attachment-undelivered');
    await device.pressButton('Back');
    await device.pressText('Account terms.pdf');
    await device.waitForText('This file is damaged');
    await capture('records-attachment-damaged');
    await device.pressButton('Back');
    await closeRecord(device);
    await device.pressButton('Back');

    await device.waitForText(/2 records are damaged/);
    await capture('records-damaged-banner');
    await device.pressButton('Review');
    await device.waitForText('Damaged records');
    await capture('records-damaged-list');
    // The order of the two rows depends on their random ids.
    for (const rowIndex of [1, 0]) {
      await device.page
        .getByRole('button', { name: /^Damaged record/ })
        .nth(rowIndex)
        .click();
      await device.waitForText('This record is damaged');
      if (rowIndex === 1) await capture('records-damaged');
      await device.pressButton('Repair record');
      await device.waitForText(/^(Savings|Its history is damaged too)$/);
      const isRepaired = await device.getByText('Savings').isVisible();
      await capture(isRepaired ? 'records-damaged-repaired' : 'records-damaged-history');
      await device.getByText('Record repaired').waitFor({ state: 'hidden' });
      await device.pressButton('Back');
    }
  },

  async empty({ openDevice, capture }) {
    const device = await openDevice({ vault: 'empty' });
    await openCategory(device, 'Bank accounts');
    await device.waitForText('Nothing here yet');
    await capture('records-list-empty');
    await device.pressButton('Back');
    await device.pressText('Trash');
    await device.waitForText('Trash is empty');
    await capture('records-trash-empty');
  },
};
