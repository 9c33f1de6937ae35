import { ValidationError } from '../../errors';
import { normalizeDigits } from '../../text/normalizeDigits';
import { removeInvisibleCharacters } from '../../text/normalizeText';
import type { FieldType } from '../templates/types';

const MAX_EMAIL_LENGTH = 254;
const MAX_PHONE_LENGTH = 50;
const EMAIL_PATTERN = /^[^\s@<>,;:]+@[^\s@<>,;:.?&/]+(\.[^\s@<>,;:.?&/]+)+$/;
const EXTENSION_PATTERN = /[ ,;]*(?:\bext\.?|\bextension|\bx|(?<=\d)x) ?(\d+)$/i;
/** Letters may follow the first digits, as in 1-800-FLOWERS. E.164 allows 15 digits. */
const DIAL_STRING_PATTERN = /^[+*#]?\d{2}[\dA-Z*#]{1,15}$/;
const KEYPAD_DIGITS_FROM_A_TO_Z = '22233344455566677778889999';
const URL_WITH_SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\/\S/i;
/** Excludes user information, which makes "bank.com@example.com" look like the bank. */
const WEB_ADDRESS_PATTERN =
  /^(?:https?:\/\/)?((?:[^\s/\\?#@:.]+(?:\.[^\s/\\?#@:.]+)+|localhost)(?::\d+)?(?:[/?#]\S*)?)$/i;

export function parseEmail(text: string): string {
  const email = removeInvisibleCharacters(text)
    .trim()
    .replace(/^mailto:/i, '');
  if (email.length > MAX_EMAIL_LENGTH || !EMAIL_PATTERN.test(email)) {
    throw new ValidationError('invalidEmail', 'text is not an email address');
  }
  return email;
}

/** Returns what a phone dials for `phone`, or null when it is not a phone number. */
function getDialString(phone: string): string | null {
  if (phone.length > MAX_PHONE_LENGTH) return null;
  const extension = EXTENSION_PATTERN.exec(phone)?.[1];
  const number = phone
    .replace(EXTENSION_PATTERN, '')
    // The national prefix in "+44 (0)20" is not dialled after a country code.
    .replace(/^(\+\d+) ?\(0\)/, '$1')
    .replace(/[\s()./-]/g, '')
    .toUpperCase();
  if (!DIAL_STRING_PATTERN.test(number)) return null;
  const digits = number.replace(/[A-Z]/g, (letter) =>
    KEYPAD_DIGITS_FROM_A_TO_Z.charAt(letter.charCodeAt(0) - 'A'.charCodeAt(0)),
  );
  return extension ? `${digits},${extension}` : digits;
}

/** Keeps the user's grouping, which differs by country. */
export function parsePhone(text: string): string {
  const phone = normalizeDigits(text)
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^tel: ?/i, '');
  if (getDialString(phone) === null) {
    throw new ValidationError('invalidPhone', 'text is not a phone number');
  }
  return phone;
}

/** Accepts any scheme, since password managers export app addresses; `getLinkUrl` opens few. */
export function parseUrl(text: string): string {
  const url = removeInvisibleCharacters(text).trim();
  if (/[\r\n]/.test(url) || !(URL_WITH_SCHEME_PATTERN.test(url) || WEB_ADDRESS_PATTERN.test(url))) {
    throw new ValidationError('invalidUrl', 'text is not a URL');
  }
  return url;
}

/** Returns the tel, mailto or https URL that a field opens, or null. Upgrades http to https. */
export function getLinkUrl(type: FieldType, value: string): string | null {
  if (type === 'phone') {
    const dialString = getDialString(value);
    return dialString === null ? null : `tel:${dialString.replaceAll('#', '%23')}`;
  }
  if (type === 'email') {
    return EMAIL_PATTERN.test(value)
      ? `mailto:${value.replace(/[%?&#]/g, encodeURIComponent)}`
      : null;
  }
  const address = type === 'url' ? WEB_ADDRESS_PATTERN.exec(value)?.[1] : undefined;
  return address === undefined ? null : `https://${address}`;
}
