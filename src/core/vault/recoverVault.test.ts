import { openOwnerSession } from '../../../dev/sample/openOwnerSession';
import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestVault, reopenTestVault } from '../../../tests/support/createTestVault';
import { generateRecoveryCode, splitRecoveryCode } from '../crypto/recoveryCode';
import { setProfilePin } from '../profiles/manageProfiles';
import { listSummaries } from '../records/readRecords';
import { createVault } from './createVault';
import { beginKitReplacement, confirmKit, readPendingKit } from './emergencyKit';
import { checkRecoveryCode, recoverVault } from './recoverVault';
import { lockVault } from './vault';
import { inspectVault } from './vaultStatus';

const NEW_PINS = { pin: '918273', ownerPin: null };
const NEW_VAULT = {
  pin: '135790',
  ownerName: 'Maya',
  ownerColor: '#5873E8',
  preferredCurrency: 'EUR',
};

const getCheckGroups = ({ code, checkGroupIndexes }) =>
  checkGroupIndexes.map((index) => splitRecoveryCode(code)[index]);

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

test('a vault is never created over an existing one', async () => {
  const { services, vault } = await createTestVault();
  await lockVault(vault);
  services.keystore.clearItems();
  await expect(createVault(services, NEW_VAULT)).rejects.toMatchObject({ code: 'vaultExists' });
});

test('a rooted device cannot create a vault', async () => {
  const services = createTestServices();
  services.device.isRooted = true;
  await expect(createVault(services, NEW_VAULT)).rejects.toMatchObject({ code: 'readOnly' });
});

test('an unconfirmed code is shown again after a restart', async () => {
  const services = createTestServices();
  const kit = await readPendingKit(await createVault(services, NEW_VAULT));
  await services.restartProcess();
  expect(await readPendingKit(await openOwnerSession(services, NEW_VAULT))).toEqual(kit);
});

test('confirming erases the code', async () => {
  const session = await createVault(createTestServices(), NEW_VAULT);
  await confirmKit(session, getCheckGroups(await readPendingKit(session)));
  expect(await readPendingKit(session)).toBeNull();
});

test('confirming names the group that was typed wrongly', async () => {
  const session = await createVault(createTestServices(), NEW_VAULT);
  const kit = await readPendingKit(session);
  await expect(confirmKit(session, [getCheckGroups(kit)[0], 'UUUUU'])).rejects.toMatchObject({
    details: { groupNumber: kit.checkGroupIndexes[1] + 1 },
  });
});

test('the old code works until its replacement is confirmed', async () => {
  const { services, vault, session, recoveryCode } = await createTestVault();
  await beginKitReplacement(session);
  await lockVault(vault);
  expect(await checkRecoveryCode(services, recoveryCode)).toEqual({ hasOwnerPin: false });
});

test('only the new code works once its replacement is confirmed', async () => {
  const { services, vault, session, recoveryCode } = await createTestVault();
  const kit = await beginKitReplacement(session);
  await confirmKit(session, getCheckGroups(kit));
  await lockVault(vault);
  expect(await checkRecoveryCode(services, kit.code)).toEqual({ hasOwnerPin: false });
  await expect(checkRecoveryCode(services, recoveryCode)).rejects.toMatchObject({
    details: { kitId: kit.kitId },
  });
});
