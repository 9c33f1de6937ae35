import { createDeviceMutex } from '../storage/createDeviceMutex';

/**
 * Serialises checking a PIN, installing a vault and `inspectVault`. Overlapping checks would store
 * one increment, and `inspectVault` would treat a running check's count as a failure and a running
 * installation's staging directory as abandoned.
 */
export const runVaultExclusive = createDeviceMutex();
