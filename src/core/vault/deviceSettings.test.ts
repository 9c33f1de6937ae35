import { createTestServices } from '../../../tests/support/createTestServices';
import { DEFAULT_DEVICE_SETTINGS, readDeviceSettings } from './deviceSettings';

test('truncated settings read as the defaults', async () => {
  const { settingsStore } = createTestServices();
  await settingsStore.setItem('deviceSettings', '{"autoLockSeconds":9');
  expect(await readDeviceSettings(settingsStore)).toEqual(DEFAULT_DEVICE_SETTINGS);
});
