import { unpackTar } from 'modern-tar';

import {
  addRecordWithFile,
  createBackupBytes,
  openBackupBytes,
} from '../../../tests/support/backups';
import { createTestVault } from '../../../tests/support/createTestVault';
import { createMemorySource } from '../crypto/chunkedEncryption';
import { getProfileLog } from '../profiles/session';
import { writeLocalSecret } from '../storage/localData';
import { readBackupFiles } from './archive';
import { openBackupWithCode, readBackupTables } from './openBackup';
import { readBackupContents } from './readBackupContents';

let source;
let bytes;
let files;
beforeAll(async () => {
  source = await createTestVault({ records: [{ title: 'Distinctive title' }] });
  const { session, vault } = source;
  source.attachmentId = (await addRecordWithFile(session, Buffer.from('Secret deed'))).attachmentId;
  await vault.database.runTransaction(async (transaction) => {
    await writeLocalSecret(transaction, vault.log, 'deviceKey', 'private');
    await writeLocalSecret(transaction, getProfileLog(session), 'draft', 'private');
  });
  bytes = await createBackupBytes(vault);
  const entries = await unpackTar(bytes, { strict: true });
  files = new Map(entries.map(({ header, data }) => [header.name, Buffer.from(data ?? [])]));
});

test('another tar reader lists the documented entries in order', () => {
  expect([...files.keys()]).toEqual([
    'README.txt',
    'recover.html',
    'header.json',
    'vault.bin',
    `attachments/${source.attachmentId}`,
  ]);
});

test('the header holds the recovery slot without the backup key under the master key', () => {
  const { recoverySlot } = JSON.parse(files.get('header.json').toString());

  expect(Object.keys(recoverySlot)).toEqual(['kitId', 'kdf', 'wrappedKeys']);
});

test('the README names the kit that opens the backup', () => {
  const { kitId } = source.vault.keySlots.getSlot('recovery');

  expect(files.get('README.txt').toString()).toContain(`kit id ${kitId}`);
});

test.each(['Distinctive title', 'Secret deed', 'deed.pdf', 'Maya'])(
  'the file does not contain "%s" in plaintext',
  (text) => {
    expect(Buffer.from(bytes).includes(text)).toBe(false);
  },
);

test('the body holds no PIN slot and none of the secrets that stay on the device', async () => {
  const backup = await openBackupBytes(source.services.crypto, bytes, source.recoveryCode);

  const { keySlots, localSecrets } = await readBackupTables(backup);

  expect(keySlots.map(({ id }) => id)).toEqual(['recovery', `member/${source.session.profileId}`]);
  expect(localSecrets.map(({ name }) => name)).toEqual(['backupKeys']);
});

test('the unpacked files open like the archive', async () => {
  const { crypto } = source.services;
  const sources = new Map([...files].map(([name, data]) => [name, createMemorySource(data)]));
  const archive = await readBackupFiles(crypto, sources);

  const contents = await readBackupContents(
    await openBackupWithCode(crypto, archive, source.recoveryCode),
  );

  expect(contents.records.map(({ title }) => title)).toEqual(['Distinctive title', 'Deed']);
});
