import { openOwnerSession } from '../../dev/sample/openOwnerSession';
import { listTitles } from '../../tests/support/backups';
import {
  createJoinedDevice,
  createPairedVaults,
  syncVaults,
  type TestDevice,
} from '../../tests/support/createPairedVaults';
import { createTestRecordValues, createTestVault } from '../../tests/support/createTestVault';
import { waitUntil } from '../../tests/support/waitUntil';
import { setProfilePin } from '../core/profiles/manageProfiles';
import { MAX_PROFILE_PIN_ATTEMPTS, openProfile } from '../core/profiles/openProfile';
import { endSession } from '../core/profiles/session';
import { patchRecord, writeRecords } from '../core/records/recordStore';
import { SyncEngine } from '../core/sync/SyncEngine';
import { createMemberProfile } from '../core/sync/testing/syncTestSupport';
import { createRuntime } from './runtime';
import { leaveProfile, showVault, stopApp } from './sessionThunks';
import { createStore } from './store';

const cleanupTasks: (() => Promise<void>)[] = [];

afterEach(() => Promise.all(cleanupTasks.splice(0).map((runTask) => runTask())));

function createAppStore({ services }: TestDevice) {
  const store = createStore(createRuntime(services));
  cleanupTasks.push(() => store.dispatch(stopApp()));
  return store;
}

function showProfile({ vault, session: { profileId } }: TestDevice) {
  return showVault(vault, { state: 'open', profileId, isKitSetupPending: false });
}

function startPeer({ vault }: TestDevice) {
  const engine = new SyncEngine(vault, jest.fn());
  cleanupTasks.push(() => engine.stop());
}

test('delivers the owner’s PIN reset to a device whose profile is blocked', async () => {
  const owner = await createTestVault();
  await setProfilePin(owner.session, owner.session.profileId, '135792');
  const profileId = await createMemberProfile(owner.session);
  await setProfilePin(owner.session, profileId, '246813');
  const member = await createJoinedDevice(owner, { profileId, profilePin: '246813' });
  endSession(member.vault);
  for (let count = 0; count < MAX_PROFILE_PIN_ATTEMPTS; count++)
    await openProfile(member.vault, profileId, '918273');
  await setProfilePin(owner.session, profileId, '564738');
  const store = createAppStore(member);

  store.dispatch(showVault(member.vault, { state: 'selectingProfile' }));
  startPeer(owner);
  await waitUntil(() => store.getState().sync.nearbyDeviceIds.length === 1);

  expect(await openProfile(member.vault, profileId, '564738')).toMatchObject({ status: 'opened' });
});

test.each([
  ['the profile closes', leaveProfile],
  ['the app locks', stopApp],
])('keeps every received record when %s during the merge', async (_name, closeSession) => {
  const recordCount = 600;
  const { first, second } = await createPairedVaults();
  await writeRecords(second.session, (writer) =>
    writer.createRecords(Array.from({ length: recordCount }, () => createTestRecordValues())),
  );
  const store = createAppStore(first);
  store.dispatch(showProfile(first));

  await new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      if (store.getState().sync.activity?.progress?.stage !== 'merging') return;
      unsubscribe();
      resolve(store.dispatch(closeSession()));
    });
    startPeer(second);
  });

  await store.dispatch(stopApp());
  expect(listTitles(await openOwnerSession(first.services))).toHaveLength(recordCount);
});

test('shows an edit that was merged while the profile was opening', async () => {
  const { first, second, recordIds } = await createPairedVaults({ records: [{}] });
  await patchRecord(second.session, recordIds[0], { title: 'Edited' });
  const store = createAppStore(first);
  store.dispatch(showVault(first.vault, { state: 'selectingProfile' }));
  // A session that is opening has loaded its log and is not yet the vault's.
  first.vault.session = null;
  await syncVaults(first.vault, second.vault);
  first.vault.session = first.session;

  store.dispatch(showProfile(first));
  await first.vault.database.readSnapshot(() => Promise.resolve());

  expect(listTitles(first.session)).toEqual(['Edited']);
});
