import type { Scenarios } from '../scenario';

const LONG_TITLE =
  'Donaudampfschifffahrtsgesellschaftskapitän pension top-up for Maximiliana Featherstonehaugh';
const LONG_PROVIDER = 'The Metropolitan and Provincial Water, Gas and Electricity Company Limited';

export const scenarios: Scenarios = {
  async bill({ openDevice, capture }) {
    const device = await openDevice({ vault: 'empty' });
    await device.pressButton('Add record');
    await device.fillField('Search categories', 'Bill');
    await device.pressButton('Bill');
    await device.fillField('Title', LONG_TITLE);
    await device.fillField('Amount', '9876543210987.65');
    await device.fillField('Due date', '01/09/2027');
    await device.fillField('Provider', LONG_PROVIDER);
    await capture('long-editor');
    await device.pressButton('Save');
    await device.waitForText('History');
    await capture('long-detail');
    await device.scrollToText(LONG_PROVIDER);
    await capture('long-detail-fields');
    await device.pressButton('Back');
    await device.scrollToText(LONG_TITLE);
    await capture('long-home');
    await device.pressTab('Reminders');
    await device.waitForText('Overdue');
    await capture('long-reminders');
    await device.pressTab('Records');
    await device.pressButton(/^Bills, /);
    await device.getField('Search bills').waitFor();
    await capture('long-list');
  },

  async attachmentAndHistory({ openDevice, capture }) {
    const device = await openDevice({ vault: 'empty' });
    await device.pressButton('Add record');
    await device.pressButton('Bank account');
    await device.fillField('Title', LONG_TITLE);
    await device.fillField('Bank', LONG_PROVIDER);
    await device.pressButton('Tags');
    await device.fillField('New tag', LONG_PROVIDER.replace(',', ''));
    await device.closeSheet('Done');
    await device.pressButton('Attach');
    const file = {
      name: `${LONG_TITLE}.txt`,
      mimeType: 'text/plain',
      buffer: Buffer.from('Terms'),
    };
    await device.chooseFile(file, () => device.pressButton('Choose a file'));
    await device.waitForText(/original remains/);
    await device.scrollToText(/original remains/);
    await capture('long-editor-file');
    await device.pressButton('Save');
    await device.pressButton('Edit');
    await device.fillField('Balance', '9876543210987.65');
    await device.fillField('Bank', LONG_TITLE);
    await device.pressButton('Save');
    await device.scrollToText('History');
    await capture('long-detail-file');
    await device.pressText(/ · encrypted$/);
    await device.waitForText('Kinfolio can’t show this file');
    await capture('long-attachment');
    await device.pressButton('Back');
    await device.pressText('History');
    await device.waitForText(/^Was /);
    await capture('long-history');
  },
};
