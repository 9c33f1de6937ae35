import { readBackupArchive } from '../../src/core/backup/archive';
import { prepareRestore } from '../../src/core/backup/restore/prepareRestore';
import { restoreBackup } from '../../src/core/backup/restore/restoreBackup';
import { createBackupBytes } from '../../src/core/backup/testing/backupFiles';
import { createMemorySource } from '../../src/core/crypto/chunkedEncryption';
import { listSummaries } from '../../src/core/records/readRecords';
import { createFamilyVault, MEMBER_PIN, openTestProfile } from '../support/createFamilyVault';
import { createTestServices } from '../support/createTestServices';
import { reopenTestVault } from '../support/createTestVault';

const NEW_PINS = { pin: '918273', ownerPin: '564738' };

/** The backup is made while only the member's profile is open. */
async function restoreOnNewDevice() {
  const family = await createFamilyVault();
  await family.openMember();
  const source = createMemorySource(await createBackupBytes(family.vault));
  const services = createTestServices();
  const archive = await readBackupArchive(services.crypto, source);
  const request = { archive, session: null, code: family.recoveryCode };
  const session = await restoreBackup(services, await prepareRestore(services, request), NEW_PINS);
  return { services, session, memberId: family.memberId };
}

function listTitles(session) {
  return listSummaries(session, 'family').map(({ title }) => title);
}

test('the recovery code alone restores every PIN-protected profile', async () => {
  const { session } = await restoreOnNewDevice();
  expect(listTitles(session)).toEqual(['Mortgage', 'Car loan']);
});

test('the restored vault opens with the new PINs after the next lock', async () => {
  const { services } = await restoreOnNewDevice();
  const pins = { pin: NEW_PINS.pin, profilePin: NEW_PINS.ownerPin };
  expect(listTitles(await reopenTestVault(services, pins))).toEqual(['Mortgage', 'Car loan']);
});

test('a member keeps their PIN after the restore', async () => {
  const { session, memberId } = await restoreOnNewDevice();
  const member = await openTestProfile(session.vault, memberId, MEMBER_PIN);
  expect(listTitles(member)).toEqual(['Car loan']);
});
