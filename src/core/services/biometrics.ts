export type BiometricType = 'face' | 'fingerprint';

export interface Biometrics {
  /** Returns null unless strong biometrics are enrolled and can protect a keystore item. */
  getBiometricType(): Promise<BiometricType | null>;
  /** Resolves false on failure or cancellation. Never accepts the device passcode. */
  authenticate(prompt: string): Promise<boolean>;
}
