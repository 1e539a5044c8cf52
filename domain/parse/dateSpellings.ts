import { parserOfNames } from './text';

/** The numbers that a spelling gives, whether or not such a day exists. */
export interface DateParts {
  year: number | null;
  month: number;
  day: number;
}

const LONGEST_SPELLING = 64;
const DAY_MS = 86_400_000;
const EXCEL_DAY_ZERO = Date.UTC(1899, 11, 30);

const ERAS = [
  { names: ['令和', '令', 'r'], yearZero: 2018 },
  { names: ['平成', '平', 'h'], yearZero: 1988 },
  { names: ['昭和', '昭', 's'], yearZero: 1925 },
];
const eraNamed = parserOfNames(ERAS, ({ names }) => names);

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const monthNamed = (name: string): number =>
  MONTHS.findIndex((month) => month.startsWith(name)) + 1;

export const fullYear = (digits: string): number =>
  Number(digits.length === 2 ? `20${digits}` : digits);

const TIME =
  /(?:t|(?:午[前後] ?))?\d{1,2}(?::\d\d(?::\d\d(?:\.\d+)?)?|時(?:\d{1,2}分)?(?:\d{1,2}秒)?) ?(?:[ap]m)? ?(?:z|jst|[+-]\d\d:?\d\d)?$/;
const WEEKDAY =
  /\(.*\)|[月火水木金土日]曜日?|[火水木金土]$| [月日]$|\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?/g;

/** The date alone, with a hyphen between its parts: `令和８年１月５日(月) 20:30` is `令和8-1-5`. */
export function bareDate(text: string): string {
  if (text.trim().length > LONGEST_SPELLING) return '';
  const plain = text.normalize('NFKC').toLowerCase().trim();
  // A time that touches the day, as in `1/1512:30`, leaves unclear where the day ends.
  const time = TIME.exec(plain);
  const touchesDay = time !== null && /\d\d/.test(plain.slice(time.index - 1, time.index + 1));
  return (time && !touchesDay ? plain.slice(0, time.index) : plain)
    .trim()
    .replace(WEEKDAY, ' ')
    .replace(/元(?= ?[年./-])/, '1')
    .replace(/(\d)(?:st|nd|rd|th)\b/, '$1')
    .replace(/[\s,./\-‐–—―−ー年月日]+/g, '-')
    .replace(/-$/, '')
    .replace(/^-(?=.*-)/, '');
}

function excelDay(serial: string): DateParts {
  const date = new Date(EXCEL_DAY_ZERO + Number(serial) * DAY_MS);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

const parts = (year: string | undefined, month: string | number, day: string): DateParts => ({
  year: year === undefined ? null : fullYear(year),
  month: Number(month),
  day: Number(day),
});

function inEra(name: string, year: string, month: string, day: string): DateParts | null {
  const era = eraNamed(name);
  return era && parts(String(era.yearZero + Number(year)), month, day);
}

const SPELLINGS: [RegExp, (...groups: string[]) => DateParts | null][] = [
  [/^(\d{4})-(\d\d?)-(\d\d?)$/, parts],
  [/^(\d{4})(\d\d)(\d\d)$/, parts],
  [/^(\d\d?)-(\d\d?)$/, (month, day) => parts(undefined, month, day)],
  [/^(\d{5})(?:-\d+)?$/, excelDay],
  [/^([^\d-]{1,2})-?(0?[1-9]|[1-6]\d)-(\d\d?)-(\d\d?)$/, inEra],
  [/^(\d{4})-([a-z]{3,})-(\d\d?)$/, (year, name, day) => parts(year, monthNamed(name), day)],
  [
    /^(\d\d?)-?([a-z]{3,})(?:-?(\d{4}|\d\d))?$/,
    (day, name, year) => parts(year, monthNamed(name), day),
  ],
  [
    /^([a-z]{3,})-?(\d\d?)(?:-(\d{4}|\d\d))?$/,
    (name, day, year) => parts(year, monthNamed(name), day),
  ],
];

/** Reads a bare date whose spelling tells its parts apart. */
export function partsOf(bare: string): DateParts | null {
  for (const [pattern, read] of SPELLINGS) {
    const match = pattern.exec(bare);
    if (match) return read(...match.slice(1));
  }
  return null;
}
