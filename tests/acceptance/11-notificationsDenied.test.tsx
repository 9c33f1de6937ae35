import { screen } from '@testing-library/react-native';

import { openTab, pressButton, typeInField } from '../support/appActions';
import { createTestVault } from '../support/createTestVault';
import { launchAndUnlockApp } from '../support/renderApp';

test('acceptance 11: with notifications denied, the timeline shows a due date and the banner', async () => {
  const { services } = await createTestVault();
  services.notifier.status = 'denied';
  await launchAndUnlockApp(services);

  await openTab('Reminders');
  await pressButton('Add a bill');
  await typeInField('Title', 'Water');
  await typeInField(/^(next )?due date$/i, '03/20/2027');
  await pressButton('Save');
  await screen.findByText('Mark paid');
  await pressButton('Back');

  expect((await screen.findAllByText('Payment · in 5 days'))[0]).toBeOnTheScreen();
  expect(await screen.findByText(/Notifications are off/)).toBeOnTheScreen();
});
