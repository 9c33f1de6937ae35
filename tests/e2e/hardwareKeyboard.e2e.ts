import assert from 'node:assert/strict';

import { TEST_PIN } from '../../dev/testPin';
import { MINUTE_MS } from '../../src/core/durations';
import type { DeviceDriver } from '../../tools/browser/DeviceDriver';
import { testInPreview } from './testInPreview';

function waitForFocus(device: DeviceDriver, label: string): Promise<void> {
  return device.getField(label).and(device.page.locator(':focus')).waitFor();
}

testInPreview('typed digits and Backspace unlock the vault', async ({ openDevice }) => {
  const device = await openDevice({ vault: 'sample', isLocked: true });
  await waitForFocus(device, 'PIN');

  await device.page.keyboard.type('9');
  await device.page.keyboard.press('Backspace');
  await device.page.keyboard.type(TEST_PIN);

  await device.getByRole('tab', 'Home').waitFor();
});

testInPreview('the PIN sheet takes typed digits without a click', async ({ openDevice }) => {
  const device = await openDevice({ vault: 'sample' });
  await device.pressButton('Reveal');
  await waitForFocus(device, 'PIN');

  await device.page.keyboard.type(TEST_PIN);

  await device.getByRole('img', /^Net worth trend/).waitFor();
});

testInPreview('Return moves to the next field of a form', async ({ openDevice }) => {
  const device = await openDevice({ vault: 'empty' });
  await device.pressButton('Add record');
  await device.pressButton('Bank account');
  await device.fillField('Title', 'Everyday account');

  await device.page.keyboard.press('Enter');

  await waitForFocus(device, 'Balance');
});

testInPreview('Return in the last field saves the form', async ({ openDevice }) => {
  const device = await openDevice({ vault: 'sample' });
  await device.pressButton('Settings');
  await device.pressText('Rate source');
  await device.fillField('Web address', 'https://rates.example.com/{base}');

  await device.page.keyboard.press('Enter');

  await device.waitForText(/rates\.example\.com/);
});

testInPreview('Tab draws a focus ring on the next control', async ({ openDevice }) => {
  const device = await openDevice();
  await device.waitForText('Create my vault');

  await device.page.keyboard.press('Tab');

  const outlineStyle = await device
    .getByRole('button', 'Create my vault')
    .evaluate((button) => getComputedStyle(button).outlineStyle);
  assert.equal(outlineStyle, 'auto');
});

testInPreview('Escape closes a sheet whose input has the focus', async ({ openDevice }) => {
  const device = await openDevice({ vault: 'sample' });
  await device.pressButton('Reveal');
  await waitForFocus(device, 'PIN');

  await device.page.keyboard.press('Escape');

  await device.getByRole('dialog').waitFor({ state: 'detached' });
  await device.getByRole('button', 'Reveal').waitFor();
});

testInPreview('Tab never reaches a control behind a sheet', async ({ openDevice }) => {
  const device = await openDevice({ vault: 'empty' });
  await device.pressButton('Add first record');
  await device.pressButton('Bank account');
  await device.fillField('Title', 'Everyday account');
  await device.pressButton('Close');
  await device.waitForText('Keep editing');

  const focusedNames = new Set<string | null>();
  for (let pressCount = 0; pressCount < 10; pressCount++) {
    await device.page.keyboard.press('Tab');
    for (const control of await device.page.locator(':is(button, input, textarea):focus').all()) {
      focusedNames.add((await control.getAttribute('aria-label')) ?? (await control.textContent()));
    }
  }

  assert.deepEqual([...focusedNames].sort(), ['Discard', 'Dismiss', 'Keep editing']);
});

testInPreview('a window left open locks after five idle minutes', async ({ openDevice }) => {
  const device = await openDevice({ vault: 'sample' });

  await device.controls.moveClock(5 * MINUTE_MS);

  await waitForFocus(device, 'PIN');
});

testInPreview('a control pressed by keyboard restarts the idle timeout', async ({ openDevice }) => {
  const device = await openDevice({ vault: 'sample' });
  await device.controls.moveClock(4 * MINUTE_MS);
  await device.getByRole('button', 'Reveal').press('Enter');

  await device.controls.moveClock(4 * MINUTE_MS);
  await device.enterPin(TEST_PIN);

  await device.getByRole('img', /^Net worth trend/).waitFor();
});
