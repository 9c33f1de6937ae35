import { MINUTE_MS } from '../../src/core/durations';
import { refreshRates } from '../../src/core/money/rateStore';
import { writeSnapshots } from '../../src/core/money/snapshots';
import { createProfile } from '../../src/core/profiles/manageProfiles';
import type { Session } from '../../src/core/profiles/session';
import type { Attachment } from '../../src/core/records/record';
import { writeRecords } from '../../src/core/records/recordStore';
import { addDays, toCalendarDate, toLocalTimeMs } from '../../src/core/schedule/calendarDate';
import { getNextDueDate } from '../../src/core/schedule/getNextDueDate';
import type { CalendarDate } from '../../src/core/schedule/types';
import type { Services } from '../../src/core/services';
import { lockVault } from '../../src/core/vault/vault';
import { ACCENT_COLORS } from '../../src/theme/colors';
import { FakeClock } from '../fakes/FakeClock';
import { FakeEntitlements } from '../fakes/FakeEntitlements';
import { FakeRateSource } from '../fakes/FakeRateSource';
import { createConfirmedVault } from './createConfirmedVault';
import { BILL_RECORDS } from './records/bills';
import { DEBT_RECORDS } from './records/debts';
import { DOCUMENT_RECORDS } from './records/documents';
import { INSURANCE_RECORDS } from './records/insurance';
import { MONEY_RECORDS } from './records/money';
import { PEOPLE_AND_LOGIN_RECORDS } from './records/peopleAndLogins';
import { PROPERTY_RECORDS } from './records/property';
import { ANYA_RECORDS, GRANDPA_RECORDS, RAVI_RECORDS } from './records/relatives';
import { HISTORY_DAY_COUNT, planSampleHistory, type SampleHistory } from './sampleHistory';
import type { SampleRecord } from './sampleRecord';
import { SeededRandom } from './SeededRandom';
import { storeFileContents } from './storeFileContents';

const EDIT_HOUR = 19;

const OWNER_RECORDS = [
  ...MONEY_RECORDS,
  ...DEBT_RECORDS,
  ...BILL_RECORDS,
  ...INSURANCE_RECORDS,
  ...PROPERTY_RECORDS,
  ...DOCUMENT_RECORDS,
  ...PEOPLE_AND_LOGIN_RECORDS,
];

const RELATIVES = [
  { name: 'Ravi', color: ACCENT_COLORS.teal, relationship: 'partner', records: RAVI_RECORDS },
  { name: 'Anya', color: ACCENT_COLORS.rose, relationship: 'child', records: ANYA_RECORDS },
  {
    name: 'Grandpa',
    color: ACCENT_COLORS.gold,
    relationship: 'dependent',
    records: GRANDPA_RECORDS,
  },
] as const;

interface StoredSample extends SampleHistory {
  recordId: string;
}

async function storeSampleFiles(session: Session, sample: SampleRecord): Promise<Attachment[]> {
  const attachments: Attachment[] = [];
  for (const contents of sample.createFiles?.() ?? []) {
    attachments.push(await storeFileContents(session, contents));
  }
  return attachments;
}

async function createSampleRecords(
  session: Session,
  profileId: string,
  samples: readonly SampleRecord[],
  today: CalendarDate,
): Promise<StoredSample[]> {
  const random = new SeededRandom(samples.length);
  const histories: SampleHistory[] = [];
  for (const sample of samples) {
    const attachments = await storeSampleFiles(session, sample);
    histories.push(planSampleHistory({ ...sample, attachments }, today, random));
  }
  const valuesList = histories.map(({ initialValues }) => initialValues);
  const recordIds = await writeRecords(session, (writer) =>
    writer.createRecords(valuesList, { profileId }),
  );
  return histories.map((history, index) => ({ ...history, recordId: recordIds[index]! }));
}

async function writeDailyChanges(
  session: Session,
  samples: StoredSample[],
  date: CalendarDate,
): Promise<void> {
  await writeRecords(session, async (writer) => {
    for (const { recordId, valuesByDate, paymentsByDate } of samples) {
      const value = valuesByDate.get(date);
      if (value) await writer.editRecord(recordId, () => ({ value }));
      const payment = paymentsByDate.get(date);
      if (!payment) continue;
      await writer.editRecord(recordId, (record) => ({
        dueDate: getNextDueDate({ ...record, dueDate: payment.dueDate }),
        payments: [payment, ...record.payments],
      }));
    }
  });
}

/**
 * Creates an invented family's vault by replaying its last year, and leaves it locked under
 * `TEST_PIN`. It exceeds the free limits, so unlock the purchase to add records afterwards.
 */
export async function loadSampleFamily(
  services: Services,
  { includesRelatives = false } = {},
): Promise<{ recoveryCode: string }> {
  const nowMs = services.clock.getTimeMs();
  const today = toCalendarDate(nowMs);
  const startDate = addDays(today, -HISTORY_DAY_COUNT);
  const clock = new FakeClock({ timeMs: toLocalTimeMs(startDate, EDIT_HOUR) });
  const entitlements = new FakeEntitlements();
  entitlements.setUnlocked(true);

  const { session, recoveryCode } = await createConfirmedVault({
    ...services,
    clock,
    entitlements,
    rateSource: new FakeRateSource(services.clock),
  });
  const samples = await createSampleRecords(session, session.profileId, OWNER_RECORDS, today);
  for (const { records, ...profile } of includesRelatives ? RELATIVES : []) {
    // Profiles are listed in order of creation.
    clock.advanceTime(MINUTE_MS);
    const profileId = await createProfile(session, profile);
    samples.push(...(await createSampleRecords(session, profileId, records, today)));
  }

  await refreshRates(session.vault, null);
  for (let date = startDate; date <= today; date = addDays(date, 1)) {
    clock.setTime(Math.min(toLocalTimeMs(date, EDIT_HOUR + 1), nowMs));
    await writeDailyChanges(session, samples, date);
    const hasNewValue = samples.some(({ valuesByDate }) => valuesByDate.has(date));
    if (hasNewValue || date === startDate) await writeSnapshots(session);
  }

  await lockVault(session.vault);
  return { recoveryCode };
}
