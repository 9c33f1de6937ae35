import {
  createBackupBytes,
  restoreWithCode,
  restoreWithPin,
  wipeTestVault,
} from '../../../tests/support/backups';
import { createFamilyVault } from '../../../tests/support/createFamilyVault';
import { createJoinedDevice, syncVaults } from '../../../tests/support/createPairedVaults';
import { reopenTestVault } from '../../../tests/support/createTestVault';
import { readAllRecords } from '../../../tests/support/readAllRecords';
import { DAY_MS, HOUR_MS } from '../durations';
import { endSession } from '../profiles/session';
import { listSummaries } from '../records/readRecords';
import { attachFile } from '../sync/testing/syncTestSupport';
import { deleteEndedShares, listReceivedShares, removeReceivedShare } from './receivedShares';
import {
  createSenderAndRecipient,
  createTestShare,
  importTestShare,
  listStoredCopies,
  waitUntilCopiesDeleted,
} from './testing/shareTestSupport';
import { watchShares } from './watchShares';

const EXPIRED = { code: 'shareExpired' };

async function createPackageForRecipient() {
  const { sender, recipient, recordIds } = await createSenderAndRecipient();
  await attachFile(sender.session, recordIds[0], new Uint8Array(10));
  const created = await createTestShare(sender.session, recordIds);
  return { ...recipient, clock: recipient.services.clock, sender, created };
}

async function createReceivedCopy() {
  const context = await createPackageForRecipient();
  await importTestShare(context.session, context.created);
  return context;
}

/** Lets the share expire, and then sets the clock back into its lifetime. */
async function expireAndSetClockBack({ vault, clock, created }) {
  clock.advanceTime(2 * HOUR_MS);
  await deleteEndedShares(vault);
  clock.setTime(created.share.createdAt);
}

describe('a received copy', () => {
  test('is not among the records that totals, search and exports read', async () => {
    const { session } = await createReceivedCopy();

    expect(listSummaries(session, 'family')).toEqual([]);
    expect(await readAllRecords(session, 'family')).toEqual([]);
  });

  test('is not in a backup', async () => {
    const { session, vault } = await createReceivedCopy();

    const restored = await restoreWithPin(session, await createBackupBytes(vault));

    expect(await listStoredCopies(restored.vault)).toEqual([]);
  });

  test('does not sync', async () => {
    const context = await createReceivedCopy();

    const paired = await createJoinedDevice(context);
    await syncVaults(context.vault, paired.vault);

    expect(await listStoredCopies(paired.vault)).toEqual([]);
  });

  test('is hidden from other profiles', async () => {
    const { created } = await createPackageForRecipient();
    const family = await createFamilyVault();
    await importTestShare(family.session, created);

    expect(await listReceivedShares(await family.openMember())).toEqual([]);
  });

  test('can be removed with its files, and imported again', async () => {
    const { session, vault, created } = await createReceivedCopy();

    await removeReceivedShare(session, created.id);

    expect(await listStoredCopies(vault)).toEqual([]);
    await expect(importTestShare(session, created)).resolves.toMatchObject({ id: created.id });
  });
});

describe('expiry', () => {
  test('deletes the copy and its files at expiresAt, and not before', async () => {
    const { vault, clock } = await createReceivedCopy();

    clock.advanceTime(HOUR_MS - 1);
    await deleteEndedShares(vault);
    expect(await listStoredCopies(vault)).toHaveLength(2);

    clock.advanceTime(1);
    await deleteEndedShares(vault);
    expect(await listStoredCopies(vault)).toEqual([]);
  });

  test('deletes a locked profile’s copy while the app is open', async () => {
    const { session, vault, clock, created } = await createPackageForRecipient();
    const stopWatching = watchShares(vault);
    await importTestShare(session, created);
    endSession(vault);
    expect(await listStoredCopies(vault)).toHaveLength(2);

    clock.advanceTime(HOUR_MS);

    await waitUntilCopiesDeleted(vault);
    stopWatching();
  });

  test('applies to a copy that was imported in read-only mode', async () => {
    const { services, clock, created } = await createPackageForRecipient();
    services.device.isRooted = true;
    const session = await reopenTestVault(services);
    await importTestShare(session, created);
    expect(await listReceivedShares(session)).toHaveLength(1);

    clock.advanceTime(HOUR_MS);
    await deleteEndedShares(session.vault);

    expect(await listStoredCopies(session.vault)).toEqual([]);
  });

  test('hides the copy before it is deleted', async () => {
    const { session, clock } = await createReceivedCopy();
    clock.advanceTime(HOUR_MS);
    expect(await listReceivedShares(session)).toEqual([]);
  });
});

describe('setting the clock back', () => {
  test('does not reopen a copy that expired', async () => {
    const context = await createReceivedCopy();

    await expireAndSetClockBack(context);

    expect(await listReceivedShares(context.session)).toEqual([]);
    await expect(importTestShare(context.session, context.created)).rejects.toMatchObject(EXPIRED);
  });

  test('does not reopen a package that was refused', async () => {
    const { session, clock, created } = await createPackageForRecipient();
    clock.advanceTime(HOUR_MS);
    await expect(importTestShare(session, created)).rejects.toMatchObject(EXPIRED);

    clock.setTime(created.share.expiresAt - 1000);

    await expect(importTestShare(session, created)).rejects.toMatchObject(EXPIRED);
  });

  test('does not open a package that expired before its first import', async () => {
    const context = await createPackageForRecipient();

    await expireAndSetClockBack(context);

    await expect(importTestShare(context.session, context.created)).rejects.toMatchObject(EXPIRED);
  });

  test('to before the share was created deletes the copy and refuses the package', async () => {
    const { session, vault, clock, created } = await createReceivedCopy();

    clock.setTime(created.share.createdAt - DAY_MS);
    await deleteEndedShares(vault);

    expect(await listStoredCopies(vault)).toEqual([]);
    await expect(importTestShare(session, created)).rejects.toMatchObject({
      code: 'shareFromFuture',
    });
  });

  test('does not block a share that is created later', async () => {
    const context = await createPackageForRecipient();
    const { sender, session, vault, clock } = context;
    await expireAndSetClockBack(context);
    await deleteEndedShares(vault);
    for (const deviceClock of [clock, sender.services.clock]) deviceClock.advanceTime(HOUR_MS / 2);

    await importTestShare(session, await createTestShare(sender.session, sender.recordIds));

    expect(await listReceivedShares(session)).toHaveLength(1);
  });
});

describe('an expired share stays expired after restoring', () => {
  test('an older backup', async () => {
    const context = await createReceivedCopy();
    const backupBytes = await createBackupBytes(context.vault);
    await expireAndSetClockBack(context);

    const restored = await restoreWithPin(context.session, backupBytes);

    await expect(importTestShare(restored, context.created)).rejects.toMatchObject(EXPIRED);
  });

  test('another vault', async () => {
    const context = await createReceivedCopy();
    const { sender, services, session, created } = context;
    const backupBytes = await createBackupBytes(sender.vault);
    await expireAndSetClockBack(context);

    const restored = await restoreWithCode(services, backupBytes, sender.recoveryCode, session);

    await expect(importTestShare(restored, created)).rejects.toMatchObject(EXPIRED);
  });

  test('an older backup on a wiped device that kept a newer one', async () => {
    const context = await createReceivedCopy();
    const { vault, services, recoveryCode, created } = context;
    const backupBytes = await createBackupBytes(vault);
    await expireAndSetClockBack(context);
    await createBackupBytes(vault);
    await wipeTestVault(vault);

    const restored = await restoreWithCode(services, backupBytes, recoveryCode);

    await expect(importTestShare(restored, created)).rejects.toMatchObject(EXPIRED);
  });
});
