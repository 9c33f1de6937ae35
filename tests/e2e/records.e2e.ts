import assert from 'node:assert/strict';

import { testInPreview } from './testInPreview';

testInPreview(
  'Back from a record restores the scroll position of a long list',
  async ({ openDevice }) => {
    const device = await openDevice({ vault: 'large' });
    await device.pressTab('Records');
    await device.pressButton(/^Bank accounts, /);
    const searchField = device.getField('Search bank accounts');
    await searchField.hover();
    await device.page.mouse.wheel(0, 3000);
    const getSearchFieldTop = async () => (await searchField.boundingBox())!.y;
    await device.page.waitForFunction(
      () => document.querySelector('[role=searchbox]')!.getBoundingClientRect().top < -2000,
    );
    const expectedTop = await getSearchFieldTop();

    await device.page.mouse.click(200, 400);
    await device.waitForText('History');
    await device.pressButton('Back');

    await searchField.waitFor();
    assert.equal(await getSearchFieldTop(), expectedTop);
  },
);
