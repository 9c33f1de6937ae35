import { generateRecords } from '../../../dev/sample/generateRecords';
import {
  createTestRecordValues,
  createTestVault,
  reopenTestVault,
} from '../../../tests/support/createTestVault';
import { listAuditEvents } from '../audit/auditLog';
import { decodeUtf8 } from '../encoding';
import { importRecords } from '../import/importRecords';
import { parseImportFile } from '../import/parseImportFile';
import { createProfile, setProfilePin } from '../profiles/manageProfiles';
import { openProfile } from '../profiles/openProfile';
import type { Session } from '../profiles/session';
import { trashRecords, writeRecords } from '../records/recordStore';
import { exportCsv } from './exportCsv';
import { EXPORTED_FILE_LIFETIME_MS } from './sharePlaintextFile';

const OPTIONS = { scope: 'profile', includesSecrets: false } as const;
const CHILD = { name: 'Anya', color: '#128BA5', relationship: 'child' } as const;

const RECORD_WITH_SECRETS = {
  fields: {
    institution: 'Acme',
    accountNumber: 'SECRET1',
    password: 'SECRET2',
    unknownKey: 'SECRET3',
  },
  customFields: [
    { id: 'a', label: 'Door', value: 'SECRET4', isSecret: true },
    { id: 'b', label: 'Colour', value: 'Green', isSecret: false },
  ],
  totpSecret: 'SECRETSECRET',
};

async function openChildSession(owner: Session, canExport: boolean) {
  await setProfilePin(owner, owner.profileId, '864213');
  const profileId = await createProfile(owner, { ...CHILD, canExport });
  await openProfile(owner.vault, profileId);
  return owner.vault.session!;
}

test('leaves every kind of secret out unless asked', async () => {
  const { session, services } = await createTestVault({ records: [RECORD_WITH_SECRETS] });
  await exportCsv(session, OPTIONS);
  const text = decodeUtf8(services.shareSheet.sharedFiles[0]!.bytes);
  expect(text).not.toContain('SECRET');
  expect(text).toMatch(/Acme.*Green/);
});

test('leaves out records in Trash', async () => {
  const { session, recordIds } = await createTestVault({ records: [{}, {}] });
  await trashRecords(session, recordIds.slice(1));
  expect(await exportCsv(session, OPTIONS)).toEqual({ recordCount: 1, unreadableCount: 0 });
});

test('writes an audit event', async () => {
  const { session } = await createTestVault({ records: [{}] });
  await exportCsv(session, OPTIONS);
  expect((await listAuditEvents(session)).map(({ type }) => type)).toContain('csvExported');
});

test('writes an audit event in read-only mode too', async () => {
  const { services } = await createTestVault({ records: [{}] });
  services.device.isRooted = true;
  const session = await reopenTestVault(services);
  await exportCsv(session, OPTIONS);
  expect(session.vault.isReadOnly).toBe(true);
  expect((await listAuditEvents(session)).map(({ type }) => type)).toContain('csvExported');
});

test('reads at most one batch of records at a time', async () => {
  const { session, vault } = await createTestVault();
  await importRecords(session, generateRecords(250, 1));
  const selectRows = jest.spyOn(vault.database, 'selectRows');
  await exportCsv(session, OPTIONS);
  const results = await Promise.all(selectRows.mock.results.map(({ value }) => value));
  expect(results.map((rows) => rows.length)).toEqual([100, 100, 50]);
});

test('counts a damaged record and exports the others', async () => {
  const { session, vault, recordIds } = await createTestVault({ records: [{}, {}] });
  await vault.database.runTransaction((transaction) =>
    transaction.executeStatement('UPDATE entities SET body = zeroblob(40) WHERE id = ?', [
      [recordIds[0]!],
    ]),
  );
  expect(await exportCsv(session, OPTIONS)).toEqual({ recordCount: 1, unreadableCount: 1 });
});

test('keeps the file for the receiving app, then deletes it', async () => {
  const { session, services } = await createTestVault({ records: [{}] });
  const shareFile = jest.spyOn(services.shareSheet, 'shareFile');
  const remove = jest.spyOn(services.fileSystem, 'remove');
  await exportCsv(session, OPTIONS);
  const [path] = shareFile.mock.calls[0]!;
  expect(await services.fileSystem.exists(path)).toBe(true);

  services.clock.advanceTime(EXPORTED_FILE_LIFETIME_MS);
  await remove.mock.results.at(-1)?.value;
  expect(await services.fileSystem.exists(path)).toBe(false);
});

test('deletes the file at once when sharing fails', async () => {
  const { session, services } = await createTestVault({ records: [{}] });
  const shareFile = jest.spyOn(services.shareSheet, 'shareFile');
  services.shareSheet.isAvailable = false;
  await expect(exportCsv(session, OPTIONS)).rejects.toThrow('Sharing is unavailable');
  expect(await services.fileSystem.exists(shareFile.mock.calls[0]![0])).toBe(false);
});

test('a family export names each record’s profile, which import keeps as a tag', async () => {
  const { session, services } = await createTestVault();
  const profileId = await createProfile(session, CHILD);
  await writeRecords(session, (writer) =>
    writer.createRecords([createTestRecordValues()], { profileId }),
  );
  await exportCsv(session, { ...OPTIONS, scope: 'family' });
  const { records } = parseImportFile(services.shareSheet.sharedFiles[0]!.bytes, 'en-US');
  expect(records).toMatchObject([{ tags: ['Anya'] }]);
});

test('a profile without canExport is refused', async () => {
  const session = await openChildSession((await createTestVault()).session, false);
  await expect(exportCsv(session, OPTIONS)).rejects.toMatchObject({ code: 'permissionDenied' });
});

test('only the owner exports the family', async () => {
  const session = await openChildSession((await createTestVault()).session, true);
  await expect(exportCsv(session, { ...OPTIONS, scope: 'family' })).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});
