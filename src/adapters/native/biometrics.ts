import * as LocalAuthentication from 'expo-local-authentication';
import { canUseBiometricAuthentication } from 'expo-secure-store';

import type { Biometrics } from '../../core/services/biometrics';

export const biometrics: Biometrics = {
  async getBiometricType() {
    // Unlike isEnrolledAsync, this excludes weak Android biometrics, which cannot release a key.
    if (!canUseBiometricAuthentication()) return null;
    const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
    // Where Android has both sensors, the face sensor is usually the weak one.
    return types.includes(LocalAuthentication.AuthenticationType.FINGERPRINT)
      ? 'fingerprint'
      : 'face';
  },

  async authenticate(prompt) {
    try {
      const result = await LocalAuthentication.authenticateAsync({
        promptMessage: prompt,
        cancelLabel: 'Use PIN',
        fallbackLabel: '',
        disableDeviceFallback: true,
        biometricsSecurityLevel: 'strong',
      });
      return result.success;
    } catch {
      // Android rejects when the activity is not in the foreground.
      return false;
    }
  },
};
