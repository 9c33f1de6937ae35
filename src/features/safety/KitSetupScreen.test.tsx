import { screen } from '@testing-library/react-native';

import { TEST_PIN } from '../../../dev/testPin';
import { enterPin, pressButton } from '../../../tests/support/appActions';
import { createTestServices } from '../../../tests/support/createTestServices';
import { enterRecoveryCode, readDisplayedCode } from '../../../tests/support/kitActions';
import { renderApp } from '../../../tests/support/renderApp';
import { generateRecoveryCode } from '../../core/crypto/recoveryCode';
import { createVault } from '../../core/vault/createVault';

async function renderKitSetup({ ownerName = 'Maya', isRooted = false } = {}) {
  const services = createTestServices();
  await createVault(services, {
    pin: TEST_PIN,
    ownerName,
    ownerColor: '#5873E8',
    preferredCurrency: 'USD',
  });
  services.device.isRooted = isRooted;
  await renderApp(services);
  await enterPin();
  return { services, code: await readDisplayedCode() };
}

test('a restart before confirming shows the same code', async () => {
  const { services, code } = await renderKitSetup();

  await renderApp(services);
  await enterPin();

  expect(await readDisplayedCode()).toBe(code);
});

test('printing sends the code to the print sheet and asks for two groups', async () => {
  const { services, code } = await renderKitSetup();

  await pressButton('Print the kit');

  expect(await screen.findAllByLabelText(/^Group \d$/)).toHaveLength(2);
  expect(services.printer.printedHtml).toEqual([expect.stringContaining(code.slice(0, 5))]);
});

test('a profile named <img src=x> is printed as text', async () => {
  const { services } = await renderKitSetup({ ownerName: '<img src=x>' });

  await pressButton('Print the kit');
  await screen.findByText('Check your copy');

  expect(services.printer.printedHtml[0]).toContain('&lt;img src=x&gt;');
  expect(services.printer.printedHtml[0]).not.toContain('<img');
});

test('a failed print says so and keeps the code on screen', async () => {
  const { services, code } = await renderKitSetup();
  services.printer.outcome = 'failed';

  await pressButton('Print the kit');

  expect(await screen.findByText(/The kit wasn’t printed/)).toBeOnTheScreen();
  expect(await readDisplayedCode()).toBe(code);
});

test('the groups of another code are refused', async () => {
  const { services } = await renderKitSetup();

  await pressButton('I’ve written it down');
  await enterRecoveryCode(generateRecoveryCode(services.crypto));
  await pressButton('Confirm');

  expect(await screen.findByText(/^Group \d doesn’t match/)).toBeOnTheScreen();
});

test('choosing a folder after the kit is printed asks to write it on the kit', async () => {
  const { code } = await renderKitSetup();
  await pressButton('Print the kit');
  await enterRecoveryCode(code);
  await pressButton('Confirm');

  await pressButton('Choose a folder');

  expect(await screen.findByText(/Write this folder on your Emergency Kit/)).toBeOnTheScreen();
});

test('read-only mode, which cannot confirm the kit, continues to Home', async () => {
  await renderKitSetup({ isRooted: true });

  await pressButton('I’ve written it down');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
