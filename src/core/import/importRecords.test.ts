import {
  cloneTestVault,
  createTestVault,
  reopenTestVault,
} from '../../../tests/support/createTestVault';
import { failEachWrite } from '../../../tests/support/failEachWrite';
import { listAuditEvents } from '../audit/auditLog';
import { encodeUtf8 } from '../encoding';
import type { Session } from '../profiles/session';
import { listSummaries } from '../records/readRecords';
import { importRecords, undoImport } from './importRecords';
import { pickImportFile } from './pickImportFile';
import { planImport } from './planImport';
import { parseLines } from './testing/parseLines';

function createRecords(count: number) {
  const rows = Array.from({ length: count }, (_, index) => `Account ${index},${index}`);
  return parseLines(['Name,Balance', ...rows]).records;
}

function planLines(session: Session, lines: string[]) {
  const { records } = parseLines(lines);
  return planImport(
    session,
    records.map((values, rowNumber) => ({ rowNumber, values, notices: [] })),
  );
}

test('an import writes an audit event', async () => {
  const { session } = await createTestVault();
  await importRecords(session, createRecords(2));
  expect((await listAuditEvents(session)).map(({ type }) => type)).toContain('recordsImported');
});

test('undo removes the imported records and no others', async () => {
  const { session } = await createTestVault({ records: [{ title: 'Existing' }] });
  await undoImport(session, await importRecords(session, createRecords(3)));
  expect(listSummaries(session, 'profile')).toMatchObject([{ title: 'Existing' }]);
});

test('an import past the free limit adds nothing', async () => {
  const { session } = await createTestVault({ isPurchased: false });
  await expect(importRecords(session, createRecords(26))).rejects.toMatchObject({
    code: 'freeLimitReached',
  });
  expect(listSummaries(session, 'profile')).toEqual([]);
});

test('a crash at any write leaves all of the records or none', async () => {
  const source = await createTestVault();
  await failEachWrite({
    mode: 'crash',
    setUp: () => cloneTestVault(source.services),
    runOperation: ({ session }) => importRecords(session, createRecords(3)),
    async verify({ services }) {
      const session = await reopenTestVault(services);
      expect([0, 3]).toContain(listSummaries(session, 'profile').length);
    },
  });
});

test('picking a file leaves no temporary copy', async () => {
  const { services } = await createTestVault();
  const pickDocument = jest.spyOn(services.filePicker, 'pickDocument');
  services.filePicker.queueFile({ name: 'a.csv', mimeType: 'text/csv', bytes: encodeUtf8('Name') });
  await pickImportFile(services);
  const { path } = await pickDocument.mock.results[0]!.value;
  expect(await services.fileSystem.exists(path)).toBe(false);
});

describe('duplicates', () => {
  const LOGINS = ['name,url,username,password', 'Mail,,asha,pw1', 'Mail,,ravi,pw2'];

  test('a second login of one site is listed but kept', async () => {
    const { session } = await createTestVault();
    const [, second] = await planLines(session, LOGINS);
    expect(second).toMatchObject({ duplicate: { location: 'file' }, isSkippedByDefault: false });
  });

  test('importing a file again skips every row', async () => {
    const { session } = await createTestVault();
    await importRecords(session, parseLines(LOGINS).records);
    const candidates = await planLines(session, LOGINS);
    expect(candidates.map(({ isSkippedByDefault }) => isSkippedByDefault)).toEqual([true, true]);
  });

  test('a name in the vault is skipped when nothing tells the two apart', async () => {
    const { session } = await createTestVault({
      records: [{ title: 'Joint', fields: { institution: 'Acme' } }],
    });
    const [candidate] = await planLines(session, ['Name,Balance', 'joint,20']);
    expect(candidate?.isSkippedByDefault).toBe(true);
  });

  test('an account number in the vault is a duplicate under any name', async () => {
    const { session } = await createTestVault({
      records: [{ fields: { accountNumber: '1234-5678' } }],
    });
    const [candidate] = await planLines(session, ['Name,Account number', 'Other,12345678']);
    expect(candidate).toMatchObject({
      duplicate: { reason: 'sameNumber' },
      isSkippedByDefault: true,
    });
  });
});
