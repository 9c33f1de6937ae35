import { randomBytes } from 'node:crypto';

import {
  addRecord,
  addRecordWithFile,
  createBackupBytes,
  listTitles,
  NEW_PINS,
  readRecordFile,
  restoreWithCode,
  restoreWithPin,
} from '../../../../tests/support/backups';
import { MEMBER_VALUES } from '../../../../tests/support/createFamilyVault';
import { createTestServices } from '../../../../tests/support/createTestServices';
import { createTestVault, reopenTestVault } from '../../../../tests/support/createTestVault';
import { createProfile, setProfilePin } from '../../profiles/manageProfiles';
import { openProfile } from '../../profiles/openProfile';
import { getProfileLog } from '../../profiles/session';
import { patchRecord, purgeRecords } from '../../records/recordStore';
import { listSavedAttachments } from '../../storage/attachmentTable';
import { readHistory } from '../../storage/readEntities';
import { createManualBackup } from '../runBackups';
import { createEditedVault } from './testing/createEditedVault';

test('a record’s PDF has identical bytes', async () => {
  const { session, vault, recoveryCode } = await createTestVault();
  const pdf = randomBytes(1_100_000);
  const { recordId } = await addRecordWithFile(session, pdf);
  const bytes = await createBackupBytes(vault);

  const restored = await restoreWithCode(createTestServices(), bytes, recoveryCode);

  expect(await readRecordFile(restored, recordId)).toBe(pdf.toString('hex'));
});

test('the history is restored', async () => {
  const { session, vault, recoveryCode, recordIds } = await createTestVault({ records: [{}] });
  await patchRecord(session, recordIds[0], { title: 'Renamed' });
  const bytes = await createBackupBytes(vault);

  const restored = await restoreWithCode(createTestServices(), bytes, recoveryCode);

  const history = await readHistory(restored.vault.database, getProfileLog(restored), recordIds[0]);
  expect(history).toHaveLength(2);
});

test('the vault gets a new deviceId', async () => {
  const { vault, bytes, recoveryCode } = await createEditedVault();

  const restored = await restoreWithCode(createTestServices(), bytes, recoveryCode);

  expect(restored.vault.deviceId).not.toBe(vault.deviceId);
});

test('the file of a record that was deleted for good is not awaited from sync', async () => {
  const { session, vault, recoveryCode } = await createTestVault();
  await purgeRecords(session, [(await addRecordWithFile(session, Uint8Array.of(1))).recordId]);
  const bytes = await createBackupBytes(vault);

  const restored = await restoreWithCode(createTestServices(), bytes, recoveryCode);

  expect(await listSavedAttachments(restored.vault.database)).toEqual([]);
});

test('the code opens profiles that have PINs, and replaces only the owner’s', async () => {
  const { session, vault, recoveryCode } = await createTestVault();
  await setProfilePin(session, session.profileId, '111111');
  const partnerId = await createProfile(session, MEMBER_VALUES, '222222');
  await addRecord((await openProfile(vault, partnerId, '222222')).session, 'Pension');
  const services = createTestServices();

  await restoreWithCode(services, await createBackupBytes(vault), recoveryCode);

  const pins = { pin: NEW_PINS.pin, profilePin: NEW_PINS.ownerPin };
  const owner = await reopenTestVault(services, pins);
  expect(listTitles(owner)).toEqual(['Pension']);
  expect((await openProfile(owner.vault, partnerId, '222222')).status).toBe('opened');
});

test('the right PIN does not open the backup', async () => {
  const { bytes } = await createEditedVault();
  const phoneWithSamePin = await createTestVault();

  await expect(restoreWithPin(phoneWithSamePin.session, bytes)).rejects.toMatchObject({
    code: 'recoveryCodeRequired',
  });
});

test('read-only mode restores and backs up', async () => {
  const { bytes, recoveryCode } = await createEditedVault();
  const services = createTestServices();
  services.device.isRooted = true;

  const restored = await restoreWithCode(services, bytes, recoveryCode);
  await createManualBackup(restored.vault);

  expect(listTitles(restored)).toEqual(['Old']);
  await expect(addRecord(restored, 'Edit')).rejects.toMatchObject({ code: 'readOnly' });
});
