import {
  createBackupBytes,
  listTitles,
  NEW_PINS,
  readBackupBytes,
} from '../../../../tests/support/backups';
import { createTestServices } from '../../../../tests/support/createTestServices';
import { createTestVault } from '../../../../tests/support/createTestVault';
import { setProfilePin } from '../../profiles/manageProfiles';
import { openProfile } from '../../profiles/openProfile';
import { closeBackup } from '../openBackup';
import { prepareRestore } from './prepareRestore';
import { restoreBackup } from './restoreBackup';

// A lock unmounts the Restore screen, which closes the plan while the restore still runs.
test.each([0, 50, 85])('closing the plan at %i% does not affect the restore', async (percent) => {
  const source = await createTestVault({ records: [{ title: 'Savings' }] });
  await setProfilePin(source.session, source.session.profileId, '135790');
  const services = createTestServices();
  const archive = await readBackupBytes(services.crypto, await createBackupBytes(source.vault));
  const plan = await prepareRestore(services, {
    archive,
    session: null,
    code: source.recoveryCode,
  });

  const { vault, profileId } = await restoreBackup(services, plan, NEW_PINS, (completedCount) => {
    if (completedCount >= percent) closeBackup(plan.backup);
  });

  const { session } = await openProfile(vault, profileId, NEW_PINS.ownerPin);
  expect(listTitles(session)).toEqual(['Savings']);
});
