import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { TEST_PIN } from '../../../dev/testPin';
import { createTestServices } from '../../../tests/support/createTestServices';
import { createTestVault } from '../../../tests/support/createTestVault';
import { getProfileLog } from '../profiles/session';
import { writeFileBytes } from '../storage/files';
import { changeVaultPin, storeBiometricKey } from './unlockMethods';
import { unlockWithBiometrics, unlockWithPin, verifyVaultPin } from './unlockVault';
import { lockVault } from './vault';
import { inspectVault } from './vaultStatus';

const WRONG_PIN = '000001';

async function createLockedVault({ usesBiometrics = false } = {}) {
  const { services, vault } = await createTestVault();
  if (usesBiometrics) await storeBiometricKey(vault, 'prompt');
  await lockVault(vault);
  return services;
}

async function enterWrongPins(services, count) {
  const results = [];
  while (results.length < count) results.push(await unlockWithPin(services, WRONG_PIN));
  return results;
}

const createLockedStatus = (failedAttemptCount) => ({ state: 'locked', failedAttemptCount });

test('locking zeroes every key', async () => {
  const { vault, session } = await createTestVault();
  const keys = [vault.log.key, vault.pinWrapKey, getProfileLog(session).key];
  await lockVault(vault);
  expect(keys.flatMap((key) => [...key])).toEqual(Array(96).fill(0));
});

test('each wrong PIN counts, and the fifth wipes', async () => {
  const results = await enterWrongPins(await createLockedVault(), 5);
  expect(results.map((result) => result.failedAttemptCount ?? result.status)).toEqual([
    1,
    2,
    3,
    4,
    'wiped',
  ]);
});

test('the right PIN on the fifth attempt unlocks and resets the count', async () => {
  const services = await createLockedVault();
  await enterWrongPins(services, 4);
  await lockVault((await unlockWithPin(services, TEST_PIN)).vault);
  expect(await inspectVault(services)).toEqual(createLockedStatus(0));
});

test('a wipe leaves no keystore item, setting, notification or vault file', async () => {
  const services = await createLockedVault({ usesBiometrics: true });
  await services.settingsStore.setItem('deviceSettings', '{}');
  const cancelAllNotifications = jest.spyOn(services.notifier, 'cancelAllNotifications');
  await enterWrongPins(services, 5);
  expect([...services.keystore.items.keys(), ...services.settingsStore.items.keys()]).toEqual([]);
  expect(cancelAllNotifications).toHaveBeenCalled();
  expect((await services.fileSystem.listDirectory('data')).map(({ name }) => name)).toEqual([
    'wipeNotice',
  ]);
});

test('a wipe keeps the in-app backups', async () => {
  const services = await createLockedVault();
  await writeFileBytes(services.fileSystem, 'data/backups/id/backup.tar', new Uint8Array(1));
  await enterWrongPins(services, 5);
  expect(await services.fileSystem.exists('data/backups/id/backup.tar')).toBe(true);
});

test('killing the app during a guess still counts it', async () => {
  const services = await createLockedVault();
  services.crypto.derivePbkdf2Key = async () => {
    services.faults.failWrite(1, 'crash');
    throw new Error('the process was killed during key derivation');
  };
  await expect(unlockWithPin(services, WRONG_PIN)).rejects.toThrow('killed');
  await services.restartProcess();
  expect(await inspectVault(services)).toEqual(createLockedStatus(1));
});

test('the PIN is not checked when the count cannot be written', async () => {
  const services = await createLockedVault();
  const deriveKey = jest.spyOn(services.crypto, 'derivePbkdf2Key');
  jest.spyOn(services.keystore, 'setItem').mockRejectedValue(new Error('setItem failed'));
  await expect(unlockWithPin(services, TEST_PIN)).rejects.toMatchObject({
    code: 'keystoreUnavailable',
  });
  expect(deriveKey).not.toHaveBeenCalled();
});

test('an incomplete PIN does not count', async () => {
  const services = await createLockedVault();
  await expect(unlockWithPin(services, '123')).rejects.toMatchObject({ code: 'invalidPin' });
  expect(await inspectVault(services)).toEqual(createLockedStatus(0));
});

test('simultaneous guesses each count', async () => {
  const services = await createLockedVault();
  await Promise.all([1, 2, 3].map(() => unlockWithPin(services, WRONG_PIN)));
  expect(await inspectVault(services)).toEqual(createLockedStatus(3));
});

test('a prompt inside the unlocked vault shares the counter and wipes', async () => {
  const { services, vault } = await createTestVault();
  for (let attempt = 1; attempt <= 5; attempt++) await verifyVaultPin(vault, WRONG_PIN);
  expect(await inspectVault(services)).toEqual({ state: 'empty', wasWiped: true });
});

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

test('biometrics unlock the vault', async () => {
  const services = await createLockedVault({ usesBiometrics: true });
  expect((await unlockWithBiometrics(services, 'prompt')).status).toBe('unlocked');
});

test('a new fingerprint invalidates biometrics without counting an attempt', async () => {
  const services = await createLockedVault({ usesBiometrics: true });
  services.keystore.changeBiometricEnrolment();
  expect(await unlockWithBiometrics(services, 'prompt')).toEqual({ status: 'invalidated' });
  expect(await inspectVault(services)).toEqual(createLockedStatus(0));
});

test('a biometric key from before a PIN change no longer unlocks', async () => {
  const { services, vault } = await createTestVault();
  await storeBiometricKey(vault, 'prompt');
  await changeVaultPin(vault, '918273');
  await lockVault(vault);
  expect(await unlockWithBiometrics(services, 'prompt')).toEqual({ status: 'invalidated' });
});

test.each([
  ['writes', ['setItem']],
  ['writes and deletions', ['setItem', 'deleteItem']],
])('a right fifth PIN does not wipe when the keystore then refuses %s', async (_name, methods) => {
  const services = await createLockedVault();
  await enterWrongPins(services, 4);
  const deriveKey = services.crypto.derivePbkdf2Key;
  services.crypto.derivePbkdf2Key = (...inputs) => {
    for (const method of methods)
      jest.spyOn(services.keystore, method).mockRejectedValue('refused');
    return deriveKey(...inputs);
  };
  await lockVault((await unlockWithPin(services, TEST_PIN)).vault);
  expect(await inspectVault(services)).toEqual(createLockedStatus(0));
});
