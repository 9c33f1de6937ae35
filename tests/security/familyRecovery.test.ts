import { createBackupBytes, listTitles, NEW_PINS, restoreWithCode } from '../support/backups';
import { createFamilyVault, MEMBER_PIN, openTestProfile } from '../support/createFamilyVault';
import { createTestServices } from '../support/createTestServices';
import { reopenTestVault } from '../support/createTestVault';

/** The backup is made while only the member's profile is open. */
async function restoreOnNewDevice() {
  const family = await createFamilyVault();
  await family.openMember();
  const bytes = await createBackupBytes(family.vault);
  const services = createTestServices();
  const session = await restoreWithCode(services, bytes, family.recoveryCode);
  return { services, session, memberId: family.memberId };
}

test('the recovery code alone restores every PIN-protected profile', async () => {
  const { session } = await restoreOnNewDevice();
  expect(listTitles(session)).toEqual(['Car loan', 'Mortgage']);
});

test('the restored vault opens with the new PINs after the next lock', async () => {
  const { services } = await restoreOnNewDevice();
  const pins = { pin: NEW_PINS.pin, profilePin: NEW_PINS.ownerPin };
  expect(listTitles(await reopenTestVault(services, pins))).toEqual(['Car loan', 'Mortgage']);
});

test('a member keeps their PIN after the restore', async () => {
  const { session, memberId } = await restoreOnNewDevice();
  const member = await openTestProfile(session.vault, memberId, MEMBER_PIN);
  expect(listTitles(member)).toEqual(['Car loan']);
});
