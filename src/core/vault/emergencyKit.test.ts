import { openOwnerSession } from '../../../dev/sample/openOwnerSession';
import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestVault } from '../../../tests/support/createTestVault';
import { splitRecoveryCode } from '../crypto/recoveryCode';
import { createVault } from './createVault';
import { beginKitReplacement, confirmKit, readPendingKit } from './emergencyKit';
import { checkRecoveryCode } from './recoverVault';
import { NEW_VAULT } from './testing/newVault';
import { lockVault } from './vault';

const getCheckGroups = ({ code, checkGroupIndexes }) =>
  checkGroupIndexes.map((index) => splitRecoveryCode(code)[index]);

test('an unconfirmed code is shown again after a restart', async () => {
  const services = createTestServices();
  const kit = await readPendingKit(await createVault(services, NEW_VAULT));
  await services.restartProcess();
  expect(await readPendingKit(await openOwnerSession(services, NEW_VAULT))).toEqual(kit);
});

test('confirming erases the code', async () => {
  const session = await createVault(createTestServices(), NEW_VAULT);
  await confirmKit(session, getCheckGroups(await readPendingKit(session)));
  expect(await readPendingKit(session)).toBeNull();
});

test('confirming names the group that was typed wrongly', async () => {
  const session = await createVault(createTestServices(), NEW_VAULT);
  const kit = await readPendingKit(session);
  await expect(confirmKit(session, [getCheckGroups(kit)[0], 'UUUUU'])).rejects.toMatchObject({
    details: { groupNumber: kit.checkGroupIndexes[1] + 1 },
  });
});

test('the old code works until its replacement is confirmed', async () => {
  const { services, vault, session, recoveryCode } = await createTestVault();
  await beginKitReplacement(session);
  await lockVault(vault);
  expect(await checkRecoveryCode(services, recoveryCode)).toEqual({ hasOwnerPin: false });
});

async function createVaultWithReplacedKit() {
  const { services, vault, session, recoveryCode } = await createTestVault();
  const kit = await beginKitReplacement(session);
  await confirmKit(session, getCheckGroups(kit));
  await lockVault(vault);
  return { services, kit, recoveryCode };
}

test('the new code works once it is confirmed', async () => {
  const { services, kit } = await createVaultWithReplacedKit();
  expect(await checkRecoveryCode(services, kit.code)).toEqual({ hasOwnerPin: false });
});

test('the old code is refused once its replacement is confirmed', async () => {
  const { services, kit, recoveryCode } = await createVaultWithReplacedKit();
  await expect(checkRecoveryCode(services, recoveryCode)).rejects.toMatchObject({
    details: { kitId: kit.kitId },
  });
});
