import { formatCount } from './formatCount';

const BYTES_PER_UNIT = 1000;
const UNITS = ['KB', 'MB', 'GB', 'TB'];

/** "512 bytes", "2.4 MB", "240 MB", in the decimal units that iOS and Android show. */
export function formatFileSize(byteCount: number): string {
  if (byteCount < BYTES_PER_UNIT) return formatCount(byteCount, 'byte');
  let size = byteCount / BYTES_PER_UNIT;
  let unitIndex = 0;
  while (Math.round(size) >= BYTES_PER_UNIT && unitIndex < UNITS.length - 1) {
    size /= BYTES_PER_UNIT;
    unitIndex += 1;
  }
  return `${Number(size.toFixed(size < 10 ? 1 : 0))} ${UNITS[unitIndex]}`;
}

/** For the app's limits, which are whole multiples of 1024 × 1024 bytes. */
export function formatSizeLimit(maxBytes: number): string {
  return `${maxBytes / 1024 ** 2} MB`;
}
