import {
  addRecord,
  createBackupBytes,
  listTitles,
  openBackupBytes,
  replaceKit,
  restoreWithCode,
  restoreWithPin,
  wipeTestVault,
} from '../../../../tests/support/backups';
import { MEMBER_VALUES } from '../../../../tests/support/createFamilyVault';
import { createPairedVaults } from '../../../../tests/support/createPairedVaults';
import { createTestVault, reopenTestVault } from '../../../../tests/support/createTestVault';
import { createProfile, setProfilePin } from '../../profiles/manageProfiles';
import { openProfile } from '../../profiles/openProfile';
import { getFieldValues } from '../../storage/entity';
import { readLocalSecret, writeLocalSecret } from '../../storage/localData';
import { readCollection } from '../../storage/readEntities';
import { writeEntities } from '../../storage/writeEntities';
import { listPeerDevices } from '../../sync/devices';
import { getCurrentKitId, readPendingKit } from '../../vault/emergencyKit';
import { checkRecoveryCode } from '../../vault/recoverVault';
import { lockVault } from '../../vault/vault';
import { getVaultSettings } from '../../vault/vaultSettings';

const WRONG_CODE = { code: 'wrongRecoveryCode' };

/** `oldBytes` is a backup under the replaced kit, and `newBytes` one under its successor. */
async function createVaultWithReplacedKit() {
  const context = await createTestVault({ records: [{ title: 'Old' }] });
  const oldBytes = await createBackupBytes(context.vault);
  context.services.clock.advanceTime(1000);
  const newKit = await replaceKit(context.session);
  await addRecord(context.session, 'New');
  const newBytes = await createBackupBytes(context.vault);
  return { ...context, oldCode: context.recoveryCode, newKit, oldBytes, newBytes };
}

async function listWorkingCodes({ vault }, codes) {
  await lockVault(vault);
  const workingCodes = [];
  for (const code of codes) {
    await checkRecoveryCode(vault.services, code).then(
      () => workingCodes.push(code),
      (error) => expect(error).toMatchObject(WRONG_CODE),
    );
  }
  return workingCodes;
}

describe('a replaced code', () => {
  test('does not open a newer backup', async () => {
    const { services, newBytes, oldCode } = await createVaultWithReplacedKit();

    await expect(openBackupBytes(services.crypto, newBytes, oldCode)).rejects.toMatchObject(
      WRONG_CODE,
    );
  });

  test('stays invalid after the PIN restores one of its backups', async () => {
    const { session, oldBytes, oldCode, newKit } = await createVaultWithReplacedKit();

    const restored = await restoreWithPin(session, oldBytes);

    expect(listTitles(restored)).toEqual(['Old']);
    expect(getVaultSettings(restored.vault).confirmedKit.kitId).toBe(newKit.kitId);
    expect(await listWorkingCodes(restored, [oldCode, newKit.code])).toEqual([newKit.code]);
  });

  test('stays invalid after the owner restores with it', async () => {
    const { services, session, oldBytes, oldCode, newKit } = await createVaultWithReplacedKit();

    const restored = await restoreWithCode(services, oldBytes, oldCode, session);

    expect(await listWorkingCodes(restored, [oldCode, newKit.code])).toEqual([newKit.code]);
  });

  test('stays invalid after a restore in read-only mode', async () => {
    const { services, oldBytes, newKit } = await createVaultWithReplacedKit();
    services.device.isRooted = true;

    const restored = await restoreWithPin(await reopenTestVault(services), oldBytes);

    expect(getCurrentKitId(restored.vault)).toBe(newKit.kitId);
  });

  test('cannot restore over the locked vault, which would hand over its current keys', async () => {
    const { services, vault, oldBytes, oldCode, newKit } = await createVaultWithReplacedKit();
    await lockVault(vault);

    await expect(restoreWithCode(services, oldBytes, oldCode)).rejects.toMatchObject({
      code: 'recoveryCodeReplaced',
      details: { kitId: newKit.kitId },
    });
  });

  test('restores its own backup after a wipe, under a new kit', async () => {
    const { services, vault, oldBytes, oldCode } = await createVaultWithReplacedKit();
    await wipeTestVault(vault);

    const restored = await restoreWithCode(services, oldBytes, oldCode);

    const { code } = await readPendingKit(restored);
    expect(getVaultSettings(restored.vault).confirmedKit).toBeUndefined();
    expect(await listWorkingCodes(restored, [oldCode, code])).toEqual([code]);
  });
});

describe.each([
  ['locked', lockVault],
  ['wiped', wipeTestVault],
])('when the vault is %s', (_name, closeVault) => {
  test('the current code restores a backup of the replaced kit, and stays current', async () => {
    const { services, vault, oldBytes, oldCode, newKit } = await createVaultWithReplacedKit();
    await closeVault(vault);

    const restored = await restoreWithCode(services, oldBytes, newKit.code);

    expect(listTitles(restored)).toEqual(['Old']);
    expect(await listWorkingCodes(restored, [oldCode, newKit.code])).toEqual([newKit.code]);
  });

  test('a device that was removed after the backup stays removed', async () => {
    const { first, second } = await createPairedVaults();
    const { services, vault, recoveryCode } = first;
    const bytes = await createBackupBytes(vault);
    const removal = { id: second.vault.deviceId, values: { removedAt: 1 } };
    await vault.database.runTransaction((transaction) =>
      writeEntities(transaction, vault.log, 'device', [removal]),
    );
    await createBackupBytes(vault);
    await closeVault(vault);

    const restored = await restoreWithCode(services, bytes, recoveryCode);

    expect(restored.vault.log.index.getCollection('device').get(removal.id).removedAt).toBe(1);
  });
});

test('a profile PIN that was replaced after the backup does not come back', async () => {
  const { session, vault } = await createTestVault();
  await setProfilePin(session, session.profileId, '111111');
  const partnerId = await createProfile(session, MEMBER_VALUES, '222222');
  const bytes = await createBackupBytes(vault);
  await setProfilePin(session, partnerId, '333333');

  const restored = await restoreWithPin(session, bytes);

  expect((await openProfile(restored.vault, partnerId, '222222')).status).toBe('wrongPin');
  expect((await openProfile(restored.vault, partnerId, '333333')).status).toBe('opened');
});

test('revoked and closed shares stay so', async () => {
  const { session, vault } = await createTestVault();
  const bytes = await createBackupBytes(vault);
  await vault.database.runTransaction(async (transaction) => {
    await writeEntities(transaction, vault.log, 'revocation', [{ id: 'a', values: { at: 1 } }]);
    await writeLocalSecret(transaction, vault.log, 'closedShares', ['b']);
  });

  const { database, log } = (await restoreWithPin(session, bytes)).vault;

  const revocations = await readCollection(database, log, 'revocation');
  expect(getFieldValues(revocations.get('a'))).toEqual({ at: 1 });
  expect(await readLocalSecret(database, log, 'closedShares')).toEqual(['b']);
});

test('the restored device does not list its previous deviceId as a paired device', async () => {
  const { first, second } = await createPairedVaults();

  const restored = await restoreWithPin(first.session, await createBackupBytes(first.vault));

  expect(listPeerDevices(restored.vault).map(({ id }) => id)).toEqual([second.vault.deviceId]);
});
