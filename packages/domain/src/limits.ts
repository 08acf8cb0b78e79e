const MEGABYTE = 1024 * 1024;

export const MAX_BATCH_ITEMS = 1000;
export const MAX_BATCH_BYTES = 4 * MEGABYTE;
export const MAX_FILE_BYTES = 10 * MEGABYTE;
export const MAX_IMPORT_BYTES = 100 * MEGABYTE;
export const MAX_PAGE_ROWS = 20_000;
export const MAX_NOTE_CHARS = 10_000;
/** A description, reason, reference, caption or name. */
export const MAX_LABEL_CHARS = 200;
export const MAX_AMOUNT_MINOR = 1e11;
export const MIN_QUANTITY = 0.001;
export const MAX_QUANTITY = 9999;
export const MAX_PHOTOS_PER_JOB = 20;
export const MAX_DAYS_AHEAD = 90;
export const DEFAULT_DAYS_AHEAD = 14;
export const HISTORY_DAYS = 90;
