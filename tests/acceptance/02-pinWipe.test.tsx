import { screen } from '@testing-library/react-native';

import { enterPin } from '../support/appActions';
import { createTestVault } from '../support/createTestVault';
import { renderApp } from '../support/renderApp';

test('acceptance 2: five wrong PINs wipe the vault and onboarding appears', async () => {
  const { services } = await createTestVault({ records: [{}] });
  await renderApp(services);

  for (let attempt = 1; attempt <= 4; attempt++) {
    await enterPin('000000');
    await screen.findByText(`${attempt} of 5 tries used.`);
  }
  expect(screen.getByText(/One more wrong PIN erases the vault/)).toBeOnTheScreen();
  await enterPin('000000');

  expect(await screen.findByRole('button', { name: 'Create my vault' })).toBeOnTheScreen();
  expect(screen.getByText('The vault was erased')).toBeOnTheScreen();
  expect(await services.fileSystem.exists('data/vaults')).toBe(false);
});
