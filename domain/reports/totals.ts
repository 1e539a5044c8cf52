import type { Period } from '../dates';
import { spanOf, type Tickets } from '../ledger';
import { rateOf, type Permille, type Yen } from '../money';
import type { Ticket } from '../ticket';

/** With fewer decided tickets than this, one hit or miss swings a rate too far to mean much. */
export const FEW_TICKETS = 10;

/** Which tickets a report counts. Real and air tickets are never counted together. */
export interface Scope {
  period: Period;
  isAir: boolean;
}

export interface Totals {
  /** Settled and refunded tickets, which the stake and the payout add up. */
  decidedCount: number;
  stakeYen: Yen;
  payoutYen: Yen;
  refundedCount: number;
  hitCount: number;
  hitAtLossCount: number;
  biggestHit: Ticket | null;
  pendingCount: number;
  pendingYen: Yen;
}

export const noTotals = (): Totals => ({
  decidedCount: 0,
  stakeYen: 0,
  payoutYen: 0,
  refundedCount: 0,
  hitCount: 0,
  hitAtLossCount: 0,
  biggestHit: null,
  pendingCount: 0,
  pendingYen: 0,
});

/** The one loop behind every report. `totalsFor` sees each ticket of the scope once, in ledger order. */
export function addUp(
  tickets: Tickets,
  { period, isAir }: Scope,
  totalsFor: (ticket: Ticket) => Totals,
): void {
  const [start, end] = spanOf(tickets, period);
  for (let i = start; i < end; i++) {
    const ticket = tickets[i];
    if (ticket.isAir !== isAir) continue;
    const totals = totalsFor(ticket);
    const { stakeYen, payoutYen } = ticket;
    if (payoutYen === null) {
      totals.pendingCount++;
      totals.pendingYen += stakeYen;
      continue;
    }
    totals.decidedCount++;
    totals.stakeYen += stakeYen;
    totals.payoutYen += payoutYen;
    if (ticket.hit) {
      totals.hitCount++;
      if (payoutYen < stakeYen) totals.hitAtLossCount++;
      if (payoutYen > (totals.biggestHit?.payoutYen ?? 0)) totals.biggestHit = ticket;
    } else if (ticket.status === 'refunded') totals.refundedCount++;
  }
}

export function totalsBy<K>(
  tickets: Tickets,
  scope: Scope,
  keyOf: (ticket: Ticket) => K,
): Map<K, Totals> {
  const groups = new Map<K, Totals>();
  addUp(tickets, scope, (ticket) => {
    const key = keyOf(ticket);
    let totals = groups.get(key);
    if (!totals) groups.set(key, (totals = noTotals()));
    return totals;
  });
  return groups;
}

export function totalsOf(tickets: Tickets, scope: Scope): Totals {
  const totals = noTotals();
  addUp(tickets, scope, () => totals);
  return totals;
}

export const ticketCount = (totals: Totals): number => totals.decidedCount + totals.pendingCount;

/** What was paid for tickets, pending ones included. */
export const spending = (totals: Totals): Yen => totals.stakeYen + totals.pendingYen;

export const profit = (totals: Totals): Yen => totals.payoutYen - totals.stakeYen;

export const decidedProfit = (totals: Totals): Yen | null =>
  totals.decidedCount === 0 ? null : profit(totals);

export const returnRate = (totals: Totals): Permille | null =>
  rateOf(totals.payoutYen, totals.stakeYen);

export const returnRateWithoutBiggestHit = ({
  payoutYen,
  stakeYen,
  biggestHit,
}: Totals): Permille | null =>
  rateOf(payoutYen - (biggestHit?.payoutYen ?? 0), stakeYen - (biggestHit?.stakeYen ?? 0));

export const hitRate = (totals: Totals): Permille | null =>
  rateOf(totals.hitCount, totals.decidedCount - totals.refundedCount);

export const averageStake = (totals: Totals): Yen | null =>
  totals.decidedCount === 0 ? null : Math.round(totals.stakeYen / totals.decidedCount);

export const hasFewTickets = ({ decidedCount }: Totals): boolean =>
  decidedCount > 0 && decidedCount < FEW_TICKETS;
