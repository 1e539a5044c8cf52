import { importTickets, type Edit, type Revision } from '../edits';
import { ticketsIn, type Tickets } from '../ledger';
import { combinationsOf } from '../lines';
import type { Purchase, Ticket, TicketEntry } from '../ticket';
import type { ImportRow } from './importRow';

export interface ReviewedRow extends ImportRow {
  /** The ledger or an earlier image already has it. */
  isDuplicate: boolean;
  /** Its stored twin, when that is still pending and this row has the payout. */
  settles: Ticket | null;
  isChecked: boolean;
}

function twinKey({ date, venueId, raceNo, betType, fieldSize, lines, stakeYen }: Purchase): string {
  const ids = betType ? combinationsOf(lines, { betType, fieldSize }).map(({ id }) => id) : [];
  return [date, venueId, raceNo, betType, stakeYen, ...ids].join();
}

/** Pending twins come first, so that they are the ones offered a payout. */
const storedTwins = (tickets: Tickets, entry: TicketEntry, key: string): Ticket[] =>
  ticketsIn(tickets, entry.date)
    .filter(
      (ticket) => !ticket.isAir && ticket.stakeYen === entry.stakeYen && twinKey(ticket) === key,
    )
    .sort((a, b) => Number(b.status === 'pending') - Number(a.status === 'pending'));

/** Equal rows are counted: an image's second one needs a second twin to be a duplicate. */
export function reviewRows(rows: readonly ImportRow[], tickets: Tickets): ReviewedRow[] {
  const countsByKey = new Map<string, Map<number, number>>();
  return rows.map((row) => {
    const { entry, image, flagged, ticked } = row;
    if (!entry) return { ...row, isDuplicate: false, settles: null, isChecked: false };

    const key = twinKey(entry);
    const countByImage = countsByKey.get(key) ?? new Map<number, number>();
    const nth = countByImage.get(image) ?? 0;
    const isRepeated = [...countByImage.values()].some((count) => count > nth);
    countsByKey.set(key, countByImage.set(image, nth + 1));

    const twin: Ticket | undefined = storedTwins(tickets, entry, key)[nth];
    const isDuplicate = isRepeated || twin !== undefined;
    const settles = twin?.status === 'pending' && entry.status !== 'pending' ? twin : null;
    return {
      ...row,
      isDuplicate,
      settles,
      isChecked: flagged.length === 0 && (ticked ?? !isDuplicate),
    };
  });
}

export function saveReviewed(rows: readonly ReviewedRow[], siteId: string | null): Edit {
  const entries: TicketEntry[] = [];
  const revisions = new Map<Ticket, Revision>();
  for (const { entry, settles, isChecked } of rows) {
    if (!entry || !isChecked) continue;
    const { status, payoutYen, hit } = entry;
    if (settles) revisions.set(settles, { of: settles, entry: { status, payoutYen, hit } });
    else entries.push({ ...entry, siteId: entry.siteId ?? siteId });
  }
  return importTickets(entries, [...revisions.values()]);
}
