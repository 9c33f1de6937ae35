import { ValidationError } from '../errors';

interface NameRules {
  maxLength: number;
  missingCode: string;
  tooLongCode: string;
}

/** Returns the trimmed name, or throws a `ValidationError` with one of the given codes. */
export function parseName(
  text: string,
  { maxLength, missingCode, tooLongCode }: NameRules,
): string {
  const name = text.trim();
  if (name === '') throw new ValidationError(missingCode, 'name must not be empty');
  if (name.length > maxLength) {
    const message = `name.length must be at most ${maxLength}, received ${name.length}`;
    throw new ValidationError(tooLongCode, message, { limit: maxLength });
  }
  return name;
}
