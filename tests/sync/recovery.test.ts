import { pairDevices } from '../../dev/sample/pairDevices';
import { TEST_PIN } from '../../dev/testPin';
import { hasAttachmentFile } from '../../src/core/attachments/attachmentStore';
import { createBackupBytes, listTitles, replaceKit, restoreWithPin } from '../support/backups';
import { openRecoverySlot } from '../../src/core/crypto/keySlots';
import { setProfilePin } from '../../src/core/profiles/manageProfiles';
import { createRecord, patchRecord, purgeRecords } from '../../src/core/records/recordStore';
import { readSyncKey } from '../../src/core/sync/devices';
import {
  attachFile,
  createMemberProfile,
  restoreOnNewDevice,
} from '../../src/core/sync/testing/syncTestSupport';
import { getCurrentKitId } from '../../src/core/vault/emergencyKit';
import { recoverVault } from '../../src/core/vault/recoverVault';
import { getVaultSettings } from '../../src/core/vault/vaultSettings';
import { createJoinedDevice, createPairedVaults, syncVaults } from '../support/createPairedVaults';
import { createTestRecordValues, createTestVault } from '../support/createTestVault';

test('restores everything from a backup made where the owner’s profile is locked', async () => {
  const owner = await createTestVault({ records: [{ title: 'Before' }] });
  await setProfilePin(owner.session, owner.session.profileId, '135792');
  const member = await createJoinedDevice(owner, {
    profileId: await createMemberProfile(owner.session),
  });
  await createRecord(member.session, createTestRecordValues({ title: 'Ravi’s' }));
  await patchRecord(owner.session, owner.recordIds[0], { title: 'Maya’s' });
  const { id } = await attachFile(owner.session, owner.recordIds[0], new Uint8Array(100));
  await syncVaults(owner.vault, member.vault);

  const restored = await restoreOnNewDevice(
    member.services,
    await createBackupBytes(member.vault),
    owner.recoveryCode,
  );

  expect(listTitles(restored.session)).toEqual(['Maya’s', 'Ravi’s']);
  expect(await hasAttachmentFile(restored.vault, id)).toBe(true);
});

test('gives a device that was offline the replaced kit', async () => {
  const { first, second } = await createPairedVaults();
  const offline = await createJoinedDevice(second);
  const { code } = await replaceKit(first.session);

  await syncVaults(first.vault, second.vault);
  await syncVaults(offline.vault, second.vault);

  for (const { vault, services } of [first, second, offline]) {
    const slot = vault.keySlots.getSlot('recovery');
    await expect(openRecoverySlot(services.crypto, slot, code)).resolves.toBeDefined();
    await expect(openRecoverySlot(services.crypto, slot, first.recoveryCode)).rejects.toMatchObject(
      { code: 'wrongRecoveryCode' },
    );
  }
});

test('ends with one confirmed kit when two devices each replace it', async () => {
  const { first, second } = await createPairedVaults();
  first.services.clock.advanceTime(1_000);
  second.services.clock.advanceTime(2_000);
  await replaceKit(first.session);
  const { kitId } = await replaceKit(second.session);

  await syncVaults(first.vault, second.vault);

  for (const { vault } of [first, second]) {
    expect([getCurrentKitId(vault), getVaultSettings(vault).confirmedKit?.kitId]).toEqual([
      kitId,
      kitId,
    ]);
  }
});

test('merges a restored device that predates a permanent deletion and its own later edits', async () => {
  const { first, second, recordIds } = await createPairedVaults({
    records: [{ title: 'Purged' }, { title: 'Kept' }],
  });
  const backupBytes = await createBackupBytes(second.vault);
  await patchRecord(second.session, recordIds[1], { title: 'Edited after the backup' });
  await purgeRecords(first.session, [recordIds[0]]);
  await syncVaults(first.vault, second.vault);
  const restored = await restoreOnNewDevice(second.services, backupBytes, first.recoveryCode);
  await patchRecord(restored.session, recordIds[0], { title: 'Edited after the deletion' });
  await createRecord(restored.session, createTestRecordValues({ title: 'New' }));

  await pairDevices(first.session, restored.session);

  for (const { session } of [first, restored])
    expect(listTitles(session)).toEqual(['Edited after the backup', 'New']);
});

test('gives a device that restored over its own vault its newer changes back', async () => {
  const { first, second, recordIds } = await createPairedVaults({ records: [{ title: 'Old' }] });
  const backupBytes = await createBackupBytes(first.vault);
  await patchRecord(first.session, recordIds[0], { title: 'New' });
  await syncVaults(first.vault, second.vault);
  const restoredSession = await restoreWithPin(first.session, backupBytes);

  await pairDevices(restoredSession, second.session);

  expect(listTitles(restoredSession)).toEqual(['New']);
});

test('leaves a restored device without a sync key', async () => {
  const { first } = await createPairedVaults();
  const restored = await restoreOnNewDevice(
    first.services,
    await createBackupBytes(first.vault),
    first.recoveryCode,
  );
  expect(await readSyncKey(restored.vault)).toBeNull();
});

test('drops the sync key when the keystore is lost, since the database may be a copy', async () => {
  const { first } = await createPairedVaults();
  await first.services.restartProcess();
  await first.services.keystore.deleteItem('deviceSecret');

  const { vault } = await recoverVault(first.services, first.recoveryCode, {
    pin: TEST_PIN,
    ownerPin: null,
  });

  expect(await readSyncKey(vault)).toBeNull();
});
