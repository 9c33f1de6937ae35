import { createTestVault, reopenTestVault } from '../../../tests/support/createTestVault';
import { generateRecoveryCode } from '../crypto/recoveryCode';
import { setProfilePin } from '../profiles/manageProfiles';
import { listSummaries } from '../records/readRecords';
import { checkRecoveryCode, recoverVault } from './recoverVault';
import { lockVault } from './vault';
import { inspectVault } from './vaultStatus';

const NEW_PINS = { pin: '918273', ownerPin: null };

test('the code opens the live vault, and the new PIN works afterwards', async () => {
  const { services, vault, recoveryCode } = await createTestVault({ records: [{}] });
  await lockVault(vault);
  await recoverVault(services, recoveryCode, NEW_PINS);
  expect(listSummaries(await reopenTestVault(services, NEW_PINS), 'profile')).toHaveLength(1);
});

test('a wrong code does not count towards a wipe', async () => {
  const { services, vault } = await createTestVault();
  await lockVault(vault);
  await expect(
    checkRecoveryCode(services, generateRecoveryCode(services.crypto)),
  ).rejects.toMatchObject({
    code: 'wrongRecoveryCode',
  });
  expect(await inspectVault(services)).toEqual({ state: 'locked', failedAttemptCount: 0 });
});

test('a database that lost its keystore is recovered under a new device id', async () => {
  const { services, vault, recoveryCode } = await createTestVault({ records: [{}] });
  await lockVault(vault);
  services.keystore.clearItems();
  const session = await recoverVault(services, recoveryCode, NEW_PINS);
  expect(listSummaries(session, 'profile')).toHaveLength(1);
  expect(session.vault.deviceId).not.toBe(vault.deviceId);
});

test('recovery replaces the profile PIN of the owner', async () => {
  const { services, vault, session, recoveryCode } = await createTestVault();
  await setProfilePin(session, session.profileId, '111222');
  await lockVault(vault);
  await recoverVault(services, recoveryCode, { pin: '918273', ownerPin: '333444' });
  const reopened = await reopenTestVault(services, { pin: '918273', profilePin: '333444' });
  expect(reopened.isOwner).toBe(true);
});
