import JailMonkey from 'jail-monkey';

import { device } from './device';

jest.mock('jail-monkey', () => ({ isJailBroken: jest.fn(() => false) }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0', extra: { rateUrl: {} } } }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-IN', regionCode: 'IN', currencyCode: 'INR' }],
}));

test('runs the root check once per process', () => {
  expect([device.isCompromised(), device.isCompromised()]).toEqual([false, false]);
  expect(JailMonkey.isJailBroken).toHaveBeenCalledTimes(1);
});

test('has no default rate URL unless the build configuration holds a string', () => {
  expect(device.getInfo().defaultRateUrl).toBeNull();
});
