import { randomBytes } from 'node:crypto';

import { createConfirmedVault } from '../../../../dev/sample/createConfirmedVault';
import {
  addRecordWithFile,
  BACKUP_DIRECTORY,
  createBackupBytes,
  listTitles,
  NEW_PINS,
  readBackupBytes,
  readRecordFile,
  restoreWithCode,
  restoreWithPin,
  wipeTestVault,
} from '../../../../tests/support/backups';
import { MEMBER_VALUES } from '../../../../tests/support/createFamilyVault';
import { createTestVault, reopenTestVault } from '../../../../tests/support/createTestVault';
import { createProfile, deleteProfile } from '../../profiles/manageProfiles';
import { openProfile } from '../../profiles/openProfile';
import { listProfiles } from '../../profiles/profile';
import { writeFileBytes } from '../../storage/files';
import { lockVault } from '../../vault/vault';
import { setBackupLocation } from '../backupLocation';
import { readBackupStatus } from '../backupStatus';
import { listAllLocalBackups, listLocalBackups, readLocalBackup } from '../localBackups';
import { createManualBackup, runDueBackups } from '../runBackups';
import { prepareRestore } from './prepareRestore';
import { restoreBackup } from './restoreBackup';
import { createEditedVault } from './testing/createEditedVault';

async function restoreKeptBackup(session, code = null) {
  const { services } = session.vault;
  const kept = (await listAllLocalBackups(services)).find(({ kind }) => kind === 'kept');
  const archive = await readLocalBackup(services, kept);
  const plan = await prepareRestore(services, { archive, session, code });
  return restoreBackup(services, plan, code && NEW_PINS);
}

describe('over the unlocked vault', () => {
  test('the PIN restores the backup and stays the PIN', async () => {
    const { services, session, bytes } = await createEditedVault();

    await restoreWithPin(session, bytes);

    expect(listTitles(await reopenTestVault(services))).toEqual(['Old']);
  });

  test('the replaced vault outlives 7 later backups, and restores', async () => {
    const { session, bytes } = await createEditedVault();
    const restored = await restoreWithPin(session, bytes);
    for (let index = 0; index < 8; index++) await createManualBackup(restored.vault);

    expect(listTitles(await restoreKeptBackup(restored))).toEqual(['New', 'Old']);
  });

  test('a different vault that is replaced restores with its own code', async () => {
    const { bytes, recoveryCode } = await createEditedVault();
    const replaced = await createTestVault({ records: [{ title: 'Mine' }] });

    const restored = await restoreWithCode(
      replaced.services,
      bytes,
      recoveryCode,
      replaced.session,
    );

    expect(listTitles(await restoreKeptBackup(restored, replaced.recoveryCode))).toEqual(['Mine']);
  });

  test('a profile that was deleted after the backup comes back', async () => {
    const { session, vault } = await createTestVault();
    const partnerId = await createProfile(session, MEMBER_VALUES);
    const bytes = await createBackupBytes(vault);
    await deleteProfile(session, partnerId);

    const restored = await restoreWithPin(session, bytes);

    expect(listProfiles(restored.vault).map(({ name }) => name)).toEqual(['Maya', 'Ravi']);
  });

  test('the location stays, and its newer copy is not replaced', async () => {
    const { services, session, vault, bytes } = await createEditedVault();
    await setBackupLocation(vault, BACKUP_DIRECTORY);

    const restored = await restoreWithPin(session, bytes);
    await runDueBackups(restored.vault, { includesOutsideCopy: true });

    expect((await readBackupStatus(restored.vault)).location.name).toBe('Documents');
    expect(services.externalStorage.files.size).toBe(2);
  });

  test('a member is refused', async () => {
    const { session, vault, bytes } = await createEditedVault();
    const member = (await openProfile(vault, await createProfile(session, MEMBER_VALUES))).session;

    await expect(restoreWithPin(member, bytes)).rejects.toMatchObject({ code: 'permissionDenied' });
  });
});

describe('over a locked vault', () => {
  test('the same vault is kept with the edits that no backup had', async () => {
    const { services, vault, bytes, recoveryCode } = await createEditedVault();
    await lockVault(vault);

    const restored = await restoreWithCode(services, bytes, recoveryCode);

    expect(listTitles(await restoreKeptBackup(restored))).toEqual(['New', 'Old']);
  });

  test('the plan says how many changes of a different vault would be lost', async () => {
    const { services, vault } = await createEditedVault();
    await lockVault(vault);
    const { bytes, recoveryCode: code } = await createEditedVault();
    const archive = await readBackupBytes(services.crypto, bytes);

    const plan = await prepareRestore(services, { archive, session: null, code });

    expect(plan).toMatchObject({ keepsLiveVault: false, liveVault: { unsavedChangeCount: 1 } });
  });

  test('a database that no longer opens is replaced', async () => {
    const { services, vault, bytes, recoveryCode } = await createEditedVault();
    await lockVault(vault);
    await writeFileBytes(services.fileSystem, `${vault.directory}/vault.db`, randomBytes(8192));

    expect(listTitles(await restoreWithCode(services, bytes, recoveryCode))).toEqual(['Old']);
  });
});

describe('after a wipe', () => {
  test('the old vault’s backup survives a new vault’s backups, and restores', async () => {
    const { services, session, vault, recoveryCode: code } = await createTestVault();
    const { recordId } = await addRecordWithFile(session, Uint8Array.of(7));
    await createManualBackup(vault);
    await wipeTestVault(vault);
    const newSession = (await createConfirmedVault(services)).session;
    for (let index = 0; index < 8; index++) await createManualBackup(newSession.vault);
    const [oldBackup] = await listLocalBackups(services, vault.vaultId);
    const archive = await readLocalBackup(services, oldBackup);

    const plan = await prepareRestore(services, { archive, session: newSession, code });
    const restored = await restoreBackup(services, plan, NEW_PINS);

    expect(await readRecordFile(restored, recordId)).toBe('07');
  });

  test('restoring an older backup keeps the newest from being rewritten', async () => {
    const { services, vault, bytes, recoveryCode } = await createEditedVault();
    await runDueBackups(vault, { includesOutsideCopy: false });
    await wipeTestVault(vault);

    const restored = await restoreWithCode(services, bytes, recoveryCode);
    await runDueBackups(restored.vault, { includesOutsideCopy: false });

    expect(listTitles(await restoreKeptBackup(restored))).toEqual(['New', 'Old']);
  });
});
