import { createTestVault } from '../../../tests/support/createTestVault';
import { countPendingChangeSets, insertChangeSets, takePendingChangeSets } from './changeSetTable';

/** Stores one pending row for each of `entityIds`, and takes a page of at most two entities. */
async function takeFirstPage(entityIds) {
  const { vault } = await createTestVault();
  const rows = entityIds.map((entityId, index) => ({
    logId: 'log',
    deviceId: 'device',
    sequence: index + 1,
    collection: 'record',
    entityId,
    attachmentChanges: [],
    body: Uint8Array.of(index),
  }));
  return vault.database.runTransaction(async (transaction) => {
    await insertChangeSets(transaction, rows, { isPending: true });
    const page = await takePendingChangeSets(transaction, 'log', 2);
    return { page, pendingCount: await countPendingChangeSets(transaction, 'log') };
  });
}

test('a page of pending change sets holds every row of its entities', async () => {
  const { page } = await takeFirstPage(['a', 'b', 'c', 'a']);
  expect(page.map(({ sequence }) => sequence)).toEqual([1, 2, 4]);
});

test('only the rows outside the page stay pending', async () => {
  const { pendingCount } = await takeFirstPage(['a', 'b', 'c', 'a']);
  expect(pendingCount).toBe(1);
});
