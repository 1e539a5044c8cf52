import { monthOf, type IsoMonth } from '@/domain/dates';
import type { TicketChange } from '@/domain/ledger';
import { groupBy } from '@/domain/lists';
import type { Ticket } from '@/domain/ticket';
import { decodeTicket, encodeTicket, ROW_LENGTH, type TicketRow } from './ticketRow';

const MAX_PAGE_BYTES = 64 * 1024;

const PAGE_PREFIX = 'rincho:page:';
const NON_ASCII = /[^\0-\x7f]/g;

/** Some of one month's tickets, stored under one key. */
export interface Page {
  key: string;
  month: IsoMonth;
  tickets: readonly Ticket[];
}

export const isPageKey = (key: string): boolean => key.startsWith(PAGE_PREFIX);

export const pageKey = (month: IsoMonth, unique: string): string =>
  `${PAGE_PREFIX}${month}:${unique}`;

/** At least the text's size in UTF-8. */
const byteSize = (text: string): number => text.length + 2 * (text.match(NON_ASCII)?.length ?? 0);

export function* packPages(
  tickets: readonly Ticket[],
): Generator<{ tickets: Ticket[]; text: string }> {
  let start = 0;
  while (start < tickets.length) {
    const rows: string[] = [];
    let bytes = '['.length;
    while (start + rows.length < tickets.length) {
      const row = JSON.stringify(encodeTicket(tickets[start + rows.length]));
      bytes += byteSize(row) + ','.length;
      if (bytes > MAX_PAGE_BYTES && rows.length > 0) break;
      rows.push(row);
    }
    yield { tickets: tickets.slice(start, start + rows.length), text: `[${rows.join()}]` };
    start += rows.length;
  }
}

/** Throws when the text is not a page. */
export function parsePage(key: string, text: string): Page {
  const month = monthOf(key.slice(PAGE_PREFIX.length));
  const dateByDay = Array.from(
    { length: 32 },
    (_, day) => `${month}-${String(day).padStart(2, '0')}`,
  );
  const tickets = (JSON.parse(text) as TicketRow[]).map((row) => {
    const ticket = decodeTicket(row, dateByDay);
    if (row.length !== ROW_LENGTH || !ticket.date || !ticket.status || !(ticket.stakeYen > 0)) {
      throw new Error(`A row of ${key} is not a ticket`);
    }
    return ticket;
  });
  return { key, month, tickets };
}

/** Which pages a change leaves as they are, and the tickets to write anew, by month. */
export function planPages(
  pages: readonly Page[],
  { remove, add }: TicketChange,
): { kept: Page[]; rewrites: Map<IsoMonth, Ticket[]> } {
  const removed = new Set(remove);
  const losingMonths = new Set(remove.map(({ date }) => monthOf(date)));
  const gainingMonths = new Set(add.map(({ date }) => monthOf(date)));
  // New tickets fill up their month's smallest page, so that pages stay few.
  const smallest = new Map<IsoMonth, Page>();
  for (const page of pages.filter(({ month }) => gainingMonths.has(month))) {
    if (page.tickets.length <= (smallest.get(page.month) ?? page).tickets.length)
      smallest.set(page.month, page);
  }
  const losing = pages.filter(
    (page) => losingMonths.has(page.month) && page.tickets.some((ticket) => removed.has(ticket)),
  );
  const stale = new Set([...losing, ...smallest.values()]);
  const survivors = [...stale].flatMap((page) =>
    page.tickets.filter((ticket) => !removed.has(ticket)),
  );
  return {
    kept: pages.filter((page) => !stale.has(page)),
    rewrites: groupBy(survivors.concat(add), ({ date }) => monthOf(date)),
  };
}
