import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { openOwnerSession } from '../../dev/sample/openOwnerSession';
import { getRecord } from '../../src/core/records/readRecords';
import { importTestShare } from '../../src/core/sharing/testing/shareTestSupport';
import { readRecordFile, restoreWithCode } from '../support/backups';
import { createTestServices } from '../support/createTestServices';
import { createTestVault } from '../support/createTestVault';

// Each directory holds what one released format wrote, with invented data. Never regenerate one:
// a change of format adds a directory, and a migration that keeps these tests passing.
const FIXTURES_DIRECTORY = join(__dirname, '../fixtures');

describe.each(readdirSync(FIXTURES_DIRECTORY))('%s', (formatName) => {
  const readFixture = (name) => readFileSync(join(FIXTURES_DIRECTORY, formatName, name));
  const contents = JSON.parse(readFixture('contents.json').toString());
  const { timeMs } = contents;

  async function expectWholeVault(session) {
    const records = await Promise.all(contents.records.map(({ id }) => getRecord(session, id)));
    expect(records).toMatchObject(contents.records);
    expect(await readRecordFile(session, contents.attachmentRecordId)).toBe(
      Buffer.from(contents.attachmentText).toString('hex'),
    );
  }

  test('the vault opens whole with its PINs', async () => {
    const services = createTestServices({ timeMs });
    const vaultsDirectory = join(FIXTURES_DIRECTORY, formatName, 'vaults');
    cpSync(vaultsDirectory, join(services.rootDirectory, 'data/vaults'), { recursive: true });
    await services.keystore.setItem('deviceSecret', contents.deviceSecret);
    await expectWholeVault(await openOwnerSession(services, contents));
  });

  test('the backup restores whole with its recovery code', async () => {
    const services = createTestServices({ timeMs });
    await expectWholeVault(
      await restoreWithCode(services, readFixture('backup.tar'), contents.recoveryCode),
    );
  });

  test('the share imports with its passcode', async () => {
    const { session } = await createTestVault({ timeMs });
    const share = await importTestShare(session, {
      bytes: readFixture('share.bin'),
      passcode: contents.sharePasscode,
    });
    const { title, fields, totpSecret } = contents.records[0];
    expect(share.records).toMatchObject([
      { title, fields, totpSecret },
      { attachments: [{ name: 'deed.pdf' }] },
    ]);
  });
});
