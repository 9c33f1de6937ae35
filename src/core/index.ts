// The pure functions that other programs can rely on. The app imports each by its own path.
export { ValidationError } from './errors';
export { parseImportFile } from './import/parseImportFile';
export { parseAmount } from './money/parseAmount';
export { parseIban } from './records/validation/bankNumbers';
export { extractScanFields } from './scan/extractScanFields';
export { getNextDueDate } from './schedule/getNextDueDate';
export { generateTotpCode } from './totp/generateTotpCode';
export { parseTotpConfig } from './totp/parseTotpConfig';
