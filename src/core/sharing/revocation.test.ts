import { createPairedVaults, syncVaults } from '../../../tests/support/createPairedVaults';
import { endSession } from '../profiles/session';
import { attachFile } from '../sync/testing/syncTestSupport';
import { revokeShare } from './sentShares';
import {
  createTestShare,
  importTestShare,
  listStoredCopies,
  waitUntilCopiesDeleted,
} from './testing/shareTestSupport';
import { watchShares } from './watchShares';

describe('a revocation', () => {
  async function createRevokedShare() {
    const { first, second, recordIds } = await createPairedVaults({ records: [{}] });
    await attachFile(first.session, recordIds[0], new Uint8Array(10));
    const created = await createTestShare(first.session, recordIds);
    await revokeShare(first.session, created.id);
    return { first, second, created };
  }

  test('deletes a paired device’s copy at the next sync, though its profile is locked', async () => {
    const { first, second, created } = await createRevokedShare();
    await importTestShare(second.session, created);
    endSession(second.vault);
    const stopWatching = watchShares(second.vault);
    expect(await listStoredCopies(second.vault)).toHaveLength(2);

    await syncVaults(first.vault, second.vault);

    await waitUntilCopiesDeleted(second.vault);
    stopWatching();
  });

  test('makes a paired device refuse the package', async () => {
    const { first, second, created } = await createRevokedShare();

    await syncVaults(first.vault, second.vault);

    await expect(importTestShare(second.session, created)).rejects.toMatchObject({
      code: 'shareRevoked',
    });
  });
});
