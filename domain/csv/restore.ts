import type { TicketChange, Tickets } from '../ledger';
import { settleByTotal } from '../settle';
import { newSite, siteKey, type Site } from '../sites';
import type { Ticket } from '../ticket';
import type { Sheet } from './sheet';
import { findTwins, purchaseKey } from './twins';

export type RestoreMode = 'merge' | 'replace';

/** The three counts add up to the file's tickets. */
export interface RestorePlan extends TicketChange {
  sites: readonly Site[];
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
}

export function withBlankPayoutsLost(sheet: Sheet): Sheet {
  const tickets = sheet.tickets.map((ticket) =>
    sheet.blankPayoutIds.has(ticket.id) ? { ...ticket, ...settleByTotal(0) } : ticket,
  );
  return { ...sheet, tickets };
}

/** The ledger's sites with the file's, and the file's tickets on them. A merge keeps a set rebate. */
function joinSites(
  current: readonly Site[],
  sheet: Sheet,
  mode: RestoreMode,
): { sites: Site[]; rows: Ticket[] } {
  const sites = [...current];
  const positions = new Map(current.map((site, i) => [siteKey(site.name), i] as const).reverse());
  const ids = new Map<string | null, string>();
  for (const [key, { name, rebatePct }] of sheet.sites) {
    const position = positions.get(key) ?? sites.length;
    const site = sites[position] ?? newSite(sites, name, 0);
    const takesRebate = rebatePct !== null && (mode === 'replace' || site.rebatePct === 0);
    sites[position] = takesRebate ? { ...site, rebatePct } : site;
    ids.set(key, site.id);
  }
  const rows = sheet.tickets.map((row) => ({ ...row, siteId: ids.get(row.siteId) ?? null }));
  return { sites, rows };
}

function contentKey(ticket: Ticket): string {
  const { fieldSize, status, payoutYen, result } = ticket;
  const race = result && [result.places, result.scratched, Object.entries(result.odds).sort()];
  return purchaseKey(ticket) + JSON.stringify([fieldSize, status, payoutYen, race]);
}

/** A spreadsheet does not move the time of an edit, so a row that differs at the same time is later. */
function laterEdit(row: Ticket, held: Ticket): Ticket {
  if (row.updatedAt !== held.updatedAt) return row.updatedAt > held.updatedAt ? row : held;
  return contentKey(row) === contentKey(held) ? held : row;
}

/** All that a row without an id can add to its twin is how the race ended. */
function settledTwin(row: Ticket, held: Ticket): Ticket {
  if (held.status !== 'pending' || row.status === 'pending') return held;
  const { id, source, createdAt } = held;
  const updatedAt = Math.max(row.updatedAt, held.updatedAt + 1);
  return { ...row, id, source, createdAt, updatedAt, fieldSize: row.fieldSize ?? held.fieldSize };
}

function merge(tickets: Tickets, rows: Tickets, { newIds, blankPayoutIds }: Sheet): TicketChange {
  const heldById = new Map(tickets.map((ticket) => [ticket.id, ticket]));
  const rowIds = new Set(rows.map(({ id }) => id));
  const twins = findTwins(
    rows.filter(({ id }) => newIds.has(id) && !heldById.has(id)),
    tickets.filter(({ id }) => !rowIds.has(id)),
    ({ id, status }) => status === 'pending' || blankPayoutIds.has(id),
  );

  const remove: Ticket[] = [];
  const add: Ticket[] = [];
  for (const row of rows) {
    const held = heldById.get(row.id) ?? twins.get(row);
    const choose = newIds.has(row.id) ? settledTwin : laterEdit;
    const kept = held ? choose(row, held) : row;
    if (kept === held) continue;
    if (held) remove.push(held);
    add.push(kept);
  }
  return { remove, add };
}

export function planRestore(
  current: { tickets: Tickets; sites: readonly Site[] },
  sheet: Sheet,
  mode: RestoreMode,
): RestorePlan {
  const { sites, rows } = joinSites(current.sites, sheet, mode);
  const replaces = mode === 'replace' && rows.length > 0;
  const { remove, add } = replaces
    ? { remove: current.tickets, add: rows }
    : merge(current.tickets, rows, sheet);
  const updatedCount = replaces ? 0 : remove.length;
  return {
    remove,
    add,
    sites,
    addedCount: add.length - updatedCount,
    updatedCount,
    unchangedCount: rows.length - add.length,
  };
}
