import type { Period, Timestamp } from './dates';
import type { ImportUsage } from './plan';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import { DEFAULT_SITES, type Site } from './sites';
import type { Ticket } from './ticket';

/** Tickets in ledger order: by date, then by time of entry. */
export type Tickets = readonly Ticket[];

/** An edit removes the old ticket and adds the new one. */
export interface TicketChange {
  /** The very objects that the ledger holds. */
  remove: readonly Ticket[];
  add: readonly Ticket[];
}

/** Everything in the ledger but its tickets. */
export interface Profile {
  sites: readonly Site[];
  settings: Settings;
  importUsage: ImportUsage | null;
  /** Null until a ticket is first recorded, which tells a wiped ledger from an emptied one. */
  ticketsChangedAt: Timestamp | null;
}

export interface Ledger extends Profile {
  tickets: Tickets;
}

export const EMPTY_LEDGER: Ledger = {
  tickets: [],
  sites: DEFAULT_SITES,
  settings: DEFAULT_SETTINGS,
  importUsage: null,
  ticketsChangedAt: null,
};

export function inLedgerOrder(a: Ticket, b: Ticket): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  return a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
}

function firstIndexFrom(tickets: Tickets, date: string): number {
  let low = 0;
  let high = tickets.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (tickets[middle].date < date) low = middle + 1;
    else high = middle;
  }
  return low;
}

const firstIndexAfter = (tickets: Tickets, period: Period): number =>
  firstIndexFrom(tickets, `${period}\uffff`);

/** Where the period's tickets start, and where the later ones do. */
export const spanOf = (tickets: Tickets, period: Period): [start: number, end: number] => [
  firstIndexFrom(tickets, period),
  firstIndexAfter(tickets, period),
];

export const ticketsIn = (tickets: Tickets, period: Period): Tickets =>
  tickets.slice(...spanOf(tickets, period));

/** Tickets are on one race only when date, venue and race number are all set and equal. */
export const ticketsOfRace = (
  tickets: Tickets,
  { date, venueId, raceNo }: Pick<Ticket, 'date' | 'venueId' | 'raceNo'>,
): Tickets =>
  date && venueId && raceNo
    ? ticketsIn(tickets, date).filter(
        (ticket) => ticket.venueId === venueId && ticket.raceNo === raceNo,
      )
    : [];

/** Enough to find a ticket without reading the whole ledger. */
export type TicketRef = Pick<Ticket, 'id' | 'date'>;

export const findTicket = (tickets: Tickets, { id, date }: TicketRef): Ticket | undefined =>
  ticketsIn(tickets, date).find((ticket) => ticket.id === id);

/** Sorts only the days that the change spans, so one save costs the same in any ledger. */
export function applyChange(tickets: Tickets, { remove, add }: TicketChange): Tickets {
  const dates = [...new Set([...remove, ...add].map(({ date }) => date))].sort();
  if (dates.length === 0) return tickets;
  const start = firstIndexFrom(tickets, dates[0]);
  const end = firstIndexAfter(tickets, dates[dates.length - 1]);
  const removed = new Set(remove);
  const span = tickets.slice(start, end).filter((ticket) => !removed.has(ticket));
  return tickets.slice(0, start).concat(span.concat(add).sort(inLedgerOrder), tickets.slice(end));
}
