import type { Biometrics } from '../../src/core/services/biometrics';
import type {
  BiometricKeyResult,
  Keystore,
  KeystoreItemName,
} from '../../src/core/services/keystore';
import { clearStore, type KeyValueStore } from './keyValueStore';

const BIOMETRIC_KEY_NAME = 'biometricKey';

export class FakeKeystore implements Keystore {
  /** While false, every operation rejects with a plain `Error`, as on a locked phone. */
  isAvailable = true;

  constructor(
    private readonly biometrics: Biometrics,
    readonly items: KeyValueStore = new Map<string, string>(),
  ) {}

  async getItem(name: KeystoreItemName): Promise<string | null> {
    this.assertAvailable();
    return this.items.get(name) ?? null;
  }

  async setItem(name: KeystoreItemName, value: string): Promise<void> {
    this.assertAvailable();
    this.items.set(name, value);
  }

  async deleteItem(name: KeystoreItemName): Promise<void> {
    this.assertAvailable();
    this.items.delete(name);
  }

  async getBiometricKey(prompt: string): Promise<BiometricKeyResult> {
    this.assertAvailable();
    const value = this.items.get(BIOMETRIC_KEY_NAME);
    if (value === undefined) return { status: 'missing' };
    const isAccepted = await this.biometrics.authenticate(prompt);
    return isAccepted ? { status: 'found', value } : { status: 'refused' };
  }

  /** Prompts, as Android does. */
  async setBiometricKey(value: string, prompt: string): Promise<void> {
    this.assertAvailable();
    if (!(await this.biometrics.authenticate(prompt))) {
      throw new Error('The biometric prompt was cancelled');
    }
    this.items.set(BIOMETRIC_KEY_NAME, value);
  }

  async deleteBiometricKey(): Promise<void> {
    this.assertAvailable();
    this.items.delete(BIOMETRIC_KEY_NAME);
  }

  /** Simulates enrolling another face or fingerprint, which invalidates the biometric key. */
  changeBiometricEnrolment(): void {
    this.items.delete(BIOMETRIC_KEY_NAME);
  }

  /** Simulates app data that was restored onto a device with an empty keystore. */
  clearItems(): void {
    clearStore(this.items);
  }

  private assertAvailable(): void {
    if (!this.isAvailable) throw new Error('isAvailable is false');
  }
}
