import { createKeystore } from './keystore';
import { fakeStore, resetFakeStore } from './testing/fakeSecureStore';

jest.mock('expo-secure-store', () => jest.requireActual('./testing/fakeSecureStore'));
beforeEach(resetFakeStore);

const keystore = createKeystore();

test('reads a stored item without a prompt', async () => {
  fakeStore.isPromptCancelled = true;
  await keystore.setItem('deviceSecret', 'secret');
  expect(await keystore.getItem('deviceSecret')).toBe('secret');
});

test('rejects a write that the platform silently dropped', async () => {
  fakeStore.isIgnoringChanges = true;
  await expect(keystore.setItem('failedAttemptCount', '1')).rejects.toThrow('does not hold');
});

test('rejects a deletion that the platform silently dropped', async () => {
  await keystore.setItem('deviceSecret', 'secret');
  fakeStore.isIgnoringChanges = true;
  await expect(keystore.deleteItem('deviceSecret')).rejects.toThrow('still readable');
});

test('does not report a keystore failure as an absent item', async () => {
  fakeStore.isUnavailable = true;
  await expect(keystore.getItem('deviceSecret')).rejects.toThrow('ERR_KEY_CHAIN');
});

test('reports the biometric key as missing after enrolment changes', async () => {
  await keystore.setBiometricKey('key', 'Turn on');
  fakeStore.items.delete('app.kinfolio.biometric/biometricKey');
  expect(await keystore.getBiometricKey('Unlock')).toEqual({ status: 'missing' });
});

test('reports a cancelled prompt as refused', async () => {
  await keystore.setBiometricKey('key', 'Turn on');
  fakeStore.isPromptCancelled = true;
  expect(await keystore.getBiometricKey('Unlock')).toEqual({ status: 'refused' });
});

test('never overlaps two prompts', async () => {
  await keystore.setBiometricKey('key', 'Turn on');
  const results = await Promise.all([keystore.getBiometricKey('A'), keystore.getBiometricKey('B')]);
  expect(results).toEqual(Array(2).fill({ status: 'found', value: 'key' }));
});

test('deletes the biometric key without a prompt', async () => {
  await keystore.setBiometricKey('key', 'Turn on');
  fakeStore.isPromptCancelled = true;
  await keystore.deleteBiometricKey();
  expect(fakeStore.items.size).toBe(0);
});
