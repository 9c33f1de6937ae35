import { Mutex } from 'async-mutex';

import { reopenTestVault } from '../../../tests/support/createTestVault';
import { waitUntil } from '../../../tests/support/waitUntil';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import { attachFile } from '../sync/testing/syncTestSupport';
import { lockVault } from '../vault/vault';
import { recordLockedTime } from './clockHistory';
import { deleteExpiredCopies, readCopyExpiries } from './lockedExpiry';
import { deleteEndedShares, listReceivedShares } from './receivedShares';
import {
  createSenderAndRecipient,
  createTestShare,
  importTestShare,
  listStoredCopies,
} from './testing/shareTestSupport';
import { watchShares, watchSharesWhileLocked } from './watchShares';

/** A locked vault that holds a copy, with one file, of a one-hour share. */
async function createLockedCopy() {
  const { sender, recipient, recordIds } = await createSenderAndRecipient();
  const { services, session, vault } = recipient;
  await attachFile(sender.session, recordIds[0], new Uint8Array(10));
  const created = await createTestShare(sender.session, recordIds);
  const stopWatching = watchShares(vault);
  await importTestShare(session, created);
  stopWatching();
  await lockVault(vault);
  return { services, clock: services.clock, sender, created, profileId: session.profileId };
}

async function listCopiesAfterUnlock(services) {
  return listStoredCopies((await reopenTestVault(services)).vault);
}

test('stores only the ids and expiresAt of a copy in plaintext', async () => {
  const { services, created, profileId } = await createLockedCopy();
  expect(await readCopyExpiries(services.settingsStore)).toEqual([
    { id: created.id, profileId, expiresAt: created.share.expiresAt },
  ]);
});

test('keeps a copy until its expiry', async () => {
  const { services, clock } = await createLockedCopy();
  clock.advanceTime(HOUR_MS - 1);

  await deleteExpiredCopies(services);

  expect(await listCopiesAfterUnlock(services)).toHaveLength(2);
});

test('deletes a copy and its files at its expiry', async () => {
  const { services, clock } = await createLockedCopy();
  const stopWatching = watchSharesWhileLocked(services, new Mutex());

  clock.advanceTime(HOUR_MS);
  await waitUntil(async () => (await readCopyExpiries(services.settingsStore)).length === 0);
  stopWatching();

  expect(await listCopiesAfterUnlock(services)).toEqual([]);
});

test('does not open the database after an unlock that held the mutex', async () => {
  const { services, clock } = await createLockedCopy();
  const openDatabase = jest.spyOn(services.databaseDriver, 'openDatabase');
  const unlockMutex = new Mutex();
  clock.advanceTime(HOUR_MS);

  await unlockMutex.runExclusive(async () => {
    const stopWatching = watchSharesWhileLocked(services, unlockMutex);
    await new Promise(setImmediate);
    stopWatching();
  });
  await unlockMutex.runExclusive(() => undefined);

  expect(openDatabase).not.toHaveBeenCalled();
});

test('a share whose copy expired stays refused after a rollback to before its creation', async () => {
  const { services, clock, created } = await createLockedCopy();
  clock.advanceTime(HOUR_MS);
  await recordLockedTime(services);
  await deleteExpiredCopies(services);
  clock.setTime(created.share.createdAt - DAY_MS);
  await recordLockedTime(services);
  const session = await reopenTestVault(services);
  await deleteEndedShares(session.vault);

  clock.setTime(created.share.createdAt);

  await expect(importTestShare(session, created)).rejects.toMatchObject({ code: 'shareExpired' });
});

test('a share that is created a minute after a fast clock was corrected opens', async () => {
  const { sender, recipient, recordIds } = await createSenderAndRecipient();
  const { services, session } = recipient;
  for (const offsetMs of [7 * DAY_MS, 0]) {
    services.clock.setTime(sender.services.clock.getTimeMs() + offsetMs);
    await recordLockedTime(services);
  }
  for (const { clock } of [services, sender.services]) clock.advanceTime(MINUTE_MS);

  await importTestShare(session, await createTestShare(sender.session, recordIds));

  expect(await listReceivedShares(session)).toHaveLength(1);
});

describe('after the locked app saw the expiry and the clock was set back', () => {
  async function expireAndSetClockBack() {
    const context = await createLockedCopy();
    const { services, clock, created } = context;
    clock.setTime(created.share.expiresAt - 1000);
    await recordLockedTime(services);
    clock.advanceTime(1000);
    await recordLockedTime(services);
    clock.setTime(created.share.createdAt);
    await recordLockedTime(services);
    return { ...context, session: await reopenTestVault(services) };
  }

  test('the copy is not listed', async () => {
    const { session } = await expireAndSetClockBack();
    expect(await listReceivedShares(session)).toEqual([]);
  });

  test('the package is refused', async () => {
    const { session, created } = await expireAndSetClockBack();
    await expect(importTestShare(session, created)).rejects.toMatchObject({ code: 'shareExpired' });
  });

  test('a share that is created later opens', async () => {
    const { session, sender, clock } = await expireAndSetClockBack();
    for (const deviceClock of [clock, sender.services.clock]) deviceClock.advanceTime(DAY_MS);

    await importTestShare(session, await createTestShare(sender.session, sender.recordIds));

    expect(await listReceivedShares(session)).toHaveLength(1);
  });
});
