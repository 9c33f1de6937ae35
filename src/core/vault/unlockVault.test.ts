import { TEST_PIN } from '../../../dev/testPin';
import { WRONG_PIN } from '../../../tests/support/createFamilyVault';
import { createTestVault } from '../../../tests/support/createTestVault';
import { getProfileLog } from '../profiles/session';
import { createLockedVault, enterWrongPins } from './testing/lockedVault';
import { changeVaultPin, storeBiometricKey } from './unlockMethods';
import { unlockWithBiometrics, unlockWithPin, verifyVaultPin } from './unlockVault';
import { lockVault } from './vault';
import { inspectVault } from './vaultStatus';

const createLockedStatus = (failedAttemptCount) => ({ state: 'locked', failedAttemptCount });

function recordCalls(service, calls) {
  return new Proxy(service, {
    get(target, name) {
      if (typeof target[name] !== 'function') return target[name];
      return (...inputs) => {
        calls.push({ name, inputs });
        return target[name](...inputs);
      };
    },
  });
}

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

test('an attempt counts when the process is killed during key derivation', async () => {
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

test('concurrent wrong PINs each count', async () => {
  const services = await createLockedVault();
  await Promise.all([1, 2, 3].map(() => unlockWithPin(services, WRONG_PIN)));
  expect(await inspectVault(services)).toEqual(createLockedStatus(3));
});

test('a prompt inside the unlocked vault shares the counter and wipes', async () => {
  const { services, vault } = await createTestVault();
  for (let attempt = 1; attempt <= 5; attempt++) await verifyVaultPin(vault, WRONG_PIN);
  expect(await inspectVault(services)).toEqual({ state: 'empty', wasWiped: true });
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

test('only key derivation and slot decryption run while a right fifth PIN is counted', async () => {
  const services = await createLockedVault();
  await enterWrongPins(services, 4);
  const calls = [];
  for (const serviceName of ['keystore', 'crypto', 'fileSystem', 'databaseDriver']) {
    services[serviceName] = recordCalls(services[serviceName], calls);
  }
  await lockVault((await unlockWithPin(services, TEST_PIN)).vault);
  const [start, end] = ['5', '0'].map((count) =>
    calls.findIndex(({ name, inputs }) => name === 'setItem' && inputs[1] === count),
  );
  expect(calls.slice(start + 1, end).map(({ name }) => name)).toEqual([
    'derivePbkdf2Key',
    'deriveHkdfKey',
    'decryptAesGcm',
  ]);
});

test('a fifth attempt whose key derivation fails is not counted', async () => {
  const services = await createLockedVault();
  await enterWrongPins(services, 4);
  jest.spyOn(services.crypto, 'derivePbkdf2Key').mockRejectedValueOnce(new Error('out of memory'));
  await expect(unlockWithPin(services, TEST_PIN)).rejects.toThrow('out of memory');
  expect(await inspectVault(services)).toEqual(createLockedStatus(4));
});

test('a fifth attempt is not counted when the keystore stores the count and then rejects', async () => {
  const services = await createLockedVault();
  await enterWrongPins(services, 4);
  jest.spyOn(services.keystore, 'setItem').mockImplementationOnce(async (name, value) => {
    services.keystore.items.set(name, value);
    throw new Error('the read-back failed');
  });
  await expect(unlockWithPin(services, TEST_PIN)).rejects.toMatchObject({
    code: 'keystoreUnavailable',
  });
  expect(await inspectVault(services)).toEqual(createLockedStatus(4));
});
