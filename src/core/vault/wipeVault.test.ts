import { writeFileBytes } from '../storage/files';
import { createLockedVault, enterWrongPins } from './testing/lockedVault';

test('a wipe leaves no keystore item, setting, notification or vault file', async () => {
  const services = await createLockedVault({ usesBiometrics: true });
  await services.settingsStore.setItem('deviceSettings', '{}');
  const cancelAllNotifications = jest.spyOn(services.notifier, 'cancelAllNotifications');
  await enterWrongPins(services, 5);
  expect([...services.keystore.items.keys(), ...services.settingsStore.items.keys()]).toEqual([]);
  expect(cancelAllNotifications).toHaveBeenCalled();
  expect((await services.fileSystem.listDirectory('data')).map(({ name }) => name)).toEqual([
    'wipeNotice',
  ]);
});

test('a wipe keeps the in-app backups', async () => {
  const services = await createLockedVault();
  await writeFileBytes(services.fileSystem, 'data/backups/id/backup.tar', new Uint8Array(1));
  await enterWrongPins(services, 5);
  expect(await services.fileSystem.exists('data/backups/id/backup.tar')).toBe(true);
});
