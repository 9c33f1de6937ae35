import type { Biometrics, BiometricType } from '../../src/core/services/biometrics';

export class FakeBiometrics implements Biometrics {
  /** Null simulates a device without enrolled biometrics. */
  biometricType: BiometricType | null = 'face';
  /** Decides each prompt. Return a pending promise to keep the prompt open. */
  answerPrompt: (prompt: string) => boolean | Promise<boolean> = () => true;
  readonly prompts: string[] = [];

  async getBiometricType(): Promise<BiometricType | null> {
    return this.biometricType;
  }

  async authenticate(prompt: string): Promise<boolean> {
    if (this.biometricType === null) return false;
    this.prompts.push(prompt);
    return this.answerPrompt(prompt);
  }
}
