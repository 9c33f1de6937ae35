import fc from 'fast-check';

import { pairDevices } from '../../dev/sample/pairDevices';
import { DAY_MS } from '../../src/core/durations';
import { createBackupBytes } from '../support/backups';
import { hasErrorCode } from '../../src/core/errors';
import { deleteProfile } from '../../src/core/profiles/manageProfiles';
import { findSummary, getRecord, getRecordLog } from '../../src/core/records/readRecords';
import {
  createRecord,
  patchRecord,
  purgeRecords,
  restoreRecords,
  trashRecords,
  writeRecords,
} from '../../src/core/records/recordStore';
import { markPaid } from '../../src/core/schedule/payments';
import { readHistory } from '../../src/core/storage/readEntities';
import { findDevice } from '../../src/core/sync/devices';
import { readStateDigest } from '../../src/core/sync/replicaState';
import {
  createMemberProfile,
  restoreOnNewDevice,
} from '../../src/core/sync/testing/syncTestSupport';
import { createJoinedDevice, syncVaults, type TestDevice } from '../support/createPairedVaults';
import { createTestRecordValues, createTestVault } from '../support/createTestVault';

const BILL = { category: 'bill', dueDate: '2027-01-31', recurrence: 'monthly' } as const;
const MAX_DEVICE_COUNT = 5;

interface Family {
  devices: TestDevice[];
  recoveryCode: string;
  backupBytes: Uint8Array;
  recordIds: string[];
  purgedIds: Set<string>;
  edits: { recordId: string; text: string }[];
  payments: { recordId: string; dueDate: string }[];
  memberId: string;
  memberRecordId: string;
  /** The actions and outcomes that occurred; a skipped step adds none. */
  events: Set<string>;
}

interface Target {
  family: Family;
  device: TestDevice;
  peerDevice: TestDevice;
  recordId: string;
  randomInteger: number;
}

async function editText({ family, device, recordId, randomInteger }: Target) {
  const text = `Edit ${family.edits.length}`;
  const changes = randomInteger % 2 ? { title: text } : { fields: { notes: text } };
  await patchRecord(device.session, recordId, changes);
  family.edits.push({ recordId, text });
}

/** Skips two devices that lack each other's `device` entity. */
async function syncIfPaired({ vault: initiator }: TestDevice, { vault: responder }: TestDevice) {
  if (findDevice(initiator, responder.deviceId) && findDevice(responder, initiator.deviceId))
    await syncVaults(initiator, responder);
}

const RECORD_ACTIONS = {
  edit: editText,
  trash: ({ device, recordId }: Target) => trashRecords(device.session, [recordId]),
  untrash: ({ device, recordId }: Target) => restoreRecords(device.session, [recordId]),
  async purge({ family, device, recordId }: Target) {
    await purgeRecords(device.session, [recordId]);
    family.purgedIds.add(recordId);
  },
  async pay({ family, device, recordId }: Target) {
    const dueDate = (await getRecord(device.session, recordId)).dueDate!;
    await markPaid(device.session, recordId, dueDate);
    family.payments.push({ recordId, dueDate });
  },
};

const DEVICE_ACTIONS = {
  async create({ family, device }: Target) {
    family.recordIds.push(await createRecord(device.session, createTestRecordValues(BILL)));
  },
  sync: ({ device, peerDevice }: Target) => syncIfPaired(device, peerDevice),
  async dropSync({ family, device, peerDevice, randomInteger }: Target) {
    const { network } = device.services;
    network.dropConnectionsAfter(1 + randomInteger);
    await syncIfPaired(device, peerDevice).catch((error: unknown) => {
      if (!hasErrorCode(error, 'connectionLost') && !hasErrorCode(error, 'handshakeFailed'))
        throw error;
      family.events.add('droppedSync');
    });
    network.dropConnectionsAfter(Infinity);
  },
  async skewClock({ device: { services }, randomInteger }: Target) {
    services.clock.setTime(services.clock.getTimeMs() + ((randomInteger % 801) - 400) * DAY_MS);
  },
  async createBackup({ family, device }: Target) {
    family.backupBytes = await createBackupBytes(device.vault);
  },
  async restoreBackup({ family, device }: Target) {
    if (family.devices.length === MAX_DEVICE_COUNT) return;
    const restored = await restoreOnNewDevice(
      device.services,
      family.backupBytes,
      family.recoveryCode,
    );
    await pairDevices(device.session, restored.session);
    family.devices.push(restored);
    family.events.add('restoredDevice');
  },
  async deleteMember({ family, device }: Target) {
    if (!device.session.profileLogs.has(family.memberId)) return;
    await deleteProfile(device.session, family.memberId);
    family.purgedIds.add(family.memberRecordId);
    family.events.add('deletedProfile');
  },
};

const ACTIONS = { ...RECORD_ACTIONS, ...DEVICE_ACTIONS };
type ActionName = keyof typeof ACTIONS;

const steps = fc.record({
  name: fc.oneof(
    fc.constantFrom<ActionName>('edit', 'edit', 'sync'),
    fc.constantFrom(...(Object.keys(ACTIONS) as ActionName[])),
  ),
  deviceIndex: fc.nat(59),
  peerOffset: fc.nat(59),
  recordIndex: fc.nat(59),
  randomInteger: fc.noBias(fc.nat(4_000)),
});

async function createFamily(deviceCount: number, events: Set<string>): Promise<Family> {
  const owner = await createTestVault({ records: [BILL, BILL, BILL, BILL] });
  const memberId = await createMemberProfile(owner.session);
  const [memberRecordId] = await writeRecords(owner.session, (writer) =>
    writer.createRecords([createTestRecordValues(BILL)], { profileId: memberId }),
  );
  const backupBytes = await createBackupBytes(owner.vault);
  const devices: TestDevice[] = [owner];
  while (devices.length < deviceCount) devices.push(await createJoinedDevice(devices.at(-1)!));
  return {
    devices,
    backupBytes,
    memberId,
    memberRecordId,
    recoveryCode: owner.recoveryCode,
    recordIds: [...owner.recordIds, memberRecordId],
    purgedIds: new Set(),
    edits: [],
    payments: [],
    events,
  };
}

/** Repeats until every device knows every other and holds the same change sets. */
async function syncAllPairs(family: Family) {
  for (let round = 0; round < MAX_DEVICE_COUNT; round++) {
    for (const [index, device] of family.devices.entries()) {
      for (const peerDevice of family.devices.slice(0, index))
        await syncIfPaired(device, peerDevice);
    }
    const digests = await Promise.all(family.devices.map(({ vault }) => readStateDigest(vault)));
    if (new Set(digests).size === 1) return;
  }
  throw new Error(`state digests differ after ${MAX_DEVICE_COUNT} rounds`);
}

async function readRecordState({ session, vault }: TestDevice, recordId: string) {
  const summary = findSummary(session, recordId);
  if (!summary) return null;
  const history = await readHistory(vault.database, getRecordLog(session, recordId), recordId);
  return { summary, record: await getRecord(session, recordId), history };
}

async function assertConverged({ devices, recordIds, purgedIds, edits, payments }: Family) {
  for (const recordId of recordIds) {
    const states = await Promise.all(devices.map((device) => readRecordState(device, recordId)));
    expect(states).toEqual(devices.map(() => states[0]));
    expect(states[0] === null).toBe(purgedIds.has(recordId));
    if (!states[0]) continue;
    const writtenValues = states[0].history.flatMap(({ changes }) =>
      Object.values(changes).map(([, value]) => value),
    );
    const expectedTexts = edits
      .filter((edit) => edit.recordId === recordId)
      .map(({ text }) => text);
    expect(writtenValues).toEqual(expect.arrayContaining(expectedTexts));
    const paidDates = payments
      .filter((item) => item.recordId === recordId)
      .map(({ dueDate }) => dueDate);
    expect(states[0].record.payments.map(({ dueDate }) => dueDate).sort()).toEqual(
      [...new Set(paidDates)].sort(),
    );
  }
}

test('3 to 5 devices converge, and keep every edit unless its record was deleted for good', async () => {
  const events = new Set<string>();
  const scenarios = fc.array(steps, { minLength: 30, maxLength: 60 });
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 3, max: MAX_DEVICE_COUNT }),
      scenarios,
      async (deviceCount, scenario) => {
        const family = await createFamily(deviceCount, events);
        const { devices, recordIds } = family;
        for (const { name, deviceIndex, peerOffset, recordIndex, randomInteger } of scenario) {
          const device = devices[deviceIndex % devices.length];
          const peerDevice =
            devices[(deviceIndex + 1 + (peerOffset % (devices.length - 1))) % devices.length];
          const recordId = recordIds[recordIndex % recordIds.length];
          if (name in RECORD_ACTIONS && !findSummary(device.session, recordId)) continue;
          await ACTIONS[name]({ family, device, peerDevice, recordId, randomInteger });
          events.add(name);
        }
        await syncAllPairs(family);
        await assertConverged(family);
        for (const { services } of devices) await services.restartProcess();
      },
    ),
    { seed: 7, numRuns: 15, endOnFailure: true },
  );
  expect(events).toEqual(
    new Set([...Object.keys(ACTIONS), 'droppedSync', 'restoredDevice', 'deletedProfile']),
  );
});
