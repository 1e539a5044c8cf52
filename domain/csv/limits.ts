export const MAX_CSV_BYTES = 50 * 1024 * 1024;

/** Rows below the header that hold anything. */
export const MAX_CSV_ROWS = 200_000;

/** Every site is a chip on the form and a part of the ledger's root. */
export const MAX_CSV_SITES = 200;
