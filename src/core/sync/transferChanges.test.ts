import {
  createJoinedDevice,
  createPairedVaults,
  syncVaults,
} from '../../../tests/support/createPairedVaults';
import {
  createTestRecordValues,
  createTestVault,
  reopenTestVault,
} from '../../../tests/support/createTestVault';
import { failEachWrite } from '../../../tests/support/failEachWrite';
import { deleteProfile, setProfilePin } from '../profiles/manageProfiles';
import { openProfile } from '../profiles/openProfile';
import { listProfiles } from '../profiles/profile';
import { getRecord, listSummaries } from '../records/readRecords';
import { createRecord, patchRecord, writeRecords } from '../records/recordStore';
import { readCollection } from '../storage/readEntities';
import { writeEntities } from '../storage/writeEntities';
import type { Message } from './messages';
import { readStateDigest } from './replicaState';
import { connectDevices, createMemberProfile, dumpVault } from './testing/syncTestSupport';
import { receiveChanges } from './transferChanges';

const CHANGE_SET = {
  collection: 'record',
  entityId: 'ab',
  attachmentChanges: [],
  bodyLength: null,
};
const PUSH = {
  type: 'push',
  logId: 'vault',
  deviceId: '0'.repeat(16),
  firstSequence: 1,
  totalCount: 1,
  changeSets: [CHANGE_SET],
};
const FILE_OUTSIDE_VAULT = { id: '../vault.db', size: 1, hash: '0'.repeat(64), isRemoved: false };

const NOTES_LENGTH = 100_000;

function createLargeRecords(session, recordCount) {
  const values = createTestRecordValues({ fields: { notes: 'n'.repeat(NOTES_LENGTH) } });
  return writeRecords(session, (writer) => writer.createRecords(Array(recordCount).fill(values)));
}

test.each([
  ['a gap in a sequence', { ...PUSH, firstSequence: 2 }],
  ['an unknown collection', { ...PUSH, changeSets: [{ ...CHANGE_SET, collection: 'other' }] }],
  ['a body that the payload lacks', { ...PUSH, changeSets: [{ ...CHANGE_SET, bodyLength: 9 }] }],
  [
    'a path as an attachment id',
    { ...PUSH, changeSets: [{ ...CHANGE_SET, attachmentChanges: [FILE_OUTSIDE_VAULT] }] },
  ],
  ['a log id that is no id', { ...PUSH, logId: '__proto__' }],
  [
    'a malformed key slot',
    {
      type: 'pushEnd',
      keySlots: [{ id: 'recovery', version: 'z'.repeat(9) + '0'.repeat(16), body: '{}' }],
    },
  ],
  ['a message out of turn', { type: 'acknowledge' }],
  ['a message that is no object', null],
])('refuses %s', async (_name, message) => {
  const { first, second } = await createPairedVaults();
  const [client, server] = await connectDevices(first, second);
  await server.channel.sendMessage(message as Message);
  await expect(receiveChanges(first.vault, client.channel)).rejects.toMatchObject({
    code: 'invalidMessage',
  });
});

test('applies nothing after a dropped connection, and everything on a retry', async () => {
  const { first, second, network } = await createPairedVaults();
  const values = Array.from({ length: 600 }, () => createTestRecordValues());
  await writeRecords(second.session, (writer) => writer.createRecords(values));
  const expectedRows = await dumpVault(first.vault);

  for (const byteCount of [50, 400, 2_000, 100_000, 200_000]) {
    network.dropConnectionsAfter(byteCount);
    await expect(syncVaults(first.vault, second.vault)).rejects.toMatchObject({
      code: expect.stringMatching(/connectionLost|handshakeFailed/),
    });
    expect(await dumpVault(first.vault)).toEqual(expectedRows);
  }
  await syncVaults(first.vault, second.vault);

  expect(listSummaries(first.session, 'profile')).toHaveLength(600);
});

test('applies all or nothing when the process crashes at any write', async () => {
  await failEachWrite({
    mode: 'crash',
    async setUp() {
      const { first, second, recordIds } = await createPairedVaults({ records: [{}, {}] });
      for (const id of recordIds) await patchRecord(second.session, id, { title: 'Edited' });
      return { ...first, second };
    },
    runOperation: ({ vault, second }) => syncVaults(vault, second.vault),
    async verify({ services }) {
      const [firstSummary, secondSummary] = listSummaries(
        await reopenTestVault(services),
        'profile',
      );
      expect(firstSummary.title).toBe(secondSummary.title);
    },
  });
});

test('sends records that together exceed one message', async () => {
  const { first, second } = await createPairedVaults();
  await createLargeRecords(second.session, 100);
  expect((await syncVaults(first.vault, second.vault)).receivedCount).toBe(100);
});

test('reads each large change set from the database once', async () => {
  const { first, second } = await createPairedVaults();
  await createLargeRecords(second.session, 30);
  const selectRows = jest.spyOn(second.vault.database.connection, 'selectRows');

  await syncVaults(first.vault, second.vault);

  const rows = (await Promise.all(selectRows.mock.results.map(({ value }) => value))).flat();
  expect(rows.filter(({ body }) => body?.length > NOTES_LENGTH)).toHaveLength(30);
});

test('gives a joining device a vault that takes several commits', async () => {
  const owner = await createTestVault();
  await createLargeRecords(owner.session, 50);

  const joined = await createJoinedDevice(owner);

  expect(listSummaries(joined.session, 'profile')).toHaveLength(50);
});

test('relays a locked profile’s changes', async () => {
  const owner = await createTestVault({ records: [{}] });
  const profileId = await createMemberProfile(owner.session);
  const member = await createJoinedDevice(owner, { profileId });
  const third = await createJoinedDevice(owner);
  await patchRecord(owner.session, owner.recordIds[0], { title: 'Private' });

  await syncVaults(owner.vault, member.vault);
  await syncVaults(member.vault, third.vault);

  expect(listSummaries(member.session, 'family')).toEqual([]);
  expect((await getRecord(third.session, owner.recordIds[0])).title).toBe('Private');
});

test('carries a profile PIN to a device on which that profile is locked', async () => {
  const owner = await createTestVault();
  const member = await createJoinedDevice(owner, {
    profileId: await createMemberProfile(owner.session),
  });
  await setProfilePin(owner.session, owner.session.profileId, '135792');

  await syncVaults(owner.vault, member.vault);

  expect(await openProfile(member.vault, owner.session.profileId, '000000')).toMatchObject({
    status: 'wrongPin',
  });
  expect(await openProfile(member.vault, owner.session.profileId, '135792')).toMatchObject({
    status: 'opened',
  });
});

test.each(['initiator', 'responder'])('keeps a profile deleted on the %s deleted', async (role) => {
  const owner = await createTestVault();
  const profileId = await createMemberProfile(owner.session);
  const member = await createJoinedDevice(owner, { profileId });
  await createRecord(member.session, createTestRecordValues());
  await deleteProfile(owner.session, profileId);

  await (role === 'initiator'
    ? syncVaults(owner.vault, member.vault)
    : syncVaults(member.vault, owner.vault));

  expect(listProfiles(member.vault)).toMatchObject([{ name: 'Maya' }]);
  expect(await readStateDigest(member.vault)).toBe(await readStateDigest(owner.vault));
});

test('delivers a revocation at the next sync, and announces it', async () => {
  const { first, second } = await createPairedVaults();
  await first.vault.database.runTransaction((transaction) =>
    writeEntities(transaction, first.vault.log, 'revocation', [
      { id: 'share', values: { revokedAt: 1 } },
    ]),
  );
  const listener = jest.fn();
  second.vault.changeFeed.addListener(listener);

  await syncVaults(first.vault, second.vault);

  expect(listener).toHaveBeenCalledWith({ source: 'sync', collection: 'revocation' });
  expect(listener).not.toHaveBeenCalledWith({ source: 'sync', collection: 'record' });
  expect(
    (await readCollection(second.vault.database, second.vault.log, 'revocation')).has('share'),
  ).toBe(true);
});
