import { parseRecoveryCode } from '../crypto/recoveryCode';
import { ValidationError } from '../errors';

const KIT_QR_PATTERN = /^KINFOLIO-KIT:([0-9A-Z]{4}):(.+)$/i;

export interface KitQrCode {
  kitId: string;
  /** 40 characters without separators. */
  code: string;
}

/** The text uses only the QR alphanumeric character set, which keeps the symbol small. */
export function formatKitQrCode({ kitId, code }: KitQrCode): string {
  return `KINFOLIO-KIT:${kitId}:${code}`;
}

export function parseKitQrCode(text: string): KitQrCode {
  const [, kitId, code] = KIT_QR_PATTERN.exec(text.trim()) ?? [];
  if (!kitId || !code) {
    throw new ValidationError('notAKitQrCode', 'text must match KINFOLIO-KIT:<kitId>:<code>');
  }
  return { kitId: kitId.toUpperCase(), code: parseRecoveryCode(code) };
}
