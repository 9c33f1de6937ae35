import type { VaultRecord } from '../records/record';
import type { FieldDefinition } from '../records/templates/types';
import { formatFieldValue } from '../records/validation/formatFieldValue';

export interface Detail {
  label: string;
  text: string;
}

export interface NamedProfile {
  id: string;
  name: string;
}

const VISIBLE_DIGIT_COUNT = 4;

/** Of a secret, only the end of an account number is returned, and only if that is not all of it. */
export function describeWithoutSecret(
  { fields, currency }: VaultRecord,
  definition: FieldDefinition,
  locale: string,
): Detail | null {
  const { key, label, isSecret, isAccountNumber } = definition;
  const value = fields[key];
  if (!value) return null;
  if (!isSecret) return { label, text: formatFieldValue(definition, value, { locale, currency }) };
  const number = value.replace(/[\s-]/g, '');
  if (!isAccountNumber || number.length <= VISIBLE_DIGIT_COUNT) return null;
  return { label, text: `ending ${number.slice(-VISIBLE_DIGIT_COUNT)}` };
}

/** Null when there is only one profile, where naming it on every record adds nothing. */
export function findProfileName(
  profiles: readonly NamedProfile[],
  profileId: string,
): string | null {
  if (profiles.length < 2) return null;
  return profiles.find(({ id }) => id === profileId)?.name ?? null;
}
