import { createTestVault } from '../../../tests/support/createTestVault';
import type { Session } from '../profiles/session';
import { importRecords } from './importRecords';
import { planImport } from './planImport';
import { parseLines } from './testing/parseLines';

function planLines(session: Session, lines: string[]) {
  const { records } = parseLines(lines);
  return planImport(
    session,
    records.map((values, rowNumber) => ({ rowNumber, values, notices: [] })),
  );
}

describe('duplicates', () => {
  const LOGINS = ['name,url,username,password', 'Mail,,asha,pw1', 'Mail,,ravi,pw2'];

  test('a second login of one site is listed but kept', async () => {
    const { session } = await createTestVault();
    const [, second] = await planLines(session, LOGINS);
    expect(second).toMatchObject({ duplicate: { location: 'file' }, isSkippedByDefault: false });
  });

  test('a row that repeats an earlier one exactly is skipped', async () => {
    const { session } = await createTestVault();
    const candidates = await planLines(session, [...LOGINS, LOGINS[2]!]);
    expect(candidates.map(({ isSkippedByDefault }) => isSkippedByDefault)).toEqual([
      false,
      false,
      true,
    ]);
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
