import { oneTo } from './lists';
import { LARGEST_FIELD } from './race';

export const ALL = '全';

/** The numbers picked for one place, or every number of the field. */
export type Column = readonly number[] | typeof ALL;

export type Joint = '-' | '=';

/** A single is a formation with one number in each column. A box has one column. */
export interface Selection {
  isBox: boolean;
  columns: readonly Column[];
  /** What stands between each column and the next. */
  joints: readonly Joint[];
}

const BOX_MARK = /^(?:BOX|ボックス):?|\(?(?:BOX|ボックス)\)?$/;
const COLUMNS = /^(?:[1-9]+|全)(?:[-=](?:[1-9]+|全)){0,2}$/;
const PLAIN = /^[-=1-9全BOX]*$/;
const DIGITS = oneTo(LARGEST_FIELD).map(String);

const readColumn = (text: string): Column =>
  text === ALL ? ALL : DIGITS.filter((digit) => text.includes(digit)).map(Number);

const plainSpelling = (text: string): string =>
  text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s,、・.]/g, '')
    .replace(/->|[‐–—―−ー→⇒>]/g, '-')
    .replace(/[⇔↔]/g, '=')
    .replace(/\*|ALL|全通り/g, ALL);

/** Reads `5-1-7`, `1-2,3-全`, `1=2-345` or `1357BOX`, as people type them. */
export function parsePicks(text: string): Selection | null {
  const plain = PLAIN.test(text) ? text : plainSpelling(text);
  const body = plain.replace(BOX_MARK, '');
  if (!COLUMNS.test(body)) return null;
  const isBox = body !== plain;
  const joints = (body.match(/[-=]/g) ?? []) as Joint[];
  if (isBox && joints.length > 0) return null;
  return { isBox, columns: body.split(/[-=]/).map(readColumn), joints };
}

export function formatPicks({ isBox, columns, joints }: Selection): string {
  const parts = columns.map(
    (column, i) => (column === ALL ? ALL : column.join('')) + (joints[i] ?? ''),
  );
  return parts.join('') + (isBox ? 'BOX' : '');
}
