import { authenticateAsync } from 'expo-local-authentication';
import { canUseBiometricAuthentication } from 'expo-secure-store';

import { biometrics } from './biometrics';

jest.mock('expo-secure-store', () => ({ canUseBiometricAuthentication: jest.fn() }));
jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  supportedAuthenticationTypesAsync: async () => [2],
  authenticateAsync: jest.fn(),
}));

test.each([
  [true, 'face'],
  [false, null],
])('a face sensor whose strong class is %s gives the type %s', async (isStrong, expectedType) => {
  jest.mocked(canUseBiometricAuthentication).mockReturnValue(isStrong);
  expect(await biometrics.getBiometricType()).toBe(expectedType);
});

test('accepts neither the device passcode nor weak biometrics', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
  expect(await biometrics.authenticate('Reveal')).toBe(true);
  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ disableDeviceFallback: true, biometricsSecurityLevel: 'strong' }),
  );
});

test('resolves false when the library rejects', async () => {
  jest.mocked(authenticateAsync).mockRejectedValue(new Error('Missing activity'));
  expect(await biometrics.authenticate('Reveal')).toBe(false);
});
