import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { TEST_PIN } from '../../../dev/testPin';
import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestVault } from '../../../tests/support/createTestVault';
import { createLockedVault } from './testing/lockedVault';
import { unlockWithPin } from './unlockVault';
import { lockVault } from './vault';
import { inspectVault } from './vaultStatus';

test.each([
  ['an empty keystore', async () => createTestServices()],
  ['its own device secret', createLockedVault],
])(
  'the right PIN does not open a database copied to a device with %s',
  async (_name, createDevice) => {
    const [source, target] = [await createLockedVault(), await createDevice()];
    cpSync(source.rootDirectory, target.rootDirectory, { recursive: true });
    await expect(unlockWithPin(target, TEST_PIN)).rejects.toMatchObject({
      code: 'keystoreUnavailable',
    });
    expect(await inspectVault(target)).toEqual({ state: 'recoveryRequired' });
  },
);

test('keystore items without a database are cleared', async () => {
  const services = await createLockedVault({ usesBiometrics: true });
  await services.fileSystem.remove('data');
  expect(await inspectVault(services)).toEqual({ state: 'empty', wasWiped: false });
  expect([...services.keystore.items.keys()]).toEqual([]);
});

test('a database of a newer format is refused and left untouched', async () => {
  const { services, vault } = await createTestVault();
  await vault.database.runTransaction((transaction) =>
    transaction.executeScript('PRAGMA user_version = 99'),
  );
  await lockVault(vault);
  const path = join(services.rootDirectory, vault.directory, 'vault.db');
  const expectedBytes = readFileSync(path);
  expect(await inspectVault(services)).toEqual({ state: 'newerFormat' });
  expect(readFileSync(path).equals(expectedBytes)).toBe(true);
});
