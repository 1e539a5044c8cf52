import { planRestore, type RestoreMode } from './csv/restore';
import type { Sheet } from './csv/sheet';
import { localDate, monthOf, type Timestamp } from './dates';
import {
  findTicket,
  ticketsIn,
  type Ledger,
  type Profile,
  type TicketChange,
  type TicketRef,
} from './ledger';
import { imagesUsed } from './plan';
import type { Settings } from './settings';
import { findSite, newSite, type Site } from './sites';
import { inRaceOrder, type Source, type Ticket, type TicketEntry } from './ticket';

export interface Stamps {
  now: Timestamp;
  newId: () => string;
}

export type LedgerChange = Partial<TicketChange & Profile>;

/** An edit is worked out when its turn comes, from the ledger as it is then. */
export type Edit = (ledger: Ledger, stamps: Stamps) => LedgerChange;

export interface Revision {
  of: TicketRef;
  entry: Partial<TicketEntry>;
}

function enter(
  { tickets }: Ledger,
  entries: readonly TicketEntry[],
  source: Source,
  { now, newId }: Stamps,
): Ticket[] {
  let createdAt = now - 1;
  return entries.map((entry) => {
    // Streaks run in order of entry, which must hold even if the clock stands still or goes back.
    createdAt = Math.max(createdAt, ticketsIn(tickets, entry.date).at(-1)?.createdAt ?? 0) + 1;
    return { ...entry, id: newId(), source, createdAt, updatedAt: createdAt };
  });
}

function revise({ tickets }: Ledger, revisions: readonly Revision[], now: Timestamp): TicketChange {
  const remove = revisions.map((revision) => {
    const ticket = findTicket(tickets, revision.of);
    if (!ticket) throw new Error('The ticket to revise is not in the ledger');
    return ticket;
  });
  const add = remove.map((old, i) => ({
    ...old,
    ...revisions[i].entry,
    updatedAt: Math.max(now, old.updatedAt + 1),
  }));
  return { remove, add };
}

export const recordTicket =
  (entry: TicketEntry): Edit =>
  (ledger, stamps) => {
    const { venueId, session, siteId, betType } = entry;
    return {
      add: enter(ledger, [entry], 'manual', stamps),
      settings: { ...ledger.settings, lastEntry: { venueId, session, siteId, betType } },
    };
  };

export const reviseTickets =
  (revisions: readonly Revision[]): Edit =>
  (ledger, { now }) =>
    revise(ledger, revisions, now);

export const importTickets =
  (entries: readonly TicketEntry[], revisions: readonly Revision[]): Edit =>
  (ledger, stamps) => {
    const { remove, add } = revise(ledger, revisions, stamps.now);
    return {
      remove,
      add: [...add, ...enter(ledger, [...entries].sort(inRaceOrder), 'import', stamps)],
    };
  };

export const restoreSheet =
  (sheet: Sheet, mode: RestoreMode): Edit =>
  (ledger) => {
    const { remove, add, sites } = planRestore(ledger, sheet, mode);
    return { remove, add, sites };
  };

export const countImportedImage: Edit = ({ importUsage }, { now }) => {
  const month = monthOf(localDate(now));
  return { importUsage: { month, count: imagesUsed(importUsage, month) + 1 } };
};

export const deleteTicket =
  (ref: TicketRef): Edit =>
  ({ tickets }) => {
    const ticket = findTicket(tickets, ref);
    return { remove: ticket ? [ticket] : [] };
  };

export const deleteAllTickets: Edit = ({ tickets }) => ({ remove: tickets });

/** Undoes deletions. Asking twice brings nothing back twice. */
export const bringBack =
  (deleted: readonly Ticket[]): Edit =>
  ({ tickets }) => ({
    add: deleted.filter((ticket) => !findTicket(tickets, ticket)),
  });

export const changeSettings =
  (changes: Partial<Settings>): Edit =>
  ({ settings }) => ({
    settings: { ...settings, ...changes },
  });

export const changeSite =
  (id: string, changes: Partial<Omit<Site, 'id'>>): Edit =>
  ({ sites }) => ({
    sites: sites.map((site) => (site.id === id ? { ...site, ...changes } : site)),
  });

/** Adding the name of a removed site brings that site back, so its tickets stay together. */
export const addSite =
  (name: string, rebatePct: number): Edit =>
  (ledger, stamps) => {
    const known = findSite(ledger.sites, name);
    if (known) return changeSite(known.id, { name, rebatePct, removed: false })(ledger, stamps);
    return { sites: [...ledger.sites, newSite(ledger.sites, name, rebatePct)] };
  };
