import { ValidationError } from '../errors';
import { removeInvisibleCharacters } from '../text/normalizeText';

const ALGORITHMS = ['SHA1', 'SHA224', 'SHA256', 'SHA384', 'SHA512'] as const;

export interface TotpConfig {
  /** Base32 in upper case, without padding. */
  secret: string;
  algorithm: (typeof ALGORITHMS)[number];
  digits: number;
  /** In seconds. */
  period: number;
  issuer?: string;
  account?: string;
}

const DEFAULTS = { algorithm: 'SHA1', digits: 6, period: 30 } as const;
const INTEGER_PARAMETERS = {
  digits: { min: 6, max: 10, errorCode: 'totpDigitsInvalid' },
  period: { min: 1, max: 86_400, errorCode: 'totpPeriodInvalid' },
};
const MIN_SECRET_LENGTH = 8;
const UNSUPPORTED_KIND_NAMES = new Map([
  ['hotp', 'Counter-based (HOTP)'],
  ['steam', 'Steam'],
  ['yaotp', 'Yandex'],
  ['motp', 'Mobile-OTP'],
]);

// The otpauth library's URI parser rejects an empty label and splits an issuer that holds a colon.
const URI_PATTERN = /^([a-z-]+):\/\/([^/?]*)\/?([^?]*)\??(.*)$/is;

function parseSecret(text: string): string {
  const secret = text.replace(/[\s-]/g, '').toUpperCase();
  if (secret === '') throw new ValidationError('totpSecretMissing', 'secret is empty');
  if (secret.length < MIN_SECRET_LENGTH) {
    throw new ValidationError(
      'totpSecretTooShort',
      `secret.length must be at least ${MIN_SECRET_LENGTH}`,
    );
  }
  const unpaddedSecret = /^([A-Z2-7]{2,})=*$/.exec(secret)?.[1];
  if (!unpaddedSecret) throw new ValidationError('totpSecretInvalid', 'secret is not base32');
  return unpaddedSecret;
}

function parseAlgorithm(text: string | undefined): TotpConfig['algorithm'] {
  if (!text) return DEFAULTS.algorithm;
  const name = text.toUpperCase().replace(/^HMAC|[-_]/g, '');
  const algorithm = ALGORITHMS.find((candidate) => candidate === name);
  if (!algorithm) {
    throw new ValidationError(
      'totpAlgorithmUnsupported',
      `algorithm must be one of ${ALGORITHMS.join(', ')}`,
    );
  }
  return algorithm;
}

function parseInteger(name: 'digits' | 'period', text: string | undefined): number {
  if (!text) return DEFAULTS[name];
  const { min, max, errorCode } = INTEGER_PARAMETERS[name];
  const value = Number(text);
  if (!/^\d+$/.test(text) || value < min || value > max) {
    throw new ValidationError(errorCode, `${name} must be an integer from ${min} to ${max}`, {
      min,
      max,
    });
  }
  return value;
}

function parseParameters(query: string): Map<string, string> {
  const parameters = new Map<string, string>();
  // A link copied from a page's source separates its parameters with "&amp;".
  new URLSearchParams(query.replaceAll('&amp;', '&')).forEach((value, name) => {
    parameters.set(name.toLowerCase(), value.trim());
  });
  return parameters;
}

/** Unlike decodeURIComponent, URLSearchParams accepts a bare percent sign, as in "100% Bank". */
function decodeLabel(label: string): string {
  return (
    new URLSearchParams(`label=${label.replace(/[&+]/g, encodeURIComponent)}`).get('label') ?? ''
  );
}

function parseLabel(
  encodedLabel: string,
  issuerParameter = '',
): Pick<TotpConfig, 'issuer' | 'account'> {
  const label = decodeLabel(encodedLabel);
  const hasIssuerPrefix = issuerParameter !== '' && label.startsWith(`${issuerParameter}:`);
  const separatorIndex = hasIssuerPrefix ? issuerParameter.length : label.lastIndexOf(':');
  const issuer = issuerParameter || label.slice(0, Math.max(0, separatorIndex)).trim();
  const account = label.slice(separatorIndex + 1).trim();
  return { ...(issuer && { issuer }), ...(account && { account }) };
}

function createKindError(kind: string): ValidationError {
  const name = UNSUPPORTED_KIND_NAMES.get(kind);
  // An unknown kind is user input that could be the secret, so it stays out of the error.
  return name
    ? new ValidationError('totpKindUnsupported', `kind must be totp, received ${kind}`, {
        kind: name,
      })
    : new ValidationError('totpUriInvalid', 'text is not an otpauth://totp URI');
}

function parseUri([, rawScheme = '', type = '', label = '', query = '']: string[]): TotpConfig {
  const scheme = rawScheme.toLowerCase().replace(/^apple-/, '');
  if (scheme === 'otpauth-migration') {
    throw new ValidationError('totpMigrationUnsupported', 'otpauth-migration URIs are unsupported');
  }
  if (scheme !== 'otpauth') throw createKindError(scheme);
  if (type.toLowerCase() !== 'totp') throw createKindError(type.toLowerCase());

  const parameters = parseParameters(query);
  const names = parseLabel(label, parameters.get('issuer'));
  // Steam's keys look like TOTP, but its codes use another alphabet.
  const encoder = parameters.get('encoder')?.toLowerCase();
  if (encoder) throw createKindError(encoder);
  if (names.issuer?.toLowerCase() === 'steam') throw createKindError('steam');
  return {
    secret: parseSecret(parameters.get('secret') ?? ''),
    algorithm: parseAlgorithm(parameters.get('algorithm')),
    digits: parseInteger('digits', parameters.get('digits')),
    period: parseInteger('period', parameters.get('period')),
    ...names,
  };
}

/** Reads a base32 secret, in any case and grouping, or an otpauth URI. */
export function parseTotpConfig(text: string): TotpConfig {
  const trimmedText = removeInvisibleCharacters(text).trim();
  const uriMatch = URI_PATTERN.exec(trimmedText);
  return uriMatch ? parseUri(uriMatch) : { secret: parseSecret(trimmedText), ...DEFAULTS };
}
