import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD`. A race day has no time zone, so travel never moves a ticket. */
export type IsoDate = string;

/** `YYYY-MM`. */
export type IsoMonth = string;

/** The start that a span's dates share: a day, a month, a year, or nothing for all time. */
export type Period = string;

/** Milliseconds since 1970. */
export type Timestamp = number;

export const ALL_TIME: Period = '';

export const localDate = (time: Date | Timestamp): IsoDate => lightFormat(time, 'yyyy-MM-dd');

export const monthOf = (date: IsoDate): IsoMonth => date.slice(0, 7);

export const yearOf = (date: IsoDate): Period => date.slice(0, 4);

export const shiftDate = (date: IsoDate, days: number): IsoDate =>
  localDate(addDays(parseISO(date), days));

export const shiftMonth = (month: IsoMonth, months: number): IsoMonth =>
  monthOf(localDate(addMonths(parseISO(month), months)));

export const monthsOf = (year: Period): IsoMonth[] =>
  Array.from({ length: 12 }, (_, months) => shiftMonth(`${year}-01`, months));

/** The month's weeks from Sunday, with null for the days of its neighbours. */
export function weeksOf(month: IsoMonth): (IsoDate | null)[][] {
  const start = parseISO(month);
  const days = eachDayOfInterval({ start, end: endOfMonth(start) }).map(localDate);
  const lead = start.getDay();
  return Array.from({ length: Math.ceil((lead + days.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => days[week * 7 + weekday - lead] ?? null),
  );
}
