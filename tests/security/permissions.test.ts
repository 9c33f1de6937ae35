import { joinDevice } from '../../dev/sample/pairDevices';
import { exportAttachment } from '../../src/core/attachments/exportAttachment';
import { listAuditEvents } from '../../src/core/audit/auditLog';
import { deleteBackups } from '../../src/core/backup/deleteBackups';
import { createLocalBackup } from '../../src/core/backup/createLocalBackup';
import { readLocalBackup } from '../../src/core/backup/localBackups';
import { deleteOldKitBackups } from '../../src/core/backup/oldKitBackups';
import { prepareRestore } from '../../src/core/backup/restore/prepareRestore';
import { createManualBackup } from '../../src/core/backup/runBackups';
import { HOUR_MS } from '../../src/core/durations';
import { exportCsv } from '../../src/core/export/exportCsv';
import { exportReport } from '../../src/core/export/exportReport';
import { importRecords } from '../../src/core/import/importRecords';
import { clearManualRate, refreshRates } from '../../src/core/money/rateStore';
import {
  createProfile,
  deleteProfile,
  setProfilePin,
  updateProfile,
} from '../../src/core/profiles/manageProfiles';
import { restoreRegisters } from '../../src/core/records/historyRestore';
import { moveRecord } from '../../src/core/records/moveRecord';
import { getRecord } from '../../src/core/records/readRecords';
import {
  createRecord,
  patchRecord,
  purgeRecords,
  restoreRecords,
  trashRecords,
} from '../../src/core/records/recordStore';
import { changeTimelineDate, markPaid, undoPayment } from '../../src/core/schedule/payments';
import { createShare } from '../../src/core/sharing/createShare';
import { printFamilySummary, readFamilySummary } from '../../src/core/summary/sessionSummary';
import { removeDevice, renameDevice } from '../../src/core/sync/devices';
import { beginKitReplacement, confirmKit } from '../../src/core/vault/emergencyKit';
import { mergeRemoteChanges } from '../../src/core/vault/mergeRemoteChanges';
import { setPreferredCurrency } from '../../src/core/vault/vaultSettings';
import { eraseEverything } from '../../src/core/vault/wipeVault';
import { updateRateSettings } from '../../src/features/settings/updateRateSettings';
import {
  createFamilyVault,
  MEMBER_VALUES,
  OWNER_PIN,
  storeTestAttachment,
} from '../support/createFamilyVault';
import { createTestServices } from '../support/createTestServices';
import { createTestRecordValues, reopenTestVault } from '../support/createTestVault';

// Each operation acts as `session` on the member's own profile or record.

const EDIT_OPERATIONS = {
  createRecord: ({ session }) => createRecord(session, createTestRecordValues()),
  importRecords: ({ session }) => importRecords(session, [createTestRecordValues()]),
  patchRecord: ({ session, recordId }) => patchRecord(session, recordId, { title: 'Changed' }),
  trashRecords: ({ session, recordId }) => trashRecords(session, [recordId]),
  restoreRecords: ({ session, recordId }) => restoreRecords(session, [recordId]),
  purgeRecords: ({ session, recordId }) => purgeRecords(session, [recordId]),
  restoreRegisters: ({ session, recordId }) => restoreRegisters(session, recordId, { title: 'A' }),
  markPaid: ({ session, recordId }) => markPaid(session, recordId, '2027-03-31'),
  undoPayment: ({ session, recordId }) => undoPayment(session, recordId, '2027-03-31'),
  changeTimelineDate: ({ session, recordId }) => changeTimelineDate(session, { recordId }, null),
  storeAttachment: ({ session }) => storeTestAttachment(session),
  clearManualRate: ({ session }) => clearManualRate(session, 'EUR'),
  updateRateSettings: ({ session }) =>
    updateRateSettings(session, { isRateRefreshEnabled: false })(jest.fn()),
  setPreferredCurrency: ({ session }) => setPreferredCurrency(session, 'EUR'),
};

const SHARE_OPERATIONS = {
  createShare: ({ session, recordId }) =>
    createShare(session, {
      recordIds: [recordId],
      includesSecrets: false,
      includesAttachments: false,
      recipientLabel: 'Anya',
      durationMs: HOUR_MS,
      method: 'file',
    }),
};

const EXPORT_OPTIONS = { scope: 'profile', includesSecrets: true };

const EXPORT_OPERATIONS = {
  exportCsv: ({ session }) => exportCsv(session, EXPORT_OPTIONS),
  exportReport: ({ session }) => exportReport(session, EXPORT_OPTIONS, async () => ''),
  exportAttachment: async ({ session, recordId }) =>
    exportAttachment(session, (await getRecord(session, recordId)).attachments[0]),
  printFamilySummary: async ({ session }) =>
    printFamilySummary(session, (await readFamilySummary(session)).summary),
};

const OWNER_WRITE_OPERATIONS = {
  createProfile: ({ session }) => createProfile(session, { ...MEMBER_VALUES, name: 'Anya' }),
  updateProfile: ({ session, memberId }) => updateProfile(session, memberId, { canEdit: true }),
  setProfilePin: ({ session, ownerId }) => setProfilePin(session, ownerId, '111111'),
  deleteProfile: ({ session, memberId }) => deleteProfile(session, memberId),
  moveRecord: ({ session, recordId, ownerId }) => moveRecord(session, recordId, ownerId),
  beginKitReplacement: ({ session }) => beginKitReplacement(session),
};

const OTHER_OWNER_OPERATIONS = {
  exportFamilyCsv: ({ session }) => exportCsv(session, { ...EXPORT_OPTIONS, scope: 'family' }),
  confirmKit: ({ session }) => confirmKit(session, ['', '']),
  eraseEverything: ({ session }) => eraseEverything(session),
  deleteBackups: ({ session }) => deleteBackups(session, []),
  deleteOldKitBackups: ({ session }) => deleteOldKitBackups(session),
  renameDevice: ({ session }) => renameDevice(session, session.vault.deviceId, 'Tablet'),
  removeDevice: ({ session }) => removeDevice(session, 'device'),
  async prepareRestore({ services, session }) {
    const backup = await createLocalBackup(session.vault, 'manual');
    const archive = await readLocalBackup(services, backup);
    return prepareRestore(services, { archive, session, code: null });
  },
};

const SYNC_OPERATIONS = {
  joinDevice: ({ services, session }) =>
    joinDevice(session, createTestServices({ network: services.network })),
  mergeRemoteChanges: ({ session }) =>
    mergeRemoteChanges(session.vault, { changeSets: [], keySlots: [] }),
  refreshRates: ({ session }) => refreshRates(session.vault, null),
};

async function openMemberContext(member) {
  const family = await createFamilyVault({ member });
  return { ...family, session: await family.openMember(), recordId: family.memberRecordId };
}

async function openReadOnlyContext() {
  const family = await createFamilyVault();
  family.services.device.isRooted = true;
  const session = await reopenTestVault(family.services, { profilePin: OWNER_PIN });
  return { ...family, session, recordId: family.memberRecordId };
}

describe.each([
  ['canEdit', EDIT_OPERATIONS],
  ['canShare', SHARE_OPERATIONS],
  ['canExport', EXPORT_OPERATIONS],
])('%s', (permission, operations) => {
  test.each(Object.entries(operations))('is required by %s', async (_name, runOperation) => {
    const context = await openMemberContext({ [permission]: false });
    await expect(runOperation(context)).rejects.toMatchObject({
      code: 'permissionDenied',
      details: { permission },
    });
  });
});

test.each(Object.entries({ ...OWNER_WRITE_OPERATIONS, ...OTHER_OWNER_OPERATIONS }))(
  'a member with every permission is refused by %s',
  async (_name, runOperation) => {
    await expect(runOperation(await openMemberContext())).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  },
);

test('a member cannot let a new device join', async () => {
  await expect(SYNC_OPERATIONS.joinDevice(await openMemberContext())).rejects.toMatchObject({
    code: 'ownerRequired',
  });
});

describe('read-only mode', () => {
  test.each(
    Object.entries({
      ...EDIT_OPERATIONS,
      ...SHARE_OPERATIONS,
      ...OWNER_WRITE_OPERATIONS,
      ...SYNC_OPERATIONS,
    }),
  )('refuses %s', async (_name, runOperation) => {
    await expect(runOperation(await openReadOnlyContext())).rejects.toMatchObject({
      code: 'readOnly',
    });
  });

  test('allows viewing', async () => {
    const { session, recordId } = await openReadOnlyContext();
    expect((await getRecord(session, recordId)).title).toBe('Car loan');
  });

  test('audits a printed family summary', async () => {
    const context = await openReadOnlyContext();
    await EXPORT_OPERATIONS.printFamilySummary(context);
    const events = await listAuditEvents(context.session);
    expect(events.map(({ type }) => type)).toContain('reportExported');
  });

  test('allows a backup', async () => {
    const { session } = await openReadOnlyContext();
    await expect(createManualBackup(session.vault)).resolves.toBeUndefined();
  });
});
