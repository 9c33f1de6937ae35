import { createFamilyVault } from '../../../tests/support/createFamilyVault';
import { endSession, getProfileLog, refreshProfileLogs } from './session';

/** The owner's session as it is when sync has just delivered the member's profile. */
async function createSessionWithoutMemberLog() {
  const family = await createFamilyVault();
  family.session.profileLogs.delete(family.memberId);
  return family;
}

test('a session that ends while it opens another profile holds no key', async () => {
  const { session, vault } = await createSessionWithoutMemberLog();
  const refresh = refreshProfileLogs(session);
  endSession(vault);
  await expect(refresh).rejects.toMatchObject({ code: 'vaultLocked' });
  expect(session.profileLogs.size).toBe(0);
});

test('an overlapping refresh keeps the log that the first one opened', async () => {
  const { session, memberId } = await createSessionWithoutMemberLog();
  const [firstRefresh, secondRefresh] = [1, 2].map(() => refreshProfileLogs(session));
  await firstRefresh;
  const expectedLog = getProfileLog(session, memberId);
  await secondRefresh;
  expect(getProfileLog(session, memberId) === expectedLog).toBe(true);
});
