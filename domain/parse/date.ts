import { isExists } from 'date-fns/isExists';
import { localDate, yearOf, type IsoDate } from '../dates';

export type DateProblem = 'notADate' | 'ambiguousDate' | 'dateWithoutYear';
export type ParsedDate = { date: IsoDate } | { problem: DateProblem };

const YEAR_FIRST = /^(\d{4})[-/.年](\d{1,2})[-/.月](\d{1,2})日?$/;
const WITHOUT_YEAR = /^(\d{1,2})[-/.月](\d{1,2})日?$/;
const LONGEST_LEAP_GAP = 8;

const dateOf = (year: number, month: number, day: number): IsoDate | null =>
  isExists(year, month - 1, day) ? localDate(new Date(year, month - 1, day)) : null;

function latestOccurrence(month: number, day: number, today: IsoDate): IsoDate | null {
  for (let yearsBack = 0; yearsBack <= LONGEST_LEAP_GAP; yearsBack++) {
    const date = dateOf(Number(yearOf(today)) - yearsBack, month, day);
    if (date && date <= today) return date;
  }
  return null;
}

const found = (date: IsoDate | null): ParsedDate => (date ? { date } : { problem: 'notADate' });

/** With `today`, a date without a year is its latest occurrence up to that day. */
export function parseDate(text: string, today?: IsoDate): ParsedDate {
  const plain = text.normalize('NFKC').replace(/\(.*\)|\s/g, '');
  const full = YEAR_FIRST.exec(plain);
  if (full) return found(dateOf(Number(full[1]), Number(full[2]), Number(full[3])));
  const short = WITHOUT_YEAR.exec(plain);
  if (!short) return { problem: 'notADate' };
  if (!today) return { problem: 'dateWithoutYear' };
  return found(latestOccurrence(Number(short[1]), Number(short[2]), today));
}
