import { storeFileContents } from '../../dev/sample/storeFileContents';
import { createProfile, setProfilePin } from '../../src/core/profiles/manageProfiles';
import { openProfile } from '../../src/core/profiles/openProfile';
import type { ProfileValues } from '../../src/core/profiles/profile';
import type { Session } from '../../src/core/profiles/session';
import { writeRecords } from '../../src/core/records/recordStore';
import type { Vault } from '../../src/core/vault/vault';
import { createTestRecordValues, createTestVault, type TestRecord } from './createTestVault';

export const OWNER_PIN = '135790';
export const MEMBER_PIN = '246801';
export const WRONG_PIN = '000000';
export const FILE_BYTES = new Uint8Array([1, 2, 3, 4]);

export const MEMBER_VALUES = { name: 'Ravi', color: '#128BA5', relationship: 'partner' } as const;

interface FamilyOptions {
  /** False leaves both profiles without a PIN. */
  hasPins?: boolean;
  member?: Partial<ProfileValues>;
}

export async function openTestProfile(vault: Vault, profileId: string, pin?: string) {
  const result = await openProfile(vault, profileId, pin);
  if (result.status !== 'opened') throw new Error(`openProfile returned ${result.status}`);
  return result.session;
}

export function storeTestAttachment(session: Session, bytes: Uint8Array = FILE_BYTES) {
  return storeFileContents(session, { name: 'deed.pdf', mimeType: 'application/pdf', bytes });
}

async function addMonthlyLoan(session: Session, profileId: string, overrides: TestRecord) {
  const values = createTestRecordValues({
    category: 'loan',
    paymentAmount: '50',
    dueDate: '2027-03-31',
    recurrence: 'monthly',
    attachments: [await storeTestAttachment(session)],
    ...overrides,
  });
  const [id] = await writeRecords(session, (writer) =>
    writer.createRecords([values], { profileId }),
  );
  return id!;
}

/** The owner Maya and her partner Ravi, each with one loan that has a file. Maya's is open. */
export async function createFamilyVault({ hasPins = true, member }: FamilyOptions = {}) {
  const device = await createTestVault({ ownerName: 'Maya' });
  const { session, vault } = device;
  const ownerId = session.profileId;
  if (hasPins) await setProfilePin(session, ownerId, OWNER_PIN);
  const memberValues = { ...MEMBER_VALUES, ...member };
  const memberId = await createProfile(session, memberValues, hasPins ? MEMBER_PIN : null);
  return {
    ...device,
    ownerId,
    memberId,
    ownerRecordId: await addMonthlyLoan(session, ownerId, { title: 'Mortgage', value: '9000' }),
    memberRecordId: await addMonthlyLoan(session, memberId, { title: 'Car loan', value: '700' }),
    openOwner: () => openTestProfile(vault, ownerId, OWNER_PIN),
    openMember: () => openTestProfile(vault, memberId, MEMBER_PIN),
  };
}
