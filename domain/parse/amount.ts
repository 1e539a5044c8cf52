import type { Yen } from '../money';

// Shift_JIS has its yen sign where ASCII has the backslash.
const CURRENCY = /^(?:JP¥|JPY|[¥\\])|(?:円|yen|JPY|pt|ポイント)$/gi;
// `1.000` is left out: it is a thousand to some people and one to others.
const WHOLE_NUMBER = /^(\d+|\d{1,3}(?:,\d{3})+)(?:\.00?)?$/;

/** Reads whole yen, 0 or more, as people type them: `１，５００円`, `¥1,000.00`. */
export function parseYen(text: string): Yen | null {
  const digits = WHOLE_NUMBER.exec(text.normalize('NFKC').trim().replace(CURRENCY, '').trim())?.[1];
  return digits === undefined ? null : Number(digits.replace(/,/g, ''));
}

/** Reads a percentage with at most two decimals: `３．５％`. */
export function parsePercent(text: string): number | null {
  const digits = /^(\d+(?:\.\d{1,2})?|\.\d{1,2})\s*%?$/.exec(text.normalize('NFKC').trim())?.[1];
  return digits === undefined ? null : Number(digits);
}
