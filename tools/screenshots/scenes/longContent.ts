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
};
