import type { Tickets } from '../ledger';
import { groupBy } from '../lists';
import type { Ticket } from '../ticket';

/** What was bought, without the field size, which entering a result may fill in. */
export const purchaseKey = (ticket: Ticket): string =>
  JSON.stringify([
    ticket.date,
    ticket.venueId,
    ticket.raceNo,
    ticket.session,
    ticket.grade,
    ticket.raceClass,
    ticket.meetDay,
    ticket.betType,
    ticket.anchorPosition,
    ticket.siteId,
    ticket.isAir,
    ticket.memo,
    ticket.stakeYen,
    ticket.lines.map(({ picks, stakeYen }) => [picks, stakeYen]),
  ]);

/**
 * Pairs rows that have no id with the ledger's tickets of the same content, one to one.
 * Payouts may differ only where one side did not know it: a pending ticket, or an open row.
 */
export function findTwins(
  rows: Tickets,
  held: Tickets,
  isOpen: (row: Ticket) => boolean,
): Map<Ticket, Ticket> {
  const twins = new Map<Ticket, Ticket>();
  const dates = new Set(rows.map(({ date }) => date));
  const onThoseDates = held.filter(({ date }) => dates.has(date));
  const heldByPurchase = groupBy(onThoseDates, purchaseKey);

  for (const [key, equalRows] of groupBy(rows, purchaseKey)) {
    const candidates = heldByPurchase.get(key);
    if (!candidates) continue;
    const byPayout = groupBy(candidates.reverse(), ({ payoutYen }) => payoutYen);
    const pair = (some: Tickets, unpaired: (row: Ticket) => Ticket[] | undefined): void => {
      for (const row of some) {
        const twin = twins.get(row) ?? unpaired(row)?.pop();
        if (twin) twins.set(row, twin);
      }
    };
    const open = equalRows.filter(isOpen);
    // Open rows fit any ticket, so they choose last.
    for (const some of [equalRows.filter((row) => !isOpen(row)), open]) {
      pair(some, ({ payoutYen }) => byPayout.get(payoutYen));
      pair(some, () => byPayout.get(null));
    }
    const rest = [...byPayout.values()].flat();
    pair(open, () => rest);
  }
  return twins;
}
