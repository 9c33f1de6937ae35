import { DAY_MS, HOUR_MS } from '../durations';

export const MIN_DURATION_MS = 1 * HOUR_MS;
export const MAX_DURATION_MS = 30 * DAY_MS;

export const MAX_PACKAGE_BYTES = 200 * 1024 * 1024;
export const MAX_QR_PACKAGE_BYTES = 1500;
/** Of the manifest's JSON before compression. */
export const MAX_MANIFEST_BYTES = 4 * 1024 * 1024;
export const MAX_RECORD_COUNT = 1000;
export const MAX_LABEL_LENGTH = 60;
