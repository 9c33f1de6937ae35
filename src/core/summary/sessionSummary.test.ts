import { createTestVault } from '../../../tests/support/createTestVault';
import { endSession } from '../profiles/session';
import { listSummaries } from '../records/readRecords';
import { printFamilySummary, readFamilySummary } from './sessionSummary';

test('progress is reported after each batch of records', async () => {
  const { session } = await createTestVault({ records: Array(150).fill({}) });
  const onProgress = jest.fn();

  await readFamilySummary(session, onProgress);

  expect(onProgress.mock.calls).toEqual([
    [100, 150],
    [150, 150],
  ]);
});

test('a damaged record is counted and left out', async () => {
  const { session, vault } = await createTestVault({ records: [{}, {}] });
  const [{ id }] = listSummaries(session, 'profile');
  await vault.database.runTransaction((transaction) =>
    transaction.executeStatement('UPDATE entities SET body = zeroblob(64) WHERE id = ?', [[id]]),
  );

  const { summary, unreadableCount } = await readFamilySummary(session);

  expect(unreadableCount).toBe(1);
  expect(summary.flatMap(({ entries }) => entries)).toHaveLength(1);
});

test('nothing is printed when the profile closes during rendering', async () => {
  const { services, session, vault } = await createTestVault({ records: [{}] });
  const { summary } = await readFamilySummary(session);

  const printing = printFamilySummary(session, summary);
  endSession(vault);

  await expect(printing).rejects.toMatchObject({ code: 'vaultLocked' });
  expect(services.printer.printedHtml).toEqual([]);
});
