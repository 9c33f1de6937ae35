import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { TEST_PIN } from '../../dev/testPin';
import { storeAttachment } from '../../src/core/attachments/attachmentStore';
import { createLocalBackup } from '../../src/core/backup/createLocalBackup';
import { encodeUtf8 } from '../../src/core/encoding';
import { createProfile, updateProfile } from '../../src/core/profiles/manageProfiles';
import { getProfileLog } from '../../src/core/profiles/session';
import { CATEGORY_IDS } from '../../src/core/records/categories';
import { createRecord, patchRecord } from '../../src/core/records/recordStore';
import { getTemplate } from '../../src/core/records/templates';
import { markPaid } from '../../src/core/schedule/payments';
import { scheduleReminders } from '../../src/core/schedule/scheduleReminders';
import { writeFileBytes } from '../../src/core/storage/files';
import { storeBiometricKey } from '../../src/core/vault/unlockMethods';
import { createTestRecordValues, createTestVault } from '../support/createTestVault';

const MARKER = 'zyxwquokka';

const VALUES_BY_FIELD_TYPE = {
  digits: '90817263',
  phone: '+1 555 010 7788',
  email: `${MARKER}@example.com`,
  url: `https://${MARKER}.example`,
  date: '2093-11-17',
  monthYear: '2093-11',
  amount: '8675309.42',
  decimal: '8675309.42',
  iban: 'GB82WEST12345698765432',
  bic: 'QUOKGB2LXXX',
  ifsc: 'QUOK0001234',
  sortCode: '918273',
  bsb: '918273',
  routingNumber: '021000021',
  cardNumber: '4012888888881881',
};

const TOTP_SECRET = 'KRUGS4ZANFZSAYJAONSWG4TFOQ';

// Six digits can occur by chance among the hexadecimal ids.
const DISTINCTIVE_TEXTS = [MARKER, TOTP_SECRET, ...Object.values(VALUES_BY_FIELD_TYPE)].filter(
  (text) => text.length > 6,
);

async function createRecordWithEveryField(session, category) {
  const { fileSystem } = session.vault.services;
  const file = { path: 'cache/original', name: `${MARKER}.txt`, mimeType: `text/${MARKER}` };
  await writeFileBytes(fileSystem, file.path, encodeUtf8(MARKER.repeat(10)));
  const attachment = await storeAttachment(session, file);
  await fileSystem.remove(file.path);

  const fields = getTemplate(category).fields.map(({ key, type }) => [
    key,
    VALUES_BY_FIELD_TYPE[type] ?? MARKER,
  ]);
  const values = createTestRecordValues({
    category,
    title: MARKER,
    fields: Object.fromEntries(fields),
    customFields: [{ id: 'custom', label: MARKER, value: MARKER, isSecret: false }],
    tags: [MARKER],
    attachments: [attachment],
    value: VALUES_BY_FIELD_TYPE.amount,
    paymentAmount: VALUES_BY_FIELD_TYPE.amount,
    dueDate: VALUES_BY_FIELD_TYPE.date,
    recurrence: 'yearly',
    totpSecret: TOTP_SECRET,
  });
  const recordId = await createRecord(session, values);
  await patchRecord(session, recordId, { title: `${MARKER} edited` });
  await markPaid(session, recordId, values.dueDate);
}

function readStoredBytes({ rootDirectory, keystore, settingsStore }) {
  const files = readdirSync(rootDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .flatMap(({ parentPath, name }) => [Buffer.from(name), readFileSync(join(parentPath, name))]);
  const items = [keystore.items, settingsStore.items].flatMap((store) =>
    [...store.keys()].map((name) => Buffer.from(`${name}=${store.get(name)}`)),
  );
  return Buffer.concat([...files, ...items]);
}

let device;
let storedBytes;

beforeAll(async () => {
  device = await createTestVault({ ownerName: MARKER });
  const { session, vault } = device;
  await createProfile(session, {
    name: `${MARKER} junior`,
    color: '#128BA5',
    relationship: 'child',
  });
  await updateProfile(session, session.profileId, { showsRecordNamesInNotifications: true });
  for (const category of CATEGORY_IDS) await createRecordWithEveryField(session, category);
  await scheduleReminders(session);
  await storeBiometricKey(vault, 'prompt');
  await createLocalBackup(vault, 'manual');
  storedBytes = readStoredBytes(device.services);
});

test('the search covers the database, its log and the backup', () => {
  for (const text of ['SQLite format 3', 'vault.db-wal', 'header.json', 'deviceSecret=']) {
    expect(storedBytes.includes(text)).toBe(true);
  }
});

test.each(DISTINCTIVE_TEXTS)('%s is in no file, setting or keystore item', (text) => {
  expect(storedBytes.includes(text)).toBe(false);
  expect(storedBytes.includes(Buffer.from(text, 'utf16le'))).toBe(false);
});

test('the PIN and the recovery code are stored nowhere', () => {
  // The delimiters keep the digits from matching part of a hexadecimal id.
  expect(storedBytes.includes(`"${TEST_PIN}"`)).toBe(false);
  expect(storedBytes.includes(`=${TEST_PIN}`)).toBe(false);
  expect(storedBytes.includes(device.recoveryCode)).toBe(false);
});

test.each(['latin1', 'base64', 'hex'])('no key of the vault is stored as %s', (encoding) => {
  for (const key of [device.vault.log.key, getProfileLog(device.session).key]) {
    expect(storedBytes.includes(Buffer.from(key).toString(encoding), 'latin1')).toBe(false);
  }
});
