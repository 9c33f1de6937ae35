import { act, screen, waitFor } from '@testing-library/react-native';

import { advanceTime } from '../../../tests/support/appActions';
import { createTestVault, reopenTestVault } from '../../../tests/support/createTestVault';
import { launchAndUnlockApp, renderUnlockedApp } from '../../../tests/support/renderApp';
import { readSnapshots } from '../../core/money/snapshots';
import { getProfileLog } from '../../core/profiles/session';
import { DEFAULT_DEVICE_SETTINGS, writeDeviceSettings } from '../../core/vault/deviceSettings';

test('opening the vault refreshes the rates once', async () => {
  const { services } = await renderUnlockedApp();
  await waitFor(() => expect(services.rateSource.requests).toHaveLength(1));
});

test('nothing is requested while refresh is off', async () => {
  const { services } = await createTestVault();
  await writeDeviceSettings(services.settingsStore, {
    ...DEFAULT_DEVICE_SETTINGS,
    isRateRefreshEnabled: false,
  });
  await launchAndUnlockApp(services);
  await advanceTime(services, 10_000);
  expect(services.rateSource.requests).toEqual([]);
});

test('a session that locks at once still stores the day’s snapshot', async () => {
  const { services } = await renderUnlockedApp({ records: [{ value: '100' }] });
  await act(async () => services.appLifecycle.turnScreenOff());
  await screen.findByRole('button', { name: '1' });

  const session = await reopenTestVault(services);
  const snapshots = await readSnapshots(
    session.vault.database,
    getProfileLog(session),
    '2027-03-15',
  );
  expect(snapshots).toMatchObject([{ totals: { subtotals: { USD: '100' } } }]);
});
