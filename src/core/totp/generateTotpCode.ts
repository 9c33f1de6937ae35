import { Secret, TOTP } from 'otpauth';

import type { TotpConfig } from './parseTotpConfig';

/** The RFC 6238 code at `timestampMs`. */
export function generateTotpCode(
  { secret, algorithm, digits, period }: TotpConfig,
  timestampMs: number,
): string {
  return TOTP.generate({
    secret: Secret.fromBase32(secret),
    algorithm,
    digits,
    period,
    timestamp: timestampMs,
  });
}

/** Whole seconds until the code changes, from `period` down to 1. */
export function getTotpSecondsRemaining({ period }: TotpConfig, timestampMs: number): number {
  return period - (Math.floor(timestampMs / 1000) % period);
}
