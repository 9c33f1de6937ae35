import {
  cloneTestVault,
  createTestVault,
  reopenTestVault,
} from '../../../tests/support/createTestVault';
import { failEachWrite } from '../../../tests/support/failEachWrite';
import { listAuditEvents } from '../audit/auditLog';
import { encodeUtf8 } from '../encoding';
import { listSummaries } from '../records/readRecords';
import { importRecords, undoImport } from './importRecords';
import { pickImportFile } from './pickImportFile';
import { parseLines } from './testing/parseLines';

function createRecords(count: number) {
  const rows = Array.from({ length: count }, (_, index) => `Account ${index},${index}`);
  return parseLines(['Name,Balance', ...rows]).records;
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
