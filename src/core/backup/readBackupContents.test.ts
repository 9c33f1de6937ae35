import { createTestVault } from '../../../tests/support/createTestVault';
import { readAllRecords } from '../records/readRecords';
import { readBackupContents } from './readBackupContents';
import { createBackupBytes, openBackupBytes } from './testing/backupFiles';

test('yields the records that the vault holds', async () => {
  const { services, session, vault, recoveryCode } = await createTestVault({
    records: [{ title: 'Savings', value: '1000' }],
  });
  const backup = await openBackupBytes(
    services.crypto,
    await createBackupBytes(vault),
    recoveryCode,
  );

  const { records } = await readBackupContents(backup);

  expect(records).toEqual((await readAllRecords(session, 'family')).records);
});
