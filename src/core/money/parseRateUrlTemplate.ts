import { ValidationError } from '../errors';

const MAX_URL_LENGTH = 2000;
/** A dotted host name or a bracketed IPv6 address, with an optional port and no credentials. */
const HOST_PATTERN = /^https:\/\/((?:[\w-]+\.)+[\w-]+|\[[\da-f:]+\])(?::\d{1,5})?(?:[/?#]|$)/i;

/** Omits the path and the query, which can hold an API key. */
export function findRateUrlHost(urlTemplate: string): string | undefined {
  return HOST_PATTERN.exec(urlTemplate)?.[1]?.toLowerCase();
}

/** Returns the trimmed template, or null for empty text, which selects the build's default. */
export function parseRateUrlTemplate(text: string): string | null {
  const template = text.trim();
  if (template === '') return null;
  if (template.length > MAX_URL_LENGTH) {
    const message = `text.length must be at most ${MAX_URL_LENGTH}, received ${template.length}`;
    throw new ValidationError('rateUrlTooLong', message, { limit: MAX_URL_LENGTH });
  }
  if (!/^https:\/\//i.test(template)) {
    throw new ValidationError('rateUrlNotHttps', 'the URL protocol must be https:');
  }
  if (/\s/.test(template) || !findRateUrlHost(template)) {
    throw new ValidationError('rateUrlInvalid', 'the URL is malformed');
  }
  if (/[{}]/.test(template.replace(/\{base\}/gi, ''))) {
    throw new ValidationError('rateUrlPlaceholder', 'the only supported placeholder is {base}');
  }
  return template;
}
