import { screen } from '@testing-library/react-native';

import { createManualBackup } from '../../src/core/backup/runBackups';
import { HOUR_MS } from '../../src/core/durations';
import { openTab, pressButton } from '../support/appActions';
import { createTestVault } from '../support/createTestVault';
import { launchAndUnlockApp } from '../support/renderApp';

test('acceptance 10: opening 25 hours after the last backup makes one, and 7 are listed', async () => {
  const { services, vault } = await createTestVault({ records: [{}] });
  for (let index = 0; index < 7; index++) await createManualBackup(vault);
  services.clock.advanceTime(25 * HOUR_MS);

  await launchAndUnlockApp(services);
  await screen.findByText('Backed up just now');
  await openTab('Safety');
  await pressButton(/^Backup and export/);

  expect(await screen.findByRole('button', { name: /^Today at/ })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Yesterday at/ })).toHaveLength(6);
});
