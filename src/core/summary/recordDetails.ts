import type { DisplayField } from '../records/listRecordFields';

export interface Detail {
  label: string;
  text: string;
}

export interface NamedProfile {
  id: string;
  name: string;
}

/** Of a secret, only the end of an account number is returned. */
export function describeWithoutSecret({
  label,
  text,
  maskedText,
  lastDigits,
}: DisplayField): Detail | null {
  if (maskedText === undefined) return { label, text };
  return lastDigits ? { label, text: `ending ${lastDigits}` } : null;
}

/** Null when there is only one profile, where naming it on every record adds nothing. */
export function findProfileLabel(
  profiles: readonly NamedProfile[],
  profileId: string,
): string | null {
  if (profiles.length < 2) return null;
  return profiles.find(({ id }) => id === profileId)?.name ?? null;
}
