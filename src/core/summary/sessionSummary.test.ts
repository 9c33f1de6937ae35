import { createTestVault } from '../../../tests/support/createTestVault';
import { listSummaries } from '../records/readRecords';
import { readFamilySummary } from './sessionSummary';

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
