import { Mutex } from 'async-mutex';
import * as SecureStore from 'expo-secure-store';

import type { BiometricKeyResult, Keystore } from '../../core/services/keystore';

const BIOMETRIC_ITEM_NAME = 'biometricKey';

const DEVICE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainService: 'app.kinfolio.device',
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

// Android derives the Keystore key from keychainService, so the biometric item needs its own.
const BIOMETRIC_OPTIONS: SecureStore.SecureStoreOptions = {
  ...DEVICE_OPTIONS,
  keychainService: 'app.kinfolio.biometric',
  requireAuthentication: true,
};

async function setAndVerifyItem(name: string, value: string): Promise<void> {
  await SecureStore.setItemAsync(name, value, DEVICE_OPTIONS);
  if ((await SecureStore.getItemAsync(name, DEVICE_OPTIONS)) !== value) {
    throw new Error(`Keystore item ${name} does not hold the value that was written`);
  }
}

/** iOS ignores the status of a deletion. Reading an absent item shows no prompt. */
async function deleteAndVerifyItem(
  name: string,
  options: SecureStore.SecureStoreOptions,
): Promise<void> {
  await SecureStore.deleteItemAsync(name, options);
  if ((await SecureStore.getItemAsync(name, options)) !== null) {
    throw new Error(`Keystore item ${name} is still readable after deletion`);
  }
}

async function getBiometricKey(authenticationPrompt: string): Promise<BiometricKeyResult> {
  try {
    const options = { ...BIOMETRIC_OPTIONS, authenticationPrompt };
    const value = await SecureStore.getItemAsync(BIOMETRIC_ITEM_NAME, options);
    return value === null ? { status: 'missing' } : { status: 'found', value };
  } catch {
    // Cancellation, lockout and keystore failures share one error code.
    return { status: 'refused' };
  }
}

async function setBiometricKey(value: string, authenticationPrompt: string): Promise<void> {
  // iOS prompts to update an item, but not to create one.
  await SecureStore.deleteItemAsync(BIOMETRIC_ITEM_NAME, BIOMETRIC_OPTIONS);
  const options = { ...BIOMETRIC_OPTIONS, authenticationPrompt };
  await SecureStore.setItemAsync(BIOMETRIC_ITEM_NAME, value, options);
}

export function createKeystore(): Keystore {
  // Android rejects a call that overlaps a biometric prompt.
  const mutex = new Mutex();
  return {
    getItem: (name) => mutex.runExclusive(() => SecureStore.getItemAsync(name, DEVICE_OPTIONS)),
    setItem: (name, value) => mutex.runExclusive(() => setAndVerifyItem(name, value)),
    deleteItem: (name) => mutex.runExclusive(() => deleteAndVerifyItem(name, DEVICE_OPTIONS)),
    getBiometricKey: (prompt) => mutex.runExclusive(() => getBiometricKey(prompt)),
    setBiometricKey: (value, prompt) => mutex.runExclusive(() => setBiometricKey(value, prompt)),
    deleteBiometricKey: () =>
      mutex.runExclusive(() => deleteAndVerifyItem(BIOMETRIC_ITEM_NAME, BIOMETRIC_OPTIONS)),
  };
}
