import {
  createJoinedDevice,
  createPairedVaults,
  syncVaults,
} from '../../../tests/support/createPairedVaults';
import { createTestVault } from '../../../tests/support/createTestVault';
import { findDevice, removeDevice, renameDevice } from './devices';
import { readLastSync } from './syncResults';
import { createMemberProfile } from './testing/syncTestSupport';

test('carries a new name to the renamed device', async () => {
  const { first, second } = await createPairedVaults();
  await renameDevice(first.session, second.vault.deviceId, ' Kitchen tablet ');
  await syncVaults(first.vault, second.vault);
  expect(findDevice(second.vault, second.vault.deviceId)?.name).toBe('Kitchen tablet');
});

test.each([
  [' ', 'deviceNameMissing'],
  ['n'.repeat(61), 'deviceNameTooLong'],
])('refuses the name %j', async (name, code) => {
  const { first, second } = await createPairedVaults();
  await expect(renameDevice(first.session, second.vault.deviceId, name)).rejects.toMatchObject({
    code,
  });
});

test('lets only the owner rename or remove a device', async () => {
  const owner = await createTestVault();
  const { session } = await createJoinedDevice(owner, {
    profileId: await createMemberProfile(owner.session),
  });
  const expectedError = { code: 'permissionDenied' };
  await expect(renameDevice(session, owner.vault.deviceId, 'Mine')).rejects.toMatchObject(
    expectedError,
  );
  await expect(removeDevice(session, owner.vault.deviceId)).rejects.toMatchObject(expectedError);
});

test('stops counting a removed device as the last sync', async () => {
  const { first, second } = await createPairedVaults();
  await removeDevice(first.session, second.vault.deviceId);
  expect(await readLastSync(first.vault)).toBeNull();
});
