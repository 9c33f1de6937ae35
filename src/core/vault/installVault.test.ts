import { TEST_PIN } from '../../../dev/testPin';
import { createTestServices } from '../../../tests/support/createTestServices';
import { installVault } from './installVault';
import { createLockedVault } from './testing/lockedVault';
import { lockVault } from './vault';
import { inspectVault } from './vaultStatus';
import { wipeVault } from './wipeVault';

function installTestVault(services, populateVault) {
  const masterKey = services.crypto.getRandomBytes(32);
  return installVault(services, { vaultId: 'id', masterKey, pin: TEST_PIN, populateVault });
}

test('the clean-up after a lock waits for a running installation', async () => {
  const services = createTestServices();
  let inspection;
  await installTestVault(services, async () => {
    inspection = inspectVault(services);
  });
  expect(await inspection).toEqual({ state: 'locked', failedAttemptCount: 0 });
});

test('a failed installation zeroes its keys', async () => {
  let keys;
  const installation = installTestVault(createTestServices(), async ({ log, pinWrapKey }) => {
    keys = [log.key, pinWrapKey];
    throw new Error('populateVault failed');
  });
  await expect(installation).rejects.toThrow('populateVault failed');
  expect(keys.flatMap((key) => [...key])).toEqual(Array(64).fill(0));
});

test.each(['wipe', 'discard'])('an unfinished %s does not delete a later vault', async (kind) => {
  const services = await createLockedVault();
  jest
    .spyOn(services.notifier, 'cancelAllNotifications')
    .mockRejectedValueOnce(new Error('failed'));
  await expect(wipeVault(services, kind)).rejects.toThrow('failed');
  await lockVault(await installTestVault(services, async () => undefined));
  expect(await inspectVault(services)).toEqual({ state: 'locked', failedAttemptCount: 0 });
});
