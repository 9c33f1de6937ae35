export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 50_000;
export const MAX_IMPORT_COLUMN_COUNT = 500;
