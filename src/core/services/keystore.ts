export type KeystoreItemName = 'deviceSecret' | 'failedAttemptCount';

export type BiometricKeyResult =
  | { status: 'found'; value: string }
  /** Never stored, or invalidated by a change of biometric enrolment. */
  | { status: 'missing' }
  /** The prompt was cancelled, failed or is locked out. */
  | { status: 'refused' };

/** The platform keystore, bound to this device. A rejection never means that an item is absent. */
export interface Keystore {
  getItem(name: KeystoreItemName): Promise<string | null>;
  /** Rejects unless the value can be read back. */
  setItem(name: KeystoreItemName, value: string): Promise<void>;
  /** Rejects if the item is still readable afterwards. */
  deleteItem(name: KeystoreItemName): Promise<void>;
  getBiometricKey(prompt: string): Promise<BiometricKeyResult>;
  /** May show a prompt, and rejects when it is cancelled. */
  setBiometricKey(value: string, prompt: string): Promise<void>;
  deleteBiometricKey(): Promise<void>;
}
