import assert from 'node:assert/strict';

import { TEST_PIN } from '../../dev/testPin';
import { testInPreview } from './testInPreview';

testInPreview('the root page runs the app in a phone-sized frame', async ({ openPanelPage }) => {
  const page = await openPanelPage();
  const app = page.frameLocator('iframe[title="First device"]');

  await app.getByRole('button').first().waitFor();

  const windowSize = await app.locator('body').evaluate(() => [innerWidth, innerHeight]);
  assert.deepEqual(windowSize, [390, 844]);
});

testInPreview('a vault loaded from the panel survives a reload', async ({ openPanelPage }) => {
  const page = await openPanelPage();
  const app = page.frameLocator('iframe[title="First device"]');
  await page.getByRole('button', { name: 'Empty vault' }).click();
  await page.getByText('Recovery code of the loaded vault').waitFor();

  await page.reload();
  for (const digit of TEST_PIN) await app.getByRole('button', { name: digit, exact: true }).click();

  await app.getByRole('tab', { name: 'Home' }).waitFor();
});
