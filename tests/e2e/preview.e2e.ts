import assert from 'node:assert/strict';

import { testInPreview } from './testInPreview';

testInPreview('the root page runs the app in a phone-sized frame', async ({ openPanelPage }) => {
  const page = await openPanelPage();

  const app = page.frameLocator('iframe[title="First device"]');
  await app
    .getByText(/Kinfolio/)
    .first()
    .waitFor();

  const size = await app.locator('body').evaluate(() => [innerWidth, innerHeight]);
  assert.deepEqual(size, [390, 844]);
});
