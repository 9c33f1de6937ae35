import { listAuditEvents, recordAuditEvent } from '../../src/core/audit/auditLog';
import { decodeUtf8 } from '../../src/core/encoding';
import { exportCsv } from '../../src/core/export/exportCsv';
import { runToCompletion } from '../../src/core/computation';
import { computeNetWorthInSteps } from '../../src/core/money/computeNetWorth';
import { readRates } from '../../src/core/money/rateStore';
import { writeSnapshots } from '../../src/core/money/snapshots';
import {
  countProfileContents,
  deleteProfile,
  updateProfile,
} from '../../src/core/profiles/manageProfiles';
import { getProfileLog } from '../../src/core/profiles/session';
import { readRecordHistory } from '../../src/core/records/history';
import { getRecord, listSummaries } from '../../src/core/records/readRecords';
import { patchRecord, purgeRecords, writeRecords } from '../../src/core/records/recordStore';
import { searchRecordsInSteps } from '../../src/core/records/search';
import { markPaid } from '../../src/core/schedule/payments';
import { scheduleReminders } from '../../src/core/schedule/scheduleReminders';
import { readLocalSecret } from '../../src/core/storage/localData';
import { readCollection, readHistory } from '../../src/core/storage/readEntities';
import { readFamilySummary } from '../../src/core/summary/sessionSummary';
import { createFamilyVault } from '../support/createFamilyVault';
import { createTestRecordValues } from '../support/createTestVault';
import { readAllRecords } from '../support/readAllRecords';

describe('with a member’s profile open', () => {
  let family;
  let member;
  let ownerKey;

  beforeEach(async () => {
    family = await createFamilyVault();
    ownerKey = getProfileLog(family.session).key;
    await writeSnapshots(family.session);
    await scheduleReminders(family.session);
    member = await family.openMember();
  });

  test('the family scope holds only the member’s records', async () => {
    const records = await readAllRecords(member, 'family');
    expect(records.map(({ title }) => title)).toEqual(['Car loan']);
  });

  test('search does not find the owner’s record', () => {
    const search = searchRecordsInSteps(listSummaries(member, 'family'), { query: 'mortgage' });
    expect(runToCompletion(search)).toEqual([]);
  });

  test('totals exclude the owner’s record', async () => {
    const rates = await readRates(family.vault);
    const { total } = runToCompletion(
      computeNetWorthInSteps(listSummaries(member, 'family'), rates, 'USD'),
    );
    expect(total.toString()).toBe('-700');
  });

  test('the family summary excludes the owner’s record', async () => {
    const text = JSON.stringify(await readFamilySummary(member));
    expect(text).toContain('Car loan');
    expect(text).not.toContain('Mortgage');
  });

  test('a CSV export excludes the owner’s record', async () => {
    await exportCsv(member, { scope: 'profile', includesSecrets: true });
    const text = decodeUtf8(family.services.shareSheet.sharedFiles[0].bytes);
    expect(text).toContain('Car loan');
    expect(text).not.toContain('Mortgage');
  });

  test('the audit log holds only the member’s events', async () => {
    await recordAuditEvent(family.vault, 'csvExported');
    expect((await listAuditEvents(member)).map(({ type }) => type)).toEqual(['csvExported']);
  });

  test('the stored reminders do not name the owner’s record', async () => {
    const { database, log } = family.vault;
    const text = JSON.stringify(await readLocalSecret(database, log, 'reminders'));
    expect(text).toContain(family.ownerRecordId);
    expect(text).not.toContain('Mortgage');
  });

  test('showing the member’s record names does not name the owner’s', async () => {
    await updateProfile(member, family.memberId, { showsRecordNamesInNotifications: true });
    await scheduleReminders(member);
    const text = JSON.stringify(family.services.notifier.getScheduledNotifications());
    expect(text).toContain('Car loan');
    expect(text).not.toContain('Mortgage');
  });

  test.each(
    Object.entries({
      getRecord,
      readRecordHistory: (session, id) => readRecordHistory(session, id, 'en-US'),
      patchRecord: (session, id) => patchRecord(session, id, { title: 'Changed' }),
      purgeRecords: (session, id) => purgeRecords(session, [id]),
      markPaid: (session, id) => markPaid(session, id, '2027-03-31'),
    }),
  )('%s does not find the owner’s record by id', async (_name, runOperation) => {
    await expect(runOperation(member, family.ownerRecordId)).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test.each(
    Object.entries({
      countProfileContents,
      createRecords: (session, profileId) =>
        writeRecords(session, (writer) =>
          writer.createRecords([createTestRecordValues()], { profileId }),
        ),
    }),
  )('%s refuses the owner’s profile id', async (_name, runOperation) => {
    await expect(runOperation(member, family.ownerId)).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });

  test('the owner’s key is zeroed', () => {
    expect(ownerKey.some(Boolean)).toBe(false);
  });

  test('no key in memory decrypts the owner’s records, snapshots or history', async () => {
    const { database, log, pinWrapKey } = family.vault;
    const profileKeys = [...member.profileLogs.values()].map(({ key }) => key);
    for (const key of [log.key, pinWrapKey, ...profileKeys]) {
      const ownerLog = { ...log, id: family.ownerId, key };
      expect([...(await readCollection(database, ownerLog, 'record')).values()]).toEqual([null]);
      expect([...(await readCollection(database, ownerLog, 'snapshot')).values()]).toEqual([null]);
      expect(await readHistory(database, ownerLog, family.ownerRecordId)).toEqual([]);
    }
  });

  test.each(Object.entries({ deleteProfile, listAuditEvents }))(
    '%s refuses the owner’s ended session',
    async (_name, runOperation) => {
      await expect(runOperation(family.session, family.memberId)).rejects.toMatchObject({
        code: 'vaultLocked',
      });
    },
  );
});

test('a member’s unlock keeps the owner’s reminders', async () => {
  const { services, session, openMember, ownerRecordId } = await createFamilyVault();
  await scheduleReminders(session);
  const expectedNotifications = services.notifier.getScheduledNotifications();
  await scheduleReminders(await openMember());
  expect(expectedNotifications.some(({ id }) => id.startsWith(ownerRecordId))).toBe(true);
  expect(services.notifier.getScheduledNotifications()).toEqual(expectedNotifications);
});

test('a deleted profile’s reminders are cancelled', async () => {
  const { services, session, memberId, memberRecordId } = await createFamilyVault();
  await scheduleReminders(session);
  await deleteProfile(session, memberId);
  await scheduleReminders(session);
  const notifications = services.notifier.getScheduledNotifications();
  expect(notifications.filter(({ id }) => id.startsWith(memberRecordId))).toEqual([]);
});
