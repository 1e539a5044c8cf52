import type { Yen } from '../money';

// Shift_JIS has its yen sign where ASCII has the backslash.
const CURRENCY = /^(?:JP¥|JPY|[¥\\])|(?:円|yen|JPY|pt|ポイント)$/gi;
// `1.000` is left out: it is a thousand to some people and one to others.
const WHOLE_NUMBER = /^(\d+|\d{1,3}(?:,\d{3})+)(?:\.00?)?$/;
// `1万5` is left out: people say it for 15,000.
const IN_KANJI_UNITS =
  /^(?=.*[万千])(?:(\d+(?:\.\d{1,4})?)万)?(?:(\d(?:\.\d{1,3})?)千|(\d?,?\d{3}))?$/;
const GROUPING_SPACE = /(\d)[\u00a0\u202f](?=\d)/g;

const numberOf = (digits = '0'): number => Number(digits.replace(/,/g, ''));

function parseKanjiUnits(text: string): Yen | null {
  const match = IN_KANJI_UNITS.exec(text);
  if (!match) return null;
  const [, tenThousands, thousands, ones] = match;
  return Math.round(numberOf(tenThousands) * 10_000 + numberOf(thousands) * 1000 + numberOf(ones));
}

/** Reads whole yen, 0 or more, as people type them: `１，５００円`, `¥1,000.00`, `1.2万`. */
export function parseYen(text: string): Yen | null {
  const plain = text.replace(GROUPING_SPACE, '$1,').normalize('NFKC').trim();
  const amount = plain.replace(CURRENCY, '').trim();
  const digits = WHOLE_NUMBER.exec(amount)?.[1];
  return digits === undefined ? parseKanjiUnits(amount) : numberOf(digits);
}

/** Reads a percentage with at most two decimals: `３．５％`. */
export function parsePercent(text: string): number | null {
  const digits = /^(\d+(?:\.\d{1,2})?|\.\d{1,2})\s*%?$/.exec(text.normalize('NFKC').trim())?.[1];
  return digits === undefined ? null : Number(digits);
}
