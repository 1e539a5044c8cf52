import { isExists } from 'date-fns/isExists';
import { localDate, yearOf, type IsoDate } from '../dates';
import { bareDate, fullYear, partsOf } from './dateSpellings';

export type DateProblem = 'notADate' | 'ambiguousDate' | 'dateWithoutYear';
export type ParsedDate = { date: IsoDate } | { problem: DateProblem };

/** How a date that ends in its year begins. */
export type DateOrder = 'monthFirst' | 'dayFirst';

const YEAR_LAST = /^(\d\d?)-(\d\d?)-(\d{4}|\d\d?)$/;
const FIRST_KEIRIN_YEAR = 1948;
const LAST_YEAR = 2099;
const LONGEST_LEAP_GAP = 8;
const MONTH_COUNT = 12;

function dateOf(year: number, month: number, day: number): IsoDate | null {
  const exists = year >= FIRST_KEIRIN_YEAR && year <= LAST_YEAR && isExists(year, month - 1, day);
  return exists ? localDate(new Date(year, month - 1, day)) : null;
}

function latestOccurrence(month: number, day: number, today: IsoDate): IsoDate | null {
  for (let yearsBack = 0; yearsBack <= LONGEST_LEAP_GAP; yearsBack++) {
    const date = dateOf(Number(yearOf(today)) - yearsBack, month, day);
    if (date && date <= today) return date;
  }
  return null;
}

const found = (date: IsoDate | null): ParsedDate => (date ? { date } : { problem: 'notADate' });

/** The order that a date such as `1/15/2026` proves, alone or with its month known. */
export function orderProvedBy(text: string, month?: number): DateOrder | null {
  const match = YEAR_LAST.exec(bareDate(text));
  if (!match) return null;
  const [firstFits, secondFits] = [match[1], match[2]]
    .map(Number)
    .map((number) => (month ? number === month : number <= MONTH_COUNT));
  if (firstFits === secondFits) return null;
  return firstFits ? 'monthFirst' : 'dayFirst';
}

function readYearLast([, first, second, year]: string[], order: DateOrder | null): ParsedDate {
  const [month, day] = order === 'dayFirst' ? [second, first] : [first, second];
  // `26/1/5` may as well begin with its year, of the western calendar or of an era.
  const isCertain =
    year.length === 4 ? order !== null || Number(month) === Number(day) : order === 'monthFirst';
  const isImpossible = Math.min(Number(month), Number(day)) > MONTH_COUNT;
  if (!isCertain && !isImpossible) return { problem: 'ambiguousDate' };
  return found(dateOf(fullYear(year), Number(month), Number(day)));
}

function readDate(text: string, order: DateOrder | null, today?: IsoDate): ParsedDate {
  const bare = bareDate(text);
  const yearLast = YEAR_LAST.exec(bare);
  if (yearLast) return readYearLast(yearLast, orderProvedBy(text) ?? order);
  const parts = partsOf(bare);
  if (!parts?.month) return { problem: 'notADate' };
  const { year, month, day } = parts;
  if (year !== null) return found(dateOf(year, month, day));
  return today ? found(latestOccurrence(month, day, today)) : { problem: 'dateWithoutYear' };
}

/** With `today`, a date without a year is its latest occurrence up to that day. */
export const parseDate = (text: string, today?: IsoDate): ParsedDate => readDate(text, null, today);

/** Also reads `1/5/2026`, where other dates of its column have proved the order. */
export const parseDateInOrder = (text: string, order: DateOrder | null): ParsedDate =>
  readDate(text, order);
