import { createTestServices } from '../../tests/support/createTestServices';
import { readDeviceSettings } from '../core/vault/deviceSettings';
import { updateDeviceSettings } from './deviceSettingsSlice';
import { createRuntime } from './runtime';
import { createStore } from './store';

test('overlapping updates are both stored', async () => {
  const services = createTestServices();
  const store = createStore(createRuntime(services));

  await Promise.all([
    store.dispatch(updateDeviceSettings({ appearance: 'dark' })),
    store.dispatch(updateDeviceSettings({ hasRequestedNotifications: true })),
  ]);

  expect(await readDeviceSettings(services.settingsStore)).toMatchObject({
    appearance: 'dark',
    hasRequestedNotifications: true,
  });
});
