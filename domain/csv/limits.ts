export const MAX_CSV_BYTES = 50 * 1024 * 1024;

/** Rows below the header that hold anything. */
export const MAX_CSV_ROWS = 200_000;
